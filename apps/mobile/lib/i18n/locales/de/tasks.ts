import type { Translation } from '../../translation';
import type english from '../en/tasks';

export default {
  title: 'Aufgaben',
  bell_one: 'Aufgaben, {{count}} ist fällig',
  bell_other: 'Aufgaben, {{count}} sind fällig',
  add: 'Aufgabe hinzufügen',
  pickPerson: 'Um wen geht es?',
  showAllDone: 'Alle erledigten Aufgaben anzeigen',
  section: { overdue: 'Überfällig', today: 'Heute', upcoming: 'Demnächst' },
  completed: 'Erledigt',
  returnsTomorrow: 'Morgen wieder da',
  kindLabel: 'Art',
  kind: { followUp: 'Nachfassen', call: 'Anrufen', send: 'Senden', other: 'Sonstiges' },
  dueLabel: 'Wann',
  form: {
    newTitle: 'Neue Aufgabe',
    editTitle: 'Aufgabe',
    titleLabel: 'Was ist zu tun',
    placeholder: 'Was willst du tun?',
    titleRequired: 'Schreib kurz, was du tun willst.',
  },
  defaultTitle: { followUp: 'Bei {{name}} nachfassen', call: '{{name}} anrufen', send: '{{name}} etwas schicken' },
  action: {
    check: 'Erledigt: {{title}}',
    menu: 'Aktionen für {{title}}',
    complete: 'Abhaken',
    reopen: 'Wieder öffnen',
    snooze: 'Morgen',
    snoozeUntilTomorrow: 'Auf morgen verschieben',
    endSnooze: 'Jetzt zurückholen',
    openContact: 'Zu {{name}}',
  },
  result: {
    added: 'Aufgabe hinzugefügt',
    edited: 'Aufgabe gespeichert',
    done: 'Aufgabe erledigt',
    reopened: 'Aufgabe wieder offen',
    snoozed: 'Auf morgen verschoben',
    snoozeEnded: 'Aufgabe ist zurück',
    deleted: 'Aufgabe gelöscht',
    missing: 'Diese Aufgabe wurde gelöscht.',
  },
  empty: {
    title: 'Nichts zu tun',
    action: 'Neue Aufgabe',
    message:
      'Du hast versprochen, anzurufen oder etwas zu schicken? Trag es hier ein oder erwähne es in deiner nächsten Notiz.',
  },
  noContacts: {
    title: 'Jede Aufgabe gehört zu einer Person',
    message: 'Füge jemanden hinzu, den du getroffen hast, und notiere dann, was du tun willst.',
    action: 'Person hinzufügen',
  },
} satisfies Translation<typeof english>;
