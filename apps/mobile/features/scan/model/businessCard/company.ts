import { matchesDomain, type OnlineIdentity } from './emails';
import {
  createField,
  findSegmentBelow,
  haveSameHeight,
  joinSegments,
  type Segment,
  type SegmentField,
} from './segments';
import { hasIndustryWord, hasLegalForm, hasRoleWord, isSlogan } from './signals';
import { DEPARTMENT_WORDS } from './vocabulary/companies';
import { compactText, convertToTitleCase, isConnector, isUpperCase, listWords, selectBest, sumWeights } from './words';

const MIN_COMPANY_SCORE = 1.5;
const LARGE_HEIGHT = 1.3;

function isLarge(segment: Segment): boolean {
  return segment.relativeHeight >= LARGE_HEIGHT;
}

/** "NORTHSTAR" above a smaller "LOGISTICS". */
function isLogoDescriptor(upper: Segment, lower: Segment): boolean {
  const isShortLineInCapitals = isUpperCase(lower.text) && /^[\p{L} ]{1,24}$/u.test(lower.text);
  return isLarge(upper) && isShortLineInCapitals && hasIndustryWord(lower.text) && !hasIndustryWord(upper.text);
}

/** "Rechtsanwälte PartG mbB" has a legal form but no name of its own. */
function isGenericLegalName(text: string): boolean {
  const isGenericWord = (word: string): boolean =>
    word === '&' || hasIndustryWord(word) || hasLegalForm(`Name ${word}`);
  return hasLegalForm(`Name ${text}`) && text.split(' ').every(isGenericWord);
}

/** A logo often sets the company's name on two lines. */
function continuesName(upper: Segment, lower: Segment, nameHeight: number): boolean {
  const repeatsUpper = compactText(lower.text).startsWith(compactText(upper.text));
  if (repeatsUpper || hasLegalForm(upper.text) || isSlogan(lower.text)) return false;
  const isJoined =
    /[&+]$/.test(upper.text) || /^[&+]/.test(lower.text) || isConnector(upper.text.split(' ').at(-1) ?? '');
  const isOneLogo =
    isLarge(upper) && isLarge(lower) && (haveSameHeight(upper, lower) || lower.relativeHeight > nameHeight);
  return isJoined || isOneLogo || isLogoDescriptor(upper, lower) || isGenericLegalName(lower.text);
}

function scoreCompany(segments: Segment[], allSegments: Segment[], identity: OnlineIdentity): number {
  const text = joinSegments(segments);
  const height = Math.max(...segments.map((segment) => segment.relativeHeight));
  const others = allSegments.filter((other) => !segments.includes(other));
  const isLegalName = hasLegalForm(text);
  const spellsOutLogo = others.some(
    (other) =>
      other.relativeHeight > height && other.text.length > 2 && compactText(text).includes(compactText(other.text)),
  );
  const isListItem = others.filter((other) => other.line === segments[0]?.line).length > 1;

  return sumWeights([
    [isLegalName, 7],
    [matchesDomain(text, identity), 3],
    [hasIndustryWord(text), 1.5],
    [segments.some(isLarge), 2],
    [others.every((other) => other.relativeHeight <= height), 1],
    [segments.length > 1, 1],
    [spellsOutLogo, 4],
    [listWords(text).join('').length <= 2, -3],
    [others.some((other) => hasIndustryWord(other.text) && other.text.includes(` ${text} `)), -3],
    [!isLegalName && isSlogan(text), -4],
    [!isLegalName && isListItem, -2],
    [!isLegalName && hasRoleWord(text), -1],
    [listWords(text).some((word) => DEPARTMENT_WORDS.has(word)), -2],
    [/^(?:an? |part of|member of|ein unternehmen|mitglied)/i.test(text), -6],
  ]);
}

export function findCompany(
  segments: Segment[],
  name: SegmentField | null,
  role: SegmentField | null,
  identity: OnlineIdentity,
): SegmentField | null {
  const remaining = segments.filter((segment) => ![name, role].some((field) => field?.segments.includes(segment)));
  const nameHeight = name?.segments[0]?.relativeHeight ?? Infinity;
  const candidates = remaining.map((upper) => {
    const lower = findSegmentBelow(upper, remaining);
    return lower && continuesName(upper, lower, nameHeight) ? [upper, lower] : [upper];
  });
  const best = selectBest(candidates, (candidate) => scoreCompany(candidate, remaining, identity), MIN_COMPANY_SCORE);
  if (!best) return null;

  const text = best.map((segment) => convertToTitleCase(segment.text)).join(' ');
  return createField(text.replace(/ \(haftungsbeschränkt\)/i, ''), best);
}
