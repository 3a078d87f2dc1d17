import { router } from 'expo-router';
import { act, screen, waitFor } from 'expo-router/testing-library';

import { Refusal } from '@/dev/inMemoryServer/httpAdapter';
import { saveChange } from '@/lib/store/changes';
import { createDraft } from '@/lib/store/drafts';
import { openStore } from '@/lib/store/openStore';
import { buildContact, buildCreateOperation } from '@/test/builders';
import { createServer, OWNER_EMAIL } from '@/test/phone';
import { renderApp } from '@/test/renderApp';

function renderSettings(options = {}) {
  return renderApp({ path: '/settings', ...options });
}

async function pressControl(user, name, role = 'button') {
  await user.press(await screen.findByRole(role, { name }));
}

async function addLocalOnlyData(adapters) {
  const store = await openStore(adapters);
  await store.dispatch(saveChange([buildCreateOperation('contact', buildContact())]));
  await store.dispatch(createDraft('Met Ida Brandt'));
}

function createServerFailing(route) {
  const server = createServer();
  server.overrides.set(route, () => Promise.reject(new Refusal(503, 'unavailable')));
  return server;
}

function getAccountLocale(server) {
  return server.createSession(OWNER_EMAIL).account.locale;
}

async function confirmSignOut(user) {
  await pressControl(user, 'Sign out');
  await screen.findByText('Sign out?');
  await user.press(screen.getAllByRole('button', { name: 'Sign out' }).at(-1));
  await screen.findByText('Email me a sign-in link');
}

describe('preferences', () => {
  it('stores the language in the account', async () => {
    const { user, server } = await renderSettings();

    await pressControl(user, /^Language/);
    await pressControl(user, 'Deutsch', 'radio');

    await waitFor(() => expect(getAccountLocale(server)).toBe('de'));
  });

  it('stores a language chosen offline in the account after reconnecting', async () => {
    const { user, server, controls } = await renderSettings({ fakeSettings: { isOnline: false } });
    await pressControl(user, /^Language/);
    await pressControl(user, 'Deutsch', 'radio');
    await screen.findByText('Einstellungen');

    act(() => void (controls.isOnline = true));

    await waitFor(() => expect(getAccountLocale(server)).toBe('de'));
  });

  it('changes the language offline', async () => {
    const { user } = await renderSettings({ fakeSettings: { isOnline: false } });

    await pressControl(user, /^Language/);
    await pressControl(user, 'Deutsch', 'radio');

    expect(await screen.findByText('Einstellungen')).toBeOnTheScreen();
  });

  it('shows the chosen dictation language', async () => {
    const { user } = await renderSettings();

    await pressControl(user, /^Dictation/);
    await pressControl(user, 'Italiano', 'radio');

    expect(await screen.findByRole('button', { name: 'Italiano' })).toBeOnTheScreen();
  });

  it('says why the microphone is hidden', async () => {
    await renderSettings({ fakeSettings: { dictationAvailability: 'unsupported' } });

    expect(await screen.findByText(/The microphone is hidden/)).toBeOnTheScreen();
  });

  it('downloads a missing dictation language', async () => {
    const { user } = await renderSettings({ fakeSettings: { dictationAvailability: 'languageNotInstalled' } });

    await pressControl(user, /^Download language/);

    await waitFor(() => expect(screen.queryByText('Download language')).toBeNull());
  });

  it('turns birthday reminders off', async () => {
    const { user } = await renderSettings();

    await pressControl(user, 'Birthdays', 'switch');

    expect(screen.getByRole('switch', { name: 'Birthdays' })).not.toBeChecked();
  });

  it('asks for the notification permission', async () => {
    const { user, controls } = await renderSettings();

    await pressControl(user, 'Allow');

    expect(controls.notificationPermission).toBe('granted');
  });

  it('opens the system settings when notifications are denied', async () => {
    const { user, controls } = await renderSettings({ fakeSettings: { notificationPermission: 'denied' } });

    await pressControl(user, 'Open Settings');

    expect(controls.log.settingsOpenCount).toBe(1);
  });
});

describe('export', () => {
  it('hands the archive to the share sheet', async () => {
    const { user, server, controls } = await renderSettings();
    server.overrides.set('GET /account/export/archive', () => new ArrayBuffer(4));

    await pressControl(user, 'Export my data');
    await pressControl(user, /^Everything/);

    const expectedFile = { fileName: expect.stringMatching(/^wellmet-archive-.+\.zip$/), mediaType: 'application/zip' };
    await waitFor(() => expect(controls.log.sharedFiles).toMatchObject([expectedFile]));
  });

  it('shares no file that would lack unsynced changes', async () => {
    const server = createServerFailing('POST /sync/changes');
    server.overrides.set('GET /account/export/archive', () => new ArrayBuffer(4));
    const { user, controls } = await renderSettings({ server, prepare: addLocalOnlyData });

    await pressControl(user, 'Export my data');
    await pressControl(user, /^Everything/);

    await screen.findByText(/That didn’t work/);
    expect(controls.log.sharedFiles).toEqual([]);
  });
});

describe('sign-out', () => {
  it('opens the sign-in screen with nothing to go back to', async () => {
    const { user } = await renderSettings();

    await confirmSignOut(user);

    expect(router.canGoBack()).toBe(false);
  });

  it('ends the session on the server', async () => {
    const { user, server } = await renderSettings();

    await confirmSignOut(user);

    expect(server.requests.map(({ route }) => route)).toContain('POST /auth/logout');
  });

  it('erases the token when the server fails', async () => {
    const { user, adapters } = await renderSettings({ server: createServerFailing('POST /auth/logout') });

    await confirmSignOut(user);

    expect(await adapters.secureStorage.getSecret('sessionToken')).toBeNull();
  });

  it('names what would be lost offline', async () => {
    const { user } = await renderSettings({ prepare: addLocalOnlyData, fakeSettings: { isOnline: false } });

    await pressControl(user, 'Sign out');

    expect(await screen.findByText(/1 unsynced change\s+• 1 draft/)).toBeOnTheScreen();
  });

  it('works offline', async () => {
    const { user } = await renderSettings({ prepare: addLocalOnlyData, fakeSettings: { isOnline: false } });

    await pressControl(user, 'Sign out');
    await pressControl(user, 'Delete and sign out');

    await waitFor(() => expect(screen).toHavePathname('/sign-in'));
  });
});

describe('account deletion', () => {
  it('is disabled offline', async () => {
    await renderSettings({ fakeSettings: { isOnline: false } });

    expect(await screen.findByRole('button', { name: /^Delete account/ })).toBeDisabled();
  });

  it('signs out after the server deleted the account', async () => {
    const { user } = await renderSettings();

    await pressControl(user, 'Delete account');
    await pressControl(user, 'Delete everything');

    await screen.findByText('Your account was deleted');
    expect(screen).toHavePathname('/sign-in');
  });

  it('keeps the session when the server fails', async () => {
    const { user, adapters } = await renderSettings({ server: createServerFailing('DELETE /account') });

    await pressControl(user, 'Delete account');
    await pressControl(user, 'Delete everything');

    await screen.findByText(/That didn’t work/);
    expect(await adapters.secureStorage.getSecret('sessionToken')).not.toBeNull();
  });
});
