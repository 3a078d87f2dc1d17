import { createSelector, lruMemoize } from '@reduxjs/toolkit';

import type { Change, Contact, OwnCard } from '@/lib/api/types';
import { applyChanges } from '@/lib/records/applyChanges';
import { type ContactChildren, NO_CHILDREN, type RecordSet } from '@/lib/records/recordSet';

import type { RootState } from './types';

const lastResultByOfflineCopy = new WeakMap<RecordSet, { changes: Change[]; records: RecordSet }>();

/** Applies only the changes that were queued since the last call, so a save costs the same behind a long queue. */
function selectQueuedRecords({ offlineCopy, outbox: { changes } }: RootState): RecordSet {
  const last = lastResultByOfflineCopy.get(offlineCopy.records);
  if (last?.changes === changes) return last.records;

  const isExtension = last?.changes.every((change, index) => change === changes[index]);
  const records =
    last && isExtension
      ? applyChanges(last.records, changes.slice(last.changes.length))
      : applyChanges(offlineCopy.records, changes);
  lastResultByOfflineCopy.set(offlineCopy.records, { changes, records });
  return records;
}

/**
 * What screens show: the offline copy with queued and staged changes on top. A note, need, task or suggestion can
 * arrive before its contact, so a list that reads those tables must skip records whose contact is missing.
 */
export const selectRecords = createSelector(
  [selectQueuedRecords, (state: RootState) => state.stagedChanges],
  applyChanges,
  { memoize: lruMemoize, argsMemoize: lruMemoize },
);

export function selectContact(state: RootState, contactId: string): Contact | undefined {
  return selectRecords(state).contact.get(contactId);
}

export function selectContactChildren(state: RootState, contactId: string): ContactChildren {
  return selectRecords(state).childrenByContactId.get(contactId) ?? NO_CHILDREN;
}

export function selectOwnCard(state: RootState): OwnCard | undefined {
  const { account } = state.session;
  return account ? selectRecords(state).ownCard.get(account.id) : undefined;
}

export function selectIsOnline(state: RootState): boolean {
  return state.syncStatus.isOnline;
}

/** False while a new phone is still loading the account, when an empty list does not mean an empty account. */
export function selectIsFirstSyncComplete(state: RootState): boolean {
  return state.offlineCopy.checkpoint.firstSync === null;
}

export function selectUnsyncedCount({ outbox }: RootState): number {
  return outbox.changes.length + outbox.imageUploads.length;
}

/** Whether clearing the local data would lose something. */
export function selectHasLocalOnlyData(state: RootState): boolean {
  return selectUnsyncedCount(state) + state.outbox.drafts.length > 0;
}
