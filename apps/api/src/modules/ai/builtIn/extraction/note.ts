import { LIMITS } from '../../../../core/fields';
import { isDateToken, skipDate } from '../text/dates';
import { isCapitalized, isSentenceEnd, skipTokensBackward, sliceText, type Token, tokenizeText } from '../text/tokens';
import { CORRECTIONS, FILLER_PHRASES } from '../vocabulary/grammar';

export interface Note {
  text: string;
  tokens: Token[];
  /** False for dictated text, in which capitalization says nothing about names. */
  isCased: boolean;
  isUppercase: boolean;
}

/** A range of token indexes; `end` is exclusive. */
export interface Span {
  start: number;
  end: number;
}

export function isInSpan(span: Span | undefined, index: number): boolean {
  return span !== undefined && index >= span.start && index < span.end;
}

function removeFillers(tokens: Token[]): Token[] {
  const fillers = new Set(FILLER_PHRASES.matchAll(tokens).flatMap(({ start, end }) => tokens.slice(start, end)));
  return tokens.filter((token) => !fillers.has(token));
}

/** Of "on Thursday, no wait, Friday", only Friday counts. */
function removeCorrectedDates(tokens: Token[]): Token[] {
  const corrected = CORRECTIONS.matchAll(tokens).flatMap(({ start, end }) => {
    const dateEnd = tokens[start - 1]?.key === ',' ? start - 1 : start;
    const dateStart = skipTokensBackward(tokens, dateEnd, isDateToken);
    const replacementStart = tokens[end]?.key === ',' ? end + 1 : end;
    const isReplaced = dateStart < dateEnd && skipDate(tokens, replacementStart) > replacementStart;
    return isReplaced ? tokens.slice(dateStart, replacementStart) : [];
  });
  const correctedTokens = new Set(corrected);
  return tokens.filter((token) => !correctedTokens.has(token));
}

export function parseNote(text: string): Note {
  const tokens = removeCorrectedDates(removeFillers(tokenizeText(text)));
  const hasInnerCapital = tokens.some(
    (token, index) => index > 0 && !isSentenceEnd(tokens[index - 1]) && /^\p{Lu}\p{Ll}/u.test(token.text),
  );
  const isNameFirst = isCapitalized(tokens[0]) && /[.,:]/.test(text);
  const isUppercase = text === text.toUpperCase();
  return { text, tokens, isUppercase, isCased: (hasInnerCapital || isNameFirst) && !isUppercase };
}

export function getSpanText(note: Note, span: Span): string {
  return sliceText(note.text, note.tokens.slice(span.start, span.end));
}

/** Returns `text` as the value of a single-line field. */
export function formatLine(text: string): string {
  return text
    .replace(/[\s\p{Cc}]+/gu, ' ')
    .trimStart()
    .slice(0, LIMITS.lineLength)
    .replace(/\p{Surrogate}/u, '')
    .trimEnd();
}

export function getSpanLine(note: Note, span: Span): string {
  return formatLine(getSpanText(note, span));
}
