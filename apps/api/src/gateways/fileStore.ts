import { randomUUID } from 'node:crypto';
import { accessSync, constants, mkdirSync } from 'node:fs';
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

const DIRECTORY_MODE = 0o700;

/** Checked at the start, so that a wrong path stops the server instead of failing a user's upload. */
const writableDirectorySchema = z.string().superRefine((directory, context) => {
  try {
    mkdirSync(directory, { recursive: true, mode: DIRECTORY_MODE });
    accessSync(directory, constants.W_OK);
  } catch {
    context.addIssue(`${directory} must be a writable directory`);
  }
});

export const fileStoreEnvironmentSchema = z.object({ FILE_STORE_DIRECTORY: writableDirectorySchema });

export function createDiskFileStore(rootDirectory: string): FileStore {
  return {
    async writeFile(key, content) {
      const path = join(rootDirectory, key);
      const temporaryPath = `${path}.${randomUUID()}.tmp`;
      await mkdir(dirname(path), { recursive: true, mode: DIRECTORY_MODE });
      // The rename is atomic, so a reader never sees a partial file.
      await writeFile(temporaryPath, content, { flush: true });
      await rename(temporaryPath, path);
    },
    readFile: (key) => readFile(join(rootDirectory, key)),
    deleteFile: (key) => rm(join(rootDirectory, key), { force: true }),
    deleteOwnerFiles: (ownerId) => rm(join(rootDirectory, ownerId), { recursive: true, force: true }),
  };
}
