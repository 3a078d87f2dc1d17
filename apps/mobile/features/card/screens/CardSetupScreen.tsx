import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useSignOut } from '@/features/auth/hooks/useSignOut';
import { RequestErrorBanner } from '@/features/sync/components/RequestErrorBanner';
import { useRequest } from '@/features/sync/hooks/useRequest';
import { useAppDispatch, useAppSelector } from '@/lib/store/hooks';
import { spacing } from '@/lib/theme/metrics';
import { PillButton } from '@/ui/controls/PillButton';
import { ScrollScreen } from '@/ui/layout/ScrollScreen';
import { TabHeader } from '@/ui/layout/TabHeader';
import { AppText } from '@/ui/text/AppText';

import { CardFormFields } from '../components/CardFormFields';
import { useCardForm } from '../hooks/useCardForm';
import { createOwnCard } from '../model/ownCard';

export function CardSetupScreen(): ReactElement {
  const { t } = useTranslation(['card', 'auth']);
  const dispatch = useAppDispatch();
  const account = useAppSelector((state) => state.session.account);
  const form = useCardForm({ name: account?.displayName, email: account?.email });
  const { isSigningOut, requestSignOut } = useSignOut();
  const { isPending, error, runRequest } = useRequest();
  const submitForm = form.handleSubmit((fields) => runRequest(() => dispatch(createOwnCard(fields))));

  const signOutButton = (
    <PillButton
      variant="plain"
      size="small"
      label={t('auth:signOut.action')}
      isLoading={isSigningOut}
      onPress={requestSignOut}
    />
  );

  return (
    <ScrollScreen
      header={<TabHeader title={t('setup.title')} actions={signOutButton} />}
      footer={
        <>
          <RequestErrorBanner error={error} onRetry={submitForm} />
          <PillButton size="large" label={t('setup.submit')} isLoading={isPending} onPress={submitForm} />
        </>
      }
    >
      <AppText variant="secondary" tone="mutedForeground" style={styles.introduction}>
        {t('setup.introduction')}
      </AppText>
      <CardFormFields form={form} />
    </ScrollScreen>
  );
}

const styles = StyleSheet.create({ introduction: { paddingHorizontal: spacing.xs } });
