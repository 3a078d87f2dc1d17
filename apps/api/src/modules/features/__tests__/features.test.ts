import { describe, expect, it } from 'vitest';

import { createCardOwner } from '../../../../test/ownCard';
import { startTestServer } from '../../../../test/testServer';

const server = await startTestServer();

describe('a server without Apple and wallet configuration', () => {
  it('reports both as absent', async () => {
    const { body } = await server.client.get('/features').expect(200);

    expect(body).toEqual({ publicUrl: 'https://wellmet.example', appleClientId: null, hasWalletPass: false });
  });

  it('creates no pass link', async () => {
    const owner = await createCardOwner(server);

    await owner.client.post('/own-card/pass-link').expect(404);
  });

  it('refuses Apple sign-in', async () => {
    const credential = { identityToken: 'token', authorizationCode: 'code', nonce: 'nonce', displayName: null };

    await server.client
      .post('/auth/apple')
      .send({ ...credential, locale: 'en' })
      .expect(404);
  });
});
