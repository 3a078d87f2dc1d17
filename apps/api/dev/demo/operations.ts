import { addDays, setHours, startOfDay, subHours, subMinutes } from 'date-fns';

import { hashToken } from '../../src/core/tokens';
import type { Operation } from '../../src/modules/sync/schemas';
import { DEMO_IMAGE_CONTACT_NAME, DEMO_MESSAGES, DEMO_PEOPLE, DEMO_SUGGESTIONS, DEMO_TASKS } from './content';

/** A stable UUID: seeding twice creates nothing twice, and avatar tints, which depend on the id, never vary. */
function deriveId(...labels: (string | number)[]): string {
  return hashToken(labels.join()).replace(/^(.{8})(.{4}).(.{3}).(.{3})(.{12}).*/, '$1-$2-4$3-8$4-$5');
}

export const DEMO_IMAGE = { contactId: deriveId(DEMO_IMAGE_CONTACT_NAME), fileName: `${deriveId('image')}.jpg` };

function buildPersonOperations({ contact, notes, needs }: (typeof DEMO_PEOPLE)[number], now: Date): Operation[] {
  const contactId = deriveId(contact.name);
  const noteAges = notes.map((note) => note.ageHours);
  const getPastTime = (ageHours: number): string => subHours(now, ageHours).toISOString();

  return [
    {
      action: 'create',
      type: 'contact',
      id: contactId,
      fields: {
        company: null,
        role: null,
        phones: [],
        emails: [],
        homeCity: null,
        familyLocation: null,
        birthday: null,
        cardImagePath: contactId === DEMO_IMAGE.contactId ? DEMO_IMAGE.fileName : null,
        source: 'capture',
        deviceContactId: null,
        createdAt: getPastTime(Math.max(...noteAges)),
        ...contact,
      },
    },
    ...notes.map(({ text, ageHours }, index): Operation => ({
      action: 'create',
      type: 'note',
      id: deriveId(contact.name, 'note', index),
      fields: { contactId, text, createdAt: getPastTime(ageHours) },
    })),
    ...needs.map((need): Operation => ({
      action: 'create',
      type: 'need',
      id: deriveId(contact.name, need.kind),
      fields: {
        ...need,
        contactId,
        noteId: deriveId(contact.name, 'note', 0),
        active: true,
        createdAt: getPastTime(Math.min(...noteAges)),
      },
    })),
  ];
}

function buildSuggestionOperation({ seekerName, providerName, score }: (typeof DEMO_SUGGESTIONS)[number]): Operation {
  const [firstContactId = '', secondContactId = ''] = [deriveId(seekerName), deriveId(providerName)].sort();
  const needIds = { seekNeedId: deriveId(seekerName, 'seek'), offerNeedId: deriveId(providerName, 'offer') };
  return {
    action: 'create',
    type: 'introSuggestion',
    id: `${firstContactId}_${secondContactId}`,
    fields: { firstContactId, secondContactId, ...needIds, score, state: 'new', laterUntil: null },
  };
}

function buildTaskOperation({ name, kind, title, dueInDays }: (typeof DEMO_TASKS)[number], now: Date): Operation {
  const dueAt = dueInDays === null ? null : addDays(setHours(startOfDay(now), 12), dueInDays).toISOString();
  return {
    action: 'create',
    type: 'task',
    id: deriveId(name, title),
    fields: {
      contactId: deriveId(name),
      kind,
      title,
      dueAt,
      state: 'open',
      snoozedUntil: null,
      createdAt: now.toISOString(),
    },
  };
}

function buildMessageOperation(message: (typeof DEMO_MESSAGES)[number], index: number, now: Date): Operation {
  const results = message.results?.map(({ name, quotedRecord, ...result }) => ({
    ...result,
    contactId: deriveId(name),
    sentenceId: quotedRecord === 'note' ? deriveId(name, 'note', 0) : deriveId(name, quotedRecord),
  }));
  const createdAt = subMinutes(now, DEMO_MESSAGES.length - index).toISOString();
  return {
    action: 'create',
    type: 'message',
    id: deriveId('message', index),
    fields: { ...message, results: results ?? null, createdAt },
  };
}

export function buildDemoOperations(now: Date): Operation[] {
  return [
    ...DEMO_PEOPLE.flatMap((person) => buildPersonOperations(person, now)),
    ...DEMO_SUGGESTIONS.map(buildSuggestionOperation),
    ...DEMO_TASKS.map((task) => buildTaskOperation(task, now)),
    ...DEMO_MESSAGES.map((message, index) => buildMessageOperation(message, index, now)),
  ];
}
