import { splitHighlights } from '@/ui/text/splitHighlights';

it('keeps each character once when highlights overlap and are unordered', () => {
  const highlights = [
    { start: 6, end: 16, kind: 'offer' },
    { start: 0, end: 9, kind: 'seek' },
  ];

  expect(splitHighlights('needs tax advice now', highlights)).toEqual([
    { text: 'needs tax', kind: 'seek' },
    { text: ' advice', kind: 'offer' },
    { text: ' now' },
  ]);
});
