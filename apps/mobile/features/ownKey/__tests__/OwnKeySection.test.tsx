import { act, screen, waitFor } from 'expo-router/testing-library';

import { loadAiSettings, saveAiSettings } from '@/lib/ai/aiSettings';
import { createServer, OWNER_EMAIL } from '@/test/phone';
import { renderApp } from '@/test/renderApp';

const SETTINGS = { baseUrl: 'https://ai.example.org/v1', model: 'my-model', key: 'secret-key' };

function findSwitch(checked) {
  return screen.findByRole('switch', { name: /Use my own AI key/, checked, disabled: false });
}

function isOwnKeyRequired(server) {
  return server.createSession(OWNER_EMAIL).account.requiresOwnKey;
}

async function renderSettings({ isRequired = false, prepare = undefined } = {}) {
  const server = createServer();
  server.createSession(OWNER_EMAIL).account.requiresOwnKey = isRequired;
  const app = await renderApp({ path: '/settings', server, prepare });
  return { ...app, pressButton: async (name) => app.user.press(await screen.findByRole('button', { name })) };
}

function renderWithKey(isRequired = true) {
  return renderSettings({ isRequired, prepare: ({ secureStorage }) => saveAiSettings(secureStorage, SETTINGS) });
}

it('blocks the default provider as soon as the switch is on', async () => {
  const { user, server } = await renderSettings();

  await user.press(await findSwitch(false));

  await findSwitch(true);
  expect(isOwnKeyRequired(server)).toBe(true);
});

it('leaves the switch off without a connection', async () => {
  const { user, controls } = await renderSettings();
  const offSwitch = await findSwitch(false);
  act(() => void (controls.isOnline = false));

  await user.press(offSwitch);

  expect(await screen.findByText('Changing this needs a connection.')).toBeOnTheScreen();
  expect(await findSwitch(false)).toBeOnTheScreen();
});

it('asks for a key on a second phone', async () => {
  await renderSettings({ isRequired: true });

  expect(await screen.findByText('AI is paused until you save a key on this phone.')).toBeOnTheScreen();
});

it('shows the switch as on while a key is stored, whatever the account says', async () => {
  await renderWithKey(false);

  expect(await findSwitch(true)).toBeOnTheScreen();
});

it('asks for the key again when the stored one is unreadable', async () => {
  await renderSettings({ prepare: ({ secureStorage }) => secureStorage.setSecret('aiSettings', '{') });

  expect(await screen.findByText(/couldn’t be read/)).toBeOnTheScreen();
});

it('saves the values with a normalized base URL', async () => {
  const { user, adapters, pressButton } = await renderSettings({ isRequired: true });
  await user.paste(await screen.findByLabelText('Base URL'), 'ai.example.org/v1/chat/completions');
  await user.paste(screen.getByLabelText('Model'), 'my-model');
  await user.paste(screen.getByLabelText('Key'), ' secret-key ');

  await pressButton('Save');

  await screen.findByText('Saved and in use on this phone');
  expect(await loadAiSettings(adapters.secureStorage)).toEqual(SETTINGS);
});

it('says that edits are not in force yet', async () => {
  const { user } = await renderWithKey();

  await user.paste(await screen.findByLabelText('Model'), 'other-model');

  expect(await screen.findByText('Not saved yet. The previous values still apply.')).toBeOnTheScreen();
});

it('refuses an unencrypted public address', async () => {
  const { user, pressButton } = await renderWithKey();
  await user.paste(await screen.findByLabelText('Base URL'), 'http://ai.example.org');

  await pressButton('Save');

  expect(await screen.findByText(/starts with https/)).toBeOnTheScreen();
});

it('removes the key and clears the account flag when switched off', async () => {
  const { user, adapters, server, pressButton } = await renderWithKey();
  await user.press(await findSwitch(true));

  await pressButton('Remove key');

  await waitFor(async () => expect(await loadAiSettings(adapters.secureStorage)).toBeNull());
  expect(isOwnKeyRequired(server)).toBe(false);
});
