import type { InterpretMessageInput, InterpretMessageOutput } from '../schemas';
import { findBirthdayClause } from './extraction/birthday';
import { splitClauses } from './extraction/clauses';
import { findName } from './extraction/name';
import { isFirstName } from './extraction/nameCandidates';
import { type Note, parseNote, type Span } from './extraction/note';
import { findTaskClauses } from './extraction/task';
import { mergeFollowUp } from './followUp';
import { isBoundary, isCapitalized, skipTokens, type Token, tokenizeText } from './text/tokens';
import { CLAUSE_CUES } from './vocabulary/clauseCues';
import { AUXILIARIES, PREPOSITIONS } from './vocabulary/grammar';
import {
  MEETING_CUES,
  OWNER_OPENERS,
  OWNER_SUBJECTS,
  POLITE_OPENERS,
  QUESTION_OPENERS,
  REMINDER_COMMANDS,
  SAVE_COMMAND_LINKS,
  SAVE_COMMANDS,
  SEEKER_CUES,
  THIRD_PARTY_SUBJECTS,
} from './vocabulary/messageCues';

const MAX_KEYWORD_COUNT = 2;
/** "I just met…" */
const MAX_MEETING_CUE_INDEX = 2;

/** In a message, an unknown first word is no name: "Half the sockets are dead". */
function findCertainName(note: Note): Span | undefined {
  const name = findName(note);
  if (!name) return undefined;
  // In the owner's own problem, a lowercase word is no name: "Our AWS bill is huge".
  if (OWNER_OPENERS.hasWord(note.tokens[0]) && !isCapitalized(note.tokens[name.start])) return undefined;
  const next = note.tokens[name.end];
  const isMarked = note.isCased && isCapitalized(note.tokens[name.end - 1]) && name.end > 1;
  const isSubject =
    name.start === 0 && (next?.key === "'s" || CLAUSE_CUES.matchAt(note.tokens, name.end) !== undefined);
  return isFirstName(note, name.start) || isMarked || isSubject ? name : undefined;
}

/** True when the text says something about a person, as opposed to keywords or the owner's own problem. */
function isStatement(text: string): boolean {
  const note = parseNote(text);
  const name = findCertainName(note);
  const tasks = findTaskClauses(note, name);
  if (tasks.some((task) => name || task.kind !== 'other') || findBirthdayClause(note, 'UTC')) return true;

  const clauses = splitClauses(note, name, []);
  const isMeeting = MEETING_CUES.matchAll(note.tokens).some((cue) => name || cue.start <= MAX_MEETING_CUE_INDEX);
  if (!name) return isMeeting || clauses[0]?.kind === 'contactSubject';
  const hasPredicate = clauses.some((clause) => clause.kind !== 'plain' && clause.end > clause.bodyStart);
  const hasCopula = note.tokens.slice(name.end, -1).some((token) => AUXILIARIES.hasWord(token) && token.key !== "'s");
  return isMeeting || hasPredicate || hasCopula;
}

/** Returns the text to record, or undefined when the message is a search. */
function findTextToSave(text: string, tokens: Token[]): string | undefined {
  // "call center" and "record label" begin like commands.
  if (tokens.length <= MAX_KEYWORD_COUNT && !isFirstName(parseNote(text), tokens.length - 1)) return undefined;

  const start = POLITE_OPENERS.skipPhrases(tokens, 0);
  const question = QUESTION_OPENERS.matchAt(tokens, start);
  const command = SAVE_COMMANDS.matchAt(tokens, start);
  if (question && question.end >= (command?.end ?? 0)) return undefined;

  const contentStart = skipTokens(
    tokens,
    command?.end ?? start,
    (token) => isBoundary(token) || SAVE_COMMAND_LINKS.hasWord(token),
  );
  const content = tokens[contentStart];
  // "Remember to call Lena" needs its command to remain a task.
  if (command && content) return content.key === 'to' ? text : text.slice(content.start);
  const isQuestion = start === 0 && text.endsWith('?');
  const isReminder = REMINDER_COMMANDS.matchAt(tokens, start) !== undefined;
  return isReminder || (!isQuestion && isStatement(text)) ? text : undefined;
}

/** "Who needs a designer?" asks for seekers; "I need a designer" and "who helps with hiring?" do not. */
function getNeedKind(question: string): InterpretMessageOutput['needKind'] {
  const tokens = tokenizeText(question);
  const subjectIndex = tokens.findIndex((token) => THIRD_PARTY_SUBJECTS.hasWord(token));
  const cue = SEEKER_CUES.matchAll(tokens)[0];
  if (!cue || subjectIndex < 0 || cue.start < subjectIndex) return 'offer';
  const cueSubject = tokens.slice(0, cue.start).findLast((token) => !AUXILIARIES.hasWord(token));
  return OWNER_SUBJECTS.hasWord(cueSubject) || PREPOSITIONS.hasWord(cueSubject) ? 'offer' : 'seek';
}

export function interpretMessage({ text, previousQuestion }: InterpretMessageInput): InterpretMessageOutput {
  const tokens = tokenizeText(text);
  const textToSave = findTextToSave(text, tokens);
  if (textToSave) return { intent: 'save', question: textToSave, needKind: 'offer', searchTerms: [] };

  const question = (previousQuestion && mergeFollowUp(text, previousQuestion)) ?? text;
  return { intent: 'search', question, needKind: getNeedKind(question), searchTerms: [] };
}
