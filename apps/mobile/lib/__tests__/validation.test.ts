import { optionalEmail, optionalLine, optionalPhone, requireLine, requireText } from '../validation';

it('joins a pasted line break in a single-line field', () => {
  expect(requireLine().validateSync('  Lena \r\n Kraus ')).toBe('Lena Kraus');
});

it('keeps line breaks and emoji in a text', () => {
  expect(requireText().validateSync('Met Lena 👋\nCall her')).toBe('Met Lena 👋\nCall her');
});

it('drops characters that the server cannot store', () => {
  expect(requireText().validateSync('Le\0na\uD83D')).toBe('Lena');
});

it('turns a blank optional field into null', () => {
  expect(optionalLine.validateSync('  ')).toBeNull();
});

it('names the limit that a text exceeds', () => {
  expect(() => requireText().validateSync('a'.repeat(10_001))).toThrow('Use at most 10,000 characters.');
});

it.each(['lena', 'lena@kraus', 'lena@kraus.example, ida@brandt.example'])('refuses the email address %s', (email) => {
  expect(optionalEmail.isValidSync(email)).toBe(false);
});

it.each(['+49 (0)341 555-0142', '0341/5550142 ext. 12'])('accepts the phone number %s', (phone) => {
  expect(optionalPhone.validateSync(phone)).toBe(phone);
});
