import { useLocalSearchParams, useRouter } from 'expo-router';
import UserCheck from 'lucide-react-native/icons/user-check';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useAppSelector } from '@/lib/store/hooks';
import { PillButton } from '@/ui/controls/PillButton';
import { MessageView } from '@/ui/feedback/MessageView';
import { ScrollScreen } from '@/ui/layout/ScrollScreen';
import { StackHeader } from '@/ui/layout/StackHeader';

import { LinkRedemption } from '../components/LinkRedemption';
import { useSignOut } from '../hooks/useSignOut';
import { selectEntryPath } from '../model/entryPath';

/** The route has no guard, so that a link opened during a session gets an answer. It replaces no session unasked. */
export function SignInLinkScreen(): ReactElement {
  const { t } = useTranslation('auth');
  const router = useRouter();
  const { token = '' } = useLocalSearchParams<{ token?: string }>();
  const { account, hasValidToken } = useAppSelector((state) => state.session);
  const entryPath = useAppSelector(selectEntryPath);
  const { isSigningOut, requestSignOut } = useSignOut();
  const [canRedeem, setCanRedeem] = useState(!hasValidToken);

  // A session that started before the sign-out has finished would be erased with the previous one.
  if (!canRedeem && !hasValidToken && !isSigningOut) setCanRedeem(true);

  function leaveScreen(): void {
    if (router.canGoBack()) router.back();
    else router.replace(entryPath);
  }

  // A second link arrives as new parameters of this screen, and the key starts its own redemption.
  return (
    <ScrollScreen header={<StackHeader onBack={leaveScreen} />}>
      {canRedeem ? (
        <LinkRedemption key={token} linkToken={token} />
      ) : (
        <MessageView icon={UserCheck} title={t('link.signedInTitle')} message={account?.email}>
          <PillButton label={t('link.continue')} onPress={leaveScreen} />
          <PillButton
            variant="secondary"
            label={t('link.switchAccount')}
            isLoading={isSigningOut}
            onPress={requestSignOut}
          />
        </MessageView>
      )}
    </ScrollScreen>
  );
}
