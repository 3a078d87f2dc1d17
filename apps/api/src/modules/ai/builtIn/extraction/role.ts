import { isBoundary, isCapitalized, isWord, skipTokens, skipTokensBackward } from '../text/tokens';
import { CITIES } from '../vocabulary/cities';
import { CLAUSE_CUES } from '../vocabulary/clauseCues';
import { DATE_WORDS } from '../vocabulary/dates';
import { FIRST_NAMES } from '../vocabulary/firstNames';
import { NEGATIONS } from '../vocabulary/grammar';
import { CUES_AFTER_NAME, CUES_BEFORE_NAME, HONORIFICS } from '../vocabulary/nameCues';
import { COMPANY_SUFFIXES, DEPARTMENTS, VENUE_WORDS } from '../vocabulary/organizations';
import { AGENT_ENDINGS, ROLE_ADJECTIVES, ROLE_INTRODUCERS } from '../vocabulary/professions';
import type { Clause } from './clauses';
import { isInSpan, type Note, type Span } from './note';
import { isFunctionWord, isOrdinaryWord, isProperNoun } from './properNouns';
import { matchRoleNoun, type RoleKind } from './roleNouns';

export interface Role extends Span {
  kind: RoleKind;
}

const MAX_MODIFIER_COUNT = 3;
const DESCRIBING_KINDS: Clause['kind'][] = ['plain', 'contactSubject', 'ownerSubject', 'identity', 'employer', 'aside'];

function findModifierStart(note: Note, headIndex: number, clause: Clause, name: Span | undefined): number {
  const { tokens } = note;
  return skipTokensBackward(tokens, headIndex, (token, index) => {
    if (index < clause.bodyStart || headIndex - index > MAX_MODIFIER_COUNT || isInSpan(name, index)) return false;
    const isOtherWord = [ROLE_ADJECTIVES, CUES_BEFORE_NAME, CUES_AFTER_NAME, DATE_WORDS, CITIES].some((table) =>
      table.hasWord(token),
    );
    return /^[\p{L}\d]/u.test(token.key) && !isFunctionWord(token) && !isOtherWord && !token.key.endsWith('-based');
  });
}

/** "is a saddler": an unlisted agent noun that ends the phrase after "is a". */
function matchAgentNoun(note: Note, index: number, modifierStart: number): Role | undefined {
  const { tokens } = note;
  const token = tokens[index];
  const isAgentNoun = isWord(token) && !isOrdinaryWord(token) && AGENT_ENDINGS.some((end) => token.key.endsWith(end));
  const endsPhrase = isBoundary(tokens[index + 1]) || isOrdinaryWord(tokens[index + 1]);
  const isIntroduced = ROLE_INTRODUCERS.matchBefore(tokens, modifierStart) && !ROLE_ADJECTIVES.hasWord(token);
  return isAgentNoun && endsPhrase && isIntroduced ? { kind: 'profession', start: index, end: index + 1 } : undefined;
}

/** Extends a role over further head words ("lead designer") and a department or speciality ("head of sales"). */
function extendRole(note: Note, head: Role): Role {
  const { tokens } = note;
  const next = matchRoleNoun(tokens, head.end);
  const isCompanyName =
    note.isCased && isCapitalized(tokens[head.end]) && COMPANY_SUFFIXES.hasWord(tokens[head.end + 1]);
  if (next && !isCompanyName && head.end - head.start <= MAX_MODIFIER_COUNT) {
    return extendRole(note, { kind: next.value, start: head.start, end: next.end });
  }

  const link = tokens[head.end]?.key ?? '';
  const department = DEPARTMENTS.matchAt(tokens, ['of', 'für'].includes(link) ? head.end + 1 : head.end);
  if (department && head.kind === 'position' && !isProperNoun({ ...note, isCased: true }, department.end)) {
    return { ...head, end: department.end };
  }
  const hasSpeciality =
    link === 'für' || (link === 'of' && ['head', 'professor'].includes(tokens[head.end - 1]?.key ?? ''));
  if (!hasSpeciality) return head;
  const end = skipTokens(tokens, head.end + 1, (token, index) => {
    return index - head.end <= 2 && isWord(token) && !isOrdinaryWord(token) && !CLAUSE_CUES.matchAt(tokens, index);
  });
  return end > head.end + 1 ? { ...head, end } : head;
}

function isOtherUse(note: Note, role: Role, name: Span | undefined): boolean {
  const { tokens } = note;
  const lead = tokens.slice(Math.max(0, role.start - 2), role.start);
  const isHonorific = HONORIFICS.hasWord(tokens[role.start]) && name?.start === role.end;
  const isSomeoneElse = lead.some((token) => ['my', 'our', 'mein', 'meine', 'meinen'].includes(token.key)) && !name;
  const isEventName =
    VENUE_WORDS.hasWord(tokens[role.end]) || CUES_BEFORE_NAME.matchBefore(tokens, role.start)?.value === 'organization';
  const isPersonName = FIRST_NAMES.hasWord(tokens[role.start]) && role.end - role.start > 1;
  return isHonorific || isSomeoneElse || isEventName || isPersonName || lead.some((token) => NEGATIONS.hasWord(token));
}

/** Returns the first role in a clause that describes the contact. */
export function findRole(note: Note, clauses: Clause[], name: Span | undefined): Role | undefined {
  for (const clause of clauses.filter(({ kind }) => DESCRIBING_KINDS.includes(kind))) {
    for (let index = clause.bodyStart; index < clause.end; index += 1) {
      if (isInSpan(name, index)) continue;
      const start = findModifierStart(note, index, clause, name);
      const noun = matchRoleNoun(note.tokens, index);
      const head = noun ? { kind: noun.value, start: index, end: noun.end } : matchAgentNoun(note, index, start);
      if (!head) continue;

      const role = { ...extendRole(note, head), start };
      if (name && role.start < name.start) role.end = Math.min(role.end, name.start);
      if (!isOtherUse(note, role, name)) return role;
    }
  }
  return undefined;
}
