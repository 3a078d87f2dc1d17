import type { NeedKind } from '@/lib/api/types';

import type { Meaning } from '../analysis/meaning';
import { WEIGHT } from '../analysis/weights';
import { getOrCreate } from '../collections';
import type { Concept } from '../taxonomy/types';
import { scoreMatch } from './scoring';

/** An active need, or a contact's role, which is an offer without `needId`. */
export type IndexedNeed = { needId: string | null; contactId: string; kind: NeedKind; meaning: Meaning };
type ScoredNeed = { need: IndexedNeed; score: number };

type NeedQuery = {
  meaning: Meaning;
  /** The kind of the needs to find. */
  kind: NeedKind;
  minScore: number;
  /** The search visits the nearest concepts first, and stops after this many contacts. */
  maxContactCount: number;
  isEligible(need: IndexedNeed): boolean;
};

export type NeedIndex = {
  add(need: IndexedNeed): void;
  remove(need: IndexedNeed): void;
  scoreNeed(meaning: Meaning, need: IndexedNeed): number;
  /** The best need of each matching contact, best first. */
  findMatches(query: NeedQuery): ScoredNeed[];
};

type PostingKey = Concept | string;

/** A stem in more needs than this is too common to identify a subject. */
const MAX_STEM_POSTING_COUNT = 200;

function listKeys({ concepts, unknownStems }: Meaning): PostingKey[] {
  return [...concepts.filter(({ weight }) => weight > WEIGHT.context).map(({ concept }) => concept), ...unknownStems];
}

/** The concepts whose needs can reach `minScore`, nearest first. */
function listReachableConcepts({ meaning, kind, minScore }: NeedQuery): Concept[] {
  return meaning.concepts
    .flatMap(({ concept, weight }) =>
      [...concept.relations].map(([other, relation]) => ({
        concept: other,
        maxScore: weight * (kind === 'offer' ? relation : (other.relations.get(concept) ?? 0)),
      })),
    )
    .filter(({ maxScore }) => maxScore >= minScore)
    .sort((first, second) => second.maxScore - first.maxScore)
    .map(({ concept }) => concept);
}

export function createNeedIndex(): NeedIndex {
  const postings: Record<NeedKind, Map<PostingKey, Set<IndexedNeed>>> = { seek: new Map(), offer: new Map() };
  const stemCounts = new Map<string, number>();
  let needCount = 0;

  function countNeed({ meaning }: IndexedNeed, change: number): void {
    needCount += change;
    for (const stem of meaning.subjectStems) stemCounts.set(stem, (stemCounts.get(stem) ?? 0) + change);
  }

  function getIdf(stem: string): number {
    return Math.log(2 + needCount / Math.max(2, stemCounts.get(stem) ?? 0));
  }

  function scoreNeed(meaning: Meaning, need: IndexedNeed): number {
    return need.kind === 'offer'
      ? scoreMatch(meaning, need.meaning, getIdf)
      : scoreMatch(need.meaning, meaning, getIdf);
  }

  function findMatches(query: NeedQuery): ScoredNeed[] {
    const needsByKey = postings[query.kind];
    const rareStems = query.meaning.unknownStems.filter(
      (stem) => (stemCounts.get(stem) ?? 0) <= MAX_STEM_POSTING_COUNT,
    );
    const matches = new Map<string, ScoredNeed>();
    for (const key of [...listReachableConcepts(query), ...rareStems]) {
      for (const need of needsByKey.get(key) ?? []) {
        if (matches.size >= query.maxContactCount) break;
        const score = query.isEligible(need) ? scoreNeed(query.meaning, need) : 0;
        if (score >= query.minScore && score > (matches.get(need.contactId)?.score ?? 0)) {
          matches.set(need.contactId, { need, score });
        }
      }
    }
    return [...matches.values()].sort((first, second) => second.score - first.score);
  }

  return {
    add(need) {
      countNeed(need, 1);
      for (const key of listKeys(need.meaning)) getOrCreate(postings[need.kind], key, () => new Set()).add(need);
    },
    remove(need) {
      countNeed(need, -1);
      for (const key of listKeys(need.meaning)) postings[need.kind].get(key)?.delete(need);
    },
    scoreNeed,
    findMatches,
  };
}
