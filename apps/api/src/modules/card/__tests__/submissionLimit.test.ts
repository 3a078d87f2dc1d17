import supertest from 'supertest';
import { describe, expect, it, onTestFinished } from 'vitest';

import { createCardOwner, submitVisitorForm } from '../../../../test/ownCard';
import { startTestServer } from '../../../../test/testServer';
import { openDatabase } from '../../../core/database';
import { startListener, stopListener } from '../../../core/listener';
import { buildServer } from '../../../server';

const server = await startTestServer();

/** A second server that shares nothing but the database. */
async function startPeerServer(configOverrides = {}) {
  const { config, logger } = server.dependencies;
  const database = await openDatabase(config, logger);
  const app = buildServer({ ...server.dependencies, database, config: { ...config, ...configOverrides } });
  const listener = await startListener(app, '127.0.0.1', 0);
  onTestFinished(async () => {
    await stopListener(listener);
    await database.$client.end();
  });
  return { client: supertest(listener) };
}

async function exhaustLimit(target, cardPath, headers = {}) {
  for (const index of [1, 2, 3, 4, 5]) {
    await submitVisitorForm(target, cardPath, { name: `Visitor ${index}` })
      .set(headers)
      .expect(303);
  }
}

describe('the submission limit', () => {
  it('refuses the sixth submission, keeps its values and says when to retry', async () => {
    const { cardPath } = await createCardOwner(server);
    await exhaustLimit(server, cardPath);

    const { text } = await submitVisitorForm(server, cardPath).expect(429).expect('Retry-After', /^\d+$/);

    expect(text).toContain('value="Noor Haddad"');
    expect(text).toMatch(/try again in \d+\smin/);
  });

  it('does not count invalid submissions', async () => {
    const { cardPath } = await createCardOwner(server);

    await submitVisitorForm(server, cardPath, { name: '' }).expect(400);

    await exhaustLimit(server, cardPath);
  });

  it('confirms a repeat of the fifth submission', async () => {
    const { cardPath } = await createCardOwner(server);
    await exhaustLimit(server, cardPath);

    await submitVisitorForm(server, cardPath, { name: 'Visitor 5' }).expect(303);
  });

  it('holds across servers', async () => {
    const { cardPath } = await createCardOwner(server);
    await exhaustLimit(server, cardPath);

    await submitVisitorForm(await startPeerServer(), cardPath).expect(429);
  });

  it('ignores X-Forwarded-For without a trusted proxy', async () => {
    const { cardPath } = await createCardOwner(server);
    await exhaustLimit(server, cardPath);

    await submitVisitorForm(server, cardPath).set('X-Forwarded-For', '203.0.113.9').expect(429);
  });

  it.each([
    ['a forged entry before the proxy’s own', '198.51.100.7, 203.0.113.9', 429],
    ['another client', '203.0.113.10', 303],
  ])('behind a proxy, answers %s (%s) with %d', async (_description, forwardedFor, expectedStatus) => {
    const proxiedServer = await startPeerServer({ trustProxyHops: 1 });
    const { cardPath } = await createCardOwner(server);
    await exhaustLimit(proxiedServer, cardPath, { 'X-Forwarded-For': '203.0.113.9' });

    await submitVisitorForm(proxiedServer, cardPath).set('X-Forwarded-For', forwardedFor).expect(expectedStatus);
  });
});
