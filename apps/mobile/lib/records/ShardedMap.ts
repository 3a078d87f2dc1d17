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
      let keptCount = 0;
      shard.forEach((value, key) => {
        const previousValue = previousShard.get(key);
        if (previousValue !== undefined) keptCount += 1;
        if (previousValue !== value) changedKeys.push(key);
      });
      if (keptCount === previousShard.size) return;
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
  /** Sparse: a shard is copied on its first edit. */
  private readonly editedShards: (Map<string, Value> | undefined)[] = [];

  constructor(
    private readonly base: ShardedMap<Value>,
    private readonly baseShards: Shards<Value>,
  ) {}

  get(key: string): Value | undefined {
    const index = getShardIndex(key);
    return (this.editedShards[index] ?? this.baseShards[index])?.get(key);
  }

  /** Returns the value that it replaced. */
  set(key: string, value: Value): Value | undefined {
    const shard = this.getEditableShard(key);
    const previousValue = shard.get(key);
    shard.set(key, value);
    return previousValue;
  }

  delete(key: string): void {
    this.getEditableShard(key).delete(key);
  }

  /** Returns the base map itself when nothing was edited, which keeps selectors stable. */
  build(): ShardedMap<Value> {
    if (this.editedShards.length === 0) return this.base;
    return new ShardedMap(this.baseShards.map((shard, index) => this.editedShards[index] ?? shard));
  }

  private getEditableShard(key: string): Map<string, Value> {
    const index = getShardIndex(key);
    return (this.editedShards[index] ??= new Map(this.baseShards[index]));
  }
}
