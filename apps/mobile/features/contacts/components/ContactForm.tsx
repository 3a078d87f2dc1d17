import { yupResolver } from '@hookform/resolvers/yup';
import { useRef, type ReactElement, type ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { LIMITS } from '@/lib/limits';
import { PillButton } from '@/ui/controls/PillButton';
import { useLeaveGuard } from '@/ui/hooks/useLeaveGuard';
import { ScrollScreen } from '@/ui/layout/ScrollScreen';
import { StackHeader } from '@/ui/layout/StackHeader';

import type { ContactDetails } from '../model/contactFields';
import {
  contactFormSchema,
  convertToDetails,
  convertToFormValues,
  type ListFieldName,
  type TextFieldName,
} from '../model/contactForm';
import { ContactFormFields } from './ContactFormFields';

interface ContactFormProps {
  title: string;
  /** Read once, when the form opens. */
  initialDetails: ContactDetails;
  /** Asks before leaving even without an edit, for prefilled values that are stored nowhere else. */
  isPrefilled?: boolean;
  /** The field that has the keyboard when the form opens. */
  focusedFieldName?: 'name' | ListFieldName;
  /** Content above the fields. `fillField` replaces a text field, or adds a phone or an email. */
  renderLeadingContent?(fillField: (fieldName: TextFieldName, text: string) => void): ReactNode;
  /** Resolves to the contact's id, or to null to stay on the form. */
  onSave(details: ContactDetails): Promise<string | null>;
  /** Navigate from here; the form no longer asks about unsaved edits. */
  onSaved(contactId: string): void;
}

/** A whole screen: header, fields and the Save button. */
export function ContactForm({
  title,
  initialDetails,
  isPrefilled = false,
  focusedFieldName,
  renderLeadingContent,
  onSave,
  onSaved,
}: ContactFormProps): ReactElement {
  const { t } = useTranslation();
  const { control, formState, getValues, handleSubmit, setFocus, setValue } = useForm({
    resolver: yupResolver(contactFormSchema),
    defaultValues: convertToFormValues(initialDetails),
  });
  const allowLeaving = useLeaveGuard(isPrefilled || formState.isDirty);
  const isSavingRef = useRef(false);

  function fillField(fieldName: TextFieldName, text: string): void {
    const options = { shouldDirty: true, shouldValidate: formState.isSubmitted };
    if (fieldName !== 'phones' && fieldName !== 'emails') return setValue(fieldName, text, options);
    const filledEntries = getValues(fieldName).filter(({ value }) => value);
    setValue(fieldName, [...filledEntries, { value: text }].slice(0, LIMITS.contactListLength), options);
  }

  function submitForm(): void {
    void handleSubmit(async (values) => {
      if (isSavingRef.current) return;
      isSavingRef.current = true;
      const contactId = await onSave(convertToDetails(values));
      isSavingRef.current = contactId !== null;
      if (contactId === null) return;
      allowLeaving();
      onSaved(contactId);
    })();
  }

  return (
    <ScrollScreen
      header={<StackHeader backKind="close" title={title} />}
      footer={<PillButton size="large" label={t('save')} isLoading={formState.isSubmitting} onPress={submitForm} />}
    >
      {renderLeadingContent?.(fillField)}
      <ContactFormFields control={control} focusedFieldName={focusedFieldName} focusField={setFocus} />
    </ScrollScreen>
  );
}
