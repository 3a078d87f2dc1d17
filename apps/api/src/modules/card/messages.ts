import { LIMITS, type Locale } from '../../core/fields';

const ENGLISH = {
  page: (ownerName: string) => ({
    formHeading: `Swap details with ${ownerName}`,
    formIntroduction: `Leave yours and get ${ownerName}’s contact card.`,
    optional: '(optional)',
    submit: 'Send and save contact',
    privacy: `Only ${ownerName} sees what you enter.`,
    rateLimitHeading: 'Not sent yet',
    confirmationHeading: `${ownerName} has your details`,
    confirmationBody: `Open the downloaded card to add ${ownerName} to your contacts.`,
    download: 'Download contact card',
    downloadHint: 'Use this button if the download didn’t start.',
  }),
  rateLimit: (ownerName: string, minutes: number) =>
    `Too many people sent their details from this network. Switch to mobile data, try again in ${minutes}\u00A0min, ` +
    `or ask ${ownerName} for the offline QR code.`,
  labels: {
    name: 'Name',
    email: 'Email',
    phone: 'Phone',
    company: 'Company',
    role: 'Role',
    website: 'Website',
    link: 'Card link',
  },
  errors: {
    name: 'Enter your name.',
    email: 'Enter an address like name@example.com, or leave this empty.',
    phone: 'Enter a number like +44 20 7946 0123, or leave this empty.',
    tooLong: `Use at most ${LIMITS.lineLength} characters.`,
  },
  unknownLinkPage: {
    title: 'This card isn’t available',
    body: 'The link may be mistyped or was replaced. Ask the person who shared it for their current link or QR code.',
  },
  expiredPassPage: {
    title: 'This link has expired',
    body: 'Go back to Wellmet and tap Add to Wallet again.',
  },
  passDescription: 'Wellmet contact card',
};

const GERMAN: typeof ENGLISH = {
  page: (ownerName) => ({
    formHeading: `Kontakt mit ${ownerName} tauschen`,
    formIntroduction: `Hinterlasse deine Daten und erhalte die Kontaktkarte von ${ownerName}.`,
    optional: '(optional)',
    submit: 'Senden und speichern',
    privacy: `Nur ${ownerName} sieht, was du eingibst.`,
    rateLimitHeading: 'Noch nicht gesendet',
    confirmationHeading: `${ownerName} hat deine Daten`,
    confirmationBody: `Öffne die geladene Karte, um ${ownerName} zu deinen Kontakten hinzuzufügen.`,
    download: 'Kontaktkarte laden',
    downloadHint: 'Nutze den Button, falls der Download nicht startet.',
  }),
  rateLimit: (ownerName, minutes) =>
    `Aus diesem Netzwerk kamen zu viele Einträge. Wechsle zu mobilen Daten, versuche es in ${minutes}\u00A0Min. erneut ` +
    `oder frage ${ownerName} nach dem Offline-QR-Code.`,
  labels: {
    name: 'Name',
    email: 'E-Mail',
    phone: 'Telefon',
    company: 'Firma',
    role: 'Position',
    website: 'Website',
    link: 'Link zur Karte',
  },
  errors: {
    name: 'Gib deinen Namen ein.',
    email: 'Gib eine Adresse wie name@example.com ein oder lass das Feld leer.',
    phone: 'Gib eine Nummer wie +49 30 23125 123 ein oder lass das Feld leer.',
    tooLong: `Verwende höchstens ${LIMITS.lineLength} Zeichen.`,
  },
  unknownLinkPage: {
    title: 'Diese Karte ist nicht verfügbar',
    body: 'Der Link ist vielleicht falsch geschrieben oder wurde ersetzt. Bitte die Person um ihren aktuellen Link oder QR-Code.',
  },
  expiredPassPage: {
    title: 'Dieser Link ist abgelaufen',
    body: 'Geh zurück zu Wellmet und füge die Karte noch einmal zu Wallet hinzu.',
  },
  passDescription: 'Wellmet-Kontaktkarte',
};

export const CARD_MESSAGES: Record<Locale, typeof ENGLISH> = { en: ENGLISH, de: GERMAN };
