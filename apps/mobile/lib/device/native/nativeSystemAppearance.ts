import { Appearance } from 'react-native';

import type { SystemAppearance } from '../systemAppearance';

export const nativeSystemAppearance: SystemAppearance = {
  setAppearance: (appearance) => Appearance.setColorScheme(appearance === 'system' ? 'unspecified' : appearance),
};
