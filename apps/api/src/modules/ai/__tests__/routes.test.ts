import { eq } from 'drizzle-orm';
import { describe, expect, it } from 'vitest';

import { startTestServer } from '../../../../test/testServer';
import { users } from '../../auth/tables';

const server = await startTestServer({ environment: { AI_CALLS_PER_ACCOUNT_PER_HOUR: '2' } });

const CAPTURE = {
  text: 'Met Lena Kraus, tax advisor, looking for new clients in Leipzig',
  capturedAt: '2027-01-13T09:00:00Z',
  timeZone: 'Europe/Berlin',
  locale: 'en',
};

describe('without a provider', () => {
  it('extracts a capture through the built-in route', async () => {
    const user = await server.signIn();

    const response = await user.client.post('/ai/extract-capture').send(CAPTURE);

    expect(response.body).toEqual({
      route: 'builtIn',
      output: {
        person: { name: 'Lena Kraus', role: 'tax advisor' },
        seeks: ['looking for new clients in Leipzig'],
        offers: ['tax advisor'],
        facts: { homeCity: 'Leipzig' },
      },
    });
  });

  it('interprets a message through the built-in route', async () => {
    const user = await server.signIn();

    const response = await user.client
      .post('/ai/interpret-message')
      .send({ text: 'Who can help with bookkeeping?', previousQuestion: null, locale: 'en' });

    expect(response.body).toMatchObject({ route: 'builtIn', output: { intent: 'search' } });
  });

  it('selects nobody from no candidates', async () => {
    const user = await server.signIn();

    const response = await user.client
      .post('/ai/select-contacts')
      .send({ question: 'Who?', candidates: [], locale: 'en' });

    expect(response.body).toEqual({ route: 'builtIn', output: { results: [] } });
  });

  it('answers 503 to a feedback draft', async () => {
    const user = await server.signIn();

    const response = await user.client.post('/ai/draft-feedback').send({ text: 'More colors', locale: 'en' });

    expect([response.status, response.body.error.code]).toEqual([503, 'unavailable']);
  });
});

describe('refusals', () => {
  it('requires a session', async () => {
    const response = await server.client.post('/ai/extract-capture').send(CAPTURE);

    expect(response.status).toBe(401);
  });

  it('refuses an account that requires its own key', async () => {
    const user = await server.signIn();
    await server.database.update(users).set({ requiresOwnKey: true }).where(eq(users.id, user.id));

    const response = await user.client.post('/ai/extract-capture').send(CAPTURE);

    expect([response.status, response.body.error.code]).toEqual([403, 'own_key_required']);
  });

  it('limits the calls of each account separately', async () => {
    const [user, otherUser] = [await server.signIn(), await server.signIn()];
    const statuses = [];

    for (const { client } of [user, user, user, otherUser]) {
      statuses.push((await client.post('/ai/extract-capture').send(CAPTURE)).status);
    }

    expect(statuses).toEqual([200, 200, 429, 200]);
  });

  it.each([
    ['timeZone', 'Europe/Atlantis'],
    ['text', 'a'.repeat(10_001)],
  ])('names an invalid %s', async (field, value) => {
    const user = await server.signIn();

    const response = await user.client.post('/ai/extract-capture').send({ ...CAPTURE, [field]: value });

    expect([response.status, response.body.error.field]).toEqual([400, field]);
  });
});
