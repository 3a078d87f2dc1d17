import { findMainConcept } from '../analysis/meaning';
import { WEIGHT } from '../analysis/weights';
import type { Indexes } from '../contactRecords';
import type { IndexedNeed } from '../matching/needIndex';
import { MATCH_THRESHOLD } from '../matching/scoring';
import { isJobConcept } from '../taxonomy/concepts';
import { getLexicon } from '../taxonomy/lexicon';
import { createCoverage } from './coverage';
import type { Question } from './question';

export type RankedContact = { contactId: string; score: number; need: IndexedNeed | undefined };

const ANSWER_THRESHOLD = 0.5;
/** The share of its words that answers a question. A description is often paraphrased, so it needs less. */
const MIN_COVERAGE = { service: 0.75, description: 0.55 };
const MIN_CONCEPT_SCORE = 0.35;
const MAX_CONTACT_COUNT = 60;
const SEARCH_TERM_WEIGHT = 0.9;
/** A role counts less once the contact's offers say what exactly they do. */
const SUPERSEDED_ROLE_WEIGHT = 0.9;
/** The share of the score that the weaker of the two signals contributes. */
const SECOND_SIGNAL_SHARE = 0.25;
/** Keeps a contact among the candidates, but below `ANSWER_THRESHOLD`. */
const CANDIDATE_ONLY_FACTOR = 0.49;
const RESIDENT_SCORE = 0.8;

/** Maps 0 to 0, `threshold` to `ANSWER_THRESHOLD` and 1 to 1. */
function calibrateScore(score: number, threshold: number): number {
  if (score < threshold) return (score / threshold) * ANSWER_THRESHOLD;
  return ANSWER_THRESHOLD + ((score - threshold) / (1 - threshold)) * (1 - ANSWER_THRESHOLD);
}

/** The stronger signal decides whether a contact is an answer, and the weaker one only orders the answers. */
function combineSignals(first: number, second: number): number {
  const stronger = Math.max(first, second);
  const floor = stronger >= ANSWER_THRESHOLD ? ANSWER_THRESHOLD : 0;
  return floor + (stronger - floor) * (1 - SECOND_SIGNAL_SHARE * (1 - Math.min(first, second)));
}

/** False for a description of a person, and for "I'm in Lisbon next week, who could I have coffee with?". */
function asksForService({ meaning, needKind, isRecollection }: Question): boolean {
  const main = findMainConcept(meaning);
  if (needKind === 'seek') return true;
  if (isRecollection || main === undefined) return false;
  // "Who plays the tuba?" can ask for a remembered detail.
  return (
    meaning.serviceTypes.some((type) => type !== 'companionship') ||
    (main.weight === WEIGHT.primary && isJobConcept(main.concept))
  );
}

function matchConcepts(
  { needIndex, records }: Indexes,
  question: Question,
  isEligible: (contactId: string) => boolean,
): Map<string, RankedContact> {
  const matches = new Map<string, RankedContact>();
  for (const meaning of [question.meaning, ...question.termMeanings]) {
    const isTerm = meaning !== question.meaning;
    const found = needIndex.findMatches({
      meaning,
      kind: question.needKind,
      minScore: MIN_CONCEPT_SCORE,
      maxContactCount: isTerm ? MAX_CONTACT_COUNT / 2 : MAX_CONTACT_COUNT,
      isEligible: ({ contactId }) => isEligible(contactId),
    });
    for (const { need, score: needScore } of found) {
      const { contactId } = need;
      const isSuperseded =
        need.needId === null && records.get(contactId)?.documents.some(({ field }) => field === 'offer');
      const score = needScore * (isTerm ? SEARCH_TERM_WEIGHT : 1) * (isSuperseded ? SUPERSEDED_ROLE_WEIGHT : 1);
      if (score > (matches.get(contactId)?.score ?? 0)) matches.set(contactId, { contactId, score, need });
    }
  }
  return matches;
}

function rankBySubject(indexes: Indexes, question: Question, isEligible: (id: string) => boolean): RankedContact[] {
  const conceptMatches = matchConcepts(indexes, question, isEligible);
  const coverage = createCoverage(indexes, question.words, question.needKind);
  const termCoverage = createCoverage(indexes, question.termWords, question.needKind);
  const minCoverage = asksForService(question) ? MIN_COVERAGE.service : MIN_COVERAGE.description;
  const contactIds = new Set([
    ...conceptMatches.keys(),
    ...coverage.findContactIds(isEligible),
    ...termCoverage.findContactIds(isEligible).slice(0, MAX_CONTACT_COUNT),
  ]);
  return [...contactIds].map((contactId) => {
    const match = conceptMatches.get(contactId);
    const conceptScore = calibrateScore(match?.score ?? 0, MATCH_THRESHOLD);
    const wordScore = Math.max(
      calibrateScore(coverage.scoreContact(contactId), minCoverage),
      termCoverage.scoreContact(contactId) * CANDIDATE_ONLY_FACTOR,
    );
    const score = combineSignals(conceptScore * (question.isRecollection ? CANDIDATE_ONLY_FACTOR : 1), wordScore);
    return { contactId, score, need: match?.need };
  });
}

function rankByPlace(indexes: Indexes, question: Question, place: NonNullable<Question['place']>): RankedContact[] {
  const { wordIndex } = indexes;
  const residents = wordIndex.getPostings(question.placeField, place);
  const sentenceFields = question.needKind === 'seek' ? (['seek'] as const) : (['offer', 'note', 'profile'] as const);
  const mentions = sentenceFields.map((field) => wordIndex.getPostings(field, place));
  const isAtPlace = (contactId: string): boolean =>
    residents.has(contactId) || mentions.some((postings) => postings.has(contactId));

  const subjectWords = [...question.words, ...question.termWords].filter((word) => word.isSubject);
  const hasSubject = subjectWords.some(({ key }) => !getLexicon().visitWords.has(key));
  const ranked = hasSubject ? rankBySubject(indexes, question, isAtPlace) : [];
  if (ranked.some(({ score }) => score >= ANSWER_THRESHOLD)) return ranked;
  if (hasSubject && asksForService(question)) {
    // Matches elsewhere are no answer, but stay candidates for the selection step.
    return rankBySubject(indexes, question, () => true).map((contact) => ({
      ...contact,
      score: contact.score * CANDIDATE_ONLY_FACTOR,
    }));
  }
  return [...residents.keys()]
    .slice(0, MAX_CONTACT_COUNT)
    .map((contactId) => ({ contactId, score: RESIDENT_SCORE, need: undefined }));
}

/** The contacts that may answer `question`, best first. From a score of 0.5 upward a contact is an answer. */
export function rankContacts(indexes: Indexes, question: Question, limit: number): RankedContact[] {
  const { place } = question;
  const ranked = place ? rankByPlace(indexes, question, place) : rankBySubject(indexes, question, () => true);
  return ranked
    .filter(({ score }) => score > 0)
    .sort((first, second) => second.score - first.score)
    .slice(0, limit);
}
