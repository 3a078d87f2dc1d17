import { createSelector, lruMemoize } from '@reduxjs/toolkit';

import type { Contact, IntroSuggestion, Need } from '@/lib/api/types';
import type { RecordSet } from '@/lib/records/recordSet';
import { getNameKey } from '@/lib/search/folding';
import { selectRecords } from '@/lib/store/selectors';
import type { RootState } from '@/lib/store/types';

import { getReturnDate, hasCurrentMatch, isOpenSuggestion } from './suggestions';

/** A suggestion with the records that it refers to. */
export interface Intro {
  suggestion: IntroSuggestion;
  seek: Need;
  offer: Need;
  seeker: Contact;
  offerer: Contact;
  areColleagues: boolean;
}

const companyKeyByContact = new WeakMap<Contact, string>();

function getCompanyKey(contact: Contact): string {
  const companyKey = companyKeyByContact.get(contact) ?? getNameKey(contact.company ?? '');
  companyKeyByContact.set(contact, companyKey);
  return companyKey;
}

function listIntros(
  suggestions: RecordSet['introSuggestion'],
  needs: RecordSet['need'],
  contacts: RecordSet['contact'],
): Intro[] {
  const intros: Intro[] = [];
  for (const suggestion of suggestions.listValues()) {
    if (!isOpenSuggestion(suggestion) || !hasCurrentMatch(suggestion, needs)) continue;
    const seek = needs.get(suggestion.seekNeedId);
    const offer = needs.get(suggestion.offerNeedId);
    const seeker = seek && contacts.get(seek.contactId);
    const offerer = offer && contacts.get(offer.contactId);
    if (!seeker || !offerer) continue;
    const areColleagues = seeker.company !== null && getCompanyKey(seeker) === getCompanyKey(offerer);
    intros.push({ suggestion, seek, offer, seeker, offerer, areColleagues });
  }
  return intros;
}

/** The suggestions that await a decision, postponed ones included, in no order. */
export const selectIntros = createSelector(
  [
    (state: RootState) => selectRecords(state).introSuggestion,
    (state: RootState) => selectRecords(state).need,
    (state: RootState) => selectRecords(state).contact,
  ],
  listIntros,
  { memoize: lruMemoize, argsMemoize: lruMemoize },
);

export function splitIntros(intros: Intro[], now: Date): { current: Intro[]; postponed: Intro[] } {
  const current: Intro[] = [];
  const postponed: Intro[] = [];
  for (const intro of intros) (getReturnDate(intro.suggestion, now) ? postponed : current).push(intro);
  return { current, postponed };
}

/** Orders by the newer need. The id keeps the order stable between renders and phones. */
function getRecencyKey({ seek, offer, suggestion }: Intro): string {
  return (seek.createdAt > offer.createdAt ? seek.createdAt : offer.createdAt) + suggestion.id;
}

/** Best first. Colleagues probably know each other, so they come last. */
export function compareIntros(first: Intro, second: Intro): number {
  return (
    Number(first.areColleagues) - Number(second.areColleagues) ||
    second.suggestion.score - first.suggestion.score ||
    (getRecencyKey(first) > getRecencyKey(second) ? -1 : 1)
  );
}

/** The first `count` by `compareIntros`, in one pass. */
export function pickBestIntros(intros: Intro[], count: number): Intro[] {
  let bestIntros: Intro[] = [];
  for (const intro of intros) {
    const lastIntro = bestIntros[count - 1];
    if (lastIntro && compareIntros(intro, lastIntro) > 0) continue;
    bestIntros = [...bestIntros, intro].sort(compareIntros).slice(0, count);
  }
  return bestIntros;
}
