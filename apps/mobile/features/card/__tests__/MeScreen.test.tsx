import { randomUUID } from 'node:crypto';

import { act, screen, waitFor } from 'expo-router/testing-library';

import { buildContact, buildCreateOperation } from '@/test/builders';
import { createServer, OWNER_EMAIL } from '@/test/phone';
import { renderApp } from '@/test/renderApp';

const VISITOR = { name: 'Noor Haddad', company: 'Atlas Freight', email: 'noor@example.com', phone: '+49 40 555 0100' };

async function pressButton(user, name) {
  await user.press(await screen.findByRole('button', { name }));
}

function addVisitor(server, name = VISITOR.name) {
  const fields = { ...VISITOR, name, slug: 'k7m2xq9d', state: 'pending', createdAt: new Date().toISOString() };
  server.getRecords(server.createSession(OWNER_EMAIL).token).writeRecord('cardSubmission', randomUUID(), fields);
}

function renderWithVisitor(options = {}) {
  const server = createServer();
  addVisitor(server);
  return renderApp({ path: '/me', server, ...options });
}

function advanceTime(durationMs) {
  return act(() => jest.advanceTimersByTimeAsync(durationMs));
}

describe('sharing', () => {
  it.each([
    ['Share link', 'sharedTexts'],
    ['Copy link', 'copiedTexts'],
  ])('hands the URL over with %s', async (buttonName, logName) => {
    const { user, controls, listServerRecords } = await renderApp({ path: '/me' });

    await pressButton(user, buttonName);

    expect(controls.log[logName]).toEqual([`https://wellmet.example/c/${listServerRecords('ownCard')[0].slug}`]);
  });

  it('hides Add to Wallet when the server cannot sign a pass', async () => {
    await renderApp({ path: '/me' });

    await screen.findByText('Share link');

    expect(screen.queryByText('Add to Wallet')).toBeNull();
  });

  it('opens the wallet pass', async () => {
    const server = createServer();
    server.features.hasWalletPass = true;
    server.overrides.set('POST /own-card/pass-link', () => ({ url: 'https://wellmet.example/pass' }));
    const { user, controls } = await renderApp({ path: '/me', server });

    await pressButton(user, 'Add to Wallet');

    await waitFor(() => expect(controls.log.openedUrls).toEqual(['https://wellmet.example/pass']));
  });

  it('enlarges the offline code while offline', async () => {
    const { user } = await renderApp({ path: '/me', fakeSettings: { isOnline: false } });

    await pressButton(user, 'Show QR code full screen');

    expect(await screen.findByLabelText('QR code with your contact details')).toBeOnTheScreen();
  });
});

describe('visitors', () => {
  it('counts pending visitors on the tab', async () => {
    await renderWithVisitor({ path: '/' });

    expect(await screen.findByLabelText('Me, 1 person left their details')).toBeOnTheScreen();
  });

  it('announces a visitor who arrives while the QR code is enlarged', async () => {
    const { user, server } = await renderApp({ path: '/me' });
    await pressButton(user, 'Show QR code full screen');

    addVisitor(server);
    await advanceTime(5000);

    expect(screen.getByText('Noor Haddad left their details')).toBeOnTheScreen();
  });

  it('stops polling on another screen', async () => {
    const { user, server } = await renderApp({ path: '/me' });
    await pressButton(user, 'Settings');
    await advanceTime(1000);
    const requestCount = server.requests.length;

    await advanceTime(20_000);

    expect(server.requests).toHaveLength(requestCount);
  });

  it('saves the contact and the accepted state in one change', async () => {
    const { user, server } = await renderWithVisitor();

    await pressButton(user, 'Accept as contact: Noor Haddad');

    const push = await waitFor(() => server.requests.find(({ route }) => route === 'POST /sync/changes').body);
    expect(push.changes[0].operations).toMatchObject([
      { type: 'contact', fields: { source: 'cardVisitor', emails: [VISITOR.email], phones: [VISITOR.phone] } },
      { type: 'cardSubmission', fields: { state: 'accepted' } },
    ]);
  });

  it('offers to update a known contact', async () => {
    const operations = [buildCreateOperation('contact', buildContact({ name: 'Noor', emails: [VISITOR.email] }))];
    const { user, listServerRecords } = await renderWithVisitor({ operations });
    await pressButton(user, 'Accept as contact: Noor Haddad');

    await pressButton(user, /^Update Noor/);

    await waitFor(() => expect(listServerRecords('contact')).toMatchObject([{ company: 'Atlas Freight' }]));
  });

  it('stores an ignored visitor after the Undo period', async () => {
    const { user, listServerRecords } = await renderWithVisitor();

    await pressButton(user, 'Ignore: Noor Haddad');
    await advanceTime(10_000);

    expect(listServerRecords('cardSubmission')).toMatchObject([{ state: 'ignored' }]);
  });

  it('ignores only one visitor on a double tap', async () => {
    const server = createServer();
    addVisitor(server);
    addVisitor(server, 'Ida Brandt');
    const { user } = await renderApp({ path: '/me', server });

    await pressButton(user, 'Ignore: Noor Haddad');
    await pressButton(user, 'Ignore: Ida Brandt');

    expect(screen.getByText('Ida Brandt')).toBeOnTheScreen();
  });

  it('restores an ignored visitor with Undo', async () => {
    const { user } = await renderWithVisitor();
    await pressButton(user, 'Ignore: Noor Haddad');
    await screen.findByText('Nobody waiting');

    await pressButton(user, 'Undo');

    expect(await screen.findByText('Noor Haddad')).toBeOnTheScreen();
  });
});
