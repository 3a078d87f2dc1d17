import { getLexicon } from '../taxonomy/lexicon';
import type { Concept } from '../taxonomy/types';
import type { Word } from './words';

type InferredConcept = {
  concept: Concept;
  /** The sum over the words that point to the concept. A specific term alone gives 1. */
  evidence: number;
};

const MAX_CONCEPT_COUNT = 8;
/** The weight of a word such as "keep" or "company", relative to a subject word. */
const GENERIC_WORD_WEIGHT = 0.7;
/** A word that points to 16 concepts is half as specific as one that points to a single concept. */
const SPECIFICITY_EXPONENT = -0.25;

/** The concepts that the words point to in any order, strongest first: "stain", "ceiling" and "rain" mean a roofer. */
export function inferConcepts(words: readonly Word[]): InferredConcept[] {
  const { associations } = getLexicon();
  const evidenceByConcept = new Map<Concept, number>();
  for (const { stem, isSubject } of new Map(words.map((word) => [word.stem, word])).values()) {
    const weights = associations.get(stem);
    if (!weights) continue;
    let conceptCount = 0;
    weights.forEach((weight) => (conceptCount += weight));
    const specificity = Math.max(1, conceptCount) ** SPECIFICITY_EXPONENT * (isSubject ? 1 : GENERIC_WORD_WEIGHT);
    weights.forEach((weight, concept) => {
      evidenceByConcept.set(concept, (evidenceByConcept.get(concept) ?? 0) + weight * specificity);
    });
  }
  return [...evidenceByConcept]
    .filter(([{ kind }]) => kind !== 'industry')
    .sort((first, second) => second[1] - first[1])
    .slice(0, MAX_CONCEPT_COUNT)
    .map(([concept, evidence]) => ({ concept, evidence }));
}
