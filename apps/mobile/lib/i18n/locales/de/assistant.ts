import type { Translation } from '../../translation';
import type english from '../en/assistant';

export default {
  empty: {
    title: 'Wen kennst du?',
    message: 'Frag nach Thema, Stadt oder einem Detail, an das du dich erinnerst. Den Namen brauchst du nicht.',
  },
  example: {
    offer: 'Wer kann bei der Buchhaltung helfen?',
    seek: 'Wer sucht einen Designer?',
    city: 'Wen kenne ich in Berlin?',
    notePrefix: 'Merk dir:',
  },
  composer: { label: 'Nachricht an den Assistenten', placeholder: 'Frag oder erzähl', send: 'Senden' },
  progress: {
    interpreting: 'Ich lese deine Nachricht …',
    searching: 'Ich sehe deine Kontakte durch …',
    confirming: 'Prüfe die Angaben vor dem Speichern …',
  },
  summary: {
    none: 'Dazu passt niemand aus deinen Kontakten.',
    offer_one: 'Einer deiner Kontakte könnte helfen.',
    offer_other: '{{count}} deiner Kontakte könnten helfen.',
    seek_one: 'Einer deiner Kontakte sucht danach.',
    seek_other: '{{count}} deiner Kontakte suchen danach.',
    other_one: 'Einer deiner Kontakte passt dazu.',
    other_other: '{{count}} deiner Kontakte passen dazu.',
  },
  reason: {
    work: '{{role}} bei {{company}}',
    homeCity: 'Wohnt in {{homeCity}}',
    familyLocation: 'Familie in {{familyLocation}}',
    offer: 'Bietet etwas Passendes an',
    seek: 'Sucht so etwas',
    note: 'Aus einer deiner Notizen',
    contact: 'In deinen Kontakten',
  },
  showMore: '{{count}} weitere anzeigen',
  saved: 'Gespeichert. Das merke ich mir.',
  searchContacts: 'Kontakte durchsuchen',
  clear: {
    action: 'Verlauf löschen',
    title: 'Chatverlauf löschen?',
    message: 'Er wird auf all deinen Handys entfernt. Deine Kontakte und Notizen bleiben.',
  },
} satisfies Translation<typeof english>;
