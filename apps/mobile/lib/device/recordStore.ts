import type { RecordType } from '@/lib/api/types';

export interface RecordKey {
  type: RecordType;
  id: string;
}

export interface RecordRow extends RecordKey {
  json: string;
}

export interface RecordCommit {
  rows: RecordRow[];
  deletions: RecordKey[];
  /** The serialized pull position that these rows lead to. */
  checkpoint: string;
}

/** The offline copy: one row per server record. */
export interface RecordStore {
  readCheckpoint(): Promise<string | null>;
  /** Passes the `json` of every row of `type` to `handleBatch`, at most `batchSize` at a time. */
  readRows(type: RecordType, batchSize: number, handleBatch: (jsonRows: string[]) => Promise<void>): Promise<void>;
  /** Writes the rows, deletions and checkpoint in one transaction. */
  commitRows(commit: RecordCommit): Promise<void>;
  clearRows(): Promise<void>;
}
