import type { Need } from '@/lib/api/types';

import { removeDuplicates } from '../collections';
import { describeMeaning } from './description';
import { analyzeText, findMainConcept, type Meaning } from './meaning';
import { WEIGHT, type WeightedConcept } from './weights';

function isSpecialityOf(entry: WeightedConcept, other: WeightedConcept): boolean {
  return entry.weight > WEIGHT.context && entry.concept.ancestors.includes(other.concept);
}

/** The topic names the subject. The sentence can narrow it to a speciality, and its other concepts are secondary. */
function mergeConcepts(sentence: Meaning, topic: Meaning): WeightedConcept[] {
  const hasTopicConcept = findMainConcept(topic)?.weight === WEIGHT.primary;
  const sentenceConcepts = sentence.concepts.map((entry) => {
    const isConfirmed = topic.concepts.some((other) => other.concept === entry.concept || isSpecialityOf(entry, other));
    return isConfirmed || !hasTopicConcept ? entry : { ...entry, weight: entry.weight * WEIGHT.secondary };
  });
  const topicConcepts = topic.concepts.map((entry) => {
    const sentenceStems = sentence.concepts.find((other) => other.concept === entry.concept)?.stems ?? [];
    return { ...entry, stems: [...entry.stems, ...sentenceStems] };
  });
  const concepts = [...topicConcepts, ...sentenceConcepts];
  return concepts
    .filter((entry) => !concepts.some((other) => isSpecialityOf(other, entry)))
    .sort((first, second) => second.weight - first.weight);
}

function mergeTopic(sentence: Meaning, topic: Meaning): Meaning {
  const subject = topic.subjectStems.length > 0 ? topic : sentence;
  return {
    concepts: mergeConcepts(sentence, topic),
    serviceTypes: removeDuplicates([...sentence.serviceTypes, ...topic.serviceTypes]),
    languages: removeDuplicates([...sentence.languages, ...topic.languages]),
    cities: sentence.cities,
    countries: sentence.countries,
    subjectStems: subject.subjectStems,
    unknownStems: subject.unknownStems,
  };
}

export function analyzeNeed({ sentence, topic, kind }: Pick<Need, 'sentence' | 'topic' | 'kind'>): Meaning {
  const meaning = analyzeText(sentence, kind);
  // A topic that was derived from the sentence adds nothing, and would turn a guess into a certainty.
  const isDerived = topic === describeMeaning(sentence, meaning, 'en');
  return isDerived ? meaning : mergeTopic(meaning, analyzeText(topic, 'offer'));
}

/** A vague offer ("takes on new clients", "is a lawyer") means what the contact's role says. */
export function inheritRole(offer: Meaning, role: Meaning): Meaning {
  const roleConcept = findMainConcept(role);
  if (!roleConcept) return offer;
  const mainConcept = findMainConcept(offer);
  const isVague = mainConcept
    ? isSpecialityOf(roleConcept, mainConcept) && mainConcept.qualifier === undefined
    : offer.unknownStems.length === 0;
  if (!isVague) return offer;
  const otherConcepts = offer.concepts.filter((entry) => entry !== mainConcept);
  return { ...offer, concepts: [{ ...roleConcept, weight: roleConcept.weight * WEIGHT.problem }, ...otherConcepts] };
}
