import { describeFirstIssue } from '../../core/errors';
import { idSchema } from '../../core/fields';
import type { Dependencies } from '../../dependencies';
import type { Image } from '../images/keys';
import { deleteImageFiles, deleteObsoleteImages } from '../images/removal';
import { applyChange } from './applyChange';
import { getReferences } from './references';
import { findChangeResults, insertChangeResults, loadEntries, writeEntries, type WriteScope } from './repository';
import { type Change, type ChangeResult, changeSchema, type Rejection, type UnvalidatedChange } from './schemas';
import { runOwnerTransaction } from './transaction';
import { WorkingSet } from './workingSet';

type ValidatedChange = { id: string; change: Change } | { id: string; change?: undefined; rejection: Rejection };

function validateChange(input: UnvalidatedChange): ValidatedChange {
  const { data, error } = changeSchema.safeParse(input);
  if (data) return { id: input.id, change: data };
  return { id: input.id, rejection: { code: 'invalid_request', message: describeFirstIssue(error).message } };
}

/** A change with a malformed id is rejected the same way on every replay, so its result needs no row. */
function isRecordable(changeId: string): boolean {
  return idSchema.safeParse(changeId).success;
}

async function applyBatch(
  scope: WriteScope,
  batch: ValidatedChange[],
  now: string,
): Promise<{ results: ChangeResult[]; obsoleteImages: Image[] }> {
  const { transaction, ownerId } = scope;
  const recordedResults = await findChangeResults(transaction, ownerId, batch.map(({ id }) => id).filter(isRecordable));
  const references = batch.flatMap(({ change }) => change?.operations.flatMap(getReferences) ?? []);
  const records = new WorkingSet(await loadEntries(transaction, ownerId, references));

  const resultById = new Map(recordedResults.map((result) => [result.changeId, result]));
  const newResults: ChangeResult[] = [];
  const results = batch.map((item) => {
    const recordedResult = resultById.get(item.id);
    if (recordedResult) return recordedResult;

    const result = {
      changeId: item.id,
      rejection: item.change ? applyChange(records, item.change, now) : item.rejection,
    };
    resultById.set(item.id, result);
    if (isRecordable(item.id)) newResults.push(result);
    return result;
  });

  const writes = records.getWrites();
  const obsoleteImages = await deleteObsoleteImages(transaction, ownerId, writes);
  await writeEntries(scope, writes);
  await insertChangeResults(transaction, ownerId, newResults);
  return { results, obsoleteImages };
}

/** Applies `changes` in order, in one transaction, and returns one result for each. */
export async function pushChanges(
  dependencies: Dependencies,
  ownerId: string,
  changes: UnvalidatedChange[],
): Promise<ChangeResult[]> {
  const batch = changes.map(validateChange);

  const { results, obsoleteImages } = await runOwnerTransaction(
    dependencies.database,
    ownerId,
    (transaction, revision) =>
      applyBatch({ transaction, ownerId, revision }, batch, dependencies.getCurrentTime().toISOString()),
  );

  await deleteImageFiles(dependencies, obsoleteImages);
  return results;
}
