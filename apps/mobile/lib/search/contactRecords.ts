import type { Contact, Need, Note } from '@/lib/api/types';

import { analyzeText, findMainConcept, type Meaning } from './analysis/meaning';
import { analyzeNeed, inheritRole } from './analysis/needs';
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

function createDocument(source: Source, field: Field, text: string, need?: IndexedNeed): Document {
  const words = analyzeWords(text);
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
  const meaning = contact.role === null ? undefined : analyzeText(contact.role, 'offer');
  if (!meaning || !findMainConcept(meaning)) return undefined;
  return { needId: null, contactId: contact.id, kind: 'offer', meaning: locateOffer(meaning, contact) };
}

function createContactDocuments(contact: Contact): Document[] {
  const { name, role, company, emails, homeCity, familyLocation } = contact;
  return [
    createDocument(contact, 'name', name),
    createDocument(contact, 'profile', [role, company, ...emails].join(' '), analyzeRole(contact)),
    createDocument(contact, 'homeCity', homeCity ?? ''),
    createDocument(contact, 'familyLocation', familyLocation ?? ''),
  ].filter(({ words }) => words.length > 0);
}

function createNeedDocuments(need: Need, contact: Contact, role: Meaning | undefined): Document[] {
  if (!need.active) return need.kind === 'seek' ? [createDocument(need, 'resolvedSeek', need.sentence)] : [];
  let meaning = analyzeNeed(need);
  if (need.kind === 'offer') meaning = locateOffer(role ? inheritRole(meaning, role) : meaning, contact);
  const indexedNeed = { needId: need.id, contactId: contact.id, kind: need.kind, meaning };
  return [createDocument(need, need.kind, `${need.sentence} ${need.topic}`, indexedNeed)];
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
    notes.flatMap((note) => reusable.get(note) ?? createDocument(note, 'note', note.text)),
  );
  return { contact, documents, phoneDigits: contact.phones.map(extractPhoneDigits).join(' ') };
}

/** Drops the "(0)" that some people write after the country code. */
export function extractPhoneDigits(phone: string): string {
  return phone.replace(/\(0\)|\D/g, '');
}
