// Notes mix English and German within one sentence, so one stemmer serves both. A stemmer for a single language
// needs to know the language of each word.

const MIN_STEM_LENGTH = 3;
const SPELLING_VARIANTS: readonly (readonly [RegExp, string])[] = [
  [/ph/g, 'f'],
  [/iz(?=e|ing|ation)/, 'is'],
  [/ies$/, 'y'],
  [/(...[^s])s$/, '$1'],
  [/^([^aeiou][aeiou][^aeious])s$/, '$1'],
  [/(....(?:er|eur|ist|ent|ant|or|af|og|at|ekt))in(?:nen)?$/, '$1'],
  [/ier(?:t|te|ten|ter|tes)$/, 'ieren'],
  [/(...e[lr])n$/, '$1'],
];
const SUFFIXES = ['ung', 'ing', 'er', 'en', 'ed', 'e', 'y'];
/** A stem such as "bak" that has lost its silent e. */
const SHORT_SYLLABLE = /^[^aeiou][aeiou][^aeiouwxy]$/;

function removeSuffixes(word: string): string {
  const suffix = SUFFIXES.find((candidate) => word.endsWith(candidate));
  if (suffix === undefined || word.length - suffix.length < MIN_STEM_LENGTH) return word;
  const stem = word.slice(0, -suffix.length);
  if (stem.length > MIN_STEM_LENGTH) return removeSuffixes(stem);
  return SHORT_SYLLABLE.test(stem) ? `${stem}e` : stem;
}

/** @param key A word as `getNameKey` returns it. */
export function stemWord(key: string): string {
  let word = key;
  for (const [pattern, replacement] of SPELLING_VARIANTS) word = word.replace(pattern, replacement);
  const stem = removeSuffixes(word);
  return stem.length > MIN_STEM_LENGTH && stem.at(-1) === stem.at(-2) ? stem.slice(0, -1) : stem;
}
