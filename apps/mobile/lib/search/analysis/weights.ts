import type { NeedKind } from '@/lib/api/types';

import { getOrCreate } from '../collections';
import type { Concept } from '../taxonomy/types';
import { isAudience, isBackground, isContextOf, isJob, isSpecialityOf, isStrong, isVerb } from './context';
import type { Mention } from './mentions';
import { findQualifier } from './qualifiers';
import type { Token } from './tokens';

export type WeightedConcept = {
  concept: Concept;
  weight: number;
  /** Stems of the words that name the concept. */
  stems: readonly string[];
  /** The word that narrows a broad concept to a speciality outside the taxonomy: "maritime" in "maritime lawyer". */
  qualifier: string | undefined;
};

export const WEIGHT = { primary: 1, problem: 0.9, weak: 0.82, inferred: 0.69, secondary: 0.65, context: 0.5 };
const EVIDENCE = { strong: 1, problem: 0.6, weak: 0.4 };
const PHRASE_EVIDENCE = 0.4;
/** Comparing mentions pairwise is quadratic, and a sentence states its subject long before this many. */
const MAX_MENTION_COUNT = 40;

function sumEvidence(concept: Concept, mentions: readonly Mention[]): number {
  return mentions
    .filter(({ term }) => term.concept === concept || concept.ancestors.includes(term.concept))
    .reduce((sum, { term }) => sum + EVIDENCE[term.strength] + (term.stems.length > 1 ? PHRASE_EVIDENCE : 0), 0);
}

/** "dog salon" is not about dogs, nor "clean the office" about offices. */
function isIncidental(hint: Mention, hints: readonly Mention[], tokens: readonly Token[]): boolean {
  const next = tokens[hint.end + 1];
  // A following word in -en is the verb that ends a German clause.
  const isCompleted =
    next !== undefined && next.link === undefined && next.word.isSubject && !next.word.key.endsWith('en');
  const isAttached = hint.tokens[0]?.attachment !== undefined && hints.some((other) => other.end < hint.start);
  return isCompleted || isAttached || isAudience(hint) || (!isVerb(hint) && hints.some(isVerb));
}

/** A clear term overrules a hint, unless it only names the purpose or the thing that has the problem. */
function overrulesHint(primary: Mention, hint: Mention, evidence: number): boolean {
  const [token] = primary.tokens;
  if (primary.term.concept.kind === 'industry' || (token?.attachment && hint.start < primary.start)) return false;
  if (isJob(primary)) return evidence < EVIDENCE.strong || token?.isRequested === true;
  return evidence < (token?.isRequested ? EVIDENCE.strong : EVIDENCE.problem);
}

/** On its own, "died" asks neither for an undertaker nor for a lawyer. */
function isAmbiguousSymptom(hint: Mention, hints: readonly Mention[], evidence: number): boolean {
  const isRival = ({ term, start }: Mention): boolean =>
    start === hint.start && term.strength === 'problem' && !term.concept.relations.has(hint.term.concept);
  return evidence === EVIDENCE.problem && hints.some(isRival);
}

/** An ambiguous word or a symptom counts only for the concept with the most evidence. */
function weighHint(
  hint: Mention,
  hints: readonly Mention[],
  primaries: readonly Mention[],
  tokens: readonly Token[],
): number {
  const evidence = sumEvidence(hint.term.concept, hints);
  const hasStrongerRival = hints.some(({ term }) => sumEvidence(term.concept, hints) > evidence);
  if (hasStrongerRival || primaries.some((primary) => overrulesHint(primary, hint, evidence))) return WEIGHT.context;
  if (isAmbiguousSymptom(hint, hints, evidence)) return WEIGHT.secondary;
  if (evidence > EVIDENCE.weak) return WEIGHT.problem;
  return isIncidental(hint, hints, tokens) ? WEIGHT.context : WEIGHT.weak;
}

/** Weighs each concept of a sentence by how likely it is the subject, heaviest first. */
export function weighConcepts(
  allMentions: readonly Mention[],
  tokens: readonly Token[],
  kind: NeedKind,
): WeightedConcept[] {
  const mentions = allMentions.slice(0, MAX_MENTION_COUNT);
  const primaries = mentions.filter(
    (mention) =>
      isStrong(mention) &&
      !isAudience(mention) &&
      !isBackground(mention, mentions) &&
      !mentions.some((other) => isContextOf(mention, other)),
  );
  const hints = mentions.filter((mention) => !isStrong(mention));
  const weighMention = (mention: Mention): number => {
    if (primaries.some((primary) => primary === mention || isSpecialityOf(mention, primary))) return WEIGHT.primary;
    if (!isStrong(mention)) return weighHint(mention, hints, primaries, tokens);
    // Whoever "moves companies to Microsoft 365" answers a question about IT support.
    return kind === 'offer' && isJob(mention) && !isAudience(mention) ? WEIGHT.inferred : WEIGHT.context;
  };
  const weighted = mentions.map((mention) => ({ mention, weight: weighMention(mention) }));

  const concepts = new Map<Concept, WeightedConcept>();
  for (const { mention, weight } of weighted) {
    // "a lawyer for her divorce" is about family law, and not about law in general.
    if (weighted.some((other) => isSpecialityOf(other.mention, mention) && other.weight >= weight)) continue;
    const { concept } = mention.term;
    const qualifier = findQualifier(mention, mentions, tokens);
    const entry = getOrCreate(concepts, concept, () => ({ concept, weight, stems: [], qualifier }));
    entry.weight = Math.max(entry.weight, weight);
    entry.stems = entry.stems.concat(mention.term.stems);
  }
  return [...concepts.values()].sort((first, second) => second.weight - first.weight);
}
