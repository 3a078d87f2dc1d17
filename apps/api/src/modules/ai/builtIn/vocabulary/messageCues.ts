import { definePhrases } from '../text/PhraseTable';

export const POLITE_OPENERS = definePhrases(`
  please, hey, hi, ok, okay, so, can|could|would you, bitte, hallo, also, kannst|könntest du`);

/** Commands to record what follows; they are not part of the note. */
export const SAVE_COMMANDS = definePhrases(`
  remember, remember that, note, note that|down, note down that, note to self, make a note, make a note that|of, save
  save that, record, record that, add, add that, add a note|contact, add a note that, write down, write down that, log
  keep in mind that, new contact, fyi, merk|merke dir, merk|merke dir dass, notier|notiere, notier|notiere dir, notiz
  speicher|speichere, schreib auf, halt|halte fest, neuer kontakt`);

/** These stay in the note, where they mark the task. */
export const REMINDER_COMMANDS = definePhrases('remind me, reminder, todo, erinnere|erinner mich, erinnerung');

export const SAVE_COMMAND_LINKS = definePhrases(':, that, dass, bitte, please');

export const QUESTION_OPENERS = definePhrases(`
  who, whom, whose, which, what, where, when, how, do, does, did, is, are, was there, have i, any, anyone, anybody, someone
  somebody, find, show, list, search, look, looking, tell me, give me, get me, know, need, i need a|an|some|someone|help
  i 'm|am looking, i want a|an|someone, remind me who|what|where|when|of, remember who|the, the, that, a, an, people
  wer, wen, wem, wessen, welche|welcher|welchen|welches, was, wo, wann, wie, kenne, kenn, kennst, gibt, habe ich, hab ich
  jemand, jemanden, irgendwer, finde, zeig, zeige, such, suche, brauche, ich suche|brauche|bräuchte, leute`);

/** Statements that the owner met someone. */
export const MEETING_CUES = definePhrases(`
  met, ran|bumped into, spoke|talked|chatted to|with, coffee|lunch|dinner|drinks|call|meeting with, caught up with
  getroffen, kennengelernt, gesprochen, telefoniert, traf`);

/** A question with one of these asks for people who seek something. */
export const SEEKER_CUES = definePhrases(`
  looking|searching|asking for, looking to, needs, need, needed, seeks, seeking, wants, wanted, hiring, raising
  interested in, is|'s after, could use, sucht, suchen, suchte, gesucht, braucht, brauchen, brauchte, benötigt, möchte
  auf der suche, interessiert sich`);

/** The subject of a question about other people, as opposed to the owner's "I need…". */
export const THIRD_PARTY_SUBJECTS = definePhrases(`
  who, which, anyone, anybody, someone, somebody, people, contacts, everyone, wer, welche, welcher, jemand, jemanden
  irgendwer, leute, kontakte`);

export const OWNER_SUBJECTS = definePhrases('i, we, ich, wir');

export const OWNER_OPENERS = definePhrases('we, our, my, wir, unser, unsere, mein, meine');

export const FOLLOW_UP_OPENERS = definePhrases(`
  and, or, what|how about, and what|how about, same for, only, but, also, und, oder, nur, aber, auch, was ist mit
  und was ist mit, wie ist es mit, wie wäre es mit, wie sieht es aus mit`);

export const LOCATION_PREPOSITIONS = definePhrases('in, near, around, from, aus, nahe');

/** The words that frame a question before its subject: "who can help with …". */
export const QUESTION_FRAMES = definePhrases(`
  who, do, i, know, is, 's, are, can, could, help, me, with, anyone, someone, any, a, an, find, show, that, offers, does
  looking|searching for, needs, need, seeks, wants, wer, wen, kenne, kennt, ich, kann, mir, bei, mit, hilft, sucht, suche
  braucht, brauche, bietet, macht, jemanden, jemand, einen, eine, ein, für, gibt es`);
