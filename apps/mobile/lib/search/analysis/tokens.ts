import type { NeedKind } from '@/lib/api/types';

import type { FunctionWordClass } from '../wordLists/functionWords';
import { listParts, type Word } from './words';

/** A word other than a function word, with its position in the sentence. Each part of a compound is a token. */
export type Token = {
  word: Word;
  clauseIndex: number;
  /** The function word that joins this token to the previous one. A preposition outranks an article. */
  link: FunctionWordClass | undefined;
  /** The nearest preposition between an earlier subject word of the clause and this token. */
  attachment: 'audience' | 'preposition' | undefined;
  /** The token is in a clause that a word such as "needs" or "sucht" starts. */
  isRequested: boolean;
  isVerb: boolean;
  /** The token is in a noun phrase that a possessive starts: "her law firm". */
  isOwned: boolean;
};

const WORDS_BEFORE_VERB = new Set(['to', 'who', 'can', 'could']);
const POSSESSIVE = /^(?:her|his|their|my|our|(?:ihr|sein|mein|unser)(?:e[mnrs]?)?)$/;

/** Endings of plural nouns for people and businesses. */
const AUDIENCE_NOUN =
  /(?:[eo]rs|ists|ants|ians|ects|practices|firms|agencies|clinics|innen|werker|berater|arzte|anwalte|praxen)$/;

/** True for the people in "for tax advisors". */
export function namesAudience({ word, attachment }: Token): boolean {
  return attachment === 'audience' && AUDIENCE_NOUN.test(word.key);
}

function isVerbPosition(word: Word, previousWord: Word | undefined): boolean {
  return previousWord ? WORDS_BEFORE_VERB.has(previousWord.key) : word.hasVerbForm;
}

/** In "for cafés and hotels" the conjunction continues the list. In "for cafés and teaches yoga" it does not. */
function continuesList(nextWord: Word | undefined, wordAfter: Word | undefined): boolean {
  if (nextWord === undefined || nextWord.functionClass !== undefined) return false;
  const takesObject = wordAfter !== undefined && (wordAfter.functionClass ?? 'filler') === 'filler';
  return !(takesObject && (nextWord.hasVerbForm || nextWord.key.endsWith('t')));
}

function getFunctionClass({ key, functionClass }: Word, kind: NeedKind): FunctionWordClass | undefined {
  // In an offer, "who" adds a second service. In a seek it only adds a condition: "a vet who treats parrots".
  if (kind === 'offer' && key === 'who') return 'boundary';
  // In a seek, "to" starts an infinitive far more often than it names an audience.
  return kind === 'seek' && key === 'to' ? 'preposition' : functionClass;
}

export function createTokens(words: readonly Word[], kind: NeedKind): Token[] {
  const tokens: Token[] = [];
  let clauseIndex = 0;
  let link: Token['link'];
  let attachment: Token['attachment'];
  let hasSubject = false;
  let isRequested = false;
  let isOwned = false;

  words.forEach((word, index) => {
    const functionClass = getFunctionClass(word, kind);
    if (functionClass !== undefined) isOwned = POSSESSIVE.test(word.key);
    if (functionClass === undefined) {
      const isVerb = isVerbPosition(word, words[index - 1]);
      for (const part of listParts(word)) {
        tokens.push({ word: part, clauseIndex, link, attachment, isRequested, isVerb, isOwned });
        link = undefined;
      }
      hasSubject ||= word.isSubject || word.terms.length > 0;
    } else if (functionClass === 'filler') {
      link ??= functionClass;
    } else if (functionClass === 'audience' || functionClass === 'preposition') {
      link = functionClass;
      if (hasSubject) attachment = functionClass;
    } else {
      link = functionClass;
      clauseIndex += 1;
      if (functionClass !== 'conjunction') isRequested = functionClass === 'request';
      if (functionClass === 'conjunction' && attachment && continuesList(words[index + 1], words[index + 2])) return;
      attachment = undefined;
      hasSubject = false;
    }
  });
  return tokens;
}
