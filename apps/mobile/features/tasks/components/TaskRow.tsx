import { router } from 'expo-router';
import AlarmClock from 'lucide-react-native/icons/alarm-clock';
import AlarmClockOff from 'lucide-react-native/icons/alarm-clock-off';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import User from 'lucide-react-native/icons/user';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Task } from '@/lib/api/types';
import { useAppSelector } from '@/lib/store/hooks';
import { selectContact } from '@/lib/store/selectors';
import { CheckButton } from '@/ui/controls/CheckCircle';
import { RoundButton } from '@/ui/controls/RoundButton';
import { Row } from '@/ui/lists/Row';
import { SwipeActions } from '@/ui/lists/SwipeActions';
import { useActionMenu } from '@/ui/overlays/useActionMenu';

import { useTaskActions } from '../hooks/useTaskActions';
import { isTaskDue, isTaskSnoozed } from '../model/schedule';
import { TaskSubtitle } from './TaskSubtitle';

interface TaskRowProps {
  task: Task;
  now: Date;
  /** Names the person and offers the way to them. */
  hasContactLink?: boolean;
  /** The list's `useDoubleTapGuard`. */
  guardTap(action: () => unknown): void;
  onEdit(task: Task): void;
}

export function TaskRow({ task, now, hasContactLink, guardTap, onEdit }: TaskRowProps): ReactElement {
  const { t } = useTranslation(['tasks', 'common']);
  const showMenu = useActionMenu();
  const { toggleTask, snoozeTask, endSnooze, deleteTask } = useTaskActions();
  const name = useAppSelector((state) => (hasContactLink ? selectContact(state, task.contactId)?.name : undefined));
  const { title } = task;
  const isDone = task.state === 'done';
  const canSnooze = isTaskDue(task, now);
  const canEndSnooze = !isDone && isTaskSnoozed(task, now);

  const snoozeAction = { icon: AlarmClock, label: t('action.snooze'), onPress: () => snoozeTask(task) };
  const deleteAction = { icon: Trash, label: t('common:delete'), isDestructive: true, onPress: () => deleteTask(task) };

  async function showTaskMenu(): Promise<void> {
    const actions = [
      canSnooze && { ...snoozeAction, value: 'snooze', label: t('action.snoozeUntilTomorrow') },
      canEndSnooze && {
        value: 'endSnooze',
        icon: AlarmClockOff,
        label: t('action.endSnooze'),
        onPress: () => endSnooze(task),
      },
      { value: 'edit', icon: Pencil, label: t('common:edit'), onPress: () => onEdit(task) },
      name !== undefined && {
        value: 'openContact',
        icon: User,
        label: t('action.openContact', { name }),
        onPress: () => router.push(`/contact/${task.contactId}`),
      },
      { ...deleteAction, value: 'delete' },
    ].filter((action) => action !== false);
    const chosenValue = await showMenu({ title, actions });
    await actions.find(({ value }) => value === chosenValue)?.onPress();
  }

  return (
    <SwipeActions key={task.id} actions={canSnooze ? [snoozeAction, deleteAction] : [deleteAction]}>
      <Row
        title={title}
        tone={isDone ? 'mutedForeground' : 'foreground'}
        numberOfLines={3}
        subtitle={<TaskSubtitle task={task} contactName={name} now={now} />}
        leadingControl={
          <CheckButton
            label={t('action.check', { title })}
            isChecked={isDone}
            onPress={() => guardTap(() => toggleTask(task))}
          />
        }
        trailingControl={
          <RoundButton variant="plain" icon={Ellipsis} label={t('action.menu', { title })} onPress={showTaskMenu} />
        }
        onPress={() => onEdit(task)}
        onLongPress={showTaskMenu}
      />
    </SwipeActions>
  );
}
