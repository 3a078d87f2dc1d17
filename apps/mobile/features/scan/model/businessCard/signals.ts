import { INDUSTRY_SUFFIXES, INDUSTRY_WORDS, LEGAL_FORM_PATTERNS } from './vocabulary/companies';
import { REGISTRY_LABELS, SLOGAN_WORDS } from './vocabulary/labels';
import { CREDENTIALS } from './vocabulary/people';
import { STREET_PREFIXES, STREET_SUFFIXES, STREET_TYPES } from './vocabulary/places';
import { ROLE_SUFFIXES, ROLE_WORDS } from './vocabulary/roles';
import { isConnector, isUpperCase, listWords } from './words';

const MAX_TITLE_WORD_COUNT = 8;

function endsWithAny(word: string, suffixes: string[]): boolean {
  return suffixes.some((suffix) => word.endsWith(suffix));
}

/** German compounds end in the profession, and feminine forms add "in". */
function isRoleWord(word: string): boolean {
  return [word, word.replace(/in$/, '')].some(
    (form) => ROLE_WORDS.has(form) || endsWithAny(form, ROLE_SUFFIXES) || /[a-z]{4}(?:[cglmnprt]ist|ician)$/.test(form),
  );
}

export function hasRoleWord(text: string): boolean {
  return listWords(text.replace(/(?<=\b[A-Z])\./g, '')).some(isRoleWord);
}

export function hasIndustryWord(text: string): boolean {
  return listWords(text).some((word) => INDUSTRY_WORDS.has(word) || endsWithAny(word, INDUSTRY_SUFFIXES));
}

export function hasLegalForm(text: string): boolean {
  return LEGAL_FORM_PATTERNS.some((pattern) => pattern.test(text));
}

export function isCredential(word: string): boolean {
  return CREDENTIALS.has(listWords(word).join(''));
}

export function hasRegistryLabel(text: string): boolean {
  return listWords(text).some((word) => REGISTRY_LABELS.has(word));
}

/** Words such as "Lane" and "Park" are also names, so they need a house number. */
export function hasStreetWord(text: string): boolean {
  const words = listWords(text);
  if (STREET_PREFIXES.has(words[0] ?? '') && words.length > 1) return true;
  if (/\b(?:street|road|avenue|boulevard|floor)$/i.test(text)) return true;
  const isStreetType = (word: string): boolean =>
    STREET_TYPES.has(word) || STREET_PREFIXES.has(word) || endsWithAny(word, STREET_SUFFIXES);
  // "St" before a name means Saint.
  return (
    /\d/.test(text) &&
    words.some((word, index) => isStreetType(word) && !(word === 'st' && index === 1 && words.length > 2))
  );
}

/** Slogans and lists of services read like a sentence or an enumeration. */
export function isSlogan(text: string): boolean {
  const words = text.split(' ');
  const lowerCaseWordCount = words.filter((word) => /^\p{Ll}{2}/u.test(word) && !isConnector(word)).length;
  return (
    /^["“„«']|["”“»!?]$|\p{L}{5}\.$|\p{L}{4}\. \p{L}/u.test(text) ||
    words.length > MAX_TITLE_WORD_COUNT ||
    (words.length > 1 && listWords(text).some((word) => SLOGAN_WORDS.has(word))) ||
    (!isUpperCase(text) && words.length > 2 && lowerCaseWordCount > 1)
  );
}
