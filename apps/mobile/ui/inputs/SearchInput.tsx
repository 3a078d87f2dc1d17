import CircleX from 'lucide-react-native/icons/circle-x';
import Search from 'lucide-react-native/icons/search';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { createThemedStyles } from '@/lib/theme/createThemedStyles';
import { radii, sizes, spacing } from '@/lib/theme/metrics';
import { RoundButton } from '@/ui/controls/RoundButton';
import { LineIcon } from '@/ui/graphics/LineIcon';

import { BareInput, type BareInputProps } from './BareInput';

interface SearchInputProps extends Omit<BareInputProps, 'style'> {
  value: string;
  onChangeText(text: string): void;
  placeholder: string;
}

export function SearchInput(inputProps: SearchInputProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { value, onChangeText, placeholder } = inputProps;
  return (
    <View style={styles.frame}>
      <LineIcon icon={Search} />
      <BareInput
        role="searchbox"
        aria-label={placeholder}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        style={styles.input}
        {...inputProps}
      />
      {value !== '' && (
        <RoundButton variant="plain" icon={CircleX} label={t('clear')} onPress={() => onChangeText('')} />
      )}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  frame: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: spacing.lg,
    borderRadius: radii.full,
    backgroundColor: colors.controlBackground,
  },
  input: { flex: 1, minHeight: sizes.touchTarget, paddingHorizontal: spacing.sm },
}));
