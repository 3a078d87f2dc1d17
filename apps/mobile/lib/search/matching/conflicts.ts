import type { Meaning } from '../analysis/meaning';
import type { WeightedConcept } from '../analysis/weights';
import { hasCommonItem } from '../collections';
import type { Concept } from '../taxonomy/types';
import { COMPATIBLE_SERVICE_TYPES, type ServiceType } from '../wordLists/serviceTypes';

/** Most translations and lessons involve one of these, so they do not tell two providers apart. */
const BRIDGE_LANGUAGES = ['english', 'german'];
/** Types that turn a service into another one: a photography course is no photographer. */
const DIVERTING_SERVICE_TYPES: readonly ServiceType[] = ['teaching', 'software'];
/** Types that an offer of an object has to state. Someone who "has horses" is no riding teacher. */
const EXPLICIT_SERVICE_TYPES: readonly ServiceType[] = [
  'teaching',
  'companionship',
  'transport',
  'inspection',
  'storage',
];

const MIN_BROAD_SPECIALITY_COUNT = 4;

function areDisjoint(first: readonly string[], second: readonly string[]): boolean {
  return first.length > 0 && second.length > 0 && !hasCommonItem(first, second);
}

function listDistinctiveLanguages({ languages }: Meaning): readonly string[] {
  const distinctive = languages.filter((language) => !BRIDGE_LANGUAGES.includes(language));
  return distinctive.length > 0 ? distinctive : languages;
}

export function hasLanguageConflict(seek: Meaning, offer: Meaning): boolean {
  return seek.languages.length > 0 && areDisjoint(listDistinctiveLanguages(seek), offer.languages);
}

export function hasCountryConflict(seek: Meaning, offer: Meaning): boolean {
  return areDisjoint(seek.countries, offer.countries);
}

export function hasCityConflict(seek: Meaning, offer: Meaning): boolean {
  return areDisjoint(seek.cities, offer.cities);
}

function areCompatible(seekTypes: readonly ServiceType[], offerTypes: readonly ServiceType[]): boolean {
  return (
    hasCommonItem(seekTypes, offerTypes) ||
    COMPATIBLE_SERVICE_TYPES.some((types) => hasCommonItem(types, seekTypes) && hasCommonItem(types, offerTypes))
  );
}

/** @param concept Undefined for a subject outside the taxonomy, which is treated as an object. */
export function hasServiceConflict(seek: Meaning, offer: Meaning, concept?: Concept): boolean {
  const seekTypes = seek.serviceTypes;
  const offerTypes = offer.serviceTypes;
  if (concept?.kind === 'skill' || seekTypes.length + offerTypes.length === 0) return false;
  if (areCompatible(seekTypes, offerTypes)) return false;
  if (concept?.kind === 'service') {
    return hasCommonItem(offerTypes, DIVERTING_SERVICE_TYPES) || seekTypes.includes('teaching');
  }
  if (offerTypes.length === 0) return hasCommonItem(seekTypes, EXPLICIT_SERVICE_TYPES);
  return seekTypes.length > 0;
}

function isNarrowed({ concept, qualifier }: WeightedConcept): boolean {
  return concept.specialityCount >= MIN_BROAD_SPECIALITY_COUNT && qualifier !== undefined;
}

/** A broad concept stands for its specialities only while no other speciality narrows it: "sports lawyer". */
export function hasSpecialityConflict(seek: WeightedConcept, offer: WeightedConcept): boolean {
  if (seek.concept === offer.concept)
    return isNarrowed(seek) && isNarrowed(offer) && seek.qualifier !== offer.qualifier;
  if (offer.concept.ancestors.includes(seek.concept)) return isNarrowed(seek);
  return seek.concept.ancestors.includes(offer.concept) && isNarrowed(offer);
}
