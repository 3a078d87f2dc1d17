import { MAX_PENDING_REMINDERS } from '@/lib/device/pushService';
import { EMPTY_RECORD_SET } from '@/lib/records/recordSet';
import { RecordSetEditor } from '@/lib/records/RecordSetEditor';
import { buildContact, buildTask } from '@/test/builders';

import { buildReminders } from '../model/reminders';

const NOW = '2027-01-12T14:00:00+01:00';
const FRIDAY = '2027-01-15T08:00:00.000Z';
const LENA = buildContact({ name: 'Lena Kraus' });

function listReminders({ contacts = [LENA], tasks = [], settings = {}, now = NOW, locale = 'en' }) {
  const editor = new RecordSetEditor(EMPTY_RECORD_SET);
  for (const contact of contacts) editor.putRecord('contact', contact);
  for (const task of tasks) editor.putRecord('task', buildTask({ contactId: LENA.id, ...task }));
  const allSettings = { hasTaskReminders: true, hasBirthdayReminders: true, ...settings };
  return buildReminders(editor.build(), allSettings, new Date(now), locale);
}

function getBirthdayReminder(birthday, options = {}) {
  return listReminders({ contacts: [{ ...LENA, birthday }], ...options })[0];
}

function countByType(reminders, type) {
  return reminders.filter(({ target }) => target.type === type).length;
}

beforeEach(() => setTimeZone('Europe/Berlin'));

describe('tasks', () => {
  it('names the task and its person at the due time', () => {
    expect(listReminders({ tasks: [{ id: 'task-1', title: 'Send the deck', dueAt: FRIDAY }] })).toMatchObject([
      { title: 'Send the deck', body: 'Lena Kraus', triggerAt: new Date(FRIDAY), target: { taskId: 'task-1' } },
    ]);
  });

  it.each([
    ['done', { dueAt: FRIDAY, state: 'done' }],
    ['undated', { dueAt: null }],
    ['due earlier today', { dueAt: '2027-01-12T08:00:00.000Z' }],
    ['waiting for its contact', { dueAt: FRIDAY, contactId: 'missing' }],
  ])('skips a task that is %s', (_description, task) => {
    expect(listReminders({ tasks: [task] })).toEqual([]);
  });

  it.each([
    ['here', '2027-01-13T00:00:00+01:00'],
    ['in a time zone to the east', '2027-01-13T00:00:00+02:00'],
  ])('moves a task that was snoozed %s to the next morning', (_description, snoozedUntil) => {
    const [reminder] = listReminders({ tasks: [{ dueAt: '2027-01-12T17:00:00+01:00', snoozedUntil }] });

    expect(reminder.triggerAt).toEqual(new Date('2027-01-13T09:00:00+01:00'));
  });
});

describe('birthdays', () => {
  it.each([
    [NOW, '2027-02-28T09:00:00+01:00'],
    ['2027-03-01T12:00:00+01:00', '2028-02-29T09:00:00+01:00'],
  ])('at %s, reminds of 29 February at %s', (now, expectedTime) => {
    expect(getBirthdayReminder({ month: 2, day: 29 }, { now }).triggerAt).toEqual(new Date(expectedTime));
  });

  it('reminds of 1985-05-14 on the morning of 14 May in Los Angeles', () => {
    setTimeZone('America/Los_Angeles');

    expect(getBirthdayReminder({ year: 1985, month: 5, day: 14 }).triggerAt).toEqual(
      new Date('2027-05-14T09:00:00-07:00'),
    );
  });

  it('moves to next year once the morning has passed', () => {
    expect(getBirthdayReminder({ month: 1, day: 12 }).triggerAt).toEqual(new Date('2028-01-12T09:00:00+01:00'));
  });

  it('states the age in the given language', () => {
    expect(getBirthdayReminder({ year: 1985, month: 5, day: 14 }, { locale: 'de' })).toMatchObject({
      title: 'Lena Kraus hat heute Geburtstag',
      body: 'Wird 42. Ein guter Tag, um dich zu melden.',
    });
  });

  it('states no age without a year', () => {
    expect(getBirthdayReminder({ month: 5, day: 14 }).body).toBe('A good day to get in touch.');
  });
});

it.each([
  ['hasTaskReminders', 'contact'],
  ['hasBirthdayReminders', 'task'],
])('keeps only the other kind when %s is off', (settingName, expectedType) => {
  const contacts = [{ ...LENA, birthday: { month: 5, day: 14 } }];

  const reminders = listReminders({ contacts, tasks: [{ dueAt: FRIDAY }], settings: { [settingName]: false } });

  expect(reminders.map(({ target }) => target.type)).toEqual([expectedType]);
});

it.each([
  [1, 1],
  [100, MAX_PENDING_REMINDERS / 2],
])('with %i tasks and many earlier birthdays, keeps %i task reminders', (taskCount, expectedCount) => {
  const contacts = [LENA, ...Array.from({ length: 100 }, () => buildContact({ birthday: { month: 1, day: 13 } }))];

  const reminders = listReminders({ contacts, tasks: Array(taskCount).fill({ dueAt: FRIDAY }) });

  expect(countByType(reminders, 'task')).toBe(expectedCount);
  expect(reminders).toHaveLength(MAX_PENDING_REMINDERS);
});
