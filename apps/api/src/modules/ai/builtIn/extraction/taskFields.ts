import type { ExtractCaptureInput, ExtractCaptureOutput } from '../../schemas';
import { parseDueDate, skipDate } from '../text/dates';
import { isBoundary, skipTokens, skipTokensBackward } from '../text/tokens';
import { getSpanLine, isInSpan, type Note, type Span } from './note';
import type { TaskClause } from './task';

type Task = NonNullable<ExtractCaptureOutput['task']>;

const MAX_TASK_COUNT = 3;

/** A date at either end of a title would repeat the due date, and "tomorrow" would be wrong a day later. */
function trimDates({ tokens }: Note, title: Span, name: Span | undefined): Span {
  const getDateEnd = (index: number): number => (isInSpan(name, index) ? index : skipDate(tokens, index));
  const start = getDateEnd(title.start);
  const dateStart = skipTokens(tokens, start, (_token, index) => index < title.end && getDateEnd(index) < title.end);
  const end = skipTokensBackward(tokens, dateStart, isBoundary);
  return start < end ? { start, end } : title;
}

function buildTask(note: Note, clause: TaskClause, name: Span | undefined, input: ExtractCaptureInput): Task {
  // A name may read as a date: "call April".
  const dateTokens = note.tokens.filter((_token, index) => isInSpan(clause, index) && !isInSpan(name, index));
  const dueAt = parseDueDate(dateTokens, input.capturedAt, input.timeZone);
  const titleSpan = { start: clause.titleStart, end: clause.end };
  const title = getSpanLine(note, dueAt ? trimDates(note, titleSpan, name) : titleSpan);
  return { kind: clause.kind, title: title.replace(/^[a-zäöü]/, (letter) => letter.toUpperCase()), dueAt };
}

/** A capture holds one task: the first that has a due date, or else the first. */
export function selectTask(
  note: Note,
  clauses: TaskClause[],
  name: Span | undefined,
  input: ExtractCaptureInput,
): Task | undefined {
  const tasks = clauses
    .slice(0, MAX_TASK_COUNT)
    .map((clause) => buildTask(note, clause, name, input))
    .filter((task) => task.title !== '');
  return tasks.find((task) => task.dueAt) ?? tasks[0];
}
