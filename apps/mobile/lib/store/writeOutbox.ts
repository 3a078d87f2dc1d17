import type { UnknownAction } from '@reduxjs/toolkit';

import { LIMITS } from '@/lib/limits';

import { outboxActions } from './slices/outbox';
import type { AppThunk } from './types';

/** The outbox holds as much as the phone can store in one value. It shrinks when the queue syncs. */
export class OutboxFullError extends Error {}

/** redux-persist stores JSON inside a JSON string. */
export function measureStoredBytes(value: object): number {
  return new TextEncoder().encode(JSON.stringify(JSON.stringify(value))).length;
}

/** Applies an outbox action and resolves once it is stored. A failed write undoes the action and rejects. */
export function writeOutbox(action: UnknownAction): AppThunk {
  return (dispatch, getState, { outboxMutex, persistence }) =>
    outboxMutex.runExclusive(async () => {
      const previousOutbox = getState().outbox;
      try {
        await persistence.writeSlice('outbox', () => dispatch(action));
      } catch (error) {
        await persistence.writeSlice('outbox', () => dispatch(outboxActions.outboxRestored(previousOutbox)));
        throw error;
      }
    });
}

/** `writeOutbox` for an action that adds data. Rejects with `OutboxFullError` when the data does not fit. */
export function appendToOutbox(action: UnknownAction): AppThunk {
  return async (dispatch, getState) => {
    const byteCount = measureStoredBytes(getState().outbox) + measureStoredBytes(action);
    if (byteCount > LIMITS.outboxBytes) {
      throw new OutboxFullError(`The outbox must hold at most ${LIMITS.outboxBytes} bytes, received ${byteCount}`);
    }
    await dispatch(writeOutbox(action));
  };
}
