import * as Notifications from 'expo-notifications';

import { createNativePushService } from '../nativePushService';

let mockState;

jest.mock('expo-notifications', () => ({
  AndroidImportance: { DEFAULT: 5 },
  SchedulableTriggerInputTypes: { DATE: 'date' },
  setNotificationHandler: jest.fn(),
  setNotificationChannelAsync: async (_id, channel) => (mockState.channelName = channel.name),
  getPermissionsAsync: async () => mockState.permission,
  requestPermissionsAsync: async () => ({ granted: mockState.channelName !== undefined, canAskAgain: true }),
  scheduleNotificationAsync: async (request) => mockState.pending.push(request),
  cancelAllScheduledNotificationsAsync: async () => (mockState.pending = []),
  dismissAllNotificationsAsync: jest.fn(),
  getLastNotificationResponse: () => mockState.lastResponse,
  clearLastNotificationResponse: () => (mockState.lastResponse = null),
  addNotificationResponseReceivedListener: jest.fn(() => ({ remove: jest.fn() })),
}));

const HOUR_MS = 3_600_000;
const target = { type: 'task', taskId: 'task-1' };
const pushService = createNativePushService();

beforeEach(() => {
  mockState = { permission: { granted: true }, pending: [], lastResponse: null };
});

const buildReminder = (hours) => ({
  id: String(hours),
  title: 'Call',
  body: 'Ida',
  target,
  triggerAt: new Date(Date.now() + hours * HOUR_MS),
});
const getPendingIds = () => mockState.pending.map((request) => request.identifier);

it.each([
  [{ granted: true, canAskAgain: true }, 'granted'],
  [{ granted: false, status: 'denied', canAskAgain: true }, 'undetermined'],
  [{ granted: false, status: 'denied', canAskAgain: false }, 'denied'],
])('maps the permission %j to %s', async (permission, expected) => {
  mockState.permission = permission;

  expect(await pushService.getPermission()).toBe(expected);
});

it('creates the channel before it requests permission', async () => {
  expect(await pushService.register('Reminders')).toBe('granted');
});

it('schedules the nearest 64 reminders', async () => {
  await pushService.scheduleReminders(Array.from({ length: 100 }, (_value, index) => buildReminder(100 - index)));

  expect(getPendingIds()).toEqual(Array.from({ length: 64 }, (_value, index) => String(index + 1)));
});

it('skips a reminder in the past', async () => {
  await pushService.scheduleReminders([buildReminder(-1), buildReminder(1)]);

  expect(getPendingIds()).toEqual(['1']);
});

it('schedules nothing without permission', async () => {
  mockState.permission = { granted: false };

  await pushService.scheduleReminders([buildReminder(1)]);

  expect(getPendingIds()).toEqual([]);
});

it('keeps only the later of two concurrent schedules', async () => {
  await Promise.all([
    pushService.scheduleReminders([buildReminder(1), buildReminder(2)]),
    pushService.scheduleReminders([buildReminder(3)]),
  ]);

  expect(getPendingIds()).toEqual(['3']);
});

it('clears pending and delivered reminders', async () => {
  await pushService.scheduleReminders([buildReminder(1)]);

  await pushService.clearReminders();

  expect(getPendingIds()).toEqual([]);
  expect(Notifications.dismissAllNotificationsAsync).toHaveBeenCalled();
});

it('reports the target of a tapped reminder', async () => {
  const handleMessage = jest.fn();
  await pushService.scheduleReminders([buildReminder(1)]);
  pushService.onMessage(handleMessage);

  Notifications.addNotificationResponseReceivedListener.mock.lastCall[0]({
    notification: { request: mockState.pending[0] },
  });

  expect(handleMessage).toHaveBeenCalledWith(target);
});

it('reports the tap that launched the app once', () => {
  const handleMessage = jest.fn();
  const data = { type: 'contact', contactId: 'contact-1' };
  mockState.lastResponse = { notification: { request: { content: { data } } } };

  pushService.onMessage(handleMessage)();
  pushService.onMessage(handleMessage);

  expect(handleMessage.mock.calls).toEqual([[data]]);
});
