import { matchesDomain, type OnlineIdentity } from './emails';
import {
  createField,
  findSegmentBelow,
  haveSameHeight,
  joinSegments,
  type Segment,
  type SegmentField,
} from './segments';
import { hasIndustryWord, hasLegalForm, hasRoleWord, isCredential, isSlogan } from './signals';
import { GIVEN_NAMES, HONORIFICS, NAME_PARTICLES } from './vocabulary/people';
import { capitalizeWord, compactText, foldText, isUpperCase, listWords, selectBest, sumWeights } from './words';

const NAME_WORD = /^\p{L}[\p{L}\p{M}'.-]*$/u;
const DEGREE = /^[BMD][A-Z]{1,2}[a-z]{1,4}$/;
const GENERATION_SUFFIX = /^(?:[JS]r\.?|II|III|IV)$/i;
const MAX_NAME_WORD_COUNT = 5;
const MIN_NAME_SCORE = 1;
const LARGE_HEIGHT = 1.2;

interface NameCandidate {
  segments: Segment[];
  words: string[];
  hasTitle: boolean;
}

function isHonorific(word: string): boolean {
  return listWords(word).every((part) => HONORIFICS.has(part)) || /^(?:dipl|dott)\./i.test(word);
}

/** Two-letter degrees are also surnames: "MA" is a degree only after a name in mixed case, and "Ma" never. */
function removeTrailingCredentials(words: string[]): string[] {
  const isNameInCapitals = isUpperCase(words.join(' '));
  const credentialIndex = words.findIndex((word, index) => {
    const isSurname =
      /^\p{L}{2,4}$/u.test(word) && (word === capitalizeWord(word) || (isNameInCapitals && word.length === 2));
    return index > 1 && (isCredential(word) || DEGREE.test(word)) && !isSurname;
  });
  return credentialIndex === -1 ? words : words.slice(0, credentialIndex);
}

function readCandidate(segments: Segment[]): NameCandidate {
  const text = joinSegments(segments)
    .replace(/ ?[("“][^)"”]*[)"”]/g, '')
    .replace(/(?<=\p{L})0|0(?=\p{L})/gu, 'o')
    .replace(/^(?:i\. ?[AV]\.|ppa\.) /, '')
    .replace(/^(Dr|Prof|Mr|Mrs|Ms)\.(?=\p{Lu}\p{Ll})/u, '$1. ');
  const [head = '', ...tails] = text.split(/, ?/);
  const printedWords = head.split(' ');
  const nameIndex = printedWords.findIndex((word) => !isHonorific(word));
  const words = removeTrailingCredentials(printedWords.slice(Math.max(nameIndex, 0)));
  const hasTitle = words.length < printedWords.length || tails.some(isCredential);
  // "KRAUS, Lena" puts the surname first.
  if (words.length === 1 && tails.length === 1 && GIVEN_NAMES.has(foldText(tails[0] ?? ''))) words.unshift(...tails);
  return { segments, words: [...words, ...tails.filter((tail) => GENERATION_SUFFIX.test(tail))], hasTitle };
}

function countMailboxMatches(words: string[], { mailboxes }: OnlineIdentity): number {
  const parts = words.flatMap(listWords).map(compactText);
  const initials = words.map((word) => compactText(word).charAt(0)).join('');
  const counts = mailboxes.map((mailbox) => {
    if (initials.length > 1 && mailbox === initials) return 1;
    return parts.filter(
      (part) =>
        (part.length > 2 ? mailbox.includes(part) : mailbox === part) ||
        (mailbox.length > 2 && part.startsWith(mailbox)),
    ).length;
  });
  return Math.max(0, ...counts);
}

function scoreName(
  { segments, words, hasTitle }: NameCandidate,
  allSegments: Segment[],
  identity: OnlineIdentity,
): number {
  const text = words.join(' ');
  if (words.length > MAX_NAME_WORD_COUNT || !words.every((word) => NAME_WORD.test(word))) return -Infinity;
  const [firstSegment] = segments;
  const lastSegment = segments.at(-1);
  const followers = [
    findSegmentBelow(lastSegment, allSegments),
    ...allSegments.filter((other) => other.line === lastSegment?.line && other !== lastSegment),
  ];
  const mailboxMatchCount = countMailboxMatches(words, identity);
  const hasGivenName = GIVEN_NAMES.has(listWords(text)[0] ?? '');
  const isRepeated = allSegments.some(
    (other) =>
      !segments.includes(other) && hasLegalForm(other.text) && compactText(other.text).startsWith(compactText(text)),
  );

  return sumWeights([
    [words.length === 2 || words.length === 3, 2],
    [words.length > 3, 1],
    [words.length === 1, -4],
    [hasTitle, 4],
    [hasGivenName, 3],
    [mailboxMatchCount > 0, 4],
    [mailboxMatchCount > 1, 2],
    [followers.some((follower) => follower && hasRoleWord(follower.text)), 3],
    [(firstSegment?.relativeHeight ?? 1) >= LARGE_HEIGHT, 1],
    [segments.length > 1, -0.5],
    [hasRoleWord(text), hasGivenName ? -2 : -6],
    [hasIndustryWord(text), -5],
    [hasLegalForm(joinSegments(segments)), -8],
    [isSlogan(text), -4],
    [isRepeated, -3],
    [!hasGivenName && matchesDomain(text, identity), -2],
    [/^\p{Lu}/u.test(text) && words.some((word) => /^\p{Ll}+$/u.test(word) && !NAME_PARTICLES.has(word)), -3],
  ]);
}

function formatNameWord(word: string, index: number, words: string[]): string {
  if (GENERATION_SUFFIX.test(word) && /^I/.test(word)) return word;
  const isInnerWord = index > 0 && index < words.length - 1;
  const isParticle = isInnerWord && NAME_PARTICLES.has(word.toLowerCase());
  if (isUpperCase(word))
    return isParticle
      ? word.toLowerCase()
      : capitalizeWord(word).replace(/(?<=\bMc)\p{L}/u, (letter) => letter.toUpperCase());
  return word === word.toLowerCase() && !isParticle ? capitalizeWord(word) : word;
}

/** A large name can wrap onto a second line. */
function listWrappedNames(segments: Segment[]): Segment[][] {
  return segments.flatMap((upper) => {
    const lower = findSegmentBelow(upper, segments);
    if (!lower || !haveSameHeight(upper, lower)) return [];
    const hasSingleWordLine = [upper, lower].some((segment) => readCandidate([segment]).words.length === 1);
    const isLarge = upper.relativeHeight >= LARGE_HEIGHT;
    return (isLarge || (hasSingleWordLine && !upper.text.includes(' '))) && !hasRoleWord(lower.text)
      ? [[upper, lower]]
      : [];
  });
}

export function findName(segments: Segment[], identity: OnlineIdentity): SegmentField | null {
  const candidates = [...segments.map((segment) => [segment]), ...listWrappedNames(segments)].map(readCandidate);
  const best = selectBest(candidates, (candidate) => scoreName(candidate, segments, identity), MIN_NAME_SCORE);
  return best && createField(best.words.map(formatNameWord).join(' '), best.segments);
}
