import type { Meaning } from '../analysis/meaning';
import type { WeightedConcept } from '../analysis/weights';
import { hasCommonItem } from '../collections';

import type { Concept } from '../taxonomy/types';
import { COMPATIBLE_SERVICE_TYPES, type ServiceType } from '../wordLists/serviceTypes';

/** Most translations and lessons involve one of these, so they do not tell two providers apart. */
const BRIDGE_LANGUAGES = ['english', 'german'];
/** Types that an offer of an object has to state. Someone who "has horses" is no riding teacher. */
const EXPLICIT_SERVICE_TYPES: readonly ServiceType[] = [
  'teaching',
  'companionship',
  'transport',
  'inspection',
  'storage',
];
/** Types that a seek of an object has to state. Someone who "wants a boat" needs no winter storage. */
const AUXILIARY_SERVICE_TYPES: readonly ServiceType[] = ['transport', 'inspection', 'storage'];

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
  if (seekTypes.length + offerTypes.length === 0 || areCompatible(seekTypes, offerTypes)) return false;
  // A tool for a job is no provider of it, and a photography course is no photographer.
  if (concept?.kind === 'skill') return offerTypes.includes('software');
  if (concept?.kind === 'service') {
    return offerTypes.includes('software') || offerTypes.includes('teaching') || seekTypes.includes('teaching');
  }
  if (offerTypes.length === 0) return hasCommonItem(seekTypes, EXPLICIT_SERVICE_TYPES);
  return seekTypes.length > 0 || hasCommonItem(offerTypes, AUXILIARY_SERVICE_TYPES);
}

/** A broad concept stands for its specialities only while no other speciality narrows it: "sports lawyer". */
export function hasSpecialityConflict(seek: WeightedConcept, offer: WeightedConcept): boolean {
  const isSeekNarrowed = seek.qualifier !== undefined;
  const isOfferNarrowed = offer.qualifier !== undefined;
  if (seek.concept === offer.concept) return isSeekNarrowed && isOfferNarrowed && seek.qualifier !== offer.qualifier;
  if (offer.concept.ancestors.includes(seek.concept)) return isSeekNarrowed;
  return seek.concept.ancestors.includes(offer.concept) && isOfferNarrowed;
}
