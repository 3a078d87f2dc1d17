import { setStringAsync } from 'expo-clipboard';
import { File } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Platform, Share } from 'react-native';

import { createNativeShareSheet } from '../nativeShareSheet';

jest.mock('expo-clipboard', () => ({ setStringAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

const SHARED_FILE = { fileName: 'contacts.vcf', mediaType: 'text/vcard', bytes: new Uint8Array([66]).buffer };

it.each([
  [Share.sharedAction, 'shared'],
  [Share.dismissedAction, 'cancelled'],
])('trusts %s on iOS only', async (action, expectedOnIos) => {
  jest.spyOn(Share, 'share').mockResolvedValue({ action });

  expect(await createNativeShareSheet().shareText('Hello')).toBe(Platform.OS === 'ios' ? expectedOnIos : 'unknown');
});

it('shares a file with its name, media type and content', async () => {
  await createNativeShareSheet().shareFile(SHARED_FILE);

  const [uri, options] = shareAsync.mock.lastCall;
  const file = new File(uri);
  expect([file.name, options.mimeType, await file.text()]).toEqual(['contacts.vcf', 'text/vcard', 'B']);
});

it('deletes shared files at the next launch', async () => {
  await createNativeShareSheet().shareFile(SHARED_FILE);

  createNativeShareSheet();

  expect(new File(shareAsync.mock.lastCall[0]).exists).toBe(false);
});

it('copies text to the clipboard', async () => {
  await createNativeShareSheet().copyText('Hello');

  expect(setStringAsync).toHaveBeenCalledWith('Hello');
});
