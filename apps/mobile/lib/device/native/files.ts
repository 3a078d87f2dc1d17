import { File, type Directory } from 'expo-file-system';

const PLAIN_FILE_NAME = /^[^./\\][^/\\]*$/;

/** Creates `directory` if it is absent. `fileName` can come from the server, so it must not leave the directory. */
export function resolveFile(directory: Directory, fileName: string): File {
  if (!PLAIN_FILE_NAME.test(fileName) || /%2[ef]/i.test(fileName)) {
    throw new RangeError(`fileName must be a file name without a path, received ${fileName}`);
  }
  directory.create({ idempotent: true });
  return new File(directory, fileName);
}
