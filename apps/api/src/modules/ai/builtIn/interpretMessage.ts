import type { InterpretMessageInput, InterpretMessageOutput } from '../schemas';
import { findBirthdayClause } from './extraction/birthday';
import { splitClauses } from './extraction/clauses';
import { findName } from './extraction/name';
import { isFirstName } from './extraction/nameCandidates';
import { parseNote } from './extraction/note';
import { findTaskClauses } from './extraction/task';
import { mergeFollowUp } from './followUp';
import { isBoundary, skipTokens, type Token, tokenizeText } from './text/tokens';
import { AUXILIARIES, PREPOSITIONS } from './vocabulary/grammar';
import {
  MEETING_CUES,
  OWNER_SUBJECTS,
  POLITE_OPENERS,
  QUESTION_OPENERS,
  SAVE_COMMAND_LINKS,
  SAVE_COMMANDS,
  SEEKER_CUES,
  THIRD_PARTY_SUBJECTS,
} from './vocabulary/messageCues';

const MAX_KEYWORD_COUNT = 2;

/** True when the text says something about a person, as opposed to listing keywords such as "Lena Berlin". */
function isStatement(text: string): boolean {
  const note = parseNote(text);
  const name = findName(note);
  if (findTaskClauses(note, name).length > 0 || findBirthdayClause(note, 'UTC')) return true;

  const clauses = splitClauses(note, name, []);
  if (!name) return clauses[0]?.kind === 'contactSubject' || MEETING_CUES.matchAt(note.tokens, 0) !== undefined;
  const hasPredicate = clauses.some((clause) => clause.kind !== 'plain' && clause.end > clause.bodyStart);
  const hasCopula = note.tokens.slice(name.end, -1).some((token) => AUXILIARIES.hasWord(token) && token.key !== "'s");
  return hasPredicate || hasCopula || MEETING_CUES.matchAll(note.tokens).length > 0;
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
  return !isQuestion && isStatement(text) ? text : undefined;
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
