import type { TaskKind } from '../../schemas';
import { isDateToken } from '../text/dates';
import { skipTokens, type Token } from '../text/tokens';
import { DETERMINERS } from '../vocabulary/grammar';
import {
  CLAUSE_FINAL_TASK_VERBS,
  DOCUMENTS,
  TASK_NOUNS,
  TASK_OBJECTS,
  TASK_PHRASES,
  TASK_VERBS,
  TRANSFER_VERBS,
} from '../vocabulary/taskCues';
import { THING_PRONOUNS, TOPIC_LINKS } from '../vocabulary/taskTitles';
import { isInSpan, type Span } from './note';
import { isFunctionWord } from './words';

/** True for "get the contract to him" and "get it to her", but not for "get a quote from him". */
function isTransfer(words: Token[]): boolean {
  const verbIndex = words.findIndex((word) => TRANSFER_VERBS.hasWord(word));
  if (verbIndex < 0 || words.some((word) => word.key === 'from')) return false;

  const objectEnd = skipTokens(words, verbIndex + 1, (word) => !TOPIC_LINKS.hasWord(word));
  const objects = words.slice(verbIndex + 1, objectEnd);
  const isPassedOn = THING_PRONOUNS.hasWord(objects[0]) && objects.some((word) => word.key === 'to');
  return isPassedOn || DOCUMENTS.matchAll(objects).length > 0;
}

/** The object decides the kind of a general verb. `verbKind` is the kind that the verb has by itself. */
export function getTaskKind(words: Token[], verbKind: TaskKind): TaskKind {
  if (verbKind === 'call' || verbKind === 'send') return verbKind;
  const phrase = TASK_PHRASES.matchAll(words)[0];
  if (phrase) return phrase.value;
  return isTransfer(words) ? 'send' : (TASK_OBJECTS.matchAll(words)[0]?.value ?? verbKind);
}

/** Takes the kind from the verb, or else from the noun. "Remind me about Ida tomorrow" has neither and is a follow-up. */
export function getCommitmentKind(tokens: Token[], span: Span, name: Span | undefined): TaskKind {
  const words = tokens.slice(span.start, span.end);
  const verb = [TASK_PHRASES, CLAUSE_FINAL_TASK_VERBS, TASK_VERBS].flatMap((table) => table.matchAll(words))[0];
  const noun = TASK_NOUNS.matchAt(words, DETERMINERS.skipPhrases(words, 0));
  const namesOnlyPerson = words.every(
    (word, offset) => isInSpan(name, span.start + offset) || isFunctionWord(word) || isDateToken(word),
  );
  return verb?.value ?? noun?.value ?? (name && isInSpan(span, name.start) && namesOnlyPerson ? 'followUp' : 'other');
}
