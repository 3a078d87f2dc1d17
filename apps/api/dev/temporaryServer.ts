import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { runEntryPoint } from '../src/core/startup';
import { createTemporaryDatabase, dropDatabase } from './databases';

// The dev entry for tests: its database and files last until it stops.
await runEntryPoint(async () => {
  const databaseUrl = await createTemporaryDatabase();
  const fileDirectory = await mkdtemp(join(tmpdir(), 'wellmet-files-'));
  Object.assign(process.env, { DATABASE_URL: databaseUrl, FILE_STORE_DIRECTORY: fileDirectory });

  await import('./main');

  await dropDatabase(databaseUrl);
  await rm(fileDirectory, { recursive: true });
});
