import { LIMITS } from '../../../../core/fields';
import { isCapitalized, isSentenceEnd, sliceText, type Token, tokenizeText } from '../text/tokens';
import { FILLER_PHRASES } from '../vocabulary/grammar';

export interface Note {
  text: string;
  tokens: Token[];
  /** False for dictated text, in which capitalization says nothing about names. */
  isCased: boolean;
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

export function parseNote(text: string): Note {
  const tokens = removeFillers(tokenizeText(text));
  const hasInnerCapital = tokens.some(
    (token, index) => index > 0 && !isSentenceEnd(tokens[index - 1]) && /^\p{Lu}\p{Ll}/u.test(token.text),
  );
  const isNameFirst = isCapitalized(tokens[0]) && /[.,:]/.test(text);
  const isUppercase = text === text.toUpperCase();
  return { text, tokens, isCased: (hasInnerCapital || isNameFirst) && !isUppercase };
}

export function getSpanText(note: Note, span: Span): string {
  return sliceText(note.text, note.tokens.slice(span.start, span.end));
}

/** Returns the text of `span` as the value of a single-line field. */
export function getSpanLine(note: Note, span: Span): string {
  const line = getSpanText(note, span).replace(/[\s\p{Cc}]+/gu, ' ');
  return line
    .slice(0, LIMITS.lineLength)
    .replace(/\p{Surrogate}/u, '')
    .trim();
}
