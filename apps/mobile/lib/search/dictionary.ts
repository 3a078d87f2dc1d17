import SearchableMap from 'minisearch/SearchableMap';

import { getOrCreate } from './collections';

type Correction = { key: string; distance: number };

/** A set of word keys with prefix and edit-distance lookup. */
export type Dictionary = {
  add(key: string): void;
  findCompletions(prefix: string): string[];
  findCorrections(key: string): Correction[];
};

/** A misspelling keeps its initial sound. One tree per sound makes a fuzzy lookup visit a fraction of the keys. */
const INITIAL_SOUNDS: Record<string, string> = { p: 'f', k: 'c', z: 'c', w: 'v', y: 'j' };
const MIN_LENGTH_FOR_ONE_EDIT = 4;
const MIN_LENGTH_FOR_TWO_EDITS = 8;

function getInitialSound(key: string): string {
  return INITIAL_SOUNDS[key.charAt(0)] ?? key.charAt(0);
}

/** Levenshtein distance counts two swapped letters as two edits, although they are one typing error. */
function listTranspositions(key: string): string[] {
  return Array.from(
    { length: key.length - 2 },
    (_, index) => key.slice(0, index + 1) + key.charAt(index + 2) + key.charAt(index + 1) + key.slice(index + 3),
  );
}

export function createDictionary(): Dictionary {
  const keys = new Set<string>();
  const trees = new Map<string, SearchableMap<true>>();

  return {
    add(key) {
      if (keys.has(key)) return;
      keys.add(key);
      getOrCreate(trees, getInitialSound(key), () => new SearchableMap<true>()).set(key, true);
    },
    findCompletions(prefix) {
      return [...(trees.get(getInitialSound(prefix))?.atPrefix(prefix).keys() ?? [])];
    },
    findCorrections(key) {
      const tree = trees.get(getInitialSound(key));
      if (!tree || key.length < MIN_LENGTH_FOR_ONE_EDIT) return [];
      const findWithin = (maxDistance: number): Correction[] =>
        [...tree.fuzzyGet(key, maxDistance)].map(([candidate, [, distance]]) => ({ key: candidate, distance }));
      const transposed = listTranspositions(key).filter((candidate) => keys.has(candidate));
      const nearest = [...transposed.map((candidate) => ({ key: candidate, distance: 1 })), ...findWithin(1)];
      return nearest.length === 0 && key.length >= MIN_LENGTH_FOR_TWO_EDITS ? findWithin(2) : nearest;
    },
  };
}
