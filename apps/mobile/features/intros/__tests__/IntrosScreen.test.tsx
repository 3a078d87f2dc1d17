import { screen, waitFor } from 'expo-router/testing-library';

import { renderApp } from '@/test/renderApp';

import { buildPair } from './pairs';

async function renderIntros(fakeSettings = {}) {
  const app = await renderApp({ path: '/intros', operations: buildPair().operations, fakeSettings });
  const pressButton = async (name) => app.user.press(await screen.findByRole('button', { name }));
  return { ...app, pressButton, getServerState: () => app.listServerRecords('introSuggestion')[0].state };
}

async function renderComposer(fakeSettings = {}) {
  const app = await renderIntros(fakeSettings);
  await app.pressButton('Introduce');
  return app;
}

it('shows both sentences verbatim', async () => {
  await renderIntros();

  expect(await screen.findByText('“needs a designer for his new app”')).toBeOnTheScreen();
  expect(screen.getByText('“does product design for startups”')).toBeOnTheScreen();
});

it('moves a postponed suggestion to its own section', async () => {
  const { pressButton } = await renderIntros();

  await pressButton('Later');

  expect(await screen.findByRole('heading', { name: 'For later' })).toBeOnTheScreen();
  expect(screen.queryByRole('heading', { name: 'Suggestions' })).toBeNull();
});

it('brings a dismissed suggestion back with Undo', async () => {
  const { pressButton } = await renderIntros();
  await pressButton('Dismiss');
  await screen.findByText('Nobody to introduce right now');

  await pressButton('Undo');

  expect(await screen.findByText('Jonas Weber')).toBeOnTheScreen();
});

it('marks the pair as introduced after a completed share to both', async () => {
  const { pressButton, getServerState } = await renderComposer();

  await pressButton('Share…');

  await waitFor(() => expect(getServerState()).toBe('introduced'));
});

it('keeps the suggestion after asking one person first', async () => {
  const { user, pressButton, controls } = await renderComposer();
  await user.press(screen.getByRole('radio', { name: 'Ask Priya first' }));

  await pressButton('Share…');

  expect(controls.log.sharedTexts).toEqual([expect.stringMatching(/^Hi Priya,/)]);
  await pressButton('Close');
  expect(await screen.findByRole('button', { name: 'Introduce' })).toBeOnTheScreen();
});

it('marks the pair as introduced when the user confirms an unknown share result', async () => {
  const { pressButton, getServerState } = await renderComposer({ shareResult: 'unknown' });
  await pressButton('Share…');

  await pressButton('Yes, I sent it');

  await waitFor(() => expect(getServerState()).toBe('introduced'));
});

it('keeps the edits of each mode', async () => {
  const { user, pressButton, controls } = await renderComposer();
  await user.paste(screen.getByLabelText('Message'), 'You two should meet.');
  await user.press(screen.getByRole('radio', { name: 'Ask Jonas first' }));
  await pressButton('Copy');

  await user.press(screen.getByRole('radio', { name: 'To both' }));
  await pressButton('Copy');

  expect(controls.log.copiedTexts).toEqual([expect.stringMatching(/^Hi Jonas,\n/), 'You two should meet.']);
});

it('asks before closing the composer with edits', async () => {
  const { user, pressButton } = await renderComposer();
  await user.paste(screen.getByLabelText('Message'), 'You two should meet.');

  await pressButton('Close');

  expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
});
