import { it } from 'vitest';

import { startTestServer } from '../../../../test/testServer';

const server = await startTestServer();

it.each(['get', 'head'] as const)('answers %s /health with 204', async (method) => {
  await server.client[method]('/health').expect(204);
});

it('is ready while the database is reachable', async () => {
  await server.client.get('/health/ready').expect(204);
});
