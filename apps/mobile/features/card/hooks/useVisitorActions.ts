import { useRouter } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { useSaveNewContact } from '@/features/contacts/hooks/useSaveNewContact';
import { useRequestWithToast } from '@/features/sync/hooks/useRequest';
import { useUndoableChange } from '@/features/sync/hooks/useUndoableChange';
import type { CardSubmission } from '@/lib/api/types';
import { useDevice } from '@/lib/device/DeviceContext';
import { useDoubleTapGuard } from '@/ui/hooks/useDoubleTapGuard';

import { buildStateOperation, convertToContactFields } from '../model/visitors';

interface VisitorActions {
  acceptVisitor(visitor: CardSubmission): void;
  ignoreVisitor(visitor: CardSubmission): void;
}

export function useVisitorActions(): VisitorActions {
  const { t } = useTranslation('card');
  const router = useRouter();
  const { getCurrentTime } = useDevice();
  const saveNewContact = useSaveNewContact();
  const applyUndoableChange = useUndoableChange();
  const guardTap = useDoubleTapGuard();
  const { runRequest } = useRequestWithToast();

  function acceptVisitor(visitor: CardSubmission): void {
    void runRequest(async () => {
      const fields = convertToContactFields(visitor, getCurrentTime());
      const contactId = await saveNewContact(fields, [buildStateOperation(visitor, 'accepted')]);
      if (contactId) router.push(`/contact/${contactId}?addNote=1`);
    });
  }

  function ignoreVisitor(visitor: CardSubmission): void {
    const message = t('visitors.ignored', { name: visitor.name });
    guardTap(() => applyUndoableChange([buildStateOperation(visitor, 'ignored')], message));
  }

  return { acceptVisitor, ignoreVisitor };
}
