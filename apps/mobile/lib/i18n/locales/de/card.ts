import type { Translation } from '../../translation';
import type english from '../en/card';

export default {} satisfies Translation<typeof english>;
