import type { Translation } from '../../translation';
import type english from '../en/settings';

export default {} satisfies Translation<typeof english>;
