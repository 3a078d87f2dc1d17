import type { DeviceAdapters } from '@/lib/device/adapters';

import { createFakeDataAdapters, type FakeAdapterOptions } from './createFakeDataAdapters';
import { createFakeAddressBook } from './fakeAddressBook';
import type { FakeControls } from './fakeControls';
import { FakeDatePicker } from './FakeDatePicker';
import { fakeImageEditor } from './fakeImageEditor';
import { createFakeImagePicker } from './fakeImagePicker';
import { createFakeShareSheet } from './fakeShareSheet';
import { createFakeSpeechRecognizer } from './fakeSpeechRecognizer';
import { createFakeSystemLinks } from './fakeSystemLinks';
import { createFakeTextRecognizer } from './fakeTextRecognizer';

/** The real image editor works in browsers, so a preview can replace `imageEditor` to see cropped pictures. */
export function createFakeAdapters(options: FakeAdapterOptions): { adapters: DeviceAdapters; controls: FakeControls } {
  const { adapters: dataAdapters, controls } = createFakeDataAdapters(options);
  const adapters: DeviceAdapters = {
    ...dataAdapters,
    addressBook: createFakeAddressBook(controls),
    appleAuthorizer: { requestCredential: async () => controls.appleCredential },
    DatePicker: FakeDatePicker,
    imageEditor: fakeImageEditor,
    imagePicker: createFakeImagePicker(controls),
    shareSheet: createFakeShareSheet(controls),
    speechRecognizer: createFakeSpeechRecognizer(controls),
    systemAppearance: { setAppearance: () => {} },
    systemLinks: createFakeSystemLinks(controls),
    textRecognizer: createFakeTextRecognizer(controls),
  };
  return { adapters, controls };
}
