import type { ShareSheet } from '@/lib/device/shareSheet';

import { encodeBase64 } from './base64';
import type { FakeControls } from './fakeControls';

export function createFakeShareSheet(controls: FakeControls): ShareSheet {
  return {
    async shareText(text) {
      controls.log.sharedTexts.push(text);
      return controls.shareResult;
    },
    async shareFile({ fileName, mediaType, bytes }) {
      controls.log.sharedFiles.push({ fileName, mediaType, base64: encodeBase64(bytes) });
    },
    async copyText(text) {
      controls.log.copiedTexts.push(text);
    },
  };
}
