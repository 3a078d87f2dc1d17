import fc from 'fast-check';

import { getFitScale, getInitialCrop, moveCrop, resizeCrop } from '../cropGeometry';

const IMAGE = { width: 1200, height: 1600 };
const CROP = { left: 100, top: 500, width: 1000, height: 600 };
const TOP_LEFT = { isLeft: true, isTop: true };
const BOTTOM_RIGHT = { isLeft: false, isTop: false };
const MIN_SIDE = 200;

it('starts with a centered card shape on a photo', () => {
  const { left, top, width, height } = getInitialCrop(IMAGE);

  expect(width / height).toBeCloseTo(85 / 55);
  expect([left + width / 2, top + height / 2]).toEqual([600, 800]);
});

it('starts with the whole image when it has the shape of a card', () => {
  expect(getInitialCrop({ width: 1050, height: 600 })).toEqual({ left: 0, top: 0, width: 1050, height: 600 });
});

it('fits an image by its limiting side', () => {
  expect(getFitScale(IMAGE, { width: 600, height: 400 })).toBe(0.25);
});

it('moves the rectangle up to the edge without resizing it', () => {
  expect(moveCrop(CROP, { x: 900, y: -50 }, IMAGE)).toEqual({ ...CROP, left: 200, top: 450 });
});

it('keeps the opposite corner while resizing', () => {
  const expected = { left: 150, top: 400, width: 950, height: 700 };

  expect(resizeCrop(CROP, TOP_LEFT, { x: 50, y: -100 }, IMAGE, MIN_SIDE)).toEqual(expected);
});

it('stops at the minimum size when a corner crosses the opposite one', () => {
  const expected = { ...CROP, width: MIN_SIDE, height: MIN_SIDE };

  expect(resizeCrop(CROP, BOTTOM_RIGHT, { x: -5000, y: -5000 }, IMAGE, MIN_SIDE)).toEqual(expected);
});

it('stays inside the image after any sequence of drags', () => {
  const distance = fc.integer({ min: -3000, max: 3000 });
  const drag = fc.record({
    corner: fc.option(fc.record({ isLeft: fc.boolean(), isTop: fc.boolean() })),
    offset: fc.record({ x: distance, y: distance }),
    minSide: fc.integer({ min: 1, max: 2000 }),
  });

  fc.assert(
    fc.property(fc.array(drag), (drags) => {
      const { left, top, width, height } = drags.reduce(
        (crop, { corner, offset, minSide }) =>
          corner ? resizeCrop(crop, corner, offset, IMAGE, minSide) : moveCrop(crop, offset, IMAGE),
        CROP,
      );
      const margins = [left, top, IMAGE.width - left - width, IMAGE.height - top - height];

      expect(Math.min(...margins)).toBeGreaterThanOrEqual(0);
      expect(Math.min(width, height)).toBeGreaterThan(0);
    }),
    { seed: 1 },
  );
});
