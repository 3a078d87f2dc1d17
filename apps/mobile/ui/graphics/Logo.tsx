import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { useAppTheme } from '@/lib/theme/ThemeProvider';

interface LogoProps {
  size?: number;
  isOnGradient?: boolean;
}

export function Logo({ size = 88, isOnGradient }: LogoProps): ReactElement {
  const { colors } = useAppTheme();
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox="0 0 100 100">
        <Path d="M28 4a28 28 0 0 1 0 56H4a4 4 0 0 1-4-4V32A28 28 0 0 1 28 4z" fill={colors.logoAmber} />
        <Path
          d="M72 40a28 28 0 0 0 0 56h24a4 4 0 0 0 4-4V68a28 28 0 0 0-28-28z"
          fill={isOnGradient ? colors.logoMint : colors.brand}
        />
      </Svg>
    </View>
  );
}
