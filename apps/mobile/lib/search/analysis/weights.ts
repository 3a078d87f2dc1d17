import { getOrCreate } from '../collections';
import type { Concept } from '../taxonomy/types';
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
/** Comparing mentions pairwise is quadratic, and a sentence states its subject long before this many. */
const MAX_MENTION_COUNT = 40;

function isJob({ term: { concept } }: Mention): boolean {
  return concept.kind === 'service' || concept.kind === 'skill';
}

function isStrong({ term }: Mention): boolean {
  return term.strength === 'strong';
}

function isSpecialityOf(mention: Mention, other: Mention): boolean {
  return mention.term.concept.ancestors.includes(other.term.concept);
}

/** "wedding" modifies "planner". A verb takes an object instead: "translates contracts". */
function isModifierOf(mention: Mention, head: Mention): boolean {
  const headToken = head.tokens[0];
  return head.start === mention.end + 1 && headToken?.link === undefined && !mention.tokens[0]?.isVerb;
}

/** Whether `other` is the subject of the sentence, and `mention` only says for whom, where or on what. */
function isContextOf(mention: Mention, other: Mention): boolean {
  const [token] = mention.tokens;
  const [otherToken] = other.tokens;
  if (!token || !otherToken || other.term.concept === mention.term.concept || !isStrong(other)) return false;
  if (token.isRequested !== otherToken.isRequested) return otherToken.isRequested && isJob(other);
  if (token.attachment && !otherToken.attachment && other.start < mention.start) {
    return isJob(other) || !isJob(mention) || token.attachment === 'audience';
  }
  if (mention.term.concept.kind === 'industry' && other.term.concept.kind !== 'industry') return true;
  if (token.clauseIndex !== otherToken.clauseIndex || (otherToken.attachment && !token.attachment)) return false;
  if (isJob(mention) !== isJob(other)) return isJob(other);
  return isModifierOf(mention, other) || (other.end < mention.start && !isModifierOf(other, mention));
}

/** "sells probes to vineyards" is not about vineyards, even if probes are outside the taxonomy. */
function isAudience(mention: Mention): boolean {
  const [token] = mention.tokens;
  return token?.attachment === 'audience' && !token.isVerb && (!isJob(mention) || !isStrong(mention));
}

function sumEvidence(concept: Concept, mentions: readonly Mention[]): number {
  return mentions
    .filter((mention) => mention.term.concept === concept)
    .reduce((sum, { term }) => sum + EVIDENCE[term.strength] * term.stems.length, 0);
}

/** An ambiguous word or a symptom counts only for the concept with the most evidence, and only if no job is named. */
function weighHint(hint: Mention, mentions: readonly Mention[], primaries: readonly Mention[]): number {
  const isProblem = hint.term.strength === 'problem';
  const rivals = primaries.filter(({ term }) => term.concept.kind !== 'industry');
  if (rivals.some((rival) => isJob(rival) || !isProblem)) return WEIGHT.context;
  const hints = mentions.filter((mention) => !isStrong(mention));
  const evidence = sumEvidence(hint.term.concept, hints);
  if (hints.some(({ term }) => sumEvidence(term.concept, hints) > evidence)) return WEIGHT.context;
  if (!isProblem && isAudience(hint)) return WEIGHT.context;
  return evidence > EVIDENCE.weak ? WEIGHT.problem : WEIGHT.weak;
}

function findQualifier(mention: Mention, tokens: readonly Token[]): string | undefined {
  const previous = tokens[mention.start - 1];
  const isQualified = previous?.word.isSubject && !previous.isVerb && mention.tokens[0]?.link === undefined;
  return isQualified && previous.word.nameType === undefined ? previous.word.stem : undefined;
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
