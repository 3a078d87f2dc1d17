import { LIMITS } from '../../../core/fields';
import { isBoundary, isCapitalized, skipTokensBackward, sliceText, type Token, tokenizeText } from './text/tokens';
import { CITIES } from './vocabulary/cities';
import {
  FOLLOW_UP_OPENERS,
  LOCATION_PREPOSITIONS,
  QUESTION_FRAMES,
  THIRD_PARTY_SUBJECTS,
} from './vocabulary/messageCues';

/** "Who can help with | taxes | in Bonn" */
interface QuestionParts {
  frame: string;
  subject: string;
  location: string;
}

const MAX_FOLLOW_UP_LENGTH = 6;

function tokenizeQuestion(text: string): Token[] {
  const tokens = tokenizeText(text);
  return tokens.slice(0, skipTokensBackward(tokens, tokens.length, isBoundary));
}

/** Returns the index of a closing "in Berlin", or the token count when there is none. */
function findLocationStart(tokens: Token[]): number {
  const index = tokens.findLastIndex((token) => LOCATION_PREPOSITIONS.hasWord(token));
  if (index < 0) return tokens.length;
  const isCity = CITIES.matchAt(tokens, index + 1)?.end === tokens.length;
  const isOtherPlace = index === 0 || (index === tokens.length - 2 && isCapitalized(tokens[index + 1]));
  return isCity || isOtherPlace ? index : tokens.length;
}

function splitQuestion(text: string, tokens: Token[]): QuestionParts {
  if (CITIES.matchAt(tokens, 0)?.end === tokens.length) {
    return { frame: '', subject: '', location: `in ${sliceText(text, tokens)}` };
  }
  const locationStart = findLocationStart(tokens);
  const frameEnd = Math.min(QUESTION_FRAMES.skipPhrases(tokens, 0), locationStart);
  return {
    frame: sliceText(text, tokens.slice(0, frameEnd)),
    subject: sliceText(text, tokens.slice(frameEnd, locationStart)),
    location: sliceText(text, tokens.slice(locationStart)),
  };
}

/** Replaces the parts of `previousQuestion` that the follow-up names. Returns undefined when `text` is no follow-up. */
export function mergeFollowUp(text: string, previousQuestion: string): string | undefined {
  const tokens = tokenizeQuestion(text);
  const opener = FOLLOW_UP_OPENERS.matchAt(tokens, 0);
  const addition = tokens.slice(opener?.end ?? 0);
  const isFollowUp = opener !== undefined || LOCATION_PREPOSITIONS.hasWord(addition[0]);
  if (!isFollowUp || addition.length > MAX_FOLLOW_UP_LENGTH || THIRD_PARTY_SUBJECTS.hasWord(addition[0]))
    return undefined;

  const previous = splitQuestion(previousQuestion, tokenizeQuestion(previousQuestion));
  const next = splitQuestion(text, addition);
  const parts = [previous.frame, next.subject || previous.subject, next.location || previous.location];
  const question = `${parts.filter(Boolean).join(' ')}?`;
  return question.length <= LIMITS.textLength ? question : undefined;
}
