import type { ReactElement } from 'react';
import { type Control, useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { AiSettings } from '@/lib/ai/aiSettings';
import { LIMITS } from '@/lib/limits';
import { InputRow, type InputRowProps } from '@/ui/inputs/InputRow';

interface OwnKeyFieldProps extends Omit<InputRowProps, 'label' | 'error'> {
  control: Control<AiSettings>;
  name: keyof AiSettings;
  /** What a test found wrong with this field. */
  testError?: string;
}

export function OwnKeyField({ control, name, testError, ...inputProps }: OwnKeyFieldProps): ReactElement {
  const { t } = useTranslation(['ownKey', 'common']);
  const { field, fieldState } = useController({ control, name });
  const { ref, value, onChange, onBlur } = field;
  const messagesByCode: Record<string, string> = {
    required: t('common:invalid.required'),
    tooLong: t('common:tooLong', { limit: LIMITS.lineLength }),
    invalidUrl: t('invalidUrl'),
    invalidKey: t('invalidKey'),
  };

  return (
    <InputRow
      ref={ref}
      label={t(`field.${name}`)}
      placeholder={t(`placeholder.${name}`)}
      value={value}
      onChangeText={onChange}
      onBlur={onBlur}
      error={messagesByCode[fieldState.error?.message ?? ''] ?? testError}
      autoCapitalize="none"
      autoComplete="off"
      autoCorrect={false}
      spellCheck={false}
      {...inputProps}
    />
  );
}
