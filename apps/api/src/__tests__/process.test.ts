import { sql } from 'drizzle-orm';
import supertest from 'supertest';
import { describe, expect, it, onTestFinished } from 'vitest';

import { createTemporaryDatabase, dropDatabase } from '../../dev/databases';
import { startServerProcess } from '../../dev/serverProcess';
import { buildChange, buildContactCreation } from '../../test/builders';
import { startDatabaseProxy } from '../../test/databaseProxy';
import { getRecordIds, pullPage, pushChange } from '../../test/sync';
import { startTestServer } from '../../test/testServer';
import { runOwnerTransaction } from '../modules/sync/transaction';

const server = await startTestServer();
const { databaseUrl } = server.dependencies.config;

async function startProcess(processDatabaseUrl: string, token = '', environment = {}) {
  const serverProcess = await startServerProcess({ DATABASE_URL: processDatabaseUrl, ...environment });
  onTestFinished(serverProcess.stop);
  return { ...serverProcess, client: supertest.agent(serverProcess.url).auth(token, { type: 'bearer' }) };
}

async function startProxy() {
  const proxy = await startDatabaseProxy(databaseUrl);
  onTestFinished(proxy.close);
  return proxy;
}

/** Runs `action` while a push waits inside its transaction, and returns that push's response. */
async function runDuringPush(ownerId: string, client, action: () => unknown) {
  const waitingQuery = sql`select from pg_stat_activity where datname = current_database() and wait_event_type = 'Lock'`;
  let response;
  await runOwnerTransaction(server.database, ownerId, async () => {
    response = Promise.resolve(client.post('/sync/changes').send({ changes: [buildChange([buildContactCreation()])] }));
    await expect.poll(async () => (await server.database.execute(waitingQuery)).rowCount, { timeout: 20_000 }).toBe(1);
    await action();
  });
  return response;
}

describe('startup', () => {
  it('exits with one line when DATABASE_URL is missing', async () => {
    await expect(startServerProcess({})).rejects.toThrow(/^Exit code 1: .*DATABASE_URL: is required\n$/);
  });

  it('exits with one line when the database is unreachable', async () => {
    const proxy = await startProxy();
    proxy.interrupt();

    await expect(startServerProcess({ DATABASE_URL: proxy.url })).rejects.toThrow(/^Exit code 1: .*DATABASE_URL.\n$/);
  });

  it('exits with one line when FILE_STORE_DIRECTORY is a file', async () => {
    const environment = { DATABASE_URL: databaseUrl, FILE_STORE_DIRECTORY: 'package.json' };

    await expect(startServerProcess(environment)).rejects.toThrow(/^Exit code 1: .*FILE_STORE_DIRECTORY: .*\n$/);
  });

  it('lets two processes migrate one empty database at once', async () => {
    const emptyDatabaseUrl = await createTemporaryDatabase();
    onTestFinished(() => dropDatabase(emptyDatabaseUrl));

    const processes = await Promise.all([startProcess(emptyDatabaseUrl), startProcess(emptyDatabaseUrl)]);

    for (const { client } of processes) await client.get('/contacts').auth('unknown', { type: 'bearer' }).expect(401);
  });
});

it('serves one account from two processes', async () => {
  const user = await server.signIn();
  const otherProcess = await startProcess(databaseUrl, user.token);
  const contacts = Array.from({ length: 20 }, () => buildContactCreation());

  await Promise.all(contacts.map((contact, index) => pushChange(index % 2 ? user : otherProcess, [contact])));

  expect(getRecordIds(await pullPage(otherProcess)).sort()).toEqual(contacts.map(({ id }) => id).sort());
});

it('answers a request in progress before it exits on SIGTERM', async () => {
  const user = await server.signIn();
  const { client, stop } = await startProcess(databaseUrl, user.token);

  const response = await runDuringPush(user.id, client, async () => {
    void stop();
    await expect.poll(() => client.get('/health').catch(() => 'refused'), { timeout: 10_000 }).toBe('refused');
  });

  expect([response.status, await stop()]).toEqual([200, 0]);
});

it('answers 503 when the database connection drops during a transaction, and recovers', async () => {
  const user = await server.signIn();
  const proxy = await startProxy();
  const serverProcess = await startProcess(proxy.url, user.token);

  const response = await runDuringPush(user.id, serverProcess.client, proxy.interrupt);

  expect(response.status).toBe(503);
  await serverProcess.client.get('/health/ready').expect(503);
  proxy.resume();
  expect(await pushChange(serverProcess, [buildContactCreation()])).toBeNull();
});

describe('a database connection that stalls', () => {
  async function startProcessBehindProxy() {
    const user = await server.signIn();
    const proxy = await startProxy();
    const serverProcess = await startProcess(proxy.url, user.token, { DATABASE_TIMEOUT_MS: '3000' });
    return { user, proxy, serverProcess };
  }

  it('fails the readiness check', async () => {
    const { proxy, serverProcess } = await startProcessBehindProxy();
    await serverProcess.client.get('/health/ready').expect(204);

    proxy.stall();

    await serverProcess.client.get('/health/ready').expect(503);
  });

  it('gives 503 during a transaction, and blocks no later write', async () => {
    const { user, proxy, serverProcess } = await startProcessBehindProxy();

    const response = await runDuringPush(user.id, serverProcess.client, proxy.stall);

    expect(response.status).toBe(503);
    expect(await pushChange(serverProcess, [buildContactCreation()])).toBeNull();
  });
});
