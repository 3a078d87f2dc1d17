import { randomUUID } from 'node:crypto';

import { applyChanges } from '@/lib/records/applyChanges';
import { EMPTY_RECORD_SET } from '@/lib/records/recordSet';
import { deriveTopic } from '@/lib/search/topics';
import { buildContact, buildCreateOperation, buildNeed } from '@/test/builders';

import { buildCaptureValues, captureSchema, EMPTY_EXTRACTION } from '../model/captureForm';
import { buildCaptureOperations } from '../model/captureOperations';
import { findBlockingField } from '../model/contactEdits';

const DRAFT = { text: 'Met Lena, tax advisor', capturedAt: '2027-01-04T09:00:00.000Z' };
const LENA = buildContact({ name: 'Lena Kraus', role: 'Tax advisor', phones: ['+49 341 5550142'] });
const OFFER = { kind: 'offer', sentence: 'tax advisor' };

function buildValues(edits) {
  return captureSchema.validateSync({ ...buildCaptureValues(EMPTY_EXTRACTION), name: 'Lena', ...edits });
}

function listOperations(type, edits, { contact, needs = [], topics } = {}) {
  const stored = needs.map((need) => buildCreateOperation('need', need));
  const records = applyChanges(EMPTY_RECORD_SET, [{ id: 'seed', updatedAt: DRAFT.capturedAt, operations: stored }]);
  const capture = { draft: DRAFT, values: buildValues(edits), topics, contact, records };
  const { operations } = buildCaptureOperations({ ...capture, regionCode: 'DE', generateId: randomUUID });
  return operations.filter((operation) => operation.type === type);
}

describe('the contact', () => {
  it('is not updated by values that it already has in another spelling', () => {
    const edits = { name: 'lena', role: 'tax advisor', phone: '0341 555 0142' };

    expect(listOperations('contact', edits, { contact: LENA })).toEqual([]);
  });

  it('is updated with only the changed fields', () => {
    const [update] = listOperations('contact', { homeCity: 'Leipzig', role: '' }, { contact: LENA });

    expect(update.fields).toEqual({ homeCity: 'Leipzig' });
  });

  it('takes a fuller name', () => {
    const [update] = listOperations('contact', { name: 'Lena Kraus' }, { contact: buildContact({ name: 'Lena' }) });

    expect(update.fields).toEqual({ name: 'Lena Kraus' });
  });

  it('blocks a phone number beyond the limit', () => {
    const contact = buildContact({ phones: Array.from({ length: 50 }, (_value, index) => `030 1000${index}`) });

    expect(findBlockingField({ contact }, buildValues({ phone: '040 123456' }))).toBe('phone');
  });
});

describe('a need', () => {
  it('is not created when the contact has its sentence', () => {
    const needs = [buildNeed({ contactId: LENA.id, sentence: 'Tax  advisor.' })];

    expect(listOperations('need', { needs: [OFFER] }, { contact: LENA, needs })).toEqual([]);
  });

  it('is created when the contact has its sentence as the other kind', () => {
    const needs = [buildNeed({ contactId: LENA.id, kind: 'seek', sentence: 'tax advisor' })];

    expect(listOperations('need', { needs: [OFFER] }, { contact: LENA, needs })).toHaveLength(1);
  });

  it('is reactivated when it was resolved', () => {
    const need = buildNeed({ contactId: LENA.id, active: false });

    expect(listOperations('need', { needs: [OFFER] }, { contact: LENA, needs: [need] })).toEqual([
      { action: 'update', type: 'need', id: need.id, fields: { active: true } },
    ]);
  });

  it('is created once when it is listed twice', () => {
    expect(listOperations('need', { needs: [OFFER, OFFER] })).toHaveLength(1);
  });

  it('is skipped when it is blank', () => {
    expect(listOperations('need', { needs: [{ kind: 'seek', sentence: '  ' }] })).toEqual([]);
  });

  it('takes the extracted topic', () => {
    const topics = [{ sentence: 'Tax advisor', topic: 'payroll' }];

    expect(listOperations('need', { needs: [OFFER] }, { topics })[0].fields.topic).toBe('payroll');
  });

  it('gets a derived topic once its sentence is edited', () => {
    const topics = [{ sentence: 'tax advisor', topic: 'payroll' }];

    const [need] = listOperations('need', { needs: [{ kind: 'offer', sentence: 'teaches piano' }] }, { topics });

    expect(need.fields.topic).toBe(deriveTopic('teaches piano', 'offer'));
  });
});

it('refuses more than 100 needs', () => {
  expect(() => buildValues({ needs: Array(101).fill(OFFER) })).toThrow('at most 100');
});

it('dates the note at the capture', () => {
  expect(listOperations('note', {})[0].fields).toMatchObject({ text: DRAFT.text, createdAt: DRAFT.capturedAt });
});

it('keeps the extracted due day in the phone’s time zone', () => {
  const task = { kind: 'call', title: 'Call Lena', dueAt: '2027-06-24' };

  const values = buildCaptureValues({ ...EMPTY_EXTRACTION, task });

  expect(new Date(values.task.dueAt).toDateString()).toBe('Thu Jun 24 2027');
});

it('prefers the known contact to an extracted name', () => {
  const values = buildCaptureValues({ ...EMPTY_EXTRACTION, person: { name: 'Ben' } }, LENA);

  expect(values).toMatchObject({ name: 'Lena Kraus', contactChoice: LENA.id });
});

it.each([
  ['tax advisor', 'Tax advisor'],
  ['iOS developer', 'iOS developer'],
])('shows the role %s as %s', (role, expected) => {
  expect(buildCaptureValues({ ...EMPTY_EXTRACTION, person: { name: null, role } }).role).toBe(expected);
});
