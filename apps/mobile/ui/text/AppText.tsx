import type { ReactElement } from 'react';
import { Text, type TextProps } from 'react-native';

import type { ColorName } from '@/lib/theme/colors';
import { useAppTheme } from '@/lib/theme/ThemeProvider';
import { maxFontScale, typography, type TextVariant } from '@/lib/theme/typography';

interface AppTextProps extends TextProps {
  variant?: TextVariant;
  tone?: ColorName;
  align?: 'center' | 'right';
}

export function AppText({
  variant = 'body',
  tone = 'foreground',
  align,
  style,
  ...textProps
}: AppTextProps): ReactElement {
  const { colors } = useAppTheme();
  return (
    <Text
      maxFontSizeMultiplier={maxFontScale.content}
      style={[typography[variant], { color: colors[tone], textAlign: align }, style]}
      {...textProps}
    />
  );
}
