import type { Locale } from '@/lib/api/types';

import type { ServiceType } from '../wordLists/serviceTypes';
import type { Concept } from '../taxonomy/types';
import type { Meaning } from './meaning';
import { WEIGHT } from './weights';
import { splitText } from './splitting';
import { analyzeWord, listParts } from './words';

const MAX_WORD_COUNT = 3;
const MAX_WORD_LENGTH = 48;
export const FALLBACK_LABELS: Record<Locale, string> = { en: 'working together', de: 'eine Zusammenarbeit' };
const SERVICE_LABELS: Partial<Record<ServiceType, { noun: string; preposition: string }>> = {
  teaching: { noun: 'lessons', preposition: 'in' },
  repair: { noun: 'repair', preposition: 'of' },
};

/** The first words of `text` that name its subject, as written. */
function listSubjectWords(text: string, { subjectStems }: Meaning): string[] {
  return splitText(text)
    .filter((word) => listParts(analyzeWord(word)).some(({ stem }) => subjectStems.includes(stem)))
    .slice(0, MAX_WORD_COUNT)
    .map((word) => word.slice(0, MAX_WORD_LENGTH));
}

/** A concept that rests on one ambiguous word is too uncertain to show as a label. */
export function findCertainConcept({ concepts: [main] }: Meaning): Concept | undefined {
  return main && main.weight > WEIGHT.weak ? main.concept : undefined;
}

/** A short phrase for the subject of `text`: its main concept's label, or else a few of its own words. */
export function describeMeaning(text: string, meaning: Meaning, locale: Locale): string {
  const concept = findCertainConcept(meaning);
  if (!concept) return listSubjectWords(text, meaning).join(' ') || FALLBACK_LABELS[locale];
  const label = concept.labels[locale];
  const [serviceType] = meaning.serviceTypes;
  const service = locale === 'en' && concept.kind === 'object' && serviceType ? SERVICE_LABELS[serviceType] : undefined;
  if (!service) return label;
  // A plural cannot modify a noun: "piano repair", but "repair of boats".
  return label.endsWith('s') ? `${service.noun} ${service.preposition} ${label}` : `${label} ${service.noun}`;
}
