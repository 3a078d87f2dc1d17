import type { TaskKind } from '../../schemas';
import { isDateToken, skipDate } from '../text/dates';
import { isBoundary, isSentenceEnd, skipTokens, skipTokensBackward, type Token } from '../text/tokens';
import { CLAUSE_CUES } from '../vocabulary/clauseCues';
import { BIRTHDAY_CUES, DATE_CONNECTORS } from '../vocabulary/dates';
import { AUXILIARIES, DETERMINERS, DISCOURSE_WORDS, OBJECT_PRONOUNS } from '../vocabulary/grammar';
import type { Span } from './note';

export interface TaskClause extends Span {
  kind: TaskKind;
  /** Where the title begins: after "remind me to" or "I should". */
  titleStart: number;
}

export const MAX_TASK_LENGTH = 24;

/** True where a statement about the contact begins, which ends a task in unpunctuated text. */
function startsStatement(tokens: Token[], index: number): boolean {
  const kind = CLAUSE_CUES.matchAt(tokens, index)?.value;
  // "sie" is the object in "ich soll sie anrufen".
  if (OBJECT_PRONOUNS.hasWord(tokens[index]) && kind === 'contactSubject') {
    return CLAUSE_CUES.hasWord(tokens[index + 1]) || AUXILIARIES.hasWord(tokens[index + 1]);
  }
  const isVerb = (kind === 'seek' || kind === 'residence') && !DETERMINERS.hasWord(tokens[index - 1]);
  return kind === 'contactSubject' || isVerb || (BIRTHDAY_CUES.hasWord(tokens[index]) && isBoundary(tokens[index - 1]));
}

export function findTaskEnd(tokens: Token[], start: number): number {
  return skipTokens(tokens, start, (token, index) => {
    if (index - start >= MAX_TASK_LENGTH || isSentenceEnd(token) || startsStatement(tokens, index)) return false;
    if (!isBoundary(token) || token.key === ':') return true;
    const dateStart = DISCOURSE_WORDS.skipPhrases(tokens, index + 1);
    return skipDate(tokens, dateStart) > dateStart;
  });
}

/** Returns the start of the dates and discourse words before `end`: "then tomorrow | call her". */
export function findLeadStart(tokens: Token[], end: number): number {
  return skipTokensBackward(tokens, end, (token, index) => {
    const isLead = DISCOURSE_WORDS.hasWord(token) || DATE_CONNECTORS.hasWord(token) || isDateToken(token);
    return isLead && end - index < MAX_TASK_LENGTH;
  });
}

/** Returns the start of a date that stands alone before the task at `start` ("Tomorrow, ring Ida"), or `start`. */
export function findDetachedDateStart(tokens: Token[], start: number): number {
  if (start === 0 || !isBoundary(tokens[start - 1])) return start;
  const dateStart = findLeadStart(tokens, start - 1);
  const standsAlone = isBoundary(tokens[dateStart - 1]) && tokens[dateStart - 1]?.key !== ':';
  return standsAlone && !tokens.slice(start, start + MAX_TASK_LENGTH).some(isDateToken) ? dateStart : start;
}

/** Returns the end of a date that follows `end`, with or without a separator, or `end` when there is none. */
export function skipTrailingDate(tokens: Token[], end: number): number {
  const dateStart = isBoundary(tokens[end]) && !isSentenceEnd(tokens[end]) ? end + 1 : end;
  const dateEnd = skipDate(tokens, dateStart);
  return dateEnd > dateStart ? dateEnd : end;
}
