import { isDateToken } from '../text/dates';
import { hasEnding, isCapitalized, isSentenceEnd, isWord } from '../text/tokens';
import { CITIES } from '../vocabulary/cities';
import { CLAUSE_CUES } from '../vocabulary/clauseCues';
import { FIRST_NAMES } from '../vocabulary/firstNames';
import { AUXILIARIES, COPULAS, DETERMINERS } from '../vocabulary/grammar';
import {
  AMBIGUOUS_PARTICLES,
  CUES_AFTER_NAME,
  CUES_BEFORE_NAME,
  HONORIFICS,
  MIDDLE_NAMES,
  NAME_PARTICLES,
  NAME_SUFFIXES,
  NON_NAME_ENDINGS,
} from '../vocabulary/nameCues';
import { COMPANY_SUFFIXES, DEPARTMENTS, PREMISES_ENDINGS, VENUE_WORDS } from '../vocabulary/organizations';
import { WORD_SURNAMES } from '../vocabulary/professions';
import { CLAUSE_FINAL_TASK_VERBS } from '../vocabulary/taskCues';
import type { Note, Span } from './note';
import { isFunctionWord, isOrdinaryWord, isProperNoun } from './words';
import { matchRoleNoun } from './roleNouns';

const MAX_PART_COUNT = 4;
const MAX_PARTICLE_COUNT = 2;

export function isFirstName({ tokens }: Note, index: number): boolean {
  const key = tokens[index]?.key.split('-')[0];
  return key !== undefined && FIRST_NAMES.hasWord({ key });
}

function isInitial({ tokens }: Note, index: number): boolean {
  return /^\p{Lu}\.$/u.test(tokens[index]?.text ?? '');
}

/** A given name that is also an ordinary word ("Will", "Jan", "May") needs a surname, a cue or a capital. */
function isUsedAsName(note: Note, index: number): boolean {
  const { tokens } = note;
  if (note.isCased && !isCapitalized(tokens[index])) return false;
  const hasCue = CUES_BEFORE_NAME.matchBefore(tokens, index)?.value === 'contact';
  const isSubject = CLAUSE_CUES.matchBefore(tokens, index) !== undefined && isFunctionWord(tokens[index]);
  return !isSubject && (index === 0 || hasCue || isProperNoun(note, index + 1) || !isFunctionWord(tokens[index + 1]));
}

/** A capital says nothing in dictated text or at the start of a sentence. */
function isMarkedByCapital(note: Note, index: number): boolean {
  return note.isCased && index > 0 && !isSentenceEnd(note.tokens[index - 1]);
}

/** True for an unknown word that has a common ending or precedes a full name: "Drop Anjali Rao a line". */
function looksOrdinary(note: Note, index: number): boolean {
  const precedesFullName = isFirstName(note, index + 1) && canContinueName(note, index + 2, 1);
  return precedesFullName || hasEnding(note.tokens[index], [...NON_NAME_ENDINGS, ...PREMISES_ENDINGS]);
}

function canStartName(note: Note, index: number): boolean {
  const token = note.tokens[index];
  if (!isWord(token) || HONORIFICS.hasWord(token)) return false;
  if (isFirstName(note, index)) return !isOrdinaryWord(token) || isUsedAsName(note, index);
  if (isInitial(note, index)) return true;
  if (HONORIFICS.hasWord(note.tokens[index - 1])) return isProperNoun(note, index) || isCapitalized(token);

  const isCommonNoun = matchRoleNoun(note.tokens, index) || VENUE_WORDS.hasWord(token) || DEPARTMENTS.hasWord(token);
  return isProperNoun(note, index) && !isCommonNoun && (isMarkedByCapital(note, index) || !looksOrdinary(note, index));
}

/** "Emma Baker" has a surname; "Emma architect" and "Emma Baker CEO" end in a role. */
function isRoleAfterName({ tokens }: Note, index: number, partCount: number): boolean {
  if (!matchRoleNoun(tokens, index)) return false;
  const startsPredicate = AUXILIARIES.hasWord(tokens[index + 1]) || CUES_AFTER_NAME.hasWord(tokens[index + 1]);
  const isTitleCase = /^(?:O['’])?\p{Lu}\p{Ll}/u.test(tokens[index]?.text ?? '');
  return partCount > 1 || !(WORD_SURNAMES.hasWord(tokens[index]) || startsPredicate || isTitleCase);
}

/** A third dictated word is a surname after a middle name, or as the last word of a subject. Otherwise it is a company or city. */
function isThirdDictatedPart(note: Note, index: number): boolean {
  const { tokens } = note;
  if (CITIES.hasWord(tokens[index])) return false;
  if (isFirstName(note, index - 1) || MIDDLE_NAMES.hasWord(tokens[index - 1])) return true;
  const precedesCue = CLAUSE_CUES.hasWord(tokens[index + 1]) && !isFirstName(note, index - 2);
  return (precedesCue || COPULAS.hasWord(tokens[index + 1])) && !hasEnding(tokens[index], NON_NAME_ENDINGS);
}

function canContinueName(note: Note, index: number, partCount: number): boolean {
  const { tokens } = note;
  const token = tokens[index];
  if (!isWord(token) || HONORIFICS.hasWord(token) || isRoleAfterName(note, index, partCount)) return false;

  if (note.isCased && isCapitalized(tokens[index - 1])) {
    // A capitalized surname may be an ordinary word: "Tom Long".
    const isDueDate =
      isDateToken(token) && (isDateToken(tokens[index + 1]) || CLAUSE_FINAL_TASK_VERBS.hasWord(tokens[index + 1]));
    const isSurname = partCount === 1 && isCapitalized(token) && !CLAUSE_CUES.hasWord(token) && !isDueDate;
    return isSurname || isInitial(note, index) || isProperNoun(note, index);
  }
  const hasMiddleName = partCount === 2 && isThirdDictatedPart(note, index);
  if (partCount === 1 && isFirstName(note, index - 1) && WORD_SURNAMES.hasWord(token)) return true;
  return (partCount === 1 || hasMiddleName) && isProperNoun({ ...note, isCased: false }, index);
}

/** Returns the index of the surname after particles such as "van der", or `index` when there is none. */
function skipParticles(note: Note, index: number, partCount: number): number {
  const { tokens } = note;
  const surnameIndex = index + NAME_PARTICLES.skipPhrases(tokens.slice(index, index + MAX_PARTICLE_COUNT), 0);
  if (!isProperNoun(note, surnameIndex)) return index;
  const isPatronymic = tokens[index]?.key === 'bin' && isFirstName(note, surnameIndex);
  if (isPatronymic || !AMBIGUOUS_PARTICLES.hasWord(tokens[index])) return surnameIndex;

  const isAfterHonorific = partCount === 1 && HONORIFICS.hasWord(tokens[index - 2]);
  const hasSurname = (partCount > 1 || isAfterHonorific) && !isFirstName(note, index - 1);
  const isCompany = tokens.slice(surnameIndex, surnameIndex + 2).some((token) => COMPANY_SUFFIXES.hasWord(token));
  const isArticle = !note.isCased && DETERMINERS.hasWord(tokens[surnameIndex - 1]);
  return hasSurname || isCompany || isArticle ? index : surnameIndex;
}

/** Returns the words at `start` that have the form of a person's name. */
export function readNameCandidate(note: Note, start: number): Span | undefined {
  // After an honorific, a name may begin with its particle: "Herr von Plessen".
  const firstIndex = HONORIFICS.hasWord(note.tokens[start - 1]) ? skipParticles(note, start, 0) : start;
  if (!canStartName(note, firstIndex)) return undefined;

  let end = firstIndex + 1;
  for (let partCount = 1; partCount < MAX_PART_COUNT; partCount += 1) {
    if (NAME_SUFFIXES.hasWord(note.tokens[end])) return { start, end: end + 1 };
    const surnameIndex = skipParticles(note, end, partCount);
    if (surnameIndex === end && !canContinueName(note, end, partCount)) break;
    end = surnameIndex + 1;
  }
  return { start, end };
}
