import { findNeedHighlights } from '../model/highlights';

it('locates a need in any case, also after a dotted capital I', () => {
  const highlights = findNeedHighlights('İpek, Tax Advisor', [{ kind: 'offer', sentence: 'tax advisor' }]);

  expect(highlights).toEqual([{ start: 6, end: 17, kind: 'offer' }]);
});

it('omits a need that was reworded', () => {
  expect(findNeedHighlights('Lena, tax advisor', [{ kind: 'offer', sentence: 'bookkeeping' }])).toEqual([]);
});
