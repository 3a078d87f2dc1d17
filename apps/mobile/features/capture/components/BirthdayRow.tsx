import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';

import type { Birthday, Contact } from '@/lib/api/types';
import { formatBirthday } from '@/lib/i18n/dates';
import { useLocale } from '@/lib/i18n/locale';
import { BirthdayField } from '@/ui/inputs/BirthdayField';
import { FieldError } from '@/ui/inputs/FieldError';

import type { CaptureValues } from '../model/captureForm';
import { isDifferentBirthday } from '../model/contactEdits';
import { ValueChange } from './ValueChange';

interface BirthdayRowProps {
  contact: Contact | undefined;
  onRemove(): void;
}

export function BirthdayRow({ contact, onRemove }: BirthdayRowProps): ReactElement {
  const locale = useLocale();
  const { field, fieldState } = useController<CaptureValues, 'birthday'>({ name: 'birthday' });
  const { value, onChange } = field;
  const storedValue = contact?.birthday;

  function changeBirthday(birthday: Birthday | null): void {
    onChange(birthday);
    if (!birthday) onRemove();
  }

  const valueChange = storedValue && value && isDifferentBirthday(contact, value) && (
    <ValueChange oldValue={formatBirthday(storedValue, locale)} newValue={formatBirthday(value, locale)} />
  );
  return (
    <>
      <BirthdayField value={value} onChange={changeBirthday} caption={valueChange} />
      {fieldState.error?.message ? <FieldError message={fieldState.error.message} /> : null}
    </>
  );
}
