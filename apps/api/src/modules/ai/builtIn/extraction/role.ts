import {
  hasEnding,
  isBoundary,
  isCapitalized,
  isWord,
  skipTokens,
  skipTokensBackward,
  type Token,
} from '../text/tokens';
import { CITIES } from '../vocabulary/cities';
import { DATE_WORDS } from '../vocabulary/dates';
import { CONJUNCTIONS, INDEFINITE_ARTICLES, NEGATIONS, POSSESSIVES } from '../vocabulary/grammar';
import { DEPARTMENT_LINKS, SPECIALITY_LINKS } from '../vocabulary/links';
import { CUES_AFTER_NAME, CUES_BEFORE_NAME, HONORIFICS } from '../vocabulary/nameCues';
import { COMPANY_SUFFIXES, DEPARTMENTS, VENUE_WORDS } from '../vocabulary/organizations';
import { AGENT_ENDINGS, ROLE_ADJECTIVES, ROLE_INTRODUCERS, VACANCY_WORDS } from '../vocabulary/professions';
import type { Clause } from './clauses';
import { isInSpan, type Note, type Span } from './note';
import { isFunctionWord, isOrdinaryWord, isProperNoun } from './words';
import { matchRoleNoun, type RoleKind } from './roleNouns';

export interface Role extends Span {
  kind: RoleKind;
}

const MAX_MODIFIER_COUNT = 3;
const MAX_SPECIALITY_LENGTH = 2;
const MAX_ROLE_LENGTH = 6;
const DESCRIBING_KINDS: Clause['kind'][] = ['plain', 'contactSubject', 'ownerSubject', 'identity', 'employer', 'aside'];
const NON_MODIFIER_TABLES = [ROLE_ADJECTIVES, CUES_BEFORE_NAME, CUES_AFTER_NAME, DATE_WORDS, CITIES];

function isModifier(token: Token | undefined): boolean {
  const isOtherWord = isFunctionWord(token) || NON_MODIFIER_TABLES.some((table) => table.hasWord(token));
  return /^[\p{L}\d]/u.test(token?.key ?? '') && !isOtherWord;
}

function findModifierStart(tokens: Token[], headIndex: number, clause: Clause, name: Span | undefined): number {
  const start = skipTokensBackward(tokens, headIndex, (token, index) => {
    const isInRange = index >= clause.bodyStart && headIndex - index <= MAX_MODIFIER_COUNT;
    return isInRange && !isInSpan(name, index) && isModifier(token);
  });
  // "a speech and language therapist"
  const isPair = start < headIndex && CONJUNCTIONS.hasWord(tokens[start - 1]) && isModifier(tokens[start - 2]);
  return isPair && INDEFINITE_ARTICLES.hasWord(tokens[start - 3]) ? start - 2 : start;
}

/** An unlisted agent noun is a profession where only a role can stand: "is a saddler", "Ida Brandt, saddler". */
function matchAgentNoun(note: Note, phrase: Span, name: Span | undefined): Role | undefined {
  const { tokens } = note;
  const token = tokens[phrase.end - 1];
  const next = tokens[phrase.end];
  if (isOrdinaryWord(token) || !hasEnding(token, AGENT_ENDINGS)) return undefined;

  const commaIndex = phrase.start - (INDEFINITE_ARTICLES.hasWord(tokens[phrase.start - 1]) ? 2 : 1);
  const isApposition =
    note.isCased && !isCapitalized(token) && name?.end === commaIndex && isBoundary(tokens[commaIndex]);
  const isIntroduced = isApposition || ROLE_INTRODUCERS.matchBefore(tokens, phrase.start) !== undefined;
  return isIntroduced && (isBoundary(next) || isOrdinaryWord(next)) ? { ...phrase, kind: 'profession' } : undefined;
}

/** "lead designer", "chief risk officer" and "founder and CEO" are one role, whose last noun decides the kind. */
function extendOverNouns({ tokens }: Note, role: Role): Role {
  let extended = role;
  while (extended.end - extended.start < MAX_ROLE_LENGTH) {
    const linkEnd = CONJUNCTIONS.hasWord(tokens[extended.end]) ? extended.end + 1 : extended.end;
    const index = DEPARTMENTS.matchAt(tokens, linkEnd)?.end ?? linkEnd;
    const noun = matchRoleNoun(tokens, index);
    if (!noun || COMPANY_SUFFIXES.hasWord(tokens[noun.end])) break;
    extended = { kind: noun.value, start: role.start, end: noun.end };
  }
  return extended;
}

/** Extends a role over its department ("VP Sales") or speciality ("Fachanwalt für Arbeitsrecht"). */
function extendOverSubject(note: Note, role: Role): Role {
  const { tokens } = note;
  const department = DEPARTMENTS.matchAt(tokens, DEPARTMENT_LINKS.skipPhrases(tokens, role.end));
  const isCompanyName = department && isProperNoun({ ...note, isCased: true }, department.end);
  if (department && role.kind === 'position' && !isCompanyName) return { ...role, end: department.end };

  const start = role.end + 1;
  if (!SPECIALITY_LINKS.matchBefore(tokens, start)) return role;
  const end = skipTokens(tokens, start, (token, index) => {
    return (
      index - start < MAX_SPECIALITY_LENGTH && isWord(token) && !isOrdinaryWord(token) && !HONORIFICS.hasWord(token)
    );
  });
  return end > start ? { ...role, end } : role;
}

/** True for "Doctor Zhang", "my dentist", "not a lawyer", "is briefing a designer", "CTO roles" and "at the founder meetup". */
function isOtherUse({ tokens }: Note, role: Role, name: Span | undefined): boolean {
  const lead = tokens.slice(Math.max(0, role.start - 2), role.start);
  const isHonorific = HONORIFICS.hasWord(tokens[role.start]) && name?.start === role.end;
  const isSomeoneElse = POSSESSIVES.hasWord(lead.at(-1)) && name?.start !== role.end && name?.start !== role.end + 1;
  const isInPlaceName = CUES_BEFORE_NAME.matchBefore(tokens, role.start)?.value === 'organization';
  const isObjectOfVerb =
    INDEFINITE_ARTICLES.hasWord(lead[1]) && hasEnding(lead[0], ['ing']) && !isOrdinaryWord(lead[0]);
  const isModifierOfNoun = VENUE_WORDS.hasWord(tokens[role.end]) || VACANCY_WORDS.hasWord(tokens[role.end]);
  return (
    isHonorific ||
    isObjectOfVerb ||
    isSomeoneElse ||
    isInPlaceName ||
    isModifierOfNoun ||
    lead.some((token) => NEGATIONS.hasWord(token))
  );
}

function readRole(note: Note, headIndex: number, clause: Clause, name: Span | undefined): Role | undefined {
  const noun = matchRoleNoun(note.tokens, headIndex);
  const start = findModifierStart(note.tokens, headIndex, clause, name);
  const head = noun
    ? { kind: noun.value, start, end: noun.end }
    : matchAgentNoun(note, { start, end: headIndex + 1 }, name);
  if (!head) return undefined;

  const role = extendOverSubject(note, extendOverNouns(note, head));
  if (name && role.start < name.start) role.end = Math.min(role.end, name.start);
  return isOtherUse(note, role, name) ? undefined : role;
}

/** Returns the first role in a clause that describes the contact. */
export function findRole(note: Note, clauses: Clause[], name: Span | undefined): Role | undefined {
  for (const clause of clauses) {
    if (clause.subject !== 'contact' || !DESCRIBING_KINDS.includes(clause.kind)) continue;
    for (let index = clause.bodyStart; index < clause.end; index += 1) {
      const role = isInSpan(name, index) ? undefined : readRole(note, index, clause, name);
      if (role) return role;
    }
  }
  return undefined;
}
