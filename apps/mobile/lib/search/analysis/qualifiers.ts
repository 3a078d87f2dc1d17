import { isBroadConcept } from '../taxonomy/concepts';
import { isVerb } from './context';
import type { Mention } from './mentions';
import type { Token } from './tokens';

function canQualify({ word }: Token): boolean {
  return word.isSubject && word.nameType === undefined;
}

/** "maritime" in "maritime lawyer", or "racehorses" in "photographs racehorses". */
function findNeighbor(mention: Mention, tokens: readonly Token[]): Token | undefined {
  const neighbor = tokens[isVerb(mention) ? mention.end + 1 : mention.start - 1];
  const link = isVerb(mention) ? neighbor?.link : mention.tokens[0]?.link;
  // "sports" in "sports lawyer" only looks like a verb, which would take a plural: "recruits lawyers".
  const isObject = neighbor?.isVerb === true && mention.tokens[0]?.word.key.endsWith('s') === true;
  return neighbor && link === undefined && !isObject && canQualify(neighbor) ? neighbor : undefined;
}

/** "boundary" in "a lawyer for a boundary dispute". An industry names the client, and not the speciality. */
function findPurpose(mention: Mention, mentions: readonly Mention[], tokens: readonly Token[]): Token | undefined {
  const isIndustry = (token: Token): boolean =>
    mentions.some((other) => other.term.concept.kind === 'industry' && other.tokens.includes(token));
  const clauseIndex = mention.tokens[0]?.clauseIndex;
  return tokens
    .slice(mention.end + 1)
    .find((token) => token.clauseIndex === clauseIndex && token.attachment && canQualify(token) && !isIndustry(token));
}

/** The stem of the word that narrows a broad concept to a speciality outside the taxonomy. */
export function findQualifier(
  mention: Mention,
  mentions: readonly Mention[],
  tokens: readonly Token[],
): string | undefined {
  if (!isBroadConcept(mention.term.concept)) return undefined;
  return (findNeighbor(mention, tokens) ?? findPurpose(mention, mentions, tokens))?.word.stem;
}
