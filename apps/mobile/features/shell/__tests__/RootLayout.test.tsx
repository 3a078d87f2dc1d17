import { screen, waitFor } from 'expo-router/testing-library';

import { renderApp } from '@/test/renderApp';

it('opens the tabs for a signed-in user', async () => {
  await renderApp();

  expect(await screen.findByText('Assistant')).toBeOnTheScreen();
});

it('opens a link on a cold start with the tabs behind it', async () => {
  const { user } = await renderApp({ path: '/intros' });

  await user.press(await screen.findByRole('button', { name: 'Back' }));

  expect(screen).toHavePathname('/');
});

it('passes the chosen appearance to the system', async () => {
  const setAppearance = jest.fn();
  const { user } = await renderApp({
    path: '/settings',
    prepare: async (adapters) => void (adapters.systemAppearance = { setAppearance }),
  });
  await user.press(await screen.findByRole('button', { name: /Appearance/ }));

  await user.press(await screen.findByRole('radio', { name: 'Dark' }));

  await waitFor(() => expect(setAppearance).toHaveBeenLastCalledWith('dark'));
});

it('offers a way out of an unknown link', async () => {
  const { user } = await renderApp({ path: '/unknown' });

  await user.press(await screen.findByRole('button', { name: 'Go to Home' }));

  expect(screen).toHavePathname('/');
});

it('recovers from unreadable storage on retry', async () => {
  const { user, controls } = await renderApp({ fakeSettings: { isStorageReadFailing: true } });
  const retryButton = await screen.findByRole('button', { name: 'Try again' });
  controls.isStorageReadFailing = false;

  await user.press(retryButton);

  expect(await screen.findByText('Assistant')).toBeOnTheScreen();
});

it('recovers from a crash on retry', async () => {
  const consoleSpy = jest.spyOn(console, 'error').mockImplementation(() => {});
  const getAvailability = jest.fn(() => {
    throw new Error('The recognizer crashed');
  });
  const { user } = await renderApp({
    prepare: async (adapters) => void Object.assign(adapters.speechRecognizer, { getAvailability }),
  });
  await screen.findByText('Something went wrong');
  getAvailability.mockImplementation(async () => 'available');

  await user.press(screen.getByRole('button', { name: 'Try again' }));

  expect(await screen.findByText('Assistant')).toBeOnTheScreen();
  consoleSpy.mockRestore();
});
