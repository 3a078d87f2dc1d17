import { createSelector, lruMemoize } from '@reduxjs/toolkit';

import type { Contact, Note } from '@/lib/api/types';
import type { ShardedMap } from '@/lib/records/ShardedMap';
import { selectRecords } from '@/lib/store/selectors';
import type { RootState } from '@/lib/store/types';

const RECENT_NOTE_COUNT = 8;

interface RecentNote {
  note: Note;
  contact: Contact;
}

/** The newest notes whose contact has arrived, newest first, in one pass over the table. */
export function listRecentNotes(notes: ShardedMap<Note>, contacts: ShardedMap<Contact>): RecentNote[] {
  const recentNotes: RecentNote[] = [];
  let threshold = '';
  for (const note of notes.listValues()) {
    const contact = note.createdAt > threshold && contacts.get(note.contactId);
    if (!contact) continue;
    const index = recentNotes.findIndex((entry) => entry.note.createdAt < note.createdAt);
    recentNotes.splice(index === -1 ? recentNotes.length : index, 0, { note, contact });
    recentNotes.splice(RECENT_NOTE_COUNT);
    threshold = recentNotes[RECENT_NOTE_COUNT - 1]?.note.createdAt ?? '';
  }
  return recentNotes;
}

export const selectRecentNotes = createSelector(
  [(state: RootState) => selectRecords(state).note, (state: RootState) => selectRecords(state).contact],
  listRecentNotes,
  { memoize: lruMemoize, argsMemoize: lruMemoize },
);
