import { useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useCapture } from '@/features/capture/hooks/useCapture';
import { useSave } from '@/features/sync/hooks/useSave';
import type { Note, Operation } from '@/lib/api/types';
import { useDevice } from '@/lib/device/DeviceContext';
import { saveChange } from '@/lib/store/changes';
import { useAppSelector } from '@/lib/store/hooks';
import { selectContact, selectIsOnline } from '@/lib/store/selectors';
import { requireText } from '@/lib/validation';
import { playSuccessHaptic } from '@/ui/feedback/haptics';
import { useToast } from '@/ui/feedback/ToastProvider';

import { SentenceSheet } from './SentenceSheet';

interface NoteSheetProps {
  contactId: string;
  /** Without it, the sheet adds a note. */
  note?: Note;
  /** The app asks for a first note, so the sheet offers "Not now" and opens without the keyboard. */
  isInvitation?: boolean;
  onClosed(): void;
}

export function NoteSheet({ contactId, note, isInvitation = false, onClosed }: NoteSheetProps): ReactElement {
  const { t } = useTranslation(['contacts', 'common']);
  const { generateId } = useDevice();
  const { confirmSentence } = useCapture();
  const save = useSave();
  const showToast = useToast();
  const isOnline = useAppSelector(selectIsOnline);
  const name = useAppSelector((state) => selectContact(state, contactId)?.name ?? '');
  const textToConfirmRef = useRef<string | null>(null);
  const [failure, setFailure] = useState<{ count: number; text: string } | null>(null);

  function buildOperations(text: string): Operation[] {
    if (note) return text === note.text ? [] : [{ action: 'update', type: 'note', id: note.id, fields: { text } }];
    const fields = { contactId, text, createdAt: new Date().toISOString() };
    return [{ action: 'create', type: 'note', id: generateId(), fields }];
  }

  async function saveNote(text: string): Promise<boolean> {
    // Offline, the first sentence about a new person waits as a draft, since it usually holds their needs.
    if (!note && (isOnline || isInvitation)) {
      textToConfirmRef.current = text;
      return true;
    }
    if (!(await save(saveChange(buildOperations(text))))) return false;
    playSuccessHaptic();
    showToast({ message: t('note.saved') });
    return true;
  }

  /** iOS cannot present the Confirm sheet before this one is gone. If storing the text fails, this one reopens. */
  async function handleClosed(): Promise<void> {
    const text = textToConfirmRef.current;
    textToConfirmRef.current = null;
    if (text === null) return onClosed();

    // Reported before the Confirm sheet opens: after it, the user may already have opened another sheet.
    const outcome = await confirmSentence(text, { contactId, onDraftStored: onClosed });
    if (outcome === 'failed') setFailure({ count: (failure?.count ?? 0) + 1, text });
  }

  return (
    <SentenceSheet
      key={failure?.count}
      title={note ? t('note.editTitle') : t(isInvitation ? 'note.inviteTitle' : 'note.addTitle', { name })}
      label={t('note.label')}
      placeholder={t('note.placeholder')}
      cancelLabel={t(isInvitation ? 'note.notNow' : 'common:cancel')}
      initialText={failure?.text ?? note?.text ?? ''}
      textSchema={requireText(() => t('sentenceRequired'))}
      minLineCount={3}
      autoFocus={!isInvitation}
      hasUnsavedEdits={failure !== null}
      onSave={saveNote}
      onClosed={handleClosed}
    />
  );
}
