import { createContactRecord, type ContactEntry, type ContactRecord, type Indexes } from './contactRecords';
import { createNeedIndex, type IndexedNeed } from './matching/needIndex';
import { MATCH_THRESHOLD } from './matching/scoring';
import { retrieveCandidates, type RetrievedCandidate } from './retrieval/candidates';
import { searchContacts } from './retrieval/contactSearch';
import type { RetrievalRequest } from './retrieval/question';
import { createWordIndex } from './retrieval/wordIndex';

export type NeedMatch = {
  seekNeedId: string;
  offerNeedId: string;
  seekContactId: string;
  offerContactId: string;
  score: number;
};

export type SearchIndex = {
  /** Adds or replaces a contact. Notes and needs that are the same objects as before are not analyzed again. */
  setContact(entry: ContactEntry): void;
  removeContact(contactId: string): void;
  /** Search as you type. Returns contact ids, best first. */
  searchContacts(query: string): string[];
  /** Up to 30 contacts that may answer a question, best first. */
  retrieveCandidates(request: RetrievalRequest): RetrievedCandidate[];
  /** The best matching need of each other contact, best first. Empty for an unknown or inactive need. */
  findNeedMatches(needId: string, limit: number): NeedMatch[];
};

/** `findNeedMatches` chooses the best among this many times `limit` matches, however large the network is. */
const MATCH_POOL_FACTOR = 3;

export function createSearchIndex(): SearchIndex {
  const indexes: Indexes = { records: new Map(), wordIndex: createWordIndex(), needIndex: createNeedIndex() };
  const { records, wordIndex, needIndex } = indexes;
  const needsById = new Map<string, IndexedNeed>();

  function updateNeed(need: IndexedNeed, change: 1 | -1): void {
    if (change > 0) needIndex.add(need);
    else needIndex.remove(need);
    if (need.needId === null) return;
    if (change > 0) needsById.set(need.needId, need);
    else if (needsById.get(need.needId) === need) needsById.delete(need.needId);
  }

  /** Adds or removes the documents of `record` that `other` does not share. */
  function updateDocuments(record: ContactRecord, other: ContactRecord | undefined, change: 1 | -1): void {
    const sharedDocuments = new Set(other?.documents);
    for (const document of record.documents) {
      if (sharedDocuments.has(document)) continue;
      wordIndex.update(record.contact.id, document.field, document.words, change);
      if (document.need) updateNeed(document.need, change);
    }
  }

  function findNeedMatches(needId: string, limit: number): NeedMatch[] {
    const need = needsById.get(needId);
    if (!need) return [];
    const matches = needIndex.findMatches({
      meaning: need.meaning,
      kind: need.kind === 'seek' ? 'offer' : 'seek',
      minScore: MATCH_THRESHOLD,
      maxContactCount: limit * MATCH_POOL_FACTOR,
      isEligible: (other) => other.needId !== null && other.contactId !== need.contactId,
    });
    return matches.slice(0, limit).flatMap(({ need: other, score }) => {
      const [seek, offer] = need.kind === 'seek' ? [need, other] : [other, need];
      if (seek.needId === null || offer.needId === null) return [];
      const contactIds = { seekContactId: seek.contactId, offerContactId: offer.contactId };
      return { seekNeedId: seek.needId, offerNeedId: offer.needId, ...contactIds, score };
    });
  }

  return {
    setContact(entry) {
      const previous = records.get(entry.contact.id);
      const record = createContactRecord(entry, previous);
      if (previous) updateDocuments(previous, record, -1);
      updateDocuments(record, previous, 1);
      records.set(entry.contact.id, record);
    },
    removeContact(contactId) {
      const record = records.get(contactId);
      if (record) updateDocuments(record, undefined, -1);
      records.delete(contactId);
    },
    searchContacts: (query) => searchContacts(indexes, query),
    retrieveCandidates: (request) => retrieveCandidates(indexes, request),
    findNeedMatches,
  };
}
