import type { Meaning } from '../analysis/meaning';
import { WEIGHT, type WeightedConcept } from '../analysis/weights';
import {
  hasCityConflict,
  hasCountryConflict,
  hasLanguageConflict,
  hasServiceConflict,
  hasSpecialityConflict,
} from './conflicts';

export const MATCH_THRESHOLD = 0.7;
const CONFLICT_FACTOR = 0.6;
/** The overlap at which two sentences outside the taxonomy reach `MATCH_THRESHOLD`. */
const MIN_OVERLAP = 0.5;
const MAX_OVERLAP_SCORE = 0.9;

type ConceptPair = { seek: WeightedConcept; offer: WeightedConcept; score: number };
type GetIdf = (stem: string) => number;

export function findBestConceptPair(seek: Meaning, offer: Meaning): ConceptPair | undefined {
  let best: ConceptPair | undefined;
  for (const seekEntry of seek.concepts) {
    for (const offerEntry of offer.concepts) {
      const { concept } = seekEntry;
      const relation = concept.relations.get(offerEntry.concept);
      if (relation === undefined) continue;
      const hasConflict =
        hasSpecialityConflict(seekEntry, offerEntry) ||
        hasServiceConflict(seek, offer, concept) ||
        (concept.isLocal && hasCityConflict(seek, offer));
      const score = relation * seekEntry.weight * offerEntry.weight * (hasConflict ? CONFLICT_FACTOR : 1);
      if (score > (best?.score ?? 0)) best = { seek: seekEntry, offer: offerEntry, score };
    }
  }
  return best;
}

function hasClearConcept({ concepts: [main] }: Meaning): boolean {
  return main?.weight === WEIGHT.primary;
}

/** Cosine similarity of the subject words, for sentences whose shared subject the taxonomy does not know. */
function scoreOverlap(seek: Meaning, offer: Meaning, getIdf: GetIdf): number {
  if (!seek.unknownStems.some((stem) => offer.unknownStems.includes(stem))) return 0;
  if (hasClearConcept(seek) && hasClearConcept(offer)) return 0;
  const sumIdf = (stems: readonly string[]): number => stems.reduce((sum, stem) => sum + getIdf(stem), 0);
  const sharedStems = seek.subjectStems.filter((stem) => offer.subjectStems.includes(stem));
  const overlap = sumIdf(sharedStems) / Math.sqrt(sumIdf(seek.subjectStems) * sumIdf(offer.subjectStems));
  const score = Math.min(MAX_OVERLAP_SCORE, MATCH_THRESHOLD + (overlap - MIN_OVERLAP) / 2);
  return hasServiceConflict(seek, offer) || hasCityConflict(seek, offer) ? score * CONFLICT_FACTOR : score;
}

/** How well `offer` serves `seek`, from 0 to 1. */
export function scoreMatch(seek: Meaning, offer: Meaning, getIdf: GetIdf): number {
  const score = Math.max(findBestConceptPair(seek, offer)?.score ?? 0, scoreOverlap(seek, offer, getIdf));
  return hasLanguageConflict(seek, offer) || hasCountryConflict(seek, offer) ? score * CONFLICT_FACTOR : score;
}
