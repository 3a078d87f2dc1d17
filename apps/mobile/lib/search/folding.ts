import removeAccents from 'remove-accents';

const NON_ASCII = /[^\u0000-\u007f]/;
const COMBINING_MARKS = /[\u0300-\u036f]/g;
/** The `e` of a spelled-out umlaut. In `aue`, `eue` and `que` it is a vowel of its own. */
const UMLAUT_SPELLING = /([aeq]ue)|([aou])e/g;

/** Lowercase text without diacritics, for sorting and comparing: "Łucja" becomes "lucja". */
export function foldText(text: string): string {
  const lowercase = text.toLowerCase();
  if (!NON_ASCII.test(lowercase)) return lowercase;
  return removeAccents(lowercase.normalize('NFD').replace(COMBINING_MARKS, '')).replaceAll('ß', 'ss');
}

/** A key that is equal for all spellings of a name: "Müller", "Mueller" and " muller". */
export function getNameKey(name: string): string {
  return foldText(name).replace(UMLAUT_SPELLING, '$1$2').replace(/\s+/g, ' ').trim();
}
