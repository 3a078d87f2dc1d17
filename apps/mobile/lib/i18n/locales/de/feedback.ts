import type { Translation } from '../../translation';
import type english from '../en/feedback';

export default {} satisfies Translation<typeof english>;
