import type { ReactElement } from 'react';
import { View } from 'react-native';
import QRCode from 'react-native-qrcode-svg';

import { createThemedStyles } from '@/lib/theme/createThemedStyles';
import { radii } from '@/lib/theme/metrics';
import { useAppTheme } from '@/lib/theme/ThemeProvider';

/** The white margin that scanners need around the code, as a fraction of the tile. */
const QUIET_ZONE_FRACTION = 0.09;

export function QrTile({ value, size }: { value: string; size: number }): ReactElement {
  const { colors } = useAppTheme();
  const styles = useStyles();
  return (
    <View style={[styles.tile, { width: size, height: size }]}>
      <QRCode
        value={value}
        size={Math.round(size * (1 - 2 * QUIET_ZONE_FRACTION))}
        color={colors.qrForeground}
        backgroundColor={colors.qrBackground}
      />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  tile: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.card,
    backgroundColor: colors.qrBackground,
  },
}));
