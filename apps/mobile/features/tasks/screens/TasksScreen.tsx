import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ContactPickerSheet } from '@/features/contacts/components/ContactPickerSheet';
import { selectContactCount } from '@/features/contacts/model/selectors';
import type { Task } from '@/lib/api/types';
import { useAppDispatch, useAppSelector } from '@/lib/store/hooks';
import { runSync } from '@/lib/sync/runSync';
import { RoundButton } from '@/ui/controls/RoundButton';
import { PlainScreen } from '@/ui/layout/PlainScreen';
import { ScrollScreen } from '@/ui/layout/ScrollScreen';
import { StackHeader } from '@/ui/layout/StackHeader';

import { TaskList } from '../components/TaskList';
import { TaskSheet } from '../components/TaskSheet';
import { TasksEmptyState } from '../components/TasksEmptyState';
import { useLinkedTask } from '../hooks/useLinkedTask';
import { selectOpenTasks } from '../model/selectors';

export function TasksScreen(): ReactElement {
  const { t } = useTranslation('tasks');
  const dispatch = useAppDispatch();
  const openTasks = useAppSelector(selectOpenTasks);
  const hasContacts = useAppSelector((state) => selectContactCount(state) > 0);
  const [picker, setPicker] = useState<{ isOpen: boolean; contactId?: string }>({ isOpen: false });
  const [sheetTarget, setSheetTarget] = useState<{ contactId: string; task?: Task } | null>(null);

  const openPicker = (): void => setPicker({ isOpen: true });
  const openTask = (task: Task): void => setSheetTarget({ contactId: task.contactId, task });
  useLinkedTask(openTask);

  const header = (
    <StackHeader
      title={t('title')}
      action={hasContacts && <RoundButton icon={Plus} label={t('add')} onPress={openPicker} />}
    />
  );

  return (
    <>
      {openTasks.length > 0 ? (
        <PlainScreen header={header}>
          <TaskList openTasks={openTasks} onEdit={openTask} />
        </PlainScreen>
      ) : (
        <ScrollScreen header={header} onRefresh={() => dispatch(runSync())}>
          <TasksEmptyState hasContacts={hasContacts} onAdd={openPicker} />
        </ScrollScreen>
      )}
      <ContactPickerSheet
        isOpen={picker.isOpen}
        title={t('pickPerson')}
        onSelect={({ id }) => setPicker({ isOpen: false, contactId: id })}
        onRequestClose={() => setPicker({ isOpen: false })}
        onClosed={() => picker.contactId && setSheetTarget({ contactId: picker.contactId })}
      />
      {sheetTarget && (
        <TaskSheet
          key={sheetTarget.task?.id}
          hasContactLink={sheetTarget.task !== undefined}
          {...sheetTarget}
          onClosed={() => setSheetTarget(null)}
        />
      )}
    </>
  );
}
