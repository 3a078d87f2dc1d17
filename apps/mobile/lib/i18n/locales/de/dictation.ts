import type { Translation } from '../../translation';
import type english from '../en/dictation';

export default {
  start: 'Diktieren',
  stop: 'Diktat beenden',
  listening: 'Ich höre zu …',
  problem: {
    interrupted: 'Das Diktat wurde unterbrochen. Dein bisheriger Text bleibt erhalten.',
    permissionDenied: 'Erlaube Mikrofon und Spracherkennung, um zu diktieren.',
    languageUnavailable:
      'In dieser Sprache kann dein Handy kein Diktat aufnehmen. Wähle in den Einstellungen eine andere.',
    failed: 'Das Diktat wurde beendet. Tippe auf das Mikrofon, um weiterzumachen.',
  },
} satisfies Translation<typeof english>;
