import { MAX_PENDING_REMINDERS, type Reminder } from '@/lib/device/pushService';
import type { Locale } from '@/lib/i18n/i18n';
import type { RecordSet } from '@/lib/records/recordSet';
import type { SettingsState } from '@/lib/store/slices/settings';

import { buildBirthdayReminders } from './birthdayReminders';
import { buildTaskReminders } from './taskReminders';

type ReminderSettings = Pick<SettingsState, 'hasTaskReminders' | 'hasBirthdayReminders'>;

/**
 * As many future reminders as the phone can hold. Each kind is guaranteed half of them; otherwise the birthdays of a
 * large account would displace a task that is due next week.
 */
export function buildReminders(records: RecordSet, settings: ReminderSettings, now: Date, locale: Locale): Reminder[] {
  const taskReminders = settings.hasTaskReminders ? buildTaskReminders(records, now, MAX_PENDING_REMINDERS) : [];
  const maxBirthdayCount = MAX_PENDING_REMINDERS - Math.min(taskReminders.length, MAX_PENDING_REMINDERS / 2);
  const birthdayReminders = settings.hasBirthdayReminders
    ? buildBirthdayReminders(records, now, maxBirthdayCount, locale)
    : [];
  return [...taskReminders.slice(0, MAX_PENDING_REMINDERS - birthdayReminders.length), ...birthdayReminders];
}
