import { NO_CHILDREN } from '@/lib/records/recordSet';
import { buildContact, buildNeed, buildNote } from '@/test/builders';

import { findSearchExcerpt } from '../searchExcerpt';

const CONTACT = buildContact({ name: 'Lena Kraus', homeCity: 'Köln' });

function findExcerpt(query, children = {}) {
  return findSearchExcerpt(CONTACT, { ...NO_CHILDREN, ...children }, query);
}

function listHighlightedWords({ text, ranges }) {
  return ranges.map(({ start, end }) => text.slice(start, end));
}

it('has no excerpt when the name holds the whole query', () => {
  expect(findExcerpt('lena kra', { note: [buildNote({ text: 'Met Lena Kraus' })] })).toBeNull();
});

it('highlights a word that is spelled without its umlaut', () => {
  expect(listHighlightedWords(findExcerpt('koeln'))).toEqual(['Köln']);
});

it('highlights only the words that the name lacks', () => {
  const excerpt = findExcerpt('lena sail', { note: [buildNote({ text: 'Lena loves sailing' })] });

  expect(listHighlightedWords(excerpt)).toEqual(['sailing']);
});

it('prefers a need to the note that it came from', () => {
  const children = { need: [buildNeed({ sentence: 'tax advisor' })], note: [buildNote({ text: 'A tax advisor' })] };

  expect(findExcerpt('tax', children).kind).toBe('offer');
});

it('starts shortly before a match deep in a long note', () => {
  const text = `${'We talked for hours. '.repeat(50)}She keeps bees.`;

  expect(findExcerpt('bees', { note: [buildNote({ text })] }).text).toBe('…for hours. She keeps bees.');
});
