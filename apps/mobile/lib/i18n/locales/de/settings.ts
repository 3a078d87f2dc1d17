import type { Translation } from '../../translation';
import type english from '../en/settings';

export default {
  title: 'Einstellungen',
  appSection: 'App',
  dataSection: 'Deine Daten',
  language: { title: 'Sprache', system: 'Automatisch', en: 'English', de: 'Deutsch' },
  appearance: { title: 'Darstellung', system: 'Automatisch', light: 'Hell', dark: 'Dunkel' },
  dictation: {
    title: 'Diktieren',
    pickerTitle: 'Diktiersprache',
    appLanguage: 'Wie die App',
    unsupported:
      'Das Mikrofon ist ausgeblendet: Dieses Handy kann die Sprache nicht erkennen, ohne deine Stimme an einen Server zu senden.',
    download: 'Sprache laden',
    notInstalled: 'Das Mikrofon erscheint, sobald die Sprache auf deinem Handy ist.',
    downloadStarted: 'Dein Handy lädt die Sprache.',
  },
  feedback: 'Feedback senden',
  reminders: {
    title: 'Erinnerungen',
    tasks: 'Fällige Aufgaben',
    birthdays: 'Geburtstage',
    undetermined: 'Erlaube Mitteilungen, um erinnert zu werden.',
    allow: 'Erlauben',
    denied: 'Mitteilungen sind für Wellmet ausgeschaltet.',
  },
  export: {
    title: 'Daten exportieren',
    contacts: 'Kontakte',
    contactsDetail: 'Eine vCard-Datei für jedes Adressbuch',
    archive: 'Alles',
    archiveDetail: 'Eine ZIP-Datei mit Kontakten, Notizen, Aufgaben und Kartenfotos',
    preparing: 'Deine Datei wird erstellt …',
  },
  privacy:
    'Keine Werbung, und deine Daten werden nie verkauft. Kontakte, Notizen und Kartenfotos werden mit dem Wellmet-Server synchronisiert. KI-Anfragen enthalten die nötigen Notizen. Diktate und Kartentext werden auf diesem Handy erkannt, deine Stimme verlässt es nie.',
  needsConnection: 'Dafür brauchst du eine Verbindung',
  deletion: {
    action: 'Konto löschen',
    title: 'Dein Konto löschen?',
    message:
      'Damit löschst du {{email}} mit allen Kontakten, Notizen, Aufgaben und Kartenfotos. Dein Kartenlink gilt nicht mehr. Das lässt sich nicht rückgängig machen. Exportiere vorher, wenn du eine Kopie möchtest.\n\nAndere Handys behalten ihre Offline-Kopie, bis du dich dort abmeldest.',
    confirm: 'Alles löschen',
    done: 'Dein Konto wurde gelöscht',
  },
  version: 'Wellmet {{version}}',
} satisfies Translation<typeof english>;
