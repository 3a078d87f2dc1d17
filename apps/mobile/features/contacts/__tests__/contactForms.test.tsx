import { act, screen } from 'expo-router/testing-library';

import { renderApp } from '@/test/renderApp';

import { expectServerRecords, LENA, pressButton, renderWithLena, replaceText } from './contactScreens';

const NEW_PATH = '/contact/new';
const EDIT_PATH = `/contact/${LENA.id}/edit`;

describe('a new contact', () => {
  it('is saved with several phones', async () => {
    const app = await renderApp({ path: NEW_PATH });

    await replaceText(app.user, 'Name', '  Ida   Brandt ');
    await replaceText(app.user, 'Phone', '030 123456');
    await pressButton(app.user, 'Add another number');
    await replaceText(app.user, 'Phone 2', '0171 2345678');
    await pressButton(app.user, 'Save');

    await expectServerRecords(app, 'contact', [
      { name: 'Ida Brandt', phones: ['030 123456', '0171 2345678'], emails: [], source: 'manual' },
    ]);
  });

  it('needs a name', async () => {
    const { user } = await renderApp({ path: NEW_PATH });

    await pressButton(user, 'Save');

    expect(await screen.findByText('Enter a name.')).toBeOnTheScreen();
  });

  it('updates the duplicate that the user chooses', async () => {
    const app = await renderWithLena({ path: NEW_PATH });

    await replaceText(app.user, 'Name', 'lena kraus');
    await replaceText(app.user, 'Company', 'Kraus & Partner');
    await pressButton(app.user, 'Save');
    await pressButton(app.user, /^Update Lena Kraus/);

    await expectServerRecords(app, 'contact', [
      { name: 'Lena Kraus', role: 'Tax advisor', company: 'Kraus & Partner' },
    ]);
  });

  it('can be saved beside a namesake', async () => {
    const app = await renderWithLena({ path: NEW_PATH });

    await replaceText(app.user, 'Name', 'Lena Kraus');
    await pressButton(app.user, 'Save');
    await pressButton(app.user, 'Save as a new person');

    await expectServerRecords(app, 'contact', [{ name: 'Lena Kraus' }, { name: 'Lena Kraus' }]);
  });

  it('keeps the typed values when the phone cannot store them', async () => {
    const { user, controls } = await renderApp({ path: NEW_PATH });
    await replaceText(user, 'Name', 'Ida Brandt');
    controls.isStorageWriteFailing = true;

    await pressButton(user, 'Save');

    expect(await screen.findByText(/couldn’t be saved/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Ida Brandt');
  });
});

describe('an edit', () => {
  it('keeps what another phone changed while the form was open', async () => {
    const app = await renderWithLena({ path: EDIT_PATH });
    await replaceText(app.user, 'Role', 'Partner');
    app.applyServerOperations({ action: 'update', type: 'contact', id: LENA.id, fields: { homeCity: 'Bonn' } });
    await act(async () => (app.controls.isOnline = false));
    await act(async () => (app.controls.isOnline = true));

    await pressButton(app.user, 'Save');

    await expectServerRecords(app, 'contact', [{ role: 'Partner', homeCity: 'Bonn' }]);
  });

  it('asks before it is discarded', async () => {
    const { user } = await renderWithLena({ path: EDIT_PATH });
    await replaceText(user, 'Role', 'Partner');

    await pressButton(user, 'Close');

    expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
  });

  it('names the limit at the 51st email', async () => {
    const emails = Array.from({ length: 50 }, (_, index) => `lena${index}@kraus.example`);
    const { user } = await renderWithLena({ path: EDIT_PATH, fields: { emails } });

    await user.press(await screen.findByText('Add another email'));

    expect(await screen.findByText('A person can have at most 50 email addresses.')).toBeOnTheScreen();
  });
});
