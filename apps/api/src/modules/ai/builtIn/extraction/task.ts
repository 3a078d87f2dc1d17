import type { TaskKind } from '../../schemas';
import { isDateToken, skipDate } from '../text/dates';
import type { PhraseMatch } from '../text/PhraseTable';
import { isBoundary, isSentenceEnd, skipTokens, skipTokensBackward, type Token } from '../text/tokens';
import { CLAUSE_CUES } from '../vocabulary/clauseCues';
import { BIRTHDAY_CUES, DATE_CONNECTORS } from '../vocabulary/dates';
import { CONJUNCTIONS, DETERMINERS, DISCOURSE_WORDS, NEGATIONS, OBJECT_PRONOUNS } from '../vocabulary/grammar';
import { CLAUSE_FINAL_TASK_VERBS, COMMITMENTS, OBLIGATIONS, TASK_PHRASES, TASK_VERBS } from '../vocabulary/taskCues';
import { isInSpan, type Note, type Span } from './note';

export interface TaskClause extends Span {
  kind: TaskKind;
  /** Where the title begins: after "remind me to" or "I should". */
  titleStart: number;
}

const MAX_TASK_LENGTH = 24;

function getCueKind(tokens: Token[], index: number): string | undefined {
  return CLAUSE_CUES.matchAt(tokens, index)?.value;
}

function isPadding(token: Token): boolean {
  return DISCOURSE_WORDS.hasWord(token) || DATE_CONNECTORS.hasWord(token) || isDateToken(token);
}

/** True where a statement about the contact begins. "sie" is also the object in "ich soll sie anrufen". */
function startsStatement(tokens: Token[], index: number): boolean {
  const kind = getCueKind(tokens, index);
  if (tokens[index]?.key === 'sie')
    return getCueKind(tokens, index + 1) !== undefined || tokens[index + 1]?.key === 'ist';
  const isNoun = DETERMINERS.hasWord(tokens[index - 1]);
  return kind === 'contactSubject' || (!isNoun && (kind === 'seek' || kind === 'residence'));
}

function findClauseEnd(tokens: Token[], start: number): number {
  return skipTokens(tokens, start, (token, index) => {
    if (index - start >= MAX_TASK_LENGTH || isSentenceEnd(token) || startsStatement(tokens, index)) return false;
    if (BIRTHDAY_CUES.hasWord(token) && isBoundary(tokens[index - 1])) return false;
    return !isBoundary(token) || index === start || skipDate(tokens, index + 1) > index + 1;
  });
}

function findLeadStart(tokens: Token[], end: number): number {
  return skipTokensBackward(tokens, end, (token, index) => end - index < MAX_TASK_LENGTH && isPadding(token));
}

/** "Call him", "send deck tomorrow" and "need to book a table" instruct; "a call with Tom" and "she will call" do not. */
function isInstruction({ tokens }: Note, verb: PhraseMatch<TaskKind>, name: Span | undefined): boolean {
  const next = tokens[verb.end];
  const leadStart = findLeadStart(tokens, OBLIGATIONS.matchBefore(tokens, verb.start)?.start ?? verb.start);
  const previous = tokens[leadStart - 1];
  const isPhoneNumberOrAddress = /^(?:[:+]|is|\d{3,}|.+@.+)$/.test(next?.key ?? '');
  if (next?.key === 'with' && verb.end - verb.start === 1) return false;
  if (isPhoneNumberOrAddress || DETERMINERS.hasWord(tokens[verb.start - 1])) return false;
  if (getCueKind(tokens, leadStart - 1) === 'contactSubject' || NEGATIONS.hasWord(previous)) return false;
  if (previous?.key === 'to' || ['seek', 'offer'].includes(CLAUSE_CUES.matchBefore(tokens, leadStart)?.value ?? '')) {
    return false;
  }

  const hasPersonObject = OBJECT_PRONOUNS.hasWord(next) || isInSpan(name, verb.end);
  const end = findClauseEnd(tokens, verb.end);
  const hasDate = tokens.slice(leadStart, end).some(isDateToken);
  if (isBoundary(previous)) return verb.value !== 'other' || hasPersonObject || hasDate || DETERMINERS.hasWord(next);
  if (CONJUNCTIONS.hasWord(previous) && verb.value === 'other') return hasPersonObject && hasDate;
  return hasPersonObject || (verb.value !== 'other' && hasDate);
}

function readLeadingVerbTask(note: Note, index: number, name: Span | undefined): TaskClause | undefined {
  const { tokens } = note;
  const phrase = TASK_PHRASES.matchAt(tokens, index);
  const verb = phrase ?? TASK_VERBS.matchAt(tokens, index);
  if (!verb || isInSpan(name, index) || NEGATIONS.hasWord(tokens[index - 1])) return undefined;
  if (!phrase && !isInstruction(note, verb, name)) return undefined;

  const obligationStart = OBLIGATIONS.matchBefore(tokens, index)?.start ?? index;
  const leadStart = findLeadStart(tokens, obligationStart);
  const start = isBoundary(tokens[leadStart - 1]) ? leadStart : obligationStart;
  return { kind: verb.value, start, titleStart: index, end: findClauseEnd(tokens, verb.end) };
}

/** In unpunctuated text, a German instruction begins at its date or pronoun: "sucht ein Büro | morgen anrufen". */
function readFinalVerbTask({ tokens }: Note, index: number): TaskClause | undefined {
  const verb = CLAUSE_FINAL_TASK_VERBS.matchAt(tokens, index);
  if (!verb || (DETERMINERS.hasWord(tokens[index - 1]) && !OBJECT_PRONOUNS.hasWord(tokens[index - 1])))
    return undefined;

  const clauseStart = skipTokensBackward(tokens, index, (token, tokenIndex) => {
    const isCue = getCueKind(tokens, tokenIndex) !== undefined && !OBJECT_PRONOUNS.hasWord(token);
    return index - tokenIndex < MAX_TASK_LENGTH && !isBoundary(token) && !isCue;
  });
  const end = skipDate(tokens, verb.end);
  if (isBoundary(tokens[clauseStart - 1]))
    return { kind: verb.value, start: clauseStart, titleStart: clauseStart, end };

  const start = skipTokens(
    tokens,
    clauseStart,
    (token, tokenIndex) =>
      tokenIndex < index && skipDate(tokens, tokenIndex) === tokenIndex && !OBJECT_PRONOUNS.hasWord(token),
  );
  const isContactsVerb = verb.value === 'other' && start === index;
  return isContactsVerb ? undefined : { kind: verb.value, start, titleStart: start, end };
}

function readCommitmentTask({ tokens }: Note, index: number): TaskClause | undefined {
  const commitment = COMMITMENTS.matchAt(tokens, index);
  if (!commitment) return undefined;

  // German sets the instruction off by a comma: "Erinnere mich daran, Lena anzurufen".
  const titleStart = skipTokens(tokens, commitment.end, (token) => [',', ':', 'to', 'daran'].includes(token.key));
  const end = findClauseEnd(tokens, titleStart);
  if (end === titleStart) return undefined;

  const words = tokens.slice(titleStart, end);
  const kinds = [TASK_PHRASES, CLAUSE_FINAL_TASK_VERBS, TASK_VERBS].map((table) => table.matchAll(words)[0]?.value);
  return { kind: kinds.find(Boolean) ?? 'other', start: findLeadStart(tokens, index), titleStart, end };
}

/** Returns the clauses that state something the owner has to do, in the order of the text. */
export function findTaskClauses(note: Note, name: Span | undefined): TaskClause[] {
  const clauses: TaskClause[] = [];
  for (let index = 0; index < note.tokens.length; index += 1) {
    const clause =
      readCommitmentTask(note, index) ?? readLeadingVerbTask(note, index, name) ?? readFinalVerbTask(note, index);
    if (!clause) continue;
    clauses.push(clause);
    index = Math.max(index, clause.end - 1);
  }
  return clauses;
}
