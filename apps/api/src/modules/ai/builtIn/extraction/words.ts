import { isCapitalized, isWord, skipTokens, type Token } from '../text/tokens';
import { CITIES } from '../vocabulary/cities';
import { CLAUSE_CUES, MANAGEMENT_VERBS } from '../vocabulary/clauseCues';
import { COMMON_NOUNS, COMMON_WORDS } from '../vocabulary/commonWords';
import { DATE_WORDS } from '../vocabulary/dates';
import {
  AUXILIARIES,
  CONJUNCTIONS,
  DETERMINERS,
  DISCOURSE_WORDS,
  NEGATIONS,
  OBJECT_PRONOUNS,
  OTHER_PRONOUNS,
  OWNER_OBJECTS,
  PREPOSITIONS,
} from '../vocabulary/grammar';
import { CUES_AFTER_NAME, CUES_BEFORE_NAME, NAME_PARTICLES } from '../vocabulary/nameCues';
import { ROLE_ACRONYMS, ROLE_ADJECTIVES } from '../vocabulary/professions';
import { CLAUSE_FINAL_TASK_VERBS, COMMITMENTS, DOCUMENTS, TASK_PHRASES, TASK_VERBS } from '../vocabulary/taskCues';
import { getSpanLine, type Note, type Span } from './note';

const MAX_PLACE_LENGTH = 3;

const FUNCTION_WORD_TABLES = [
  AUXILIARIES,
  CONJUNCTIONS,
  DETERMINERS,
  DISCOURSE_WORDS,
  NEGATIONS,
  OBJECT_PRONOUNS,
  OTHER_PRONOUNS,
  OWNER_OBJECTS,
  PREPOSITIONS,
];

const CONTENT_WORD_TABLES = [
  CLAUSE_CUES,
  CLAUSE_FINAL_TASK_VERBS,
  COMMITMENTS,
  DOCUMENTS,
  COMMON_NOUNS,
  COMMON_WORDS,
  CUES_AFTER_NAME,
  CUES_BEFORE_NAME,
  DATE_WORDS,
  MANAGEMENT_VERBS,
  ROLE_ADJECTIVES,
  TASK_PHRASES,
  TASK_VERBS,
];

export function isFunctionWord(token: Token | undefined): boolean {
  return FUNCTION_WORD_TABLES.some((table) => table.hasWord(token));
}

/** True for a word that links a subject to its verb, or one clause to the next. */
export function isLinkWord(token: Token): boolean {
  return [AUXILIARIES, CONJUNCTIONS, DISCOURSE_WORDS].some((table) => table.hasWord(token));
}

export function isOrdinaryWord(token: Token | undefined): boolean {
  return isFunctionWord(token) || CONTENT_WORD_TABLES.some((table) => table.hasWord(token));
}

/** True when the token at `index` can be part of the name of a person, company or place. */
export function isProperNoun(note: Note, index: number): boolean {
  const token = note.tokens[index];
  if (!isWord(token) || token.key.includes('@') || isOrdinaryWord(token)) return false;
  return note.isCased ? isCapitalized(token) : !CLAUSE_CUES.matchAt(note.tokens, index);
}

/** Returns the known city at `start`, or else the proper nouns there. */
export function readPlace(note: Note, start: number): Span | undefined {
  const city = CITIES.matchAt(note.tokens, start);
  if (city) return city;

  const limit = start + (note.isCased ? MAX_PLACE_LENGTH : 1);
  const end = skipTokens(note.tokens, start, (_token, index) => index < limit && isProperNoun(note, index));
  return end > start ? { start, end } : undefined;
}

/** Returns the text of `span`, capitalized if it was written in one case throughout. */
export function formatProperNoun(note: Note, span: Span): string {
  const line = getSpanLine(note, span);
  if (/\p{Lu}/u.test(line.slice(1)) && note.isCased) return line;

  return (note.isUppercase ? line.toLowerCase() : line)
    .split(' ')
    .map((word, index) =>
      index > 0 && NAME_PARTICLES.hasWord({ key: word })
        ? word
        : word.replace(/(?<=^|-|^mc|^[od]['’])[^ß\P{Ll}]/gu, (letter) => letter.toUpperCase()),
    )
    .join(' ');
}

/** Restores a role's case where the note has none: "ux designer" and "UX DESIGNER" are both "UX designer". */
export function formatRole(note: Note, span: Span): string {
  const line = getSpanLine(note, span);
  return (note.isUppercase ? line.toLowerCase() : line)
    .split(' ')
    .map((word) => (ROLE_ACRONYMS.hasWord({ key: word }) ? word.toUpperCase() : word))
    .join(' ');
}
