import { act, screen, waitFor } from 'expo-router/testing-library';

import { openStore } from '@/lib/store/openStore';
import { startSession } from '@/lib/store/session';
import { createServer, OWNER_EMAIL } from '@/test/phone';
import { renderApp } from '@/test/renderApp';

async function pressButton(user, name) {
  await user.press(await screen.findByRole('button', { name }));
}

async function openCardSetup(fakeSettings = {}) {
  const server = createServer();
  const app = await renderApp({
    server,
    fakeSettings,
    isSignedIn: false,
    prepare: async (adapters) => (await openStore(adapters)).dispatch(startSession(server.createSession(OWNER_EMAIL))),
  });
  await screen.findByText('Your card');
  return app;
}

async function openCardEditor() {
  const app = await renderApp({ path: '/me' });
  await pressButton(app.user, 'Edit card');
  await screen.findByLabelText('Role');
  return app;
}

describe('setup', () => {
  it('creates a card from a name and the prefilled address', async () => {
    const { user, server } = await openCardSetup();
    await user.paste(screen.getByLabelText('Name'), ' Mara  Lindqvist');

    await pressButton(user, 'Create my card');

    await waitFor(() => expect(screen).toHavePathname('/'));
    expect(server.requests.find(({ route }) => route === 'POST /own-card').body).toMatchObject({
      name: 'Mara Lindqvist',
      email: OWNER_EMAIL,
    });
  });

  it('asks for the name', async () => {
    const { user } = await openCardSetup();

    await pressButton(user, 'Create my card');

    expect(await screen.findByText('Enter your name.')).toBeOnTheScreen();
  });

  it('previews the typed role', async () => {
    const { user } = await openCardSetup();

    await user.paste(screen.getByLabelText('Role'), 'Founder');

    expect(screen.getByText('Founder')).toBeOnTheScreen();
  });

  it('keeps the typed name while offline', async () => {
    const { user } = await openCardSetup({ isOnline: false });
    await user.paste(screen.getByLabelText('Name'), 'Mara');

    await pressButton(user, 'Create my card');

    await screen.findByText(/No connection/);
    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Mara');
  });
});

describe('editing', () => {
  it('sends only the changed field', async () => {
    const { user, server } = await openCardEditor();
    await user.paste(screen.getByLabelText('Website'), 'northlight.example');

    await pressButton(user, 'Save');

    const push = await waitFor(() => server.requests.find(({ route }) => route === 'POST /sync/changes').body);
    expect(push.changes[0].operations[0].fields).toEqual({ website: 'https://northlight.example' });
  });

  it('shows an offline edit on the card', async () => {
    const { user, controls } = await openCardEditor();
    act(() => void (controls.isOnline = false));
    await user.paste(screen.getByLabelText('Role'), 'Partner');

    await pressButton(user, 'Save');

    await waitFor(() => expect(screen).toHavePathname('/me'));
    expect(screen.getByText('Partner, Northlight Studio')).toBeOnTheScreen();
  });

  it('asks before unsaved edits are discarded', async () => {
    const { user } = await openCardEditor();
    await user.paste(screen.getByLabelText('Role'), 'Partner');

    await pressButton(user, 'Close');

    expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
  });

  it('replaces the link after a confirmation', async () => {
    const { user, listServerRecords } = await openCardEditor();
    const [{ slug: oldSlug }] = listServerRecords('ownCard');
    await pressButton(user, /^Replace link/);

    await pressButton(user, 'Replace my link');

    await screen.findByText('Your new link is ready');
    const [{ slug }] = listServerRecords('ownCard');
    expect(slug).not.toBe(oldSlug);
    expect(screen.getByText(`wellmet.example/c/${slug}`)).toBeOnTheScreen();
  });
});
