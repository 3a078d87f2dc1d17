import { foldText } from '@/lib/search/folding';

interface NamedRecord {
  id: string;
  name: string;
}

const OTHER_SECTION = '#';
/** Sorts after "z", which puts names that do not start with a Latin letter last. */
const OTHER_SECTION_PREFIX = '~';

export const SECTION_LETTERS = [...'ABCDEFGHIJKLMNOPQRSTUVWXYZ', OTHER_SECTION];

const sortKeyByRecord = new WeakMap<NamedRecord, string>();

function getSortKey(record: NamedRecord): string {
  let sortKey = sortKeyByRecord.get(record);
  if (sortKey === undefined) {
    const foldedName = foldText(record.name).replace(/^[^\p{L}\p{N}]+/u, '');
    // U+0000 sorts a name before its extensions, and the id orders equal names the same way on every phone.
    sortKey = `${/^[a-z]/.test(foldedName) ? '' : OTHER_SECTION_PREFIX}${foldedName}\0${record.id}`;
    sortKeyByRecord.set(record, sortKey);
  }
  return sortKey;
}

export function getSectionLetter(record: NamedRecord): string {
  const initial = getSortKey(record).charAt(0);
  return initial === OTHER_SECTION_PREFIX ? OTHER_SECTION : initial.toUpperCase();
}

/** From A to Z, ignoring case and diacritics. */
export function sortContacts<Entry extends NamedRecord>(contacts: readonly Entry[]): Entry[] {
  return contacts
    .map((contact) => ({ contact, sortKey: getSortKey(contact) }))
    .sort((first, second) => (first.sortKey < second.sortKey ? -1 : 1))
    .map(({ contact }) => contact);
}

/** Merges two results of `sortContacts` in linear time. */
export function mergeSortedContacts<Entry extends NamedRecord>(contacts: Entry[], additions: Entry[]): Entry[] {
  const merged: Entry[] = [];
  let additionIndex = 0;
  for (const contact of contacts) {
    let addition = additions[additionIndex];
    while (addition && getSortKey(addition) < getSortKey(contact)) {
      merged.push(addition);
      additionIndex += 1;
      addition = additions[additionIndex];
    }
    merged.push(contact);
  }
  return merged.concat(additions.slice(additionIndex));
}
