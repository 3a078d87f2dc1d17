import { randomUUID } from 'node:crypto';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import supertest from 'supertest';
import { afterAll, beforeEach } from 'vitest';

import { createTemporaryDatabase, dropDatabase } from '../dev/databases';
import { createMailCatcher } from '../dev/mailCatcher';
import { loadConfig } from '../src/core/config';
import { openDatabase } from '../src/core/database';
import { startListener, stopListener } from '../src/core/listener';
import { createLogger } from '../src/core/logger';
import { rateLimits } from '../src/core/tables';
import type { Dependencies } from '../src/dependencies';
import { createDiskFileStore } from '../src/gateways/fileStore';
import { createAiChain } from '../src/modules/ai/chain';
import { createSession } from '../src/modules/auth/sessions';
import { findOrCreateUser } from '../src/modules/auth/users';
import { buildServer } from '../src/server';

interface TestServerOptions {
  environment?: Record<string, string>;
  dependencies?: Partial<Dependencies>;
}

/**
 * Starts a server on its own database; await it at the top level of a test file.
 * The clock offset, the log and the rate limits are reset before each test.
 */
export async function startTestServer(options: TestServerOptions = {}) {
  const databaseUrl = await createTemporaryDatabase();
  const config = loadConfig({
    DATABASE_URL: databaseUrl,
    PUBLIC_URL: 'https://wellmet.example',
    ...options.environment,
  });
  const fileDirectory = await mkdtemp(join(tmpdir(), 'wellmet-files-'));
  const mailCatcher = createMailCatcher();
  const logLines: string[] = [];
  const logger = createLogger('info', { write: (line) => logLines.push(line) });
  let clockOffsetMs = 0;

  const dependencies: Dependencies = {
    config,
    logger,
    mailer: mailCatcher,
    fileStore: createDiskFileStore(fileDirectory),
    aiChain: createAiChain(options.environment ?? {}),
    getCurrentTime: () => new Date(Date.now() + clockOffsetMs),
    database: await openDatabase(config, logger),
    ...options.dependencies,
  };
  const { database, getCurrentTime } = dependencies;
  const listener = await startListener(buildServer(dependencies), '127.0.0.1', 0);

  beforeEach(async () => {
    clockOffsetMs = 0;
    logLines.length = 0;
    await database.delete(rateLimits);
  });

  afterAll(async () => {
    await stopListener(listener);
    await database.$client.end();
    await dropDatabase(databaseUrl);
    await rm(fileDirectory, { recursive: true });
  });

  const createClient = (token: string) => supertest.agent(listener).auth(token, { type: 'bearer' });

  return {
    dependencies,
    database,
    fileDirectory,
    mailCatcher,
    logLines,
    /** Sends requests without a session. */
    client: supertest(listener),
    createClient,
    advanceClock(durationMs: number) {
      clockOffsetMs += durationMs;
    },
    /** Creates an account; its `client` sends the session token. */
    async signIn(email = `${randomUUID()}@example.com`) {
      const now = getCurrentTime();
      const id = await findOrCreateUser(database, { email, locale: 'en', createdAt: now.toISOString() });
      const { token } = await createSession(database, id, now);
      return { id, email, token, client: createClient(token) };
    },
  };
}

export type TestServer = Awaited<ReturnType<typeof startTestServer>>;
export type TestUser = Awaited<ReturnType<TestServer['signIn']>>;
