import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useRequestWithToast } from '@/features/sync/hooks/useRequest';
import type { OwnCard } from '@/lib/api/types';
import { useAppDispatch } from '@/lib/store/hooks';
import { useToast } from '@/ui/feedback/ToastProvider';
import { Row } from '@/ui/lists/Row';
import { RowGroup } from '@/ui/lists/RowGroup';
import { SectionHeading } from '@/ui/lists/SectionHeading';
import { useConfirm } from '@/ui/overlays/useConfirm';

import { useCardLink } from '../hooks/useCardLink';
import { replaceCardLink } from '../model/ownCard';

export function LinkSection({ card }: { card: OwnCard }): ReactElement {
  const { t } = useTranslation('card');
  const dispatch = useAppDispatch();
  const confirm = useConfirm();
  const showToast = useToast();
  const link = useCardLink(card);
  const { isPending, runRequest } = useRequestWithToast();

  async function requestReplacement(): Promise<void> {
    const isConfirmed = await confirm({
      title: t('link.replaceTitle'),
      message: t('link.replaceMessage'),
      confirmLabel: t('link.replaceConfirm'),
      isDestructive: true,
    });
    if (!isConfirmed) return;

    await runRequest(async () => {
      const isSynced = await dispatch(replaceCardLink());
      showToast({ message: t(isSynced ? 'link.replaced' : 'link.replacedUnsynced') });
    });
  }

  return (
    <>
      <SectionHeading title={t('link.section')} />
      <RowGroup>
        <Row
          icon={RefreshCw}
          title={t('link.replace')}
          subtitle={link.label}
          isLoading={isPending}
          onPress={requestReplacement}
        />
      </RowGroup>
    </>
  );
}
