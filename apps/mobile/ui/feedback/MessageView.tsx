import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { createThemedStyles } from '@/lib/theme/createThemedStyles';
import { radii, sizes, spacing } from '@/lib/theme/metrics';
import { LineIcon } from '@/ui/graphics/LineIcon';
import { Logo } from '@/ui/graphics/Logo';
import { ButtonRow } from '@/ui/layout/ButtonRow';
import { AppText } from '@/ui/text/AppText';

import { useAnnouncement } from './useAnnouncement';

interface MessageViewProps {
  title: string;
  message?: string;
  /** The logo is shown when there is no icon. */
  icon?: LucideIcon;
  isError?: boolean;
  /** The buttons that say what to do next. */
  children?: ReactNode;
}

export function MessageView({ title, message, icon, isError, children }: MessageViewProps): ReactElement {
  const styles = useStyles();
  useAnnouncement(isError ? title : null);
  return (
    <View style={styles.container}>
      {icon ? (
        <View style={[styles.circle, isError && styles.errorCircle]}>
          <LineIcon icon={icon} size="hero" tone={isError ? 'destructive' : 'brand'} />
        </View>
      ) : (
        <Logo />
      )}
      <View style={styles.text}>
        <AppText role="heading" variant="title" align="center">
          {title}
        </AppText>
        {message ? (
          <AppText variant="secondary" tone="mutedForeground" align="center">
            {message}
          </AppText>
        ) : null}
      </View>
      {children ? <ButtonRow isCentered>{children}</ButtonRow> : null}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xl,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xxl,
  },
  circle: {
    width: sizes.avatar.hero,
    height: sizes.avatar.hero,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.full,
    backgroundColor: colors.brandBackground,
  },
  errorCircle: { backgroundColor: colors.destructiveBackground },
  text: { alignSelf: 'stretch', gap: spacing.sm, paddingHorizontal: spacing.sm },
}));
