import type { PushService } from '@/lib/device/pushService';

import type { FakeControls } from './fakeControls';

export function createFakePushService(controls: FakeControls): PushService {
  return {
    getPermission: async () => controls.notificationPermission,
    async register() {
      if (controls.notificationPermission === 'undetermined') controls.notificationPermission = 'granted';
      return controls.notificationPermission;
    },
    onMessage: controls.subscribeToReminderTaps,
    async scheduleReminders(reminders) {
      controls.log.scheduledReminders = reminders.map((reminder) => ({
        ...reminder,
        triggerAt: reminder.triggerAt.toISOString(),
      }));
    },
    async clearReminders() {
      controls.log.scheduledReminders = [];
    },
  };
}
