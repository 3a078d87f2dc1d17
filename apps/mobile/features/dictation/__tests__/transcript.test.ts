import { appendTranscript } from '../model/transcript';

it.each([
  ['Hello', 'met Ida', 'Hello met Ida'],
  ['Hello ', 'met Ida', 'Hello met Ida'],
  ['Hello\n', 'met Ida', 'Hello\nmet Ida'],
  ['', 'met Ida', 'met Ida'],
  ['Hello', '', 'Hello'],
])('joins %j and %j as %j', (text, transcript, expected) => {
  expect(appendTranscript(text, transcript)).toBe(expected);
});
