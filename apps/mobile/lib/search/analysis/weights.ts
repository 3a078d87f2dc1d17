import { getOrCreate } from '../collections';
import type { Concept } from '../taxonomy/types';
import { isAudience, isContextOf, isJob, isSpecialityOf, isStrong } from './context';
import type { Mention } from './mentions';
import type { Token } from './tokens';

export type WeightedConcept = {
  concept: Concept;
  weight: number;
  /** Stems of the words that name the concept. */
  stems: readonly string[];
  /** The word that narrows the concept to a speciality outside the taxonomy: "maritime" in "maritime lawyer". */
  qualifier: string | undefined;
};

export const WEIGHT = { primary: 1, problem: 0.9, weak: 0.83, secondary: 0.75, context: 0.5 };
const EVIDENCE = { strong: 1, problem: 0.6, weak: 0.4 };
const PHRASE_EVIDENCE = 0.4;
/** Comparing mentions pairwise is quadratic, and a sentence states its subject long before this many. */
const MAX_MENTION_COUNT = 40;

function sumEvidence(concept: Concept, mentions: readonly Mention[]): number {
  return mentions
    .filter((mention) => mention.term.concept === concept)
    .reduce((sum, { term }) => sum + EVIDENCE[term.strength] + (term.stems.length > 1 ? PHRASE_EVIDENCE : 0), 0);
}

/** An ambiguous word or a symptom counts only for the concept with the most evidence. */
function weighHint(hint: Mention, mentions: readonly Mention[], primaries: readonly Mention[]): number {
  const hints = mentions.filter((mention) => !isStrong(mention));
  const evidence = sumEvidence(hint.term.concept, hints);
  if (hints.some(({ term }) => sumEvidence(term.concept, hints) > evidence)) return WEIGHT.context;
  const rivals = primaries.filter(({ term }) => term.concept.kind !== 'industry');
  const isOutranked = (rival: Mention): boolean =>
    evidence < EVIDENCE.strong || (isJob(rival) && rival.tokens.some((token) => token.isRequested));
  if (rivals.some(isOutranked) || (evidence <= EVIDENCE.weak && isAudience(hint))) return WEIGHT.context;
  return evidence > EVIDENCE.weak ? WEIGHT.problem : WEIGHT.weak;
}

/** The subject word that modifies a noun ("maritime lawyer") or is the object of a verb ("photographs racehorses"). */
function findQualifier(mention: Mention, tokens: readonly Token[]): string | undefined {
  const isVerb = mention.tokens[0]?.isVerb;
  const neighbor = tokens[isVerb ? mention.end + 1 : mention.start - 1];
  const link = isVerb ? neighbor?.link : mention.tokens[0]?.link;
  const isQualifier = neighbor?.word.isSubject && !neighbor.isVerb && !neighbor.word.nameType && link === undefined;
  return isQualifier ? neighbor.word.stem : undefined;
}

/** Weighs each concept of a sentence by how likely it is the subject, heaviest first. */
export function weighConcepts(allMentions: readonly Mention[], tokens: readonly Token[]): WeightedConcept[] {
  const mentions = allMentions.slice(0, MAX_MENTION_COUNT);
  const primaries = mentions.filter(
    (mention) => isStrong(mention) && !isAudience(mention) && !mentions.some((other) => isContextOf(mention, other)),
  );
  const weighMention = (mention: Mention): number => {
    if (primaries.some((primary) => isSpecialityOf(mention, primary))) return WEIGHT.primary;
    if (!isStrong(mention)) return weighHint(mention, mentions, primaries);
    return primaries.includes(mention) ? WEIGHT.primary : WEIGHT.context;
  };

  const concepts = new Map<Concept, WeightedConcept>();
  for (const mention of mentions) {
    // "a lawyer for her divorce" is about family law, and not about law in general.
    const weight = weighMention(mention);
    if (mentions.some((other) => isSpecialityOf(other, mention) && weighMention(other) >= weight)) continue;
    const { concept } = mention.term;
    const qualifier = findQualifier(mention, tokens);
    const entry = getOrCreate(concepts, concept, () => ({ concept, weight, stems: [], qualifier }));
    entry.weight = Math.max(entry.weight, weight);
    entry.stems = entry.stems.concat(mention.term.stems);
  }
  return [...concepts.values()].sort((first, second) => second.weight - first.weight);
}
