import CloudOff from 'lucide-react-native/icons/cloud-off';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useAppSelector } from '@/lib/store/hooks';
import { selectCanSync } from '@/lib/sync/runSync';
import { MessageView } from '@/ui/feedback/MessageView';
import { Spinner } from '@/ui/feedback/Spinner';

/** Shown until a new phone has pulled the card. The sync banner above it offers the next step. */
export function MissingCard(): ReactElement {
  const { t } = useTranslation('card');
  const isLoading = useAppSelector((state) => selectCanSync(state) && state.syncStatus.failureCount === 0);

  if (isLoading) return <Spinner isCentered label={t('missing.loading')} />;
  return <MessageView icon={CloudOff} title={t('missing.title')} message={t('missing.message')} />;
}
