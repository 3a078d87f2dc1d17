import type { Translation } from '../../translation';
import type english from '../en/tasks';

export default {} satisfies Translation<typeof english>;
