import type { PhraseSet } from '../text/PhraseTable';
import { hasEnding, isBoundary, skipTokens } from '../text/tokens';
import { CITIES } from '../vocabulary/cities';
import { CUSTOMER_WORDS } from '../vocabulary/clauseCues';
import { CORRECTIONS, NEGATIONS } from '../vocabulary/grammar';
import { COMPANION_LINKS, DESTINATION_LINKS, LOCATION_LINKS, ORIGIN_LINKS, RESIDENCE_LINKS } from '../vocabulary/links';
import { CUES_BEFORE_NAME } from '../vocabulary/nameCues';
import { PREMISES_ENDINGS } from '../vocabulary/organizations';
import type { Clause } from './clauses';
import type { Need } from './needs';
import { isInSpan, type Note, type Span } from './note';
import { isLinkWord, readPlace } from './words';

interface PersonSpans {
  name?: Span;
  role?: Span;
  company?: Span;
}

const MAX_LINK_DISTANCE = 3;

/** Reads the place after one of `links` at `index`. Of "in Leeds, no sorry, in York", it returns York. */
function readLinkedPlace(note: Note, index: number, links: PhraseSet): Span | undefined {
  const { tokens } = note;
  const link = links.matchAt(tokens, index);
  const place = link && readPlace(note, link.end);
  const correction = place && CORRECTIONS.matchAt(tokens, skipTokens(tokens, place.end, isBoundary));
  if (!correction) return place;
  return readPlace(note, links.skipPhrases(tokens, skipTokens(tokens, correction.end, isBoundary))) ?? place;
}

function findPlaceInSpan(note: Note, span: Span | undefined, links: PhraseSet): Span | undefined {
  for (let index = span?.start ?? 0; isInSpan(span, index) && !NEGATIONS.hasWord(note.tokens[index]); index += 1) {
    const place = readLinkedPlace(note, index, links);
    if (place) return place;
  }
  return undefined;
}

/** Reads "from Utrecht" or "is still in Cork" directly after `end`. */
function readAttachedPlace(note: Note, end: number, links: PhraseSet): Span | undefined {
  const index = skipTokens(note.tokens, end, (token, next) => {
    const isOriginComma = token.key === ',' && ORIGIN_LINKS.matchAt(note.tokens, next + 1) !== undefined;
    return next - end < MAX_LINK_DISTANCE && (isLinkWord(token) || isOriginComma);
  });
  return readLinkedPlace(note, index, links);
}

/** The place follows the cue, or precedes it as in "nach Bonn gezogen" and "Berlin based". */
function readResidence(note: Note, clause: Clause): Span | undefined {
  const body = { start: clause.bodyStart, end: clause.end };
  const lead = body.start === body.end ? clause.previous : undefined;
  if (NEGATIONS.hasWord(note.tokens[clause.start - 1])) return undefined;
  if (clause.kind === 'relocation') {
    return findPlaceInSpan(note, body, DESTINATION_LINKS) ?? findPlaceInSpan(note, clause.previous, DESTINATION_LINKS);
  }
  if (clause.kind !== 'residence') return undefined;
  return (
    findPlaceInSpan(note, lead ?? body, RESIDENCE_LINKS) ??
    CITIES.matchBefore(note.tokens, clause.start) ??
    (body.start < body.end ? readPlace(note, body.start) : undefined)
  );
}

/** A phrase of its own: "plumber, Chicago". An unknown word counts only directly after the role or company. */
function readListedCity(note: Note, clause: Clause, { role, company }: PersonSpans): Span | undefined {
  const place = clause.kind === 'plain' ? readPlace(note, clause.start) : undefined;
  if (place?.end !== clause.end || isInSpan(role, place.start)) return undefined;
  const followsPerson = [role, company].some((span) => span?.end === clause.start - 1);
  const isInSentence = !note.isCased || note.tokens[clause.start - 1]?.key !== '.';
  return CITIES.matchAt(note.tokens, clause.start) || (followsPerson && isInSentence) ? place : undefined;
}

/** "has a practice in Leeds", but not "met at a cafe in Leeds". */
function readPremisesCity(note: Note, clause: Clause): Span | undefined {
  const words = note.tokens.slice(clause.start, clause.end);
  const offset = words.findIndex((word) => hasEnding(word, PREMISES_ENDINGS));
  const lead = words.slice(0, offset);
  const isVisited = CUES_BEFORE_NAME.matchAll(lead).some((cue) => cue.value === 'organization');
  if (offset < 0 || isVisited || clause.kind === 'seek' || clause.kind === 'past') return undefined;
  return readAttachedPlace(note, clause.start + offset + 1, RESIDENCE_LINKS);
}

/** "he is in Gdansk now", but not "he is in Paris this week". */
function readCurrentCity(note: Note, clause: Clause): Span | undefined {
  const place = readAttachedPlace(note, clause.bodyStart, RESIDENCE_LINKS);
  const isLasting = place && note.tokens.slice(place.end, clause.end).every(isLinkWord);
  return isLasting ? CITIES.matchAt(note.tokens, place.start) : undefined;
}

function readCustomerCity(note: Note, need: Need): Span | undefined {
  const seeksCustomers = note.tokens.slice(need.start, need.end).some((token) => CUSTOMER_WORDS.hasWord(token));
  const place = need.kind === 'seek' && seeksCustomers ? findPlaceInSpan(note, need, RESIDENCE_LINKS) : undefined;
  return place && CITIES.matchAt(note.tokens, place.start);
}

/** Tries the evidence from strongest to weakest. The location of a meeting is never evidence. */
export function findHomeCity(note: Note, clauses: Clause[], needs: Need[], person: PersonSpans): Span | undefined {
  const { tokens } = note;
  const { name, role, company } = person;
  const contactClauses = clauses.filter((clause) => clause.subject === 'contact');
  const pronounClauses = contactClauses.filter((clause) => clause.kind === 'contactSubject');

  const candidates = [
    ...contactClauses.map((clause) => readResidence(note, clause)).reverse(),
    CITIES.matchBefore(
      tokens,
      tokens.findIndex((token) => token.key === '-based'),
    ),
    role && readAttachedPlace(note, role.end, LOCATION_LINKS),
    role && (CITIES.matchBefore(tokens, role.start) ?? CITIES.matchAt(tokens, role.end)),
    name && readAttachedPlace(note, name.end, ORIGIN_LINKS),
    company &&
      readAttachedPlace(
        note,
        company.end,
        role || company.start > (name?.end ?? 0) + 1 ? LOCATION_LINKS : ORIGIN_LINKS,
      ),
    ...pronounClauses.map((clause) => readAttachedPlace(note, clause.bodyStart, ORIGIN_LINKS)),
    ...contactClauses.map((clause) => readListedCity(note, clause, person) ?? readPremisesCity(note, clause)),
    ...pronounClauses.map((clause) => readCurrentCity(note, clause)),
    ...needs.map((need) => readCustomerCity(note, need)),
  ];
  return candidates.find((place) => place && !isInSpan(name, place.start) && !isInSpan(company, place.start));
}

function readFamilyLocation(note: Note, clause: Clause): Span | undefined {
  if (clause.kind === 'origin') return readAttachedPlace(note, clause.bodyStart, ORIGIN_LINKS);
  if (clause.kind !== 'family') return readResidence(note, clause);
  if (COMPANION_LINKS.matchBefore(note.tokens, clause.start)) return undefined;
  return readAttachedPlace(note, clause.bodyStart, LOCATION_LINKS) ?? CITIES.matchAt(note.tokens, clause.bodyStart);
}

export function findFamilyLocation(note: Note, clauses: Clause[]): Span | undefined {
  return clauses
    .filter((clause) => clause.subject === 'relative')
    .map((clause) => readFamilyLocation(note, clause))
    .find(Boolean);
}
