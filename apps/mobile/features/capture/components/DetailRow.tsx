import Briefcase from 'lucide-react-native/icons/briefcase';
import Building from 'lucide-react-native/icons/building';
import Heart from 'lucide-react-native/icons/heart';
import Mail from 'lucide-react-native/icons/mail';
import MapPin from 'lucide-react-native/icons/map-pin';
import Phone from 'lucide-react-native/icons/phone';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { TextInputProps } from 'react-native';

import type { Contact } from '@/lib/api/types';
import { RoundButton } from '@/ui/controls/RoundButton';
import { FormInputRow } from '@/ui/inputs/formInputs';

import type { CaptureValues } from '../model/captureForm';
import { isDifferentText } from '../model/contactEdits';
import { ValueChange } from './ValueChange';
import { WRAPPING_LINE_PROPS } from './wrappingLine';

export const OPTIONAL_DETAIL_NAMES = ['homeCity', 'familyLocation', 'phone', 'email'] as const;

export const DETAIL_ICONS = {
  role: Briefcase,
  company: Building,
  homeCity: MapPin,
  familyLocation: Heart,
  phone: Phone,
  email: Mail,
};

type DetailName = keyof typeof DETAIL_ICONS;

const PROPER_NAME_PROPS: TextInputProps = { ...WRAPPING_LINE_PROPS, autoCapitalize: 'words', autoCorrect: false };

const INPUT_PROPS: Record<DetailName, TextInputProps> = {
  role: { ...WRAPPING_LINE_PROPS, autoCapitalize: 'sentences' },
  company: PROPER_NAME_PROPS,
  homeCity: PROPER_NAME_PROPS,
  familyLocation: PROPER_NAME_PROPS,
  phone: { keyboardType: 'phone-pad', returnKeyType: 'done' },
  email: { keyboardType: 'email-address', autoCapitalize: 'none', autoCorrect: false, returnKeyType: 'done' },
};

interface DetailRowProps {
  name: DetailName;
  /** The contact that Save updates. */
  contact: Contact | undefined;
  isRemovable?: boolean;
  autoFocus?: boolean;
}

export function DetailRow({ name, contact, isRemovable, autoFocus }: DetailRowProps): ReactElement {
  const { t } = useTranslation(['capture', 'common']);
  const { control, setValue, clearErrors } = useFormContext<CaptureValues>();
  const value = useWatch({ control, name })?.trim();
  const label = t(`field.${name}`);
  // A phone number or an email address is added to the contact's list and replaces nothing.
  const storedValue = name === 'phone' || name === 'email' ? undefined : contact?.[name];

  function removeDetail(): void {
    setValue(name, null, { shouldDirty: true });
    clearErrors(name);
  }

  return (
    <>
      <FormInputRow
        {...INPUT_PROPS[name]}
        control={control}
        name={name}
        label={label}
        icon={DETAIL_ICONS[name]}
        placeholder={storedValue ?? t('common:add')}
        autoComplete="off"
        autoFocus={autoFocus}
        trailingControl={
          isRemovable && (
            <RoundButton variant="plain" icon={X} label={t('removeField', { label })} onPress={removeDetail} />
          )
        }
      />
      {storedValue && value && isDifferentText(storedValue, value) ? (
        <ValueChange oldValue={storedValue} newValue={value} />
      ) : null}
    </>
  );
}
