import type { Locale } from '@/lib/api/types';

/**
 * - `service`: a job that one person does for another. Teaching it, or selling software for it, is another job.
 * - `skill`: a field in which doing, advising and teaching all answer the same need.
 * - `object`: a thing or pastime. The service type (teach, repair, supply) decides what is meant.
 * - `industry`: a sector or occasion, which mostly describes the audience of another concept.
 */
type ConceptKind = 'service' | 'skill' | 'object' | 'industry';

/** Term lists are comma-separated and hold English and German terms. Inflections need no entry of their own. */
export type ConceptDefinition = {
  /** The directory-style topic, which is also a term. */
  en: string;
  /** Completes "über ___" without an article, and is also a term. */
  de: string;
  /** Defaults to `service`. */
  kind?: ConceptKind;
  /** The provider has to be in the city that the seek names. */
  isLocal?: true;
  parent?: string;
  /** Ids of concepts whose providers serve this need too, and the reverse. */
  equivalents?: readonly string[];
  /** Ids of concepts whose providers serve this need, but not the reverse. */
  servedBy?: readonly string[];
  /** Ids of concepts that make a candidate for a question, but no intro. */
  related?: readonly string[];
  terms?: string;
  /** Ambiguous words, which count only when the sentence names nothing clearer. */
  weakTerms?: string;
  /** How people describe the problem. In an offer, one counts only beside another term of the concept. */
  problemTerms?: string;
};

export type Domain = Readonly<Record<string, ConceptDefinition>>;

/**
 * Everyday words that occur when people describe the problem that a concept solves, separated by spaces, by concept id.
 * One such word proves little, so cues serve questions, and in a seek only choose among the specialities of a concept.
 */
export type Cues = Readonly<Record<string, string>>;

export type Concept = {
  id: string;
  labels: Record<Locale, string>;
  kind: ConceptKind;
  isLocal: boolean;
  /** Nearest first. */
  ancestors: Concept[];
  specialityCount: number;
  /** Keys of the strong terms of one word. */
  wordKeys: string[];
  /** How well an offer of the key concept serves a seek of this concept, from 0 to 1. */
  relations: Map<Concept, number>;
};

export type TermStrength = 'strong' | 'problem' | 'weak';

export type Term = {
  concept: Concept;
  strength: TermStrength;
  /** Word keys, without function words. */
  keys: readonly string[];
  stems: readonly string[];
  /** The term may span a conjunction, because it has one itself: "sound and lighting". */
  hasConjunction: boolean;
};
