import { randomUUID } from 'node:crypto';

import { act, screen, waitFor } from 'expo-router/testing-library';
import { AppState } from 'react-native';

import { LENA, pressButton } from '@/features/contacts/__tests__/contactScreens';
import { getDueTimestamp, renderWithTasks } from '@/features/tasks/__tests__/taskScreens';

const TASK = { id: randomUUID(), title: 'Send the deck', dueAt: getDueTimestamp(2) };
const CONTACT_PATH = `/contact/${LENA.id}`;

async function waitForDebounce() {
  await act(() => jest.advanceTimersByTimeAsync(2000));
}

function listScheduledTitles({ log }) {
  return log.scheduledReminders.map(({ title }) => title);
}

function emitAppState(status) {
  const listeners = jest.mocked(AppState.addEventListener).mock.calls.filter(([type]) => type === 'change');
  return act(async () => listeners.forEach(([, handleChange]) => handleChange(status)));
}

beforeEach(() => jest.mocked(AppState.addEventListener).mockClear());

describe('scheduling', () => {
  async function renderScheduledApp() {
    const app = await renderWithTasks([TASK], { contactFields: { birthday: { month: 5, day: 14 } } });
    await screen.findByText(TASK.title);
    await waitForDebounce();
    return app;
  }

  it('schedules tasks and birthdays at launch', async () => {
    const { controls } = await renderScheduledApp();

    expect(listScheduledTitles(controls)).toEqual(['Send the deck', 'Lena Kraus’s birthday is today']);
  });

  it('cancels the reminder of a completed task even when the app leaves the foreground at once', async () => {
    const { user, controls } = await renderScheduledApp();

    await user.press(screen.getByRole('checkbox', { name: 'Done: Send the deck' }));
    await emitAppState('background');

    expect(listScheduledTitles(controls)).toEqual(['Lena Kraus’s birthday is today']);
  });

  it('schedules again on foreground', async () => {
    const { controls } = await renderScheduledApp();
    controls.log.scheduledReminders = [];

    await emitAppState('active');
    await waitForDebounce();

    expect(controls.log.scheduledReminders).toHaveLength(2);
  });
});

describe('permission', () => {
  it.each([
    ['Tomorrow', 'granted'],
    ['No date', 'undetermined'],
  ])('after saving a task with the date %s, is %s', async (dateLabel, expectedPermission) => {
    const { user, controls } = await renderWithTasks([], { path: CONTACT_PATH });
    await pressButton(user, 'Add task');

    await user.press(await screen.findByRole('radio', { name: dateLabel }));
    await pressButton(user, 'Save');
    await screen.findByText('Task added');

    expect(controls.notificationPermission).toBe(expectedPermission);
  });

  it('is not requested for synced tasks', async () => {
    const { controls } = await renderWithTasks([TASK]);
    await screen.findByText(TASK.title);

    await waitForDebounce();

    expect(controls.notificationPermission).toBe('undetermined');
  });
});

describe('a tap', () => {
  it('opens the task when it launched the app', async () => {
    await renderWithTasks([TASK], {
      path: '/',
      async prepare({ pushService }) {
        pushService.onMessage = (handleMessage) => {
          handleMessage({ type: 'task', taskId: TASK.id });
          return () => {};
        };
      },
    });

    expect(await screen.findByDisplayValue(TASK.title)).toBeOnTheScreen();
  });

  it('opens the person of a birthday', async () => {
    const { controls } = await renderWithTasks([TASK]);
    await screen.findByText(TASK.title);

    await act(async () => controls.emitReminderTap({ type: 'contact', contactId: LENA.id }));

    expect(screen).toHavePathname(CONTACT_PATH);
  });

  it('waits until an open sheet has closed', async () => {
    const { user, controls } = await renderWithTasks([TASK], { path: CONTACT_PATH });
    await pressButton(user, 'Add task');
    await act(async () => controls.emitReminderTap({ type: 'task', taskId: TASK.id }));
    expect(screen).toHavePathname(CONTACT_PATH);

    await pressButton(user, 'Cancel');

    await waitFor(() => expect(screen).toHavePathname('/tasks'));
  });
});
