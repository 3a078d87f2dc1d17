import { findMainConcept } from '../analysis/meaning';
import type { Indexes } from '../contactRecords';
import { getLexicon } from '../taxonomy/lexicon';
import { matchConcepts, MIN_ANSWER_SCORE, type ConceptMatch } from './conceptMatches';
import { createCoverage } from './coverage';
import type { Question } from './question';
import { NO_SYNONYMS } from './synonyms';

export type RankedContact = { contactId: string; score: number; match: ConceptMatch | undefined };

const ANSWER_THRESHOLD = 0.5;
/**
 * The share of its words that answers a question. A description is often paraphrased, so it needs less,
 * and still less once two of its details agree.
 */
const MIN_COVERAGE = { service: 0.75, description: 0.55, severalDetails: 0.38 };
const MAX_CONTACT_COUNT = 60;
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

function rankBySubject(indexes: Indexes, question: Question, isEligible: (id: string) => boolean): RankedContact[] {
  const conceptMatches = matchConcepts(indexes, question, isEligible);
  const { words, termWords, synonyms, needKind, form, isService } = question;
  const termStems = (isService && findMainConcept(question.meaning)?.stems) || [];
  const coverage = createCoverage(indexes, words, {
    needKind,
    termStems,
    synonyms,
  });
  const termCoverage = createCoverage(indexes, termWords, { needKind, termStems: [], synonyms: NO_SYNONYMS });
  const getMinCoverage = (contactId: string): number => {
    if (isService) return MIN_COVERAGE.service;
    const hasSeveralDetails = form !== 'problem' && coverage.countSpecificWords(contactId) > 1;
    return hasSeveralDetails ? MIN_COVERAGE.severalDetails : MIN_COVERAGE.description;
  };
  const contactIds = new Set([
    ...conceptMatches.keys(),
    ...coverage.findContactIds(isEligible),
    ...termCoverage.findContactIds(isEligible).slice(0, MAX_CONTACT_COUNT),
  ]);
  return [...contactIds].map((contactId) => {
    const match = conceptMatches.get(contactId);
    const conceptScore = calibrateScore(match?.score ?? 0, MIN_ANSWER_SCORE);
    const wordScore = Math.max(
      calibrateScore(coverage.scoreContact(contactId), getMinCoverage(contactId)),
      termCoverage.scoreContact(contactId) * CANDIDATE_ONLY_FACTOR,
    );
    const score = combineSignals(conceptScore * (form === 'recollection' ? CANDIDATE_ONLY_FACTOR : 1), wordScore);
    return { contactId, score, match };
  });
}

function hasAnswer(contacts: readonly RankedContact[]): boolean {
  return contacts.some(({ score }) => score >= ANSWER_THRESHOLD);
}

function rankByPlace(indexes: Indexes, question: Question, place: NonNullable<Question['place']>): RankedContact[] {
  const { wordIndex } = indexes;
  const residents = wordIndex.getPostings(question.placeField, place);
  const sentenceFields = question.needKind === 'seek' ? (['seek'] as const) : (['offer', 'note', 'profile'] as const);
  const mentions = sentenceFields.map((field) => wordIndex.getPostings(field, place));
  const isAtPlace = (contactId: string): boolean =>
    residents.has(contactId) || mentions.some((postings) => postings.has(contactId));

  const { visitWords } = getLexicon();
  const { isService } = question;
  const isVisit = !isService && question.words.some(({ key }) => visitWords.has(key));
  const hasSubject = [...question.words, ...question.termWords].some(
    ({ key, isSubject }) => isSubject && !visitWords.has(key),
  );
  if (hasSubject) {
    const local = rankBySubject(indexes, question, isAtPlace);
    if (hasAnswer(local)) return local;
    const elsewhere = rankBySubject(indexes, question, () => true);
    // In "our supplier from Shenzhen speaks no English", the place is part of the problem.
    if (question.form === 'problem' && !isVisit && hasAnswer(elsewhere)) return elsewhere;
    // Matches elsewhere are no answer, but stay candidates for the selection step.
    if (isService) return elsewhere.map((contact) => ({ ...contact, score: contact.score * CANDIDATE_ONLY_FACTOR }));
  }
  return [...residents.keys()]
    .slice(0, MAX_CONTACT_COUNT)
    .map((contactId) => ({ contactId, score: RESIDENT_SCORE, match: undefined }));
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
