import type { Translation } from '../../translation';
import type english from '../en/contacts';

export default {} satisfies Translation<typeof english>;
