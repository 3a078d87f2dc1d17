import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { ColorName } from '@/lib/theme/colors';
import { sizes } from '@/lib/theme/metrics';
import { useAppTheme } from '@/lib/theme/ThemeProvider';

interface LineIconProps {
  icon: LucideIcon;
  size?: keyof typeof sizes.icon;
  tone?: ColorName;
}

export function LineIcon({ icon: Glyph, size = 'medium', tone = 'mutedForeground' }: LineIconProps): ReactElement {
  const { colors } = useAppTheme();
  return (
    <View aria-hidden>
      <Glyph size={sizes.icon[size]} color={colors[tone]} />
    </View>
  );
}
