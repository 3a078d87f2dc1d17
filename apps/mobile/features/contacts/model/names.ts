import { getNameKey } from '@/lib/search/folding';

const TITLES = new Set(['dr', 'prof', 'mr', 'mrs', 'ms', 'herr', 'frau']);

/** The folded words of a name in alphabetical order, so that "Kraus, Lena" equals "Dr. Lena Kraus". */
export function listNameWords(name: string): string[] {
  const key = getNameKey(name);
  const words = key.replace(/['’]/g, '').match(/[\p{L}\p{M}\p{N}]+/gu) ?? [];
  const nameWords = words.filter((word) => !TITLES.has(word));
  if (nameWords.length > 0) return nameWords.sort();
  return key === '' ? [] : [key];
}

const nameWordsByContact = new WeakMap<object, string[]>();

export function getCachedNameWords(contact: { name: string }): string[] {
  const words = nameWordsByContact.get(contact) ?? listNameWords(contact.name);
  nameWordsByContact.set(contact, words);
  return words;
}

export function includesAllWords(nameWords: string[], words: string[]): boolean {
  return words.every((word) => nameWords.includes(word));
}

/** The contacts in whose name each word of `query` begins a word. */
export function filterByNamePrefix<Entry extends { name: string }>(contacts: Entry[], query: string): Entry[] {
  const prefixes = listNameWords(query);
  return contacts.filter((contact) =>
    prefixes.every((prefix) => getCachedNameWords(contact).some((word) => word.startsWith(prefix))),
  );
}

const TITLE_PATTERN = new RegExp(`^(?:${[...TITLES].join('|')})\\b`, 'i');

/** The first name. A name with a title, such as "Dr. Weber", stays whole: it may have no first name. */
export function getShortName(name: string): string {
  return TITLE_PATTERN.test(name) ? name : (name.split(' ')[0] ?? name);
}
