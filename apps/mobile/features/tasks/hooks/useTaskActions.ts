import { useTranslation } from 'react-i18next';

import { useSave } from '@/features/sync/hooks/useSave';
import { useUndoableChange } from '@/features/sync/hooks/useUndoableChange';
import type { Task } from '@/lib/api/types';
import { useDevice } from '@/lib/device/DeviceContext';
import { saveChange } from '@/lib/store/changes';
import { playSuccessHaptic } from '@/ui/feedback/haptics';
import { useToast } from '@/ui/feedback/ToastProvider';

import { getSnoozeEnd } from '../model/schedule';
import { buildTaskCreation, buildTaskUpdate, type ReversibleChange, type TaskValues } from '../model/taskOperations';

/** Each action shows its result with Undo. The promises resolve to whether the change is stored. */
interface TaskActions {
  addTask(contactId: string, values: TaskValues): Promise<boolean>;
  editTask(task: Task, values: TaskValues): Promise<boolean>;
  /** Completes an open task or reopens a done one, and stores `values` with it. */
  toggleTask(task: Task, values?: TaskValues): Promise<boolean>;
  snoozeTask(task: Task): Promise<boolean>;
  endSnooze(task: Task): Promise<boolean>;
  deleteTask(task: Task): void;
}

export function useTaskActions(): TaskActions {
  const { t } = useTranslation(['tasks', 'common']);
  const { generateId, getCurrentTime } = useDevice();
  const save = useSave();
  const showToast = useToast();
  const applyUndoableChange = useUndoableChange();

  async function saveWithUndo(change: ReversibleChange | null, message: string): Promise<boolean> {
    if (!change) return true;
    if (!(await save(saveChange(change.operations)))) return false;
    playSuccessHaptic();
    showToast({
      message,
      action: { label: t('common:undo'), onPress: () => void save(saveChange(change.undoOperations)) },
    });
    return true;
  }

  return {
    addTask: (contactId, values) =>
      saveWithUndo(buildTaskCreation(generateId(), contactId, values, getCurrentTime()), t('result.added')),
    editTask: (task, values) => saveWithUndo(buildTaskUpdate(task, values), t('result.edited')),
    toggleTask: (task, values) =>
      task.state === 'open'
        ? saveWithUndo(buildTaskUpdate(task, { ...values, state: 'done' }), t('result.done'))
        : saveWithUndo(buildTaskUpdate(task, { ...values, state: 'open' }), t('result.reopened')),
    snoozeTask: (task) =>
      saveWithUndo(buildTaskUpdate(task, { snoozedUntil: getSnoozeEnd(getCurrentTime()) }), t('result.snoozed')),
    endSnooze: (task) => saveWithUndo(buildTaskUpdate(task, { snoozedUntil: null }), t('result.snoozeEnded')),
    deleteTask: ({ id }) => applyUndoableChange([{ action: 'delete', type: 'task', id }], t('result.deleted')),
  };
}
