import { addDays } from 'date-fns/addDays';

import type { Task } from '@/lib/api/types';
import type { Reminder } from '@/lib/device/pushService';
import { convertToDueTimestamp } from '@/lib/dueDates';
import type { RecordSet } from '@/lib/records/recordSet';

/** The first due hour at or after `start`, which is not midnight when the task was snoozed in another time zone. */
function getNextMorningTime(start: Date): number {
  const morningTime = Date.parse(convertToDueTimestamp(start));
  return morningTime >= start.getTime() ? morningTime : Date.parse(convertToDueTimestamp(addDays(start, 1)));
}

function getTriggerTime({ state, dueAt, snoozedUntil }: Task): number | null {
  if (state === 'done' || dueAt === null) return null;
  const dueTime = Date.parse(dueAt);
  return snoozedUntil === null ? dueTime : Math.max(dueTime, getNextMorningTime(new Date(snoozedUntil)));
}

/** The nearest `maxCount` reminders after `now`, earliest first. */
export function buildTaskReminders(records: RecordSet, now: Date, maxCount: number): Reminder[] {
  const reminders: Reminder[] = [];
  for (const task of records.task.listValues()) {
    const triggerTime = getTriggerTime(task);
    const contact = records.contact.get(task.contactId);
    if (!contact || triggerTime === null || triggerTime <= now.getTime()) continue;
    reminders.push({
      id: `task-${task.id}`,
      title: task.title,
      body: contact.name,
      triggerAt: new Date(triggerTime),
      target: { type: 'task', taskId: task.id },
    });
  }
  return reminders.sort((first, second) => first.triggerAt.getTime() - second.triggerAt.getTime()).slice(0, maxCount);
}
