import { useLocalSearchParams, useRouter } from 'expo-router';
import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';

import type { Task } from '@/lib/api/types';
import { useAppSelector } from '@/lib/store/hooks';
import { selectIsFirstSyncComplete, selectRecords } from '@/lib/store/selectors';
import { useToast } from '@/ui/feedback/ToastProvider';

/** Passes the task that the route's `taskId` names to `openTask` once, or says that it is gone. */
export function useLinkedTask(openTask: (task: Task) => void): void {
  const { t } = useTranslation('tasks');
  const router = useRouter();
  const showToast = useToast();
  const { taskId } = useLocalSearchParams<{ taskId?: string }>();
  const task = useAppSelector((state) => (taskId ? selectRecords(state).task.get(taskId) : undefined));
  const isLoaded = useAppSelector(selectIsFirstSyncComplete);

  const resolveLink = useEffectEvent(() => {
    router.setParams({ taskId: undefined });
    if (task) openTask(task);
    else showToast({ variant: 'info', message: t('result.missing') });
  });

  useEffect(() => {
    if (taskId && isLoaded) resolveLink();
  }, [taskId, isLoaded]);
}
