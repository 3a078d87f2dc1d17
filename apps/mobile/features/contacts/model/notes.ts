import type { Note } from '@/lib/api/types';

const PREVIEW_LENGTH = 220;
const PREVIEW_LINE_COUNT = 5;
/** "Show more" is not worth a tap for less. */
const MIN_HIDDEN_LENGTH = 60;

/** Newest first. */
export function sortNotes(notes: readonly Note[]): Note[] {
  return [...notes].sort((first, second) => (first.createdAt + first.id < second.createdAt + second.id ? 1 : -1));
}

/** The beginning of a long note, or null when the note is short enough to show whole. */
export function getNotePreview(text: string): string | null {
  const firstLines = text.split('\n', PREVIEW_LINE_COUNT).join('\n');
  const preview =
    firstLines.length > PREVIEW_LENGTH ? firstLines.slice(0, PREVIEW_LENGTH).replace(/\s+\S*$/, '') : firstLines;
  const hasManyLines = text.split('\n').length > PREVIEW_LINE_COUNT * 2;
  return hasManyLines || text.length - preview.length >= MIN_HIDDEN_LENGTH ? `${preview.trimEnd()}…` : null;
}
