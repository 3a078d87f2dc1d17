import { fireEventAsync } from '@testing-library/react-native';
import { AxiosError } from 'axios';
import { router } from 'expo-router';
import { act, screen, waitFor } from 'expo-router/testing-library';

import { Refusal } from '@/dev/inMemoryServer/httpAdapter';
import { SIGN_IN_CODE } from '@/dev/inMemoryServer/InMemoryServer';
import { createDraft } from '@/lib/store/drafts';
import { openStore } from '@/lib/store/openStore';
import { buildContact, buildCreateOperation } from '@/test/builders';
import { createServer, OWNER_EMAIL } from '@/test/phone';
import { renderApp } from '@/test/renderApp';

const DRAFT_TEXT = 'Met Ida Brandt in Bonn';

async function pressButton(user, name) {
  await user.press(await screen.findByRole('button', { name }));
}

async function requestMail(user, email = OWNER_EMAIL) {
  await user.paste(await screen.findByLabelText('Email'), email);
  await pressButton(user, 'Email me a sign-in link');
}

// `user.paste` would blur the input, which a correct code has already unmounted.
async function enterCode(code = SIGN_IN_CODE) {
  await fireEventAsync.changeText(await screen.findByLabelText('6-digit code'), code);
}

function listBodies(server, route) {
  return server.requests.filter((request) => request.route === route).map(({ body }) => body);
}

function createServerWithMail(email = OWNER_EMAIL) {
  const server = createServer();
  server.handleRoute({ route: 'POST /auth/magic', body: { email } });
  return server;
}

async function openExpiredSignIn() {
  const server = createServer();
  const app = await renderApp({
    server,
    prepare: async (adapters) => {
      await (await openStore(adapters)).dispatch(createDraft(DRAFT_TEXT));
      server.expireSessions();
    },
  });
  await pressButton(app.user, 'Sign in');
  return app;
}

describe('email and code', () => {
  it('opens card setup for a new user, with nothing to go back to', async () => {
    const { user } = await renderApp({ isSignedIn: false });

    await requestMail(user, ' Mara@Example.com ');
    await enterCode('246 810');

    expect(await screen.findByText('Your card')).toBeOnTheScreen();
    expect(router.canGoBack()).toBe(false);
  });

  it('opens Home for an account that has a card, with nothing to go back to', async () => {
    const server = createServer();
    server.createOwnCard(server.createSession(OWNER_EMAIL).token, { name: 'Mara' });
    const { user } = await renderApp({ isSignedIn: false, server });

    await requestMail(user);
    await enterCode();

    await waitFor(() => expect(screen).toHavePathname('/'));
    expect(router.canGoBack()).toBe(false);
  });

  it('names an invalid address without sending a request', async () => {
    const { user, server } = await renderApp({ isSignedIn: false });

    await requestMail(user, 'mara@example');

    expect(await screen.findByText('Enter an email address like name@example.com.')).toBeOnTheScreen();
    expect(listBodies(server, 'POST /auth/magic')).toEqual([]);
  });

  it('empties the field after a wrong code', async () => {
    const { user } = await renderApp({ isSignedIn: false });
    await requestMail(user);

    await enterCode('000000');

    expect(await screen.findByText(/That code is wrong or has expired/)).toBeOnTheScreen();
    expect(screen.getByLabelText('6-digit code')).toHaveDisplayValue('');
  });

  it('retries the typed code after the connection returns', async () => {
    const { user, controls } = await renderApp({ isSignedIn: false });
    await requestMail(user);
    await screen.findByText('Check your email');
    act(() => void (controls.isOnline = false));
    await enterCode();
    await screen.findByText(/No connection/);
    act(() => void (controls.isOnline = true));

    await pressButton(user, 'Try again');

    expect(await screen.findByText('Your card')).toBeOnTheScreen();
  });

  it('sends the mail again to the same address', async () => {
    const { user, server } = await renderApp({ isSignedIn: false });
    await requestMail(user);

    await pressButton(user, 'Send again');

    await screen.findByText(/New email sent/);
    expect(listBodies(server, 'POST /auth/magic').map(({ email }) => email)).toEqual([OWNER_EMAIL, OWNER_EMAIL]);
  });

  it('offers a retry after a timeout', async () => {
    const { user, server } = await renderApp({ isSignedIn: false });
    server.overrides.set('POST /auth/magic', () => Promise.reject(new AxiosError('timeout', 'ECONNABORTED')));
    await requestMail(user);
    await screen.findByText(/That took too long/);
    server.overrides.clear();

    await pressButton(user, 'Try again');

    expect(await screen.findByText('Check your email')).toBeOnTheScreen();
  });

  it('accepts the code of an earlier mail when new mails are rate-limited', async () => {
    const { user, server } = await renderApp({ isSignedIn: false, server: createServerWithMail() });
    server.overrides.set('POST /auth/magic', () => Promise.reject(new Refusal(429, 'rate_limited')));
    await requestMail(user);

    await pressButton(user, 'Enter code');
    await enterCode();

    expect(await screen.findByText('Your card')).toBeOnTheScreen();
  });
});

describe('link', () => {
  it('redeems the token once on a cold start', async () => {
    const server = createServerWithMail();
    await renderApp({ isSignedIn: false, server, path: `/sign-in-link?token=${OWNER_EMAIL}` });

    await screen.findByText('Your card');

    expect(listBodies(server, 'POST /auth/magic/redeem')).toEqual([{ linkToken: OWNER_EMAIL }]);
  });

  it('leads from an expired link to the sign-in screen', async () => {
    const { user } = await renderApp({ isSignedIn: false, path: '/sign-in-link?token=expired' });

    await pressButton(user, 'Get a new link');

    expect(screen).toHavePathname('/sign-in');
  });

  it('opens Home from the code screen, with nothing to go back to', async () => {
    const server = createServer();
    server.createOwnCard(server.createSession(OWNER_EMAIL).token, { name: 'Mara' });
    const { user } = await renderApp({ isSignedIn: false, server });
    await requestMail(user);
    await screen.findByText('Check your email');

    act(() => router.navigate(`/sign-in-link?token=${OWNER_EMAIL}`));

    await waitFor(() => expect(screen).toHavePathname('/'));
    expect(router.canGoBack()).toBe(false);
  });

  it('returns from an expired session to Home, with nothing to go back to', async () => {
    const { user } = await openExpiredSignIn();
    await requestMail(user);
    await screen.findByText('Check your email');

    act(() => router.navigate(`/sign-in-link?token=${OWNER_EMAIL}`));

    await waitFor(() => expect(screen).toHavePathname('/'));
    expect(router.canGoBack()).toBe(false);
  });
});

describe('link during a session', () => {
  function openLinkOfOtherAccount() {
    return renderApp({ server: createServerWithMail('ida@example.com'), path: '/sign-in-link?token=ida@example.com' });
  }

  it('names the current account and redeems nothing', async () => {
    const { server } = await openLinkOfOtherAccount();

    expect(await screen.findByText(OWNER_EMAIL)).toBeOnTheScreen();
    expect(listBodies(server, 'POST /auth/magic/redeem')).toEqual([]);
  });

  it('continues to Home', async () => {
    const { user } = await openLinkOfOtherAccount();

    await pressButton(user, 'Continue');

    expect(screen).toHavePathname('/');
  });

  it('signs in to the account of the link after a sign-out', async () => {
    const { user } = await openLinkOfOtherAccount();

    await pressButton(user, 'Switch account');
    await pressButton(user, 'Sign out');

    expect(await screen.findByDisplayValue('ida@example.com')).toBeOnTheScreen();
  });
});

describe('account deleted on another phone', () => {
  async function signInAfterDeletion() {
    const server = createServer();
    const app = await renderApp({
      server,
      operations: [buildCreateOperation('contact', buildContact())],
      prepare: () => {
        server.handleRoute({ route: 'DELETE /account', token: server.createSession(OWNER_EMAIL).token });
        server.expireSessions();
      },
    });
    await pressButton(app.user, 'Sign in');
    await requestMail(app.user);
    await enterCode();
    await screen.findByText('This account was deleted');
    return app;
  }

  it('starts a new account after a confirmation', async () => {
    const { user } = await signInAfterDeletion();

    await pressButton(user, 'Start afresh');

    expect(await screen.findByText('Your card')).toBeOnTheScreen();
  });

  it('keeps the offline copy when that is cancelled', async () => {
    const { user } = await signInAfterDeletion();

    await pressButton(user, 'Cancel');
    await waitFor(() => expect(screen).toHavePathname('/sign-in'));
    act(() => router.dismissTo('/contacts'));

    expect(await screen.findByText('Lena Kraus')).toBeOnTheScreen();
  });
});

describe('Apple', () => {
  it('hides the button when the server has no Apple configuration', async () => {
    await renderApp({ isSignedIn: false });

    await screen.findByLabelText('Email');

    expect(screen.queryByText('Sign in with Apple')).toBeNull();
  });

  it('exchanges the credential for a session', async () => {
    const server = createServer();
    server.features.appleClientId = 'app.wellmet.signin';
    server.overrides.set('POST /auth/apple', () => server.createSession(OWNER_EMAIL));
    const appleCredential = { identityToken: 'jwt', authorizationCode: 'code', nonce: 'nonce', displayName: 'Mara' };
    const { user } = await renderApp({ isSignedIn: false, server, fakeSettings: { appleCredential } });

    await pressButton(user, 'Sign in with Apple');

    await screen.findByText('Your card');
    expect(listBodies(server, 'POST /auth/apple')).toEqual([{ ...appleCredential, locale: 'en' }]);
  });
});

describe('expired session', () => {
  it('prefills the address', async () => {
    await openExpiredSignIn();

    expect(await screen.findByLabelText('Email')).toHaveDisplayValue(OWNER_EMAIL);
  });

  it('goes back to Home without signing in', async () => {
    const { user } = await openExpiredSignIn();

    await pressButton(user, 'Back');

    expect(screen).toHavePathname('/');
  });

  it('keeps the drafts when the same account signs in', async () => {
    const { user } = await openExpiredSignIn();

    await requestMail(user);
    await enterCode();

    await waitFor(() => expect(screen).toHavePathname('/'));
    expect(await screen.findAllByText(DRAFT_TEXT, { exact: false })).not.toHaveLength(0);
  });

  it('keeps the drafts when the switch to another account is cancelled', async () => {
    const { user, adapters } = await openExpiredSignIn();
    await requestMail(user, 'ida@example.com');
    await enterCode();

    await pressButton(user, 'Cancel');

    await waitFor(() => expect(screen).toHavePathname('/sign-in'));
    expect(await adapters.keyValueStorage.getItem('persist:outbox')).toContain(DRAFT_TEXT);
  });

  it('discards the drafts when the switch to another account is confirmed', async () => {
    const { user, adapters } = await openExpiredSignIn();
    await requestMail(user, 'ida@example.com');
    await enterCode();

    await pressButton(user, 'Delete them and switch');

    await screen.findByText('Your card');
    expect(await adapters.keyValueStorage.getItem('persist:outbox')).not.toContain(DRAFT_TEXT);
  });
});
