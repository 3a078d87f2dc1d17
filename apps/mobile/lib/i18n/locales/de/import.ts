import type { Translation } from '../../translation';
import type english from '../en/import';

export default {} satisfies Translation<typeof english>;
