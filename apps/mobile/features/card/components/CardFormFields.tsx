import Briefcase from 'lucide-react-native/icons/briefcase';
import Building from 'lucide-react-native/icons/building';
import Globe from 'lucide-react-native/icons/globe';
import Mail from 'lucide-react-native/icons/mail';
import Phone from 'lucide-react-native/icons/phone';
import User from 'lucide-react-native/icons/user';
import type { ReactElement } from 'react';
import { type Control, type UseFormReturn, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { formatPosition } from '@/features/contacts/model/contactFields';
import type { OwnCardFields } from '@/lib/api/types';
import { FormInputRow } from '@/ui/inputs/formInputs';
import type { InputRowProps } from '@/ui/inputs/InputRow';
import { RowGroup } from '@/ui/lists/RowGroup';
import { SectionHeading } from '@/ui/lists/SectionHeading';

import { CardFace } from './CardFace';

type FieldName = keyof OwnCardFields;

const INPUT_PROPS = {
  name: { icon: User, autoComplete: 'name', autoCapitalize: 'words' },
  role: { icon: Briefcase, autoComplete: 'organization-title', autoCapitalize: 'sentences' },
  company: { icon: Building, autoComplete: 'organization', autoCapitalize: 'words' },
  phone: { icon: Phone, autoComplete: 'tel', inputMode: 'tel' },
  email: { icon: Mail, autoComplete: 'email', autoCapitalize: 'none', inputMode: 'email' },
  website: { icon: Globe, autoComplete: 'url', autoCapitalize: 'none', inputMode: 'url' },
} satisfies Record<FieldName, Partial<InputRowProps>>;

function CardPreview({ control }: { control: Control<OwnCardFields> }): ReactElement {
  const { t } = useTranslation('card');
  const [name, role, company] = useWatch({ control, name: ['name', 'role', 'company'] });
  const position = formatPosition({ role: role?.trim() ?? null, company: company?.trim() ?? null });
  return <CardFace name={name.trim() || t('form.namePlaceholder')} position={position} />;
}

export function CardFormFields({ form }: { form: UseFormReturn<OwnCardFields> }): ReactElement {
  const { t } = useTranslation('card');

  function renderField(name: FieldName, nextName?: FieldName): ReactElement {
    return (
      <FormInputRow
        control={form.control}
        name={name}
        label={t(`form.field.${name}`)}
        placeholder={t(name === 'name' ? 'form.namePlaceholder' : 'form.optional')}
        autoCorrect={false}
        enterKeyHint={nextName ? 'next' : 'done'}
        submitBehavior={nextName ? 'submit' : 'blurAndSubmit'}
        onSubmitEditing={() => nextName && form.setFocus(nextName)}
        {...INPUT_PROPS[name]}
      />
    );
  }

  return (
    <>
      <CardPreview control={form.control} />
      <SectionHeading title={t('form.publicSection')} />
      <RowGroup>
        {renderField('name', 'role')}
        {renderField('role', 'company')}
        {renderField('company', 'phone')}
      </RowGroup>
      <SectionHeading title={t('form.exchangeSection')} />
      <RowGroup>
        {renderField('phone', 'email')}
        {renderField('email', 'website')}
        {renderField('website')}
      </RowGroup>
    </>
  );
}
