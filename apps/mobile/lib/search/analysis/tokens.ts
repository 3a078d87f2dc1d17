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
  /** The token follows a word such as "needs" or "sucht". */
  isRequested: boolean;
  isVerb: boolean;
};

const WORDS_BEFORE_VERB = new Set(['to', 'who', 'can', 'could']);
const FINITE_VERB_ENDING = /(?:[^s]s|iert|tzt)$/;

function isVerbPosition(word: Word, previousWord: Word | undefined): boolean {
  return previousWord ? WORDS_BEFORE_VERB.has(previousWord.key) : FINITE_VERB_ENDING.test(word.key);
}

/** In "for cafés and hotels" the conjunction continues the list. In "for cafés and also teaches" it does not. */
function continuesList(nextWord: Word | undefined): boolean {
  return nextWord !== undefined && nextWord.isSubject && nextWord.serviceType === undefined;
}

export function createTokens(words: readonly Word[]): Token[] {
  const tokens: Token[] = [];
  let clauseIndex = 0;
  let link: Token['link'];
  let attachment: Token['attachment'];
  let hasSubject = false;
  let isRequested = false;

  words.forEach((word, index) => {
    const { functionClass } = word;
    if (functionClass === undefined) {
      const isVerb = isVerbPosition(word, words[index - 1]);
      for (const part of listParts(word)) {
        tokens.push({ word: part, clauseIndex, link, attachment, isRequested, isVerb });
        link = undefined;
      }
      hasSubject ||= word.isSubject;
    } else if (functionClass === 'filler') {
      link ??= functionClass;
    } else if (functionClass === 'audience' || functionClass === 'preposition') {
      link = functionClass;
      if (hasSubject) attachment = functionClass;
    } else {
      link = functionClass;
      clauseIndex += 1;
      isRequested ||= functionClass === 'request';
      if (functionClass === 'conjunction' && attachment && continuesList(words[index + 1])) return;
      attachment = undefined;
      hasSubject = false;
    }
  });
  return tokens;
}
