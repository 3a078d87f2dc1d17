import { describe, expect, it } from 'vitest';

import { startTestServer } from '../../../../test/testServer';

const server = await startTestServer();

describe('GET /account', () => {
  it('reports a new account without an own card', async () => {
    const user = await server.signIn();

    const { body } = await user.client.get('/account').expect(200);

    expect(body).toMatchObject({ id: user.id, email: user.email, hasOwnCard: false, requiresOwnKey: false });
  });
});

describe('PATCH /account', () => {
  it('changes only the given fields', async () => {
    const user = await server.signIn();
    await user.client.patch('/account').send({ requiresOwnKey: true }).expect(200);

    const { body } = await user.client.patch('/account').send({ locale: 'de' }).expect(200);

    expect(body).toMatchObject({ requiresOwnKey: true, locale: 'de' });
  });

  it('does not change the address', async () => {
    const user = await server.signIn();

    const { body } = await user.client.patch('/account').send({ email: 'other@example.com' }).expect(200);

    expect(body.email).toBe(user.email);
  });

  it('leaves other accounts unchanged', async () => {
    const [user, otherUser] = [await server.signIn(), await server.signIn()];

    await user.client.patch('/account').send({ locale: 'de' }).expect(200);

    expect((await otherUser.client.get('/account')).body.locale).toBe('en');
  });
});
