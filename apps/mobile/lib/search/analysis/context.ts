import type { Mention } from './mentions';

export function isJob({ term: { concept } }: Mention): boolean {
  return concept.kind === 'service' || concept.kind === 'skill';
}

export function isStrong({ term }: Mention): boolean {
  return term.strength === 'strong';
}

export function isSpecialityOf(mention: Mention, other: Mention): boolean {
  return mention.term.concept.ancestors.includes(other.term.concept);
}

/** "sells probes to vineyards" is not about vineyards, even if probes are outside the taxonomy. */
export function isAudience(mention: Mention): boolean {
  const [token] = mention.tokens;
  return token?.attachment === 'audience' && !token.isVerb && (!isJob(mention) || !isStrong(mention));
}

/** "podcast" modifies "editor". A verb takes an object instead: "translates contracts". */
function isModifierOf(mention: Mention, head: Mention): boolean {
  if (head.start < mention.start && mention.end < head.end) return true;
  return head.start === mention.end + 1 && head.tokens[0]?.link === undefined && !mention.tokens[0]?.isVerb;
}

/** German puts the purpose first: "braucht für ihre Webseite einen Texter". */
function isFrontedPurposeOf(mention: Mention, head: Mention): boolean {
  const [token] = mention.tokens;
  const hasPreposition = (token?.link === 'audience' || token?.link === 'preposition') && !token.isVerb;
  return hasPreposition && mention.end < head.start && !head.tokens[0]?.attachment && head.tokens[0]?.link === 'filler';
}

/** In "coaches executives in public speaking", what is taught is a subject too. */
function isTaughtBy(mention: Mention, other: Mention): boolean {
  return isJob(mention) && other.tokens.some(({ word }) => word.serviceType === 'teaching');
}

/** `mention` follows `other` after a preposition, as in "SEO for online shops". */
function isPurposeOf(mention: Mention, other: Mention): boolean {
  if (mention.tokens[0]?.attachment === 'audience') return true;
  return !isTaughtBy(mention, other) && (isJob(other) || !isJob(mention));
}

/** Within a clause, a job outranks a thing, and of two jobs the first is the subject unless it modifies the second. */
function isSubordinateTo(mention: Mention, other: Mention): boolean {
  if (isJob(mention) !== isJob(other)) return isJob(other);
  if (isModifierOf(mention, other) || isFrontedPurposeOf(mention, other)) return true;
  if (isModifierOf(other, mention) || isFrontedPurposeOf(other, mention)) return false;
  return isJob(mention) && other.end < mention.start;
}

/** Whether `other` is the subject of the sentence, and `mention` only says for whom, where or on what. */
export function isContextOf(mention: Mention, other: Mention): boolean {
  const [token] = mention.tokens;
  const [otherToken] = other.tokens;
  if (!token || !otherToken || other.term.concept === mention.term.concept || !isStrong(other)) return false;
  if (token.isRequested !== otherToken.isRequested) return otherToken.isRequested && isJob(other);
  if (token.attachment && !otherToken.attachment && other.start < mention.start) return isPurposeOf(mention, other);
  if (other.term.concept.kind === 'industry') return false;
  if (mention.term.concept.kind === 'industry') return true;
  if (token.clauseIndex !== otherToken.clauseIndex || (otherToken.attachment && !token.attachment)) return false;
  return isSubordinateTo(mention, other);
}
