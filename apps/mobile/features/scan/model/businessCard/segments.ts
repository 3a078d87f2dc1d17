import { removeOnlineAddresses } from './emails';
import { splitAtSeparators, type CardField, type CardLine } from './lines';
import { hasIndustryWord, hasLegalForm, hasRegistryLabel, hasRoleWord, hasStreetWord, isCredential } from './signals';
import { CONTACT_LABELS, FAX_LABELS, PHONE_LABELS } from './vocabulary/labels';
import { CITIES, REGIONS } from './vocabulary/places';
import { listWords } from './words';

/** A piece of a line that can be a name, a role or a company. */
export interface Segment {
  text: string;
  line: CardLine;
  /** The line's height over the card's median line height; 1 without frames. */
  relativeHeight: number;
}

export interface SegmentField extends CardField {
  segments: Segment[];
}

const PRONOUNS = /\(?\b(?:she|he|they|sie|er) ?\/ ?(?:her|him|them|ihr|ihm)s?\b\)?/gi;
const OWNER_PREFIX =
  /^(Inh\.|Inhaberin|Inhaber|Geschäftsführerin|Geschäftsführer|Proprietor|Owner):? (?=\p{Lu}\S+ \p{Lu})/u;
/** Segments are compared in pairs, so their count is bounded. */
const MAX_SEGMENT_COUNT = 40;
const MAX_HEIGHT_DIFFERENCE = 0.12;

/** Separates "Ida Brandt, CEO" and "CEO at Kumo Labs", but not "Director, Customer Success". */
function splitAroundRole(text: string): string[] {
  const [, head = '', separator = '', tail = ''] = /^(.+?)(, | [-/] | (?:at|bei|chez|@) )(.+)$/.exec(text) ?? [];
  const [firstTailWord = '', ...otherTailWords] = tail.split(' ');
  if (isCredential(firstTailWord)) {
    const remainder = otherTailWords.join(' ').replace(/^[-/] /, '');
    return hasRoleWord(remainder) ? [`${head}, ${firstTailWord}`, remainder] : [text];
  }
  if (!hasRoleWord(head) && hasRoleWord(tail) && !hasLegalForm(tail) && !hasIndustryWord(head) && head.includes(' ')) {
    return [head, ...splitAroundRole(tail)];
  }
  const isEmployer = hasLegalForm(tail) || (/[a-z@]/.test(separator) && !/^(?:law|large)$/i.test(tail));
  return hasRoleWord(head) && isEmployer ? [head, tail] : [text];
}

/** Separates the company from the address in "Verdurance SAS - 4 quai des Saules". */
function splitBeforeAddress(text: string): string[] {
  const match = /^(\D+?)(?:, | - )(.*\d.*)$/.exec(text);
  return match?.[1] && hasLegalForm(match[1]) ? [match[1]] : [text];
}

function isContactDetail(text: string): boolean {
  const words = listWords(text);
  const isLabel = words.every((word) => PHONE_LABELS.has(word) || FAX_LABELS.has(word) || CONTACT_LABELS.has(word));
  if (isLabel || words.join('').length < 2) return true;
  if (hasLegalForm(text) && !/\d{4}/.test(text)) return false;
  const isPlace = text
    .split(/, | - /)
    .some((part) => [CITIES, REGIONS].some((places) => places.has(listWords(part).join(' '))));
  const hasNumber = text.replace(/\D/g, '').length > 3 || /^\d+\w? \p{Lu}.*,|\d[:.]\d|\d ?[ap]m\b/u.test(text);
  return (
    hasNumber ||
    (!hasRoleWord(text) &&
      (isPlace || hasStreetWord(text) || (hasRegistryLabel(text) && /\d|:|registered/i.test(text))))
  );
}

function getMedianHeight(lines: CardLine[]): number | undefined {
  const heights = lines.flatMap((line) => line.frame?.height ?? []).sort((first, second) => first - second);
  return heights[Math.floor((heights.length - 1) / 2)];
}

export function listSegments(lines: CardLine[], city: CardField | null): Segment[] {
  const medianHeight = getMedianHeight(lines);
  const segments = lines.flatMap((line) => {
    const relativeHeight = line.frame && medianHeight ? line.frame.height / medianHeight : 1;
    const isCityLine = city?.lineIndexes.includes(line.index);
    return splitAtSeparators(removeOnlineAddresses(line.text).replace(PRONOUNS, '').replace(OWNER_PREFIX, '$1|'))
      .flatMap(splitBeforeAddress)
      .flatMap(splitAroundRole)
      .map((text) => text.trim())
      .filter(
        (text) =>
          !isContactDetail(text) &&
          !(
            isCityLine &&
            !hasLegalForm(text) &&
            listWords(text)
              .join(' ')
              .includes(listWords(city?.value ?? '').join(' '))
          ),
      )
      .map((text) => ({ text, line, relativeHeight }));
  });
  return segments.slice(0, MAX_SEGMENT_COUNT);
}

/** True when `lower` is the next line of the same text block. */
export function isDirectlyBelow({ line: upper }: Segment, { line: lower }: Segment): boolean {
  if (!upper.frame || !lower.frame) return lower.index === upper.index + 1;
  const gap = lower.frame.top - upper.frame.top - upper.frame.height;
  const overlapsHorizontally =
    lower.frame.left < upper.frame.left + upper.frame.width && upper.frame.left < lower.frame.left + lower.frame.width;
  return (
    overlapsHorizontally && gap > -upper.frame.height / 2 && gap < Math.max(upper.frame.height, lower.frame.height)
  );
}

export function haveSameHeight(first: Segment, second: Segment): boolean {
  return Math.abs(first.relativeHeight / second.relativeHeight - 1) <= MAX_HEIGHT_DIFFERENCE;
}

export function findSegmentBelow(upper: Segment | undefined, segments: Segment[]): Segment | undefined {
  return upper && segments.find((segment) => segment.line !== upper.line && isDirectlyBelow(upper, segment));
}

export function createField(value: string, segments: Segment[]): SegmentField {
  return { value, segments, lineIndexes: segments.map((segment) => segment.line.index) };
}

export function joinSegments(segments: Segment[]): string {
  return segments.map((segment) => segment.text).join(' ');
}
