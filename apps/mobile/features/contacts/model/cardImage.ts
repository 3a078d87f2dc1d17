import type { ImageAddress } from '@/lib/api/client';
import { selectContact, selectIsOnline } from '@/lib/store/selectors';
import type { AppThunk } from '@/lib/store/types';

/** The URI of the local file, which is downloaded first if necessary. Null when that needs a connection. */
export function loadCardImage(address: ImageAddress): AppThunk<Promise<string | null>> {
  return async (_dispatch, getState, { api, adapters: { imageStore } }) => {
    const storedUri = await imageStore.getImageUri(address.fileName);
    if (storedUri || !selectIsOnline(getState())) return storedUri;

    const bytes = await api.downloadImage(address);
    // After a deletion or a sign-out during the download, nothing would remove the file.
    if (selectContact(getState(), address.contactId)?.cardImagePath !== address.fileName) return null;
    await imageStore.writeImage(address.fileName, bytes);
    return imageStore.getImageUri(address.fileName);
  };
}
