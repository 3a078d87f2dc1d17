import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@/lib/theme/metrics';
import { useAnnouncement } from '@/ui/feedback/useAnnouncement';
import { LineIcon } from '@/ui/graphics/LineIcon';
import { AppText } from '@/ui/text/AppText';

const VARIANTS = {
  success: { icon: CircleCheck, tone: 'brand' },
  warning: { icon: CircleAlert, tone: 'seek' },
  error: { icon: CircleAlert, tone: 'destructive' },
} as const;

export function StatusLine({ variant, message }: { variant: keyof typeof VARIANTS; message: string }): ReactElement {
  const { icon, tone } = VARIANTS[variant];
  useAnnouncement(message);
  return (
    <View style={styles.line}>
      <LineIcon icon={icon} size="small" tone={tone} />
      <AppText variant="secondary" tone={tone} style={styles.message}>
        {message}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexShrink: 1, flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  message: { flexShrink: 1 },
});
