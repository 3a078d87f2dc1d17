import { router } from 'expo-router';
import MessageSquareHeart from 'lucide-react-native/icons/message-square-heart';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { spacing } from '@/lib/theme/metrics';
import { PressTarget } from '@/ui/controls/PressTarget';
import { LineIcon } from '@/ui/graphics/LineIcon';
import { AppText } from '@/ui/text/AppText';

export function FeedbackInvitation(): ReactElement {
  const { t } = useTranslation('feedback');
  return (
    <PressTarget role="link" onPress={() => router.navigate('/feedback')} style={styles.invitation}>
      <LineIcon icon={MessageSquareHeart} size="small" />
      <AppText variant="secondary" tone="mutedForeground" style={styles.text}>
        {t('question')}{' '}
        <AppText variant="secondaryStrong" tone="brand">
          {t('invitation')}
        </AppText>
      </AppText>
    </PressTarget>
  );
}

const styles = StyleSheet.create({
  invitation: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  text: { flexShrink: 1 },
});
