import { compactArray, getOrCreate } from '../collections';
import { getLexicon, type Lexicon } from '../taxonomy/lexicon';
import type { Term } from '../taxonomy/types';
import type { FunctionWordClass } from '../wordLists/functionWords';
import type { ServiceType } from '../wordLists/serviceTypes';
import { splitCompound } from './compounds';
import { getWordKey, splitText } from './splitting';
import { compareWordForms, stemWord } from './stemming';

/** What a word means regardless of its sentence. */
export type Word = {
  key: string;
  /** For a place or language, its English name. */
  stem: string;
  functionClass: FunctionWordClass | undefined;
  isParticle: boolean;
  /** The word has the form of a third-person verb: "cleans", "dämmt". */
  hasVerbForm: boolean;
  /** The word can name a subject: it is no function word, generic word, service type, number, city or country. */
  isSubject: boolean;
  nameType: 'city' | 'country' | 'language' | undefined;
  serviceType: ServiceType | undefined;
  terms: readonly Term[];
  /** The terms of several words that begin with this one, by the stem of their second word. */
  phraseTerms: ReadonlyMap<string, readonly Term[]> | undefined;
  /** The parts of a compound that is no taxonomy word itself. */
  parts: readonly Word[];
};

const MAX_CACHE_SIZE = 100_000;
const MAX_INFLECTION_LENGTH = 2;
const GERMAN_ENDING = /^(.{4,}?)(t|in|innen)$/;
const wordsByText = new Map<string, Word>();

function countCommonLetters(first: string, second: string): number {
  let count = 0;
  while (count < first.length && first[count] === second[count]) count += 1;
  return count;
}

/** Of the terms that share a stem ("care", "career"), those whose spelling is nearest to `key`. */
function findNearestTerms(terms: readonly Term[], key: string): Term[] {
  const distances = terms.map(({ keys: [termKey = ''] }) => {
    return termKey.length + key.length - 2 * countCommonLetters(termKey, key);
  });
  const minDistance = Math.min(...distances);
  return terms.filter((_, index) => distances[index] === minDistance);
}

function isInflectionOf(key: string, { keys: [termKey = ''] }: Term): boolean {
  return key.startsWith(termKey) && key.length - termKey.length <= MAX_INFLECTION_LENGTH;
}

function findWordTerms(lexicon: Lexicon, key: string, stem: string, isGeneric: boolean): Term[] {
  const terms = (lexicon.wordTerms.get(stem) ?? []).flatMap((term): Term | Term[] => {
    // "market" shares its stem with "marketing", but is a word of its own.
    if (isGeneric) return isInflectionOf(key, term) ? term : [];
    const certainty = compareWordForms(key, term.keys[0] ?? '', stem);
    if (certainty === 'sure') return term;
    return certainty === 'possible' && term.strength === 'strong' ? { ...term, strength: 'weak' } : [];
  });
  return findNearestTerms(terms, key);
}

function findServiceType(lexicon: Lexicon, key: string, stem: string): ServiceType | undefined {
  const entries = lexicon.serviceWordsByStem.get(stem);
  return entries?.find((entry) => compareWordForms(key, entry.key, stem) === 'sure')?.serviceType;
}

/** A term of an object can state a service type in its last part: "Schwimmkurs", "Weinhändler". */
function findHeadServiceType(lexicon: Lexicon, key: string, terms: readonly Term[]): ServiceType | undefined {
  const head = terms.some(({ concept }) => concept.kind === 'object') ? splitCompound(lexicon, key)[1] : undefined;
  return head === undefined ? undefined : findServiceType(lexicon, head, stemWord(head));
}

/** Reads an unknown word as a German verb in -t or a feminine noun in -in, if the taxonomy has its base form. */
function findStem(lexicon: Lexicon, key: string): string {
  const stem = stemWord(key);
  if (lexicon.termStems.has(stem) || lexicon.genericStems.has(stem)) return stem;
  const [, root, ending] = GERMAN_ENDING.exec(key) ?? [];
  if (root === undefined) return stem;
  const baseKeys = ending === 't' ? [`${root}en`, `${root}n`] : [root, `${root}e`];
  return baseKeys.map((baseKey) => lexicon.stemsByKey.get(baseKey)).find((baseStem) => baseStem !== undefined) ?? stem;
}

function hasVerbForm(lexicon: Lexicon, key: string): boolean {
  if (!key.endsWith('t')) return key.endsWith('s') && !key.endsWith('ss');
  return key.endsWith('iert') || lexicon.stemsByKey.has(`${key.slice(0, -1)}en`);
}

function findName(lexicon: Lexicon, key: string): { type: Word['nameType']; stem: string } | undefined {
  const city = lexicon.cities.get(key);
  if (city) return { type: 'city', stem: city };
  const country = lexicon.countries.get(key);
  if (country) return { type: 'country', stem: country };
  const language = lexicon.languages.get(key.replace(/sche[mnrs]?$/, 'sch'));
  return language ? { type: 'language', stem: language } : undefined;
}

function createWord(key: string): Word {
  const lexicon = getLexicon();
  const functionClass = lexicon.functionWords.get(key);
  const isParticle = lexicon.particles.has(key);
  const name = findName(lexicon, key);
  const stem = name?.stem ?? findStem(lexicon, key);
  const serviceType = findServiceType(lexicon, key, stem);
  const isGeneric = isParticle || serviceType !== undefined || lexicon.genericStems.has(stem) || /^\d/.test(key);
  const terms = functionClass || name ? [] : findWordTerms(lexicon, key, stem, isGeneric);
  const isKnown = functionClass !== undefined || name !== undefined || isGeneric || lexicon.termStems.has(stem);
  const isPlace = name !== undefined && name.type !== 'language';
  return {
    key,
    stem,
    functionClass,
    isParticle,
    hasVerbForm: hasVerbForm(lexicon, key),
    isSubject: !functionClass && !isPlace && (!isGeneric || terms.some((term) => term.strength === 'strong')),
    nameType: name?.type,
    serviceType: serviceType ?? findHeadServiceType(lexicon, key, terms),
    terms: compactArray(terms),
    phraseTerms: lexicon.phraseTerms.get(stem),
    parts: compactArray(isKnown ? [] : splitCompound(lexicon, key).map(analyzeWord).flatMap(listParts)),
  };
}

/** The parts of a compound, or the word itself. */
export function listParts(word: Word): readonly Word[] {
  return word.parts.length > 0 ? word.parts : [word];
}

export function analyzeWord(text: string): Word {
  const cachedWord = wordsByText.get(text);
  if (cachedWord) return cachedWord;
  if (wordsByText.size >= MAX_CACHE_SIZE) wordsByText.clear();
  const key = getWordKey(text);
  const word = getOrCreate(wordsByText, key, () => createWord(key));
  wordsByText.set(text, word);
  return word;
}

export function analyzeWords(text: string): Word[] {
  return splitText(text).map(analyzeWord);
}
