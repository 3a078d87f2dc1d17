import type { Translation } from '../../translation';
import type english from '../en/sync';

export default {
  offline: 'Offline. Du kannst weiterarbeiten.',
  offlineWithChanges_one: 'Offline. {{count, number}} Änderung wird später synchronisiert.',
  offlineWithChanges_other: 'Offline. {{count, number}} Änderungen werden später synchronisiert.',
  failed: 'Synchronisieren klappt gerade nicht.',
  failedWithChanges_one: 'Synchronisieren klappt gerade nicht. {{count, number}} Änderung wartet.',
  failedWithChanges_other: 'Synchronisieren klappt gerade nicht. {{count, number}} Änderungen warten.',
  retrying: 'Wird synchronisiert …',
  expired: 'Melde dich erneut an, um zu synchronisieren. Deine Änderungen bleiben auf diesem Handy.',
  signIn: 'Anmelden',
  firstSync: 'Deine Kontakte werden geladen …',
  outboxFull:
    'Auf diesem Handy warten schon so viele Änderungen wie möglich (1,5 MB). Geh online und versuch es dann noch einmal.',
  requestError: {
    offline: 'Keine Verbindung. Prüfe dein Netz.',
    timeout: 'Das hat zu lange gedauert. Prüfe dein Netz.',
    rateLimited: 'Zu viele Versuche. Versuch es in einer Stunde wieder.',
    unauthorized: 'Melde dich dafür erneut an.',
    unavailable: 'Das hat nicht geklappt. Versuch es noch einmal.',
  },
} satisfies Translation<typeof english>;
