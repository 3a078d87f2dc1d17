import removeAccents from 'remove-accents';

import { ABBREVIATIONS, HESITATIONS, SEPARABLE_PREFIXES } from '../vocabulary/spelling';

export interface Token {
  text: string;
  /** Lowercase, without diacritics and without an abbreviation's period. */
  key: string;
  /** Offsets into the source text; `end` is exclusive. */
  start: number;
  end: number;
}

const EMAIL = String.raw`[\w.+-]{1,64}@[\w-]{1,63}(?:\.[\w-]{1,63}){1,4}`;
const NUMERIC_DATE = String.raw`\d{1,2}[./]\d{1,2}(?:[./]\d{2,4}|\.)?(?![\p{L}\d])`;
const TIME = String.raw`\d{1,2}:\d{2}(?:[ap]m)?`;
const ORDINAL = String.raw`\d{1,2}\.(?= )`;
const SLASH_ABBREVIATION = String.raw`f/up?\b|c/b\b|w/`;
const DATE_PREFIX = String.raw`mid-`;
const INITIAL = String.raw`(?<!series |serie |plan )\p{L}`;
const ABBREVIATION = String.raw`(?:${INITIAL}|${ABBREVIATIONS.join('|')})\.(?!\p{L}{2})`;
const CLITIC = String.raw`(?:['’](?:s|d|ll|re|ve|m)|-based)(?![\p{L}\p{M}])`;
const WORD = String.raw`[\p{L}\p{N}](?:[\p{L}\p{M}\p{N}]|(?!${CLITIC})['’&-](?=[\p{L}\p{N}])|\.(?=(?:io|ai|com|de|js)\b))*`;
const SYMBOL = String.raw`[-=]>|\n|[^\s\p{Variation_Selector}\p{Join_Control}\p{Emoji_Modifier}]`;

const TOKEN_PATTERN = new RegExp(
  [EMAIL, NUMERIC_DATE, TIME, ORDINAL, SLASH_ABBREVIATION, DATE_PREFIX, ABBREVIATION, CLITIC, WORD, SYMBOL].join('|'),
  'giu',
);

const SENTENCE_ENDS = new Set(['.', '!', '?', ';', '\n', '…']);
const SEPARATORS = new Set([',', '-', '–', '—', '/', '|', '(', ')', ':', '->', '=>', '→', '•', '·']);

const EMOJI = /^\p{Extended_Pictographic}/u;
const ZU_INFIX = new RegExp(`(?<=^(?:${SEPARABLE_PREFIXES.join('|')}))zu(?=\\p{L}{3,}n$)`, 'iu');

/** German puts the "zu" of an infinitive inside a separable verb: "anzurufen" is "anrufen". */
export function removeZuInfix(word: string): string {
  return word.replace(ZU_INFIX, '');
}

function foldWord(word: string): string {
  return removeAccents(removeZuInfix(word.normalize('NFC').toLowerCase()))
    .replaceAll('ß', 'ss')
    .replaceAll('’', "'")
    .replace(/(?<=.)\.$/, '')
    .replace(/n't$/, 'nt');
}

/** Splits `text` into words and symbols, without hesitations such as "um". */
export function tokenizeText(text: string): Token[] {
  return [...text.matchAll(TOKEN_PATTERN)]
    .map(({ 0: word, index }) => ({ text: word, key: foldWord(word), start: index, end: index + word.length }))
    .filter((token) => !HESITATIONS.includes(token.text.toLowerCase()));
}

export function isWord(token: Token | undefined): token is Token {
  return token !== undefined && /^\p{L}/u.test(token.text);
}

export function isCapitalized(token: Token | undefined): boolean {
  return token !== undefined && /^(?:[dl]['’]|[ae]l-|\p{Ll})?\p{Lu}/u.test(token.text);
}

/** `endings` are lowercase and without diacritics. */
export function hasEnding(token: Token | undefined, endings: string[]): boolean {
  return token !== undefined && endings.some((ending) => token.key.endsWith(ending));
}

export function isSentenceEnd(token: Token | undefined): boolean {
  return token !== undefined && SENTENCE_ENDS.has(token.key);
}

/** True for punctuation or an emoji, which end a phrase, and beyond either end of the text. */
export function isBoundary(token: Token | undefined): boolean {
  return token === undefined || SENTENCE_ENDS.has(token.key) || SEPARATORS.has(token.key) || EMOJI.test(token.key);
}

/** Returns the verbatim part of `text` from the first to the last of `tokens`. */
export function sliceText(text: string, tokens: Token[]): string {
  return text.slice(tokens[0]?.start ?? 0, tokens.at(-1)?.end ?? 0);
}

/** Returns the first index from `start` whose token fails `predicate`, or the token count. */
export function skipTokens(
  tokens: Token[],
  start: number,
  predicate: (token: Token, index: number) => boolean,
): number {
  let index = start;
  for (let token = tokens[index]; token && predicate(token, index); token = tokens[index]) index += 1;
  return index;
}

/** Returns the start of the run of tokens before `end` that satisfy `predicate`. */
export function skipTokensBackward(
  tokens: Token[],
  end: number,
  predicate: (token: Token, index: number) => boolean,
): number {
  let index = end - 1;
  for (let token = tokens[index]; token && predicate(token, index); token = tokens[index]) index -= 1;
  return index + 1;
}
