import { screen } from 'expo-router/testing-library';

import { renderApp } from '@/test/renderApp';

it('opens the tabs for a signed-in user', async () => {
  await renderApp();

  expect(await screen.findByText('Assistant')).toBeOnTheScreen();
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
