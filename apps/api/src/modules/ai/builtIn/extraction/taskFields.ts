import type { ExtractCaptureInput, ExtractCaptureOutput } from '../../schemas';
import { findDeadlineIndex, isNumberToken, parseDueDate, skipDate } from '../text/dates';
import { isSentenceEnd, isWord } from '../text/tokens';
import { DATE_REFERENCES, DEADLINE_WORDS } from '../vocabulary/dates';
import { isInSpan, type Note, type Span } from './note';
import type { TaskClause } from './taskBounds';
import { buildTitle } from './taskTitle';
import { isFunctionWord } from './words';

type Task = NonNullable<ExtractCaptureOutput['task']>;

interface DateSpan extends Span {
  date: string;
}

const MAX_TASK_COUNT = 3;
/** In tokens, how far from its task a due date may stand. */
const MAX_DATE_DISTANCE = 10;

/** A name may read as a date: "call April". */
function parseSpanDate(
  { tokens }: Note,
  span: Span,
  name: Span | undefined,
  input: ExtractCaptureInput,
): string | undefined {
  const dateTokens = tokens.filter((_token, index) => isInSpan(span, index) && !isInSpan(name, index));
  return parseDueDate(dateTokens, input.capturedAt, input.timeZone);
}

/** Returns each date expression in `range` with the date that it names. */
function findDateSpans(note: Note, range: Span, name: Span | undefined, input: ExtractCaptureInput): DateSpan[] {
  const tokens = note.tokens.slice(0, range.end);
  const spans: DateSpan[] = [];
  for (let start = range.start; start < range.end; start += 1) {
    const end = isInSpan(name, start) ? start : skipDate(tokens, start);
    // In "for demo day by Friday", the date begins at "by".
    if (findDeadlineIndex(tokens.slice(start, end)) > 0) continue;
    const date = end > start ? parseSpanDate(note, { start, end }, name, input) : undefined;
    if (!date) continue;
    // The number in "tomorrow two samples" counts the next word.
    const precedesNoun = isNumberToken(tokens[end - 1]) && isWord(tokens[end]) && !isFunctionWord(tokens[end]);
    const isCount = precedesNoun && parseSpanDate(note, { start, end: end - 1 }, name, input) === date;
    spans.push({ start, end: isCount ? end - 1 : end, date });
    start = end - 1;
  }
  return spans;
}

/** In "she is back on Monday, call her then" and "if I hear nothing by Friday, call her", the date precedes the task. */
function findPrecedingDate(
  note: Note,
  clause: TaskClause,
  name: Span | undefined,
  input: ExtractCaptureInput,
): string | undefined {
  const { tokens } = note;
  const range = { start: Math.max(0, clause.start - MAX_DATE_DISTANCE), end: clause.start };
  const span = findDateSpans(note, range, name, input).at(-1);
  if (!span) return undefined;
  const isReferenced = DATE_REFERENCES.matchAll(tokens.slice(clause.start, clause.end)).length > 0;
  const isDeadline =
    DEADLINE_WORDS.hasWord(tokens[span.start]) && !tokens.slice(span.end, clause.start).some(isSentenceEnd);
  return isReferenced || isDeadline ? span.date : undefined;
}

/** In "send her the rates. She needs them by Friday", the deadline follows the task. */
function findFollowingDeadline(note: Note, clause: TaskClause, input: ExtractCaptureInput): string | undefined {
  const words = note.tokens.slice(clause.end, clause.end + MAX_DATE_DISTANCE);
  const hasDeadline = words.some((word) => DEADLINE_WORDS.hasWord(word));
  return hasDeadline ? parseDueDate(words, input.capturedAt, input.timeZone) : undefined;
}

function buildTask(note: Note, clause: TaskClause, name: Span | undefined, input: ExtractCaptureInput): Task {
  const dueAt =
    parseSpanDate(note, clause, name, input) ??
    findPrecedingDate(note, clause, name, input) ??
    findFollowingDeadline(note, clause, input);
  const references = DATE_REFERENCES.matchAll(note.tokens);
  const dueDateSpans = findDateSpans(note, clause, name, input).filter(
    ({ date, end }) => date === dueAt && note.tokens[end]?.key !== "'s",
  );
  return {
    kind: clause.kind,
    title: buildTitle(note, clause, [...dueDateSpans, ...references], name, input.locale),
    dueAt,
  };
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
