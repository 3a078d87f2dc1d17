import { expect, it } from 'vitest';

import { buildUpdate } from '../../../../test/builders';
import { createPopulatedAccount } from '../../../../test/populatedAccount';
import { pullPage, pushChange } from '../../../../test/sync';
import { startTestServer } from '../../../../test/testServer';

const server = await startTestServer();

it('updates the own card and ignores a slug in the request', async () => {
  const { client } = await createPopulatedAccount(server);
  const { body: card } = await client.get('/own-card').expect(200);

  const response = await client.patch('/own-card').send({ role: 'Potter', slug: 'aaaaaaaa' }).expect(200);

  expect(response.body).toMatchObject({ role: 'Potter', name: card.name, slug: card.slug });
});

it('accepts a visitor through sync', async () => {
  const user = await createPopulatedAccount(server);
  const [{ id, name }] = (await pullPage(user)).records.cardSubmission;

  await pushChange(
    user,
    [buildUpdate({ type: 'cardSubmission', id }, { state: 'accepted' })],
    new Date().toISOString(),
  );

  expect((await pullPage(user)).records.cardSubmission).toMatchObject([{ id, name, state: 'accepted' }]);
});
