import { screen } from 'expo-router/testing-library';

import { Refusal } from '@/dev/inMemoryServer/httpAdapter';
import { saveChange } from '@/lib/store/changes';
import { openStore } from '@/lib/store/openStore';
import { buildContact, buildCreateOperation } from '@/test/builders';
import { createServer } from '@/test/phone';
import { renderApp } from '@/test/renderApp';

async function queueContact(adapters) {
  await (await openStore(adapters)).dispatch(saveChange([buildCreateOperation('contact', buildContact())]));
}

function refuseRequest() {
  throw new Refusal(503, 'unavailable');
}

it('counts the unsynced changes while offline', async () => {
  await renderApp({ prepare: queueContact, fakeSettings: { isOnline: false } });

  expect(await screen.findByText('Offline. 1 change will sync later.')).toBeOnTheScreen();
});

it('syncs again on Retry', async () => {
  const server = createServer();
  server.overrides.set('POST /sync/changes', refuseRequest);
  const { user, listServerRecords } = await renderApp({ server, prepare: queueContact });
  const retryButton = await screen.findByRole('button', { name: 'Try again' });
  server.overrides.clear();

  await user.press(retryButton);

  expect(listServerRecords('contact')).toHaveLength(1);
});

it('shows the progress of the first sync', async () => {
  const server = createServer();
  const operations = [1, 2, 3].map(() => buildCreateOperation('contact', buildContact()));

  async function stallAfterFirstPage(adapters) {
    await adapters.recordStore.clearRows();
    server.pageSize = 2;
    server.overrides.set('GET /sync/changes', (request) =>
      request.query.after ? new Promise(() => {}) : server.handleRoute(request),
    );
  }
  await renderApp({ server, operations, prepare: stallAfterFirstPage });

  expect(
    await screen.findByRole('progressbar', { name: 'Loading your contacts…', value: { now: 50 } }),
  ).toBeOnTheScreen();
});
