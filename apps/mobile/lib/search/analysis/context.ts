import { isBroadConcept, isJobConcept } from '../taxonomy/concepts';
import type { Mention } from './mentions';
import { namesAudience, type Token } from './tokens';

const BUSINESS_NOUN =
  /(?:practice|firm|agency|studio|business|company|clinic|startup|praxis|kanzlei|agentur|firma|betrieb)$/;
const POSITION_NOUNS = ['job', 'role', 'position', 'stelle'];

export function isJob({ term }: Mention): boolean {
  return isJobConcept(term.concept);
}

export function isStrong({ term }: Mention): boolean {
  return term.strength === 'strong';
}

export function isVerb({ tokens: [token] }: Mention): boolean {
  return token?.isVerb ?? false;
}

export function isSpecialityOf(mention: Mention, other: Mention): boolean {
  return mention.term.concept.ancestors.includes(other.term.concept);
}

/** "sells probes to vineyards" and "has a tool for tax advisors" are not about their audience. */
export function isAudience(mention: Mention): boolean {
  const [token] = mention.tokens;
  if (token?.attachment !== 'audience' || token.isVerb) return false;
  return !isJob(mention) || !isStrong(mention) || mention.tokens.some(namesAudience);
}

/** "customers for her law firm" and "an accounting job" name the seeker's own trade, and ask for no provider of it. */
export function isOwnTrade({ tokens: [first], end }: Mention, tokens: readonly Token[]): boolean {
  const next = tokens[end + 1];
  const head = next && next.link === undefined ? next.word.key : '';
  if (POSITION_NOUNS.includes(head)) return true;
  return first?.isOwned === true && (BUSINESS_NOUN.test(head) || BUSINESS_NOUN.test(tokens[end]?.word.key ?? ''));
}

/** In "wants a deck before meeting investors", the investors are only the background of the request. */
export function isBackground(mention: Mention, mentions: readonly Mention[]): boolean {
  const isRequested = ({ tokens }: Mention): boolean => tokens.some((token) => token.isRequested);
  if (isRequested(mention)) return false;
  return mentions.some(
    (other) => isRequested(other) && isJob(other) && !isAudience(other) && !isSpecialityOf(mention, other),
  );
}

/** "podcast" modifies "editor". A verb takes an object instead: "translates contracts". */
function isModifierOf(mention: Mention, head: Mention): boolean {
  if (head.start < mention.start && mention.end < head.end) return true;
  return head.start === mention.end + 1 && head.tokens[0]?.link === undefined && !isVerb(mention);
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

/** In "pitch deck design", the modifier says more than the broad head. */
function narrowsBroadConcept(mention: Mention, head: Mention): boolean {
  return isJob(mention) && isBroadConcept(head.term.concept) && isModifierOf(mention, head);
}

/** In "cargo bike sales" and "packaging manufacturing", the head is only the service type of the thing. */
function isSuppliedBy(mention: Mention, head: Mention): boolean {
  const isSupply = head.tokens.every(({ word }) => word.serviceType === 'supply');
  return isSupply && mention.term.concept.kind === 'object' && isModifierOf(mention, head);
}

/** Within a clause, a job outranks a thing, and of two jobs the first is the subject unless it modifies the second. */
function isSubordinateTo(mention: Mention, other: Mention): boolean {
  if (narrowsBroadConcept(mention, other) || isSuppliedBy(mention, other)) return false;
  if (isSuppliedBy(other, mention)) return true;
  if (isJob(mention) !== isJob(other)) return isJob(other);
  if (isModifierOf(mention, other) || isFrontedPurposeOf(mention, other)) return true;
  if (isModifierOf(other, mention) || isFrontedPurposeOf(other, mention)) return false;
  return isJob(mention) && other.start < mention.start;
}

/** Whether `other` is the subject of the sentence, and `mention` only says for whom, where or on what. */
export function isContextOf(mention: Mention, other: Mention): boolean {
  const [token] = mention.tokens;
  const [otherToken] = other.tokens;
  if (!token || !otherToken || other.term.concept === mention.term.concept || !isStrong(other)) return false;
  if (token.isRequested !== otherToken.isRequested) return otherToken.isRequested && !isJob(mention);
  if (token.attachment && !otherToken.attachment && other.start < mention.start) return isPurposeOf(mention, other);
  if (other.term.concept.kind === 'industry') return false;
  if (mention.term.concept.kind === 'industry') return true;
  if (token.clauseIndex !== otherToken.clauseIndex || (otherToken.attachment && !token.attachment)) return false;
  return isSubordinateTo(mention, other);
}
