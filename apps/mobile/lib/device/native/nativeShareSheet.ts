import { setStringAsync } from 'expo-clipboard';
import { Directory, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Platform, Share } from 'react-native';

import type { ShareSheet } from '../shareSheet';
import { resolveFile } from './files';

export function createNativeShareSheet(): ShareSheet {
  // On Android the receiving app reads a file after shareAsync has resolved, so files stay until the next launch.
  const directory = new Directory(Paths.cache, 'shared-files');
  if (directory.exists) directory.delete();

  return {
    async shareText(text) {
      const { action } = await Share.share({ message: text });
      // Android resolves with sharedAction even when the user cancels.
      if (Platform.OS === 'android') return 'unknown';
      return action === Share.sharedAction ? 'shared' : 'cancelled';
    },
    async shareFile({ fileName, mediaType, bytes }) {
      const file = resolveFile(directory, fileName);
      file.write(new Uint8Array(bytes));
      await shareAsync(file.uri, { mimeType: mediaType });
    },
    async copyText(text) {
      await setStringAsync(text);
    },
  };
}
