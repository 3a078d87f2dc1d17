import type { Translation } from '../../translation';
import type english from '../en/feedback';

export default {
  title: 'Feedback',
  question: 'Was sollte besser laufen?',
  invitation: 'Sag es uns',
  hint: 'Schreib oder diktiere es. Es muss nicht perfekt sein.',
  label: 'Dein Feedback',
  placeholder: 'Eine Idee, ein Problem, etwas, das dir fehlt …',
  required: 'Schreib oder sag zuerst etwas.',
  improve: 'Verbessern',
  improving: 'Wird verbessert …',
  improveHint: 'Die KI kann eine klarere Formulierung vorschlagen. Du entscheidest, was gesendet wird.',
  improveFailed: '{{reason}}. Deine eigenen Worte kannst du trotzdem senden.',
  send: 'Feedback senden',
  choice: {
    title: 'Was sollen wir senden?',
    hint: 'Wähle einen Text. Du kannst ihn noch ändern.',
    original: 'Deine Worte',
    suggestion: 'Vorschlag',
  },
  thanks: {
    title: 'Danke',
    sending: 'Dein Feedback ist unterwegs.',
    sent: 'Dein Feedback ist bei uns angekommen.',
    offline: 'Dein Feedback ist gespeichert und wird gesendet, sobald du wieder online bist.',
    delayed: 'Dein Feedback ist gespeichert und wird gesendet, sobald Wellmet wieder synchronisieren kann.',
  },
} satisfies Translation<typeof english>;
