import type { Need } from '@/lib/api/types';

import { analyzeNeed } from './analysis/needs';
import { splitText } from './analysis/splitting';
import { analyzeWord, listParts, type Word } from './analysis/words';
import { findBestConceptPair } from './matching/scoring';

/** Offsets into a string; `end` is exclusive. */
export type TextRange = { start: number; end: number };

/** Neighbouring words that both match form one range. */
function findRanges(text: string, isMatch: (word: Word) => boolean): TextRange[] {
  const ranges: TextRange[] = [];
  let end = 0;
  for (const writtenWord of splitText(text)) {
    const start = text.indexOf(writtenWord, end);
    end = start + writtenWord.length;
    const word = analyzeWord(writtenWord);
    if (word.functionClass || !isMatch(word)) continue;
    const previous = ranges.at(-1);
    if (previous && start - previous.end === 1) previous.end = end;
    else ranges.push({ start, end });
  }
  return ranges;
}

function findStemRanges(text: string, stems: readonly string[]): TextRange[] {
  return findRanges(text, (word) => listParts(word).some(({ stem }) => stems.includes(stem)));
}

/** The words of each sentence that made the two needs match. */
export function findMatchHighlights(seek: Need, offer: Need): { seek: TextRange[]; offer: TextRange[] } {
  const seekMeaning = analyzeNeed(seek);
  const offerMeaning = analyzeNeed(offer);
  const pair = findBestConceptPair(seekMeaning, offerMeaning);
  const sharedStems = seekMeaning.subjectStems.filter((stem) => offerMeaning.subjectStems.includes(stem));
  return {
    seek: findStemRanges(seek.sentence, [...sharedStems, ...(pair?.seek.stems ?? [])]),
    offer: findStemRanges(offer.sentence, [...sharedStems, ...(pair?.offer.stems ?? [])]),
  };
}

/** Where `words` occur in `text` as whole words, ignoring case and accents. */
export function findWordRanges(text: string, words: readonly string[]): TextRange[] {
  const keys = new Set(words.flatMap(splitText).map((word) => analyzeWord(word).key));
  return findRanges(text, ({ key }) => keys.has(key));
}

/** The words of `text` that search as you type finds for `typedWords`: their completions and inflections. */
export function findPrefixRanges(text: string, typedWords: readonly string[]): TextRange[] {
  const prefixes = typedWords.map(analyzeWord);
  return findRanges(text, (word) =>
    [word, ...word.parts].some(({ key, stem }) =>
      prefixes.some((prefix) => key.startsWith(prefix.key) || stem === prefix.stem),
    ),
  );
}
