import { LIMITS } from '../../../core/fields';
import type { InterpretMessageInput, InterpretMessageOutput } from '../schemas';
import { findBirthdayClause } from './extraction/birthday';
import { splitClauses } from './extraction/clauses';
import { findName } from './extraction/name';
import { parseNote } from './extraction/note';
import { findTaskClauses } from './extraction/task';
import {
  isBoundary,
  isCapitalized,
  skipTokens,
  skipTokensBackward,
  sliceText,
  type Token,
  tokenizeText,
} from './text/tokens';
import { CITIES } from './vocabulary/cities';
import { AUXILIARIES } from './vocabulary/grammar';
import {
  FOLLOW_UP_OPENERS,
  LOCATION_PREPOSITIONS,
  MEETING_CUES,
  OWNER_SUBJECTS,
  POLITE_OPENERS,
  QUESTION_FRAMES,
  QUESTION_OPENERS,
  SAVE_COMMAND_LINKS,
  SAVE_COMMANDS,
  SEEKER_CUES,
  THIRD_PARTY_SUBJECTS,
} from './vocabulary/messageCues';

const MAX_FOLLOW_UP_LENGTH = 5;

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

function trimPunctuation(tokens: Token[]): Token[] {
  return tokens.slice(0, skipTokensBackward(tokens, tokens.length, isBoundary));
}

/** A location replaces the previous question's location; anything else replaces its subject. */
function mergeFollowUp(text: string, tokens: Token[], previousQuestion: string): string | undefined {
  const start = FOLLOW_UP_OPENERS.matchAt(tokens, 0)?.end ?? 0;
  const addition = trimPunctuation(tokens.slice(start));
  const isLocation = LOCATION_PREPOSITIONS.hasWord(addition[0]);
  if ((start === 0 && !isLocation) || addition.length === 0 || addition.length > MAX_FOLLOW_UP_LENGTH) return undefined;
  if (THIRD_PARTY_SUBJECTS.hasWord(addition[0])) return undefined;

  const previous = trimPunctuation(tokenizeText(previousQuestion));
  const locationStart = findLocationStart(previous);
  const frameEnd = Math.min(QUESTION_FRAMES.skipPhrases(previous, 0), locationStart);
  const keptLocation = findLocationStart(addition) < addition.length ? [] : previous.slice(locationStart);
  const parts = [
    sliceText(previousQuestion, previous.slice(0, isLocation ? locationStart : frameEnd)),
    sliceText(text, addition),
    sliceText(previousQuestion, isLocation ? [] : keptLocation),
  ];
  const question = `${parts.filter(Boolean).join(' ')}?`;
  return question.length <= LIMITS.textLength ? question : undefined;
}

/** Returns the index of a closing "in Berlin", or the token count when there is none. */
function findLocationStart(tokens: Token[]): number {
  const index = tokens.findLastIndex((token) => LOCATION_PREPOSITIONS.hasWord(token));
  const place = index < 0 ? undefined : CITIES.matchAt(tokens, index + 1);
  const isUnknownPlace = index >= 0 && index === tokens.length - 2 && isCapitalized(tokens[index + 1]);
  return place?.end === tokens.length || isUnknownPlace ? index : tokens.length;
}

/** "Who needs a designer?" asks for seekers; "I need a designer, who can help?" does not. */
function getNeedKind(question: string): InterpretMessageOutput['needKind'] {
  const tokens = tokenizeText(question);
  const subjectIndex = tokens.findIndex((token) => THIRD_PARTY_SUBJECTS.hasWord(token));
  const cue = SEEKER_CUES.matchAll(tokens)[0];
  if (!cue || subjectIndex < 0 || cue.start < subjectIndex) return 'offer';
  const cueSubject = tokens.slice(0, cue.start).findLast((token) => !AUXILIARIES.hasWord(token));
  return OWNER_SUBJECTS.hasWord(cueSubject) ? 'offer' : 'seek';
}

export function interpretMessage({ text, previousQuestion }: InterpretMessageInput): InterpretMessageOutput {
  const tokens = tokenizeText(text);
  const textToSave = findTextToSave(text, tokens);
  if (textToSave) return { intent: 'save', question: textToSave, needKind: 'offer', searchTerms: [] };

  const question = (previousQuestion && mergeFollowUp(text, tokens, previousQuestion)) ?? text;
  return { intent: 'search', question, needKind: getNeedKind(question), searchTerms: [] };
}
