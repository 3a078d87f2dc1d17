import { randomUUID } from 'node:crypto';

import { buildContact } from '@/test/builders';

import { planImport } from '../planImport';
import { buildEntry } from './buildEntry';

const PHONE = '+49 228 555 0117';
const OTHER_PHONE = '+49 30 555 0999';
const EMAIL = 'ida@brandt.example';

async function planOperations(entries, contacts = []) {
  const options = { regionCode: 'DE', now: new Date('2027-01-10T12:00:00Z'), generateId: randomUUID };
  const plan = await planImport(entries.map(buildEntry), contacts.map(buildContact), options);
  return plan.flatMap(({ operations }) => operations);
}

it('copies every detail of a new person', async () => {
  const details = {
    company: 'Brandt AG',
    role: 'CEO',
    phones: [PHONE],
    emails: [EMAIL],
    birthday: { month: 5, day: 14 },
  };

  expect(await planOperations([{ id: 'phone-a/7', city: 'Bonn', ...details }])).toMatchObject([
    {
      action: 'create',
      fields: { ...details, name: 'Ida Brandt', homeCity: 'Bonn', source: 'import', deviceContactId: 'phone-a/7' },
    },
  ]);
});

it('updates only what the entry adds, and blanks nothing', async () => {
  const contact = { name: 'Ida Brandt', role: 'CEO', phones: [PHONE], deviceContactId: 'phone-a/7' };

  const [operation] = await planOperations([{ id: 'phone-a/7', city: 'Bonn', phones: [OTHER_PHONE] }], [contact]);

  expect(operation.fields).toEqual({ homeCity: 'Bonn', phones: [PHONE, OTHER_PHONE] });
});

it('plans no operation for an unchanged person', async () => {
  expect(await planOperations([{ id: '7' }], [{ name: 'Ida Brandt', deviceContactId: '7' }])).toEqual([]);
});

it('keeps a real name when the entry is listed under its phone', async () => {
  const entry = { id: '7', name: PHONE, phones: [PHONE] };

  const [operation] = await planOperations([entry], [{ name: 'Ida Brandt', phones: [PHONE] }]);

  expect(operation.fields).toEqual({ deviceContactId: '7' });
});

it('combines duplicates within the selection', async () => {
  const entries = [
    { phones: [PHONE] },
    { phones: ['0228 5550117'], emails: [EMAIL] },
    { name: 'Ida', emails: [EMAIL] },
  ];

  expect(await planOperations(entries)).toMatchObject([
    { action: 'create', fields: { name: 'Ida Brandt', phones: [PHONE], emails: [EMAIL] } },
  ]);
});

it('keeps namesakes within the selection apart', async () => {
  expect(await planOperations([{ phones: [PHONE] }, { phones: [OTHER_PHONE] }])).toHaveLength(2);
});

it.each([
  ['the same name and nothing that conflicts', { phones: [PHONE] }, { name: 'ida brandt' }],
  ['another spelling of the phone', { phones: [PHONE] }, { name: 'Ida', phones: ['0228/5550117'] }],
  ['the same email and a former surname', { emails: [EMAIL] }, { name: 'Ida Roth', emails: [EMAIL] }],
])('updates a contact with %s', async (_description, entry, contact) => {
  expect(await planOperations([entry], [contact])).toMatchObject([{ action: 'update' }]);
});

it.each([
  ['the same name and another phone', { phones: [PHONE] }, { name: 'Ida Brandt', phones: [OTHER_PHONE] }],
  ['the same name and another email', { emails: [EMAIL] }, { name: 'Ida Brandt', emails: ['ib@other.example'] }],
  ['the same name and another company', { company: 'Kumo' }, { name: 'Ida Brandt', company: 'Veldwerk' }],
  ['only the same first name', { name: 'Ida', phones: [PHONE] }, { name: 'Ida' }],
  ['a shared landline', { phones: [PHONE] }, { name: 'Jan Brandt', phones: [PHONE] }],
  ['a shared mailbox', { emails: [EMAIL] }, { name: 'Jan Brandt', emails: [EMAIL] }],
])('does not merge into a contact with %s', async (_description, entry, contact) => {
  expect(await planOperations([entry], [contact])).toMatchObject([{ action: 'create' }]);
});

it('does not choose between two contacts with the same name', async () => {
  const contacts = [{ name: 'Ida Brandt' }, { name: 'Ida Brandt' }];

  expect(await planOperations([{ phones: [PHONE] }], contacts)).toMatchObject([{ action: 'create' }]);
});
