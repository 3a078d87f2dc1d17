import { skipDate } from '../text/dates';
import { isBoundary, skipTokens, type Token } from '../text/tokens';
import { CLAUSE_CUES } from '../vocabulary/clauseCues';
import { DATE_CONNECTORS } from '../vocabulary/dates';
import { AUXILIARIES, DETERMINERS, NEGATIONS } from '../vocabulary/grammar';
import { COMMITMENT_LINKS } from '../vocabulary/links';
import {
  COMMITMENTS,
  FUTURE_MARKERS,
  OBLIGATIONS,
  PROMISES,
  TASK_NOUNS,
  TASK_PHRASES,
  TASK_VERBS,
} from '../vocabulary/taskCues';
import { readFinalVerbTask } from './finalVerbTask';
import { hasContactSubject, isDoneToOwner, isInstruction, isNotOwnersAction, isNoun } from './instructions';
import { isInSpan, type Note, type Span } from './note';
import { findDetachedDateStart, findLeadStart, findTaskEnd, type TaskClause } from './taskBounds';
import { getCommitmentKind, getTaskKind } from './taskKind';

const MAX_NOUN_MODIFIER_COUNT = 1;

/** In "promised Ida I'd call", the task is the verb after "I". */
function introducesTask(words: Token[]): boolean {
  return words[0]?.key === 'promised' && words.some(({ key }) => key === 'i');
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
  if (introducesTask(tokens.slice(index, task.end))) return undefined;
  return phrase || (!isNoun(tokens, verb) && isInstruction(tokens, verb, task, name)) ? task : undefined;
}

function readCommitmentTask({ tokens }: Note, index: number, name: Span | undefined): TaskClause | undefined {
  const commitment = COMMITMENTS.matchAt(tokens, index) ?? PROMISES.matchAt(tokens, index);
  if (!commitment || (PROMISES.matchAt(tokens, index) && hasContactSubject(tokens, index, name))) return undefined;

  // German sets the instruction off by a comma: "Erinnere mich morgen daran, Lena anzurufen".
  const linkStart = skipDate(tokens, commitment.end);
  const linkEnd = skipTokens(tokens, linkStart, (token) => token.key === ',' || COMMITMENT_LINKS.hasWord(token));
  const titleStart = linkEnd > linkStart ? linkEnd : commitment.end;
  const end = findTaskEnd(tokens, titleStart);
  if (end === titleStart || NEGATIONS.hasWord(tokens[titleStart])) return undefined;

  const kind = getCommitmentKind(tokens, { start: titleStart, end }, name);
  return { kind, start: findLeadStart(tokens, index), titleStart, end };
}

/** Shorthand states a task by a noun and a future date, without a verb: "deck by Friday", "Angebot bis 22.1. raus". */
function readNounTask({ tokens }: Note, start: number): TaskClause | undefined {
  if (!isBoundary(tokens[start - 1])) return undefined;
  const end = skipTokens(tokens, start, (token) => !isBoundary(token));
  const words = tokens.slice(start, end);
  const noun = TASK_NOUNS.matchAll(words)[0];
  if (!noun || noun.start > MAX_NOUN_MODIFIER_COUNT || DETERMINERS.hasWord(words[0])) return undefined;

  const isStatement =
    CLAUSE_CUES.matchAll(words).length > 0 ||
    words.some((word) => AUXILIARIES.hasWord(word) && !DATE_CONNECTORS.hasWord(word));
  const hasFutureDate = words.some((word, index) => FUTURE_MARKERS.hasWord(word) && skipDate(words, index) > index);
  const isNegated = words.some((word) => NEGATIONS.hasWord(word));
  return hasFutureDate && !isStatement && !isNegated && !isDoneToOwner(words)
    ? { kind: noun.value, start, titleStart: start, end }
    : undefined;
}

function findVerbTasks(note: Note, name: Span | undefined): TaskClause[] {
  const clauses: TaskClause[] = [];
  for (let index = 0; index < note.tokens.length; index += 1) {
    const clause =
      readCommitmentTask(note, index, name) ??
      readLeadingVerbTask(note, index, name) ??
      readFinalVerbTask(note, index, name);
    if (!clause) continue;
    const kind = getTaskKind(note.tokens.slice(clause.start, clause.end), clause.kind);
    clauses.push({ ...clause, kind, start: findDetachedDateStart(note.tokens, clause.start) });
    index = Math.max(index, clause.end - 1);
  }
  return clauses;
}

/** Returns the clauses that state something the owner has to do, in the order of the text. */
export function findTaskClauses(note: Note, name: Span | undefined): TaskClause[] {
  const verbTasks = findVerbTasks(note, name);
  return verbTasks.length > 0 ? verbTasks : note.tokens.flatMap((_token, index) => readNounTask(note, index) ?? []);
}
