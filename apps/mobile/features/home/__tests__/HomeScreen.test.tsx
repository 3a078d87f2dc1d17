import { screen } from 'expo-router/testing-library';

import { openStore } from '@/lib/store/openStore';
import { clearLocalData, startSession } from '@/lib/store/session';
import { buildContact, buildCreateOperation, buildNote } from '@/test/builders';
import { createServer, OWNER_EMAIL } from '@/test/phone';
import { renderApp } from '@/test/renderApp';

const EMPTY_TITLE = 'Add your first person after your next conversation.';
const LENA = buildContact();

it('invites an empty account to add its first person', async () => {
  await renderApp();

  expect(await screen.findByText(EMPTY_TITLE)).toBeOnTheScreen();
});

it('shows progress instead of the empty state during the first sync', async () => {
  const server = createServer();
  async function signInOnNewPhone(adapters) {
    const store = await openStore(adapters);
    await store.dispatch(clearLocalData());
    await store.dispatch(startSession(server.createSession(OWNER_EMAIL)));
    server.overrides.set('GET /sync/changes', () => new Promise(() => {}));
  }

  await renderApp({ server, prepare: signInOnNewPhone });

  expect(await screen.findByText('Loading your contacts…')).toBeOnTheScreen();
  expect(screen.queryByText(EMPTY_TITLE)).toBeNull();
});

it('asks for a first note when there are only contacts', async () => {
  await renderApp({ operations: [buildCreateOperation('contact', LENA)] });

  expect(await screen.findByText(/Now add what you know/)).toBeOnTheScreen();
});

it('opens the contact of a recent note', async () => {
  const note = buildNote({ contactId: LENA.id, text: 'Runs a print shop' });
  const { user } = await renderApp({
    operations: [buildCreateOperation('contact', LENA), buildCreateOperation('note', note)],
  });

  await user.press(await screen.findByRole('button', { name: /Runs a print shop/ }));

  expect(screen).toHavePathname(`/contact/${LENA.id}`);
});
