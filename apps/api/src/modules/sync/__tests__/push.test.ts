import { randomUUID } from 'node:crypto';

import { expect, it } from 'vitest';

import {
  buildChange,
  buildContactCreation,
  buildMessageCreation,
  buildNeedCreation,
  buildNoteCreation,
  buildTaskCreation,
  buildUpdate,
  CREATED_AT,
  EARLIER,
} from '../../../../test/builders';
import { getRecordIds, pullPage, pullRecord, pushChange, pushChanges, signInWithNetwork } from '../../../../test/sync';
import { startTestServer } from '../../../../test/testServer';

const server = await startTestServer();

it('returns every record type with the fields that were pushed', async () => {
  const { user, ...network } = await signInWithNetwork(server);

  for (const creation of Object.values(network)) {
    expect(await pullRecord(user, creation)).toEqual({ id: creation.id, updatedAt: CREATED_AT, ...creation.fields });
  }
});

it('keeps quotes, braces, backslashes and emoji as text', async () => {
  const user = await server.signIn();
  const fields = { name: `O'Neil "'); --\\ 🦊`, phones: ['{a,b}', 'NULL', '"\\'], birthday: { month: 2, day: 29 } };
  const contact = buildContactCreation(fields);

  await pushChange(user, [contact]);

  expect(await pullRecord(user, contact)).toMatchObject(fields);
});

it('returns timestamps in toISOString form', async () => {
  const { user, contact } = await signInWithNetwork(server);
  const task = buildTaskCreation(contact.id, { dueAt: '2027-06-23T12:00:00Z' });

  await pushChange(user, [task], '2024-01-01T10:00:00.123456Z');

  expect(await pullRecord(user, task)).toMatchObject({
    dueAt: '2027-06-23T12:00:00.000Z',
    updatedAt: '2024-01-01T10:00:00.123Z',
  });
});

it('lets a change depend on an earlier change of the batch', async () => {
  const user = await server.signIn();
  const contact = buildContactCreation();
  const note = buildNoteCreation(contact.id);

  await pushChanges(user, [
    buildChange([contact]),
    buildChange([note]),
    buildChange([buildUpdate(note, { text: 'Edited' })]),
  ]);

  expect(await pullRecord(user, note)).toMatchObject({ text: 'Edited' });
});

it('rejects an invalid change alone and names its field', async () => {
  const user = await server.signIn();
  const validContact = buildContactCreation();

  const results = await pushChanges(user, [
    buildChange([buildContactCreation({ name: '' })]),
    buildChange([validContact]),
  ]);

  expect(results.map((result) => result.rejection)).toEqual([
    { code: 'invalid_request', message: expect.stringContaining('operations.0.fields.name') },
    null,
  ]);
  expect(getRecordIds(await pullPage(user))).toEqual([validContact.id]);
});

it('rejects a change with a malformed id alone', async () => {
  const user = await server.signIn();

  const results = await pushChanges(user, [{ ...buildChange([buildContactCreation()]), id: 'one' }]);

  expect(results).toMatchObject([{ changeId: 'one', rejection: { code: 'invalid_request' } }]);
});

it('writes no operation of a rejected change', async () => {
  const user = await server.signIn();

  const rejection = await pushChange(user, [buildContactCreation(), buildNoteCreation(randomUUID())]);

  expect(rejection?.code).toBe('not_found');
  expect(getRecordIds(await pullPage(user))).toEqual([]);
});

it('rejects a need whose note is unknown', async () => {
  const { user, contact } = await signInWithNetwork(server);

  const rejection = await pushChange(user, [buildNeedCreation(contact.id, { noteId: randomUUID() })]);

  expect(rejection?.code).toBe('not_found');
});

it('drops message results for unknown contacts', async () => {
  const { user, contact } = await signInWithNetwork(server);
  const message = buildMessageCreation([randomUUID(), contact.id]);

  await pushChange(user, [message]);

  expect(await pullRecord(user, message)).toMatchObject({ results: [{ contactId: contact.id }] });
});

it('changes nothing when an existing id is created again', async () => {
  const { user, contact } = await signInWithNetwork(server);

  const rejection = await pushChange(user, [{ ...buildContactCreation({ name: 'Other' }), id: contact.id }], EARLIER);

  expect(rejection).toBeNull();
  expect(await pullRecord(user, contact)).toMatchObject({ name: contact.fields.name });
});

it('does not apply a replayed change again', async () => {
  const { user, contact } = await signInWithNetwork(server);
  const change = buildChange([buildUpdate(contact, { homeCity: 'Bonn' })], EARLIER);
  await pushChanges(user, [change]);
  await pushChange(user, [buildUpdate(contact, { homeCity: 'Graz' })], EARLIER);

  const results = await pushChanges(user, [change]);

  expect(results).toEqual([{ changeId: change.id, rejection: null }]);
  expect(await pullRecord(user, contact)).toMatchObject({ homeCity: 'Graz' });
});

it('returns the first rejection on replay, even when the change would now succeed', async () => {
  const user = await server.signIn();
  const contact = buildContactCreation();
  const change = buildChange([buildNoteCreation(contact.id)]);
  const firstResults = await pushChanges(user, [change]);
  await pushChange(user, [contact]);

  expect(await pushChanges(user, [change])).toEqual(firstResults);
});

it('answers a change that occurs twice in one batch twice', async () => {
  const user = await server.signIn();
  const change = buildChange([buildContactCreation()]);

  const results = await pushChanges(user, [change, change]);

  expect(results.map((result) => result.rejection)).toEqual([null, null]);
});

it('accepts an empty batch', async () => {
  expect(await pushChanges(await server.signIn(), [])).toEqual([]);
});
