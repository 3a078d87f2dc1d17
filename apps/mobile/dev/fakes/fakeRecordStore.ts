import { Mutex } from 'async-mutex';

import type { RecordType } from '@/lib/api/types';
import type { KeyValueStorage } from '@/lib/device/keyValueStorage';
import type { RecordCommit, RecordStore } from '@/lib/device/recordStore';

const MANIFEST_KEY = 'fake/records';

/** A commit appends one segment per record type and then replaces the manifest, which makes it atomic. */
interface Manifest {
  checkpoint: string | null;
  segmentTypes: RecordType[];
}

/** A null `json` is a deletion. */
type Segment = { id: string; json: string | null }[];

function getSegmentKey(segmentIndex: number): string {
  return `${MANIFEST_KEY}/${segmentIndex}`;
}

export function createFakeRecordStore(storage: KeyValueStorage): RecordStore {
  const mutex = new Mutex();

  async function readManifest(): Promise<Manifest> {
    const json = await storage.getItem(MANIFEST_KEY);
    return json === null ? { checkpoint: null, segmentTypes: [] } : JSON.parse(json);
  }

  async function replaySegments(type: RecordType): Promise<string[]> {
    const jsonById = new Map<string, string | null>();
    for (const [segmentIndex, segmentType] of (await readManifest()).segmentTypes.entries()) {
      if (segmentType !== type) continue;
      const segment: Segment = JSON.parse((await storage.getItem(getSegmentKey(segmentIndex))) ?? '[]');
      segment.forEach(({ id, json }) => jsonById.set(id, json));
    }
    return [...jsonById.values()].filter((json) => json !== null);
  }

  async function appendSegments({ rows, deletions, checkpoint }: RecordCommit): Promise<void> {
    const { segmentTypes } = await readManifest();
    const entries = [...rows, ...deletions.map((key) => ({ ...key, json: null }))];
    for (const type of new Set(entries.map((entry) => entry.type))) {
      const segment = entries.filter((entry) => entry.type === type);
      await storage.setItem(getSegmentKey(segmentTypes.length), JSON.stringify(segment));
      segmentTypes.push(type);
    }
    await storage.setItem(MANIFEST_KEY, JSON.stringify({ checkpoint, segmentTypes }));
  }

  async function removeSegments(): Promise<void> {
    const { segmentTypes } = await readManifest();
    await storage.removeItem(MANIFEST_KEY);
    await Promise.all(segmentTypes.map((_type, segmentIndex) => storage.removeItem(getSegmentKey(segmentIndex))));
  }

  return {
    readCheckpoint: () => mutex.runExclusive(async () => (await readManifest()).checkpoint),
    async readRows(type, batchSize, handleBatch) {
      const jsonRows = await mutex.runExclusive(() => replaySegments(type));
      for (let offset = 0; offset < jsonRows.length; offset += batchSize) {
        await handleBatch(jsonRows.slice(offset, offset + batchSize));
      }
    },
    commitRows: (commit) => mutex.runExclusive(() => appendSegments(commit)),
    clearRows: () => mutex.runExclusive(removeSegments),
  };
}
