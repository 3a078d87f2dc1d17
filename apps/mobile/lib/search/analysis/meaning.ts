import type { NeedKind } from '@/lib/api/types';

import { removeDuplicates } from '../collections';
import { getConcept } from '../taxonomy/concepts';
import { getLexicon } from '../taxonomy/lexicon';
import { PREMISES_WORDS, type ServiceType } from '../wordLists/serviceTypes';
import { findMentions, type Mention } from './mentions';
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

/** A sentence's subject is within its first words, and later ones would only dilute it. */
const MAX_SUBJECT_STEM_COUNT = 30;

function listNames(tokens: readonly Token[], nameType: Word['nameType']): string[] {
  return tokens.filter(({ word }) => word.nameType === nameType).map(({ word }) => word.stem);
}

function listStems(tokens: readonly Token[]): string[] {
  return removeDuplicates(tokens.map(({ word }) => word.stem)).slice(0, MAX_SUBJECT_STEM_COUNT);
}

/** A language that is taught or learned stands for language lessons. On its own it may be a nationality. */
function findLanguageLessons(tokens: readonly Token[], mentions: readonly Mention[]): Mention[] {
  const start = tokens.findIndex(({ word }) => word.nameType === 'language');
  const token = tokens[start];
  if (!token || !tokens.some(({ word }) => word.serviceType === 'teaching')) return [];
  const next = tokens[start + 1];
  const isAdjective = next !== undefined && next.link === undefined && next.word.serviceType === undefined;
  if (isAdjective && mentions.some((mention) => mention.start === start + 1)) return [];
  const concept = getConcept(getLexicon().concepts, 'languageLessons');
  const term = { concept, strength: 'strong', keys: [token.word.key], stems: [token.word.stem] } as const;
  return [{ term, tokens: [{ ...token, attachment: undefined }], start, end: start }];
}

/** "software" in "software developer" is part of a job's name, and says nothing about the type of service. */
function listServiceTypes(tokens: readonly Token[], mentions: readonly Mention[], kind: NeedKind): ServiceType[] {
  const namesJob = (token: Token): boolean =>
    mentions.some(
      ({ term, tokens: named }) => term.concept.kind === 'service' && named.length > 1 && named.includes(token),
    );
  return removeDuplicates(
    tokens.flatMap((token) => {
      const { serviceType } = token.word;
      const isPurpose = token.attachment !== undefined && !token.isVerb;
      const namesPremises = kind === 'offer' && PREMISES_WORDS.includes(token.word.key);
      return serviceType === undefined || isPurpose || namesPremises || namesJob(token) ? [] : [serviceType];
    }),
  );
}

export function analyzeMeaning(words: readonly Word[], kind: NeedKind): Meaning {
  const tokens = createTokens(words);
  const termMentions = findMentions(tokens, kind === 'seek');
  const mentions = findLanguageLessons(tokens, termMentions).concat(termMentions);
  const knownTokens = new Set(
    mentions.flatMap((mention) => (mention.term.strength === 'strong' ? mention.tokens : [])),
  );
  const subjectTokens = tokens.filter(({ word, attachment }) => word.isSubject && attachment === undefined);
  return {
    concepts: weighConcepts(mentions, tokens),
    serviceTypes: listServiceTypes(tokens, mentions, kind),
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

export function findMainConcept({ concepts: [main] }: Meaning): WeightedConcept | undefined {
  return main && main.weight > WEIGHT.context ? main : undefined;
}
