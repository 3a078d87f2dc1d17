import { isBoundary, isSentenceEnd, skipTokens, skipTokensBackward, type Token } from '../text/tokens';
import { CITIES } from '../vocabulary/cities';
import {
  CONJUNCTIONS,
  DETERMINERS,
  INDEFINITE_ARTICLES,
  NEGATIONS,
  OBJECT_PRONOUNS,
  RELATIVE_PRONOUNS,
} from '../vocabulary/grammar';
import { type Clause, getSubject, isLinkWord, isNeedClause } from './clauses';
import { isInSpan, type Note, type Span } from './note';
import { isFunctionWord, isOrdinaryWord } from './properNouns';

export interface NeedClause extends Span {
  kind: 'seek' | 'offer';
}

const NEGATION_DISTANCE = 3;
const MAX_LIST_ITEM_LENGTH = 6;
const LIST_MARKS = [',', '+', 'sowie', 'plus'];

function hasContent(tokens: Token[]): boolean {
  return tokens.some((token) => !isBoundary(token) && !isFunctionWord(token));
}

function isNegated({ tokens }: Note, clause: Clause): boolean {
  const leadStart = skipTokensBackward(tokens, clause.start, (token, index) => {
    const isLink = isLinkWord(token) && !CONJUNCTIONS.hasWord(token);
    return clause.start - index <= NEGATION_DISTANCE && (isLink || NEGATIONS.hasWord(token));
  });
  const body = tokens.slice(clause.bodyStart, clause.end);
  const firstContent = body.find((token) => !isLinkWord(token));
  const endsNegated = body.some((token, index) => token.key === 'nicht' && body[index + 1]?.key === 'mehr');
  return (
    endsNegated || [...tokens.slice(leadStart, clause.start), firstContent].some((token) => NEGATIONS.hasWord(token))
  );
}

function trimEnd({ tokens }: Note, span: Span): number {
  return skipTokensBackward(tokens, span.end, (token, index) => {
    const isDangling =
      isLinkWord(token) || NEGATIONS.hasWord(token) || (DETERMINERS.hasWord(token) && token.key !== 'an');
    return index > span.start && (isDangling || token.key === ',');
  });
}

/** After a comma, a short phrase continues a list, and a German relative clause describes the need's object. */
function continuesNeed(note: Note, need: Span, next: Clause, name: Span | undefined): boolean {
  const { tokens } = note;
  const words = tokens.slice(next.start, next.end);
  if (tokens[need.end]?.key !== ',' || next.start !== need.end + 1 || isInSpan(name, next.start)) return false;
  if (next.kind === 'plain' && RELATIVE_PRONOUNS.hasWord(words[0])) return true;
  if (next.kind !== 'plain' || CITIES.matchAt(tokens, next.start)?.end === next.end) return false;

  const itemStart = CONJUNCTIONS.hasWord(words[0]) ? 1 : 0;
  const startsWithNoun = INDEFINITE_ARTICLES.hasWord(words[itemStart]) || !isOrdinaryWord(words[itemStart]);
  const isShort = words.length <= MAX_LIST_ITEM_LENGTH || words.some((word) => CONJUNCTIONS.hasWord(word));
  return startsWithNoun && isShort && !words.some((word) => /^[+\d]{4}|@/.test(word.key));
}

/** A German relative clause ends in its verb: "der eine Werkstatt sucht". */
function findObjectBeforeVerb({ tokens }: Note, clause: Clause, previous: Clause | undefined): number | undefined {
  if (previous?.end !== clause.start || !['plain', 'contactSubject'].includes(previous.kind)) return undefined;
  const words = tokens.slice(previous.start, previous.end);
  const pronounOffset = words.findLastIndex(
    (word, offset) => RELATIVE_PRONOUNS.hasWord(word) && offset < words.length - 1,
  );
  if (pronounOffset >= 0) return previous.start + pronounOffset + 1;
  return previous.kind === 'contactSubject' ? previous.bodyStart : undefined;
}

/** Splits "a lawyer, a designer and an office" into one span per item, so that each need has one topic. */
function splitList(note: Note, need: NeedClause): NeedClause[] {
  const { tokens } = note;
  const items: NeedClause[] = [];
  let start = need.start;
  for (let index = need.start + 2; index < need.end - 1; index += 1) {
    const token = tokens[index];
    if (RELATIVE_PRONOUNS.hasWord(token) || RELATIVE_PRONOUNS.hasWord(tokens[index + 1])) break;
    const itemStart = skipTokens(tokens, index + 1, (word, next) => next < need.end - 1 && isLinkWord(word));
    const startsItem = ['and', 'und'].includes(token?.key ?? '') && INDEFINITE_ARTICLES.hasWord(tokens[itemStart]);
    if (!startsItem && !LIST_MARKS.includes(token?.key ?? '')) continue;
    items.push({ ...need, start, end: index });
    start = itemStart;
    index = itemStart;
  }
  return [...items, { ...need, start }].map((item) => ({ ...item, end: trimEnd(note, item) }));
}

function readNeed(note: Note, clause: Clause, previous: Clause | undefined): NeedClause | undefined {
  const { tokens } = note;
  // "sucht keine Wohnung mehr, sondern einen Kitaplatz" continues the negated need.
  if (clause.kind === 'contrast' && isNeedClause(previous) && !isSentenceEnd(tokens[clause.start - 1])) {
    return { kind: previous.kind, start: skipTokens(tokens, clause.bodyStart, isLinkWord), end: clause.end };
  }
  if (!isNeedClause(clause) || getSubject(note, clause, previous) !== 'contact' || isNegated(note, clause)) {
    return undefined;
  }

  const body = tokens.slice(clause.bodyStart, clause.end);
  if (hasContent(body.filter((token) => !OBJECT_PRONOUNS.hasWord(token) && token.key !== 'me'))) {
    return { kind: clause.kind, start: clause.start, end: clause.end };
  }
  const start = findObjectBeforeVerb(note, clause, previous);
  const object = tokens.slice(start ?? clause.start, clause.start);
  const isStated = hasContent(object) && !object.some((token) => NEGATIONS.hasWord(token));
  return start !== undefined && isStated ? { kind: clause.kind, start, end: clause.bodyStart } : undefined;
}

/** Returns the contact's seeks and offers, and the clauses that are left to describe the person. */
export function findNeeds(
  note: Note,
  clauses: Clause[],
  name: Span | undefined,
): { needs: NeedClause[]; otherClauses: Clause[] } {
  const needs: NeedClause[] = [];
  const needClauses = new Set<Clause | undefined>();

  for (const [index, clause] of clauses.entries()) {
    const previous = clauses[index - 1];
    const lastNeed = needs.at(-1);
    const endsRelativeClause =
      lastNeed?.end === clause.start && previous?.kind === 'plain' && clause.bodyStart === clause.end;
    if (lastNeed && (endsRelativeClause || continuesNeed(note, lastNeed, clause, name))) {
      lastNeed.end = clause.end;
      needClauses.add(clause);
      continue;
    }

    const need = readNeed(note, clause, previous);
    if (need) needs.push(need);
    if (need && need.start < clause.start && need.start - 1 === previous?.start) needClauses.add(previous);
  }

  return {
    needs: needs
      .flatMap((need) => splitList(note, need))
      .filter((need) => hasContent(note.tokens.slice(need.start, need.end))),
    otherClauses: clauses.filter((clause) => !needClauses.has(clause)),
  };
}
