import { ShardedMap } from '@/lib/records/ShardedMap';
import { buildContact } from '@/test/builders';

import { matchPerson } from '../model/personMatch';

const LENA_KRAUS = buildContact({ name: 'Lena Kraus', emails: ['lena@kraus.example'] });
const LENA_VOGEL = buildContact({ name: 'Lena Vogel', phones: ['+49 341 5550142'] });
const SOREN = buildContact({ name: 'Søren Müller' });
const IDA = buildContact({ name: 'Ida' });

function matchIdentity(identity) {
  const editor = new ShardedMap().createEditor();
  for (const contact of [LENA_KRAUS, LENA_VOGEL, SOREN, IDA]) editor.set(contact.id, contact);
  return matchPerson(editor.build(), { name: '', phone: null, email: null, contactChoice: null, ...identity }, 'DE');
}

it.each([
  ['a name in another spelling', { name: 'soren MUELLER' }, SOREN],
  ['a first name alone', { name: 'Søren' }, SOREN],
  ['an email without a name', { email: 'Lena@Kraus.example' }, LENA_KRAUS],
  ['a shared first name with a phone number', { name: 'Lena', phone: '0341 555 0142' }, LENA_VOGEL],
])('selects the contact for %s', (_description, identity, expected) => {
  expect(matchIdentity(identity).contact).toBe(expected);
});

it('is ambiguous when the name and the email belong to different contacts', () => {
  expect(matchIdentity({ name: 'Søren', email: 'lena@kraus.example' }).isAmbiguous).toBe(true);
});

it('does not match another surname', () => {
  expect(matchIdentity({ name: 'Lena Roth' }).candidates).toEqual([]);
});

it('offers a contact with only the first name without selecting it', () => {
  expect(matchIdentity({ name: 'Ida Brandt' })).toMatchObject({
    contact: undefined,
    candidates: [IDA],
    isAmbiguous: false,
  });
});

it('falls back to a new contact when the chosen one was deleted', () => {
  expect(matchIdentity({ name: 'Lena', contactChoice: 'deleted' })).toMatchObject({
    contact: undefined,
    isAmbiguous: false,
  });
});
