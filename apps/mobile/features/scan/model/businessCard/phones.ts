import { isSupportedCountry, parsePhoneNumberFromString, type CountryCode, type PhoneNumber } from 'libphonenumber-js';

import { findAddressCountry } from './country';
import { removeOnlineAddresses } from './emails';
import type { CardField, CardLine } from './lines';
import { classifyLabel, findLabelToTheLeft, type LabelKind } from './phoneLabels';

const NUMBER_PATTERN = /(\(?\+? ?\(?\d[\d ()./-]{5,}\d)/;
const OPENING_HOURS = /(?<![\d.])\d{1,2}[.:]\d\d ?- ?\d{1,2}[.:]\d\d(?!\d)/g;
/** The United States, Portugal and Brazil. */
const LONG_POSTAL_CODE = /\b[A-Z]{2} \d{5}-\d{4}\b|(?<![\d-] ?)\d{4,5}-\d{3}(?= \p{Lu}\p{Ll}{3})/gu;
const DIALLING_PREFIX = /^[+(0]/;
const MIN_DIGIT_COUNT = 7;
const MIN_PAIR_DIGIT_COUNT = 8;
const MIN_UNPREFIXED_DIGIT_COUNT = 10;

interface PrintedNumber {
  digits: string;
  labelKind: LabelKind;
  lineIndex: number;
}

function countDigits(text: string): number {
  return text.replace(/\D/g, '').length;
}

/** Text recognition confuses 0 with O, and 1 with l and I. */
function repairDigits(text: string): string {
  return text.replace(/(?<!\p{L})(?=[OoIl]*\d)[\dOoIl]{2,}(?!\p{L})/gu, (token) =>
    token.replace(/o/gi, '0').replace(/[Il]/g, '1'),
  );
}

function isPhoneNumber({ digits, labelKind }: PrintedNumber): boolean {
  if (labelKind === 'fax' || labelKind === 'registry') return false;
  // A house number followed by a postal code also has seven digits.
  const isAmbiguous = labelKind === 'other' && !DIALLING_PREFIX.test(digits);
  return countDigits(digits) >= (isAmbiguous ? MIN_UNPREFIXED_DIGIT_COUNT : MIN_DIGIT_COUNT);
}

function listPrintedNumbers(line: CardLine, lines: CardLine[]): PrintedNumber[] {
  const text = repairDigits(removeOnlineAddresses(line.text))
    .replace(OPENING_HOURS, '|')
    .replace(LONG_POSTAL_CODE, '|');
  // Numbers are at the odd indexes, between the texts that can hold their labels.
  const parts = text.split(NUMBER_PATTERN);
  const areLabelsTrailing = classifyLabel(parts[0] ?? '') === 'none' && classifyLabel(parts.at(-1) ?? '') !== 'none';
  const numbers: PrintedNumber[] = [];
  let labelKind = classifyLabel(findLabelToTheLeft(line, lines));

  for (let partIndex = 1; partIndex < parts.length; partIndex += 2) {
    const adjacentKind = classifyLabel(parts[areLabelsTrailing ? partIndex + 1 : partIndex - 1] ?? '');
    // A number without a label continues the previous one, as in "Fax 0123, 0124".
    if (adjacentKind !== 'none') labelKind = adjacentKind;
    numbers.push({ digits: parts[partIndex]?.trim() ?? '', labelKind, lineIndex: line.index });
  }
  return numbers;
}

function parseNumber(digits: string, countries: CountryCode[]): PhoneNumber | undefined {
  const text = digits
    .replace(/^\(?00(?=[1-9])/, '+')
    .replace(/^\(\+/, '+')
    .replace(/(?<=\+[\d) ]+)\(0\)/, '');
  const candidates = [undefined, ...countries].map((country) => parsePhoneNumberFromString(text, country));
  return (
    candidates.find((candidate) => candidate?.isValid()) ?? candidates.find((candidate) => candidate?.isPossible())
  );
}

/** The second number can omit the area code of the first, as in "044 2555 0142 / 2555 0143". */
function parseNumberPair(firstDigits: string, secondDigits: string, countries: CountryCode[]): string[] {
  const firstNumber = parseNumber(firstDigits, countries);
  if (!firstNumber?.isValid()) return [];
  const secondNumber = parseNumber(secondDigits, countries);
  if (secondNumber?.isValid()) return [firstNumber.number, secondNumber.number];
  const suffix = secondDigits.replace(/\D/g, '');
  if (suffix === '' || suffix.length >= firstNumber.nationalNumber.length) return [];
  return [firstNumber.number, firstNumber.number.slice(0, -suffix.length) + suffix];
}

/** One run of digits can hold two numbers, as in "030 1234567 / 0171 1234567". */
function parseNumberRun(digits: string, countries: CountryCode[]): string[] {
  const wholeNumber = parseNumber(digits, countries);
  if (wholeNumber) return [wholeNumber.number];
  const separator = [/ ?\/ ?/g, / - /g, / (?=[(0])/g]
    .flatMap((pattern) => [...digits.matchAll(pattern)])
    .find(({ index }) => countDigits(digits.slice(0, index)) >= MIN_PAIR_DIGIT_COUNT);
  if (!separator) return [];
  return parseNumberPair(
    digits.slice(0, separator.index),
    digits.slice(separator.index + separator[0].length),
    countries,
  );
}

export function findPhones(lines: CardLine[], region: string | undefined): CardField[] {
  const printedNumbers = lines.flatMap((line) => listPrintedNumbers(line, lines)).filter(isPhoneNumber);
  const regionCode = region?.toUpperCase() ?? '';
  // A card from abroad often prints the country prefix on one number only.
  const cardCountry = printedNumbers.map(({ digits }) => parseNumber(digits, [])?.country).find(Boolean);
  const countries = [cardCountry ?? findAddressCountry(lines) ?? '', regionCode].filter((code) =>
    isSupportedCountry(code),
  );

  return printedNumbers.flatMap(({ digits, labelKind, lineIndex }) => {
    const values = parseNumberRun(digits, countries);
    const isKeptAsPrinted =
      values.length === 0 && (labelKind === 'phone' || DIALLING_PREFIX.test(digits) || countries.length === 0);
    return (isKeptAsPrinted ? [digits] : values).map((value) => ({ value, lineIndexes: [lineIndex] }));
  });
}

/** Replaces phone and fax numbers with a separator, because their digit groups resemble postal codes. */
export function removePhoneNumbers(line: CardLine): CardLine {
  const numbers = listPrintedNumbers(line, []).filter((number) => number.labelKind === 'fax' || isPhoneNumber(number));
  return { ...line, text: numbers.reduce((text, { digits }) => text.replace(digits, '|'), line.text) };
}
