import { notificationAsync, NotificationFeedbackType, selectionAsync } from 'expo-haptics';

/** After a save or a completed task. */
export function playSuccessHaptic(): void {
  void notificationAsync(NotificationFeedbackType.Success);
}

/** For each step while scrubbing. */
export function playSelectionHaptic(): void {
  void selectionAsync();
}
