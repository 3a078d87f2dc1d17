import type { Translation } from '../../translation';
import type english from '../en/scan';

export default {} satisfies Translation<typeof english>;
