import type { Need } from '@/lib/api/types';

import { compactArray } from '../collections';
import { isJobConcept } from '../taxonomy/concepts';
import { describeMeaning } from './description';
import { inferConcepts } from './inference';
import { analyzeLabel, analyzeMeaning, findMainConcept, type Meaning } from './meaning';
import { WEIGHT, type WeightedConcept } from './weights';
import { analyzeWords, type Word } from './words';

const MIN_INFERENCE_EVIDENCE = 0.85;

function isSpecialityOf(entry: WeightedConcept, other: WeightedConcept): boolean {
  return entry.weight > WEIGHT.context && entry.concept.ancestors.includes(other.concept);
}

/** Topics are coarse: "venture capital" does not contradict a sentence about seed rounds. */
function isNear(entry: WeightedConcept, topicEntry: WeightedConcept): boolean {
  const { concept, weight } = entry;
  const isSibling = concept.ancestors[0] !== undefined && concept.ancestors[0] === topicEntry.concept.ancestors[0];
  return (
    concept === topicEntry.concept || isSpecialityOf(entry, topicEntry) || (isSibling && weight === WEIGHT.primary)
  );
}

/** The topic names the subject. The sentence can narrow it to a speciality, and its other concepts are secondary. */
function mergeConcepts(sentence: Meaning, topic: Meaning): WeightedConcept[] {
  const isTopicKnown = findMainConcept(topic)?.weight === WEIGHT.primary;
  const sentenceConcepts = sentence.concepts.map((entry) => {
    const isConfirmed = topic.concepts.some((topicEntry) => isNear(entry, topicEntry));
    const isOverruled = isTopicKnown || (entry.weight < WEIGHT.problem && topic.unknownStems.length > 0);
    return isOverruled && !isConfirmed ? { ...entry, weight: entry.weight * WEIGHT.secondary } : entry;
  });
  const topicConcepts = topic.concepts.map((entry) => {
    const sentenceStems = sentence.concepts.find((other) => other.concept === entry.concept)?.stems ?? [];
    return { ...entry, stems: entry.stems.concat(sentenceStems) };
  });
  const concepts = [...topicConcepts, ...sentenceConcepts];
  return concepts
    .sort((first, second) => second.weight - first.weight)
    .filter((entry) => entry === concepts.find((other) => other.concept === entry.concept))
    .filter((entry) => !concepts.some((other) => isSpecialityOf(other, entry)));
}

function mergeTopic(sentence: Meaning, topic: Meaning): Meaning {
  const topicConcept = findMainConcept(topic)?.concept;
  const namesJob = topicConcept !== undefined && isJobConcept(topicConcept);
  const subject = topic.subjectStems.length > 0 ? topic : sentence;
  return {
    concepts: compactArray(mergeConcepts(sentence, topic)),
    serviceTypes: namesJob || topic.serviceTypes.length > 0 ? topic.serviceTypes : sentence.serviceTypes,
    languages: compactArray([...sentence.languages, ...topic.languages]),
    cities: sentence.cities,
    countries: sentence.countries,
    subjectStems: subject.subjectStems,
    unknownStems: subject.unknownStems,
  };
}

/** @param words The words of `sentence`, for a caller that has them already. */
export function analyzeNeed(
  { sentence, topic, kind }: Pick<Need, 'sentence' | 'topic' | 'kind'>,
  words = analyzeWords(sentence),
): Meaning {
  const meaning = analyzeMeaning(words, kind);
  // A topic that was derived from the sentence adds nothing, and would turn a guess into a certainty.
  const isDerived = topic === describeMeaning(sentence, meaning, 'en');
  return isDerived ? meaning : mergeTopic(meaning, analyzeLabel(topic));
}

/** How much of an offer's subject the contact's role supplies, or 0 if the offer has a clear subject of its own. */
function weighRole(offer: Meaning, role: WeightedConcept): number {
  const main = findMainConcept(offer);
  if (offer.concepts.some(({ concept }) => concept === role.concept)) return WEIGHT.primary;
  if (main) return isSpecialityOf(role, main) && main.qualifier === undefined ? WEIGHT.problem : 0;
  return offer.unknownStems.length === 0 ? WEIGHT.problem : WEIGHT.weak;
}

/** A vague offer ("takes on new clients", "is a lawyer") means what the contact's role says. */
export function inheritRole(offer: Meaning, role: Meaning): Meaning {
  const roleEntry = findMainConcept(role);
  const weight = roleEntry ? roleEntry.weight * weighRole(offer, roleEntry) : 0;
  if (!roleEntry || weight === 0) return offer;
  const ownEntry = offer.concepts.find(({ concept }) => concept === roleEntry.concept);
  if (ownEntry && ownEntry.weight >= weight) return offer;
  const others = offer.concepts.filter((entry) => entry !== ownEntry && !isSpecialityOf(roleEntry, entry));
  const concepts = [{ ...(ownEntry ?? roleEntry), weight }, ...others];
  return { ...offer, concepts: concepts.sort((first, second) => second.weight - first.weight) };
}

/** An offer without a known subject gets the concept that its words point to, for questions but not for intros. */
export function inferSubject(offer: Meaning, words: readonly Word[]): Meaning {
  if (findMainConcept(offer)) return offer;
  const [best] = inferConcepts(words);
  if (!best || best.evidence < MIN_INFERENCE_EVIDENCE) return offer;
  const others = offer.concepts.filter(({ concept }) => concept !== best.concept);
  const inferred = { concept: best.concept, weight: WEIGHT.inferred, stems: offer.subjectStems, qualifier: undefined };
  return { ...offer, concepts: [inferred, ...others] };
}
