import { File, Paths } from 'expo-file-system';

import { nativeImageStore } from '../nativeImageStore';

const BYTES = new Uint8Array([0xff, 0xd8, 0xff]);

afterEach(async () => {
  jest.restoreAllMocks();
  await nativeImageStore.deleteImage('card.jpg');
});

it('lists nothing before the first image', async () => {
  expect(await nativeImageStore.listImages()).toEqual([]);
});

it('reads the bytes that it wrote', async () => {
  await nativeImageStore.writeImage('card.jpg', BYTES.buffer);

  expect(new Uint8Array(await nativeImageStore.readImage('card.jpg'))).toEqual(BYTES);
});

it('copies an image from the cache into the document directory', async () => {
  const sourceFile = new File(Paths.cache, 'cropped.jpg');
  sourceFile.write(BYTES);

  await nativeImageStore.copyImage(sourceFile.uri, 'card.jpg');

  expect(await nativeImageStore.getImageUri('card.jpg')).toBe(`${Paths.document.uri}card-images/card.jpg`);
});

it('returns null for a deleted image', async () => {
  await nativeImageStore.writeImage('card.jpg', BYTES.buffer);

  await nativeImageStore.deleteImage('card.jpg');

  expect([await nativeImageStore.readImage('card.jpg'), await nativeImageStore.getImageUri('card.jpg')]).toEqual([
    null,
    null,
  ]);
});

it('lists no partial image after a failed write', async () => {
  jest.spyOn(File.prototype, 'write').mockImplementation(function () {
    this.create();
    throw new Error('No space left on device');
  });

  await expect(nativeImageStore.writeImage('card.jpg', BYTES.buffer)).rejects.toThrow('No space');

  expect(await nativeImageStore.listImages()).toEqual([]);
});

it.each(['../records.db', 'a/b.jpg', '%2e%2e', ''])('rejects the file name "%s"', async (fileName) => {
  await expect(nativeImageStore.readImage(fileName)).rejects.toThrow(RangeError);
});
