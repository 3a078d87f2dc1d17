import type { Translation } from '../../translation';
import type english from '../en/shell';

export default {} satisfies Translation<typeof english>;
