import type { Translation } from '../../translation';
import type english from '../en/settings';

export default { title: 'Einstellungen' } satisfies Translation<typeof english>;
