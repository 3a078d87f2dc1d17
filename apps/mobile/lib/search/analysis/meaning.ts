import type { NeedKind } from '@/lib/api/types';

import { compactArray, getOrCreate, removeDuplicates } from '../collections';
import { getConcept } from '../taxonomy/concepts';
import { getLexicon } from '../taxonomy/lexicon';
import type { Term } from '../taxonomy/types';
import type { ServiceType } from '../wordLists/serviceTypes';
import { isOwnTrade } from './context';
import { findMentions, type Mention } from './mentions';
import { listServiceTypes } from './services';
import { narrowToSpeciality } from './specialities';
import { createTokens, type Token } from './tokens';
import { WEIGHT, weighConcepts, type WeightedConcept } from './weights';
import { analyzeWords, type Word } from './words';

/** What a seek, an offer or a question is about. */
export type Meaning = {
  /** Heaviest first. */
  concepts: readonly WeightedConcept[];
  serviceTypes: readonly ServiceType[];
  languages: readonly string[];
  cities: readonly string[];
  countries: readonly string[];
  /** Stems of the words that name the subject, without its audience or purpose. */
  subjectStems: readonly string[];
  /** The subject stems that belong to no strong taxonomy term. */
  unknownStems: readonly string[];
};

/** A sentence states its subject within its first words. The limit bounds the work and the memory per need. */
const MAX_WORD_COUNT = 120;
const MAX_CACHE_SIZE = 5_000;
const meaningsByLabel = new Map<string, Meaning>();

function listNames(tokens: readonly Token[], nameType: Word['nameType']): readonly string[] {
  return listStems(tokens.filter(({ word }) => word.nameType === nameType));
}

function listStems(tokens: readonly Token[]): readonly string[] {
  return compactArray(removeDuplicates(tokens.map(({ word }) => word.stem)));
}

/** A language that is taught or learned stands for language lessons. On its own it may be a nationality. */
function findLanguageLessons(tokens: readonly Token[], mentions: readonly Mention[]): Mention[] {
  const start = tokens.findIndex(({ word }) => word.nameType === 'language');
  const token = tokens[start];
  if (!token || !tokens.some(({ word }) => word.serviceType === 'teaching' || word.serviceType === 'improvement'))
    return [];
  const next = tokens[start + 1];
  const isAdjective = next !== undefined && next.link === undefined && next.word.serviceType === undefined;
  if (isAdjective && mentions.some((mention) => mention.start === start + 1)) return [];
  const concept = getConcept(getLexicon().concepts, 'languageLessons');
  const { key, stem } = token.word;
  const term: Term = { concept, strength: 'strong', keys: [key], stems: [stem], hasConjunction: false };
  return [{ term, tokens: [{ ...token, attachment: undefined }], start, end: start }];
}

/** In an offer, one symptom is a coincidence. "gets rid of wasps and rats" names two, and is pest control. */
function isCredibleInOffer({ term, start }: Mention, _index: number, mentions: readonly Mention[]): boolean {
  if (term.strength !== 'problem') return true;
  return mentions.some((other) => other.term.concept === term.concept && other.start !== start);
}

function findSeekMentions(tokens: readonly Token[]): Mention[] {
  return findMentions(tokens)
    .filter((mention) => !isOwnTrade(mention, tokens))
    .map((mention, _, mentions) => narrowToSpeciality(mention, mentions, tokens));
}

export function analyzeMeaning(words: readonly Word[], kind: NeedKind): Meaning {
  const tokens = createTokens(words.slice(0, MAX_WORD_COUNT), kind);
  const termMentions = kind === 'seek' ? findSeekMentions(tokens) : findMentions(tokens).filter(isCredibleInOffer);
  const mentions = findLanguageLessons(tokens, termMentions).concat(termMentions);
  const knownTokens = new Set(
    mentions.flatMap((mention) => (mention.term.strength === 'strong' ? mention.tokens : [])),
  );
  const subjectTokens = tokens.filter(({ word, attachment }) => word.isSubject && attachment === undefined);
  const concepts = weighConcepts(mentions, tokens, kind);
  return {
    concepts: compactArray(concepts),
    serviceTypes: compactArray(listServiceTypes(tokens, concepts, kind)),
    languages: listNames(tokens, 'language'),
    cities: listNames(tokens, 'city'),
    countries: listNames(tokens, 'country'),
    subjectStems: listStems(subjectTokens),
    unknownStems: listStems(subjectTokens.filter((token) => !knownTokens.has(token) && !token.word.nameType)),
  };
}

export function analyzeText(text: string, kind: NeedKind): Meaning {
  return analyzeMeaning(analyzeWords(text), kind);
}

/** Analyzes a role or a topic. Many contacts share these, so their meanings are cached. */
export function analyzeLabel(label: string): Meaning {
  if (meaningsByLabel.size >= MAX_CACHE_SIZE) meaningsByLabel.clear();
  return getOrCreate(meaningsByLabel, label, () => analyzeText(label, 'offer'));
}

export function findMainConcept({ concepts: [main] }: Meaning): WeightedConcept | undefined {
  return main && main.weight > WEIGHT.context ? main : undefined;
}
