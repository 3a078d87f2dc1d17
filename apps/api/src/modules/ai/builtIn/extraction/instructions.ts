import type { TaskKind } from '../../schemas';
import { isDateToken } from '../text/dates';
import type { PhraseMatch } from '../text/PhraseTable';
import { isBoundary, skipTokensBackward, type Token } from '../text/tokens';
import { CLAUSE_CUES } from '../vocabulary/clauseCues';
import {
  AUXILIARIES,
  CONJUNCTIONS,
  DETERMINERS,
  NEGATIONS,
  OBJECT_PRONOUNS,
  OWNER_OBJECTS,
} from '../vocabulary/grammar';
import { MEETING_NOUN_LINKS } from '../vocabulary/links';
import { ROLE_ADJECTIVES } from '../vocabulary/professions';
import { REFLEXIVE_TASK_VERBS } from '../vocabulary/taskCues';
import { isInSpan, type Span } from './note';
import { isFunctionWord } from './words';

export function isDoneToOwner(words: Token[]): boolean {
  return words.some((word) => OWNER_OBJECTS.hasWord(word)) && !words.some((word) => REFLEXIVE_TASK_VERBS.hasWord(word));
}

/** True for "she will call", "wants to book", "no need to follow up" and "will send me". */
export function isNotOwnersAction(tokens: Token[], verb: Span, leadStart: number, name: Span | undefined): boolean {
  const subjectEnd = skipTokensBackward(tokens, leadStart, (token, index) => {
    return leadStart - index <= 2 && AUXILIARIES.hasWord(token);
  });
  const cueBefore = CLAUSE_CUES.matchBefore(tokens, subjectEnd)?.value ?? '';
  const hasNamedSubject = name?.end === subjectEnd && (subjectEnd < leadStart || tokens[leadStart]?.key === 'will');
  const previous = tokens[leadStart - 1];
  if (hasNamedSubject || ['contactSubject', 'seek', 'offer'].includes(cueBefore)) return true;
  return previous?.key === 'to' || NEGATIONS.hasWord(previous) || isDoneToOwner(tokens.slice(verb.start, verb.end + 1));
}

/** True for "a call", "call with Tom", "phone: 0171…" and "email is…". */
export function isNoun(tokens: Token[], verb: Span): boolean {
  const next = tokens[verb.end];
  const isLabel = /^(?:\+|\d{3,}|.+@.+)$/.test(tokens[next?.key === ':' ? verb.end + 1 : verb.end]?.key ?? '');
  const isMeeting = verb.end - verb.start === 1 && MEETING_NOUN_LINKS.hasWord(next);
  const isModified = [DETERMINERS, ROLE_ADJECTIVES].some((table) => table.hasWord(tokens[verb.start - 1]));
  return isLabel || isMeeting || isModified || AUXILIARIES.hasWord(next);
}

/** The less specific the verb and its position, the more it needs a person or a date to be an instruction. */
export function isInstruction(
  tokens: Token[],
  verb: PhraseMatch<TaskKind>,
  task: Span,
  name: Span | undefined,
): boolean {
  const next = tokens[verb.end];
  const hasPerson = OBJECT_PRONOUNS.hasWord(next) || isInSpan(name, verb.end);
  const hasDate = tokens.slice(task.start, task.end).some(isDateToken);
  const isSpecific = verb.value !== 'other';
  const previous = tokens[task.start - 1];

  if (isBoundary(previous))
    return isSpecific || hasPerson || hasDate || isFunctionWord(next) || task.start < verb.start;
  if (CONJUNCTIONS.hasWord(previous) && !isSpecific) return hasPerson && hasDate;
  return hasPerson || (hasDate && (isSpecific || DETERMINERS.hasWord(next)));
}
