import type { Concept, ConceptDefinition } from './types';

const RELATION = {
  same: 1,
  specificOffer: 0.85,
  equivalent: 0.8,
  generalOffer: 0.75,
  related: 0.55,
  sibling: 0.4,
};

const MIN_BROAD_SPECIALITY_COUNT = 4;

export function createConcept(id: string, { en, de, kind, isLocal }: ConceptDefinition): Concept {
  return {
    id,
    labels: { en, de },
    kind: kind ?? 'service',
    isLocal: isLocal ?? false,
    ancestors: [],
    specialityCount: 0,
    wordKeys: [],
    relations: new Map(),
  };
}

export function getConcept(concepts: ReadonlyMap<string, Concept>, id: string): Concept {
  const concept = concepts.get(id);
  if (!concept) throw new RangeError(`id must name a taxonomy concept, received "${id}"`);
  return concept;
}

export function isJobConcept({ kind }: Concept): boolean {
  return kind === 'service' || kind === 'skill';
}

/** True for a field such as law or design, whose providers usually cover one speciality. */
export function isBroadConcept({ specialityCount }: Concept): boolean {
  return specialityCount >= MIN_BROAD_SPECIALITY_COUNT;
}

function relateConcepts(first: Concept, second: Concept, forward: number, backward = forward): void {
  first.relations.set(second, Math.max(forward, first.relations.get(second) ?? 0));
  second.relations.set(first, Math.max(backward, second.relations.get(first) ?? 0));
}

/** Fills `ancestors` and `relations`. The concept's parent must be linked already. */
export function linkConcept(concepts: ReadonlyMap<string, Concept>, id: string, definition: ConceptDefinition): void {
  const concept = getConcept(concepts, id);
  relateConcepts(concept, concept, RELATION.same);
  for (const otherId of definition.equivalents ?? []) {
    relateConcepts(concept, getConcept(concepts, otherId), RELATION.equivalent);
  }
  for (const otherId of definition.servedBy ?? []) {
    relateConcepts(concept, getConcept(concepts, otherId), RELATION.equivalent, RELATION.related);
  }
  for (const otherId of definition.related ?? []) {
    relateConcepts(concept, getConcept(concepts, otherId), RELATION.related);
  }
  if (definition.parent === undefined) return;

  const parent = getConcept(concepts, definition.parent);
  parent.specialityCount += 1;
  concept.ancestors = [parent, ...parent.ancestors];
  for (const other of parent.relations.keys()) {
    if (other.ancestors[0] === parent) relateConcepts(concept, other, RELATION.sibling);
  }
  for (const ancestor of concept.ancestors) {
    relateConcepts(ancestor, concept, RELATION.specificOffer, RELATION.generalOffer);
  }
}
