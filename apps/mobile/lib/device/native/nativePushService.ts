import { Mutex } from 'async-mutex';
import * as Notifications from 'expo-notifications';

import {
  MAX_PENDING_REMINDERS,
  type NotificationPermission,
  type PushService,
  type Reminder,
  type ReminderTarget,
} from '../pushService';

const CHANNEL_ID = 'reminders';

/** Android 13 reports the status `denied` before the first request, so `canAskAgain` decides. */
function convertPermission({
  granted,
  canAskAgain,
}: Notifications.NotificationPermissionsStatus): NotificationPermission {
  if (granted) return 'granted';
  return canAskAgain ? 'undetermined' : 'denied';
}

async function getPermission(): Promise<NotificationPermission> {
  return convertPermission(await Notifications.getPermissionsAsync());
}

function readTarget(response: Notifications.NotificationResponse): ReminderTarget | null {
  const { taskId, contactId } = response.notification.request.content.data ?? {};
  if (typeof taskId === 'string') return { type: 'task', taskId };
  return typeof contactId === 'string' ? { type: 'contact', contactId } : null;
}

async function replaceReminders(reminders: Reminder[]): Promise<void> {
  await Notifications.cancelAllScheduledNotificationsAsync();
  if ((await getPermission()) !== 'granted') return;

  const nearestReminders = reminders
    .filter((reminder) => reminder.triggerAt.getTime() > Date.now())
    .sort((first, second) => first.triggerAt.getTime() - second.triggerAt.getTime())
    .slice(0, MAX_PENDING_REMINDERS);
  for (const { id, title, body, target, triggerAt } of nearestReminders) {
    await Notifications.scheduleNotificationAsync({
      identifier: id,
      content: { title, body, data: target, sound: true },
      trigger: { type: Notifications.SchedulableTriggerInputTypes.DATE, date: triggerAt, channelId: CHANNEL_ID },
    });
  }
}

export function createNativePushService(): PushService {
  const mutex = new Mutex();
  // Without a handler, a reminder that fires while the app is open is discarded.
  Notifications.setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: true,
      shouldShowList: true,
      shouldPlaySound: true,
      shouldSetBadge: false,
    }),
  });

  return {
    getPermission,

    async register(channelName) {
      // Android 13 shows the permission dialog only after a channel exists. On iOS this call does nothing.
      await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
        name: channelName,
        importance: Notifications.AndroidImportance.DEFAULT,
      });
      return convertPermission(await Notifications.requestPermissionsAsync());
    },

    onMessage(handleMessage) {
      function handleResponse(response: Notifications.NotificationResponse): void {
        // Otherwise the next subscriber would receive this tap again.
        Notifications.clearLastNotificationResponse();
        const target = readTarget(response);
        if (target) handleMessage(target);
      }

      const launchResponse = Notifications.getLastNotificationResponse();
      if (launchResponse) handleResponse(launchResponse);
      const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse);
      return () => subscription.remove();
    },

    scheduleReminders: (reminders) => mutex.runExclusive(() => replaceReminders(reminders)),

    clearReminders: () =>
      mutex.runExclusive(async () => {
        await Notifications.cancelAllScheduledNotificationsAsync();
        await Notifications.dismissAllNotificationsAsync();
      }),
  };
}
