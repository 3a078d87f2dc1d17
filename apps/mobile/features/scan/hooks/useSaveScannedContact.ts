import { useSaveNewContact } from '@/features/contacts/hooks/useSaveNewContact';
import { buildEmptyContactFields, type ContactDetails } from '@/features/contacts/model/contactFields';
import { useSave } from '@/features/sync/hooks/useSave';
import { useDevice } from '@/lib/device/DeviceContext';

/** Resolves to the contact's id, or to null when the user cancelled or the save failed. */
export function useSaveScannedContact(): (details: ContactDetails, imageUri: string | null) => Promise<string | null> {
  const { generateId, getCurrentTime, imageStore } = useDevice();
  const save = useSave();
  const saveNewContact = useSaveNewContact();

  return async (details, imageUri) => {
    const fields = { ...buildEmptyContactFields('scan', getCurrentTime()), ...details };
    if (imageUri === null) return saveNewContact(fields);

    // The file must exist before the change that refers to it is queued.
    const fileName = `${generateId()}.jpg`;
    if (!(await save(() => imageStore.copyImage(imageUri, fileName)))) return null;
    const contactId = await saveNewContact({ ...fields, cardImagePath: fileName });
    if (contactId === null) await save(() => imageStore.deleteImage(fileName));
    return contactId;
  };
}
