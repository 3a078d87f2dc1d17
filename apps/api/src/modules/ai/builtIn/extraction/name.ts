import { isDateToken } from '../text/dates';
import { isBoundary, skipTokensBackward, type Token } from '../text/tokens';
import { CITIES } from '../vocabulary/cities';
import { CLAUSE_CUES, MANAGEMENT_VERBS } from '../vocabulary/clauseCues';
import { BIRTHDAY_CUES, DATE_CONNECTORS } from '../vocabulary/dates';
import {
  AUXILIARIES,
  CONJUNCTIONS,
  DETERMINERS,
  DISCOURSE_WORDS,
  INDEFINITE_ARTICLES,
  NAME_ARTICLES,
  PREPOSITIONS,
} from '../vocabulary/grammar';
import { CUES_AFTER_NAME, CUES_BEFORE_NAME, HONORIFICS, NOTE_OPENERS } from '../vocabulary/nameCues';
import { COMPANY_SUFFIXES, VENUE_WORDS } from '../vocabulary/organizations';
import { CLAUSE_FINAL_TASK_VERBS, PERSON_VERBS, TASK_PHRASES, TASK_VERBS } from '../vocabulary/taskCues';
import { isFirstName, readNameCandidate } from './nameCandidates';
import type { Note, Span } from './note';
import { isFunctionWord } from './words';

const MIN_NAME_SCORE = 3;
const MAX_HONORIFIC_COUNT = 3;
const NEED_DISTANCE = 5;
const TASK_VERB_DISTANCE = 5;

function findContentStart(tokens: Token[]): number {
  let index = 0;
  for (;;) {
    const next = DISCOURSE_WORDS.skipPhrases(tokens, NOTE_OPENERS.skipPhrases(tokens, index));
    if (next === index) return index;
    index = next;
  }
}

/** Returns the index of the article or first honorific before the name at `start`. */
function findLeadIndex(tokens: Token[], start: number): number {
  const index = skipTokensBackward(tokens, start, (token, next) => {
    return start - next <= MAX_HONORIFIC_COUNT && HONORIFICS.hasWord(token);
  });
  return NAME_ARTICLES.hasWord(tokens[index - 1]) ? index - 1 : index;
}

function hasPredicate(tokens: Token[], end: number): boolean {
  const start = tokens[end]?.key === ',' ? end + 1 : end;
  return [AUXILIARIES, CLAUSE_CUES, MANAGEMENT_VERBS].some((table) => table.matchAt(tokens, start));
}

/** True in "buy a present for | Ida". */
function isBeneficiary(tokens: Token[], leadIndex: number): boolean {
  const words = tokens.slice(Math.max(0, leadIndex - TASK_VERB_DISTANCE), leadIndex);
  return words.at(-1)?.key === 'for' && TASK_VERBS.matchAll(words).length > 0;
}

/** A person is the object of "call". The object of "send" is as often a thing, unless a second object follows. */
function getTaskObjectWeight(note: Note, span: Span, leadIndex: number): number {
  const { tokens } = note;
  const verbBefore = TASK_PHRASES.matchBefore(tokens, leadIndex) ?? TASK_VERBS.matchBefore(tokens, leadIndex);
  const verb = verbBefore ?? CLAUSE_FINAL_TASK_VERBS.matchAt(tokens, span.end);
  if (!verb) return isBeneficiary(tokens, leadIndex) ? 1 : 0;
  if (verb.value === 'call' || verb.value === 'followUp' || PERSON_VERBS.hasWord(tokens[verb.start])) return 3;
  if (!verbBefore) return 0;
  return note.isCased || DETERMINERS.hasWord(tokens[span.end]) ? 3 : 2;
}

/** True in "Tom's wife, | Ida" and "her boss, | Ida". */
function isApposition(tokens: Token[], leadIndex: number): boolean {
  const nounEnd = leadIndex - 1;
  if (tokens[nounEnd]?.key !== ',') return false;
  return (
    CLAUSE_CUES.matchBefore(tokens, nounEnd)?.value === 'family' ||
    CUES_BEFORE_NAME.matchBefore(tokens, nounEnd)?.value === 'contact'
  );
}

/** "Dave's accountant" and "Maya's party" are not about Dave or Maya, unless nobody else is named. */
function isPossessor(tokens: Token[], end: number): boolean {
  const next = tokens[end + 1];
  if (tokens[end]?.key !== "'s" || isFunctionWord(next) || BIRTHDAY_CUES.hasWord(next)) return false;
  const kind = CLAUSE_CUES.matchAt(tokens, end)?.value ?? CLAUSE_CUES.matchAt(tokens, end + 1)?.value;
  return kind === undefined || kind === 'family';
}

/** True for the words of a need: "sells garden furniture", "sucht Social Media Hilfe". */
function isInNeed(tokens: Token[], leadIndex: number): boolean {
  const start = skipTokensBackward(tokens, leadIndex, (token, index) => {
    return leadIndex - index <= NEED_DISTANCE && (!isBoundary(token) || token.key === ':');
  });
  const kind = CLAUSE_CUES.matchAll(tokens.slice(start, leadIndex)).at(-1)?.value;
  return (kind === 'seek' || kind === 'offer') && !CONJUNCTIONS.hasWord(tokens[leadIndex - 1]);
}

/** True for a common noun ("a florist", "the Messe"), a date ("on 3 May"), a city or a company. */
function isOtherNoun(note: Note, { start, end }: Span): boolean {
  const { tokens } = note;
  const previous = tokens[start - 1];
  const words = tokens.slice(start, end);
  if (words.every(isDateToken) && (DATE_CONNECTORS.hasWord(previous) || isDateToken(previous))) return true;
  // "an" is also a German preposition: "das Angebot an Ole".
  if (isFirstName(note, start)) return INDEFINITE_ARTICLES.hasWord(previous) && !PREPOSITIONS.hasWord(previous);

  const isSpokenName = NAME_ARTICLES.hasWord(previous) && (words.length > 1 || !note.isCased);
  if (DETERMINERS.hasWord(previous) && !isSpokenName) return true;
  const isOrganization = words.some((word) => COMPANY_SUFFIXES.hasWord(word) || VENUE_WORDS.hasWord(word));
  return isOrganization || CITIES.matchAt(tokens, start)?.end === end;
}

/** Sums the evidence that `span` names the person whom the note is about. */
function scoreName(note: Note, span: Span, contentStart: number): number {
  const { tokens } = note;
  const leadIndex = findLeadIndex(tokens, span.start);
  const cueBefore = CUES_BEFORE_NAME.matchBefore(tokens, leadIndex)?.value;
  const cueAfter = CUES_AFTER_NAME.matchAt(tokens, span.end)?.value;
  const hasFirstName = isFirstName(note, span.start);
  const hasHonorific = HONORIFICS.hasWord(tokens[span.start - 1]);
  const isFirst = leadIndex <= contentStart;
  const isSubject = hasPredicate(tokens, span.end);
  const taskObjectWeight = getTaskObjectWeight(note, span, leadIndex);

  const evidence: [isPresent: boolean, weight: number][] = [
    [hasFirstName, 3],
    [hasHonorific, 4],
    [span.end - span.start > 1, note.isCased ? 3 : 1],
    [cueBefore === 'contact' || cueAfter === 'contact', 3],
    [taskObjectWeight > 0, taskObjectWeight],
    [isFirst, 2],
    [isApposition(tokens, leadIndex), 2],
    [isSubject, 2],
    [!isSubject && (isBoundary(tokens[span.end]) || (isFirst && isFunctionWord(tokens[span.end]))), 1],
    [cueBefore === 'referrer' || cueAfter === 'referrer', -6],
    [cueAfter === 'possibleReferrer', -4],
    [cueBefore === 'organization' && taskObjectWeight === 0 && !hasHonorific, hasFirstName ? -1 : -5],
    [isPossessor(tokens, span.end), -4],
    [cueBefore !== 'contact' && taskObjectWeight === 0 && isInNeed(tokens, leadIndex), -4],
    [isOtherNoun(note, span), -5],
  ];
  return evidence.reduce((score, [isPresent, weight]) => score + (isPresent ? weight : 0), 0);
}

/** Returns the best supported name, without honorifics. */
export function findName(note: Note): Span | undefined {
  const contentStart = findContentStart(note.tokens);
  let best: { span?: Span; score: number } = { score: MIN_NAME_SCORE - 1 };

  for (let index = 0; index < note.tokens.length; index += 1) {
    const span = readNameCandidate(note, index);
    if (!span) continue;
    // The person whom a note is about tends to be named before anyone else.
    const score = scoreName(note, span, contentStart) - (best.span ? 1 : 0);
    if (score > best.score) best = { span, score };
    // A rejected candidate may end in a name: "in Hannover Özlem Yıldırım getroffen".
    if (isFirstName(note, index) || best.span === span) index = span.end - 1;
  }
  return best.span;
}
