import type { RecordRow } from '../records/repository';
import { recordSchemas, type RecordType } from '../records/schemas';

function isTerminalState(state: unknown): boolean {
  return state === 'dismissed' || state === 'introduced';
}

/**
 * Applies each edit that is not older than the value it replaces, so a tie goes to the later arrival.
 * A suggestion's terminal state beats a non-terminal one at any time. Returns undefined if no edit wins.
 */
export function mergeFields(
  type: RecordType,
  row: RecordRow,
  edits: Record<string, unknown>,
  editedAt: string,
): RecordRow | undefined {
  const getFieldTime = (field: string): string => row.fieldUpdatedAt[field] ?? row.updatedAt;

  const winningEdits = Object.fromEntries(
    Object.entries(edits).filter(([field, value]) => {
      const isSuggestionState = type === 'introSuggestion' && field === 'state';
      if (isSuggestionState && isTerminalState(value) !== isTerminalState(row.state)) return isTerminalState(value);
      return editedAt >= getFieldTime(field);
    }),
  );
  if (Object.keys(winningEdits).length === 0) return undefined;

  const fieldTimes = Object.keys(recordSchemas[type].shape)
    .filter((field) => field !== 'id' && field !== 'updatedAt')
    .map((field) => [field, field in winningEdits ? editedAt : getFieldTime(field)]);

  return {
    ...row,
    ...winningEdits,
    updatedAt: editedAt > row.updatedAt ? editedAt : row.updatedAt,
    fieldUpdatedAt: Object.fromEntries(fieldTimes),
  };
}
