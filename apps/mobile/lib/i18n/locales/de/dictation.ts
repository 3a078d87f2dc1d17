import type { Translation } from '../../translation';
import type english from '../en/dictation';

export default {} satisfies Translation<typeof english>;
