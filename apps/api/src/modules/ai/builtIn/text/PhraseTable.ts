import { type Token, tokenizeText } from './tokens';

export interface PhraseMatch<Value> {
  value: Value;
  start: number;
  end: number;
}

/** "give him|her a call" stands for "give him a call" and "give her a call". */
function expandAlternatives(phrase: string): string[] {
  return phrase
    .split(' ')
    .reduce((prefixes, word) => prefixes.flatMap((prefix) => word.split('|').map((form) => `${prefix} ${form}`)), ['']);
}

function transliterateUmlauts(phrase: string): string {
  return phrase.replace(/ä/gi, 'ae').replace(/ö/gi, 'oe').replace(/ü/gi, 'ue');
}

/** Maps phrases to values, ignoring case and diacritics. The longest phrase wins. */
export class PhraseTable<Value extends string> {
  private readonly valueByKey = new Map<string, Value>();
  private readonly prefixKeys = new Set<string>();
  private maxLength = 0;

  /** Each list separates its phrases by commas or line breaks. */
  constructor(phraseListByValue: Record<Value, string>) {
    for (const value of Object.keys(phraseListByValue) as Value[]) {
      const phrases = phraseListByValue[value].split(/[,\n]/).flatMap((phrase) => expandAlternatives(phrase.trim()));
      for (const phrase of new Set([...phrases, ...phrases.map(transliterateUmlauts)])) this.addPhrase(phrase, value);
    }
  }

  private addPhrase(phrase: string, value: Value): void {
    const keys = tokenizeText(phrase).map((token) => token.key);
    if (keys.length === 0) return;
    keys.forEach((_key, index) => this.prefixKeys.add(keys.slice(0, index + 1).join(' ')));
    this.valueByKey.set(keys.join(' '), value);
    this.maxLength = Math.max(this.maxLength, keys.length);
  }

  /** True when `token` alone is a phrase of this table. */
  hasWord(token: Pick<Token, 'key'> | undefined): boolean {
    return token !== undefined && this.valueByKey.has(token.key);
  }

  matchAt(tokens: Token[], start: number): PhraseMatch<Value> | undefined {
    let match: PhraseMatch<Value> | undefined;
    let key = tokens[start]?.key;
    for (let end = start + 1; key !== undefined && this.prefixKeys.has(key); end += 1) {
      const value = this.valueByKey.get(key);
      if (value !== undefined) match = { value, start, end };
      key = end < tokens.length ? `${key} ${tokens[end]?.key}` : undefined;
    }
    return match;
  }

  /** Matches a phrase whose last token precedes the index `end`. */
  matchBefore(tokens: Token[], end: number): PhraseMatch<Value> | undefined {
    for (let start = Math.max(0, end - this.maxLength); start < end; start += 1) {
      if (!this.prefixKeys.has(tokens[start]?.key ?? '')) continue;
      const keys = tokens.slice(start, end).map((token) => token.key);
      const value = this.valueByKey.get(keys.join(' '));
      if (value !== undefined) return { value, start, end };
    }
    return undefined;
  }

  /** Returns the matches that do not overlap, from left to right. */
  matchAll(tokens: Token[]): PhraseMatch<Value>[] {
    const matches: PhraseMatch<Value>[] = [];
    for (let index = 0; index < tokens.length;) {
      const match = this.matchAt(tokens, index);
      if (match) matches.push(match);
      index = match?.end ?? index + 1;
    }
    return matches;
  }

  /** Returns the first index from `start` at which no phrase begins. */
  skipPhrases(tokens: Token[], start: number): number {
    let index = start;
    for (let match = this.matchAt(tokens, index); match; match = this.matchAt(tokens, index)) index = match.end;
    return index;
  }
}

export type PhraseSet = PhraseTable<'member'>;

export function definePhrases(phraseList: string): PhraseSet {
  return new PhraseTable({ member: phraseList });
}
