import { isBoundary } from '../text/tokens';
import { CONJUNCTIONS, NEGATIONS } from '../vocabulary/grammar';
import { OWNER_SUBJECTS } from '../vocabulary/messageCues';
import { type CueKind, isPartOfNeed, matchCue } from './cues';
import { isInSpan, type Note, type Span } from './note';
import { isLinkWord } from './words';

type Subject = 'contact' | 'owner' | 'relative';

export interface Clause extends Span {
  kind: CueKind | 'plain';
  /** The index after the cue. */
  bodyStart: number;
  subject: Subject;
  /** The clause before this one, unless punctuation or a new subject separates them. */
  previous?: Clause;
}

export function isNeedClause(clause: Clause | undefined): clause is Clause & { kind: 'seek' | 'offer' } {
  return clause?.kind === 'seek' || clause?.kind === 'offer';
}

/** A clause is about the contact unless the owner or a relative is named directly before its cue. */
function findSubject({ tokens }: Note, { kind, bodyStart, previous }: Omit<Clause, 'subject'>): Subject {
  if (kind === 'family') return 'relative';
  // German inverts: "außerdem brauche ich…".
  if (kind !== 'plain' && kind !== 'aside' && OWNER_SUBJECTS.hasWord(tokens[bodyStart])) return 'owner';
  if (previous?.kind !== 'ownerSubject' && previous?.kind !== 'family') return 'contact';

  const gap = tokens.slice(previous.bodyStart, previous.end);
  const isAdjacent = gap.every(
    (token) => (isLinkWord(token) || NEGATIONS.hasWord(token)) && !CONJUNCTIONS.hasWord(token),
  );
  if (!isAdjacent) return 'contact';
  return previous.kind === 'family' ? 'relative' : 'owner';
}

/** Splits a note at punctuation and before each cue. Tokens in `excluded` spans belong to no clause. */
export function splitClauses(note: Note, name: Span | undefined, excluded: Span[]): Clause[] {
  const { tokens } = note;
  const excludedTokens = new Set(excluded.flatMap(({ start, end }) => tokens.slice(start, end)));
  const clauses: Clause[] = [];
  let open: Clause | undefined;

  for (const [index, token] of tokens.entries()) {
    if (open && index < open.end) continue;
    if (excludedTokens.has(token) || isBoundary(token)) {
      open = undefined;
      continue;
    }

    const cue = isInSpan(name, index) ? undefined : matchCue(note, index);
    // The contact's name opens a clause in "…needs a van and | Ida…" and "Tom's sister | Ida…".
    const followsNeed = isNeedClause(open) && CONJUNCTIONS.hasWord(tokens[index - 1]);
    const isNewSubject = index === name?.start && (followsNeed || open?.kind === 'family');
    // "aber" may follow a verb: "wohnt aber in Münster".
    const isAdverb = index === open?.bodyStart && isLinkWord(token) && cue?.value === 'aside';
    const isInNeed = cue && isNeedClause(open) && isPartOfNeed(tokens, cue, open.bodyStart);
    if (open && !isNewSubject && (!cue || isAdverb || isInNeed)) {
      open.end = index + 1;
      continue;
    }

    // A cue may be a label: "seeks: angel investors".
    const bodyStart = cue ? cue.end + (tokens[cue.end]?.key === ':' ? 1 : 0) : index;
    const end = Math.max(bodyStart, index + 1);
    const clause: Omit<Clause, 'subject'> = {
      kind: cue?.value ?? 'plain',
      start: index,
      bodyStart,
      end,
      previous: isNewSubject ? undefined : open,
    };
    open = { ...clause, subject: findSubject(note, clause) };
    clauses.push(open);
  }
  return clauses;
}
