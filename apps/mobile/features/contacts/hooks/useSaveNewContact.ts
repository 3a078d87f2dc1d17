import UserCheck from 'lucide-react-native/icons/user-check';
import UserPlus from 'lucide-react-native/icons/user-plus';
import { useTranslation } from 'react-i18next';

import { useSave } from '@/features/sync/hooks/useSave';
import type { Operation } from '@/lib/api/types';
import { useDevice } from '@/lib/device/DeviceContext';
import { getRegionCode } from '@/lib/i18n/locale';
import { saveChange } from '@/lib/store/changes';
import { useAppStore } from '@/lib/store/hooks';
import { selectContact, selectRecords } from '@/lib/store/selectors';
import { playSuccessHaptic } from '@/ui/feedback/haptics';
import { useActionMenu } from '@/ui/overlays/useActionMenu';

import { type ContactFields, formatContactSubtitle } from '../model/contactFields';
import { createDuplicateIndex, findDuplicates, mergeContactFields } from '../model/duplicates';

const MAX_OFFERED_DUPLICATE_COUNT = 4;

/**
 * Saves a new contact, or updates a duplicate if the user chooses one, in one change with `extraOperations`. Resolves
 * to the contact's id, or to null when the user cancelled or the save failed.
 */
export function useSaveNewContact(): (fields: ContactFields, extraOperations?: Operation[]) => Promise<string | null> {
  const { t } = useTranslation('contacts');
  const { generateId } = useDevice();
  const store = useAppStore();
  const showMenu = useActionMenu();
  const save = useSave();

  async function chooseContactId(fields: ContactFields): Promise<string | null> {
    const newContactId = generateId();
    const index = createDuplicateIndex(selectRecords(store.getState()).contact.listValues(), getRegionCode());
    const duplicates = findDuplicates(index, fields).slice(0, MAX_OFFERED_DUPLICATE_COUNT);
    if (duplicates.length === 0) return newContactId;

    const updateActions = duplicates.map(({ contact, reason }) => ({
      value: contact.id,
      icon: UserCheck,
      label: t('duplicate.update', { name: contact.name }),
      description: [t(`duplicate.reason.${reason}`), formatContactSubtitle(contact)].filter(Boolean).join(' · '),
    }));
    return showMenu({
      title: t('duplicate.title'),
      actions: [...updateActions, { value: newContactId, icon: UserPlus, label: t('duplicate.create') }],
    });
  }

  function buildOperations(id: string, fields: ContactFields): Operation[] {
    const existingContact = selectContact(store.getState(), id);
    if (!existingContact) return [{ action: 'create', type: 'contact', id, fields }];
    const edits = mergeContactFields(existingContact, fields, getRegionCode());
    return Object.keys(edits).length > 0 ? [{ action: 'update', type: 'contact', id, fields: edits }] : [];
  }

  return async (fields, extraOperations = []) => {
    const contactId = await chooseContactId(fields);
    if (contactId === null) return null;
    if (!(await save(saveChange([...buildOperations(contactId, fields), ...extraOperations])))) return null;
    playSuccessHaptic();
    return contactId;
  };
}
