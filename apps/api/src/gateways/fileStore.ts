import { randomUUID } from 'node:crypto';
import { mkdir, readFile, rename, rm, writeFile } from 'node:fs/promises';
import { dirname, join } from 'node:path';

import { z } from 'zod';

/** A key has the form `<ownerId>/<name>` and is built from validated ids only. Deleting is idempotent. */
export interface FileStore {
  writeFile(key: string, content: Buffer): Promise<void>;
  readFile(key: string): Promise<Buffer>;
  deleteFile(key: string): Promise<void>;
  deleteOwnerFiles(ownerId: string): Promise<void>;
}

export const fileStoreEnvironmentSchema = z.object({ FILE_STORE_DIRECTORY: z.string() });

export function createDiskFileStore(rootDirectory: string): FileStore {
  return {
    async writeFile(key, content) {
      const path = join(rootDirectory, key);
      const temporaryPath = `${path}.${randomUUID()}.tmp`;
      await mkdir(dirname(path), { recursive: true, mode: 0o700 });
      // The rename is atomic, so a reader never sees a partial file.
      await writeFile(temporaryPath, content, { flush: true });
      await rename(temporaryPath, path);
    },
    readFile: (key) => readFile(join(rootDirectory, key)),
    deleteFile: (key) => rm(join(rootDirectory, key), { force: true }),
    deleteOwnerFiles: (ownerId) => rm(join(rootDirectory, ownerId), { recursive: true, force: true }),
  };
}
