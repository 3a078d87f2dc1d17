import { useRouter } from 'expo-router';
import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import Link2Off from 'lucide-react-native/icons/link-2-off';
import { type ReactElement, useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';

import { useRequest, useRequestErrorMessage } from '@/features/sync/hooks/useRequest';
import { hasErrorCode } from '@/lib/api/ApiError';
import { useAppSelector, useServices } from '@/lib/store/hooks';
import { PillButton } from '@/ui/controls/PillButton';
import { MessageView } from '@/ui/feedback/MessageView';
import { Spinner } from '@/ui/feedback/Spinner';

import { useStartSession } from '../hooks/useStartSession';
import { selectEntryPath } from '../model/entryPath';

/** Redeems `linkToken` on mount, and leaves the screen once the session has started. */
export function LinkRedemption({ linkToken }: { linkToken: string }): ReactElement {
  const { t } = useTranslation(['auth', 'common']);
  const router = useRouter();
  const { api } = useServices();
  const hasValidToken = useAppSelector((state) => state.session.hasValidToken);
  const entryPath = useAppSelector(selectEntryPath);
  const startSession = useStartSession();
  const getErrorMessage = useRequestErrorMessage();
  const { error, runRequest } = useRequest();

  function redeemLink(): void {
    void runRequest(async () => startSession(await api.redeemMagicLink({ linkToken })));
  }

  const handleMount = useEffectEvent(redeemLink);
  useEffect(() => handleMount(), []);
  useEffect(() => {
    if (hasValidToken) router.dismissTo(entryPath);
  }, [router, hasValidToken, entryPath]);

  if (error === null) return <Spinner isCentered label={t('signingIn')} />;
  if (hasErrorCode(error, 'invalid_code', 'invalid_request')) {
    return (
      <MessageView isError icon={Link2Off} title={t('link.expiredTitle')} message={t('link.expiredMessage')}>
        <PillButton label={t('link.requestNew')} onPress={() => router.dismissTo('/sign-in')} />
      </MessageView>
    );
  }
  return (
    <MessageView isError icon={CloudAlert} title={t('link.failedTitle')} message={getErrorMessage(error)}>
      <PillButton label={t('common:retry')} onPress={redeemLink} />
    </MessageView>
  );
}
