import { matchesDomain, type OnlineIdentity } from './emails';
import {
  createField,
  findSegmentBelow,
  isDirectlyBelow,
  joinSegments,
  type Segment,
  type SegmentField,
} from './segments';
import { hasIndustryWord, hasLegalForm, hasRoleWord, isCredential, isSlogan } from './signals';

import { convertToTitleCase, isConnector, selectBest, sumWeights } from './words';

const MIN_ROLE_SCORE = 2;

function scoreRole(segment: Segment, name: SegmentField | null, identity: OnlineIdentity): number {
  const { text } = segment;
  const nameSegment = name?.segments.at(-1);
  const followsName =
    nameSegment !== undefined && (segment.line === nameSegment.line || isDirectlyBelow(nameSegment, segment));
  const isRole = hasRoleWord(text);
  const isOnlyCredentials = text.split(/[, ]+/).every(isCredential);

  return sumWeights([
    [isRole, 5],
    [followsName, 2.5],
    [nameSegment !== undefined && isDirectlyBelow(segment, nameSegment), 0.5],
    [segment.relativeHeight > (nameSegment?.relativeHeight ?? Infinity) * 1.1, -3],
    [hasLegalForm(text), -8],
    [/ (?:&|und|\+) Partner$/i.test(text) && !followsName, -4],
    [matchesDomain(text, identity), -2],
    [!isRole && hasIndustryWord(text), -1],
    [isSlogan(text), isRole && followsName ? -1 : -4],
    [isOnlyCredentials, -5],
  ]);
}

/** The rest of "Founder | CEO" is on the same line, and that of "Head of" on the next. */
function findContinuation(role: Segment, segments: Segment[]): Segment[] {
  const lastWord = role.text.split(' ').at(-1) ?? '';
  const below = findSegmentBelow(role, segments);
  if (below && (isConnector(lastWord) || /[&,]$/.test(lastWord) || /^(?:&|and|und|of|für) /.test(below.text)))
    return [below];
  return segments.filter(
    (other) => other !== role && other.line === role.line && hasRoleWord(other.text) && !hasLegalForm(other.text),
  );
}

export function findRole(
  segments: Segment[],
  name: SegmentField | null,
  identity: OnlineIdentity,
): SegmentField | null {
  const candidates = segments.filter((segment) => !name?.segments.includes(segment));
  const role = selectBest(candidates, (segment) => scoreRole(segment, name, identity), MIN_ROLE_SCORE);
  if (!role) return null;

  const roleSegments = [role, ...findContinuation(role, candidates)];
  const lastSegment = roleSegments.at(-1) ?? role;
  const { text: lineText } = role.line;
  const isSplitLine = lastSegment !== role && lastSegment.line === role.line;
  const text = isSplitLine
    ? lineText.slice(lineText.indexOf(role.text), lineText.lastIndexOf(lastSegment.text) + lastSegment.text.length)
    : joinSegments(roleSegments);
  return createField(convertToTitleCase(text || role.text), roleSegments);
}
