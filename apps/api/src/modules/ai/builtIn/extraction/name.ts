import { isBoundary, isCapitalized, isSentenceEnd, isWord } from '../text/tokens';
import { CITIES } from '../vocabulary/cities';
import { CLAUSE_CUES } from '../vocabulary/clauseCues';
import { FIRST_NAMES } from '../vocabulary/firstNames';
import { AUXILIARIES, DETERMINERS, INDEFINITE_ARTICLES } from '../vocabulary/grammar';
import {
  AMBIGUOUS_PARTICLES,
  CUES_AFTER_NAME,
  CUES_BEFORE_NAME,
  HONORIFICS,
  NAME_PARTICLES,
  NAME_SUFFIXES,
  NOTE_OPENERS,
} from '../vocabulary/nameCues';
import { COMPANY_SUFFIXES, VENUE_WORDS } from '../vocabulary/organizations';
import { ROLE_NOUNS } from '../vocabulary/professions';
import { TASK_PHRASES, TASK_VERBS } from '../vocabulary/taskCues';
import type { Note, Span } from './note';
import { isFunctionWord, isOrdinaryWord, isProperNoun } from './properNouns';
import { matchRoleNoun } from './roleNouns';

const MAX_CASED_PART_COUNT = 4;
const MIN_NAME_SCORE = 3;

function isFirstName({ tokens }: Note, index: number): boolean {
  const key = tokens[index]?.key.split('-')[0];
  return key !== undefined && FIRST_NAMES.hasWord({ key });
}

function isInitial({ tokens }: Note, index: number): boolean {
  return /^\p{Lu}\.$/u.test(tokens[index]?.text ?? '');
}

function canStartName(note: Note, index: number): boolean {
  const { tokens } = note;
  const token = tokens[index];
  if (!isWord(token) || HONORIFICS.hasWord(token)) return false;
  if (HONORIFICS.hasWord(tokens[index - 1]) && isProperNoun(note, index)) return true;
  // A given name that is also an ordinary word ("Will", "Jan", "May") needs a surname or a cue.
  if (isFirstName(note, index) && isOrdinaryWord(token)) {
    const isMarked = isProperNoun(note, index + 1) || CUES_BEFORE_NAME.matchBefore(tokens, index)?.value === 'contact';
    return (isMarked || index === 0) && (isCapitalized(token) || !note.isCased || !isFunctionWord(token));
  }
  if (isFirstName(note, index) || isInitial(note, index)) return true;
  return isProperNoun(note, index) && !matchRoleNoun(tokens, index) && !VENUE_WORDS.hasWord(token);
}

/** A capitalized surname may be an ordinary word or a profession: "Emma Baker", "Tom Long". */
function canContinueName(note: Note, index: number, partCount: number): boolean {
  const { tokens } = note;
  const token = tokens[index];
  if (!isWord(token) || (partCount > 1 && matchRoleNoun(tokens, index))) return false;
  if (/^\p{Lu}{2,4}$/u.test(token.text) && ROLE_NOUNS.hasWord(token)) return false;
  if (note.isCased && isCapitalized(tokens[index - 1]) === isCapitalized(token) && isCapitalized(token)) {
    const isSurname = partCount === 1 && token.key !== 'i' && !CLAUSE_CUES.hasWord(token);
    return partCount < MAX_CASED_PART_COUNT && (isSurname || isProperNoun(note, index));
  }
  const isLowercaseName = !note.isCased || !isCapitalized(tokens[index - 1]);
  const hasRoom = partCount === 1 || (partCount === 2 && isFirstName(note, index - 1) && !CITIES.hasWord(token));
  const isRole = matchRoleNoun(tokens, index) !== undefined && !startsPredicate(note, index + 1);
  return isLowercaseName && hasRoom && !isRole && isProperNoun({ ...note, isCased: false }, index);
}

function startsPredicate({ tokens }: Note, index: number): boolean {
  return AUXILIARIES.hasWord(tokens[index]) || CUES_AFTER_NAME.hasWord(tokens[index]);
}

/** Returns the index of the surname after particles such as "van der", or `index` when there is none. */
function skipParticles(note: Note, index: number, partCount: number): number {
  const surnameIndex = NAME_PARTICLES.skipPhrases(note.tokens.slice(0, index + 2), index);
  const isAmbiguous = AMBIGUOUS_PARTICLES.hasWord(note.tokens[index]);
  const isArticle = DETERMINERS.hasWord(note.tokens[index]) || DETERMINERS.hasWord(note.tokens[surnameIndex - 1]);
  if (isAmbiguous && (partCount > 1 || (isArticle && !note.isCased))) return index;
  return isProperNoun(note, surnameIndex) ? surnameIndex : index;
}

function readName(note: Note, start: number): Span {
  let end = start + 1;
  for (let partCount = 1; partCount <= MAX_CASED_PART_COUNT; partCount += 1) {
    const surnameIndex = skipParticles(note, end, partCount);
    if (NAME_SUFFIXES.hasWord(note.tokens[end])) return { start, end: end + 1 };
    if (surnameIndex === end && !canContinueName(note, end, partCount)) break;
    end = surnameIndex + 1;
  }
  return { start, end };
}

function skipTitlesBackward({ tokens }: Note, start: number): number {
  let index = start;
  while (start - index < 3 && HONORIFICS.hasWord(tokens[index - 1])) index -= 1;
  // Spoken German puts an article before a name: "mit dem Florian".
  return ['der', 'die', 'den', 'dem'].includes(tokens[index - 1]?.key ?? '') ? index - 1 : index;
}

/** Sums the evidence that `span` names the person whom the note is about. */
function scoreName(note: Note, span: Span, contentStart: number): number {
  const { tokens } = note;
  const words = tokens.slice(span.start, span.end);
  const leadIndex = skipTitlesBackward(note, span.start);
  const cueBefore = CUES_BEFORE_NAME.matchBefore(tokens, leadIndex)?.value;
  const cueAfter = CUES_AFTER_NAME.matchAt(tokens, span.end)?.value;
  const hasFirstName = isFirstName(note, span.start);
  const hasHonorific = HONORIFICS.hasWord(tokens[span.start - 1]);
  const isTaskObject = [TASK_VERBS, TASK_PHRASES].some((table) => table.matchBefore(tokens, leadIndex));
  const isSubject =
    (leadIndex <= contentStart || isSentenceEnd(tokens[leadIndex - 1])) &&
    (isBoundary(tokens[span.end]) || isFunctionWord(tokens[span.end]) || !!CLAUSE_CUES.matchAt(tokens, span.end));
  const previous = tokens[span.start - 1];
  const isCommonNoun = hasFirstName
    ? INDEFINITE_ARTICLES.hasWord(previous)
    : DETERMINERS.hasWord(previous) && words.length === 1;

  const evidence: [isPresent: boolean, weight: number][] = [
    [hasFirstName, 3],
    [hasHonorific, 4],
    [words.length > 1, note.isCased ? 2 : 1],
    [cueBefore === 'contact' || cueAfter === 'contact', 3],
    [isTaskObject, note.isCased ? 3 : 1],
    [leadIndex <= contentStart, 2],
    [isSubject, 1],
    [cueBefore === 'referrer' || cueAfter === 'referrer', -5],
    [cueBefore === 'organization', hasFirstName ? -2 : -4],
    [isCommonNoun, -4],
    [!hasFirstName && CITIES.matchAt(tokens, span.start)?.end === span.end, -4],
    [words.some((word) => COMPANY_SUFFIXES.hasWord(word) || VENUE_WORDS.hasWord(word)), -3],
  ];
  return evidence.reduce((score, [isPresent, weight]) => score + (isPresent ? weight : 0), 0);
}

/** Returns the best supported name, without honorifics. Of equally supported names, the first wins. */
export function findName(note: Note): Span | undefined {
  const contentStart = NOTE_OPENERS.skipPhrases(note.tokens, 0);
  let best: { span?: Span; score: number } = { score: MIN_NAME_SCORE - 1 };

  for (let index = 0; index < note.tokens.length; index += 1) {
    if (!canStartName(note, index)) continue;
    const span = readName(note, index);
    // The person whom a note is about tends to be named before anyone else.
    const score = scoreName(note, span, contentStart) - (best.span ? 1 : 0);
    if (score > best.score) best = { span, score };
    if (isFirstName(note, index) || !isFirstName(note, index + 1) || note.isCased) index = span.end - 1;
  }
  return best.span;
}
