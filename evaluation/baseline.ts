import MiniSearch from 'minisearch';

import type { ContactEntry } from '@/lib/search/contactRecords';

type BaselineDocument = { id: string; text: string };

/** MiniSearch with its default analysis, and prefix and fuzzy search on. */
export function createBaseline(documents: readonly BaselineDocument[]): MiniSearch<BaselineDocument> {
  const baseline = new MiniSearch<BaselineDocument>({ fields: ['text'], searchOptions: { prefix: true, fuzzy: 0.2 } });
  baseline.addAll(documents);
  return baseline;
}

export function createContactDocument({ contact, notes, needs }: ContactEntry): BaselineDocument {
  const { id, name, company, role, homeCity, familyLocation, emails, phones } = contact;
  const sentences = [...notes.map(({ text }) => text), ...needs.map(({ sentence }) => sentence)];
  return { id, text: [name, company, role, homeCity, familyLocation, ...emails, ...phones, ...sentences].join(' ') };
}
