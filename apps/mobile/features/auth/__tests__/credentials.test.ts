import { extractCode, signInSchema } from '../model/credentials';

it.each(['123456', '123 456', ' Code: 123-456\n', '１２３４５６', '1234567'])('reads the code from %j', (text) => {
  expect(extractCode(text)).toBe('123456');
});

it.each([' Mara@Example.com ', 'mara @ example.com', 'mara@example.com\n'])('normalizes the address %j', (email) => {
  expect(signInSchema.validateSync({ email })).toEqual({ email: 'mara@example.com' });
});

it.each(['', '  ', 'mara', 'mara@example', 'mara@example.com,ida@example.com'])('refuses the address %j', (email) => {
  expect(() => signInSchema.validateSync({ email })).toThrow('Enter an email address like name@example.com.');
});
