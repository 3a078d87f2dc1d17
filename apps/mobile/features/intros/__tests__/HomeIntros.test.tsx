import { screen } from 'expo-router/testing-library';

import { renderApp } from '@/test/renderApp';

import { buildPair } from './pairs';

it('shows three suggestions on Home and the rest behind "Show all"', async () => {
  const { user } = await renderApp({ operations: Array.from({ length: 4 }, () => buildPair().operations).flat() });
  expect(await screen.findAllByRole('button', { name: 'Introduce' })).toHaveLength(3);

  await user.press(screen.getByRole('button', { name: 'Show all' }));

  expect(await screen.findAllByRole('button', { name: 'Introduce' })).toHaveLength(4);
});

it('hides a postponed suggestion from Home', async () => {
  const { user } = await renderApp({ operations: buildPair().operations });

  await user.press(await screen.findByRole('button', { name: 'Later' }));

  expect(screen.queryByRole('button', { name: 'Introduce' })).toBeNull();
  expect(screen.getByText('1 for later')).toBeOnTheScreen();
});
