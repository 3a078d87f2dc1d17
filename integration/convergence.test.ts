import { array, constantFrom, integer, nat, record, sample } from 'fast-check';
import { beforeAll, describe, expect, it } from 'vitest';

import { RECORD_TYPES } from '@/lib/records/recordSet';

import { PHONE_COUNT, Simulation } from './support/Simulation';

const SCHEDULE_COUNT = Number(process.env.SYNC_SCHEDULE_COUNT ?? 15);
const STEP_TYPES = [
  ...Array(5).fill('editContact'),
  ...Array(5).fill('sync'),
  ...Array(2).fill('addNote'),
  ...Array(2).fill('answerSuggestion'),
  'addContact',
  'deleteRecord',
  'suggest',
  'syncAllAtOnce',
  'restart',
  'skewClock',
];

const stepArbitrary = record({
  type: constantFrom(...STEP_TYPES),
  phoneIndex: integer({ min: 0, max: PHONE_COUNT - 1 }),
  seed: nat(1000),
});
const schedules = sample(array(stepArbitrary, { minLength: 40, maxLength: 60 }), {
  seed: 2027,
  numRuns: SCHEDULE_COUNT,
  unbiased: true,
});

function listSortedRecords(phone) {
  return RECORD_TYPES.flatMap((type) => phone.getRecords()[type].listValues()).sort((first, second) =>
    first.id.localeCompare(second.id),
  );
}

function listTexts(holders) {
  return holders.map(({ text }) => text).sort();
}

describe.each(schedules.map((steps, index) => ({ steps, index })))('schedule $index', ({ steps }) => {
  const simulation = new Simulation();
  let records;

  beforeAll(async () => {
    await simulation.start();
    for (const step of steps) await simulation.runStep(step);
    await simulation.settle();
    records = simulation.phones[0].getRecords();
  }, 120_000);

  function listEditsOfLiveContacts() {
    return simulation.edits.filter(({ contactId }) => !simulation.deletedIds.has(contactId));
  }

  function findWinner({ contactId, field }) {
    return simulation.edits.find(({ value }) => value === records.contact.get(contactId)[field]);
  }

  /** The server clamps a time to its own clock, somewhere between the request and the response. */
  function getClampedTime({ changeId }, bound) {
    const arrival = simulation.network.arrivals.get(changeId);
    return Math.min(arrival.stampedAt, arrival[bound]);
  }

  it('leaves all phones with the same records', () => {
    const [expected, ...others] = simulation.phones.map(listSortedRecords);

    expect(others).toEqual([expected, expected]);
  });

  it('loses an edit only to a later edit of the same field or to a deletion', () => {
    const wronglyLostEdits = listEditsOfLiveContacts().filter((edit) => {
      const winner = findWinner(edit);
      return !winner || getClampedTime(winner, 'answeredAt') < getClampedTime(edit, 'sentAt');
    });

    expect(wronglyLostEdits).toEqual([]);
  });

  it('never keeps a value that a user saw and replaced', () => {
    const overruledEdits = listEditsOfLiveContacts().filter((edit) => findWinner(edit)?.value === edit.replacedValue);

    expect(overruledEdits).toEqual([]);
  });

  it('keeps each note that nobody deleted exactly once', () => {
    const { notes, deletedIds } = simulation;
    const expected = notes.filter(({ id, contactId }) => !deletedIds.has(id) && !deletedIds.has(contactId));

    expect(listTexts(records.note.listValues())).toEqual(listTexts(expected));
  });

  it('returns each rejected note as one draft', () => {
    const expected = simulation.notes.filter(({ changeId }) => simulation.network.arrivals.get(changeId).rejection);

    expect(listTexts(simulation.phones.flatMap((phone) => phone.getOutbox().drafts))).toEqual(listTexts(expected));
  });

  it('ends without anything that was deleted or dismissed', () => {
    const survivors = [
      ...[...simulation.deletedIds].filter((id) => records.contact.get(id) ?? records.note.get(id)),
      ...[...simulation.dismissedIds].filter(
        (id) => (records.introSuggestion.get(id)?.state ?? 'dismissed') !== 'dismissed',
      ),
    ];

    expect(survivors).toEqual([]);
  });

  it('never shows again what a phone has shown as deleted or dismissed', () => {
    expect(simulation.resurrections).toEqual([]);
  });
});
