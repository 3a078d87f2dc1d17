import { randomUUID } from 'node:crypto';

import { act, screen, waitFor } from 'expo-router/testing-library';

import {
  expectServerRecords,
  LENA,
  pressButton,
  replaceText,
  waitForUndoPeriodEnd,
} from '@/features/contacts/__tests__/contactScreens';
import { renderApp } from '@/test/renderApp';

import { getDueTimestamp, renderWithTasks } from './taskScreens';

function renderWithDueTask(options = {}) {
  return renderWithTasks([{ title: 'Send the deck', dueAt: getDueTimestamp(0) }], options);
}

async function chooseAction(user, name) {
  await pressButton(user, 'Actions for Send the deck');
  await pressButton(user, name);
}

async function pressCheckbox(user) {
  await user.press(await screen.findByRole('checkbox', { name: 'Done: Send the deck' }));
}

describe('the list', () => {
  it('groups open tasks and names their person', async () => {
    await renderWithTasks([
      { title: 'Undated' },
      { title: 'Due today', dueAt: getDueTimestamp(0) },
      { title: 'Due yesterday', dueAt: getDueTimestamp(-1) },
      { title: 'Completed', dueAt: getDueTimestamp(0), state: 'done' },
    ]);

    expect(await screen.findByText('Lena Kraus · Yesterday')).toBeOnTheScreen();
    expect(screen.getByText('Lena Kraus · No date')).toBeOnTheScreen();
    expect(screen.getAllByRole('heading', { name: /Overdue|Today|Upcoming/ })).toHaveLength(3);
    expect(screen.queryByText('Completed')).toBeNull();
  });

  it('completes only one task on a double tap', async () => {
    const { user } = await renderWithTasks([
      { title: 'Send the deck', dueAt: getDueTimestamp(0) },
      { title: 'Call back', dueAt: getDueTimestamp(1) },
    ]);

    await pressCheckbox(user);
    await user.press(screen.getByRole('checkbox', { name: 'Done: Call back' }));

    expect(screen.getByText('Call back')).toBeOnTheScreen();
  });

  it('asks for a person first when there are no contacts', async () => {
    const { user } = await renderApp({ path: '/tasks' });

    await pressButton(user, 'Add a person');

    expect(screen).toHavePathname('/contact/new');
  });

  it('leads to the person', async () => {
    const { user } = await renderWithDueTask();

    await chooseAction(user, 'Go to Lena Kraus');

    await waitFor(() => expect(screen).toHavePathname(`/contact/${LENA.id}`));
  });

  it('says that a linked task is gone', async () => {
    await renderWithDueTask({ path: `/tasks?taskId=${randomUUID()}` });

    expect(await screen.findByText('That task has been deleted.')).toBeOnTheScreen();
  });
});

describe('actions', () => {
  it('reopens a completed task on Undo', async () => {
    const app = await renderWithDueTask();
    await pressCheckbox(app.user);
    await expectServerRecords(app, 'task', [{ state: 'done' }]);

    await pressButton(app.user, 'Undo');

    await expectServerRecords(app, 'task', [{ state: 'open' }]);
  });

  it('lists a snoozed task under Upcoming and says when it returns', async () => {
    const { user } = await renderWithDueTask();

    await chooseAction(user, 'Snooze until tomorrow');

    expect(await screen.findByText('Lena Kraus · Back tomorrow')).toBeOnTheScreen();
    expect(screen.getByRole('heading', { name: 'Upcoming' })).toBeOnTheScreen();
  });

  it('deletes a task on the server when the Undo period ends', async () => {
    const app = await renderWithDueTask();
    await chooseAction(app.user, 'Delete');
    await screen.findByText('Nothing to do');

    await waitForUndoPeriodEnd();

    await expectServerRecords(app, 'task', []);
  });

  it('keeps a deleted task after Undo', async () => {
    const app = await renderWithDueTask();
    await chooseAction(app.user, 'Delete');

    await pressButton(app.user, 'Undo');
    await waitForUndoPeriodEnd();

    expect(screen.getByText('Send the deck')).toBeOnTheScreen();
    expect(app.listServerRecords('task')).toHaveLength(1);
  });

  it('keeps a done task on the contact, where it can be reopened', async () => {
    const app = await renderWithTasks([{ title: 'Send the deck', state: 'done' }], { path: `/contact/${LENA.id}` });

    await pressCheckbox(app.user);

    await expectServerRecords(app, 'task', [{ state: 'open' }]);
  });
});

describe('the sheet', () => {
  async function openNewTask() {
    const app = await renderWithTasks([]);
    await pressButton(app.user, 'Add task');
    await pressButton(app.user, /Lena Kraus/);
    await screen.findByLabelText('What to do');
    return app;
  }

  it('names a task after its kind and person when the title is empty', async () => {
    const app = await openNewTask();

    await app.user.press(screen.getByRole('radio', { name: 'Call' }));
    await pressButton(app.user, 'Save');

    await expectServerRecords(app, 'task', [
      { contactId: LENA.id, kind: 'call', title: 'Call Lena', dueAt: getDueTimestamp(0) },
    ]);
  });

  it('requires a title for the kind Other', async () => {
    const { user } = await openNewTask();

    await user.press(screen.getByRole('radio', { name: 'Other' }));
    await pressButton(user, 'Save');

    expect(await screen.findByRole('alert')).toHaveTextContent('Say what you want to do.');
  });

  it('keeps the title when the save fails', async () => {
    const { user, controls } = await openNewTask();
    await replaceText(user, 'What to do', 'Ask about Graz');
    controls.isStorageWriteFailing = true;

    await pressButton(user, 'Save');

    expect(await screen.findByText(/couldn’t be saved/)).toBeOnTheScreen();
    expect(screen.getByDisplayValue('Ask about Graz')).toBeOnTheScreen();
  });

  it('asks before discarding a title', async () => {
    const { user } = await openNewTask();
    await replaceText(user, 'What to do', 'Ask about Graz');

    await pressButton(user, 'Cancel');

    expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
  });

  it('saves a pasted title as one line', async () => {
    const app = await renderWithDueTask();
    await pressButton(app.user, /^Send the deck/);

    await replaceText(app.user, 'What to do', ' Send the\nnew deck ');
    await pressButton(app.user, 'Save');

    await expectServerRecords(app, 'task', [{ title: 'Send the new deck' }]);
  });
});

describe('the bell', () => {
  it('counts a task due tomorrow from midnight', async () => {
    await renderWithTasks([{ dueAt: getDueTimestamp(1) }], { path: '/' });
    await screen.findByRole('button', { name: 'Tasks, 0 due' });

    jest.setSystemTime(new Date().setHours(23, 59, 59, 999));
    await act(() => jest.advanceTimersByTimeAsync(60_000));

    expect(screen.getByRole('button', { name: 'Tasks, 1 due' })).toBeOnTheScreen();
  });
});
