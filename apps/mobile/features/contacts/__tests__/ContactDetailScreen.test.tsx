import { randomUUID } from 'node:crypto';

import { act, screen, waitFor } from 'expo-router/testing-library';

import { buildNote } from '@/test/builders';
import { createServer } from '@/test/phone';

import { expectServerRecords, LENA, pressButton, renderWithLena, waitForUndoPeriodEnd } from './contactScreens';

const PHONES = ['+49 341 5550142', '0171 2345678'];

describe('calling', () => {
  it('asks which of several numbers', async () => {
    const { user, controls } = await renderWithLena({ fields: { phones: PHONES } });

    await pressButton(user, 'Call');
    await pressButton(user, '0171 2345678');

    await waitFor(() => expect(controls.log.openedUrls).toEqual(['tel:01712345678']));
  });

  it('offers to add a number when there is none', async () => {
    const { user } = await renderWithLena();

    await pressButton(user, 'Call');
    await pressButton(user, 'Add a phone number');

    await waitFor(() => expect(screen).toHavePathname(`/contact/${LENA.id}/edit`));
  });

  it('offers to copy the number when the phone cannot call', async () => {
    const fields = { phones: [PHONES[0]] };
    const { user, controls } = await renderWithLena({ fields, fakeSettings: { canOpenUrls: false } });

    await pressButton(user, 'Call');
    await pressButton(user, 'Copy');

    expect(controls.log.copiedTexts).toEqual([PHONES[0]]);
  });
});

it('adds a task for the person', async () => {
  const app = await renderWithLena();

  await pressButton(app.user, 'Add task');
  await pressButton(app.user, 'Save');

  await expectServerRecords(app, 'task', [{ contactId: LENA.id, state: 'open' }]);
});

it('shows no age for a birthday without a year', async () => {
  await renderWithLena({ fields: { birthday: { month: 11, day: 3 } } });

  expect(await screen.findByText('3 November')).toBeOnTheScreen();
});

it('deletes the person and their notes after a confirmation', async () => {
  const app = await renderWithLena({ notes: [buildNote()] });

  await pressButton(app.user, 'More actions');
  await pressButton(app.user, 'Delete contact');
  await pressButton(app.user, 'Delete');

  await expectServerRecords(app, 'contact', []);
  await expectServerRecords(app, 'note', []);
});

it('says that a person was deleted', async () => {
  await renderWithLena({ path: `/contact/${randomUUID()}` });

  expect(await screen.findByText('This person was deleted')).toBeOnTheScreen();
});

describe('the card image', () => {
  const cardImagePath = `${randomUUID()}.jpg`;
  const imageRoute = `GET /contacts/${LENA.id}/images/${cardImagePath}`;
  const imageBytes = new Uint8Array([1, 2, 3]).buffer;

  function renderWithImage(options = {}) {
    const server = createServer();
    server.overrides.set(imageRoute, () => imageBytes);
    return renderWithLena({ fields: { cardImagePath }, server, ...options });
  }

  it('is stored on the phone after its download', async () => {
    const { adapters } = await renderWithImage();

    await screen.findByRole('button', { name: 'Show business card' });

    expect(await adapters.imageStore.listImages()).toEqual([cardImagePath]);
  });

  it('loads when the connection returns', async () => {
    const { controls } = await renderWithImage({ fakeSettings: { isOnline: false } });
    await screen.findByText(/when you’re back online/);

    await act(async () => (controls.isOnline = true));

    expect(await screen.findByRole('button', { name: 'Show business card' })).toBeOnTheScreen();
  });

  it('can be retried after a failed download', async () => {
    const { user, server } = await renderWithLena({ fields: { cardImagePath } });
    await screen.findByText('The card photo couldn’t be loaded.');
    server.overrides.set(imageRoute, () => imageBytes);

    await pressButton(user, 'Try again');

    expect(await screen.findByRole('button', { name: 'Show business card' })).toBeOnTheScreen();
  });

  it('can be removed from the full-screen view', async () => {
    const app = await renderWithImage();

    await pressButton(app.user, 'Show business card');
    await pressButton(app.user, 'Remove card photo');
    await waitForUndoPeriodEnd();

    await expectServerRecords(app, 'contact', [{ cardImagePath: null }]);
  });
});
