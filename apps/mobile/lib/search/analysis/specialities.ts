import { isBroadConcept } from '../taxonomy/concepts';
import { getLexicon } from '../taxonomy/lexicon';
import type { Concept } from '../taxonomy/types';
import type { Mention } from './mentions';
import type { Token } from './tokens';

/** Reached by one cue, but not by the parts of two terms. */
const MIN_EVIDENCE = 0.9;

/** The speciality of `broad` that the other words point to most clearly. */
function findSpeciality(broad: Mention, tokens: readonly Token[]): Concept | undefined {
  const evidence = new Map<Concept, number>();
  for (const token of tokens) {
    if (broad.tokens.includes(token)) continue;
    getLexicon()
      .associations.get(token.word.stem)
      ?.forEach((weight, concept) => {
        if (concept.ancestors[0] === broad.term.concept) evidence.set(concept, weight + (evidence.get(concept) ?? 0));
      });
  }
  const [best, second] = [...evidence].sort((first, other) => other[1] - first[1]);
  return best && best[1] >= MIN_EVIDENCE && best[1] !== second?.[1] ? best[0] : undefined;
}

/** "a lawyer, because an employee is suing" asks for employment law, and not for every lawyer. */
export function narrowToSpeciality(mention: Mention, mentions: readonly Mention[], tokens: readonly Token[]): Mention {
  const { concept, strength } = mention.term;
  if (strength !== 'strong' || !isBroadConcept(concept)) return mention;
  if (mentions.some(({ term }) => term.concept.ancestors.includes(concept))) return mention;
  const speciality = findSpeciality(mention, tokens);
  return speciality ? { ...mention, term: { ...mention.term, concept: speciality } } : mention;
}
