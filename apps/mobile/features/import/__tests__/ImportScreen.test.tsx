import { act, screen, waitFor } from 'expo-router/testing-library';
import { AppState } from 'react-native';

import { expectServerRecords, pressButton } from '@/features/contacts/__tests__/contactScreens';
import { buildContact, buildCreateOperation } from '@/test/builders';
import { renderApp } from '@/test/renderApp';

function renderImport(options = {}) {
  return renderApp({ path: '/import', ...options });
}

async function toggleRow(user, name) {
  await user.press(await screen.findByRole('checkbox', { name: new RegExp(name) }));
}

function emitForegroundEvent() {
  return act(async () => {
    for (const [eventName, listener] of AppState.addEventListener.mock.calls) {
      if (eventName === 'change') listener('active');
    }
  });
}

beforeEach(() => AppState.addEventListener.mockClear());

it('preselects nobody', async () => {
  await renderImport();

  expect(await screen.findAllByRole('checkbox', { checked: false })).toHaveLength(10);
  expect(screen.getByRole('button', { name: 'Import' })).toBeDisabled();
});

it('copies only the checked people and then shows Contacts', async () => {
  const app = await renderImport();
  await toggleRow(app.user, 'Ben Sato');
  await toggleRow(app.user, 'Okonkwo');

  await pressButton(app.user, 'Import 2 people');

  expect(await screen.findByText('2 people added')).toBeOnTheScreen();
  expect(screen).toHavePathname('/contacts');
  await expectServerRecords(app, 'contact', [
    { name: 'Ben Sato', birthday: { month: 5, day: 14, year: 1985 } },
    { name: 'Okonkwo' },
  ]);
});

it('marks and updates a person who is already added', async () => {
  const contact = buildContact({ name: 'Amelie Brun', familyLocation: 'Nantes' });
  const app = await renderImport({ operations: [buildCreateOperation('contact', contact)] });

  await toggleRow(app.user, 'Already added · will be updated');
  await pressButton(app.user, 'Import 1 person');

  expect(await screen.findByText('1 person updated')).toBeOnTheScreen();
  await expectServerRecords(app, 'contact', [{ id: contact.id, homeCity: 'Lyon', familyLocation: 'Nantes' }]);
});

it('keeps the selection during a search', async () => {
  const { user } = await renderImport();
  await toggleRow(user, 'Ben Sato');

  await user.paste(screen.getByRole('searchbox'), 'amelie');
  await pressButton(user, 'Tick all');

  expect(screen.getByRole('button', { name: 'Import 2 people' })).toBeOnTheScreen();
});

it('says when a search finds nobody', async () => {
  const { user } = await renderImport();

  await user.paste(await screen.findByRole('searchbox'), 'Quentin');

  expect(await screen.findByText('Nobody in your address book matches “Quentin”.')).toBeOnTheScreen();
});

it('keeps the selection after a failed save', async () => {
  const { user, controls } = await renderImport();
  await toggleRow(user, 'Ben Sato');
  controls.isStorageWriteFailing = true;

  await pressButton(user, 'Import 1 person');

  expect(await screen.findByText(/^0 of 1 imported\. The rest couldn’t be saved/)).toBeOnTheScreen();
  expect(await screen.findByRole('checkbox', { name: /Ben Sato/ })).toBeChecked();
});

describe('before the first sync', () => {
  async function renderBeforeFirstSync() {
    const app = await renderImport({
      fakeSettings: { isOnline: false },
      prepare: (adapters) => adapters.recordStore.clearRows(),
    });
    await screen.findByText('Your contacts are still loading');
    return app;
  }

  it('lists nobody', async () => {
    await renderBeforeFirstSync();

    expect(screen.queryByRole('checkbox')).toBeNull();
  });

  it('lists the address book once the sync has finished', async () => {
    const { controls } = await renderBeforeFirstSync();

    act(() => void (controls.isOnline = true));

    expect(await screen.findByText('Ben Sato')).toBeOnTheScreen();
  });
});

it('opens Settings when access is denied', async () => {
  const { user, controls } = await renderImport({ fakeSettings: { addressBookAccess: 'denied' } });

  await pressButton(user, 'Open Settings');

  expect(controls.log.settingsOpenCount).toBe(1);
});

it('lists the address book when the user returns with access', async () => {
  const { controls } = await renderImport({ fakeSettings: { addressBookAccess: 'denied' } });
  await screen.findByText('No access to your contacts');
  controls.addressBookAccess = 'granted';

  await emitForegroundEvent();

  expect(await screen.findByText('Ben Sato')).toBeOnTheScreen();
});

it('lists more people after limited access is extended', async () => {
  const { user } = await renderImport({ fakeSettings: { addressBookAccess: 'limited' } });

  await pressButton(user, 'Choose more');

  await waitFor(() => expect(screen.getAllByRole('checkbox')).toHaveLength(6));
});

it('says when the address book is empty', async () => {
  await renderImport({ fakeSettings: { addressBookSize: 0 } });

  expect(await screen.findByText('Your address book is empty')).toBeOnTheScreen();
});

it('loads again after a failure', async () => {
  const { user } = await renderImport({
    prepare: ({ addressBook }) => jest.spyOn(addressBook, 'listEntries').mockRejectedValueOnce(new Error('Busy')),
  });

  await pressButton(user, 'Try again');

  expect(await screen.findByText('Ben Sato')).toBeOnTheScreen();
});
