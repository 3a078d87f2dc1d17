import { milliseconds } from 'date-fns';
import { expect, it } from 'vitest';

import { startTestServer } from '../../../../test/testServer';
import { deleteExpiredRows } from '../../../cleanup';
import { sessions } from '../tables';

const server = await startTestServer();

it('ends only the current session on logout', async () => {
  const firstPhone = await server.signIn();
  const secondPhone = await server.signIn(firstPhone.email);

  await firstPhone.client.post('/auth/logout').expect(204);

  await firstPhone.client.get('/contacts').expect(401);
  await secondPhone.client.get('/contacts').expect(200);
});

it('expires a session after 90 days without use', async () => {
  const { client } = await server.signIn();

  server.advanceClock(milliseconds({ days: 91 }));

  await client.get('/contacts').expect(401);
});

it('extends a session that is used', async () => {
  const { client } = await server.signIn();
  server.advanceClock(milliseconds({ days: 60 }));
  await client.get('/contacts');

  server.advanceClock(milliseconds({ days: 60 }));

  await client.get('/contacts').expect(200);
});

it('deletes expired sessions and keeps the others', async () => {
  await server.signIn();
  server.advanceClock(milliseconds({ years: 1 }));
  const activeUser = await server.signIn();

  await deleteExpiredRows(server.database, server.dependencies.getCurrentTime());

  expect(await server.database.select().from(sessions)).toMatchObject([{ ownerId: activeUser.id }]);
});
