import { skipTokens, skipTokensBackward, type Token } from '../text/tokens';
import { CITIES } from '../vocabulary/cities';
import { AVAILABILITY_WORDS } from '../vocabulary/clauseCues';
import { COMMON_NOUNS } from '../vocabulary/commonWords';
import { CONJUNCTIONS, DETERMINERS, INDEFINITE_ARTICLES, NEGATIONS, RELATIVE_PRONOUNS } from '../vocabulary/grammar';
import { LIST_SEPARATORS } from '../vocabulary/links';
import type { Clause } from './clauses';
import type { Note, Span } from './note';
import { isLinkWord, isOrdinaryWord } from './words';

const MAX_LIST_ITEM_LENGTH = 6;
const PHONE_OR_EMAIL = /^\d{4}|@/;

/** After a comma, a short noun phrase continues a list, and a relative clause describes the need's object. */
export function continuesNeed({ tokens }: Note, need: Span, next: Clause): boolean {
  // The verb that ends a German relative clause is often a cue itself: "jemanden, der Logos macht".
  const isRelativeVerb = next.previous?.kind === 'plain' && next.start === need.end && next.bodyStart === next.end;
  if (isRelativeVerb) return true;
  if (tokens[need.end]?.key !== ',' || next.start !== need.end + 1 || next.kind !== 'plain') return false;

  const words = tokens.slice(next.start, next.end);
  if (RELATIVE_PRONOUNS.hasWord(words[0])) return true;
  if (AVAILABILITY_WORDS.hasWord(words[0]) && words.length > 1) return false;
  if (CITIES.matchAt(tokens, next.start)?.end === next.end || words.some(({ key }) => PHONE_OR_EMAIL.test(key)))
    return false;

  const first = words[CONJUNCTIONS.hasWord(words[0]) ? 1 : 0];
  const isNounPhrase = INDEFINITE_ARTICLES.hasWord(first) || COMMON_NOUNS.hasWord(first) || !isOrdinaryWord(first);
  return isNounPhrase && (words.length <= MAX_LIST_ITEM_LENGTH || words.some((word) => CONJUNCTIONS.hasWord(word)));
}

/** Drops the words that lead into the next clause: "needs a designer and her". */
function trimEnd(tokens: Token[], { start, end }: Span): Span {
  const trimmedEnd = skipTokensBackward(tokens, end, (token, index) => {
    const isArticle = DETERMINERS.hasWord(token) && !INDEFINITE_ARTICLES.hasWord(token);
    return index > start && (isLinkWord(token) || NEGATIONS.hasWord(token) || isArticle || token.key === ',');
  });
  return { start, end: trimmedEnd };
}

/** Splits "a lawyer, a designer and an office" into one span per item, so that each need has one topic. */
export function splitList({ tokens }: Note, need: Span): Span[] {
  const items: Span[] = [];
  let start = need.start;
  for (let index = need.start + 2; index < need.end - 1; index += 1) {
    if (RELATIVE_PRONOUNS.hasWord(tokens[index]) || RELATIVE_PRONOUNS.hasWord(tokens[index + 1])) break;

    const isSeparator = tokens[index]?.key === ',' || LIST_SEPARATORS.matchAt(tokens, index) !== undefined;
    if (!isSeparator && !CONJUNCTIONS.hasWord(tokens[index])) continue;
    const itemStart = skipTokens(tokens, index + 1, (token, next) => next < need.end - 1 && isLinkWord(token));
    if (isSeparator || INDEFINITE_ARTICLES.hasWord(tokens[itemStart])) {
      items.push({ start, end: index });
      start = itemStart;
    }
    index = itemStart - 1;
  }
  return [...items, { start, end: need.end }].map((item) => trimEnd(tokens, item));
}
