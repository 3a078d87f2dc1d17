import type { ExtractCaptureInput } from '../../schemas';
import { findDeadlineIndex, isNumberToken, parseDueDate, skipDate } from '../text/dates';
import { isSentenceEnd, isWord, type Token } from '../text/tokens';
import { DATE_REFERENCES, DEADLINE_WORDS, TASK_DEADLINE_CUES } from '../vocabulary/dates';
import { isInSpan, type Span } from './note';
import { isFunctionWord } from './words';

export interface DateContext extends Pick<ExtractCaptureInput, 'capturedAt' | 'timeZone'> {
  tokens: Token[];
  /** Excluded from dates, since a name may read as one: "call April". */
  name: Span | undefined;
}

interface DateSpan extends Span {
  date: string;
}

/** In tokens, how far from its task a due date may stand. */
const MAX_DATE_DISTANCE = 10;

function parseSpanDate({ tokens, name, capturedAt, timeZone }: DateContext, span: Span): string | undefined {
  const dateTokens = tokens.filter((_token, index) => isInSpan(span, index) && !isInSpan(name, index));
  return parseDueDate(dateTokens, capturedAt, timeZone);
}

/** Returns each date expression in `range` with the date that it names. */
function findDateSpans(context: DateContext, range: Span): DateSpan[] {
  const tokens = context.tokens.slice(0, range.end);
  const spans: DateSpan[] = [];
  for (let start = range.start; start < range.end; start += 1) {
    const end = isInSpan(context.name, start) ? start : skipDate(tokens, start);
    // In "for demo day by Friday", the date begins at "by".
    if (end === start || findDeadlineIndex(tokens.slice(start, end)) > 0) continue;
    const date = parseSpanDate(context, { start, end });
    if (!date) continue;
    // The number in "tomorrow two samples" counts the next word.
    const precedesNoun = isNumberToken(tokens[end - 1]) && isWord(tokens[end]) && !isFunctionWord(tokens[end]);
    const isCount = precedesNoun && parseSpanDate(context, { start, end: end - 1 }) === date;
    spans.push({ start, end: isCount ? end - 1 : end, date });
    start = end - 1;
  }
  return spans;
}

/** "She is back on Monday, call her then" and "If I hear nothing by Friday, call her" */
function findPrecedingDate(context: DateContext, task: Span): string | undefined {
  const { tokens } = context;
  const span = findDateSpans(context, { start: Math.max(0, task.start - MAX_DATE_DISTANCE), end: task.start }).at(-1);
  if (!span) return undefined;
  const isReferenced = DATE_REFERENCES.matchAll(tokens.slice(task.start, task.end)).length > 0;
  const isSameSentence = !tokens.slice(span.end, task.start).some(isSentenceEnd);
  return isReferenced || (isSameSentence && DEADLINE_WORDS.hasWord(tokens[span.start])) ? span.date : undefined;
}

/** "Send her the rates. She needs them by Friday" */
function findFollowingDeadline(context: DateContext, task: Span): string | undefined {
  const span = { start: task.end, end: task.end + MAX_DATE_DISTANCE };
  const hasCue = TASK_DEADLINE_CUES.matchAll(context.tokens.slice(span.start, span.end)).length > 0;
  return hasCue ? parseSpanDate(context, span) : undefined;
}

export function findDueDate(context: DateContext, task: Span): string | undefined {
  return parseSpanDate(context, task) ?? findPrecedingDate(context, task) ?? findFollowingDeadline(context, task);
}

/** Returns the words that state `dueDate`. In "Friday's lunch", the date describes a noun instead. */
export function findDueDateSpans(context: DateContext, task: Span, dueDate: string | undefined): Span[] {
  const { tokens } = context;
  const spans = findDateSpans(context, task).filter(({ date, end }) => date === dueDate && tokens[end]?.key !== "'s");
  return [...spans, ...DATE_REFERENCES.matchAll(tokens)];
}
