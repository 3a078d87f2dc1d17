import { cardFormSchema, convertToFormValues } from '../model/cardForm';

function validateCard(fields) {
  return cardFormSchema.validateSync(convertToFormValues({ name: 'Mara', ...fields }));
}

it('turns empty optional fields into null', () => {
  expect(validateCard({})).toEqual({
    name: 'Mara',
    role: null,
    company: null,
    phone: null,
    email: null,
    website: null,
  });
});

it.each([
  ['northlight.example', 'https://northlight.example'],
  [' www.müller.de/team?page=1 ', 'https://www.müller.de/team?page=1'],
  ['Http://Northlight.example', 'http://Northlight.example'],
])('accepts the website %j', (website, expectedUrl) => {
  expect(validateCard({ website }).website).toBe(expectedUrl);
});

it.each(['northlight', 'north light.example', 'javascript:alert(1)', 'ftp://files.example', 'mara@example.com'])(
  'refuses the website %j',
  (website) => {
    expect(() => validateCard({ website })).toThrow('Enter a web address like example.com.');
  },
);

it('counts the added scheme toward the length limit', () => {
  expect(() => validateCard({ website: 'example.com/'.padEnd(300, 'a') })).toThrow('Use at most 300 characters.');
});
