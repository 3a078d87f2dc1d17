import type { TaskKind } from '../../schemas';
import { isDateToken } from '../text/dates';
import type { PhraseMatch } from '../text/PhraseTable';
import { isBoundary, isSentenceEnd, skipTokensBackward, type Token } from '../text/tokens';
import { CLAUSE_CUES } from '../vocabulary/clauseCues';
import {
  AUXILIARIES,
  CONJUNCTIONS,
  DETERMINERS,
  DISCOURSE_WORDS,
  NEGATIONS,
  OBJECT_PRONOUNS,
  OWNER_OBJECTS,
} from '../vocabulary/grammar';
import { MEETING_NOUN_LINKS } from '../vocabulary/links';
import { OWNER_SUBJECTS } from '../vocabulary/messageCues';
import { CUES_BEFORE_NAME } from '../vocabulary/nameCues';
import { ROLE_ADJECTIVES } from '../vocabulary/professions';
import { CONTACT_STAFF, FUTURE_MODALS, REFLEXIVE_TASK_VERBS } from '../vocabulary/taskCues';
import { isInSpan, type Span } from './note';
import { MAX_TASK_LENGTH } from './taskBounds';
import { isFunctionWord } from './words';

const MAX_AUXILIARY_COUNT = 2;
const MAX_OBJECT_DISTANCE = 4;

export function isDoneToOwner(words: Token[]): boolean {
  return words.some((word) => OWNER_OBJECTS.hasWord(word)) && !words.some((word) => REFLEXIVE_TASK_VERBS.hasWord(word));
}

/** True after "she", "her team" and the name, except in "met Ida", where the name is an object. */
function endsContactSubject(tokens: Token[], end: number, name: Span | undefined): boolean {
  if (name?.end === end) return CUES_BEFORE_NAME.matchBefore(tokens, name.start)?.value !== 'contact';
  const isContactsStaff = CONTACT_STAFF.matchBefore(tokens, end) !== undefined;
  return isContactsStaff || CLAUSE_CUES.matchBefore(tokens, end)?.value === 'contactSubject';
}

/** True where a verb shares an earlier subject: "she is a potter and | will call", "Ida, a potter, | will call". */
function sharesSubject(tokens: Token[], index: number, name: Span | undefined): boolean {
  const endsApposition =
    name !== undefined && name.end < index - 1 && [name.end, index - 1].every((comma) => tokens[comma]?.key === ',');
  const hasContactObject = tokens
    .slice(index, index + MAX_OBJECT_DISTANCE)
    .some((token) => OBJECT_PRONOUNS.hasWord(token));
  return (endsApposition || CONJUNCTIONS.hasWord(tokens[index - 1])) && !hasContactObject;
}

/** True when the contact is the subject of the verb at `verbIndex`. */
export function hasContactSubject(tokens: Token[], verbIndex: number, name: Span | undefined): boolean {
  const index = skipTokensBackward(tokens, verbIndex, (token) => DISCOURSE_WORDS.hasWord(token));
  if (!sharesSubject(tokens, index, name)) return endsContactSubject(tokens, index, name);

  const subjectEnd = skipTokensBackward(tokens, index, (token, next) => {
    const isSubject = OWNER_SUBJECTS.hasWord(token) || endsContactSubject(tokens, next + 1, name);
    return index - next < MAX_TASK_LENGTH && !isSubject && !isSentenceEnd(token);
  });
  return endsContactSubject(tokens, subjectEnd, name);
}

/** True for "she will call", "wants to book", "no need to follow up" and "will send me". */
export function isNotOwnersAction(tokens: Token[], verb: Span, leadStart: number, name: Span | undefined): boolean {
  const subjectEnd = skipTokensBackward(tokens, leadStart, (token, index) => {
    return leadStart - index <= MAX_AUXILIARY_COUNT && AUXILIARIES.hasWord(token);
  });
  const cueBefore = CLAUSE_CUES.matchBefore(tokens, subjectEnd)?.value ?? '';
  const hasNamedSubject = name?.end === subjectEnd && subjectEnd < leadStart;
  const isContactsPlan = FUTURE_MODALS.hasWord(tokens[leadStart]) && hasContactSubject(tokens, leadStart, name);
  const previous = tokens[leadStart - 1];
  if (hasNamedSubject || isContactsPlan || ['contactSubject', 'seek', 'offer'].includes(cueBefore)) return true;
  return previous?.key === 'to' || NEGATIONS.hasWord(previous) || isDoneToOwner(tokens.slice(verb.start, verb.end + 1));
}

/** True for "a call", "call with Tom", "phone: 0171…" and "email is…". */
export function isNoun(tokens: Token[], verb: Span): boolean {
  const next = tokens[verb.end];
  // In "der schick ich die Adresse", "der" is the recipient and not an article.
  if (next?.key === 'ich') return false;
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
  // German names the owner after the verb: "dem schick ich die Adresse".
  const hasPerson = next?.key === 'ich' || OBJECT_PRONOUNS.hasWord(next) || isInSpan(name, verb.end);
  const hasDate = tokens.slice(task.start, task.end).some(isDateToken);
  const isSpecific = verb.value !== 'other';
  const previous = tokens[task.start - 1];

  if (isBoundary(previous))
    return isSpecific || hasPerson || hasDate || isFunctionWord(next) || task.start < verb.start;
  if (previous?.key === 'ich') return hasPerson || hasDate;
  if (CONJUNCTIONS.hasWord(previous) && !isSpecific) return hasPerson && hasDate;
  return hasPerson || (hasDate && (isSpecific || DETERMINERS.hasWord(next)));
}
