import { createSelector, lruMemoize } from '@reduxjs/toolkit';

import type { Contact, Note } from '@/lib/api/types';
import { EMPTY_RECORD_SET } from '@/lib/records/recordSet';
import { selectRecords } from '@/lib/store/selectors';
import type { RootState } from '@/lib/store/types';

const RECENT_NOTE_COUNT = 8;

interface RecentNote {
  note: Note;
  contact: Contact;
}

/** Newest first, in one pass. */
function pickNewestNotes(notes: Note[]): Note[] {
  const newestNotes: Note[] = [];
  for (const note of notes) {
    if (note.createdAt <= (newestNotes[RECENT_NOTE_COUNT - 1]?.createdAt ?? '')) continue;
    const index = newestNotes.findIndex(({ createdAt }) => createdAt < note.createdAt);
    newestNotes.splice(index === -1 ? newestNotes.length : index, 0, note);
    newestNotes.splice(RECENT_NOTE_COUNT);
  }
  return newestNotes;
}

let lastResult = { table: EMPTY_RECORD_SET.note, notes: [] as Note[] };

/** Reads only the notes that changed since the last call, unless one of the last result was deleted. */
function selectNewestNotes(state: RootState): Note[] {
  const table = selectRecords(state).note;
  if (table !== lastResult.table) {
    const lastIds = lastResult.notes.map(({ id }) => id);
    const candidates = lastIds.every((id) => table.get(id))
      ? [...new Set([...lastIds, ...table.listChangedKeys(lastResult.table)])].flatMap((id) => table.get(id) ?? [])
      : table.listValues();
    lastResult = { table, notes: pickNewestNotes(candidates) };
  }
  return lastResult.notes;
}

/** Omits a note until its contact has arrived. */
export const selectRecentNotes = createSelector(
  [selectNewestNotes, (state: RootState) => selectRecords(state).contact],
  (notes, contacts) =>
    notes.flatMap((note): RecentNote[] => {
      const contact = contacts.get(note.contactId);
      return contact ? [{ note, contact }] : [];
    }),
  { memoize: lruMemoize, argsMemoize: lruMemoize },
);
