import Mail from 'lucide-react-native/icons/mail';
import Phone from 'lucide-react-native/icons/phone';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { useFieldArray, useWatch, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { LIMITS } from '@/lib/limits';
import { RoundButton } from '@/ui/controls/RoundButton';
import { useToast } from '@/ui/feedback/ToastProvider';
import { FormInputRow } from '@/ui/inputs/formInputs';
import { RowGroup } from '@/ui/lists/RowGroup';

import type { ContactFormValues, ListFieldName } from '../model/contactForm';
import { AddRow } from './AddRow';

const INPUT_PROPS = {
  phones: { icon: Phone, inputMode: 'tel' },
  emails: { icon: Mail, inputMode: 'email' },
} as const;

interface ListFieldGroupProps {
  control: Control<ContactFormValues>;
  name: ListFieldName;
  autoFocus: boolean;
}

export function ListFieldGroup({ control, name, autoFocus }: ListFieldGroupProps): ReactElement {
  const { t } = useTranslation('contacts');
  const showToast = useToast();
  const { fields, append, remove } = useFieldArray({ control, name });
  const isLastEntryFilled = Boolean(useWatch({ control, name }).at(-1)?.value);

  function getLabel(index: number): string {
    return index === 0 ? t(`field.${name}`) : `${t(`field.${name}`)} ${index + 1}`;
  }

  function addEntry(): void {
    if (fields.length < LIMITS.contactListLength) append({ value: '' });
    else showToast({ variant: 'error', message: t(`form.${name}.limit`, { limit: LIMITS.contactListLength }) });
  }

  return (
    <RowGroup>
      {fields.map(({ id }, index) => (
        <FormInputRow
          key={id}
          control={control}
          name={`${name}.${index}.value`}
          label={getLabel(index)}
          placeholder={t(`form.placeholder.${name}`)}
          autoFocus={autoFocus && index === 0}
          autoCapitalize="none"
          autoComplete="off"
          autoCorrect={false}
          enterKeyHint="done"
          trailingControl={
            fields.length > 1 && (
              <RoundButton
                variant="plain"
                icon={X}
                label={t('form.removeEntry', { label: getLabel(index) })}
                onPress={() => remove(index)}
              />
            )
          }
          {...INPUT_PROPS[name]}
        />
      ))}
      {isLastEntryFilled && <AddRow label={t(`form.${name}.add`)} onPress={addEntry} />}
    </RowGroup>
  );
}
