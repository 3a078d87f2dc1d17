import { getWordKey } from '../analysis/splitting';
import { stemWord } from '../analysis/stemming';
import { getOrCreate } from '../collections';
import {
  FAMILY_WORDS,
  FIELD_WORDS,
  FUNCTION_WORDS,
  GENERIC_WORDS,
  PARTICLES,
  RECOLLECTION_WORDS,
  REQUEST_OPENERS,
  VISIT_WORDS,
  type FunctionWordClass,
} from './functionWords';
import { CITIES, COUNTRIES, LANGUAGES } from './places';
import { SERVICE_TYPE_WORDS, type ServiceType } from './serviceTypes';
import { SYNONYMS } from './synonyms';

export type WordLists = {
  functionWords: Map<string, FunctionWordClass>;
  particles: Set<string>;
  recollectionWords: Set<string>;
  requestOpeners: Set<string>;
  familyWords: Set<string>;
  fieldWords: Set<string>;
  visitWords: Set<string>;
  genericStems: Set<string>;
  /** The keys that a word in a description also finds, by its stem. */
  synonyms: Map<string, string[]>;
  serviceWordsByStem: Map<string, { key: string; serviceType: ServiceType }[]>;
  /** The first name of each entry, by the key of each of its names. */
  cities: Map<string, string>;
  countries: Map<string, string>;
  languages: Map<string, string>;
};

export function parseKeys(list: string): string[] {
  return list.split(/\s+/).map(getWordKey);
}

function parseClasses<Class extends string>(lists: Record<Class, string>): [string, Class][] {
  return (Object.keys(lists) as Class[]).flatMap((name) =>
    parseKeys(lists[name]).map((key): [string, Class] => [key, name]),
  );
}

function parseAliases(list: string): Map<string, string> {
  const canonicalNames = new Map<string, string>();
  for (const entry of parseKeys(list)) {
    const names = entry.split('/');
    for (const name of names) canonicalNames.set(name, names[0] ?? name);
  }
  return canonicalNames;
}

function* compileSynonyms(): Generator<void, WordLists['synonyms']> {
  const synonyms: WordLists['synonyms'] = new Map();
  for (const entry of SYNONYMS.flatMap((list) => list.split(/\s+/))) {
    yield;
    const [keys = [], specialCases = []] = entry.split(':').map((names) => names.split('/').map(getWordKey));
    for (const key of keys) getOrCreate(synonyms, stemWord(key), () => []).push(...keys, ...specialCases);
  }
  return synonyms;
}

export function* compileWordLists(): Generator<void, WordLists> {
  const genericStems = new Set<string>();
  for (const line of GENERIC_WORDS.split(/\n\s*/)) {
    for (const key of parseKeys(line)) genericStems.add(stemWord(key));
    yield;
  }
  const serviceWordsByStem: WordLists['serviceWordsByStem'] = new Map();
  for (const [key, serviceType] of parseClasses(SERVICE_TYPE_WORDS)) {
    getOrCreate(serviceWordsByStem, stemWord(key), () => []).push({ key, serviceType });
  }
  const synonyms = yield* compileSynonyms();
  return {
    functionWords: new Map(parseClasses(FUNCTION_WORDS).reverse()),
    particles: new Set(parseKeys(PARTICLES)),
    recollectionWords: new Set(parseKeys(RECOLLECTION_WORDS)),
    requestOpeners: new Set(parseKeys(REQUEST_OPENERS)),
    familyWords: new Set(parseKeys(FAMILY_WORDS)),
    fieldWords: new Set(parseKeys(FIELD_WORDS)),
    visitWords: new Set(parseKeys(VISIT_WORDS)),
    genericStems,
    synonyms,
    serviceWordsByStem,
    cities: parseAliases(CITIES),
    countries: parseAliases(COUNTRIES),
    languages: parseAliases(LANGUAGES),
  };
}
