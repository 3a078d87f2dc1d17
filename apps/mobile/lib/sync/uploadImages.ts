import { hasErrorCode } from '@/lib/api/ApiError';
import type { ImageAddress } from '@/lib/api/client';
import { outboxActions } from '@/lib/store/slices/outbox';
import type { AppThunk } from '@/lib/store/types';
import { writeOutbox } from '@/lib/store/writeOutbox';

function sendImage(address: ImageAddress): AppThunk {
  return async (_dispatch, _getState, { api, adapters }) => {
    const bytes = await adapters.imageStore.readImage(address.fileName);
    if (!bytes) return;
    try {
      await api.uploadImage(address, bytes);
    } catch (error) {
      const isFinalRefusal = hasErrorCode(
        error,
        'deleted',
        'conflict',
        'invalid_request',
        'payload_too_large',
        'unsupported_media_type',
      );
      if (!isFinalRefusal) throw error;
    }
  };
}

/** Requires an empty change queue: the offline copy then tells whether the contact still has this image. */
export function uploadImage(address: ImageAddress): AppThunk {
  return async (dispatch, getState, { adapters }) => {
    const contact = getState().offlineCopy.records.contact.get(address.contactId);
    if (contact?.cardImagePath === address.fileName) await dispatch(sendImage(address));
    else await adapters.imageStore.deleteImage(address.fileName);

    await dispatch(writeOutbox(outboxActions.imageUploadEnded(address.fileName)));
  };
}
