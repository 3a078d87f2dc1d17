import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent, type ReactElement } from 'react';
import { Platform } from 'react-native';

import type { DatePicker, DatePickerProps } from '../datePicker';

function InlineCalendar({ value, languageTag, colorScheme, accentColor, onSelect }: DatePickerProps): ReactElement {
  return (
    <DateTimePicker
      mode="date"
      display="inline"
      value={value}
      locale={languageTag}
      themeVariant={colorScheme}
      accentColor={accentColor}
      onValueChange={(_event, date) => onSelect(date)}
    />
  );
}

/** The library's component reopens the dialog whenever a callback changes identity, so this opens it once. */
function CalendarDialog({ value, onSelect, onClose }: DatePickerProps): null {
  const handleResult = useEffectEvent((date?: Date) => {
    if (date) onSelect(date);
    onClose();
  });
  const getInitialValue = useEffectEvent(() => value);

  useEffect(() => {
    DateTimePickerAndroid.open({
      mode: 'date',
      value: getInitialValue(),
      onValueChange: (_event, date) => handleResult(date),
      onDismiss: () => handleResult(),
    });
    return () => void DateTimePickerAndroid.dismiss('date');
  }, []);

  return null;
}

export const NativeDatePicker: DatePicker = Platform.OS === 'android' ? CalendarDialog : InlineCalendar;
