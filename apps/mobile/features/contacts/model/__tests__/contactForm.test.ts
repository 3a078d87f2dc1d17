import { EMPTY_CONTACT_DETAILS } from '../contactFields';
import { contactFormSchema, convertQueryToDetails, convertToDetails, convertToFormValues } from '../contactForm';

function submitDetails(details) {
  const values = convertToFormValues({ ...EMPTY_CONTACT_DETAILS, name: 'Lena', ...details });
  return convertToDetails(contactFormSchema.validateSync(values));
}

it('turns blank fields into null and empty lists', () => {
  expect(submitDetails({ role: '  ', phones: [' '] })).toEqual({ ...EMPTY_CONTACT_DETAILS, name: 'Lena' });
});

it('stores a repeated email once', () => {
  expect(submitDetails({ emails: ['a@b.example', ' a@b.example'] }).emails).toEqual(['a@b.example']);
});

it('stores 29 February without a year unchanged', () => {
  expect(submitDetails({ birthday: { month: 2, day: 29 } }).birthday).toEqual({ month: 2, day: 29 });
});

it.each([1899, 2099])('refuses the birth year %d', (year) => {
  expect(() => submitDetails({ birthday: { month: 1, day: 1, year } })).toThrow('between 1900 and today');
});

it('names the length limit', () => {
  expect(() => submitDetails({ company: 'x'.repeat(301) })).toThrow('at most 300 characters');
});

it.each([
  ['ida brandt', { name: 'Ida Brandt' }],
  ['Anders van Dijk', { name: 'Anders van Dijk' }],
  ['ida@brandt.example', { name: '', emails: ['ida@brandt.example'] }],
  ['+49 30 123456', { name: '', phones: ['+49 30 123456'] }],
])('prefills the form from the query %s', (query, expectedDetails) => {
  expect(convertQueryToDetails(query)).toMatchObject(expectedDetails);
});
