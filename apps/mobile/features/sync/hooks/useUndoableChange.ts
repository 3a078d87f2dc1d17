import { useTranslation } from 'react-i18next';

import type { Operation } from '@/lib/api/types';
import { stageChange } from '@/lib/store/changes';
import { useAppDispatch } from '@/lib/store/hooks';
import { useToast } from '@/ui/feedback/ToastProvider';

import { useSave } from './useSave';

/** Shows a change at once with `message` and Undo, and queues it when the Undo period ends. */
export function useUndoableChange(): (operations: Operation[], message: string) => void {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const showToast = useToast();
  const save = useSave();

  return (operations, message) => {
    const { commit, undo } = dispatch(stageChange(operations));
    showToast({ message, action: { label: t('undo'), onPress: undo }, onExpire: () => void save(commit) });
  };
}
