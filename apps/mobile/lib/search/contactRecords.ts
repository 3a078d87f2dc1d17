import type { Contact, Need, Note } from '@/lib/api/types';

import { analyzeText, findMainConcept, type Meaning } from './analysis/meaning';
import { analyzeNeed, inheritRole } from './analysis/needs';
import { analyzeWords, type Word } from './analysis/words';
import type { IndexedNeed, NeedIndex } from './matching/needIndex';
import { isProperNameField, type Field, type WordIndex } from './retrieval/wordIndex';

export type ContactEntry = { contact: Contact; notes: readonly Note[]; needs: readonly Need[] };

/** What one contact, note or need contributes to the indexes. */
export type Document = { texts: readonly { field: Field; words: readonly Word[] }[]; need?: IndexedNeed };

export type ContactRecord = ContactEntry & {
  phoneDigits: string;
  documents: ReadonlyMap<Contact | Note | Need, Document>;
};

export type Indexes = { records: Map<string, ContactRecord>; wordIndex: WordIndex; needIndex: NeedIndex };

function analyzeField(field: Field, text: string | null): Document['texts'][number] {
  const words = analyzeWords(text ?? '');
  return { field, words: isProperNameField(field) ? words : words.filter((word) => word.functionClass === undefined) };
}

/** An offer that names no place is available where the contact lives. */
function locateOffer(offer: Meaning, { homeCity }: Contact): Meaning {
  if (homeCity === null || offer.cities.length + offer.countries.length > 0) return offer;
  const cityWords = analyzeWords(homeCity).filter((word) => word.functionClass === undefined);
  return { ...offer, cities: cityWords.map(({ stem }) => stem) };
}

function analyzeContact(contact: Contact): Document {
  const texts = [
    analyzeField('name', contact.name),
    analyzeField('profile', [contact.role, contact.company, ...contact.emails].join(' ')),
    analyzeField('homeCity', contact.homeCity),
    analyzeField('familyLocation', contact.familyLocation),
  ];
  const meaning = contact.role === null ? undefined : locateOffer(analyzeText(contact.role, 'offer'), contact);
  if (!meaning || !findMainConcept(meaning)) return { texts };
  return { texts, need: { needId: null, contactId: contact.id, kind: 'offer', meaning } };
}

function analyzeContactNeed(need: Need, contact: Contact, role: Meaning | undefined): Document {
  if (!need.active) return { texts: need.kind === 'seek' ? [analyzeField('resolvedSeek', need.sentence)] : [] };
  let meaning = analyzeNeed(need);
  if (need.kind === 'offer') meaning = locateOffer(role ? inheritRole(meaning, role) : meaning, contact);
  return {
    texts: [analyzeField(need.kind, `${need.sentence} ${need.topic}`)],
    need: { needId: need.id, contactId: contact.id, kind: need.kind, meaning },
  };
}

/** Analyzes a contact, reusing the documents of `previous` whose source is the same object. */
export function createContactRecord(entry: ContactEntry, previous: ContactRecord | undefined): ContactRecord {
  const { contact, notes, needs } = entry;
  const contactDocument = previous?.documents.get(contact) ?? analyzeContact(contact);
  const documents = new Map<Contact | Note | Need, Document>([[contact, contactDocument]]);
  for (const note of notes) {
    documents.set(note, previous?.documents.get(note) ?? { texts: [analyzeField('note', note.text)] });
  }
  const canReuseNeeds = previous?.contact.role === contact.role && previous.contact.homeCity === contact.homeCity;
  for (const need of needs) {
    const reusable = canReuseNeeds ? previous.documents.get(need) : undefined;
    documents.set(need, reusable ?? analyzeContactNeed(need, contact, contactDocument.need?.meaning));
  }
  const phoneDigits = contact.phones.map((phone) => phone.replace(/\(0\)|\D/g, '')).join(' ');
  return { contact, notes, needs, phoneDigits, documents };
}
