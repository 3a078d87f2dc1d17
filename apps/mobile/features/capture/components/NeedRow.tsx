import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { NeedKind } from '@/lib/api/types';
import { RoundButton } from '@/ui/controls/RoundButton';
import { FormInputRow } from '@/ui/inputs/formInputs';
import { NeedLabel } from '@/ui/text/NeedLabel';

import type { CaptureValues } from '../model/captureForm';
import { WRAPPING_LINE_PROPS } from './wrappingLine';

interface NeedRowProps {
  index: number;
  kind: NeedKind;
  onRemove(): void;
}

export function NeedRow({ index, kind, onRemove }: NeedRowProps): ReactElement {
  const { t } = useTranslation(['capture', 'common']);
  const { control } = useFormContext<CaptureValues>();
  const label = t(`common:need.${kind}`);

  return (
    <FormInputRow
      {...WRAPPING_LINE_PROPS}
      control={control}
      name={`needs.${index}.sentence`}
      label={label}
      overline={<NeedLabel kind={kind} />}
      placeholder={t(`needPlaceholder.${kind}`)}
      autoCapitalize="none"
      trailingControl={<RoundButton variant="plain" icon={X} label={t('removeField', { label })} onPress={onRemove} />}
    />
  );
}
