import type { Translation } from '../../translation';
import type english from '../en/card';

export default {
  edit: 'Karte bearbeiten',
  addToWallet: 'Zu Wallet hinzufügen',
  setup: {
    title: 'Deine Karte',
    introduction: 'Andere scannen sie, um Kontaktdaten mit dir zu tauschen. Dein Name reicht fürs Erste.',
    submit: 'Karte erstellen',
  },
  form: {
    publicSection: 'Sichtbar auf deiner Seite',
    exchangeSection: 'Wird beim Tausch geteilt',
    field: { name: 'Name', role: 'Position', company: 'Firma', phone: 'Telefon', email: 'E-Mail', website: 'Website' },
    namePlaceholder: 'Dein Name',
    optional: 'Optional',
    nameRequired: 'Gib deinen Namen ein.',
    invalidWebsite: 'Gib eine Webadresse wie example.com ein.',
  },
  missing: {
    loading: 'Deine Karte wird geladen …',
    title: 'Deine Karte ist noch nicht auf diesem Handy',
    message: 'Sie erscheint nach der nächsten Synchronisierung.',
  },
  link: {
    section: 'Dein Link',
    share: 'Link teilen',
    copy: 'Link kopieren',
    copied: 'Link kopiert',
    replace: 'Link ersetzen',
    replaceTitle: 'Deinen Link ersetzen?',
    replaceMessage:
      'Der alte Link und sein QR-Code gelten dann nicht mehr, auch nicht auf einer Karte in deiner Wallet. Wer Daten hinterlassen hat, bleibt in deiner Liste.',
    replaceConfirm: 'Meinen Link ersetzen',
    replaced: 'Dein neuer Link ist da',
    replacedUnsynced: 'Link ersetzt. Der neue erscheint nach der nächsten Synchronisierung.',
  },
  qr: {
    enlarge: 'QR-Code im Vollbild zeigen',
    title: 'Scannen und verbinden',
    mode: 'Art des QR-Codes',
    link: {
      label: 'Daten tauschen',
      image: 'QR-Code deines Links',
      explanation: 'Dein Gegenüber hinterlässt eigene Daten und bekommt deine.',
    },
    offline: {
      label: 'Offline-Code',
      image: 'QR-Code mit deinen Kontaktdaten',
      explanation: 'Geht ohne Empfang. Dein Gegenüber bekommt deine Daten, du aber keine zurück.',
    },
    tooLongTitle: 'Zu viel für einen Code',
    tooLongMessage: 'Kürze den Text auf deiner Karte oder nutze deinen Link.',
    visitorArrived: '{{name}} hat Daten hinterlassen',
    show: 'Ansehen',
  },
  visitors: {
    title: 'Haben Daten hinterlassen',
    emptyTitle: 'Niemand wartet',
    emptyMessage:
      'Wer deinen Code scannt und Daten hinterlässt, erscheint hier. Kein Empfang? Tippe auf den Code für die Offline-Version.',
    accept: 'Als Kontakt speichern',
    ignore: 'Ignorieren',
    ignored: '{{name}} ignoriert',
    tabLabel_one: 'Ich, {{count}} Person hat Daten hinterlassen',
    tabLabel_other: 'Ich, {{count}} Personen haben Daten hinterlassen',
  },
} satisfies Translation<typeof english>;
