import { randomUUID } from 'node:crypto';

import type { Executor } from '../../core/database';
import { HttpError } from '../../core/errors';
import type { Dependencies } from '../../dependencies';
import type { Reference } from '../sync/references';
import { loadEntries } from '../sync/repository';
import type { Operation } from '../sync/schemas';
import { pushChanges } from '../sync/service';
import { recordSchemas, type RecordType, type StoredRecord } from './schemas';

/** Throws a 404 for an unknown id and a 410 for a deleted one. */
export async function getRecord<Type extends RecordType>(
  executor: Executor,
  ownerId: string,
  type: Type,
  id: string,
): Promise<StoredRecord<Type>> {
  const entries = await loadEntries(executor, ownerId, [{ type, id }]);
  const entry = entries.find((candidate) => candidate.type === type);
  if (!entry) throw new HttpError('not_found', `${type} ${id} does not exist`);
  if (entry.isDeleted) throw new HttpError('deleted', `${type} ${id} was deleted`);
  return recordSchemas[type].parse(entry.row) as StoredRecord<Type>;
}

/** Applies one operation as a sync change stamped with the server's time, and throws its rejection. */
export async function writeRecord(
  dependencies: Dependencies,
  ownerId: string,
  operation: Reference & { action: Operation['action']; fields?: object },
): Promise<void> {
  const change = { id: randomUUID(), updatedAt: dependencies.getCurrentTime().toISOString(), operations: [operation] };
  const [result] = await pushChanges(dependencies, ownerId, [change]);
  if (result?.rejection) throw new HttpError(result.rejection.code, result.rejection.message);
}
