import { inferConcepts } from '../analysis/inference';
import { findMainConcept, type Meaning } from '../analysis/meaning';
import { WEIGHT } from '../analysis/weights';
import type { Indexes } from '../contactRecords';
import type { IndexedNeed } from '../matching/needIndex';
import { isJobConcept } from '../taxonomy/concepts';
import type { Concept } from '../taxonomy/types';
import type { Question } from './question';

/** `reading` is the interpretation of the question that `need` matched. */
export type ConceptMatch = { score: number; need: IndexedNeed; reading: Meaning };

/** A fallback reading gives candidates only, so it is skipped once there are enough of them. */
type Reading = {
  meaning: Meaning;
  maxContactCount: number;
  isFallback?: boolean;
  scaleScore(needScore: number): number;
};

/** Just below the threshold of an intro, so that an offer with an inferred concept answers a question. */
export const MIN_ANSWER_SCORE = WEIGHT.inferred;
const MIN_CONCEPT_SCORE = 0.35;
const MAX_CONTACT_COUNT = { question: 45, searchTerm: 20, inferred: 8 };
const SUFFICIENT_CANDIDATE_COUNT = 30;
const SEARCH_TERM_WEIGHT = 0.9;
/** A role counts less once the contact's offers say what exactly they do. */
const SUPERSEDED_ROLE_WEIGHT = 0.9;
/** The evidence from which an inferred concept gives answers. A request has to point to it with two words. */
const MIN_EVIDENCE = { problem: 0.6, request: 1, recollection: Infinity };
/** "Who is looking for money?" asks for a whole group of needs, so one broad cue is enough. */
const MIN_SEEKER_EVIDENCE = 0.4;
/** An inferred concept with a smaller share of the strongest one's evidence gives candidates only. */
const MIN_EVIDENCE_SHARE = 0.55;
/** Below the score of a concept that the question names. */
const MAX_INFERRED_SCORE = 0.92;
const MIN_NEAREST_SCORE = 0.42;
const MAX_NEAREST_COUNT = 3;

function createConceptMeaning(concept: Concept, { serviceTypes, languages, cities, countries }: Meaning): Meaning {
  return {
    concepts: [{ concept, weight: WEIGHT.primary, stems: [], qualifier: undefined }],
    // "app" or "course" in a described problem does not say how a job is done, but "broken" says what a thing needs.
    serviceTypes: isJobConcept(concept) ? [] : serviceTypes,
    languages,
    cities,
    countries,
    subjectStems: [],
    unknownStems: [],
  };
}

/** A request for a job by its name has one reading, and nobody may be the right answer. */
function namesJob({ form, meaning }: Question): boolean {
  const main = findMainConcept(meaning);
  if (form === 'problem' || main?.weight !== WEIGHT.primary) return false;
  return isJobConcept(main.concept) || meaning.serviceTypes.length > 0;
}

function getMinEvidence(question: Question): number {
  if (namesJob(question)) return Infinity;
  const isBroadSeek = question.needKind === 'seek' && findMainConcept(question.meaning) === undefined;
  return isBroadSeek ? MIN_SEEKER_EVIDENCE : MIN_EVIDENCE[question.form];
}

function listInferredReadings(question: Question): Reading[] {
  const { meaning, words, termWords } = question;
  const inferred = inferConcepts([...words, ...termWords]);
  const maxEvidence = inferred[0]?.evidence ?? 1;
  const minEvidence = Math.max(getMinEvidence(question), maxEvidence * MIN_EVIDENCE_SHARE);
  // A concept that the question names keeps its qualifier and service type.
  const named = meaning.concepts.filter(({ weight }) => weight === WEIGHT.primary).map(({ concept }) => concept);
  return inferred
    .filter(({ concept }) => !named.includes(concept))
    .map(({ concept, evidence }) => ({
      meaning: createConceptMeaning(concept, meaning),
      maxContactCount: MAX_CONTACT_COUNT.inferred,
      isFallback: evidence < minEvidence,
      scaleScore(needScore) {
        const share = (needScore * evidence) / maxEvidence;
        const isAnswer = evidence >= minEvidence && needScore >= MIN_ANSWER_SCORE;
        if (isAnswer) return MIN_ANSWER_SCORE + (MAX_INFERRED_SCORE - MIN_ANSWER_SCORE) * share;
        return MIN_ANSWER_SCORE * MAX_INFERRED_SCORE * share;
      },
    }));
}

function listReadings(question: Question): Reading[] {
  return [
    { meaning: question.meaning, maxContactCount: MAX_CONTACT_COUNT.question, scaleScore: (score) => score },
    ...question.termMeanings.map((meaning) => ({
      meaning,
      maxContactCount: MAX_CONTACT_COUNT.searchTerm,
      scaleScore: (score: number) => score * SEARCH_TERM_WEIGHT,
    })),
    ...listInferredReadings(question),
  ];
}

/** A situation, or a request in several words of which none names a concept: "Who can move food without it spoiling?" */
function isOpenEnded({ form, meaning, words }: Question): boolean {
  if (form !== 'request') return form === 'problem';
  const isNamed = findMainConcept(meaning)?.weight === WEIGHT.primary || meaning.serviceTypes.length > 0;
  return !isNamed && words.filter(({ isSubject }) => isSubject).length > 1;
}

/** When nothing solves a described problem, the nearest few offers are the answer: a related trade, a shared word. */
function promoteNearestMatches(matches: readonly ConceptMatch[]): void {
  if (matches.some(({ score }) => score >= MIN_ANSWER_SCORE)) return;
  const nearest = matches.filter(({ score }) => score >= MIN_NEAREST_SCORE);
  for (const match of nearest.sort((first, second) => second.score - first.score).slice(0, MAX_NEAREST_COUNT)) {
    match.score = MIN_ANSWER_SCORE;
  }
}

/** The need of each contact that best serves any reading of the question, by contact id. */
export function matchConcepts(
  { needIndex, records }: Indexes,
  question: Question,
  isEligible: (contactId: string) => boolean,
): Map<string, ConceptMatch> {
  const matches = new Map<string, ConceptMatch>();
  for (const { meaning, maxContactCount, isFallback, scaleScore } of listReadings(question)) {
    if (isFallback && matches.size >= SUFFICIENT_CANDIDATE_COUNT) continue;
    const found = needIndex.findMatches({
      meaning,
      kind: question.needKind,
      minScore: MIN_CONCEPT_SCORE,
      maxContactCount,
      isEligible: ({ contactId }) => isEligible(contactId),
    });
    for (const { need, score: needScore } of found) {
      const { contactId } = need;
      const isSuperseded =
        need.needId === null && records.get(contactId)?.documents.some(({ field }) => field === 'offer');
      const score = scaleScore(needScore * (isSuperseded ? SUPERSEDED_ROLE_WEIGHT : 1));
      if (score > (matches.get(contactId)?.score ?? 0)) matches.set(contactId, { score, need, reading: meaning });
    }
  }
  if (isOpenEnded(question)) promoteNearestMatches([...matches.values()]);
  return matches;
}
