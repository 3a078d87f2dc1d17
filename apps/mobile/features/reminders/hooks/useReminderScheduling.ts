import { useEffect } from 'react';
import { AppState } from 'react-native';

import { useDevice } from '@/lib/device/DeviceContext';
import { i18n } from '@/lib/i18n/i18n';
import { useLocale } from '@/lib/i18n/locale';
import { useAppStore } from '@/lib/store/hooks';
import { selectRecords } from '@/lib/store/selectors';
import { watchState } from '@/lib/store/watchState';

import { watchDatedTaskSaves } from '../model/datedTaskSaves';
import { buildReminders } from '../model/reminders';

const DEBOUNCE_MS = 1000;

/** Keeps the phone's pending reminders equal to the records, and asks for permission at the first dated task. */
export function useReminderScheduling(): void {
  const store = useAppStore();
  const locale = useLocale();
  const { pushService, getCurrentTime } = useDevice();

  useEffect(() => {
    let timer: ReturnType<typeof setTimeout> | undefined;

    function scheduleReminders(): void {
      clearTimeout(timer);
      timer = undefined;
      const state = store.getState();
      void pushService.scheduleReminders(
        buildReminders(selectRecords(state), state.settings, getCurrentTime(), locale),
      );
    }

    function restartTimer(): void {
      clearTimeout(timer);
      timer = setTimeout(scheduleReminders, DEBOUNCE_MS);
    }

    const stopWatchingSaves = watchDatedTaskSaves(store, () => {
      if (!store.getState().settings.hasTaskReminders) return;
      // Android would show its dialog again after one refusal.
      stopWatchingSaves();
      void pushService.register(i18n.t('reminders:channelName')).then(restartTimer);
    });
    const unsubscribers = [
      stopWatchingSaves,
      watchState(store, (state) => selectRecords(state).task, restartTimer),
      watchState(store, (state) => selectRecords(state).contact, restartTimer),
      watchState(store, (state) => state.settings, restartTimer),
    ];
    const subscription = AppState.addEventListener('change', (status) => {
      // The time zone or the permission may have changed in the background, where timers do not run.
      if (status === 'active') restartTimer();
      else if (timer) scheduleReminders();
    });

    return () => {
      unsubscribers.forEach((unsubscribe) => unsubscribe());
      subscription.remove();
      if (timer) scheduleReminders();
    };
  }, [store, pushService, getCurrentTime, locale]);
}
