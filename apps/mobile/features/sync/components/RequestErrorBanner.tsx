import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { hasErrorCode } from '@/lib/api/ApiError';
import { Banner } from '@/ui/feedback/Banner';

import { useRequestErrorMessage } from '../hooks/useRequest';

/** Renders nothing while `error` is null. */
export function RequestErrorBanner({ error, onRetry }: { error: unknown; onRetry(): void }): ReactElement | null {
  const { t } = useTranslation();
  const getErrorMessage = useRequestErrorMessage();
  if (error === null) return null;

  const action = hasErrorCode(error, 'rate_limited') ? undefined : { label: t('retry'), onPress: onRetry };
  return <Banner variant="error" icon={CircleAlert} message={getErrorMessage(error)} action={action} />;
}
