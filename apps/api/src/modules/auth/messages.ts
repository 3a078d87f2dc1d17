import type { Locale } from '../../core/fields';

const ENGLISH = {
  mail: (validMinutes: number) => ({
    subject: 'Sign in to Wellmet',
    heading: 'Ready to sign in?',
    linkInstruction: 'Open this link on the phone that has Wellmet.',
    linkLabel: 'Sign in to Wellmet',
    codeInstruction: 'Reading this on another device? Type this code into the app:',
    validity: `The link and the code work once, for ${validMinutes} minutes.`,
    unrequested: 'If you didn’t ask to sign in, you can ignore this email.',
  }),
  landingPage: {
    title: 'Continue in the app',
    body: 'Open Wellmet on this phone to finish signing in.',
    actionLabel: 'Open Wellmet',
    hint: 'Is Wellmet on another device? Type the code from the email into the app there.',
  },
  incompleteLinkPage: {
    title: 'This link is incomplete',
    body: 'Tap the button in the email again, or type the code from the email into the app.',
  },
};

const GERMAN: typeof ENGLISH = {
  mail: (validMinutes) => ({
    subject: 'Bei Wellmet anmelden',
    heading: 'Bereit zur Anmeldung?',
    linkInstruction: 'Öffne diesen Link auf dem Handy, auf dem du Wellmet nutzt.',
    linkLabel: 'Bei Wellmet anmelden',
    codeInstruction: 'Du liest das auf einem anderen Gerät? Gib diesen Code in der App ein:',
    validity: `Link und Code gelten einmalig für ${validMinutes} Minuten.`,
    unrequested: 'Wenn du dich nicht anmelden wolltest, kannst du diese E-Mail ignorieren.',
  }),
  landingPage: {
    title: 'Weiter in der App',
    body: 'Öffne Wellmet auf diesem Handy, um die Anmeldung abzuschließen.',
    actionLabel: 'Wellmet öffnen',
    hint: 'Wellmet ist auf einem anderen Gerät? Gib dort in der App den Code aus der E-Mail ein.',
  },
  incompleteLinkPage: {
    title: 'Dieser Link ist unvollständig',
    body: 'Tippe noch einmal auf den Button in der E-Mail oder gib den Code aus der E-Mail in der App ein.',
  },
};

export const SIGN_IN_MESSAGES: Record<Locale, typeof ENGLISH> = { en: ENGLISH, de: GERMAN };
