import { getWordKey, splitText } from '../analysis/splitting';
import { stemWord } from '../analysis/stemming';
import { getOrCreate } from '../collections';
import { createDictionary, type Dictionary } from '../dictionary';
import { compileWordLists, parseKeys, type WordLists } from '../wordLists/wordLists';
import { createConcept, getConcept, linkConcept } from './concepts';
import { CUES } from './cues';
import { DOMAINS } from './domains';
import type { Concept, ConceptDefinition, Term, TermStrength } from './types';

export type Lexicon = WordLists & {
  concepts: Map<string, Concept>;
  /** Terms of one word, by stem. */
  wordTerms: Map<string, Term[]>;
  /** Terms of several words, by the stems of their first and second word. */
  phraseTerms: Map<string, Map<string, Term[]>>;
  /** The stem of every word that occurs in a term, by key. */
  stemsByKey: Map<string, string>;
  termStems: Set<string>;
  /** Keys of the words in strong terms, for spelling correction. */
  dictionary: Dictionary;
  /** How strongly a word points to each concept, by its stem. */
  associations: Map<string, Map<Concept, number>>;
  /** Keys of the cues and synonyms, which are spelled correctly even if no contact uses them. */
  everydayKeys: Set<string>;
};

const ASSOCIATION = { term: 1, cue: 0.9, partOfTerm: 0.4 };

function associateStem({ associations }: Lexicon, stem: string, concept: Concept, weight: number): void {
  const weights = getOrCreate(associations, stem, () => new Map<Concept, number>());
  weights.set(concept, Math.max(weight, weights.get(concept) ?? 0));
}

function addCues(lexicon: Lexicon, concept: Concept, cues: string): void {
  for (const key of parseKeys(cues)) {
    lexicon.everydayKeys.add(key);
    associateStem(lexicon, stemWord(key), concept, ASSOCIATION.cue);
  }
}

function addTerm(lexicon: Lexicon, concept: Concept, strength: TermStrength, text: string): void {
  const allKeys = splitText(text).map(getWordKey);
  const keys = allKeys.filter((key) => !lexicon.functionWords.has(key));
  const hasConjunction = allKeys.some((key) => lexicon.functionWords.get(key) === 'conjunction');
  const stems = keys.map((key) => getOrCreate(lexicon.stemsByKey, key, () => stemWord(key)));
  for (const stem of stems) {
    lexicon.termStems.add(stem);
    associateStem(lexicon, stem, concept, stems.length === 1 ? ASSOCIATION.term : ASSOCIATION.partOfTerm);
  }
  if (strength === 'strong') keys.forEach(lexicon.dictionary.add);
  if (strength === 'strong' && keys.length === 1) concept.wordKeys.push(...keys);
  const [firstStem = '', secondStem] = stems;
  const terms =
    secondStem === undefined
      ? lexicon.wordTerms
      : getOrCreate(lexicon.phraseTerms, firstStem, () => new Map<string, Term[]>());
  getOrCreate(terms, secondStem ?? firstStem, () => []).push({ concept, strength, keys, stems, hasConjunction });
}

function addTerms(lexicon: Lexicon, concept: Concept, definition: ConceptDefinition): void {
  const { en, de, terms, problemTerms, weakTerms } = definition;
  for (const text of [en, de, ...(terms?.split(',') ?? [])]) addTerm(lexicon, concept, 'strong', text);
  for (const text of problemTerms?.split(',') ?? []) addTerm(lexicon, concept, 'problem', text);
  for (const text of weakTerms?.split(',') ?? []) addTerm(lexicon, concept, 'weak', text);
}

function* compileLexicon(): Generator<void, Lexicon> {
  const wordLists = yield* compileWordLists();
  const lexicon: Lexicon = {
    ...wordLists,
    concepts: new Map(),
    wordTerms: new Map(),
    phraseTerms: new Map(),
    stemsByKey: new Map(),
    termStems: new Set(),
    dictionary: createDictionary(),
    associations: new Map(),
    everydayKeys: new Set([...wordLists.synonyms.values()].flat()),
  };
  const definitions = DOMAINS.flatMap((domain) => Object.entries(domain));
  for (const [id, definition] of definitions) lexicon.concepts.set(id, createConcept(id, definition));
  for (const [id, definition] of definitions) {
    yield;
    linkConcept(lexicon.concepts, id, definition);
    addTerms(lexicon, getConcept(lexicon.concepts, id), definition);
  }
  for (const [id, cues] of Object.entries(CUES)) {
    yield;
    addCues(lexicon, getConcept(lexicon.concepts, id), cues);
  }
  return lexicon;
}

const compilation = compileLexicon();
let compiledLexicon: Lexicon | undefined;

function advanceCompilation(): void {
  const step = compilation.next();
  if (step.done) compiledLexicon = step.value;
}

/** Compiles the taxonomy in short steps, so that the first analysis does not block for the whole compilation. */
export function* prepareTaxonomy(): Generator<void, void> {
  while (!compiledLexicon) {
    advanceCompilation();
    yield;
  }
}

/** Completes whatever `prepareTaxonomy` has not compiled yet. */
export function getLexicon(): Lexicon {
  while (!compiledLexicon) advanceCompilation();
  return compiledLexicon;
}
