import { useLocalSearchParams, useRouter } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useSave } from '@/features/sync/hooks/useSave';
import { TaskSheet } from '@/features/tasks/components/TaskSheet';
import type { Contact } from '@/lib/api/types';
import { saveChange } from '@/lib/store/changes';
import { useAppSelector } from '@/lib/store/hooks';
import { selectContact } from '@/lib/store/selectors';
import { useToast } from '@/ui/feedback/ToastProvider';
import { PlainScreen } from '@/ui/layout/PlainScreen';
import { navigateBack } from '@/ui/layout/StackHeader';
import { useConfirm } from '@/ui/overlays/useConfirm';

import { ContactDetail } from '../components/ContactDetail';
import { MissingContact } from '../components/MissingContact';
import { NeedSheet } from '../components/NeedSheet';
import { NoteSheet } from '../components/NoteSheet';
import type { EditorTarget } from '../model/editorTarget';

export function ContactDetailScreen(): ReactElement {
  const { t } = useTranslation(['contacts', 'common']);
  const router = useRouter();
  const { id, addNote } = useLocalSearchParams<{ id: string; addNote?: string }>();
  const contact = useAppSelector((state) => selectContact(state, id));
  const confirm = useConfirm();
  const save = useSave();
  const showToast = useToast();
  const [isDeleting, setIsDeleting] = useState(false);
  const [editorTarget, setEditorTarget] = useState<EditorTarget | null>(null);

  async function deleteContact({ name }: Contact): Promise<void> {
    const isConfirmed = await confirm({
      title: t('detail.deleteTitle', { name }),
      message: t('detail.deleteMessage'),
      confirmLabel: t('common:delete'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    setIsDeleting(true);
    if (!(await save(saveChange([{ action: 'delete', type: 'contact', id }])))) return setIsDeleting(false);
    showToast({ message: t('detail.deleted', { name }) });
    navigateBack();
  }

  function renderContent(): ReactElement {
    if (contact) return <ContactDetail contact={contact} onEdit={setEditorTarget} onDelete={deleteContact} />;
    return isDeleting ? <PlainScreen>{null}</PlainScreen> : <MissingContact />;
  }

  // The sheets outlive the contact, so that a deletion on another phone does not drop typed text.
  return (
    <>
      {renderContent()}
      {editorTarget?.type === 'need' && (
        <NeedSheet contactId={id} need={editorTarget.need} onClosed={() => setEditorTarget(null)} />
      )}
      {editorTarget?.type === 'note' && (
        <NoteSheet contactId={id} note={editorTarget.note} onClosed={() => setEditorTarget(null)} />
      )}
      {editorTarget?.type === 'task' && <TaskSheet contactId={id} onClosed={() => setEditorTarget(null)} />}
      {addNote === '1' && contact && (
        <NoteSheet contactId={id} isInvitation onClosed={() => router.setParams({ addNote: undefined })} />
      )}
    </>
  );
}
