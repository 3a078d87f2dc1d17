import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Task } from '@/lib/api/types';
import { useAppSelector } from '@/lib/store/hooks';
import { selectContactChildren } from '@/lib/store/selectors';
import { useCurrentTime } from '@/lib/useCurrentTime';
import { PillButton } from '@/ui/controls/PillButton';
import { useDoubleTapGuard } from '@/ui/hooks/useDoubleTapGuard';
import { RowGroup } from '@/ui/lists/RowGroup';
import { SectionHeading } from '@/ui/lists/SectionHeading';

import { listDoneTasks, sortTasks } from '../model/schedule';
import { TaskRow } from './TaskRow';
import { TaskSheet } from './TaskSheet';

const RECENT_DONE_TASK_COUNT = 3;

export function ContactTasks({ contactId }: { contactId: string }): ReactElement {
  const { t } = useTranslation('tasks');
  const now = useCurrentTime();
  const tasks = useAppSelector((state) => selectContactChildren(state, contactId).task);
  const guardTap = useDoubleTapGuard();
  const [editedTask, setEditedTask] = useState<Task | null>(null);
  const [isExpanded, setIsExpanded] = useState(false);

  const openTasks = sortTasks(
    tasks.filter((task) => task.state === 'open'),
    now,
  );
  const doneTasks = listDoneTasks(tasks);
  const shownDoneTasks = isExpanded ? doneTasks : doneTasks.slice(0, RECENT_DONE_TASK_COUNT);

  return (
    <>
      {tasks.length > 0 && (
        <>
          <SectionHeading title={t('title')} count={openTasks.length || undefined} />
          <RowGroup>
            {[...openTasks, ...shownDoneTasks].map((task) => (
              <TaskRow key={task.id} task={task} now={now} guardTap={guardTap} onEdit={setEditedTask} />
            ))}
          </RowGroup>
        </>
      )}
      {shownDoneTasks.length < doneTasks.length && (
        <PillButton variant="link" size="small" label={t('showAllDone')} onPress={() => setIsExpanded(true)} />
      )}
      {editedTask && <TaskSheet contactId={contactId} task={editedTask} onClosed={() => setEditedTask(null)} />}
    </>
  );
}
