import type { NeedKind } from '@/lib/api/types';

import { removeDuplicates } from '../collections';
import { isJobConcept } from '../taxonomy/concepts';
import { PREMISES_WORDS, type ServiceType } from '../wordLists/serviceTypes';
import type { Token } from './tokens';
import { WEIGHT, type WeightedConcept } from './weights';

/** "software" in "software developer" or "software startups" is part of a name, and no product. */
function isPartOfJobName({ word }: Token, next: Token | undefined, jobStems: readonly string[]): boolean {
  const modifiesJob = next !== undefined && next.link === undefined && jobStems.includes(next.word.stem);
  return jobStems.includes(word.stem) || (word.serviceType === 'software' && modifiesJob);
}

/** "used to" sells nothing second-hand, and someone who "has a workshop" does not teach. */
function hasOtherSense({ word }: Token, next: Token | undefined, kind: NeedKind): boolean {
  return (word.key === 'used' && next?.link !== undefined) || (kind === 'offer' && PREMISES_WORDS.includes(word.key));
}

/** What the sentence says is done with its subject. */
export function listServiceTypes(
  tokens: readonly Token[],
  concepts: readonly WeightedConcept[],
  kind: NeedKind,
): ServiceType[] {
  const subjects = concepts.filter(({ weight }) => weight > WEIGHT.context);
  const jobStems = concepts.flatMap(({ concept, weight, stems }) =>
    concept.kind === 'industry' || (isJobConcept(concept) && weight > WEIGHT.context) ? stems : [],
  );
  // In "sold her house and needs a flat", the sale is only background.
  const isSubjectRequested = tokens.some(
    ({ word, isRequested }) => isRequested && subjects[0]?.stems.includes(word.stem),
  );
  return removeDuplicates(
    tokens.flatMap((token, index) => {
      const { word, attachment, isVerb, isRequested } = token;
      // A defect states the service wherever it stands: "a guitar with a cracked neck".
      const isDefect = kind === 'seek' && word.serviceType === 'repair';
      const isPurpose = attachment !== undefined && !isVerb && !isDefect;
      if (word.serviceType === undefined || isPurpose || (isSubjectRequested && !isRequested)) return [];
      const next = tokens[index + 1];
      return isPartOfJobName(token, next, jobStems) || hasOtherSense(token, next, kind) ? [] : word.serviceType;
    }),
  );
}
