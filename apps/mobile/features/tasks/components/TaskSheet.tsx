import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { formatContactSubtitle } from '@/features/contacts/model/contactFields';
import type { Task } from '@/lib/api/types';
import { useAppSelector } from '@/lib/store/hooks';
import { selectContact } from '@/lib/store/selectors';
import { PillButton } from '@/ui/controls/PillButton';
import { PersonAvatar } from '@/ui/graphics/PersonAvatar';
import { ButtonRow } from '@/ui/layout/ButtonRow';
import { Row } from '@/ui/lists/Row';
import { RowGroup } from '@/ui/lists/RowGroup';
import { BottomSheet } from '@/ui/overlays/BottomSheet';
import { useConfirmDiscard } from '@/ui/overlays/useConfirm';

import { useTaskActions } from '../hooks/useTaskActions';
import { useTaskForm } from '../hooks/useTaskForm';
import type { TaskValues } from '../model/taskOperations';
import { TaskFields } from './TaskFields';

interface TaskSheetProps {
  contactId: string;
  /** The task as it was when the sheet opened. Without it, the sheet adds a task. */
  task?: Task;
  hasContactLink?: boolean;
  onClosed(): void;
}

/** Opens when mounted; unmount it in `onClosed`. */
export function TaskSheet({ contactId, task, hasContactLink, onClosed }: TaskSheetProps): ReactElement {
  const { t } = useTranslation(['tasks', 'common']);
  const contact = useAppSelector((state) => selectContact(state, contactId));
  const confirmDiscard = useConfirmDiscard();
  const { addTask, editTask, toggleTask } = useTaskActions();
  const { control, defaultTitle, hasUnsavedEdits, submitForm } = useTaskForm(task, contact?.name);
  const [exitTarget, setExitTarget] = useState<'previousScreen' | 'contact' | null>(null);

  async function requestClose(target: typeof exitTarget = 'previousScreen'): Promise<void> {
    if (!hasUnsavedEdits || (await confirmDiscard())) setExitTarget(target);
  }

  function saveAndClose(saveValues: (values: TaskValues) => Promise<boolean>): void {
    submitForm(async (values) => {
      const isSaved = await saveValues(values);
      if (isSaved) setExitTarget('previousScreen');
      return isSaved;
    });
  }

  function handleClosed(): void {
    onClosed();
    if (exitTarget === 'contact') router.push(`/contact/${contactId}`);
  }

  const footer = (
    <ButtonRow>
      {task ? (
        <PillButton
          variant="tinted"
          size="large"
          label={t(task.state === 'open' ? 'action.complete' : 'action.reopen')}
          onPress={() => saveAndClose((values) => toggleTask(task, values))}
        />
      ) : (
        <PillButton variant="secondary" size="large" label={t('common:cancel')} onPress={() => void requestClose()} />
      )}
      <PillButton
        isWide
        size="large"
        label={t('common:save')}
        onPress={() => saveAndClose((values) => (task ? editTask(task, values) : addTask(contactId, values)))}
      />
    </ButtonRow>
  );

  return (
    <BottomSheet
      isOpen={exitTarget === null}
      title={t(task ? 'form.editTitle' : 'form.newTitle')}
      footer={footer}
      onRequestClose={() => void requestClose()}
      onClosed={handleClosed}
    >
      {contact && (
        <RowGroup>
          <Row
            leading={<PersonAvatar id={contact.id} name={contact.name} />}
            title={contact.name}
            subtitle={formatContactSubtitle(contact)}
            numberOfLines={1}
            role="link"
            hasChevron={hasContactLink}
            onPress={hasContactLink ? () => void requestClose('contact') : undefined}
          />
        </RowGroup>
      )}
      <TaskFields control={control} defaultTitle={defaultTitle} />
    </BottomSheet>
  );
}
