import LogOut from 'lucide-react-native/icons/log-out';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useSignOut } from '@/features/auth/hooks/useSignOut';
import { useRequestWithToast } from '@/features/sync/hooks/useRequest';
import { useAppDispatch, useAppSelector } from '@/lib/store/hooks';
import { selectIsOnline } from '@/lib/store/selectors';
import { useToast } from '@/ui/feedback/ToastProvider';
import { Row } from '@/ui/lists/Row';
import { RowGroup } from '@/ui/lists/RowGroup';
import { SectionHeading } from '@/ui/lists/SectionHeading';
import { useConfirm } from '@/ui/overlays/useConfirm';

import { deleteAccount } from '../model/accountData';

export function AccountSection(): ReactElement {
  const { t } = useTranslation(['settings', 'auth']);
  const dispatch = useAppDispatch();
  const confirm = useConfirm();
  const showToast = useToast();
  const email = useAppSelector((state) => state.session.account?.email ?? '');
  const isOnline = useAppSelector(selectIsOnline);
  const { isSigningOut, requestSignOut } = useSignOut();
  const { isPending: isDeleting, runRequest } = useRequestWithToast();

  async function requestDeletion(): Promise<void> {
    const isConfirmed = await confirm({
      title: t('deletion.title'),
      message: t('deletion.message', { email }),
      confirmLabel: t('deletion.confirm'),
      isDestructive: true,
    });
    if (!isConfirmed) return;

    await runRequest(async () => {
      await dispatch(deleteAccount());
      showToast({ message: t('deletion.done') });
    });
  }

  return (
    <>
      <SectionHeading title={email} />
      <RowGroup>
        <Row
          icon={LogOut}
          title={t('auth:signOut.action')}
          isDisabled={isDeleting}
          isLoading={isSigningOut}
          onPress={requestSignOut}
        />
        <Row
          isDestructive
          icon={Trash}
          title={t('deletion.action')}
          subtitle={isOnline ? undefined : t('needsConnection')}
          isDisabled={!isOnline || isSigningOut}
          isLoading={isDeleting}
          onPress={requestDeletion}
        />
      </RowGroup>
    </>
  );
}
