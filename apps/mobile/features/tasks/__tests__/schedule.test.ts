import { buildTask } from '@/test/builders';

import { countDueTasks, getSnoozeEnd, getTaskSection, groupTasks } from '../model/schedule';
import { buildTaskUpdate } from '../model/taskOperations';

const NOW = new Date('2027-01-12T14:00:00+01:00');
const YESTERDAY = '2027-01-11T08:00:00.000Z';
const TOMORROW_START = '2027-01-12T23:00:00.000Z';

beforeEach(() => setTimeZone('Europe/Berlin'));

describe('sections and the bell', () => {
  it.each([
    ['2027-01-11T23:59:59.999+01:00', 'overdue', 1],
    ['2027-01-12T00:00:00.000+01:00', 'today', 1],
    ['2027-01-12T23:59:59.999+01:00', 'today', 1],
    ['2027-01-13T00:00:00.000+01:00', 'upcoming', 0],
    [null, 'upcoming', 0],
  ])('lists a task due at %s under %s and counts %i', (dueAt, expectedSection, expectedCount) => {
    const task = buildTask({ dueAt });

    expect(getTaskSection(task, NOW)).toBe(expectedSection);
    expect(countDueTasks([task], NOW)).toBe(expectedCount);
  });

  it('lists a task due on 24 June in Auckland under Today at 2027-06-23T20:00Z', () => {
    setTimeZone('Pacific/Auckland');
    const task = buildTask({ dueAt: '2027-06-24T17:00:00+12:00' });
    const now = new Date('2027-06-23T20:00Z');

    expect(getTaskSection(task, now)).toBe('today');
    expect(countDueTasks([task], now)).toBe(1);
  });

  it('does not count a done task', () => {
    expect(countDueTasks([buildTask({ dueAt: YESTERDAY, state: 'done' })], NOW)).toBe(0);
  });

  it('orders Upcoming by the time at which a task becomes due, with undated tasks last', () => {
    const tasks = [
      buildTask({ title: 'undated' }),
      buildTask({ title: 'next week', dueAt: '2027-01-19T08:00:00.000Z' }),
      buildTask({ title: 'snoozed', dueAt: YESTERDAY, snoozedUntil: TOMORROW_START }),
    ];

    expect(groupTasks(tasks, NOW).upcoming.map(({ title }) => title)).toEqual(['snoozed', 'next week', 'undated']);
  });
});

describe('snooze', () => {
  const snoozedTask = buildTask({ dueAt: YESTERDAY, snoozedUntil: TOMORROW_START });

  it('hides a task from the bell until tomorrow starts', () => {
    expect(countDueTasks([snoozedTask], new Date(Date.parse(TOMORROW_START) - 1))).toBe(0);
    expect(countDueTasks([snoozedTask], new Date(TOMORROW_START))).toBe(1);
  });

  it('ends at local midnight on a day with a clock change', () => {
    expect(getSnoozeEnd(new Date('2027-03-28T01:00:00+01:00'))).toBe('2027-03-28T22:00:00.000Z');
  });

  it('ends when the due date changes, and Undo restores both', () => {
    const dueAt = NOW.toISOString();

    const { operations, undoOperations } = buildTaskUpdate(snoozedTask, { title: snoozedTask.title, dueAt });

    expect(operations[0].fields).toEqual({ dueAt, snoozedUntil: null });
    expect(undoOperations[0].fields).toEqual({ dueAt: YESTERDAY, snoozedUntil: TOMORROW_START });
  });

  it('lasts when only the title changes', () => {
    const { operations } = buildTaskUpdate(snoozedTask, { title: 'Call back', dueAt: YESTERDAY });

    expect(operations[0].fields).toEqual({ title: 'Call back' });
  });
});
