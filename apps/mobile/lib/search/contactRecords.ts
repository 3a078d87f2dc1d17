import type { Contact, Need, Note } from '@/lib/api/types';

import { analyzeLabel, findMainConcept, type Meaning } from './analysis/meaning';
import { analyzeNeed, inferSubject, inheritRole } from './analysis/needs';
import { analyzeWords, type Word } from './analysis/words';
import { compactArray, getOrCreate } from './collections';
import type { IndexedNeed, NeedIndex } from './matching/needIndex';
import { isProperNameField, type Field, type WordIndex } from './retrieval/wordIndex';

export type ContactEntry = { contact: Contact; notes: readonly Note[]; needs: readonly Need[] };

type Source = Contact | Note | Need;

/** One text of a contact, as the indexes hold it. */
type Document = { source: Source; field: Field; words: readonly Word[]; need: IndexedNeed | undefined };

export type ContactRecord = { contact: Contact; phoneDigits: string; documents: readonly Document[] };

export type Indexes = { records: Map<string, ContactRecord>; wordIndex: WordIndex; needIndex: NeedIndex };

function createDocument(source: Source, field: Field, words: readonly Word[], need?: IndexedNeed): Document {
  const indexedWords = isProperNameField(field) ? words : words.filter((word) => !word.functionClass);
  return { source, field, words: compactArray(indexedWords), need };
}

/** An offer that names no place is available where the contact lives. */
function locateOffer(offer: Meaning, { homeCity }: Contact): Meaning {
  if (homeCity === null || offer.cities.length + offer.countries.length > 0) return offer;
  const cityWords = analyzeWords(homeCity).filter((word) => word.functionClass === undefined);
  return { ...offer, cities: cityWords.map(({ stem }) => stem) };
}

function analyzeRole(contact: Contact): IndexedNeed | undefined {
  const meaning = contact.role === null ? undefined : analyzeLabel(contact.role);
  if (!meaning || !findMainConcept(meaning)) return undefined;
  return { needId: null, contactId: contact.id, kind: 'offer', meaning: locateOffer(meaning, contact) };
}

function createContactDocuments(contact: Contact): Document[] {
  const { name, role, company, emails, homeCity, familyLocation } = contact;
  return [
    createDocument(contact, 'name', analyzeWords(name)),
    createDocument(contact, 'profile', analyzeWords([role, company, ...emails].join(' ')), analyzeRole(contact)),
    createDocument(contact, 'homeCity', analyzeWords(homeCity ?? '')),
    createDocument(contact, 'familyLocation', analyzeWords(familyLocation ?? '')),
  ].filter(({ words }) => words.length > 0);
}

function createNeedDocuments(need: Need, contact: Contact, role: Meaning | undefined): Document[] {
  const words = analyzeWords(need.sentence);
  if (!need.active) return need.kind === 'seek' ? [createDocument(need, 'resolvedSeek', words)] : [];
  let meaning = analyzeNeed(need, words);
  if (need.kind === 'offer')
    meaning = locateOffer(inferSubject(role ? inheritRole(meaning, role) : meaning, words), contact);
  const indexedNeed = { needId: need.id, contactId: contact.id, kind: need.kind, meaning };
  return [createDocument(need, need.kind, words.concat(analyzeWords(need.topic)), indexedNeed)];
}

/** Analyzes a contact, reusing the documents of `previous` whose source is the same object. */
export function createContactRecord(entry: ContactEntry, previous: ContactRecord | undefined): ContactRecord {
  const { contact, notes, needs } = entry;
  const reusable = new Map<Source, Document[]>();
  for (const document of previous?.documents ?? []) getOrCreate(reusable, document.source, () => []).push(document);

  const contactDocuments = reusable.get(contact) ?? createContactDocuments(contact);
  const role = contactDocuments.find(({ need }) => need !== undefined)?.need?.meaning;
  // An offer takes over the contact's role and home city.
  const canReuseNeeds = previous?.contact.role === contact.role && previous.contact.homeCity === contact.homeCity;
  const documents = contactDocuments.concat(
    needs.flatMap(
      (need) => (canReuseNeeds ? reusable.get(need) : undefined) ?? createNeedDocuments(need, contact, role),
    ),
    notes.flatMap((note) => reusable.get(note) ?? createDocument(note, 'note', analyzeWords(note.text))),
  );
  return { contact, documents, phoneDigits: contact.phones.map(extractPhoneDigits).join(' ') };
}

/** Drops the "(0)" that some people write after the country code. */
export function extractPhoneDigits(phone: string): string {
  return phone.replace(/\(0\)|\D/g, '');
}
