import type { SystemLinks } from '@/lib/device/systemLinks';

import type { FakeControls } from './fakeControls';

export function createFakeSystemLinks(controls: FakeControls): SystemLinks {
  return {
    async openUrl(url) {
      if (!controls.canOpenUrls) throw new Error(`Opening ${url} failed: canOpenUrls is false`);
      controls.log.openedUrls.push(url);
    },
    async openAppSettings() {
      controls.log.settingsOpenCount += 1;
    },
  };
}
