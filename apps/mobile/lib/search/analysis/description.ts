import type { Locale } from '@/lib/api/types';

import type { ServiceType } from '../wordLists/serviceTypes';
import { findMainConcept, type Meaning } from './meaning';
import { splitText } from './splitting';
import { analyzeWord, listParts } from './words';

const MAX_WORD_COUNT = 3;
const MAX_WORD_LENGTH = 48;
const FALLBACK_LABELS: Record<Locale, string> = { en: 'working together', de: 'eine Zusammenarbeit' };
const SERVICE_LABELS: Partial<Record<ServiceType, Record<Locale, string>>> = {
  teaching: { en: 'lessons', de: 'Unterricht' },
  repair: { en: 'repair', de: 'Reparatur' },
  rental: { en: 'rental', de: 'Vermietung' },
};

/** The first words of `text` that name its subject, as written. */
function listSubjectWords(text: string, { subjectStems }: Meaning): string[] {
  return splitText(text)
    .filter((word) => listParts(analyzeWord(word)).some(({ stem }) => subjectStems.includes(stem)))
    .slice(0, MAX_WORD_COUNT)
    .map((word) => word.slice(0, MAX_WORD_LENGTH));
}

/** A short phrase for the subject of `text`: its main concept's label, or else a few of its own words. */
export function describeMeaning(text: string, meaning: Meaning, locale: Locale): string {
  const concept = findMainConcept(meaning)?.concept;
  if (!concept) return listSubjectWords(text, meaning).join(' ') || FALLBACK_LABELS[locale];
  const [serviceType] = meaning.serviceTypes;
  const service = concept.kind === 'object' && serviceType ? SERVICE_LABELS[serviceType] : undefined;
  if (!service) return concept.labels[locale];
  return locale === 'en' ? `${concept.labels.en} ${service.en}` : `${concept.labels.de} (${service.de})`;
}
