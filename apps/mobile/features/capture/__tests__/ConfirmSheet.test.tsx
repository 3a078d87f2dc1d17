import { fireEvent, screen } from 'expo-router/testing-library';

import { buildContact, buildCreateOperation } from '@/test/builders';

import { advanceTime, EXTRACTION, findField, querySheet, renderCaptureApp, SENTENCE } from './captureApp';

const LENA_KRAUS = buildContact({ name: 'Lena Kraus', homeCity: 'Dresden' });
const LENA_VOGEL = buildContact({ name: 'Lena Vogel' });
const FIRST_NAME_ONLY = { ...EXTRACTION, person: { name: 'Lena' } };

async function openSheet({ contacts = [], ...options } = {}) {
  const operations = contacts.map((contact) => buildCreateOperation('contact', contact));
  const app = await renderCaptureApp({ operations, ...options });
  await app.submitSentence();
  await findField('Name');
  return app;
}

describe('saving', () => {
  it('writes nothing before Save', async () => {
    const app = await openSheet();

    await advanceTime();

    expect(app.listServerRecords('contact')).toEqual([]);
  });

  it('sends the contact, note, needs and task as one change', async () => {
    const app = await openSheet({ output: { ...EXTRACTION, task: { kind: 'call', title: 'Call Lena' } } });

    await app.closeSheet('Save');

    const [change] = app.server.requests.find(({ route }) => route === 'POST /sync/changes').body.changes;
    expect(change.operations.map(({ type }) => type)).toEqual(['contact', 'note', 'need', 'need', 'task']);
  });

  it('completes the name of a contact that was stored by first name, once it is chosen', async () => {
    const app = await openSheet({ contacts: [buildContact({ name: 'Lena' })] });
    await app.user.press(screen.getByRole('radio', { name: /Lena/, checked: false }));

    await app.closeSheet('Save');

    expect(app.listServerRecords('contact').map(({ name }) => name)).toEqual(['Lena Kraus']);
  });

  it('removes the draft', async () => {
    const app = await openSheet();

    await app.closeSheet('Save');

    expect(screen.queryByText('Drafts')).toBeNull();
  });

  it('saves once after a double tap', async () => {
    const app = await openSheet();

    fireEvent.press(screen.getByRole('button', { name: 'Save' }));
    fireEvent.press(screen.getByRole('button', { name: 'Save' }));
    await advanceTime();

    expect(app.listServerRecords('note')).toHaveLength(1);
  });

  it('leads to the person from the toast', async () => {
    const app = await openSheet();
    await app.closeSheet('Save');

    await app.pressButton('View');

    expect(screen).toHavePathname(`/contact/${app.listServerRecords('contact')[0].id}`);
  });

  it('hides the toast’s link while the next sheet is open', async () => {
    const app = await openSheet();
    await app.closeSheet('Save');

    await app.submitSentence();
    await findField('Name');

    expect(screen.queryByText('View', { includeHiddenElements: true })).toBeNull();
  });

  it('keeps the edits when the write fails', async () => {
    const app = await openSheet();
    await app.enterText('Company', 'Kraus & Partner');
    app.controls.isStorageWriteFailing = true;

    await app.pressButton('Save');

    expect(await screen.findByText('That couldn’t be saved. Try again.')).toBeOnTheScreen();
    expect(await findField('Company')).toHaveDisplayValue('Kraus & Partner');
  });

  it.each([
    ['builtIn', 1],
    ['primary', 0],
  ])('shows the line about AI for the %s route %d times', async (route, expectedCount) => {
    await openSheet({ route });

    expect(screen.queryAllByText(/without AI/)).toHaveLength(expectedCount);
  });
});

describe('editing', () => {
  it('saves an added detail', async () => {
    const app = await openSheet();

    await app.pressButton('More details');
    await app.pressButton('Email');
    await advanceTime();
    await app.enterText('Email', ' lena@example.com ');
    await app.closeSheet('Save');

    expect(app.listServerRecords('contact')).toMatchObject([{ emails: ['lena@example.com'] }]);
  });

  it('omits a removed detail', async () => {
    const app = await openSheet();

    await app.pressButton('Remove “Lives in”');
    await app.closeSheet('Save');

    expect(app.listServerRecords('contact')).toMatchObject([{ homeCity: null }]);
  });

  it('saves an added need in place of removed ones', async () => {
    const app = await openSheet();

    await app.pressButton('Remove “Looking for”');
    await app.pressButton('Remove “Offers”');
    await app.pressButton('Offers');
    await app.enterText('Offers', 'teaches piano');
    await app.closeSheet('Save');

    expect(app.listServerRecords('need')).toMatchObject([{ kind: 'offer', sentence: 'teaches piano' }]);
  });

  it('saves an added task with its kind and date', async () => {
    const app = await openSheet();

    await app.pressButton('More details');
    await app.pressButton('Task');
    await app.enterText('Task', 'Send the deck');
    await app.user.press(screen.getByRole('radio', { name: 'Send' }));
    await app.user.press(screen.getByRole('radio', { name: 'Tomorrow' }));
    await app.closeSheet('Save');

    expect(app.listServerRecords('task')).toMatchObject([
      { kind: 'send', title: 'Send the deck', dueAt: expect.any(String) },
    ]);
  });

  it('omits a removed task', async () => {
    const app = await openSheet({ output: { ...EXTRACTION, task: { kind: 'call', title: 'Call Lena' } } });

    await app.pressButton('Remove “Task”');
    await app.closeSheet('Save');

    expect([app.listServerRecords('note').length, app.listServerRecords('task').length]).toEqual([1, 0]);
  });

  it('names the limit of a field that is too long', async () => {
    const app = await openSheet();

    await app.enterText('Role', 'x'.repeat(301));
    await app.pressButton('Save');

    expect(await screen.findByText('Use at most 300 characters.')).toBeOnTheScreen();
  });

  it.each(['Close', 'Discard'])('asks before %s drops edits', async (buttonName) => {
    const app = await openSheet();
    await app.enterText('Company', 'Kraus & Partner');

    await app.pressButton(buttonName);
    await app.pressButton('Keep editing');
    await advanceTime();

    expect(await findField('Company')).toHaveDisplayValue('Kraus & Partner');
  });

  it('restores a discarded draft on Undo', async () => {
    const app = await openSheet();
    await app.closeSheet('Discard');

    await app.pressButton('Undo');

    expect(await screen.findByText(SENTENCE)).toBeOnTheScreen();
  });
});

describe('name matching', () => {
  it('updates the only match', async () => {
    const app = await openSheet({ contacts: [LENA_KRAUS], output: FIRST_NAME_ONLY });

    await app.closeSheet('Save');

    expect(app.listServerRecords('contact')).toMatchObject([{ name: 'Lena Kraus', homeCity: 'Leipzig' }]);
  });

  it('shows a changed fact with its old value', async () => {
    await openSheet({ contacts: [LENA_KRAUS] });

    expect(screen.getByText('Dresden → Leipzig')).toBeOnTheScreen();
  });

  it('creates a contact when the match is changed to New contact', async () => {
    const app = await openSheet({ contacts: [LENA_KRAUS] });

    await app.pressButton('Change');
    await app.user.press(screen.getByRole('radio', { name: 'New contact' }));
    await app.closeSheet('Save');

    expect(app.listServerRecords('contact')).toHaveLength(2);
  });

  it('saves to any other person without renaming them', async () => {
    const app = await openSheet({ contacts: [buildContact({ name: 'Jonas Weber' })] });

    await app.pressButton('Change');
    await app.pressButton(/Jonas Weber/);
    await advanceTime();
    await app.closeSheet('Save');

    expect(app.listServerRecords('contact')).toMatchObject([{ name: 'Jonas Weber', role: 'Tax advisor' }]);
  });

  it('blocks Save until one of several matches is picked', async () => {
    const app = await openSheet({ contacts: [LENA_KRAUS, LENA_VOGEL], output: FIRST_NAME_ONLY });
    expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled();

    await app.user.press(screen.getByRole('radio', { name: /Lena Vogel/ }));
    await app.closeSheet('Save');

    expect(app.listServerRecords('note')).toMatchObject([{ contactId: LENA_VOGEL.id }]);
  });

  it('matches again when the name is edited', async () => {
    const app = await openSheet({ contacts: [LENA_KRAUS, LENA_VOGEL] });

    await app.enterText('Name', 'vogel');

    expect(screen.getByText('Adds to Lena Vogel')).toBeOnTheScreen();
  });

  it('asks for a missing name', async () => {
    const app = await openSheet({ output: { ...EXTRACTION, person: { name: null } } });

    await app.pressButton('Save');

    expect(await screen.findByText('Add a name, so you can find them again.')).toBeOnTheScreen();
    expect(querySheet()).toBeOnTheScreen();
  });
});
