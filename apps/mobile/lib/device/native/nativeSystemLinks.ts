import { openSettings, openURL } from 'expo-linking';

import type { SystemLinks } from '../systemLinks';

export const nativeSystemLinks: SystemLinks = {
  async openUrl(url) {
    await openURL(url);
  },
  openAppSettings: () => openSettings(),
};
