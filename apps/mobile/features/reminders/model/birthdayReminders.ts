import { getDaysInMonth } from 'date-fns/getDaysInMonth';

import type { Birthday, Contact } from '@/lib/api/types';
import type { Reminder } from '@/lib/device/pushService';
import { convertToDueTimestamp } from '@/lib/dueDates';
import { i18n, type Locale } from '@/lib/i18n/i18n';
import type { RecordSet } from '@/lib/records/recordSet';
import { getOrCreate } from '@/lib/search/collections';

interface BirthdayGroup {
  triggerAt: Date;
  contacts: Contact[];
}

/** 29 February falls on 28 February in a common year. */
function getTriggerDate({ month, day }: Birthday, year: number): Date {
  const dayCount = getDaysInMonth(new Date(year, month - 1));
  return new Date(convertToDueTimestamp(new Date(year, month - 1, Math.min(day, dayCount))));
}

function getNextTriggerDate(birthday: Birthday, now: Date): Date {
  const triggerAt = getTriggerDate(birthday, now.getFullYear());
  return triggerAt > now ? triggerAt : getTriggerDate(birthday, now.getFullYear() + 1);
}

/** One group per calendar day, earliest first, so that at most 366 dates are computed and sorted. */
function groupByBirthday(contacts: Contact[], now: Date): BirthdayGroup[] {
  const groupsByDay = new Map<string, BirthdayGroup>();
  for (const contact of contacts) {
    const { birthday } = contact;
    if (!birthday) continue;
    const createGroup = (): BirthdayGroup => ({ triggerAt: getNextTriggerDate(birthday, now), contacts: [] });
    getOrCreate(groupsByDay, `${birthday.month}-${birthday.day}`, createGroup).contacts.push(contact);
  }
  return [...groupsByDay.values()].sort((first, second) => first.triggerAt.getTime() - second.triggerAt.getTime());
}

function buildBirthdayReminder({ id, name, birthday }: Contact, triggerAt: Date, locale: Locale): Reminder {
  const age = birthday?.year ? triggerAt.getFullYear() - birthday.year : 0;
  return {
    id: `birthday-${id}`,
    title: i18n.t('reminders:birthday.title', { lng: locale, name }),
    body: i18n.t(age > 0 ? 'reminders:birthday.bodyWithAge' : 'reminders:birthday.body', { lng: locale, age }),
    triggerAt,
    target: { type: 'contact', contactId: id },
  };
}

/** The nearest `maxCount` reminders after `now`, earliest first. */
export function buildBirthdayReminders(records: RecordSet, now: Date, maxCount: number, locale: Locale): Reminder[] {
  const reminders: Reminder[] = [];
  for (const { triggerAt, contacts } of groupByBirthday(records.contact.listValues(), now)) {
    const remainingCount = maxCount - reminders.length;
    reminders.push(
      ...contacts.slice(0, remainingCount).map((contact) => buildBirthdayReminder(contact, triggerAt, locale)),
    );
  }
  return reminders;
}
