const SHARD_COUNT = 256;

type Shards<Value> = readonly ReadonlyMap<string, Value>[];

/** Keys end in random hexadecimal digits, so the last two spread them evenly. */
function getShardIndex(key: string): number {
  return (key.charCodeAt(key.length - 1) * 31 + (key.charCodeAt(key.length - 2) || 0)) % SHARD_COUNT;
}

/**
 * An immutable map from record ids. An edit copies only the shards that it touches, and two versions compare shard
 * by shard, so neither cost follows the number of records.
 */
export class ShardedMap<Value> {
  constructor(private readonly shards: Shards<Value> = Array(SHARD_COUNT).fill(new Map())) {}

  get size(): number {
    return this.shards.reduce((total, shard) => total + shard.size, 0);
  }

  get(key: string): Value | undefined {
    return this.shards[getShardIndex(key)]?.get(key);
  }

  /** In no particular order. */
  listValues(): Value[] {
    const values: Value[] = [];
    for (const shard of this.shards) values.push(...shard.values());
    return values;
  }

  /** The keys that were added, replaced or removed since `previous`. */
  listChangedKeys(previous: ShardedMap<Value>): string[] {
    const changedKeys: string[] = [];
    this.shards.forEach((shard, index) => {
      const previousShard = previous.shards[index];
      if (!previousShard || shard === previousShard) return;
      shard.forEach((value, key) => {
        if (previousShard.get(key) !== value) changedKeys.push(key);
      });
      previousShard.forEach((_value, key) => {
        if (!shard.has(key)) changedKeys.push(key);
      });
    });
    return changedKeys;
  }

  createEditor(): ShardedMapEditor<Value> {
    return new ShardedMapEditor(this, this.shards);
  }
}

/** Collects edits to a `ShardedMap`. It must not be used after `build`. */
export class ShardedMapEditor<Value> {
  private readonly editedShards = new Map<number, Map<string, Value>>();

  constructor(
    private readonly base: ShardedMap<Value>,
    private readonly baseShards: Shards<Value>,
  ) {}

  get(key: string): Value | undefined {
    const index = getShardIndex(key);
    return (this.editedShards.get(index) ?? this.baseShards[index])?.get(key);
  }

  set(key: string, value: Value): void {
    this.getEditableShard(key).set(key, value);
  }

  delete(key: string): void {
    this.getEditableShard(key).delete(key);
  }

  /** Returns the base map itself when nothing was edited, which keeps selectors stable. */
  build(): ShardedMap<Value> {
    if (this.editedShards.size === 0) return this.base;
    const shards = [...this.baseShards];
    this.editedShards.forEach((shard, index) => (shards[index] = shard));
    return new ShardedMap(shards);
  }

  private getEditableShard(key: string): Map<string, Value> {
    const index = getShardIndex(key);
    let shard = this.editedShards.get(index);
    if (!shard) {
      shard = new Map(this.baseShards[index]);
      this.editedShards.set(index, shard);
    }
    return shard;
  }
}
