import { addDays } from 'date-fns/addDays';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import Calendar from 'lucide-react-native/icons/calendar';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, View } from 'react-native';

import { useDevice } from '@/lib/device/DeviceContext';
import { convertToDueTimestamp } from '@/lib/dueDates';
import { formatDay } from '@/lib/i18n/dates';
import { useLocale } from '@/lib/i18n/locale';
import { ChipGroup, ChoiceChip } from '@/ui/controls/ChoiceChip';

import { FieldLabel } from './FieldLabel';
import { ThemedDatePicker } from './ThemedDatePicker';

const PRESETS = [
  { labelKey: 'date.today', dayOffset: 0 },
  { labelKey: 'date.tomorrow', dayOffset: 1 },
  { labelKey: 'date.nextWeek', dayOffset: 7 },
] as const;

interface DueDateFieldProps {
  label: string;
  /** An ISO timestamp. A chosen day is reported as 09:00 in the phone's time zone. */
  value: string | null;
  onChange(value: string | null): void;
}

export function DueDateField({ label, value, onChange }: DueDateFieldProps): ReactElement {
  const { t } = useTranslation();
  const locale = useLocale();
  const now = useDevice().getCurrentTime();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const dueDate = value === null ? null : new Date(value);
  const selectedPreset =
    dueDate && PRESETS.find((preset) => preset.dayOffset === differenceInCalendarDays(dueDate, now));
  const customDate = selectedPreset ? null : dueDate;

  function selectPreset(day: Date | null): void {
    setIsPickerOpen(false);
    onChange(day && convertToDueTimestamp(day));
  }

  function togglePicker(): void {
    Keyboard.dismiss();
    setIsPickerOpen(!isPickerOpen);
  }

  return (
    <View>
      <FieldLabel label={label} />
      <ChipGroup label={label}>
        {PRESETS.map((preset) => (
          <ChoiceChip
            key={preset.labelKey}
            label={t(preset.labelKey)}
            isSelected={preset === selectedPreset}
            onPress={() => selectPreset(addDays(now, preset.dayOffset))}
          />
        ))}
        <ChoiceChip
          icon={Calendar}
          label={customDate ? formatDay(customDate, now, locale) : t('date.pick')}
          isSelected={customDate !== null}
          onPress={togglePicker}
        />
        <ChoiceChip label={t('date.none')} isSelected={dueDate === null} onPress={() => selectPreset(null)} />
      </ChipGroup>
      {isPickerOpen && (
        <ThemedDatePicker
          value={dueDate ?? now}
          onSelect={(day) => onChange(convertToDueTimestamp(day))}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </View>
  );
}
