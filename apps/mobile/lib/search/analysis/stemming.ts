// Notes mix English and German within one sentence, so one stemmer serves both. A stemmer for a single language
// needs to know the language of each word.

const MIN_STEM_LENGTH = 3;
/** Words that share a shorter stem are too often unrelated: "cuts" and "cutter", "broker" and "broken". */
const MIN_DERIVATION_STEM_LENGTH = 5;
const SPELLING_VARIANTS: readonly (readonly [RegExp, string])[] = [
  [/ph/g, 'f'],
  [/iz(?=e|ing|ation)/, 'is'],
  [/ies$/, 'y'],
  [/erei(?:en)?$/, 'er'],
  [/(...(?:er|eur|ist|ent|ant|or|ar|af|og|at|ekt))in(?:nen)?$/, '$1'],
  [/ier(?:t|te|ten|ter|tes)$/, 'ieren'],
  [/(...e[lr])n$/, '$1'],
];
const SUFFIXES = ['ung', 'ing', 'er', 'en', 'ed', 'e', 's'];
const DERIVATIONAL_SUFFIX = /(er|ing|ung)(?:s|n|ei|en|in|innen)?$/;
const PARTICIPLE = /.[^e]ed$/;
const ENGLISH_INFLECTION = /(?:s|ed|ing)$/;
/** A stem such as "bak" that has lost its silent e. */
const SHORT_SYLLABLE = /^[^aeiou][aeiou][^aeiouwxy]$/;

function removeSuffixes(word: string): string {
  const suffix = SUFFIXES.find((candidate) => word.endsWith(candidate));
  if (suffix === undefined || word.endsWith('ss') || word.length - suffix.length < MIN_STEM_LENGTH) return word;
  const stem = word.slice(0, -suffix.length);
  // In "green" and "mentee", the second e is part of the vowel and starts no suffix.
  if (stem.endsWith('e') && suffix.startsWith('e') && suffix !== 'er') return word;
  if (stem.length > MIN_STEM_LENGTH) return removeSuffixes(stem);
  return suffix !== 's' && SHORT_SYLLABLE.test(stem) ? `${stem}e` : stem;
}

/** @param key A word as `getNameKey` returns it. */
export function stemWord(key: string): string {
  let word = key;
  for (const [pattern, replacement] of SPELLING_VARIANTS) word = word.replace(pattern, replacement);
  const stem = removeSuffixes(word);
  return stem.length > MIN_STEM_LENGTH && stem.at(-1) === stem.at(-2) ? stem.slice(0, -1) : stem;
}

/**
 * How surely the word `key` means the listed word `baseKey`, given that both have the stem `stem`.
 * "gardener" surely means "garden", while "control" only possibly means "controller".
 */
export function compareWordForms(key: string, baseKey: string, stem: string): 'sure' | 'possible' | 'unrelated' {
  // "spends" is no form of the German "spenden".
  if (baseKey.endsWith('en') && ENGLISH_INFLECTION.test(key) && !key.startsWith(baseKey)) return 'unrelated';
  // A listed participle or plural stands for itself: "charge" is no form of "charged", nor "rolled" of "rolls".
  if (PARTICIPLE.test(baseKey)) return key.startsWith(baseKey) ? 'sure' : 'unrelated';
  if (baseKey.endsWith('s') && key.endsWith('ed')) return 'unrelated';
  const suffix = DERIVATIONAL_SUFFIX.exec(key)?.[1];
  const baseSuffix = DERIVATIONAL_SUFFIX.exec(baseKey)?.[1];
  if (suffix === baseSuffix) return 'sure';
  if (baseSuffix === undefined && suffix === 'ing' && !key.endsWith('ering')) return 'sure';
  if (suffix && baseSuffix && stem.length > MIN_STEM_LENGTH) return 'sure';
  if (stem.length < MIN_DERIVATION_STEM_LENGTH) return 'unrelated';
  return suffix ? 'sure' : 'possible';
}
