import type { Translation } from '../../translation';
import type english from '../en/auth';

export default {} satisfies Translation<typeof english>;
