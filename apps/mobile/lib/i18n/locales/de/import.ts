import type { Translation } from '../../translation';
import type english from '../en/import';

export default {
  title: 'Kontakte importieren',
  loading: 'Dein Adressbuch wird geöffnet …',
  search: 'Adressbuch durchsuchen',
  noResultsHint: 'Zu „{{query}}“ passt niemand in deinem Adressbuch.',
  hint: 'Nur wen du auswählst, wird kopiert.',
  selectAll: 'Alle wählen',
  deselectAll: 'Alle abwählen',
  alreadyAdded: 'Schon da · wird aktualisiert',
  submitNone: 'Importieren',
  submit_one: '{{count, number}} Person importieren',
  submit_other: '{{count, number}} Personen importieren',
  progress: {
    title: 'Import läuft …',
    reading: 'Die Angaben werden gelesen',
    saving: '{{completedCount, number}} von {{totalCount, number}} gespeichert',
    waitingTitle: 'Import pausiert',
    waiting:
      '{{completedCount, number}} von {{totalCount, number}} gespeichert. Der Rest folgt, sobald das Handy wieder synchronisieren kann. Lass diese Seite offen.',
    stop: 'Abbrechen',
  },
  result: {
    created_one: '{{count, number}} Person hinzugefügt',
    created_other: '{{count, number}} Personen hinzugefügt',
    updated_one: '{{count, number}} Person aktualisiert',
    updated_other: '{{count, number}} Personen aktualisiert',
    cancelled: 'Abgebrochen. {{completedCount, number}} von {{totalCount, number}} importiert.',
    failed:
      '{{completedCount, number}} von {{totalCount, number}} importiert. Der Rest ließ sich nicht speichern und bleibt ausgewählt. Versuch es noch einmal.',
  },
  denied: {
    title: 'Kein Zugriff auf dein Adressbuch',
    message: 'Erlaube in den Einstellungen den Zugriff auf Kontakte. Nur wen du auswählst, wird kopiert.',
  },
  limited: {
    emptyTitle: 'Noch keine Kontakte freigegeben',
    message: 'Wellmet sieht nur die Kontakte, die du freigibst.',
    action: 'Weitere wählen',
  },
  empty: {
    title: 'Dein Adressbuch ist leer',
    message: 'Auf diesem Handy gibt es niemanden zum Importieren.',
    scan: 'Karte scannen',
    manual: 'Selbst ausfüllen',
  },
  failed: { title: 'Dein Adressbuch ließ sich nicht öffnen', message: 'Es wurde nichts geändert.' },
  firstSync: {
    title: 'Deine Kontakte werden noch geladen',
    message: 'Sobald sie da sind, kannst du importieren. So wird niemand doppelt angelegt.',
  },
} satisfies Translation<typeof english>;
