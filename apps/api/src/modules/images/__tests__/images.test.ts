import { randomUUID } from 'node:crypto';
import { readdir } from 'node:fs/promises';
import { join } from 'node:path';

import sharp from 'sharp';
import { expect, it } from 'vitest';

import { buildDeletion, buildImage, buildUpdate, LATER } from '../../../../test/builders';
import { pushChange, signInWithNetwork } from '../../../../test/sync';
import { startTestServer } from '../../../../test/testServer';

const server = await startTestServer();
const JPEG = await buildImage().jpeg().toBuffer();

async function setUpContact() {
  const { user, contact } = await signInWithNetwork(server);
  const getPath = (fileName = contact.fields.cardImagePath) => `/contacts/${contact.id}/images/${fileName}`;
  return {
    user,
    contact,
    uploadImage: (content: Buffer, fileName?: string) => user.client.put(getPath(fileName)).type('jpeg').send(content),
    downloadImage: (fileName?: string) => user.client.get(getPath(fileName)),
    listFiles: () => readdir(join(server.fileDirectory, user.id)),
  };
}

it('stores a large PNG as a JPEG of 1600 px', async () => {
  const { uploadImage, downloadImage } = await setUpContact();

  await uploadImage(await buildImage(3200, 2000).png().toBuffer())
    .type('png')
    .expect(204);

  const response = await downloadImage().expect('Content-Type', 'image/jpeg');
  expect(await sharp(response.body).metadata()).toMatchObject({ format: 'jpeg', width: 1600, height: 1000 });
});

it('applies the orientation and removes the metadata', async () => {
  const { uploadImage, downloadImage } = await setUpContact();

  await uploadImage(await buildImage(400, 240).withMetadata({ orientation: 6 }).jpeg().toBuffer());

  const { width, exif } = await sharp((await downloadImage()).body).metadata();
  expect({ width, exif }).toEqual({ width: 240, exif: undefined });
});

it('keeps the first content when a name is uploaded twice', async () => {
  const { uploadImage, downloadImage } = await setUpContact();
  await uploadImage(JPEG);

  await uploadImage(await buildImage(10, 10).jpeg().toBuffer()).expect(204);

  expect(await sharp((await downloadImage()).body).metadata()).toMatchObject({ width: 400 });
});

it.each([
  ['an SVG declared as JPEG', Buffer.from('<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>'), 415],
  ['an empty body', Buffer.alloc(0), 415],
  ['a truncated JPEG', JPEG.subarray(0, 100), 400],
  ['more than 10 MB', Buffer.concat([JPEG], 10 * 1024 * 1024 + 1), 413],
])('refuses %s', async (_description, content, expectedStatus) => {
  const { uploadImage } = await setUpContact();

  await uploadImage(content).expect(expectedStatus);
});

it('refuses a file name that is a path', async () => {
  const { uploadImage } = await setUpContact();

  await uploadImage(JPEG, '..%2Fcard.jpg').expect(400);
});

it('answers 404 before the upload', async () => {
  const { downloadImage } = await setUpContact();

  await downloadImage().expect(404);
});

it('refuses an image for a deleted contact', async () => {
  const { user, contact, uploadImage } = await setUpContact();
  await pushChange(user, [buildDeletion(contact)]);

  const response = await uploadImage(JPEG).expect(410);

  expect(response.body.error.code).toBe('deleted');
});

it('deletes the file with its contact', async () => {
  const { user, contact, uploadImage, listFiles } = await setUpContact();
  await uploadImage(JPEG);

  await pushChange(user, [buildDeletion(contact)]);

  expect(await listFiles()).toEqual([]);
});

it('keeps only the new file when the image is replaced', async () => {
  const { user, contact, uploadImage, listFiles } = await setUpContact();
  const newFileName = `${randomUUID()}.jpg`;
  await uploadImage(JPEG);
  await uploadImage(JPEG, newFileName);

  await pushChange(user, [buildUpdate(contact, { cardImagePath: newFileName })], LATER);

  expect(await listFiles()).toEqual([expect.stringContaining(newFileName)]);
});

it('keeps the attached image when another phone uploads a replaced one', async () => {
  const { uploadImage, downloadImage } = await setUpContact();
  await uploadImage(JPEG);

  await uploadImage(JPEG, `${randomUUID()}.jpg`);

  await downloadImage().expect(200);
});
