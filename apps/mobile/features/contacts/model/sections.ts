import type { Contact } from '@/lib/api/types';

import { getSectionLetter } from './alphabet';

/** A string is a heading above the contacts that follow it. */
export type ListItem = string | Contact;

interface Sections {
  items: ListItem[];
  headingIndexByLetter: Map<string, number>;
}

export function buildSections(sortedContacts: Contact[]): Sections {
  const items: ListItem[] = [];
  const headingIndexByLetter = new Map<string, number>();
  for (const contact of sortedContacts) {
    const letter = getSectionLetter(contact);
    if (!headingIndexByLetter.has(letter)) {
      headingIndexByLetter.set(letter, items.length);
      items.push(letter);
    }
    items.push(contact);
  }
  return { items, headingIndexByLetter };
}
