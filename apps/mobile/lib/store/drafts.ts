import { type Draft, outboxActions } from './slices/outbox';
import type { AppThunk } from './types';
import { appendToOutbox, writeOutbox } from './writeOutbox';

export function getTimeZone(): string {
  return Intl.DateTimeFormat().resolvedOptions().timeZone;
}

export function createDraft(
  text: string,
  { contactId = null, extraOperations }: Partial<Pick<Draft, 'contactId' | 'extraOperations'>> = {},
): AppThunk<Promise<Draft>> {
  return async (dispatch, _getState, { adapters }) => {
    const draft: Draft = {
      id: adapters.generateId(),
      text,
      capturedAt: adapters.getCurrentTime().toISOString(),
      timeZone: getTimeZone(),
      origin: 'capture',
      contactId,
      extraOperations,
    };
    await dispatch(saveDraft(draft));
    return draft;
  };
}

export function saveDraft(draft: Draft): AppThunk {
  return appendToOutbox(outboxActions.draftSaved(draft));
}

export function removeDraft(draftId: string): AppThunk {
  return writeOutbox(outboxActions.draftRemoved(draftId));
}

export function saveUnsentText(text: string): AppThunk {
  return appendToOutbox(outboxActions.unsentTextChanged(text));
}
