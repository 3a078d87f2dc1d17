import { router } from 'expo-router';
import { act, screen } from 'expo-router/testing-library';

import { renderApp } from '@/test/renderApp';

const LABEL = 'Who did you meet?';
const WAIT_OPTIONS = { timeout: 10_000 };
const SCRIPT = [
  { text: 'met Ida', pauseMs: 5000 },
  { text: 'from Bonn', pauseMs: 0 },
];

async function startDictation(fakeSettings = {}) {
  const app = await renderApp({ fakeSettings: { dictationScript: SCRIPT, ...fakeSettings } });
  await app.user.paste(await screen.findByLabelText(LABEL), 'Hello');
  await app.user.press(await screen.findByRole('button', { name: 'Dictate' }));
  return app;
}

it('appends the words on both sides of a pause', async () => {
  const { user } = await startDictation();
  await screen.findByText('Hello met Ida from Bonn', {}, WAIT_OPTIONS);

  await user.press(screen.getByRole('button', { name: 'Stop dictating' }));

  expect(screen.getByLabelText(LABEL)).toHaveDisplayValue('Hello met Ida from Bonn');
});

it.each(['unsupported', 'languageNotInstalled'])('hides the microphone when recognition is %s', async (value) => {
  const { user } = await renderApp({ fakeSettings: { dictationAvailability: value } });

  await user.paste(await screen.findByLabelText(LABEL), 'Hello');

  expect(screen.queryByRole('button', { name: 'Dictate' })).toBeNull();
});

it('keeps the text after an interruption', async () => {
  await startDictation({ dictationFailure: 'interrupted' });

  await screen.findByText(/Dictation was interrupted/);

  expect(screen.getByLabelText(LABEL)).toHaveDisplayValue('Hello met Ida');
});

it('offers the phone’s settings when permission is denied', async () => {
  const { user, controls } = await startDictation({ dictationFailure: 'permissionDenied' });

  await user.press(await screen.findByRole('button', { name: 'Open Settings' }));

  expect(controls.log.settingsOpenCount).toBe(1);
});

it('stops when the user leaves the screen', async () => {
  await startDictation();
  await screen.findByText('Hello met Ida');

  act(() => router.navigate('/contacts'));
  act(() => router.navigate('/'));

  expect(await screen.findByLabelText(LABEL)).toHaveDisplayValue('Hello met Ida');
});
