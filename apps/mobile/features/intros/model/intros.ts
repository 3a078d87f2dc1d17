import type { Contact, IntroSuggestion, Need } from '@/lib/api/types';
import { listChangedContactIds, type RecordSet } from '@/lib/records/recordSet';
import { foldText, getNameKey } from '@/lib/search/folding';
import { createIncrementalSelector } from '@/lib/store/createIncrementalSelector';

import { getReturnDate, hasCurrentMatch, isOpenSuggestion } from './suggestions';

/** A suggestion with the records that it refers to. */
export interface Intro {
  suggestion: IntroSuggestion;
  seek: Need;
  offer: Need;
  seeker: Contact;
  offerer: Contact;
  areColleagues: boolean;
  /** Orders by the newer need. It ends in the id, which keeps the order stable between renders and phones. */
  recencyKey: string;
}

function isSameCompany(first: string | null, second: string | null): boolean {
  if (!first || !second) return false;
  // The initials rule out most pairs at a fraction of the cost.
  return foldText(first.charAt(0)) === foldText(second.charAt(0)) && getNameKey(first) === getNameKey(second);
}

function resolveIntro(suggestion: IntroSuggestion | undefined, records: RecordSet): Intro[] {
  if (!suggestion || !isOpenSuggestion(suggestion) || !hasCurrentMatch(suggestion, records.need)) return [];
  const seek = records.need.get(suggestion.seekNeedId);
  const offer = records.need.get(suggestion.offerNeedId);
  const seeker = seek && records.contact.get(seek.contactId);
  const offerer = offer && records.contact.get(offer.contactId);
  if (!seeker || !offerer) return [];

  const areColleagues = isSameCompany(seeker.company, offerer.company);
  const recencyKey = (seek.createdAt > offer.createdAt ? seek.createdAt : offer.createdAt) + suggestion.id;
  return [{ suggestion, seek, offer, seeker, offerer, areColleagues, recencyKey }];
}

function listChangedSuggestionIds(records: RecordSet, lastRecords: RecordSet): Set<string> {
  const changedIds = new Set(records.introSuggestion.listChangedKeys(lastRecords.introSuggestion));
  if (lastRecords.introSuggestion.size === 0) return changedIds;

  for (const contactId of listChangedContactIds(records, lastRecords)) {
    records.suggestionIdsByContactId.get(contactId)?.forEach((id) => changedIds.add(id));
  }
  return changedIds;
}

/** The suggestions that await a decision, postponed ones included, in no order. */
export const selectIntros = createIncrementalSelector<Intro>((lastList, records, lastRecords) => {
  const changedIds = listChangedSuggestionIds(records, lastRecords);
  if (changedIds.size === 0) return lastList;

  const unchangedIntros = lastList.filter(({ suggestion }) => !changedIds.has(suggestion.id));
  return unchangedIntros.concat(
    [...changedIds].flatMap((id) => resolveIntro(records.introSuggestion.get(id), records)),
  );
});

export function splitIntros(intros: Intro[], now: Date): { current: Intro[]; postponed: Intro[] } {
  const current: Intro[] = [];
  const postponed: Intro[] = [];
  for (const intro of intros) (getReturnDate(intro.suggestion, now) ? postponed : current).push(intro);
  return { current, postponed };
}

/** Best first. Colleagues probably know each other, so they come last. */
export function compareIntros(first: Intro, second: Intro): number {
  return (
    Number(first.areColleagues) - Number(second.areColleagues) ||
    second.suggestion.score - first.suggestion.score ||
    (first.recencyKey > second.recencyKey ? -1 : 1)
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
