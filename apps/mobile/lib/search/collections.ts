export function getOrCreate<Key, Value>(map: Map<Key, Value>, key: Key, createValue: () => Value): Value {
  let value = map.get(key);
  if (value === undefined) {
    value = createValue();
    map.set(key, value);
  }
  return value;
}

export function hasCommonItem<Item>(first: readonly Item[], second: readonly Item[]): boolean {
  return first.some((item) => second.includes(item));
}

export function removeDuplicates<Item>(items: readonly Item[]): Item[] {
  return [...new Set(items)];
}

const EMPTY_ARRAY: readonly never[] = [];

/** Drops the spare capacity that `push` and `filter` allocate, for arrays that the index keeps by the thousand. */
export function compactArray<Item>(items: readonly Item[]): readonly Item[] {
  return items.length === 0 ? EMPTY_ARRAY : items.slice();
}
