import type { Translation } from '../../translation';
import type english from '../en/shell';

export default {
  tabs: { home: 'Start', assistant: 'Assistent', contacts: 'Kontakte', me: 'Ich' },
  notFound: {
    title: 'Diese Seite gibt es nicht',
    message: 'Der Link ist vielleicht veraltet oder unvollständig.',
    action: 'Zur Startseite',
  },
  crash: { title: 'Etwas ist schiefgelaufen', message: 'Alles, was du gespeichert hast, ist noch da.' },
  storageError: {
    title: 'Deine Notizen ließen sich nicht öffnen',
    message: 'Nichts wurde geändert oder gelöscht. Versuch es noch einmal oder starte dein Handy neu.',
  },
} satisfies Translation<typeof english>;
