import type { ImagePicker } from '@/lib/device/imagePicker';

import type { FakeControls } from './fakeControls';
import { SAMPLE_CARD_PHOTO } from './sampleCard';

export function createFakeImagePicker(controls: FakeControls): ImagePicker {
  return {
    async pickImage(source) {
      if (source === 'camera' && controls.cameraPermission === 'denied') return { status: 'permissionDenied' };
      if (controls.isImagePickCancelled) return { status: 'cancelled' };
      return { status: 'picked', image: SAMPLE_CARD_PHOTO };
    },
  };
}
