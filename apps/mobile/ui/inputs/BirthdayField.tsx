import Cake from 'lucide-react-native/icons/cake';
import X from 'lucide-react-native/icons/x';
import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { convertBirthdayToDate, formatBirthday, type BirthdayParts } from '@/lib/i18n/dates';
import { useLocale } from '@/lib/i18n/locale';
import { RoundButton } from '@/ui/controls/RoundButton';
import { Row } from '@/ui/lists/Row';
import { RowGroup } from '@/ui/lists/RowGroup';
import { SwitchRow } from '@/ui/lists/SwitchRow';

import { ThemedDatePicker } from './ThemedDatePicker';

interface BirthdayFieldProps {
  value: BirthdayParts | null;
  onChange(value: BirthdayParts | null): void;
  /** Drawn below the date. */
  caption?: ReactNode;
}

export function BirthdayField({ value, onChange, caption }: BirthdayFieldProps): ReactElement {
  const { t } = useTranslation();
  const locale = useLocale();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const pickerDate = convertBirthdayToDate(value ?? { month: 1, day: 1 });
  const isYearUnknown = value?.year === undefined;

  function togglePicker(): void {
    Keyboard.dismiss();
    setIsPickerOpen(!isPickerOpen);
  }

  // The picker always shows a year. It counts only once the user has changed it.
  function selectDate(date: Date): void {
    const monthAndDay = { month: date.getMonth() + 1, day: date.getDate() };
    const isPlaceholderYear = isYearUnknown && date.getFullYear() === pickerDate.getFullYear();
    onChange(isPlaceholderYear ? monthAndDay : { ...monthAndDay, year: date.getFullYear() });
  }

  function toggleYear({ month, day }: BirthdayParts): void {
    onChange(isYearUnknown ? { month, day, year: pickerDate.getFullYear() } : { month, day });
    setIsPickerOpen(isYearUnknown);
  }

  function removeBirthday(): void {
    setIsPickerOpen(false);
    onChange(null);
  }

  return (
    <RowGroup>
      <>
        <Row
          icon={Cake}
          overline={t('birthday.label')}
          title={value ? formatBirthday(value, locale) : t('add')}
          tone={value ? 'foreground' : 'mutedForeground'}
          onPress={togglePicker}
          trailingControl={
            value && <RoundButton variant="plain" icon={X} label={t('birthday.remove')} onPress={removeBirthday} />
          }
        />
        {caption}
        {isPickerOpen && (
          <ThemedDatePicker value={pickerDate} onSelect={selectDate} onClose={() => setIsPickerOpen(false)} />
        )}
      </>
      {value && (
        <SwitchRow title={t('birthday.yearUnknown')} value={isYearUnknown} onChange={() => toggleYear(value)} />
      )}
    </RowGroup>
  );
}
