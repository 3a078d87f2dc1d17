import { router } from 'expo-router';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import X from 'lucide-react-native/icons/x';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { sizes, spacing } from '@/lib/theme/metrics';
import { maxFontScale } from '@/lib/theme/typography';
import { RoundButton } from '@/ui/controls/RoundButton';
import { AppText } from '@/ui/text/AppText';

interface StackHeaderProps {
  title?: string;
  action?: ReactNode;
  backKind?: 'back' | 'close';
  onBack?(): void;
}

/** A screen opened by a link or a notification has no history. */
export function navigateBack(): void {
  if (router.canGoBack()) router.back();
  else router.replace('/');
}

export function StackHeader({
  title,
  action,
  backKind = 'back',
  onBack = navigateBack,
}: StackHeaderProps): ReactElement {
  const { t } = useTranslation();
  return (
    <View style={styles.header}>
      <RoundButton icon={backKind === 'back' ? ChevronLeft : X} label={t(backKind)} onPress={onBack} />
      {title ? (
        <AppText
          role="heading"
          variant="bodyStrong"
          align="center"
          numberOfLines={1}
          maxFontSizeMultiplier={maxFontScale.chrome}
          style={styles.title}
        >
          {title}
        </AppText>
      ) : null}
      <View style={styles.action}>{action}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.sm,
    paddingHorizontal: spacing.page,
    paddingVertical: spacing.sm,
  },
  title: { flex: 1 },
  action: { minWidth: sizes.touchTarget, flexDirection: 'row', justifyContent: 'flex-end', gap: spacing.sm },
});
