import { isDateToken, skipDate } from '../text/dates';
import { isBoundary, isSentenceEnd, skipTokens, skipTokensBackward, type Token } from '../text/tokens';
import { CLAUSE_CUES } from '../vocabulary/clauseCues';
import { BIRTHDAY_CUES, DATE_CONNECTORS } from '../vocabulary/dates';
import { AUXILIARIES, DETERMINERS, DISCOURSE_WORDS, OBJECT_PRONOUNS } from '../vocabulary/grammar';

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
    return !isBoundary(token) || token.key === ':' || skipDate(tokens, index + 1) > index + 1;
  });
}

/** Returns the start of the dates and discourse words before `end`: "then tomorrow | call her". */
export function findLeadStart(tokens: Token[], end: number): number {
  return skipTokensBackward(tokens, end, (token, index) => {
    const isLead = DISCOURSE_WORDS.hasWord(token) || DATE_CONNECTORS.hasWord(token) || isDateToken(token);
    return isLead && end - index < MAX_TASK_LENGTH;
  });
}
