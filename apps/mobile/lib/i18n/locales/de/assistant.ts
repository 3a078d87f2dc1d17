import type { Translation } from '../../translation';
import type english from '../en/assistant';

export default {} satisfies Translation<typeof english>;
