import { router } from 'expo-router';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useAiErrorMessage } from '@/lib/ai/useAiErrorMessage';
import { useAiErrorRemedy } from '@/lib/ai/useAiErrorRemedy';
import { spacing } from '@/lib/theme/metrics';
import { PillButton } from '@/ui/controls/PillButton';
import { Banner } from '@/ui/feedback/Banner';
import { Spinner } from '@/ui/feedback/Spinner';
import { ButtonRow } from '@/ui/layout/ButtonRow';

import type { PendingExchange } from '../hooks/useConversation';

interface PendingReplyProps {
  exchange: PendingExchange;
  onRetry(text: string): void;
  onEdit(text: string): void;
}

export function PendingReply({
  exchange: { status, aiError, text },
  onRetry,
  onEdit,
}: PendingReplyProps): ReactElement {
  const { t } = useTranslation(['assistant', 'common']);
  const getAiErrorMessage = useAiErrorMessage();
  const remedy = useAiErrorRemedy(aiError);

  if (status !== 'failed') {
    return (
      <View style={styles.progress}>
        <Spinner label={t(`progress.${status}`)} />
      </View>
    );
  }

  return (
    <View style={styles.failure}>
      <Banner
        variant="error"
        icon={CircleAlert}
        message={aiError ? getAiErrorMessage(aiError) : t('common:saveFailed')}
      />
      <ButtonRow>
        <PillButton size="small" label={t('common:retry')} onPress={() => onRetry(text)} />
        <PillButton size="small" variant="secondary" label={t('common:edit')} onPress={() => onEdit(text)} />
        {remedy && (
          <PillButton size="small" variant="secondary" label={remedy.label} onPress={() => router.push(remedy.route)} />
        )}
      </ButtonRow>
    </View>
  );
}

const styles = StyleSheet.create({ progress: { paddingHorizontal: spacing.xs }, failure: { gap: spacing.xs } });
