import type { PhraseMatch, PhraseTable } from '../text/PhraseTable';
import { isBoundary, isCapitalized, isWord, skipTokens, skipTokensBackward, type Token } from '../text/tokens';
import { CLAUSE_CUES, MANAGEMENT_VERBS, SPLIT_CUES } from '../vocabulary/clauseCues';
import {
  CONJUNCTIONS,
  DETERMINERS,
  INDEFINITE_ARTICLES,
  NEGATIONS,
  OTHER_PRONOUNS,
  PREPOSITIONS,
  RELATIVE_PRONOUNS,
} from '../vocabulary/grammar';
import { WORKPLACE_LINKS } from '../vocabulary/links';
import { DEPARTMENTS } from '../vocabulary/organizations';
import type { Note } from './note';
import { isLinkWord, isOrdinaryWord } from './words';
import { isService } from './roleNouns';

export type CueKind = typeof CLAUSE_CUES extends PhraseTable<infer Kind> ? Kind : never;
type Cue = PhraseMatch<CueKind>;

const LOOKAHEAD_LENGTH = 10;

function matchSplitCue(tokens: Token[], start: number): Cue | undefined {
  const splitCue = SPLIT_CUES.find(({ verbs }) => verbs.hasWord(tokens[start]));
  if (!splitCue) return undefined;

  const end = skipTokens(tokens, start + 1, (token, index) => {
    const isOtherCue = CLAUSE_CUES.matchAt(tokens, index) && !splitCue.markers.matchAt(tokens, index);
    return index - start < LOOKAHEAD_LENGTH && !isBoundary(token) && !isOtherCue;
  });
  const hasMarker = tokens
    .slice(start + 1, end)
    .some((_token, offset) => splitCue.markers.matchAt(tokens, start + 1 + offset));
  return hasMarker ? { value: splitCue.kind, start, end: start + 1 } : undefined;
}

function matchManagementCue({ tokens, isCased }: Note, start: number): Cue | undefined {
  const verb = MANAGEMENT_VERBS.matchAt(tokens, start);
  if (!verb) return undefined;

  const departmentEnd = DEPARTMENTS.matchAt(tokens, DETERMINERS.skipPhrases(tokens, verb.end))?.end ?? verb.end;
  const linkIndex = tokens[departmentEnd]?.key === 'team' ? departmentEnd + 1 : departmentEnd;
  if (WORKPLACE_LINKS.hasWord(tokens[linkIndex])) return { value: 'employer', start, end: linkIndex + 1 };
  const isCompany = isCased && isCapitalized(tokens[verb.end]) && !isOrdinaryWord(tokens[verb.end]);
  return { value: isCompany ? 'employer' : 'offer', start, end: verb.end };
}

/** An unlisted verb in the present tense says what someone does for a living: "she breeds horses". */
function matchOccupationVerb(tokens: Token[], start: number): Cue | undefined {
  const token = tokens[start];
  const hasSubject = CLAUSE_CUES.matchBefore(tokens, start)?.value === 'contactSubject';
  const isPresentTense = /^[a-zäöü]{3,}(?:[^su]s|iert)$/.test(token?.text ?? '') && !isOrdinaryWord(token);
  return hasSubject && isPresentTense ? { value: 'offer', start, end: start + 1 } : undefined;
}

/** True where a cue word is used as a noun, an auxiliary or part of a name: "SEO audits", "does not", "Tidepool Kids". */
function isOtherUse({ tokens, isCased }: Note, cue: Cue): boolean {
  const previous = tokens[cue.start - 1];
  const isInnerCapital = isCased && isCapitalized(tokens[cue.start]) && !isBoundary(previous);
  if (cue.value === 'family') {
    const isModifier =
      isWord(tokens[cue.end]) && !isOrdinaryWord(tokens[cue.end]) && INDEFINITE_ARTICLES.hasWord(previous);
    return isModifier || (isInnerCapital && isCapitalized(previous) && !DETERMINERS.hasWord(previous));
  }
  if (cue.value === 'trailingSeek') return isInnerCapital;
  if (cue.value === 'seek') return isInnerCapital && tokens[cue.start]?.key !== 'lf';
  if (cue.value !== 'offer') return false;

  const isAuxiliary = tokens[cue.start]?.key === 'does' && NEGATIONS.hasWord(tokens[cue.end]);
  return isInnerCapital || isAuxiliary || (isService(tokens[cue.start]) && isBoundary(tokens[cue.end]));
}

export function matchCue(note: Note, start: number): Cue | undefined {
  const { tokens } = note;
  const cue =
    CLAUSE_CUES.matchAt(tokens, start) ??
    matchManagementCue(note, start) ??
    matchSplitCue(tokens, start) ??
    matchOccupationVerb(tokens, start);
  return cue && !isOtherUse(note, cue) ? cue : undefined;
}

/** "her family lives in…" opens a clause; "a family lawyer" and "a tutor for her son in Bonn" do not. */
function isFamilySubject(tokens: Token[], cue: Cue): boolean {
  const next = tokens[cue.end];
  const hasPredicate = next !== undefined && (isLinkWord(next) || next.key === 'in' || CLAUSE_CUES.hasWord(next));
  return (
    hasPredicate && !tokens.slice(Math.max(0, cue.start - 2), cue.start).some((token) => PREPOSITIONS.hasWord(token))
  );
}

/** True when `cue` is part of the object of the need whose body begins at `bodyStart`: "a printer that does small runs". */
export function isPartOfNeed(tokens: Token[], cue: Cue, bodyStart: number): boolean {
  const linkStart = skipTokensBackward(tokens, cue.start, (token, index) => {
    return index >= bodyStart && cue.start - index < LOOKAHEAD_LENGTH && isLinkWord(token);
  });
  const isCoordinated = tokens.slice(linkStart, cue.start).some((token) => CONJUNCTIONS.hasWord(token));
  const previous = tokens[cue.start - 1];
  const next = tokens[cue.end];

  if (linkStart === bodyStart && !isCoordinated) return true;
  if (RELATIVE_PRONOUNS.hasWord(tokens[cue.start]) && cue.end - cue.start === 1) return !isCoordinated;
  if (RELATIVE_PRONOUNS.hasWord(tokens[linkStart - 1])) return !isCoordinated;
  if (cue.value === 'family') return !isFamilySubject(tokens, cue);
  // A clause without a relative pronoun: "a van we can borrow", "a studio he rents out".
  if (cue.value === 'contactSubject' || cue.value === 'ownerSubject') {
    return !isCoordinated && cue.value === 'ownerSubject' && CLAUSE_CUES.matchAt(tokens, cue.end)?.value === 'offer';
  }
  if (cue.value === 'offer' && !isCoordinated) {
    if (OTHER_PRONOUNS.hasWord(previous) || isBoundary(next) || CONJUNCTIONS.hasWord(next) || next?.key === 'for')
      return true;
  }
  return DETERMINERS.hasWord(previous) || PREPOSITIONS.hasWord(previous);
}
