import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { SentenceSheet } from '@/features/contacts/components/SentenceSheet';
import { useSave } from '@/features/sync/hooks/useSave';
import { saveDraft } from '@/lib/store/drafts';
import type { Draft } from '@/lib/store/slices/outbox';
import { requireText } from '@/lib/validation';

export function DraftEditSheet({ draft, onClosed }: { draft: Draft; onClosed(): void }): ReactElement {
  const { t } = useTranslation(['capture', 'common']);
  const save = useSave();

  return (
    <SentenceSheet
      autoFocus
      title={t('drafts.edit')}
      label={t('drafts.textLabel')}
      placeholder={t('box.prompt')}
      cancelLabel={t('common:cancel')}
      initialText={draft.text}
      textSchema={requireText()}
      minLineCount={3}
      hasUnsavedEdits={false}
      onSave={(text) => save(saveDraft({ ...draft, text }))}
      onClosed={onClosed}
    />
  );
}
