const DUE_HOUR = 9;

/** The `dueAt` of a task that is due on `day`: 09:00 in the phone's time zone. */
export function convertToDueTimestamp(day: Date): string {
  return new Date(day.getFullYear(), day.getMonth(), day.getDate(), DUE_HOUR).toISOString();
}
