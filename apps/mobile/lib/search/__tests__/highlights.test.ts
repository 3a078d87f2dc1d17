import { findMatchHighlights, findWordRanges } from '../highlights';
import { buildSentenceNeed } from './network';

function sliceRanges(text, ranges) {
  return ranges.map(({ start, end }) => text.slice(start, end));
}

it('highlights the words of each sentence that name the shared concept', () => {
  const seek = buildSentenceNeed('seek', 'sucht dringend eine Steuerberaterin in Bonn');
  const offer = buildSentenceNeed('offer', 'tax advisor for cafés');

  const ranges = findMatchHighlights(seek, offer);

  expect([sliceRanges(seek.sentence, ranges.seek), sliceRanges(offer.sentence, ranges.offer)]).toEqual([
    ['Steuerberaterin'],
    ['tax advisor'],
  ]);
});

it('finds words regardless of case and accents', () => {
  const text = '🙂 Weiß runs a Café';

  expect(sliceRanges(text, findWordRanges(text, ['weiss', 'cafe']))).toEqual(['Weiß', 'Café']);
});

it('does not find a word inside another word', () => {
  expect(findWordRanges('a party', ['art'])).toEqual([]);
});
