import type { TaskKind } from '../../schemas';
import { skipDate } from '../text/dates';
import { isBoundary, skipTokens, skipTokensBackward } from '../text/tokens';
import { CLAUSE_CUES } from '../vocabulary/clauseCues';
import { DATE_CONNECTORS } from '../vocabulary/dates';
import { AUXILIARIES, NEGATIONS, OBJECT_PRONOUNS } from '../vocabulary/grammar';
import { COMMITMENT_LINKS } from '../vocabulary/links';
import {
  CLAUSE_FINAL_TASK_VERBS,
  COMMITMENTS,
  FUTURE_MARKERS,
  OBLIGATIONS,
  TASK_NOUNS,
  TASK_OBJECTS,
  TASK_PHRASES,
  TASK_VERBS,
} from '../vocabulary/taskCues';
import { isDoneToOwner, isInstruction, isNotOwnersAction, isNoun } from './instructions';
import { isInSpan, type Note, type Span } from './note';
import { findDetachedDateStart, findLeadStart, findTaskEnd, MAX_TASK_LENGTH } from './taskBounds';

export interface TaskClause extends Span {
  kind: TaskKind;
  /** Where the title begins: after "remind me to" or "I should". */
  titleStart: number;
}

function readLeadingVerbTask({ tokens }: Note, index: number, name: Span | undefined): TaskClause | undefined {
  const phrase = TASK_PHRASES.matchAt(tokens, index);
  const verb = phrase ?? TASK_VERBS.matchAt(tokens, index);
  if (!verb || isInSpan(name, index)) return undefined;

  const obligationStart = OBLIGATIONS.matchBefore(tokens, index)?.start ?? index;
  const leadStart = findLeadStart(tokens, obligationStart);
  if (isNotOwnersAction(tokens, verb, leadStart, name)) return undefined;

  const start = isBoundary(tokens[leadStart - 1]) ? leadStart : obligationStart;
  const task = { kind: verb.value, start, titleStart: index, end: findTaskEnd(tokens, verb.end) };
  return phrase || (!isNoun(tokens, verb) && isInstruction(tokens, verb, task, name)) ? task : undefined;
}

/** In unpunctuated text, a German instruction begins at its date or pronoun: "sucht ein Büro | morgen anrufen". */
function readFinalVerbTask({ tokens }: Note, index: number): TaskClause | undefined {
  const verb = CLAUSE_FINAL_TASK_VERBS.matchAt(tokens, index);
  if (!verb) return undefined;

  const clauseStart = skipTokensBackward(tokens, index, (token, next) => {
    const isCue = (CLAUSE_CUES.matchAt(tokens, next) || AUXILIARIES.hasWord(token)) && !OBJECT_PRONOUNS.hasWord(token);
    if (DATE_CONNECTORS.hasWord(token)) return index - next < MAX_TASK_LENGTH;
    return index - next < MAX_TASK_LENGTH && !isBoundary(token) && !isCue;
  });
  const start = isBoundary(tokens[clauseStart - 1])
    ? clauseStart
    : skipTokens(tokens, clauseStart, (token, next) => {
        return next < index && skipDate(tokens, next) === next && !OBJECT_PRONOUNS.hasWord(token);
      });
  const words = tokens.slice(clauseStart, verb.end);
  const isContactsVerb = verb.value === 'other' && start === index && start > clauseStart;
  if (isContactsVerb || isDoneToOwner(words) || NEGATIONS.hasWord(tokens[index - 1])) return undefined;
  return { kind: verb.value, start, titleStart: start, end: skipDate(tokens, verb.end) };
}

function readCommitmentTask({ tokens }: Note, index: number): TaskClause | undefined {
  const commitment = COMMITMENTS.matchAt(tokens, index);
  if (!commitment) return undefined;

  // German sets the instruction off by a comma: "Erinnere mich morgen daran, Lena anzurufen".
  const linkStart = skipDate(tokens, commitment.end);
  const linkEnd = skipTokens(tokens, linkStart, (token) => token.key === ',' || COMMITMENT_LINKS.hasWord(token));
  const titleStart = linkEnd > linkStart ? linkEnd : commitment.end;
  const end = findTaskEnd(tokens, titleStart);
  if (end === titleStart || NEGATIONS.hasWord(tokens[titleStart])) return undefined;

  const words = tokens.slice(titleStart, end);
  const kinds = [TASK_PHRASES, CLAUSE_FINAL_TASK_VERBS, TASK_VERBS].map((table) => table.matchAll(words)[0]?.value);
  return { kind: kinds.find(Boolean) ?? 'other', start: findLeadStart(tokens, index), titleStart, end };
}

function readNounTask({ tokens }: Note, index: number): TaskClause | undefined {
  const noun = isBoundary(tokens[index - 1]) ? TASK_NOUNS.matchAt(tokens, index) : undefined;
  if (!noun || !FUTURE_MARKERS.hasWord(tokens[noun.end])) return undefined;
  const end = skipDate(tokens, noun.end);
  return end > noun.end && isBoundary(tokens[end])
    ? { kind: noun.value, start: index, titleStart: index, end }
    : undefined;
}

function refineKind({ tokens }: Note, clause: TaskClause): TaskClause {
  const object = TASK_OBJECTS.matchAll(tokens.slice(clause.titleStart, clause.end))[0];
  return clause.kind === 'other' && object ? { ...clause, kind: object.value } : clause;
}

/** Returns the clauses that state something the owner has to do, in the order of the text. */
export function findTaskClauses(note: Note, name: Span | undefined): TaskClause[] {
  const clauses: TaskClause[] = [];
  for (let index = 0; index < note.tokens.length; index += 1) {
    const clause =
      readCommitmentTask(note, index) ??
      readLeadingVerbTask(note, index, name) ??
      readFinalVerbTask(note, index) ??
      readNounTask(note, index);
    if (!clause) continue;
    clauses.push({ ...refineKind(note, clause), start: findDetachedDateStart(note.tokens, clause.start) });
    index = Math.max(index, clause.end - 1);
  }
  return clauses;
}
