import { expect, it } from 'vitest';

import {
  buildChange,
  buildContactCreation,
  buildDeletion,
  buildNeedCreation,
  buildNoteCreation,
  buildUpdate,
  EARLIER,
  LATER,
} from '../../../../test/builders';
import { getRecordIds, pullPage, pullRecord, pushChange, pushChanges, signInWithNetwork } from '../../../../test/sync';
import { startTestServer } from '../../../../test/testServer';

const server = await startTestServer();

it('reports a deleted contact and each of its dependents as deleted', async () => {
  const { user, contact, note, need, task, introSuggestion } = await signInWithNetwork(server);
  const { cursor } = await pullPage(user);

  await pushChange(user, [buildDeletion(contact)]);

  const { deletions } = await pullPage(user, { after: cursor });
  const expectedDeletions = [contact, note, need, task, introSuggestion].map(({ type, id }) => ({ type, id }));
  expect(new Set(deletions)).toEqual(new Set(expectedDeletions));
});

it('sends a message again without the deleted contact in its results', async () => {
  const { user, contact, otherContact } = await signInWithNetwork(server);
  const { cursor } = await pullPage(user);

  await pushChange(user, [buildDeletion(contact)]);

  const { records } = await pullPage(user, { after: cursor });
  expect(records.message).toMatchObject([{ results: [{ contactId: otherContact.id }] }]);
});

it('keeps the needs of a deleted note', async () => {
  const { user, note, need } = await signInWithNetwork(server);

  await pushChange(user, [buildDeletion(note)]);

  expect(await pullRecord(user, need)).toBeDefined();
});

it('accepts a need whose note was deleted', async () => {
  const { user, contact, note } = await signInWithNetwork(server);
  await pushChange(user, [buildDeletion(note)]);

  expect(await pushChange(user, [buildNeedCreation(contact.id, { noteId: note.id })])).toBeNull();
});

it('keeps the suggestions of a deleted need', async () => {
  const { user, need, introSuggestion } = await signInWithNetwork(server);

  await pushChange(user, [buildDeletion(need)]);

  expect(await pullRecord(user, introSuggestion)).toBeDefined();
});

it('rejects a later edit of a deleted record', async () => {
  const { user, contact } = await signInWithNetwork(server);
  await pushChange(user, [buildDeletion(contact)], EARLIER);

  const rejection = await pushChange(user, [buildUpdate(contact, { homeCity: 'Bonn' })], LATER);

  expect(rejection?.code).toBe('deleted');
});

it('rejects a note for a deleted contact', async () => {
  const { user, contact } = await signInWithNetwork(server);
  await pushChange(user, [buildDeletion(contact)]);

  const rejection = await pushChange(user, [buildNoteCreation(contact.id)], LATER);

  expect(rejection?.code).toBe('deleted');
});

it('rejects an edit of a note whose contact was deleted earlier in the batch', async () => {
  const { user, contact, note } = await signInWithNetwork(server);

  const results = await pushChanges(user, [
    buildChange([buildDeletion(contact)]),
    buildChange([buildUpdate(note, { text: 'Edited' })]),
  ]);

  expect(results[1].rejection?.code).toBe('deleted');
});

it('does not restore a deleted record that is created again', async () => {
  const { user, contact } = await signInWithNetwork(server);
  await pushChange(user, [buildDeletion(contact)]);

  expect(await pushChange(user, [contact], LATER)).toBeNull();
  expect(await pullRecord(user, contact)).toBeUndefined();
});

it('applies a second deletion as a no-op', async () => {
  const { user, contact } = await signInWithNetwork(server);
  await pushChange(user, [buildDeletion(contact)]);

  expect(await pushChange(user, [buildDeletion(contact)])).toBeNull();
});

it('leaves only tombstones of records that one batch creates and deletes', async () => {
  const user = await server.signIn();
  const contact = buildContactCreation();

  await pushChanges(user, [
    buildChange([contact, buildNoteCreation(contact.id)]),
    buildChange([buildDeletion(contact)]),
  ]);

  const page = await pullPage(user);
  expect(getRecordIds(page)).toEqual([]);
  expect(page.deletions).toHaveLength(2);
});
