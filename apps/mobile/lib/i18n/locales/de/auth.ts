import type { Translation } from '../../translation';
import type english from '../en/auth';

export default {
  signIn: {
    tagline: 'Ein Satz nach jedem Gespräch. Und du weißt immer, wer wem helfen kann.',
    expired: 'Melde dich zum Synchronisieren erneut an. Auf diesem Handy ist noch alles da.',
    email: 'E-Mail',
    emailPlaceholder: 'du@example.com',
    sendLink: 'Anmeldelink senden',
    apple: 'Mit Apple anmelden',
    promise: 'Keine Werbung. Deine Daten werden nie verkauft.',
    rateLimited: 'Zu viele E-Mails. Nimm die letzte oder versuch es in einer Stunde wieder.',
    enterCode: 'Code eingeben',
  },
  signingIn: 'Du wirst angemeldet …',
  checkMail: {
    title: 'Sieh in dein Postfach',
    sentTo: 'Link und Code sind unterwegs an',
    instruction: 'Öffne den Link auf diesem Handy oder gib hier den Code ein.',
    code: '6-stelliger Code',
    invalidCode: 'Der Code ist falsch oder abgelaufen. Nimm die letzte E-Mail oder fordere eine neue an.',
    resend: 'Erneut senden',
    resent: 'Neue E-Mail gesendet. Jetzt gilt nur ihr Code.',
    changeAddress: 'Adresse ändern',
    hint: '15 Minuten gültig. Keine E-Mail? Sieh im Spam-Ordner nach.',
  },
  link: {
    expiredTitle: 'Dieser Link gilt nicht mehr',
    expiredMessage: 'Ein Anmeldelink gilt einmal und nur 15 Minuten. Ein neuer ist gleich da.',
    requestNew: 'Neuen Link anfordern',
    failedTitle: 'Anmeldung nicht möglich',
    signedInTitle: 'Du bist schon angemeldet',
    continue: 'Weiter',
    switchAccount: 'Konto wechseln',
  },
  deletedAccount: {
    title: 'Dieses Konto wurde gelöscht',
    message:
      '{{email}} wurde auf einem anderen Handy gelöscht. Wenn du neu anfängst, wird die letzte Kopie der Kontakte und Notizen von diesem Handy entfernt.',
    confirm: 'Neu anfangen',
  },
  conflict: {
    title: 'Zu einem anderen Konto wechseln?',
    message:
      'Auf diesem Handy liegen Änderungen oder Entwürfe von {{email}}, die nicht synchronisiert sind. Beim Wechsel werden sie gelöscht. Um sie zu behalten, melde dich zuerst mit dieser Adresse an.',
    confirm: 'Löschen und wechseln',
  },
  signOut: {
    action: 'Abmelden',
    title: 'Abmelden?',
    message:
      'Deine Kontakte und Notizen bleiben in deinem Konto. Von diesem Handy werden sie entfernt, ebenso ein eigener KI-Schlüssel.',
    loss: {
      message: 'Beim Abmelden wird gelöscht, was nur auf diesem Handy liegt:',
      changes_one: '{{count, number}} nicht synchronisierte Änderung',
      changes_other: '{{count, number}} nicht synchronisierte Änderungen',
      drafts_one: '{{count, number}} Entwurf',
      drafts_other: '{{count, number}} Entwürfe',
      images_one: '{{count, number}} Kartenfoto',
      images_other: '{{count, number}} Kartenfotos',
      confirm: 'Löschen und abmelden',
    },
  },
} satisfies Translation<typeof english>;
