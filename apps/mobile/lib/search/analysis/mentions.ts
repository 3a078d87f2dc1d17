import type { Term } from '../taxonomy/types';
import { compareWordForms } from './stemming';
import { namesAudience, type Token } from './tokens';

/** One occurrence of a taxonomy term. `tokens` are in sentence order, from index `start` to index `end` inclusive. */
export type Mention = { term: Term; tokens: readonly Token[]; start: number; end: number };

const MAX_PAIR_DISTANCE = 3;
const NO_TERMS: readonly Term[] = [];

function findPhraseTerms(first: Token, second: Token | undefined): readonly Term[] {
  return (second && first.word.phraseTerms?.get(second.word.stem)) ?? NO_TERMS;
}

function findPhrases(tokens: readonly Token[], first: Token, start: number): Mention[] {
  return findPhraseTerms(first, tokens[start + 1])
    .filter(({ stems, hasConjunction }) =>
      stems.every((stem, offset) => {
        const token = tokens[start + offset];
        return token?.word.stem === stem && (hasConjunction || token.clauseIndex === first.clauseIndex);
      }),
    )
    .map((term) => {
      const end = start + term.stems.length - 1;
      return { term, tokens: tokens.slice(start, end + 1), start, end };
    });
}

function hasPreposition({ link }: Token): boolean {
  return link === 'audience' || link === 'preposition';
}

/** The two words must belong together. In "sells software to companies", nobody sells a company. */
function canFormPair(span: readonly Token[]): boolean {
  const [first, ...rest] = span;
  const last = span.at(-1);
  if (!first || !last || first.word.isParticle || last.word.isParticle) return false;
  if (first.clauseIndex !== last.clauseIndex) return false;
  const hasSubject = first.word.isSubject || last.word.isSubject;
  const prepositionIndex = rest.findIndex(hasPreposition);
  if (prepositionIndex < 0) return hasSubject || !rest.some(({ word }) => word.isParticle);
  const isSingleStep = rest.filter(hasPreposition).length === 1;
  return hasSubject && isSingleStep && !rest.slice(0, prepositionIndex).some(({ word }) => word.isSubject);
}

/** "online sellers" do not stand for the term "sell online". */
function hasTermForm({ word }: Token, { keys, stems }: Term): boolean {
  return compareWordForms(word.key, keys[stems.indexOf(word.stem)] ?? '', word.stem) !== 'unrelated';
}

/** Two-word terms with words in between ("hire three developers") or reversed ("photographer for a wedding"). */
function findLoosePairs(tokens: readonly Token[], first: Token, start: number): Mention[] {
  const mentions: Mention[] = [];
  for (let end = start + 1; end <= start + MAX_PAIR_DISTANCE; end += 1) {
    const last = tokens[end];
    if (!last) break;
    const forwardTerms = end > start + 1 ? findPhraseTerms(first, last) : NO_TERMS;
    const reversedTerms = findPhraseTerms(last, first);
    if (forwardTerms.length + reversedTerms.length === 0 || !canFormPair(tokens.slice(start, end + 1))) continue;
    const hasSubjectBetween = tokens.slice(start + 1, end).some(({ word }) => word.isSubject);
    const canReverse = !hasSubjectBetween && (!namesAudience(last) || namesAudience(first));
    for (const term of canReverse ? [...forwardTerms, ...reversedTerms] : forwardTerms) {
      if (term.stems.length === 2 && !term.hasConjunction && hasTermForm(first, term) && hasTermForm(last, term))
        mentions.push({ term, tokens: [first, last], start, end });
    }
  }
  return mentions;
}

function findLongestPhrases(tokens: readonly Token[], first: Token, start: number): Mention[] {
  if (findPhraseTerms(first, tokens[start + 1]).length === 0) return [];
  const phrases = findPhrases(tokens, first, start);
  return phrases.filter((phrase) => phrases.every((other) => other.end <= phrase.end));
}

function findSingleWords(_tokens: readonly Token[], token: Token, start: number): Mention[] {
  return token.word.terms.map((term) => ({ term, tokens: [token], start, end: start }));
}

/** Finds the taxonomy terms in a sentence. A phrase hides the terms inside it. */
export function findMentions(tokens: readonly Token[]): Mention[] {
  const mentions: Mention[] = [];
  const usedTokens = new Set<Token>();
  const isVisible = (mention: Mention): boolean => mention.tokens.some((token) => !usedTokens.has(token));

  for (const findCandidates of [findLongestPhrases, findLoosePairs, findSingleWords]) {
    tokens.forEach((token, start) => {
      const candidates = findCandidates(tokens, token, start);
      if (candidates.length === 0) return;
      for (const mention of candidates.filter(isVisible)) {
        mentions.push(mention);
        if (mention.term.strength === 'strong') mention.tokens.forEach((used) => usedTokens.add(used));
      }
    });
  }
  return mentions.sort((first, second) => first.start - second.start);
}
