import { skipDate } from '../text/dates';
import { isBoundary, skipTokens, skipTokensBackward, type Token } from '../text/tokens';
import { CLAUSE_CUES } from '../vocabulary/clauseCues';
import { DATE_CONNECTORS } from '../vocabulary/dates';
import { AUXILIARIES, NEGATIONS, OBJECT_PRONOUNS } from '../vocabulary/grammar';
import { CUES_AFTER_NAME } from '../vocabulary/nameCues';
import { CLAUSE_FINAL_TASK_VERBS, CONTACT_PROMISES, GERMAN_MODALS } from '../vocabulary/taskCues';
import { hasContactSubject, isDoneToOwner } from './instructions';
import type { Note, Span } from './note';
import { MAX_TASK_LENGTH, skipTrailingDate, type TaskClause } from './taskBounds';

const VERB_TABLES = [AUXILIARIES, CLAUSE_CUES, CLAUSE_FINAL_TASK_VERBS, CUES_AFTER_NAME, GERMAN_MODALS];

/** True for a word of the clause before a German instruction: its verb, or the end of "Ida getroffen". */
function precedesInstruction(tokens: Token[], index: number): boolean {
  const token = tokens[index];
  const isObject = OBJECT_PRONOUNS.hasWord(token) || CLAUSE_CUES.matchAt(tokens, index)?.value === 'family';
  if (isObject || DATE_CONNECTORS.hasWord(token)) return false;
  return isBoundary(token) || VERB_TABLES.some((table) => table.matchAt(tokens, index));
}

/** In unpunctuated text, a German instruction begins at its date or pronoun: "sucht ein Büro | morgen anrufen". */
export function readFinalVerbTask({ tokens }: Note, index: number, name: Span | undefined): TaskClause | undefined {
  const verb = CLAUSE_FINAL_TASK_VERBS.matchAt(tokens, index);
  if (!verb || NEGATIONS.hasWord(tokens[index - 1])) return undefined;

  const clauseStart = skipTokensBackward(tokens, index, (_token, next) => {
    return index - next < MAX_TASK_LENGTH && !precedesInstruction(tokens, next);
  });
  const hasModal = GERMAN_MODALS.hasWord(tokens[clauseStart - 1]);
  const isContactsPromise = CONTACT_PROMISES.matchBefore(tokens, clauseStart - 1) !== undefined;
  if (isContactsPromise || (hasModal && hasContactSubject(tokens, clauseStart - 1, name))) return undefined;

  const start =
    hasModal || isBoundary(tokens[clauseStart - 1])
      ? clauseStart
      : skipTokens(tokens, clauseStart, (token, next) => {
          return next < index && skipDate(tokens, next) === next && !OBJECT_PRONOUNS.hasWord(token);
        });
  const isContactsVerb = verb.value === 'other' && start === index && start > clauseStart;
  if (isContactsVerb || isDoneToOwner(tokens.slice(clauseStart, verb.end))) return undefined;
  return { kind: verb.value, start, titleStart: start, end: skipTrailingDate(tokens, verb.end) };
}
