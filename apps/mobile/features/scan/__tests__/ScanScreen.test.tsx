import { router } from 'expo-router';
import { act, screen, waitFor } from 'expo-router/testing-library';

import { expectServerRecords, LENA, pressButton, replaceText } from '@/features/contacts/__tests__/contactScreens';
import { buildCreateOperation } from '@/test/builders';
import { renderApp } from '@/test/renderApp';

const IMAGE_FILE_NAME = expect.stringMatching(/^[0-9a-f-]{36}\.jpg$/);

function renderScan(options = {}) {
  return renderApp({ path: '/scan', ...options });
}

async function renderReadCard(options = {}) {
  const app = await renderScan(options);
  await pressButton(app.user, 'Take photo');
  await pressButton(app.user, 'Read card');
  return app;
}

it('saves the recognized details with the card image', async () => {
  const app = await renderReadCard();

  await pressButton(app.user, 'Save');

  const [cardImagePath] = await app.adapters.imageStore.listImages();
  expect(cardImagePath).toEqual(IMAGE_FILE_NAME);
  await expectServerRecords(app, 'contact', [
    { name: 'Lena Kraus', emails: ['lena@kraus.example'], homeCity: 'Leipzig', source: 'scan', cardImagePath },
  ]);
});

it('returns from the crop step to the first step on the system Back', async () => {
  const { user } = await renderScan();
  await pressButton(user, 'Take photo');
  await screen.findByText('Crop the card');

  act(() => router.back());

  expect(await screen.findByRole('button', { name: 'Take photo' })).toBeOnTheScreen();
});

it('offers to add a sentence after saving', async () => {
  const { user } = await renderReadCard();

  await pressButton(user, 'Save');

  expect(await screen.findByText('What do you want to remember about Lena Kraus?')).toBeOnTheScreen();
});

it('puts an unassigned line into the chosen field', async () => {
  const { user } = await renderReadCard();

  await pressButton(user, 'Steuerberatung');
  await pressButton(user, 'Role');

  await waitFor(() => expect(screen.getByLabelText('Role')).toHaveDisplayValue('Steuerberatung'));
});

it('reads the whole rotated photo without dragging', async () => {
  const { user, adapters } = await renderScan();
  const cropImage = jest.spyOn(adapters.imageEditor, 'cropImage');
  await pressButton(user, 'Choose from library');

  await pressButton(user, 'Rotate');
  await pressButton(user, 'Whole photo');
  await pressButton(user, 'Read card');

  expect(cropImage).toHaveBeenCalledWith(expect.anything(), { left: 0, top: 0, width: 1600, height: 1200 });
});

describe('when the person exists', () => {
  const operations = [buildCreateOperation('contact', LENA)];

  it('attaches the card to the existing contact', async () => {
    const app = await renderReadCard({ operations });

    await pressButton(app.user, 'Save');
    await pressButton(app.user, /^Update Lena Kraus/);

    await expectServerRecords(app, 'contact', [{ id: LENA.id, cardImagePath: IMAGE_FILE_NAME }]);
  });

  it('leaves no image file after the question is cancelled', async () => {
    const { user, adapters } = await renderReadCard({ operations });

    await pressButton(user, 'Save');
    await pressButton(user, 'Cancel');

    await waitFor(async () => expect(await adapters.imageStore.listImages()).toEqual([]));
  });
});

it('keeps the form when the image cannot be stored', async () => {
  const { user, controls } = await renderReadCard();
  controls.isStorageWriteFailing = true;

  await pressButton(user, 'Save');

  expect(await screen.findByText('That couldn’t be saved. Try again.')).toBeOnTheScreen();
  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Lena Kraus');
});

it('keeps the image for manual entry when no text is found', async () => {
  const app = await renderReadCard({ fakeSettings: { recognitionResult: 'empty' } });

  await pressButton(app.user, 'Enter manually');
  await replaceText(app.user, 'Name', 'Ida Brandt');
  await pressButton(app.user, 'Save');

  await expectServerRecords(app, 'contact', [{ name: 'Ida Brandt', cardImagePath: IMAGE_FILE_NAME }]);
});

it('reads again after a failed recognition', async () => {
  const { user, controls } = await renderReadCard({ fakeSettings: { recognitionResult: 'failure' } });
  await screen.findByText('The card couldn’t be read.');
  controls.recognitionResult = 'card';

  await pressButton(user, 'Try again');

  expect(await screen.findByLabelText('Name')).toHaveDisplayValue('Lena Kraus');
});

it('keeps the photo when a retake is cancelled', async () => {
  const { user, controls } = await renderScan();
  await pressButton(user, 'Take photo');
  controls.isImagePickCancelled = true;

  await pressButton(user, 'Retake');

  expect(screen.getByRole('button', { name: 'Read card' })).toBeEnabled();
});

it('says when the camera cannot be opened', async () => {
  const { user, adapters } = await renderScan();
  jest.spyOn(adapters.imagePicker, 'pickImage').mockRejectedValue(new Error('No camera'));

  await pressButton(user, 'Take photo');

  expect(await screen.findByText(/^The camera couldn’t be opened/)).toBeOnTheScreen();
});

describe('when the camera is denied', () => {
  async function renderDeniedCamera() {
    const app = await renderScan({ fakeSettings: { cameraPermission: 'denied' } });
    await pressButton(app.user, 'Take photo');
    return app;
  }

  it('opens Settings', async () => {
    const { user, controls } = await renderDeniedCamera();

    await pressButton(user, 'Open Settings');

    expect(controls.log.settingsOpenCount).toBe(1);
  });

  it('still offers the library', async () => {
    const { user } = await renderDeniedCamera();

    await pressButton(user, 'Choose from library');

    expect(await screen.findByText('Crop the card')).toBeOnTheScreen();
  });
});
