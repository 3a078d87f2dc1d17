import type { ComponentType } from 'react';

export interface DatePickerProps {
  value: Date;
  languageTag: string;
  colorScheme: 'light' | 'dark';
  accentColor: string;
  /** `date` is in the phone's time zone; only its year, month and day count. */
  onSelect(date: Date): void;
  /** The picker closed itself, as Android's dialog does after a selection or a cancellation. */
  onClose(): void;
}

/** Open while mounted: an inline calendar on iOS and a dialog on Android. */
export type DatePicker = ComponentType<DatePickerProps>;
