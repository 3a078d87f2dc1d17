import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';

import { createThemedStyles } from '@/lib/theme/createThemedStyles';
import { radii, spacing } from '@/lib/theme/metrics';
import { maxFontScale } from '@/lib/theme/typography';
import { LineIcon } from '@/ui/graphics/LineIcon';
import { AppText } from '@/ui/text/AppText';

import { PressTarget } from './PressTarget';

interface ActionTileProps {
  icon: LucideIcon;
  label: string;
  onPress(): void;
  isDisabled?: boolean;
}

export function ActionTile({ icon, label, onPress, isDisabled }: ActionTileProps): ReactElement {
  const styles = useStyles();
  return (
    <PressTarget isDisabled={isDisabled} onPress={() => onPress()} style={styles.tile}>
      <LineIcon icon={icon} tone="brand" />
      <AppText variant="captionStrong" tone="brand" align="center" maxFontSizeMultiplier={maxFontScale.chrome}>
        {label}
      </AppText>
    </PressTarget>
  );
}

const useStyles = createThemedStyles((colors) => ({
  tile: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'flex-start',
    gap: spacing.xs,
    paddingVertical: spacing.md,
    paddingHorizontal: spacing.xs,
    borderRadius: radii.input,
    backgroundColor: colors.cardBackground,
  },
}));
