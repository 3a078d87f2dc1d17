import type { Translation } from '../../translation';
import type english from '../en/feedback';

export default {
  question: 'Was sollte besser laufen?',
  invitation: 'Sag es uns',
} satisfies Translation<typeof english>;
