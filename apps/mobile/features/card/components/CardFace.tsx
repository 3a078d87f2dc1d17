import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { ownCardGradient } from '@/lib/theme/colors';
import { radii, sizes, spacing } from '@/lib/theme/metrics';
import { Logo } from '@/ui/graphics/Logo';
import { AppText } from '@/ui/text/AppText';

const MAX_LINE_COUNT = 3;

interface CardFaceProps {
  name: string;
  position: string;
  children?: ReactNode;
}

export function CardFace({ name, position, children }: CardFaceProps): ReactElement {
  return (
    <LinearGradient colors={ownCardGradient} start={{ x: 0.2, y: 0 }} end={{ x: 0.8, y: 1 }} style={styles.card}>
      <View style={styles.header}>
        <View style={styles.identity}>
          <AppText variant="name" tone="ownCardForeground" numberOfLines={MAX_LINE_COUNT}>
            {name}
          </AppText>
          {position ? (
            <AppText tone="ownCardMutedForeground" numberOfLines={MAX_LINE_COUNT}>
              {position}
            </AppText>
          ) : null}
        </View>
        <Logo size={sizes.control.small} isOnGradient />
      </View>
      {children}
    </LinearGradient>
  );
}

const styles = StyleSheet.create({
  card: { padding: spacing.xl, borderRadius: radii.sheet },
  header: { minHeight: sizes.avatar.large, flexDirection: 'row', gap: spacing.md },
  identity: { flex: 1 },
});
