import type { ReactElement } from 'react';

import type { DatePickerProps } from '@/lib/device/datePicker';
import { useDevice } from '@/lib/device/DeviceContext';
import { useLocale } from '@/lib/i18n/locale';
import { useAppTheme } from '@/lib/theme/ThemeProvider';

export function ThemedDatePicker(pickerProps: Pick<DatePickerProps, 'value' | 'onSelect' | 'onClose'>): ReactElement {
  const { DatePicker } = useDevice();
  const { colors, colorScheme } = useAppTheme();
  const locale = useLocale();
  return <DatePicker languageTag={locale} colorScheme={colorScheme} accentColor={colors.brand} {...pickerProps} />;
}
