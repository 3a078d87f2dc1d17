import { Redirect, useLocalSearchParams, useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { RequestErrorBanner } from '@/features/sync/components/RequestErrorBanner';
import { hasErrorCode } from '@/lib/api/ApiError';
import { sizes, spacing } from '@/lib/theme/metrics';
import { PillButton } from '@/ui/controls/PillButton';
import { Spinner } from '@/ui/feedback/Spinner';
import { ButtonRow } from '@/ui/layout/ButtonRow';
import { ScrollScreen } from '@/ui/layout/ScrollScreen';
import { StackHeader } from '@/ui/layout/StackHeader';
import { AppText } from '@/ui/text/AppText';

import { CodeInput } from '../components/CodeInput';
import { useCodeEntry } from '../hooks/useCodeEntry';

export function CheckMailScreen(): ReactElement {
  const { t } = useTranslation('auth');
  const router = useRouter();
  const { email = '' } = useLocalSearchParams<{ email?: string }>();
  const { code, error, isChecking, isResending, changeCode, retryCode, resendMail } = useCodeEntry(email);
  const isCodeInvalid = hasErrorCode(error, 'invalid_code');

  if (!email) return <Redirect href="/sign-in" />;

  return (
    <ScrollScreen header={<StackHeader />} keyboardClearance={sizes.control.large} contentStyle={styles.content}>
      <View style={styles.introduction}>
        <AppText role="heading" variant="tabTitle">
          {t('checkMail.title')}
        </AppText>
        <AppText tone="mutedForeground">
          {t('checkMail.sentTo')} <AppText variant="bodyStrong">{email}</AppText>
        </AppText>
        <AppText tone="mutedForeground">{t('checkMail.instruction')}</AppText>
      </View>
      <CodeInput
        label={t('checkMail.code')}
        code={code}
        error={isCodeInvalid ? t('checkMail.invalidCode') : undefined}
        onChange={changeCode}
      />
      {isChecking && <Spinner label={t('signingIn')} />}
      {!isCodeInvalid && <RequestErrorBanner error={error} onRetry={retryCode} />}
      <ButtonRow>
        <PillButton
          isWide
          variant="secondary"
          label={t('checkMail.resend')}
          isLoading={isResending}
          onPress={resendMail}
        />
        <PillButton
          isWide
          variant="secondary"
          label={t('checkMail.changeAddress')}
          onPress={() => router.dismissTo('/sign-in')}
        />
      </ButtonRow>
      <AppText variant="caption" tone="mutedForeground" align="center">
        {t('checkMail.hint')}
      </AppText>
    </ScrollScreen>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.lg, paddingHorizontal: spacing.xxl },
  introduction: { gap: spacing.sm, paddingVertical: spacing.sm },
});
