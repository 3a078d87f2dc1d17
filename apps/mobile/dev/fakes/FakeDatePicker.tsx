import { addMonths, eachDayOfInterval, endOfMonth, getISODay, isSameDay, startOfMonth } from 'date-fns';
import { useState, type ReactElement } from 'react';
import { Pressable, StyleSheet, Text, View } from 'react-native';

import type { DatePickerProps } from '@/lib/device/datePicker';

const TEXT_COLORS = { light: '#10201E', dark: '#F1F5F4' };
const SELECTED_TEXT_COLORS = { light: '#FFFFFF', dark: '#10201E' };
const DAYS_PER_WEEK = 7;
const FIRST_MONDAY = new Date(2024, 0, 1);
const WEEKDAYS = eachDayOfInterval({ start: FIRST_MONDAY, end: new Date(2024, 0, DAYS_PER_WEEK) });

/** Stays open after a selection, like the inline calendar of iOS. A day's label is its long date. */
export function FakeDatePicker({
  value,
  languageTag,
  colorScheme,
  accentColor,
  onSelect,
}: DatePickerProps): ReactElement {
  const [month, setMonth] = useState(startOfMonth(value));
  const color = TEXT_COLORS[colorScheme];

  function renderStepButton(label: string, symbol: string, monthCount: number): ReactElement {
    return (
      <Pressable
        role="button"
        aria-label={label}
        style={styles.button}
        onPress={() => setMonth(addMonths(month, monthCount))}
      >
        <Text style={[styles.symbol, { color: accentColor }]}>{symbol}</Text>
      </Pressable>
    );
  }

  function renderDay(day: Date): ReactElement {
    const isSelected = isSameDay(day, value);
    return (
      <View key={day.getDate()} style={styles.cell}>
        <Pressable
          role="button"
          aria-label={day.toLocaleDateString(languageTag, { day: 'numeric', month: 'long', year: 'numeric' })}
          style={[styles.button, isSelected && { backgroundColor: accentColor }]}
          onPress={() => onSelect(day)}
        >
          <Text style={[styles.day, { color: isSelected ? SELECTED_TEXT_COLORS[colorScheme] : color }]}>
            {day.getDate()}
          </Text>
        </Pressable>
      </View>
    );
  }

  return (
    <View>
      <View style={styles.header}>
        {renderStepButton('Previous year', '«', -12)}
        {renderStepButton('Previous month', '‹', -1)}
        <Text style={[styles.title, { color }]}>
          {month.toLocaleDateString(languageTag, { month: 'long', year: 'numeric' })}
        </Text>
        {renderStepButton('Next month', '›', 1)}
        {renderStepButton('Next year', '»', 12)}
      </View>
      <View style={styles.grid}>
        {WEEKDAYS.map((weekday) => (
          <View key={weekday.getDate()} style={styles.cell}>
            <Text style={[styles.weekday, { color }]}>
              {weekday.toLocaleDateString(languageTag, { weekday: 'short' })}
            </Text>
          </View>
        ))}
        {WEEKDAYS.slice(0, getISODay(month) - 1).map((weekday) => (
          <View key={weekday.getDate()} style={styles.cell} />
        ))}
        {eachDayOfInterval({ start: month, end: endOfMonth(month) }).map(renderDay)}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center' },
  title: { flex: 1, textAlign: 'center', fontSize: 16, fontWeight: '600' },
  symbol: { fontSize: 24 },
  grid: { flexDirection: 'row', flexWrap: 'wrap' },
  cell: { width: '14.28%', alignItems: 'center' },
  weekday: { fontSize: 12, paddingVertical: 6, opacity: 0.7 },
  button: { width: 44, height: 44, borderRadius: 22, alignItems: 'center', justifyContent: 'center' },
  day: { fontSize: 16 },
});
