import { yupResolver } from '@hookform/resolvers/yup';
import { useRef, useState, type ReactElement, type ReactNode } from 'react';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, type TextInput } from 'react-native';
import { object, type StringSchema } from 'yup';

import { SentenceInput } from '@/features/dictation/components/SentenceInput';
import { PillButton } from '@/ui/controls/PillButton';
import { ButtonRow } from '@/ui/layout/ButtonRow';
import { Card } from '@/ui/layout/Card';
import { BottomSheet } from '@/ui/overlays/BottomSheet';
import { useConfirmDiscard } from '@/ui/overlays/useConfirm';

interface SentenceSheetProps {
  title: string;
  label: string;
  placeholder: string;
  cancelLabel: string;
  initialText: string;
  textSchema: StringSchema<string>;
  minLineCount: number;
  autoFocus: boolean;
  /** Asks before closing even while the text is unchanged. */
  hasUnsavedEdits: boolean;
  /** Resolves to whether the sheet may close. */
  onSave(text: string): Promise<boolean>;
  onClosed(): void;
  /** Controls above the text. */
  children?: ReactNode;
}

/** A sheet with one dictatable text. It opens when mounted; unmount it in `onClosed`. */
export function SentenceSheet({
  title,
  cancelLabel,
  initialText,
  textSchema,
  autoFocus,
  hasUnsavedEdits,
  onSave,
  onClosed,
  children,
  ...inputProps
}: SentenceSheetProps): ReactElement {
  const { t } = useTranslation();
  const confirmDiscard = useConfirmDiscard();
  const [isOpen, setIsOpen] = useState(true);
  const inputRef = useRef<TextInput>(null);
  const isSavingRef = useRef(false);
  const { control, formState, handleSubmit } = useForm({
    resolver: yupResolver(object({ text: textSchema })),
    defaultValues: { text: initialText },
  });
  const { field, fieldState } = useController({ control, name: 'text' });

  async function requestClose(): Promise<void> {
    const isChanged = hasUnsavedEdits || field.value.trim() !== initialText;
    if (!isChanged || (await confirmDiscard())) setIsOpen(false);
  }

  function submitForm(): void {
    void handleSubmit(async ({ text }) => {
      if (isSavingRef.current) return;
      isSavingRef.current = true;
      if (await onSave(text)) setIsOpen(false);
      else isSavingRef.current = false;
    })();
  }

  return (
    <BottomSheet
      isOpen={isOpen}
      title={title}
      onRequestClose={requestClose}
      onOpened={() => autoFocus && inputRef.current?.focus()}
      onClosed={onClosed}
      footer={
        <ButtonRow>
          <PillButton variant="secondary" size="large" label={cancelLabel} onPress={requestClose} />
          <PillButton isWide size="large" label={t('save')} isLoading={formState.isSubmitting} onPress={submitForm} />
        </ButtonRow>
      }
    >
      {children}
      <Card style={styles.card}>
        <SentenceInput
          ref={inputRef}
          value={field.value}
          onChangeText={field.onChange}
          error={fieldState.error?.message}
          {...inputProps}
        />
      </Card>
    </BottomSheet>
  );
}

const styles = StyleSheet.create({ card: { padding: 0 } });
