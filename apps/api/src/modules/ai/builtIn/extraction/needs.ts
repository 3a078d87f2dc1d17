import { isBoundary, isCapitalized, isSentenceEnd, skipTokens, skipTokensBackward, type Token } from '../text/tokens';
import { AVAILABILITY_WORDS } from '../vocabulary/clauseCues';
import { AUXILIARIES, CONJUNCTIONS, INDEFINITE_ARTICLES, NEGATIONS, RELATIVE_PRONOUNS } from '../vocabulary/grammar';
import { type Clause, isNeedClause } from './clauses';
import { continuesNeed, splitList } from './needLists';
import { isInSpan, type Note, type Span } from './note';
import { isFunctionWord, isLinkWord, isOrdinaryWord } from './words';
import { isService } from './roleNouns';

export interface Need extends Span {
  kind: 'seek' | 'offer';
}

const NEGATION_DISTANCE = 3;
const MAX_BARE_OFFER_LENGTH = 3;

function hasContent(tokens: Token[], { start, end }: Span): boolean {
  return tokens.slice(start, end).some((token) => !isBoundary(token) && !isFunctionWord(token));
}

/** True for "isn't looking for…", "needs no…" and "sucht die Wohnung nicht mehr". */
function isNegated(tokens: Token[], clause: Clause): boolean {
  const leadStart = skipTokensBackward(tokens, clause.start, (token, index) => {
    const isLink = isLinkWord(token) && !CONJUNCTIONS.hasWord(token);
    return clause.start - index <= NEGATION_DISTANCE && (isLink || NEGATIONS.hasWord(token));
  });
  const body = tokens.slice(clause.bodyStart, clause.end);
  const words = [...tokens.slice(leadStart, clause.start), body.find((token) => !isLinkWord(token))];
  const hasEnded = body.some((token, index) => NEGATIONS.hasWord(token) && body[index + 1]?.key === 'mehr');
  return hasEnded || words.some((token) => NEGATIONS.hasWord(token));
}

/** "sucht keine Wohnung mehr, sondern einen Kitaplatz" shares the cue of the clause before. */
function readContrastNeed(tokens: Token[], clause: Clause, before: Clause | undefined): Need | undefined {
  if (!isNeedClause(before) || before.subject !== 'contact' || isSentenceEnd(tokens[clause.start - 1]))
    return undefined;
  const start = skipTokens(tokens, clause.bodyStart, isLinkWord);
  const isBut = clause.kind === 'aside' && CONJUNCTIONS.hasWord(tokens[clause.start]);
  const isNounPhrase =
    INDEFINITE_ARTICLES.hasWord(tokens[start]) || (isNegated(tokens, before) && !isOrdinaryWord(tokens[start]));
  const isContrast = clause.kind === 'contrast' || (isBut && isNounPhrase);
  return isContrast && start < clause.end ? { kind: before.kind, start, end: clause.end } : undefined;
}

/** Shorthand states an offer without a verb: "SEO audits", "spare desks". */
function readBareOffer(tokens: Token[], { kind, start, end }: Clause): Need | undefined {
  if (kind !== 'plain' || start === 0 || end - start > MAX_BARE_OFFER_LENGTH) return undefined;
  const words = tokens.slice(start, end);
  const isCompanyName = words.length > 1 && words.every(isCapitalized);
  const isOffer = isService(words.at(-1)) || (AVAILABILITY_WORDS.hasWord(words[0]) && words.length > 1);
  return isOffer && !isCompanyName && !words.some(isFunctionWord) ? { kind: 'offer', start, end } : undefined;
}

/** A German relative clause ends in its verb: "der eine Werkstatt sucht". */
function findObjectBeforeVerb(tokens: Token[], { previous }: Clause): Span | undefined {
  if (previous?.kind !== 'plain' && previous?.kind !== 'contactSubject') return undefined;
  const words = tokens.slice(previous.bodyStart, previous.end);
  const leadOffset = words.findLastIndex((word) => RELATIVE_PRONOUNS.hasWord(word) || word.key === 'und');
  if (leadOffset < 0 && previous.kind === 'plain') return undefined;

  const object = { start: previous.bodyStart + leadOffset + 1, end: previous.end };
  const isStated = hasContent(tokens, object) && !words.slice(leadOffset + 1).some((word) => NEGATIONS.hasWord(word));
  return isStated ? object : undefined;
}

/** The object precedes the cue: "flat needed", "Raum gesucht", "is job hunting". */
function readTrailingSeek(tokens: Token[], { kind, previous, start: cueStart, bodyStart }: Clause): Need | undefined {
  if (kind !== 'trailingSeek' || !previous || isNeedClause(previous)) return undefined;
  const words = tokens.slice(previous.bodyStart, cueStart);
  const start =
    previous.bodyStart + words.findLastIndex((word) => AUXILIARIES.hasWord(word) || CONJUNCTIONS.hasWord(word)) + 1;
  const isStated = hasContent(tokens, { start, end: cueStart }) && !words.some((word) => NEGATIONS.hasWord(word));
  return isStated ? { kind: 'seek', start, end: bodyStart } : undefined;
}

function readCuedNeed(tokens: Token[], clause: Clause): Need | undefined {
  if (!isNeedClause(clause) || clause.subject !== 'contact' || isNegated(tokens, clause)) return undefined;

  const { kind, bodyStart, end } = clause;
  if (hasContent(tokens, { start: bodyStart, end })) {
    // A contraction needs its pronoun: "he'd like…".
    const isContraction = clause.start > 0 && tokens[clause.start]?.key.startsWith("'");
    return { kind, start: isContraction ? clause.start - 1 : clause.start, end };
  }
  const object = findObjectBeforeVerb(tokens, clause);
  return object && { kind, start: object.start, end: bodyStart };
}

/** Returns the contact's seeks and offers, in the order of the text. */
export function findNeeds(note: Note, clauses: Clause[], name: Span | undefined): Need[] {
  const { tokens } = note;
  const needs: Need[] = [];

  for (const [index, clause] of clauses.entries()) {
    const lastNeed = needs.at(-1);
    if (lastNeed && !isInSpan(name, clause.start) && continuesNeed(note, lastNeed, clause)) {
      lastNeed.end = clause.end;
      continue;
    }
    const need =
      readCuedNeed(tokens, clause) ??
      readTrailingSeek(tokens, clause) ??
      readContrastNeed(tokens, clause, clauses[index - 1]) ??
      readBareOffer(tokens, clause);
    if (need) needs.push(need);
  }

  return needs
    .flatMap((need) => splitList(note, need).map((item) => ({ ...item, kind: need.kind })))
    .filter((need) => hasContent(tokens, need));
}
