import type { ExtractCaptureInput, ExtractCaptureOutput } from '../../schemas';
import type { Note, Span } from './note';
import type { TaskClause } from './taskBounds';
import { type DateContext, findDueDate, findDueDateSpans } from './taskDates';
import { buildTitle } from './taskTitle';

type Task = NonNullable<ExtractCaptureOutput['task']>;

const MAX_TASK_COUNT = 3;

function buildTask(note: Note, clause: TaskClause, name: Span | undefined, input: ExtractCaptureInput): Task {
  const context: DateContext = { tokens: note.tokens, name, capturedAt: input.capturedAt, timeZone: input.timeZone };
  const dueAt = findDueDate(context, clause);
  const title = buildTitle(note, clause, findDueDateSpans(context, clause, dueAt), name, input.locale);
  return { kind: clause.kind, title, dueAt };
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
