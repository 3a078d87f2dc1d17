import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useAppSelector } from '@/lib/store/hooks';
import { sizes, spacing } from '@/lib/theme/metrics';
import { Logo } from '@/ui/graphics/Logo';
import { ScrollScreen } from '@/ui/layout/ScrollScreen';
import { StackHeader } from '@/ui/layout/StackHeader';
import { AppText } from '@/ui/text/AppText';

import { AppleSignInButton } from '../components/AppleSignInButton';
import { EmailForm } from '../components/EmailForm';

export function SignInScreen(): ReactElement {
  const { t } = useTranslation(['auth', 'common']);
  // The account stays on the phone when its session expires.
  const expiredAccount = useAppSelector((state) => state.session.account);

  return (
    <ScrollScreen
      header={expiredAccount?.hasOwnCard ? <StackHeader /> : undefined}
      keyboardClearance={sizes.control.large + spacing.lg}
      contentStyle={styles.content}
    >
      <View style={styles.hero}>
        <Logo size={sizes.avatar.hero} />
        <AppText role="heading" variant="display" style={styles.title}>
          {t('common:appName')}
        </AppText>
        <AppText variant="lead" tone="mutedForeground">
          {t(expiredAccount ? 'signIn.expired' : 'signIn.tagline')}
        </AppText>
      </View>
      <EmailForm initialEmail={expiredAccount?.email ?? ''} />
      <AppleSignInButton />
      <AppText variant="caption" tone="mutedForeground" align="center" style={styles.promise}>
        {t('signIn.promise')}
      </AppText>
    </ScrollScreen>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.xxl },
  hero: { flexGrow: 1, justifyContent: 'center', gap: spacing.xs, paddingTop: spacing.lg, paddingBottom: spacing.xxxl },
  title: { paddingTop: spacing.lg },
  promise: { paddingVertical: spacing.xs },
});
