import type { Translation } from '../../translation';
import type english from '../en/sync';

export default {} satisfies Translation<typeof english>;
