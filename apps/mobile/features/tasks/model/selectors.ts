import { createSelector, lruMemoize } from '@reduxjs/toolkit';

import { selectRecords } from '@/lib/store/selectors';
import type { RootState } from '@/lib/store/types';

/** In no particular order, and without tasks whose contact has not arrived yet. */
export const selectOpenTasks = createSelector(
  [(state: RootState) => selectRecords(state).task, (state: RootState) => selectRecords(state).contact],
  (tasks, contacts) => tasks.listValues().filter((task) => task.state === 'open' && contacts.get(task.contactId)),
  { memoize: lruMemoize, argsMemoize: lruMemoize },
);
