import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { createThemedStyles } from '@/lib/theme/createThemedStyles';
import { radii, sizes } from '@/lib/theme/metrics';
import { LineIcon } from '@/ui/graphics/LineIcon';

import { PressTarget } from './PressTarget';

interface CheckButtonProps {
  /** For screen readers. */
  label: string;
  isChecked: boolean;
  onPress(): void;
}

/** The mark alone, for a row or card that carries the role and state. */
export function CheckCircle({ isChecked }: { isChecked: boolean }): ReactElement {
  const styles = useStyles();
  return (
    <View style={[styles.circle, isChecked && styles.checked]}>
      {isChecked && <LineIcon icon={Check} size="small" tone="brandForeground" />}
    </View>
  );
}

export function CheckButton({ label, isChecked, onPress }: CheckButtonProps): ReactElement {
  const styles = useStyles();
  return (
    <PressTarget
      role="checkbox"
      aria-label={label}
      aria-checked={isChecked}
      onPress={() => onPress()}
      style={styles.target}
    >
      <CheckCircle isChecked={isChecked} />
    </PressTarget>
  );
}

const useStyles = createThemedStyles((colors) => ({
  target: { alignItems: 'center' },
  circle: {
    width: sizes.icon.large,
    height: sizes.icon.large,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.full,
    borderWidth: sizes.border.thick,
    borderColor: colors.controlOutline,
  },
  checked: { borderColor: colors.brand, backgroundColor: colors.brand },
}));
