import Briefcase from 'lucide-react-native/icons/briefcase';
import Building from 'lucide-react-native/icons/building';
import Heart from 'lucide-react-native/icons/heart';
import MapPin from 'lucide-react-native/icons/map-pin';
import User from 'lucide-react-native/icons/user';
import type { ReactElement } from 'react';
import { Controller, type Control, type FieldPath } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { TextInputProps } from 'react-native';

import { BirthdayField } from '@/ui/inputs/BirthdayField';
import { FieldError } from '@/ui/inputs/FieldError';
import { FormInputRow } from '@/ui/inputs/formInputs';
import { RowGroup } from '@/ui/lists/RowGroup';

import type { ContactFormValues, ListFieldName } from '../model/contactForm';
import { ListFieldGroup } from './ListFieldGroup';

interface ContactFormFieldsProps {
  control: Control<ContactFormValues>;
  focusedFieldName?: 'name' | ListFieldName;
  focusField(fieldPath: FieldPath<ContactFormValues>): void;
}

// Autofill would offer the owner's own details, and autocorrect changes names.
const PROPER_NOUN_PROPS = { autoCapitalize: 'words', autoComplete: 'off', autoCorrect: false } as const;

export function ContactFormFields({ control, focusedFieldName, focusField }: ContactFormFieldsProps): ReactElement {
  const { t } = useTranslation('contacts');

  function getNextKeyProps(nextFieldPath: FieldPath<ContactFormValues>): TextInputProps {
    return { enterKeyHint: 'next', submitBehavior: 'submit', onSubmitEditing: () => focusField(nextFieldPath) };
  }

  return (
    <>
      <RowGroup>
        <FormInputRow
          control={control}
          name="name"
          icon={User}
          label={t('field.name')}
          placeholder={t('form.placeholder.name')}
          autoFocus={focusedFieldName === 'name'}
          {...PROPER_NOUN_PROPS}
          {...getNextKeyProps('role')}
        />
        <FormInputRow
          control={control}
          name="role"
          icon={Briefcase}
          label={t('field.role')}
          placeholder={t('form.placeholder.role')}
          autoCapitalize="sentences"
          autoComplete="off"
          {...getNextKeyProps('company')}
        />
        <FormInputRow
          control={control}
          name="company"
          icon={Building}
          label={t('field.company')}
          placeholder={t('form.placeholder.company')}
          {...PROPER_NOUN_PROPS}
          {...getNextKeyProps('phones.0.value')}
        />
      </RowGroup>
      <ListFieldGroup control={control} name="phones" autoFocus={focusedFieldName === 'phones'} />
      <ListFieldGroup control={control} name="emails" autoFocus={focusedFieldName === 'emails'} />
      <RowGroup>
        <FormInputRow
          control={control}
          name="homeCity"
          icon={MapPin}
          label={t('field.homeCity')}
          placeholder={t('form.placeholder.homeCity')}
          {...PROPER_NOUN_PROPS}
          {...getNextKeyProps('familyLocation')}
        />
        <FormInputRow
          control={control}
          name="familyLocation"
          icon={Heart}
          label={t('field.familyLocation')}
          placeholder={t('form.placeholder.familyLocation')}
          enterKeyHint="done"
          {...PROPER_NOUN_PROPS}
        />
      </RowGroup>
      <Controller
        control={control}
        name="birthday"
        render={({ field, fieldState: { error } }) => (
          <>
            <BirthdayField value={field.value} onChange={field.onChange} />
            {error?.message ? <FieldError message={error.message} /> : null}
          </>
        )}
      />
    </>
  );
}
