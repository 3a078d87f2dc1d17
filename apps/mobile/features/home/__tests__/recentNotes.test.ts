import { ShardedMap } from '@/lib/records/ShardedMap';
import { buildContact, buildNote } from '@/test/builders';

import { listRecentNotes } from '../model/recentNotes';

const LENA = buildContact();

function buildTable(records) {
  const editor = new ShardedMap().createEditor();
  for (const record of records) editor.set(record.id, record);
  return editor.build();
}

it('lists the eight newest notes, newest first', () => {
  const notes = Array.from({ length: 30 }, (_value, day) =>
    buildNote({ contactId: LENA.id, text: String(day), createdAt: new Date(2027, 0, day).toISOString() }),
  );

  const recentNotes = listRecentNotes(buildTable(notes), buildTable([LENA]));

  expect(recentNotes.map(({ note }) => Number(note.text))).toEqual([29, 28, 27, 26, 25, 24, 23, 22]);
});

it('skips a note whose contact has not arrived', () => {
  expect(listRecentNotes(buildTable([buildNote()]), buildTable([LENA]))).toEqual([]);
});
