import { Directory, File, Paths } from 'expo-file-system';

import type { ImageStore } from '../imageStore';
import { resolveFile } from './files';

/** Resolved on each use, because iOS changes the absolute path of the app's container on an update. */
function getImageDirectory(): Directory {
  return new Directory(Paths.document, 'card-images');
}

function findImage(fileName: string): File | null {
  const file = resolveFile(getImageDirectory(), fileName);
  return file.exists ? file : null;
}

/** An image appears under its name only when it is complete. */
async function writeAtomically(fileName: string, writeContent: (file: File) => Promise<void> | void): Promise<void> {
  const temporaryFile = resolveFile(new Directory(Paths.cache, 'incomplete-images'), fileName);
  await writeContent(temporaryFile);
  await temporaryFile.move(resolveFile(getImageDirectory(), fileName), { overwrite: true });
}

export const nativeImageStore: ImageStore = {
  copyImage: (sourceUri, fileName) =>
    writeAtomically(fileName, (file) => new File(sourceUri).copy(file, { overwrite: true })),
  writeImage: (fileName, bytes) => writeAtomically(fileName, (file) => file.write(new Uint8Array(bytes))),
  readImage: async (fileName) => findImage(fileName)?.arrayBuffer() ?? null,
  getImageUri: async (fileName) => findImage(fileName)?.uri ?? null,
  async listImages() {
    const directory = getImageDirectory();
    return directory.exists ? directory.list().map((file) => file.name) : [];
  },
  deleteImage: async (fileName) => findImage(fileName)?.delete(),
};
