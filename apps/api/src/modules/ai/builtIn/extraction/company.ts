import { isBoundary, isCapitalized, isSentenceEnd, skipTokens, skipTokensBackward } from '../text/tokens';
import { CITIES } from '../vocabulary/cities';
import { CLAUSE_CUES } from '../vocabulary/clauseCues';
import { DETERMINERS } from '../vocabulary/grammar';
import { CUES_BEFORE_NAME } from '../vocabulary/nameCues';
import { COMPANY_SUFFIXES, VENUE_WORDS } from '../vocabulary/organizations';
import type { Clause } from './clauses';
import { isInSpan, type Note, type Span } from './note';
import { isFunctionWord, isProperNoun } from './properNouns';
import type { Role } from './role';
import { matchRoleNoun } from './roleNouns';

const MAX_CASED_LENGTH = 6;
const MAX_DICTATED_LENGTH = 2;
const LINKS_AFTER_ROLE = [
  'at',
  '@',
  'of',
  'for',
  'with',
  'from',
  'bei',
  'beim',
  'von',
  'vom',
  'der',
  'des',
  'im',
  'am',
  'an',
];
const LINKS_AFTER_NAME = ['from', 'of', '@', 'at', 'von', 'vom', 'bei'];
const DEFINITE_ARTICLES = ['the', 'der', 'dem', 'die', 'firma'];
const OWNERSHIP_VERBS = ['runs', 'leads', 'manages', 'betreibt'];

function isCompanyWord(note: Note, index: number, start: number): boolean {
  const { tokens } = note;
  const token = tokens[index];
  if (index > start && COMPANY_SUFFIXES.hasWord(token)) return !note.isCased || isCapitalized(token);
  if (index > start && token?.key === '&')
    return isProperNoun(note, index + 1) || COMPANY_SUFFIXES.hasWord(tokens[index + 1]);
  if (token?.key === 'of') return tokens[index - 1]?.key === 'university';
  if (!note.isCased) {
    const isNoun =
      isProperNoun(note, index) || (index > start && CLAUSE_CUES.matchAt(tokens, index)?.value === 'family');
    return index - start < MAX_DICTATED_LENGTH && isNoun && !matchRoleNoun(tokens, index);
  }
  const isCapitalizedWord = isCapitalized(token) && token?.key !== 'i' && !isFunctionWord(token);
  return (
    index - start < MAX_CASED_LENGTH &&
    (index === start ? isCapitalizedWord : isCapitalizedWord || /^\d+$/.test(token?.key ?? ''))
  );
}

function readCompany(note: Note, index: number): Span | undefined {
  const { tokens } = note;
  const start = skipTokens(tokens, index, (token) => DEFINITE_ARTICLES.includes(token.key));
  const end = skipTokens(tokens, start, (_token, next) => isCompanyWord(note, next, start));
  const isVenue = tokens
    .slice(start, end + 1)
    .some((token) => VENUE_WORDS.hasWord(token) && !isCapitalized(tokens[start - 1]));
  const isCity = CITIES.matchAt(tokens, start)?.end === end;
  const isPossessive = tokens[end]?.key === "'s" && !isBoundary(tokens[end + 1]);
  return end === start || isCity || isPossessive || (isVenue && !COMPANY_SUFFIXES.hasWord(tokens[end - 1]))
    ? undefined
    : { start, end };
}

/** A phrase of its own next to the name or role: "Jonas Eklund / Vinterby AB / CFO". */
function readListedCompany(note: Note, separatorIndex: number, role: Role | undefined): Span | undefined {
  const { tokens } = note;
  const start = separatorIndex + 1;
  if (!tokens[separatorIndex] || !isBoundary(tokens[separatorIndex]) || isInSpan(role, start)) return undefined;
  const company = isProperNoun(note, start) ? readCompany(note, start) : undefined;
  if (!company || !isBoundary(tokens[company.end]) || tokens[company.end - 1]?.key.includes('beratung'))
    return undefined;
  return isSentenceEnd(tokens[separatorIndex]) && !note.isCased ? undefined : company;
}

function readCompanyAfterRole(note: Note, role: Role): Span | undefined {
  const link = note.tokens[role.end]?.key ?? '';
  // "a designer from Utrecht" names a place, and "a coach for Teams" a clientele.
  if (role.kind === 'profession' && ['from', 'for'].includes(link) && !hasCompanySuffix(note, role.end + 1))
    return undefined;
  if (LINKS_AFTER_ROLE.includes(link)) return readCompany(note, role.end + 1);
  if (role.kind === 'position' && isProperNoun(note, role.end)) return readCompany(note, role.end);
  const isListed = role.kind === 'position' || hasCompanySuffix(note, role.end + 1);
  return isListed ? readListedCompany(note, role.end, role) : undefined;
}

function hasCompanySuffix(note: Note, start: number): boolean {
  const company = readCompany(note, start);
  return company !== undefined && COMPANY_SUFFIXES.hasWord(note.tokens[company.end - 1]);
}

function readCompanyAfterName(note: Note, name: Span, role: Role | undefined): Span | undefined {
  const { tokens } = note;
  const linkIndex = skipTokens(tokens, name.end, (token) =>
    ['is', "'s", 'ist', 'now', 'jetzt', '(', ','].includes(token.key),
  );
  const link = tokens[linkIndex]?.key ?? '';
  if (!LINKS_AFTER_NAME.includes(link)) return readListedCompany(note, name.end, role);

  // "met Ida at Slush" names the meeting's location.
  const isMeeting = linkIndex === name.end && CUES_BEFORE_NAME.matchBefore(tokens, name.start)?.value === 'contact';
  const isLocation =
    (isMeeting && ['at', 'bei'].includes(link)) || (DETERMINERS.hasWord(tokens[linkIndex + 1]) && link === 'at');
  return isLocation ? undefined : readCompany(note, linkIndex + 1);
}

function readEmployer(note: Note, clause: Clause): Span | undefined {
  const { tokens } = note;
  const isOwnership = note.isCased && OWNERSHIP_VERBS.includes(tokens[clause.start]?.key ?? '');
  if (clause.kind === 'employer') return readCompany(note, clause.bodyStart);
  if (isOwnership) {
    const company = readCompany(note, clause.bodyStart);
    return company && (isBoundary(tokens[company.end]) || isFunctionWord(tokens[company.end])) ? company : undefined;
  }
  if (clause.kind !== 'contactSubject' && clause.kind !== 'identity') return undefined;
  const linkIndex = skipTokens(
    tokens,
    clause.bodyStart,
    (token) => isFunctionWord(token) && !['at', 'with', 'bei'].includes(token.key),
  );
  return ['at', 'with', 'bei'].includes(tokens[linkIndex]?.key ?? '') ? readCompany(note, linkIndex + 1) : undefined;
}

/** "Quillstack's CTO" */
function readCompanyBeforeRole(note: Note, role: Role): Span | undefined {
  if (note.tokens[role.start - 1]?.key !== "'s" || role.kind !== 'position') return undefined;
  const end = role.start - 1;
  const start = skipTokensBackward(note.tokens, end, (_token, index) => end - index <= 3 && isProperNoun(note, index));
  return start < end ? { start, end } : undefined;
}

export function findCompany(
  note: Note,
  clauses: Clause[],
  name: Span | undefined,
  role: Role | undefined,
): Span | undefined {
  const candidates = [
    role && readCompanyAfterRole(note, role),
    ...clauses.map((clause) => readEmployer(note, clause)),
    name && readCompanyAfterName(note, name, role),
    role && readCompanyBeforeRole(note, role),
  ];
  return candidates.find((company) => company && !isInSpan(name, company.start));
}
