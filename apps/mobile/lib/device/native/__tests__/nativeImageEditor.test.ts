import { nativeImageEditor } from '../nativeImageEditor';

const PHOTO = { uri: 'file:///photo.heic', width: 4000, height: 3000 };

jest.mock('expo-image-manipulator', () => ({
  SaveFormat: { JPEG: 'jpeg' },
  ImageManipulator: {
    manipulate() {
      let size = { width: 4000, height: 3000 };
      const setSize = (width, height) => {
        size = { width, height };
        return context;
      };
      const context = {
        rotate: () => setSize(size.height, size.width),
        crop({ originX, originY, width, height }) {
          const isInside =
            Math.min(originX, originY) >= 0 && originX + width <= size.width && originY + height <= size.height;
          if (!isInside) throw new Error('Invalid crop options');
          return setSize(width, height);
        },
        resize: ({ width, height }) =>
          setSize(width ?? (height * size.width) / size.height, height ?? (width * size.height) / size.width),
        renderAsync: async () => ({
          saveAsync: async ({ format }) => ({ uri: `file:///result.${format}`, ...size }),
          release: jest.fn(),
        }),
        release: jest.fn(),
      };
      return context;
    },
  },
}));

it.each([
  [3200, 2000, 1600, 1000],
  [1500, 3000, 800, 1600],
  [900, 500, 900, 500],
])('saves a crop of %i × %i as a JPEG of %i × %i', async (width, height, expectedWidth, expectedHeight) => {
  const image = await nativeImageEditor.cropImage(PHOTO, { left: 0, top: 0, width, height });

  expect(image).toEqual({ uri: 'file:///result.jpeg', width: expectedWidth, height: expectedHeight });
});

it('clamps a rectangle that leaves the image', async () => {
  const image = await nativeImageEditor.cropImage(PHOTO, { left: 3000.6, top: -0.7, width: 1000.2, height: 500 });

  expect(image).toMatchObject({ width: 999, height: 500 });
});

it('swaps width and height in a rotation', async () => {
  expect(await nativeImageEditor.rotateClockwise(PHOTO)).toMatchObject({ width: 3000, height: 4000 });
});
