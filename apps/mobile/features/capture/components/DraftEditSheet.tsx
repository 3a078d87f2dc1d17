import { yupResolver } from '@hookform/resolvers/yup';
import { type ReactElement, useState } from 'react';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { object } from 'yup';

import { SentenceInput } from '@/features/dictation/components/SentenceInput';
import { useSave } from '@/features/sync/hooks/useSave';
import { saveDraft } from '@/lib/store/drafts';
import type { Draft } from '@/lib/store/slices/outbox';
import { requireText } from '@/lib/validation';
import { PillButton } from '@/ui/controls/PillButton';
import { ButtonRow } from '@/ui/layout/ButtonRow';
import { Card } from '@/ui/layout/Card';
import { BottomSheet } from '@/ui/overlays/BottomSheet';
import { useConfirmDiscard } from '@/ui/overlays/useConfirm';

const draftSchema = object({ text: requireText() });

export function DraftEditSheet({ draft, onClosed }: { draft: Draft; onClosed(): void }): ReactElement {
  const { t } = useTranslation(['capture', 'common']);
  const save = useSave();
  const confirmDiscard = useConfirmDiscard();
  const [isOpen, setIsOpen] = useState(true);
  const form = useForm({ defaultValues: { text: draft.text }, resolver: yupResolver(draftSchema) });
  const { field, fieldState } = useController({ control: form.control, name: 'text' });

  const saveText = form.handleSubmit(async ({ text }) => {
    if (await save(saveDraft({ ...draft, text }))) setIsOpen(false);
  });

  async function requestClose(): Promise<void> {
    if (field.value === draft.text || (await confirmDiscard())) setIsOpen(false);
  }

  return (
    <BottomSheet
      isOpen={isOpen}
      title={t('drafts.edit')}
      onRequestClose={() => void requestClose()}
      onClosed={onClosed}
      footer={
        <ButtonRow>
          <PillButton variant="secondary" size="large" label={t('common:cancel')} onPress={() => void requestClose()} />
          <PillButton isWide size="large" label={t('common:done')} onPress={() => void saveText()} />
        </ButtonRow>
      }
    >
      <Card style={styles.card}>
        <SentenceInput
          autoFocus
          label={t('drafts.textLabel')}
          minLineCount={3}
          value={field.value}
          onChangeText={field.onChange}
          error={fieldState.error?.message}
        />
      </Card>
    </BottomSheet>
  );
}

const styles = StyleSheet.create({ card: { padding: 0 } });
