import removeAccents from 'remove-accents';

/** Lower case and without accents, the form in which the vocabulary is compared. */
export function foldText(text: string): string {
  return removeAccents(text.replaceAll('ß', 'ss').replaceAll('ı', 'i')).toLowerCase();
}

export function listWords(text: string): string[] {
  return foldText(text).match(/[\p{L}\d]+/gu) ?? [];
}

/** Only letters and digits, with "ü" and "ue" alike, for comparison with email and web addresses. */
export function compactText(text: string): string {
  return listWords(text)
    .join('')
    .replace(/([aou])e/g, '$1');
}

/** Entries are separated by commas or line breaks. */
export function parseList(entries: string): string[] {
  return entries
    .split(/[,\n]/)
    .map((entry) => listWords(entry).join(' '))
    .filter((entry) => entry !== '');
}

export function createWordSet(entries: string): Set<string> {
  return new Set(parseList(entries));
}

export function isUpperCase(text: string): boolean {
  return /\p{Lu}/u.test(text) && !/\p{Ll}/u.test(text.replaceAll('ß', ''));
}

export function capitalizeWord(word: string): string {
  return word.replace(/(\p{L})(\p{L}*)/gu, (_match, initial: string, rest: string) => {
    return initial.toUpperCase() + rest.replaceAll('İ', 'i').toLowerCase();
  });
}

const CONNECTORS = createWordSet(
  'am, an, and, at, de, der, des, di, du, et, for, für, im, in, of, on, the, und, upon, y',
);
const SHORT_WORDS = createWordSet(
  'air, art, bad, bar, bau, co, inc, lab, law, los, ltd, new, oak, pty, pvt, red, rio, san, sao, sea, st, sun, tax, web',
);
const MAX_ACRONYM_LENGTH = 3;

export function isConnector(word: string): boolean {
  return CONNECTORS.has(foldText(word));
}

/** Converts text that is printed in capitals. Acronyms such as CEO and LLP keep theirs. */
export function convertToTitleCase(text: string): string {
  if (!isUpperCase(text)) return text;
  return text
    .replace(/[\p{L}']+/gu, (word, offset: number) => {
      if (isConnector(word)) return offset === 0 ? capitalizeWord(word) : word.toLowerCase();
      const isAcronym = word.length <= MAX_ACRONYM_LENGTH && !SHORT_WORDS.has(foldText(word));
      return isAcronym ? word : capitalizeWord(word).replace(/'S$/, "'s");
    })
    .replace(/\bGmbh\b/, 'GmbH');
}

/** Returns the first candidate with the highest score, or null when none reaches `minScore`. */
export function selectBest<Candidate>(
  candidates: Candidate[],
  getScore: (candidate: Candidate) => number,
  minScore: number,
): Candidate | null {
  const scores = candidates.map(getScore);
  const bestScore = Math.max(...scores);
  return bestScore >= minScore ? (candidates[scores.indexOf(bestScore)] ?? null) : null;
}

/** Adds the weights of the signals that hold. */
export function sumWeights(signals: [holds: boolean, weight: number][]): number {
  return signals.reduce((sum, [holds, weight]) => (holds ? sum + weight : sum), 0);
}
