import type { Translation } from '../../translation';
import type english from '../en/home';

export default {} satisfies Translation<typeof english>;
