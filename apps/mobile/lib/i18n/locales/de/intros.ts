import type { Translation } from '../../translation';
import type english from '../en/intros';

export default {
  title: 'Sollten sich kennen',
  showAll: 'Alle anzeigen',
  postponedCount: '{{count}} für später',
  section: { current: 'Vorschläge', postponed: 'Für später' },
  empty: {
    title: 'Gerade gibt es niemanden vorzustellen',
    message: 'Sucht einer deiner Kontakte, was ein anderer bietet, erscheinen die beiden hier.',
  },
  introduce: 'Vorstellen',
  later: 'Später',
  dismiss: 'Nein',
  returnDate: 'Wieder auf der Startseite: {{day}}',
  postponed: 'Kommt in {{dayCount}} Tagen wieder',
  dismissed: 'Vorschlag verworfen',
  introduced: 'Als vorgestellt markiert',
  composer: {
    title: '{{seeker}} und {{offerer}} vorstellen',
    recipients: 'Wer die Nachricht bekommt',
    mode: { both: 'An beide', askSeeker: 'Erst {{seeker}} fragen', askOfferer: 'Erst {{offerer}} fragen' },
    message: 'Nachricht',
    hint: 'Gesendet wird erst, wenn du eine App wählst und es selbst abschickst.',
    share: 'Teilen',
    shareFailed: 'Teilen klappt gerade nicht. Du kannst die Nachricht stattdessen kopieren.',
  },
  sentQuestion: {
    title: 'Hast du die Nachricht gesendet?',
    message: 'Dann werden dir die beiden nicht mehr vorgeschlagen.',
    yes: 'Ja, gesendet',
    no: 'Noch nicht',
  },
  draft: {
    both: 'Hallo {{seeker}}, hallo {{offerer}},\n\nihr solltet euch kennenlernen, Stichwort {{topic}}: {{seeker}} sucht, und {{offerer}} kann helfen.\n\nAlles Weitere überlasse ich euch.\n{{owner}}',
    askSeeker:
      'Hallo {{seeker}},\n\nStichwort {{topic}}: Ich kenne {{offererFullName}} und glaube, das könnte passen. Soll ich euch vorstellen?\n\n{{owner}}',
    askOfferer:
      'Hallo {{offerer}},\n\nStichwort {{topic}}: Jemand aus meinem Umfeld sucht Unterstützung, und ich habe an dich gedacht. Darf ich euch vorstellen?\n\n{{owner}}',
  },
} satisfies Translation<typeof english>;
