import type { Translation } from '../../translation';
import type english from '../en/intros';

export default {} satisfies Translation<typeof english>;
