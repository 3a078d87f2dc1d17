import { randomUUID } from 'node:crypto';

import { expect, it } from 'vitest';

import { buildContactCreation, buildNetwork, buildNoteCreation } from '../../../../test/builders';
import { pullPage, pullRecord, signInWithNetwork } from '../../../../test/sync';
import { startTestServer } from '../../../../test/testServer';
import { RESOURCES } from '../resources';

const server = await startTestServer();

it('creates and reads every record type that a phone can create', async () => {
  const { client } = await server.signIn();

  for (const { type, id, fields } of Object.values(buildNetwork())) {
    const { path } = RESOURCES.find((resource) => resource.type === type);
    await client
      .post(path)
      .send({ id, ...fields })
      .expect(200);

    expect((await client.get(`${path}/${id}`)).body).toEqual({ id, ...fields, updatedAt: expect.any(String) });
  }
});

it('lists records page by page, as sync returns them', async () => {
  const { user } = await signInWithNetwork(server);

  const firstPage = await user.client.get('/contacts').query({ limit: 1 });
  const secondPage = await user.client.get('/contacts').query({ after: firstPage.body[0].id });

  expect([...firstPage.body, ...secondPage.body]).toEqual((await pullPage(user)).records.contact);
});

it('makes an update visible to sync', async () => {
  const { user, task } = await signInWithNetwork(server);

  await user.client.patch(`/tasks/${task.id}`).send({ state: 'done' }).expect(200);

  expect(await pullRecord(user, task)).toMatchObject({ state: 'done', title: task.fields.title });
});

it('answers 410 for a deleted record', async () => {
  const { user, note } = await signInWithNetwork(server);

  await user.client.delete(`/notes/${note.id}`).expect(204);

  await user.client.get(`/notes/${note.id}`).expect(410);
});

it('answers 404 for a note whose contact is unknown', async () => {
  const { client } = await server.signIn();
  const { id, fields } = buildNoteCreation(randomUUID());

  await client
    .post('/notes')
    .send({ id, ...fields })
    .expect(404);
});

it('names the invalid field', async () => {
  const { client } = await server.signIn();
  const { id, fields } = buildContactCreation({ birthday: { month: 2, day: 30 } });

  const response = await client
    .post('/contacts')
    .send({ id, ...fields })
    .expect(400);

  expect(response.body.error).toMatchObject({ code: 'invalid_request', field: 'birthday' });
});
