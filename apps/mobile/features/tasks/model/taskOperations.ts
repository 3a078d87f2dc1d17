import type { FieldsOf, Operation, Task } from '@/lib/api/types';
import { pickChangedFields } from '@/lib/records/changedFields';

export type TaskValues = Pick<Task, 'kind' | 'title' | 'dueAt'>;
export type TaskEdits = Partial<Omit<FieldsOf<'task'>, 'contactId' | 'createdAt'>>;

export interface ReversibleChange {
  operations: Operation[];
  undoOperations: Operation[];
}

export function buildTaskCreation(id: string, contactId: string, values: TaskValues, now: Date): ReversibleChange {
  const fields = { ...values, contactId, state: 'open', snoozedUntil: null, createdAt: now.toISOString() } as const;
  return {
    operations: [{ action: 'create', type: 'task', id, fields }],
    undoOperations: [{ action: 'delete', type: 'task', id }],
  };
}

/** Null when `edits` change nothing. A new due date ends a snooze, which would otherwise keep the task hidden. */
export function buildTaskUpdate(task: Task, edits: TaskEdits): ReversibleChange | null {
  const isRescheduled = edits.dueAt !== undefined && edits.dueAt !== task.dueAt;
  const fields = pickChangedFields<TaskEdits>(task, isRescheduled ? { ...edits, snoozedUntil: null } : edits);
  const fieldNames = Object.keys(fields) as (keyof TaskEdits)[];
  if (fieldNames.length === 0) return null;

  const previousFields: TaskEdits = Object.fromEntries(fieldNames.map((name) => [name, task[name]]));
  return {
    operations: [{ action: 'update', type: 'task', id: task.id, fields }],
    undoOperations: [{ action: 'update', type: 'task', id: task.id, fields: previousFields }],
  };
}
