import { buildNote } from '@/test/builders';

import { getNotePreview, sortNotes } from '../notes';

it('sorts the newest note first', () => {
  const older = buildNote({ createdAt: '2027-01-01T09:00:00.000Z' });
  const newer = buildNote({ createdAt: '2027-01-02T09:00:00.000Z' });

  expect(sortNotes([older, newer])).toEqual([newer, older]);
});

it('does not collapse a note that is barely longer than a preview', () => {
  expect(getNotePreview('word '.repeat(48))).toBeNull();
});

it('ends the preview of a long note after a whole word', () => {
  expect(getNotePreview('sailing '.repeat(100))).toMatch(/^(sailing )+sailing…$/);
});

it('collapses a note with many short lines', () => {
  expect(getNotePreview('a\n'.repeat(12))).toBe('a\na\na\na\na…');
});
