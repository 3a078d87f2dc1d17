import { buildContact, buildCreateOperation, buildNote } from '@/test/builders';
import { createServer, openSignedInPhone } from '@/test/phone';

import { selectRecentNotes } from '../model/recentNotes';

const LENA = buildContact();

function buildDatedNote(day, overrides = {}) {
  const createdAt = new Date(2027, 0, day).toISOString();
  return buildNote({ contactId: LENA.id, text: String(day), createdAt, ...overrides });
}

const NOTES = Array.from({ length: 20 }, (_value, index) => buildDatedNote(index + 1));

/** Selects once before `operations` and returns the note texts that are selected after them. */
async function listTextsAfter(...operations) {
  const phone = await openSignedInPhone(createServer());
  await phone.save(buildCreateOperation('contact', LENA), ...NOTES.map((note) => buildCreateOperation('note', note)));
  selectRecentNotes(phone.store.getState());
  await phone.save(...operations);
  return selectRecentNotes(phone.store.getState())
    .map(({ note }) => note.text)
    .join(' ');
}

it('lists the eight newest notes, newest first', async () => {
  expect(await listTextsAfter()).toBe('20 19 18 17 16 15 14 13');
});

it('puts a new note first', async () => {
  expect(await listTextsAfter(buildCreateOperation('note', buildDatedNote(21)))).toBe('21 20 19 18 17 16 15 14');
});

it('shows an edit of a listed note', async () => {
  const update = { action: 'update', type: 'note', id: NOTES[18].id, fields: { text: 'edited' } };

  expect(await listTextsAfter(update)).toBe('20 edited 18 17 16 15 14 13');
});

it('adds the next older note after a deletion', async () => {
  expect(await listTextsAfter({ action: 'delete', type: 'note', id: NOTES[19].id })).toBe('19 18 17 16 15 14 13 12');
});

it('omits a note whose contact has not arrived', async () => {
  const note = buildDatedNote(21, { contactId: buildContact().id });

  expect(await listTextsAfter(buildCreateOperation('note', note))).not.toContain('21');
});
