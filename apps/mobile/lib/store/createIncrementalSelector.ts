import { EMPTY_RECORD_SET, type RecordSet } from '@/lib/records/recordSet';

import { selectRecords } from './selectors';
import type { RootState } from './types';

/**
 * A selector for a list that is too expensive to derive from all records after every save. `updateList` receives the
 * last list with the records that it came from, and returns that same list when nothing in it changed.
 */
export function createIncrementalSelector<Item>(
  updateList: (lastList: Item[], records: RecordSet, lastRecords: RecordSet) => Item[],
): (state: RootState) => Item[] {
  let last = { list: [] as Item[], records: EMPTY_RECORD_SET };
  return (state) => {
    const records = selectRecords(state);
    if (records !== last.records) last = { list: updateList(last.list, records, last.records), records };
    return last.list;
  };
}
