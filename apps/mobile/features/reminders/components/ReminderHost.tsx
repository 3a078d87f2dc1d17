import { useReminderScheduling } from '../hooks/useReminderScheduling';
import { useReminderTaps } from '../hooks/useReminderTaps';

/** A component of its own, because its hooks would re-render the navigator whenever an overlay opens or closes. */
export function ReminderHost(): null {
  useReminderScheduling();
  useReminderTaps();
  return null;
}
