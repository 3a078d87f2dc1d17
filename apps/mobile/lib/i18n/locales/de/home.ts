import type { Translation } from '../../translation';
import type english from '../en/home';

export default {
  title: 'Start',
  recentNotes: 'Neueste Notizen',
  empty: {
    title: 'Füge nach deinem nächsten Gespräch die erste Person hinzu.',
    example: 'Zum Beispiel: „Lena Kraus getroffen, Steuerberaterin, sucht neue Mandanten in Leipzig.“',
    scan: 'Karte scannen',
    import: 'Importieren',
  },
  noNotes: {
    title: 'Deine Kontakte sind da. Was weißt du über sie?',
    message: 'Schreib einen Satz dazu, was jemand sucht oder bietet. Wellmet findet dann, wer wem helfen kann.',
  },
} satisfies Translation<typeof english>;
