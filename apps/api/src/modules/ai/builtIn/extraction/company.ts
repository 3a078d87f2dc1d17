import { isBoundary, isCapitalized, isSentenceEnd, skipTokens, skipTokensBackward } from '../text/tokens';
import { CITIES } from '../vocabulary/cities';
import { CLAUSE_CUES } from '../vocabulary/clauseCues';
import { DETERMINERS } from '../vocabulary/grammar';
import {
  CLIENTELE_LINKS,
  COMPANY_ARTICLES,
  COMPANY_LINKS_AFTER_NAME,
  COMPANY_LINKS_AFTER_ROLE,
  COMPANY_NAME_LINKS,
  ORIGIN_LINKS,
  WORKPLACE_LINKS,
} from '../vocabulary/links';
import { CUES_AFTER_NAME, CUES_BEFORE_NAME } from '../vocabulary/nameCues';
import { COMPANY_NOUNS, COMPANY_SUFFIXES, OWNERSHIP_WORDS, VENUE_WORDS } from '../vocabulary/organizations';
import { ROLE_ADJECTIVES } from '../vocabulary/professions';
import { TASK_VERBS } from '../vocabulary/taskCues';
import type { Clause } from './clauses';
import { isInSpan, type Note, type Span } from './note';
import { isFunctionWord, isLinkWord, isProperNoun } from './words';
import type { Role } from './role';
import { isService, matchRoleNoun } from './roleNouns';

const MAX_CASED_LENGTH = 6;
const MAX_DICTATED_LENGTH = 2;
const MAX_OWNERSHIP_DISTANCE = 4;

function isCompanyWord(note: Note, index: number, start: number): boolean {
  const { tokens } = note;
  const token = tokens[index];
  if (index - start >= MAX_CASED_LENGTH) return false;
  if (index > start && COMPANY_SUFFIXES.hasWord(token)) return !note.isCased || isCapitalized(token);
  if (index > start && token?.key === '&') return isCompanyWord(note, index + 1, start);
  if (token?.key === 'of') return tokens[index - 1]?.key === 'university';
  if (note.isCased) return isCapitalized(token) && !isFunctionWord(token);

  const isNoun = isProperNoun(note, index) || (index > start && CLAUSE_CUES.matchAt(tokens, index)?.value === 'family');
  return (
    index - start < MAX_DICTATED_LENGTH && isNoun && !matchRoleNoun(tokens, index) && !TASK_VERBS.matchAt(tokens, index)
  );
}

function hasCompanySuffix({ tokens }: Note, company: Span | undefined): boolean {
  return company !== undefined && company.end - company.start > 1 && COMPANY_SUFFIXES.hasWord(tokens[company.end - 1]);
}

/** Returns the proper nouns at `index`, unless they name a city, an event or someone's place. */
function readCompany(note: Note, index: number): Span | undefined {
  const { tokens } = note;
  const start = COMPANY_ARTICLES.matchAt(tokens, index)?.end ?? index;
  const end = skipTokens(tokens, start, (_token, next) => isCompanyWord(note, next, start));
  if (hasCompanySuffix(note, { start, end })) return { start, end };

  const isVenue = tokens.slice(start, end + 1).some((token) => VENUE_WORDS.hasWord(token));
  const isOtherName = isVenue || CITIES.matchAt(tokens, start)?.end === end || tokens[end]?.key === "'s";
  return end === start || isOtherName ? undefined : { start, end };
}

/** A phrase of its own after the name or role: "Jonas Eklund / Vinterby AB / CFO". */
function readListedCompany(note: Note, separatorIndex: number, role: Role | undefined): Span | undefined {
  const { tokens } = note;
  const start = separatorIndex + 1;
  if (!isBoundary(tokens[separatorIndex]) || isInSpan(role, start) || !isProperNoun(note, start)) return undefined;

  const company = readCompany(note, start);
  if (!company || !isBoundary(tokens[company.end])) return undefined;
  const isOtherPhrase = isService(tokens[company.end - 1]) || (isSentenceEnd(tokens[separatorIndex]) && !note.isCased);
  return isOtherPhrase && !hasCompanySuffix(note, company) ? undefined : company;
}

/** After a profession, a bare name is more often a place ("designer from Utrecht") unless its suffix says otherwise. */
function readCompanyAfterRole(note: Note, role: Role): Span | undefined {
  const link = COMPANY_LINKS_AFTER_ROLE.matchAt(note.tokens, role.end);
  const isAdjacent = link !== undefined || isProperNoun(note, role.end);
  const company = isAdjacent ? readCompany(note, link?.end ?? role.end) : readListedCompany(note, role.end, role);
  const linkWord = note.tokens[role.end];
  const isAmbiguous = !link || ORIGIN_LINKS.hasWord(linkWord) || (CLIENTELE_LINKS.hasWord(linkWord) && !note.isCased);
  return role.kind === 'position' || !isAmbiguous || hasCompanySuffix(note, company) ? company : undefined;
}

function readCompanyAfterName(note: Note, name: Span, role: Role | undefined): Span | undefined {
  const { tokens } = note;
  const linkIndex = skipTokens(
    tokens,
    name.end,
    (token) => isLinkWord(token) || token.key === ',' || token.key === '(',
  );
  const link = tokens[linkIndex];
  if (!COMPANY_LINKS_AFTER_NAME.hasWord(link)) return readListedCompany(note, name.end, role);

  // "met Ida at Slush" and "Ida bei Slush getroffen" name the location of the meeting.
  const company = readCompany(note, linkIndex + 1);
  const isMeeting =
    (linkIndex === name.end && CUES_BEFORE_NAME.matchBefore(tokens, name.start)?.value === 'contact') ||
    (company !== undefined && CUES_AFTER_NAME.hasWord(tokens[company.end])) ||
    DETERMINERS.hasWord(tokens[linkIndex + 1]);
  return isMeeting && WORKPLACE_LINKS.hasWord(link) && link?.key !== '@' ? undefined : company;
}

/** "works at Cedarwave", "she is with Cedarwave" */
function readEmployer(note: Note, { kind, bodyStart, subject }: Clause): Span | undefined {
  if (subject !== 'contact') return undefined;
  if (kind === 'employer') return readCompany(note, note.tokens[bodyStart]?.key === ',' ? bodyStart + 1 : bodyStart);
  if (kind !== 'contactSubject' && kind !== 'identity') return undefined;
  const linkIndex = skipTokens(note.tokens, bodyStart, isLinkWord);
  return WORKPLACE_LINKS.hasWord(note.tokens[linkIndex]) ? readCompany(note, linkIndex + 1) : undefined;
}

/** "Quillstack's CTO" */
function readCompanyBeforeRole(note: Note, role: Role): Span | undefined {
  const end = skipTokensBackward(note.tokens, role.start, (token) => ROLE_ADJECTIVES.hasWord(token)) - 1;
  if (note.tokens[end]?.key !== "'s" || role.kind !== 'position') return undefined;
  const start = skipTokensBackward(note.tokens, end, (_token, index) => {
    return end - index <= MAX_DICTATED_LENGTH && isProperNoun(note, index);
  });
  return start < end ? { start, end } : undefined;
}

/** "his logistics startup Kargo", "ihre Agentur Nordlicht" */
function readOwnCompany(note: Note): Span | undefined {
  const { tokens } = note;
  return COMPANY_NOUNS.matchAll(tokens)
    .filter(({ start }) => {
      const lead = tokens.slice(Math.max(0, start - MAX_OWNERSHIP_DISTANCE), start);
      return lead.some((token) => OWNERSHIP_WORDS.hasWord(token));
    })
    .map(({ end }) => readCompany(note, COMPANY_NAME_LINKS.skipPhrases(tokens, end)))
    .find(Boolean);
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
    readOwnCompany(note),
  ];
  return candidates.find((company) => company && !isInSpan(name, company.start));
}
