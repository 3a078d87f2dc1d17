import type { Translation } from '../../translation';
import type english from '../en/reminders';

export default {
  channelName: 'Erinnerungen',
  birthday: {
    title: '{{name}} hat heute Geburtstag',
    body: 'Ein guter Tag, um dich zu melden.',
    bodyWithAge: 'Wird {{age}}. Ein guter Tag, um dich zu melden.',
  },
} satisfies Translation<typeof english>;
