import { removeOnlineAddresses } from './emails';
import { splitAtSeparators, type CardField, type CardLine } from './lines';
import { removePhoneNumbers } from './phones';
import { hasLegalForm, hasRegistryLabel, hasStreetWord } from './signals';
import { CONTACT_LABELS, FAX_LABELS, PHONE_LABELS } from './vocabulary/labels';
import { CITIES, REGIONS, STATE_CODES } from './vocabulary/places';
import { convertToTitleCase, listWords } from './words';

const PLACE_NAME = String.raw`(?:'s-)?\p{Lu}[\p{L}.'/-]*(?: \p{L}[\p{L}.'/-]*){0,4}`;
/** Most of Europe: "10969 Berlin", "CH-8008 Zürich", "116 40 Stockholm", "1012 AB Amsterdam", "00-950 Warszawa". */
const LEADING_POSTAL_CODE = new RegExp(
  String.raw`(?:^|(?<= )(?=\d{5} )|(?<=\d[a-z]? |[A-Z]-|^[A-Z]{1,2} |CEP |C\.?P\.? ))(?:\d{4} ?[A-Z]{2}|\d{3} \d{2}|\d{2}-\d{3}|\d{4,5}-\d{3}|\d{4,5}) (${PLACE_NAME})`,
  'u',
);
/** The United Kingdom, Canada, Ireland, Japan, and numeric codes such as those of the United States and India. */
const TRAILING_POSTAL_CODE =
  /(?:^| |(?<=\p{Ll})-)(?:[A-Z]{1,2}\d[A-Z\d]? ?\d[A-Z]{2}|[A-Z]\d[A-Z] ?\d[A-Z]\d|[A-Z]\d[\dW] [A-Z\d]{4}|(?<=\p{L} )\d{3}-\d{4}|\d{3} \d{3}|\d{4,6}(?:-\d{4})?)\.?$/u;
const WHOLE_PLACE_NAME = new RegExp(`^${PLACE_NAME}$`, 'u');

interface AddressPart {
  text: string;
  lineIndex: number;
}

function isListed(text: string, places: Set<string>): boolean {
  return places.has(listWords(text).join(' '));
}

function isRegion(text: string): boolean {
  return (
    STATE_CODES.has(text.replaceAll('.', '')) || isListed(text, REGIONS) || /^(?:Co\.|County) |[a-z]shire$/i.test(text)
  );
}

function isPlaceName(text: string): boolean {
  if (isListed(text, CITIES)) return true;
  const firstWord = listWords(text)[0] ?? '';
  const isLabel =
    CONTACT_LABELS.has(firstWord) ||
    PHONE_LABELS.has(firstWord) ||
    FAX_LABELS.has(firstWord) ||
    hasRegistryLabel(text) ||
    /\b(?:since|seit|est|established|founded|gegründet|depuis|awards?|winner|raum|büro)\b/i.test(text);
  return WHOLE_PLACE_NAME.test(text) && !isLabel && !hasStreetWord(text) && !hasLegalForm(text) && !isRegion(text);
}

/** "Sydney NSW" and "Berlin Germany" lose their last word; "Paris Cedex" and "Milano MI" too. */
function removeTrailingRegion(text: string): string {
  if (isListed(text, CITIES)) return text;
  const words = text.replace(/ cedex.*| \/ .*/i, '').split(' ');
  const wordCount = words.findIndex((_word, index) => index > 0 && isRegion(words.slice(index).join(' ')));
  return (wordCount > 0 ? words.slice(0, wordCount) : words).join(' ').replace(/(?<=\p{Ll}) [A-Z]{1,2}$|[./]$/u, '');
}

/** "12 High Street London" has no comma before its city. */
function removeLeadingStreet(text: string): string {
  if (/^P\.? ?O\.? Box \d+ /i.test(text)) return text.replace(/^\D+\d+ /, '');
  const words = text.split(' ');
  const streetIndex = words.findLastIndex((word) => hasStreetWord(`1 ${word}`) || /\d/.test(word));
  return /\d/.test(text) && words.some((word) => hasStreetWord(`1 ${word}`))
    ? words.slice(streetIndex + 1).join(' ')
    : text;
}

function listAddressParts(lines: CardLine[]): AddressPart[] {
  return lines.flatMap((line) =>
    splitAtSeparators(removeOnlineAddresses(removePhoneNumbers(line).text))
      .flatMap((text) => text.split(/[,;()]| [-/] | I /))
      .map((text) => ({ text: text.trim(), lineIndex: line.index }))
      .filter((part) => part.text !== ''),
  );
}

function readAfterPostalCode({ text, lineIndex }: AddressPart): AddressPart | null {
  const city = removeTrailingRegion(LEADING_POSTAL_CODE.exec(text)?.[1] ?? '');
  // "1200 Market Street" has the same shape.
  return isPlaceName(city) && !hasStreetWord(`1 ${city}`) ? { text: city, lineIndex } : null;
}

/** The city is in the part that holds the postal code, or in the nearest earlier part that is no region. */
function readBeforePostalCode(part: AddressPart, partIndex: number, parts: AddressPart[]): AddressPart | null {
  if (!TRAILING_POSTAL_CODE.test(part.text)) return null;
  const text = part.text.replace(TRAILING_POSTAL_CODE, '').replace(/ ?-$/, '');
  const candidates = [...parts.slice(Math.max(partIndex - 2, 0), partIndex), { ...part, text }].filter(
    (candidate) => candidate.text !== '',
  );
  // "New York" is the city when a region follows it, and the state otherwise.
  const cityPart = candidates.findLast(
    (candidate) => !isRegion(candidate.text) || (isListed(candidate.text, CITIES) && candidate !== candidates.at(-1)),
  );
  if (!cityPart) return null;
  const city = removeTrailingRegion(removeLeadingStreet(cityPart.text)).replace(/ \d{1,2}$/, '');
  return isPlaceName(city) ? { ...cityPart, text: city } : null;
}

/** "Austin, Texas" or "Lagos, Nigeria". */
function readBeforeRegion(part: AddressPart, partIndex: number, parts: AddressPart[]): AddressPart | null {
  const nextPart = parts[partIndex + 1];
  // MD, MA and PA after a name are degrees.
  const precedesRegion =
    nextPart?.lineIndex === part.lineIndex && isRegion(nextPart.text) && !/^(?:M\.?[DAS]|PA)\.?$/.test(nextPart.text);
  return precedesRegion && isPlaceName(part.text) && !/^(?:head|director|manager|vp|sales)\b/i.test(part.text)
    ? part
    : null;
}

function readListedCity(part: AddressPart): AddressPart | null {
  const text = removeTrailingRegion(part.text.replace(/^based in | \d{1,2}$/i, ''));
  const isCity = /^based in /i.test(part.text)
    ? isPlaceName(text)
    : isListed(text.replace(/ (?:am|an der|im|upon) .*/, ''), CITIES);
  return isCity ? { ...part, text } : null;
}

/** A state or a letter in the code marks an English-language address, whose first number is the house number. */
function readBeforeDistinctivePostalCode(
  part: AddressPart,
  partIndex: number,
  parts: AddressPart[],
): AddressPart | null {
  const postalCode = TRAILING_POSTAL_CODE.exec(part.text)?.[0] ?? '';
  const lastWord = part.text.replace(TRAILING_POSTAL_CODE, '').split(' ').at(-1) ?? '';
  return /[A-Z]/.test(postalCode) || isRegion(lastWord) ? readBeforePostalCode(part, partIndex, parts) : null;
}

/** In order of reliability. */
const CITY_RULES = [
  readBeforeDistinctivePostalCode,
  readAfterPostalCode,
  readBeforePostalCode,
  readBeforeRegion,
  readListedCity,
];

export function findCity(lines: CardLine[]): CardField | null {
  const parts = listAddressParts(lines);
  const cities = CITY_RULES.flatMap((readCity) => parts.flatMap((part, index) => readCity(part, index, parts) ?? []));
  const [city] = cities;
  return city ? { value: convertToTitleCase(city.text), lineIndexes: [city.lineIndex] } : null;
}
