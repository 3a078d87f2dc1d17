import type { PhraseMatch } from '../text/PhraseTable';
import { isBoundary, isCapitalized, isSentenceEnd, skipTokens, skipTokensBackward, type Token } from '../text/tokens';
import { AVAILABILITY_WORDS, CLAUSE_CUES, GERMAN_WISH_INFINITIVES, POSSESSION_VERBS } from '../vocabulary/clauseCues';
import {
  AUXILIARIES,
  CONJUNCTIONS,
  DETERMINERS,
  DISCOURSE_WORDS,
  NEGATIONS,
  PREPOSITIONS,
  RELATIVE_PRONOUNS,
} from '../vocabulary/grammar';
import { isInSpan, type Note, type Span } from './note';

type CueKind = NonNullable<ReturnType<typeof CLAUSE_CUES.matchAt>>['value'];

export interface Clause extends Span {
  kind: CueKind | 'plain';
  /** The index after the cue. */
  bodyStart: number;
}

const LOOKAHEAD_LENGTH = 10;

export function isNeedClause(clause: Clause | undefined): clause is Clause & { kind: 'seek' | 'offer' } {
  return clause?.kind === 'seek' || clause?.kind === 'offer';
}

/** True for a word that links a subject to its verb, or one clause to the next. */
export function isLinkWord(token: Token): boolean {
  return [AUXILIARIES, CONJUNCTIONS, DISCOURSE_WORDS].some((table) => table.hasWord(token));
}

/** "has" and German "will" state a need only together with a later word: "has desks to sublet". */
function matchSplitCue(tokens: Token[], index: number): PhraseMatch<CueKind> | undefined {
  const isPossession = POSSESSION_VERBS.hasWord(tokens[index]);
  if (!isPossession && tokens[index]?.key !== 'will') return undefined;

  const end = skipTokens(tokens, index + 1, (token, next) => {
    return next - index < LOOKAHEAD_LENGTH && !isBoundary(token) && !CLAUSE_CUES.matchAt(tokens, next);
  });
  const markers = isPossession ? AVAILABILITY_WORDS : GERMAN_WISH_INFINITIVES;
  if (markers.matchAll(tokens.slice(index + 1, end)).length === 0) return undefined;
  return { value: isPossession ? 'offer' : 'seek', start: index, end: index + 1 };
}

/** Inside a need, a cue word often belongs to the need's object: "a printer that does small runs", "a family lawyer". */
function continuesNeed(tokens: Token[], cue: PhraseMatch<CueKind>, need: Clause): boolean {
  const previous = tokens[cue.start - 1];
  const linkStart = skipTokensBackward(tokens, cue.start, (token, index) => {
    return index >= need.bodyStart && cue.start - index < LOOKAHEAD_LENGTH && isLinkWord(token);
  });
  const hasConjunction = tokens.slice(linkStart, cue.start).some((token) => CONJUNCTIONS.hasWord(token));
  if (linkStart === need.bodyStart && !hasConjunction) return cue.value !== 'contactSubject' || cue.start === linkStart;
  if (RELATIVE_PRONOUNS.hasWord(tokens[cue.start]) || RELATIVE_PRONOUNS.hasWord(tokens[linkStart - 1])) return true;
  if (cue.value === 'family') {
    const next = tokens[cue.end];
    const isSubject = next && (isLinkWord(next) || next.key === 'in' || CLAUSE_CUES.matchAt(tokens, cue.end));
    return !isSubject || PREPOSITIONS.hasWord(previous) || PREPOSITIONS.hasWord(tokens[cue.start - 2]);
  }
  if (cue.value === 'contactSubject' || cue.value === 'ownerSubject') {
    return ['can', 'could', 'kann'].includes(tokens[cue.end]?.key ?? '') && tokens[cue.start]?.key === 'we';
  }
  if (cue.value === 'offer' && !hasConjunction) {
    const next = tokens[cue.end];
    const isSubjectsVerb = ['we', 'he', 'she'].includes(previous?.key ?? '');
    if (isSubjectsVerb || isBoundary(next) || CONJUNCTIONS.hasWord(next) || next?.key === 'for') return true;
  }
  return DETERMINERS.hasWord(previous) || PREPOSITIONS.hasWord(previous);
}

function matchCue(note: Note, index: number, open: Clause | undefined): PhraseMatch<CueKind> | undefined {
  const { tokens } = note;
  const cue = CLAUSE_CUES.matchAt(tokens, index) ?? matchSplitCue(tokens, index);
  if (!cue) return undefined;

  const previous = tokens[index - 1];
  const isNounOrName = note.isCased && isCapitalized(tokens[index]) && !isBoundary(previous);
  if (isNounOrName && (cue.value === 'seek' || cue.value === 'offer')) return undefined;
  if (cue.value === 'family' && isCapitalized(previous) && isNounOrName && !DETERMINERS.hasWord(previous))
    return undefined;
  if (cue.value === 'offer' && NEGATIONS.hasWord(tokens[cue.end]) && tokens[index]?.key === 'does') return undefined;
  return isNeedClause(open) && continuesNeed(tokens, cue, open) ? undefined : cue;
}

/** Splits a note at punctuation and before each cue. Tokens in `excluded` spans belong to no clause. */
export function splitClauses(note: Note, name: Span | undefined, excluded: Span[]): Clause[] {
  const { tokens } = note;
  const excludedTokens = new Set(excluded.flatMap(({ start, end }) => tokens.slice(start, end)));
  const clauses: Clause[] = [];
  let open: Clause | undefined;

  for (const [index, token] of tokens.entries()) {
    if (open && index < open.end) continue;
    const isLabelColon = token.key === ':' && open?.bodyStart === index && open.kind !== 'plain';
    if (excludedTokens.has(token) || isSentenceEnd(token) || (isBoundary(token) && !isLabelColon)) {
      open = undefined;
      continue;
    }

    const cue = isInSpan(name, index) ? undefined : matchCue(note, index, open);
    if (cue || !open) {
      open = { kind: cue?.value ?? 'plain', start: index, bodyStart: cue?.end ?? index, end: index };
      clauses.push(open);
    }
    if (isLabelColon) open.bodyStart += 1;
    open.end = cue?.end ?? index + 1;
  }
  return clauses;
}

/** Returns whom a clause is about: a pronoun or family word that only link words separate from it decides. */
export function getSubject(
  { tokens }: Note,
  clause: Clause,
  previous: Clause | undefined,
): 'contact' | 'owner' | 'relative' {
  if (clause.kind === 'family') return 'relative';
  if (['ich', 'wir'].includes(tokens[clause.bodyStart]?.key ?? '')) return 'owner';
  if (previous?.end !== clause.start) return 'contact';

  const gap = tokens.slice(previous.bodyStart, previous.end);
  const isAdjacent = gap.every((token) => isLinkWord(token) || NEGATIONS.hasWord(token));
  if (!isAdjacent || gap.some((token) => CONJUNCTIONS.hasWord(token))) return 'contact';
  if (previous.kind === 'ownerSubject') return 'owner';
  return previous.kind === 'family' ? 'relative' : 'contact';
}
