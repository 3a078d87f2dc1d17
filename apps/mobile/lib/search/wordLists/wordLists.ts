import { getWordKey } from '../analysis/splitting';
import { stemWord } from '../analysis/stemming';
import { getOrCreate } from '../collections';
import {
  FAMILY_WORDS,
  FUNCTION_WORDS,
  GENERIC_WORDS,
  PARTICLES,
  RECOLLECTION_WORDS,
  VISIT_WORDS,
  type FunctionWordClass,
} from './functionWords';
import { CITIES, COUNTRIES, LANGUAGES } from './places';
import { SERVICE_TYPE_WORDS, type ServiceType } from './serviceTypes';

export type WordLists = {
  functionWords: Map<string, FunctionWordClass>;
  particles: Set<string>;
  recollectionWords: Set<string>;
  familyWords: Set<string>;
  visitWords: Set<string>;
  genericStems: Set<string>;
  serviceWordsByStem: Map<string, { key: string; serviceType: ServiceType }[]>;
  /** The first name of each entry, by the key of each of its names. */
  cities: Map<string, string>;
  countries: Map<string, string>;
  languages: Map<string, string>;
};

function parseKeys(list: string): string[] {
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
  yield;
  return {
    functionWords: new Map(parseClasses(FUNCTION_WORDS).reverse()),
    particles: new Set(parseKeys(PARTICLES)),
    recollectionWords: new Set(parseKeys(RECOLLECTION_WORDS)),
    familyWords: new Set(parseKeys(FAMILY_WORDS)),
    visitWords: new Set(parseKeys(VISIT_WORDS)),
    genericStems,
    serviceWordsByStem,
    cities: parseAliases(CITIES),
    countries: parseAliases(COUNTRIES),
    languages: parseAliases(LANGUAGES),
  };
}
