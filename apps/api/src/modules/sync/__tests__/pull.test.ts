import { expect, it } from 'vitest';

import { buildContactCreation, buildNoteCreation, buildUpdate, LATER } from '../../../../test/builders';
import { getRecordIds, pullPage, pushChange, signInWithNetwork } from '../../../../test/sync';
import { startTestServer, type TestUser } from '../../../../test/testServer';

const server = await startTestServer();

async function pullRemainingIds(user: TestUser, limit: number, after?: string) {
  const page = await pullPage(user, { after, limit });
  if (!page.hasMore) return { ids: getRecordIds(page), cursor: page.cursor };

  const remainder = await pullRemainingIds(user, limit, page.cursor);
  return { ids: [...getRecordIds(page), ...remainder.ids], cursor: remainder.cursor };
}

it('returns each record once when pages split one revision', async () => {
  const { user, ...network } = await signInWithNetwork(server);

  const { ids } = await pullRemainingIds(user, 2);

  expect(ids.sort()).toEqual(
    Object.values(network)
      .map(({ id }) => id)
      .sort(),
  );
});

it('returns both records when a page boundary separates two types with one id', async () => {
  const user = await server.signIn();
  const contact = buildContactCreation();
  await pushChange(user, [contact, { ...buildNoteCreation(contact.id), id: contact.id }]);

  const { ids } = await pullRemainingIds(user, 1);

  expect(ids).toEqual([contact.id, contact.id]);
});

it('returns only what changed after the cursor', async () => {
  const { user, task } = await signInWithNetwork(server);
  const { cursor } = await pullPage(user);

  await pushChange(user, [buildUpdate(task, { state: 'done' })], LATER);

  expect(getRecordIds(await pullPage(user, { after: cursor }))).toEqual([task.id]);
});

it('keeps the cursor when nothing changed', async () => {
  const { user } = await signInWithNetwork(server);
  const { cursor } = await pullPage(user);

  expect(await pullPage(user, { after: cursor })).toMatchObject({ cursor, hasMore: false });
});

it('counts the records on the first page only', async () => {
  const { user, ...network } = await signInWithNetwork(server);

  const firstPage = await pullPage(user, { limit: 2 });
  const secondPage = await pullPage(user, { after: firstPage.cursor });

  expect([firstPage.totalCount, secondPage.totalCount]).toEqual([Object.keys(network).length, null]);
});

it('refuses a malformed cursor and names the field', async () => {
  const user = await server.signIn();

  const response = await user.client.get('/sync/changes?after=yesterday').expect(400);

  expect(response.body.error.field).toBe('after');
});

it('delivers every row to a reader that pulls while several writers commit', async () => {
  const user = await server.signIn();
  const contactsByWriter = Array.from({ length: 6 }, () => Array.from({ length: 15 }, () => buildContactCreation()));
  let isWriting = true;
  const writing = Promise.all(
    contactsByWriter.map(async (contacts) => {
      for (const contact of contacts) await pushChange(user, [contact]);
    }),
  ).finally(() => (isWriting = false));

  const pulledIds = [];
  let cursor;
  while (isWriting) {
    const page = await pullPage(user, { after: cursor, limit: 7 });
    pulledIds.push(...getRecordIds(page));
    cursor = page.cursor;
  }
  await writing;
  pulledIds.push(...(await pullRemainingIds(user, 7, cursor)).ids);

  expect(pulledIds.sort()).toEqual(
    contactsByWriter
      .flat()
      .map(({ id }) => id)
      .sort(),
  );
});
