import express from 'express';
import supertest from 'supertest';
import { expect, it } from 'vitest';

import { getRecordIds, pullPage } from '../../test/sync';
import { startTestServer } from '../../test/testServer';
import { createDevRouter } from '../routes';

const server = await startTestServer();
const devClient = supertest(express().use(createDevRouter(server.dependencies, server.mailCatcher)));

async function signIn(kind: string) {
  const { body } = await devClient.post('/dev/sessions').send({ kind }).expect(200);
  return { id: body.account.id, client: server.createClient(body.token) };
}

it('gives the demo account records for every screen', async () => {
  const { records } = await pullPage(await signIn('demo'));

  const emptyTypes = Object.keys(records).filter((type) => records[type].length === 0);
  expect(emptyTypes).toEqual(['feedback']);
});

it('serves the demo card image', async () => {
  const user = await signIn('demoCopy');
  const contact = (await pullPage(user)).records.contact.find(({ cardImagePath }) => cardImagePath);

  await user.client.get(`/contacts/${contact.id}/images/${contact.cardImagePath}`).expect(200);
});

it('reuses the demo account', async () => {
  expect((await signIn('demo')).id).toBe((await signIn('demo')).id);
});

it('creates a new account for each demo copy', async () => {
  expect((await signIn('demoCopy')).id).not.toBe((await signIn('demoCopy')).id);
});

it('gives an empty account only its own card', async () => {
  const user = await signIn('empty');

  expect(getRecordIds(await pullPage(user))).toEqual([user.id]);
});

it('returns a code that signs in', async () => {
  const email = 'ida@example.com';
  await server.client.post('/auth/magic').send({ email, locale: 'en' });

  const { body } = await devClient.get('/dev/mail').query({ to: email });

  await server.client.post('/auth/magic/redeem').send({ email, code: body.code }).expect(200);
});
