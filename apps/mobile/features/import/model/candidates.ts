import { getSectionLetter, sortContacts } from '@/features/contacts/model/alphabet';
import type { AddressBookEntry } from '@/lib/device/addressBook';
import { getNameKey } from '@/lib/search/folding';
import { processInSlices } from '@/lib/timeSlicing';

import { cleanEntry } from './cleanEntry';

const WORD_SEPARATORS = /[^\p{L}\p{M}\p{N}]+/gu;
const PHONE_QUERY = /^[\d\s+()./-]+$/;

/** A cleaned address-book entry, ready to be listed. */
export interface Candidate extends AddressBookEntry {
  /** Folded words and phone digits, each preceded by a space. */
  searchKey: string;
}

function foldWords(text: string): string {
  return getNameKey(text).replace(WORD_SEPARATORS, ' ');
}

function extractDigits(phone: string): string {
  return phone.replace(/\D/g, '');
}

function buildSearchKey({ name, company, role, city, emails, phones }: AddressBookEntry): string {
  return ` ${foldWords([name, company, role, city, ...emails, ...phones.map(extractDigits)].join(' '))}`;
}

/** From A to Z. */
export async function listCandidates(entries: readonly AddressBookEntry[]): Promise<Candidate[]> {
  const candidates: Candidate[] = [];
  await processInSlices(entries, (rawEntry) => {
    const entry = cleanEntry(rawEntry);
    if (!entry) return;
    const candidate = { ...entry, searchKey: buildSearchKey(entry) };
    // Caches the sort key within this time slice, which leaves only comparisons to `sortContacts`.
    getSectionLetter(candidate);
    candidates.push(candidate);
  });
  return sortContacts(candidates);
}

function listSearchTerms(query: string): string[] {
  // Without its leading zeros, a national number is part of the international one.
  if (PHONE_QUERY.test(query)) return [extractDigits(query).replace(/^0+/, '')];
  // A Latin term matches the start of a word. Other scripts may have no spaces, so their terms match anywhere.
  return foldWords(query)
    .split(' ')
    .map((word) => (/^[a-z]/.test(word) ? ` ${word}` : word));
}

export function filterCandidates(candidates: Candidate[], query: string): Candidate[] {
  if (query === '') return candidates;
  const terms = listSearchTerms(query);
  return candidates.filter(({ searchKey }) => terms.every((term) => searchKey.includes(term)));
}

/** The first detail that does not repeat the name. */
export function getCandidateDetail({ name, company, phones, emails, city }: Candidate): string | undefined {
  return [company, phones[0], emails[0], city].find((detail) => detail && detail !== name) ?? undefined;
}
