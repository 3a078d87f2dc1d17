import { Mutex } from 'async-mutex';

import type { ImageStore } from '@/lib/device/imageStore';
import type { KeyValueStorage } from '@/lib/device/keyValueStorage';

import { decodeBase64, encodeBase64 } from './base64';

const IMAGES_KEY = 'fake/images';

type Base64ByFileName = Record<string, string | undefined>;

/** Reads a base64 `data:` URI, or the `blob:` URI that the real image editor returns in a browser. */
async function readBase64(uri: string): Promise<string> {
  if (uri.startsWith('data:')) return uri.slice(uri.indexOf(',') + 1);
  const response = await fetch(uri);
  return encodeBase64(await response.arrayBuffer());
}

export function createFakeImageStore(storage: KeyValueStorage): ImageStore {
  const mutex = new Mutex();

  async function readImages(): Promise<Base64ByFileName> {
    return JSON.parse((await storage.getItem(IMAGES_KEY)) ?? '{}');
  }

  function replaceImage(fileName: string, base64: string | undefined): Promise<void> {
    return mutex.runExclusive(async () => {
      await storage.setItem(IMAGES_KEY, JSON.stringify({ ...(await readImages()), [fileName]: base64 }));
    });
  }

  return {
    copyImage: async (sourceUri, fileName) => replaceImage(fileName, await readBase64(sourceUri)),
    writeImage: (fileName, bytes) => replaceImage(fileName, encodeBase64(bytes)),
    async readImage(fileName) {
      const base64 = (await readImages())[fileName];
      return base64 === undefined ? null : decodeBase64(base64);
    },
    async getImageUri(fileName) {
      const base64 = (await readImages())[fileName];
      return base64 === undefined ? null : `data:image/jpeg;base64,${base64}`;
    },
    listImages: async () => Object.keys(await readImages()),
    deleteImage: (fileName) => replaceImage(fileName, undefined),
  };
}
