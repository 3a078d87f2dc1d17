import { expect, it } from 'vitest';

import { buildChange, buildContactCreation, buildNoteCreation, buildTaskCreation } from '../../test/builders';
import { pushChange, signInWithNetwork } from '../../test/sync';
import { startTestServer } from '../../test/testServer';

const server = await startTestServer();
const { user, contact, feedback } = await signInWithNetwork(server);

const OVERSIZED_BODY = { padding: 'x'.repeat(2 * 1024 * 1024) };

const FIELD_LIMITS = [
  { field: 'text', limit: 10_000, buildOperation: (size) => buildNoteCreation(contact.id, { text: 'ü'.repeat(size) }) },
  {
    field: 'sent',
    limit: 10_000,
    buildOperation: (size) => ({ ...feedback, fields: { ...feedback.fields, sent: 'ü'.repeat(size) } }),
  },
  { field: 'name', limit: 300, buildOperation: (size) => buildContactCreation({ name: 'ü'.repeat(size) }) },
  { field: 'title', limit: 300, buildOperation: (size) => buildTaskCreation(contact.id, { title: 'ü'.repeat(size) }) },
  {
    field: 'phones',
    limit: 50,
    buildOperation: (size) => buildContactCreation({ phones: Array(size).fill('030 555') }),
  },
  {
    field: 'emails',
    limit: 50,
    buildOperation: (size) => buildContactCreation({ emails: Array(size).fill('a@example.com') }),
  },
];

it.each(FIELD_LIMITS)('accepts $field at its limit of $limit', async ({ limit, buildOperation }) => {
  expect(await pushChange(user, [buildOperation(limit)])).toBeNull();
});

it.each(FIELD_LIMITS)('names $field and $limit past the limit', async ({ field, limit, buildOperation }) => {
  const rejection = await pushChange(user, [buildOperation(limit + 1)]);

  expect(rejection?.message).toMatch(new RegExp(`${field}: .*${limit}`));
});

it.each([
  ['U+0000', { title: 'a\0b' }],
  ['an unpaired surrogate', { title: 'a\ud800b' }],
  ['the year 0000', { dueAt: '0000-01-01T00:00:00Z' }],
  ['a day that does not exist', { dueAt: '2027-02-30T00:00:00Z' }],
  ['text in place of a timestamp', { dueAt: 'tomorrow' }],
])('rejects %s, which PostgreSQL cannot store', async (_description, fields) => {
  const rejection = await pushChange(user, [buildTaskCreation(contact.id, fields)]);

  expect(rejection?.code).toBe('invalid_request');
});

it.each([
  [500, 200],
  [501, 400],
])('answers a batch of %i changes with %i', async (length, expectedStatus) => {
  const changes = Array.from({ length }, () => buildChange([buildContactCreation()]));

  await user.client.post('/sync/changes').send({ changes }).expect(expectedStatus);
});

it('names the limit of a JSON body above 2 MB', async () => {
  const { body } = await user.client.post('/sync/changes').send(OVERSIZED_BODY).expect(413);

  expect(body.error).toMatchObject({ code: 'payload_too_large', message: expect.stringContaining('2097152') });
});

it('checks the session before it parses the body', async () => {
  await server.client.post('/sync/changes').type('json').send('{').expect(401);
});
