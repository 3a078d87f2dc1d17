import type { Translation } from '../../translation';
import type english from '../en/ownKey';

export default {
  title: 'KI',
  switch: 'Eigenen KI-Schlüssel nutzen',
  destination: {
    ownProvider: 'KI-Anfragen gehen nur an deinen Anbieter',
    defaultProvider: 'KI-Anfragen laufen über Wellmet',
  },
  footnote:
    'Dein Schlüssel bleibt auf diesem Handy. Deine Kontakte und Notizen werden weiterhin mit dem Wellmet-Server synchronisiert.',
  field: { baseUrl: 'Basis-URL', model: 'Modell', key: 'Schlüssel' },
  placeholder: { baseUrl: 'https://ki.example.org/v1', model: 'Name des Modells', key: 'Schlüssel einfügen' },
  showKey: 'Schlüssel anzeigen',
  hideKey: 'Schlüssel verbergen',
  invalidUrl: 'Gib eine Adresse ein, die mit https:// beginnt. http:// geht nur im eigenen Netzwerk.',
  invalidKey: 'Ein Schlüssel hat keine Leerzeichen oder Umlaute. Füge ihn noch einmal ein.',
  status: {
    saved: 'Gespeichert und auf diesem Handy aktiv',
    edited: 'Noch nicht gespeichert. Es gelten die bisherigen Angaben.',
    missing: 'Die KI pausiert, bis du auf diesem Handy einen Schlüssel speicherst.',
    unreadable: 'Dein Schlüssel ließ sich nicht lesen. Die KI pausiert, bis du ihn neu speicherst.',
  },
  test: 'Testen',
  testResult: {
    ok: 'Dein Anbieter hat geantwortet',
    wrongKey: 'Dein Anbieter hat diesen Schlüssel abgelehnt.',
    wrongModel: 'Dein Anbieter bietet dieses Modell nicht an.',
    wrongAddress: 'Unter dieser Adresse antwortet kein KI-Anbieter. Oft endet sie auf /v1.',
    unreachable: 'Diese Adresse ist nicht erreichbar. Prüfe sie und deine Verbindung.',
    rateLimited: 'Dein Limit oder Guthaben beim Anbieter ist aufgebraucht.',
    providerError: 'Dein Anbieter meldet ein Problem. Versuch es später noch einmal.',
  },
  needsConnection: 'Zum Ändern brauchst du eine Verbindung.',
  disable: {
    title: 'Eigenen Schlüssel nicht mehr nutzen?',
    message: 'Der Schlüssel wird von diesem Handy entfernt, und KI-Anfragen laufen wieder über Wellmet.',
    confirm: 'Schlüssel entfernen',
  },
} satisfies Translation<typeof english>;
