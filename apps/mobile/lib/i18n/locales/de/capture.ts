import type { Translation } from '../../translation';
import type english from '../en/capture';

export default {} satisfies Translation<typeof english>;
