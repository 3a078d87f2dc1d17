import { act, screen } from 'expo-router/testing-library';

import { expectServerRecords, pressButton, replaceText } from '@/features/contacts/__tests__/contactScreens';
import { renderApp } from '@/test/renderApp';

const ORIGINAL = 'i snoozed and then where did it go';
const AI_DRAFT = 'Please show when a snoozed task returns.';

async function renderWithText(text, options = {}) {
  const app = await renderApp(options);
  await app.user.press(await screen.findByRole('link', { name: /Tell us/ }));
  await replaceText(app.user, 'Your feedback', text);
  return app;
}

async function renderWithSuggestion() {
  const app = await renderWithText(ORIGINAL);
  app.server.overrides.set('POST /ai/draft-feedback', () => ({ route: 'primary', output: { draft: AI_DRAFT } }));
  await pressButton(app.user, 'Improve');
  await screen.findByText('Which should we send?');
  return app;
}

it('sends the text without asking the AI', async () => {
  const app = await renderWithText(` ${ORIGINAL}\n`);

  await pressButton(app.user, 'Send feedback');

  expect(await screen.findByText('Your feedback has reached us.')).toBeOnTheScreen();
  await expectServerRecords(app, 'feedback', [{ original: ORIGINAL, aiDraft: null, sent: ORIGINAL }]);
});

it('sends an edited suggestion with both source texts', async () => {
  const app = await renderWithSuggestion();

  await replaceText(app.user, 'Suggested', 'Show the return time.');
  await pressButton(app.user, 'Send feedback');

  await expectServerRecords(app, 'feedback', [
    { original: ORIGINAL, aiDraft: AI_DRAFT, sent: 'Show the return time.' },
  ]);
});

it('sends the original when it is picked', async () => {
  const app = await renderWithSuggestion();

  await app.user.press(screen.getByRole('radio', { name: /Your words/ }));
  await pressButton(app.user, 'Send feedback');

  await expectServerRecords(app, 'feedback', [{ aiDraft: AI_DRAFT, sent: ORIGINAL }]);
});

it('offers to send the original when Improve fails', async () => {
  const { user } = await renderWithText(ORIGINAL);

  await pressButton(user, 'Improve');

  expect(await screen.findByText(/You can still send your own words/)).toBeOnTheScreen();
  expect(screen.getByDisplayValue(ORIGINAL)).toBeOnTheScreen();
});

it('queues the feedback offline and sends it on reconnect', async () => {
  const app = await renderWithText(ORIGINAL, { fakeSettings: { isOnline: false } });
  await pressButton(app.user, 'Send feedback');
  await screen.findByText(/will be sent when you’re back online/);

  await act(async () => (app.controls.isOnline = true));

  await expectServerRecords(app, 'feedback', [{ sent: ORIGINAL }]);
});

it.each([
  ['blank', '  ', 'Write or say something first.'],
  ['oversized', 'a'.repeat(10_001), 'Use at most 10,000 characters.'],
])('refuses %s text', async (_description, text, expectedMessage) => {
  const { user } = await renderWithText(text);

  await pressButton(user, 'Send feedback');

  expect(screen.getByRole('alert')).toHaveTextContent(expectedMessage);
  expect(screen.queryByText('Thank you')).toBeNull();
});

it('asks before leaving unsent text', async () => {
  const { user } = await renderWithText(ORIGINAL);

  await pressButton(user, 'Back');

  expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
});

it('leaves without a question after sending', async () => {
  const { user } = await renderWithText(ORIGINAL);
  await pressButton(user, 'Send feedback');

  await pressButton(user, 'Done');

  expect(screen).toHavePathname('/');
});
