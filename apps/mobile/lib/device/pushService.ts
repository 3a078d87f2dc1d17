/** iOS keeps no more pending notifications than this. */
export const MAX_PENDING_REMINDERS = 64;

export type ReminderTarget = { type: 'task'; taskId: string } | { type: 'contact'; contactId: string };

export interface Reminder {
  id: string;
  title: string;
  body: string;
  triggerAt: Date;
  target: ReminderTarget;
}

export type NotificationPermission = 'granted' | 'denied' | 'undetermined';

/** Local notifications. No push token is ever requested. */
export interface PushService {
  getPermission(): Promise<NotificationPermission>;
  /** Asks for permission. `channelName` is the name that Android's settings show. */
  register(channelName: string): Promise<NotificationPermission>;
  /** Reports each tapped reminder, including one that launched the app. Returns the function that unsubscribes. */
  onMessage(handleMessage: (target: ReminderTarget) => void): () => void;
  /** Replaces all pending reminders with the nearest ones that the platform can hold. */
  scheduleReminders(reminders: Reminder[]): Promise<void>;
  /** Removes pending and delivered reminders. */
  clearReminders(): Promise<void>;
}
