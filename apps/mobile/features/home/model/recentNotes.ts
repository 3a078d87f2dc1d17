import { createSelector, lruMemoize } from '@reduxjs/toolkit';

import type { Contact, Note } from '@/lib/api/types';
import { createIncrementalSelector } from '@/lib/store/createIncrementalSelector';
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
  let threshold = '';
  notes.forEach((note) => {
    if (note.createdAt <= threshold) return;
    const index = newestNotes.findIndex(({ createdAt }) => createdAt < note.createdAt);
    newestNotes.splice(index === -1 ? newestNotes.length : index, 0, note);
    newestNotes.splice(RECENT_NOTE_COUNT);
    threshold = newestNotes[RECENT_NOTE_COUNT - 1]?.createdAt ?? '';
  });
  return newestNotes;
}

/** Reads only the notes that changed since the last call, unless the last list has a gap to fill. */
const selectNewestNotes = createIncrementalSelector<Note>((lastNotes, { note: table }, { note: lastTable }) => {
  if (table === lastTable) return lastNotes;

  const remainingIds = lastNotes.map(({ id }) => id).filter((id) => table.get(id));
  if (remainingIds.length < RECENT_NOTE_COUNT) return pickNewestNotes(table.listValues());

  const candidateIds = new Set([...remainingIds, ...table.listChangedKeys(lastTable)]);
  return pickNewestNotes([...candidateIds].flatMap((id) => table.get(id) ?? []));
});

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
