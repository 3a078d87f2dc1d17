import type { ExtractCaptureInput, TaskKind } from '../../schemas';
import { definePhrases } from '../text/PhraseTable';

type TitleFormats = Partial<Record<TaskKind, (contactName: string) => string>>;

/** The title of a task that states only its kind: "f/u", "give her a ring". */
export const STANDARD_TITLES: Record<ExtractCaptureInput['locale'], TitleFormats> = {
  en: { call: (contactName) => `Call ${contactName}`, followUp: (contactName) => `Follow up with ${contactName}` },
  de: { call: (contactName) => `${contactName} anrufen`, followUp: (contactName) => `Bei ${contactName} nachfassen` },
};

/** The title of a task that names only what to send: "deck by Friday". */
export const SEND_TITLES: Record<ExtractCaptureInput['locale'], (document: string) => string> = {
  en: (document) => `Send ${document}`,
  de: (document) => `${document} schicken`,
};

/** These introduce what a call or follow-up is about. */
export const TOPIC_LINKS = definePhrases('about, re, regarding, on, at, if, when, once, wegen, wg., bzgl., bezüglich');

export const CONTACT_PRONOUNS = definePhrases('him, her, his, ihn, ihm, ihr, sie');

export const THING_PRONOUNS = definePhrases('it, that, them');

/** After these, "her" is the person and not a possessive: "give her feedback". */
export const RECIPIENT_VERBS = definePhrases(
  'give, get, owe, promised, let, tell, wish, buy, bring, lend, show, offer, help',
);

export const VERB_PARTICLES = definePhrases('back, up, zurück');
