import { isBoundary, skipTokens } from '../text/tokens';
import { CITIES } from '../vocabulary/cities';
import { CUSTOMER_WORDS } from '../vocabulary/clauseCues';
import { CORRECTIONS, NEGATIONS } from '../vocabulary/grammar';
import { type Clause, getSubject, isLinkWord } from './clauses';
import type { NeedClause } from './needs';
import { isInSpan, type Note, type Span } from './note';
import { readPlace } from './properNouns';
import type { Role } from './role';

const RESIDENCE_PREPOSITIONS = ['in', 'near', 'outside', 'of', 'bei', 'nahe', 'von'];
const DESTINATION_PREPOSITIONS = ['to', 'nach'];
const ORIGIN_PREPOSITIONS = ['from', 'aus'];

export interface PersonSpans {
  name?: Span;
  role?: Role;
  company?: Span;
}

/** Of "in Leeds, no sorry, in York", returns York. */
function readCorrectedPlace(note: Note, start: number): Span | undefined {
  const { tokens } = note;
  const place = readPlace(note, start);
  const correction = place && CORRECTIONS.matchAt(tokens, skipTokens(tokens, place.end, isBoundary));
  if (!correction) return place;
  return (
    readPlace(
      note,
      skipTokens(tokens, correction.end, (token) => isBoundary(token) || token.key === 'in'),
    ) ?? place
  );
}

function findPlaceAfter(note: Note, span: Span, prepositions: string[]): Span | undefined {
  for (let index = span.start; index < span.end; index += 1) {
    const token = note.tokens[index];
    if (NEGATIONS.hasWord(token)) return undefined;
    const place = prepositions.includes(token?.key ?? '') ? readCorrectedPlace(note, index + 1) : undefined;
    if (place) return place;
  }
  return undefined;
}

function readResidence(note: Note, clause: Clause, previous: Clause | undefined): Span | undefined {
  const body = { start: clause.bodyStart, end: clause.end };
  const before = previous?.end === clause.start ? previous : { start: 0, end: 0 };
  if (NEGATIONS.hasWord(note.tokens[clause.start - 1])) return undefined;
  if (clause.kind === 'relocation') {
    return findPlaceAfter(note, body, DESTINATION_PREPOSITIONS) ?? findPlaceAfter(note, before, ['nach']);
  }
  if (clause.kind !== 'residence') return undefined;

  // The place precedes the cue in "Berlin based" and in "die in Bonn wohnt".
  return (
    findPlaceAfter(note, body, RESIDENCE_PREPOSITIONS) ??
    (body.start < body.end ? readPlace(note, body.start) : undefined) ??
    CITIES.matchBefore(note.tokens, clause.start)
  );
}

/** Reads "from Utrecht" or "in Cologne" directly after `index`. An unknown word after "from" may be a company. */
function readAttachedPlace(note: Note, index: number, prepositions: string[]): Span | undefined {
  const prepositionIndex = skipTokens(note.tokens, index, (token, next) => {
    return next - index < 4 && (isLinkWord(token) || [',', 'comes', 'kommt', 'over', 'back'].includes(token.key));
  });
  const isAttached = prepositions.includes(note.tokens[prepositionIndex]?.key ?? '');
  return isAttached ? readCorrectedPlace(note, prepositionIndex + 1) : undefined;
}

/** A city that stands alone, as in "plumber, Chicago", or in "Berlin-based". */
function readListedCity(note: Note, clause: Clause, { role, company }: PersonSpans): Span | undefined {
  const { tokens } = note;
  const place = clause.kind === 'plain' ? readPlace(note, clause.start) : undefined;
  if (place?.end !== clause.end || isInSpan(role, place.start)) return undefined;
  const followsPerson = [role, company].some((span) => span?.end === clause.start - 1) && note.isCased;
  return CITIES.matchAt(tokens, clause.start) || (followsPerson && tokens[clause.start - 1]?.key !== '.')
    ? place
    : undefined;
}

function readCustomerCity(note: Note, need: NeedClause): Span | undefined {
  const seeksCustomers = note.tokens.slice(need.start, need.end).some((token) => CUSTOMER_WORDS.hasWord(token));
  const place = need.kind === 'seek' && seeksCustomers ? findPlaceAfter(note, need, ['in']) : undefined;
  return place && CITIES.matchAt(note.tokens, place.start);
}

/** Tries the evidence from strongest to weakest. The location of a meeting is never evidence. */
export function findHomeCity(
  note: Note,
  clauses: Clause[],
  needs: NeedClause[],
  person: PersonSpans,
): Span | undefined {
  const { name, role, company } = person;
  const ownClauses = [...clauses.entries()].filter(
    ([index, clause]) => getSubject(note, clause, clauses[index - 1]) === 'contact',
  );
  const anyPreposition = [...ORIGIN_PREPOSITIONS, 'in'];

  const candidates = [
    ...ownClauses.map(([index, clause]) => readResidence(note, clause, clauses[index - 1])).reverse(),
    role && readAttachedPlace(note, role.end, anyPreposition),
    role && CITIES.matchBefore(note.tokens, role.start),
    role && CITIES.matchAt(note.tokens, role.end),
    name && readAttachedPlace(note, name.end, ORIGIN_PREPOSITIONS),
    company && readAttachedPlace(note, company.end, role ? anyPreposition : ['aus']),
    ...clauses
      .filter((clause) => clause.kind === 'contactSubject')
      .map((clause) => readAttachedPlace(note, clause.bodyStart, ORIGIN_PREPOSITIONS)),
    ...clauses.map((clause) => readListedCity(note, clause, person)),
    ...needs.map((need) => readCustomerCity(note, need)),
  ];
  return candidates.find((place) => place && !isInSpan(name, place.start) && !isInSpan(company, place.start));
}

export function findFamilyLocation(note: Note, clauses: Clause[]): Span | undefined {
  const places = clauses.map((clause, index) => {
    const previous = clauses[index - 1];
    if (getSubject(note, clause, previous) !== 'relative') return undefined;
    if (clause.kind !== 'family') return readResidence(note, clause, previous);
    const isCompanion = ['with', 'mit'].includes(note.tokens[clause.start - 2]?.key ?? '');
    if (isCompanion) return undefined;
    return (
      readAttachedPlace(note, clause.bodyStart, [...ORIGIN_PREPOSITIONS, 'in', 'near']) ??
      CITIES.matchAt(note.tokens, clause.bodyStart)
    );
  });
  return places.find(Boolean);
}
