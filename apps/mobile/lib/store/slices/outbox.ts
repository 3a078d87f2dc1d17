import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { ImageAddress } from '@/lib/api/client';
import type { Change, Operation } from '@/lib/api/types';

/** Text that is not a record yet: a submitted capture, or the text of a change that the server rejected. */
export interface Draft {
  id: string;
  text: string;
  capturedAt: string;
  timeZone: string;
  origin: 'capture' | 'rejectedChange';
  /** The contact that the text is known to be about. */
  contactId: string | null;
  /** Saved in the same change as the capture. */
  extraOperations?: Operation[];
  /** The user closed its Confirm sheet, which therefore does not open again by itself. */
  isPostponed?: boolean;
}

/** All data that the server does not have. It is one stored value, so that each action is written atomically. */
export interface OutboxState {
  changes: Change[];
  drafts: Draft[];
  imageUploads: ImageAddress[];
  /** Needs that await intro matching. */
  unmatchedNeedIds: string[];
  /** What the capture box holds. */
  unsentText: string;
}

export interface QueuedChanges {
  changes: Change[];
  /** A draft that these changes replace. */
  draftId?: string;
  /** Needs whose intro matching produced these changes. */
  matchedNeedIds?: string[];
}

const initialState: OutboxState = { changes: [], drafts: [], imageUploads: [], unmatchedNeedIds: [], unsentText: '' };

function addUnmatchedNeeds(state: OutboxState, needIds: string[]): void {
  if (needIds.length > 0) state.unmatchedNeedIds = [...new Set([...state.unmatchedNeedIds, ...needIds])];
}

export const outboxSlice = createSlice({
  name: 'outbox',
  initialState,
  reducers: {
    changesQueued(state, { payload: { changes, draftId, matchedNeedIds } }: PayloadAction<QueuedChanges>) {
      state.changes.push(...changes);
      if (draftId) state.drafts = state.drafts.filter((draft) => draft.id !== draftId);
      if (matchedNeedIds) state.unmatchedNeedIds = state.unmatchedNeedIds.filter((id) => !matchedNeedIds.includes(id));

      for (const operation of changes.flatMap((change) => change.operations)) {
        if (operation.type === 'need') addUnmatchedNeeds(state, [operation.id]);
        if (operation.action !== 'delete' && operation.type === 'contact' && operation.fields.cardImagePath) {
          state.imageUploads.push({ contactId: operation.id, fileName: operation.fields.cardImagePath });
        }
      }
    },
    /** The server answered the first `changeCount` changes, and the offline copy holds their results. */
    changesSettled(state, { payload }: PayloadAction<{ changeCount: number; returnedDrafts: Draft[] }>) {
      state.changes = state.changes.slice(payload.changeCount);
      state.drafts.push(...payload.returnedDrafts);
    },
    needsReceived(state, { payload: needIds }: PayloadAction<string[]>) {
      addUnmatchedNeeds(state, needIds);
    },
    imageUploadEnded(state, { payload: fileName }: PayloadAction<string>) {
      state.imageUploads = state.imageUploads.filter((upload) => upload.fileName !== fileName);
    },
    draftSaved(state, { payload: draft }: PayloadAction<Draft>) {
      const index = state.drafts.findIndex(({ id }) => id === draft.id);
      if (index === -1) state.drafts.push(draft);
      else state.drafts[index] = draft;
    },
    draftRemoved(state, { payload: draftId }: PayloadAction<string>) {
      state.drafts = state.drafts.filter((draft) => draft.id !== draftId);
    },
    unsentTextChanged(state, { payload }: PayloadAction<string>) {
      state.unsentText = payload;
    },
    outboxRestored: (_state, { payload }: PayloadAction<OutboxState>) => payload,
    outboxCleared: () => initialState,
  },
});

export const outboxActions = outboxSlice.actions;
