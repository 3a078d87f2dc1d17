import { act, screen, waitFor } from 'expo-router/testing-library';

import { deriveTopic } from '@/lib/search/topics';
import { buildNeed, buildNote } from '@/test/builders';

import {
  expectServerRecords,
  LENA,
  pressButton,
  renderWithLena,
  replaceText,
  waitForUndoPeriodEnd,
} from './contactScreens';

const NEED_FIELD = 'In your own words';
const NOTE_MENU = /^Actions for the note/;
const NEED_MENU = 'Actions for “tax advisor”';

describe('a note', () => {
  it('is saved directly while offline', async () => {
    const app = await renderWithLena({ fakeSettings: { isOnline: false } });

    await pressButton(app.user, 'Add note');
    await replaceText(app.user, 'Note', 'Keeps bees');
    await pressButton(app.user, 'Save');
    await act(async () => (app.controls.isOnline = true));

    await expectServerRecords(app, 'note', [{ contactId: LENA.id, text: 'Keeps bees' }]);
  });

  it('waits as a draft when it is the first sentence about a new person and the phone is offline', async () => {
    const { user } = await renderWithLena({ path: `/contact/${LENA.id}?addNote=1`, fakeSettings: { isOnline: false } });

    await replaceText(user, 'Note', 'Needs a boat builder');
    await pressButton(user, 'Save');

    expect(await screen.findByText(/^Kept as a draft/, {}, { timeout: 5000 })).toBeOnTheScreen();
  });

  it('stays in its sheet when its draft cannot be stored', async () => {
    const { user, controls } = await renderWithLena();
    await pressButton(user, 'Add note');
    await replaceText(user, 'Note', 'Keeps bees');
    controls.isStorageWriteFailing = true;

    await pressButton(user, 'Save');
    await screen.findByText(/couldn’t be saved/);

    expect(await screen.findByLabelText('Note')).toHaveDisplayValue('Keeps bees');
  });

  it('is not dropped without a question', async () => {
    const { user } = await renderWithLena();
    await pressButton(user, 'Add note');
    await replaceText(user, 'Note', 'Keeps bees');

    await pressButton(user, 'Cancel');

    expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
  });

  it('can be declined after a person was added', async () => {
    const { user } = await renderWithLena({ path: `/contact/${LENA.id}?addNote=1` });
    await screen.findByText('What do you want to remember about Lena Kraus?');

    await pressButton(user, 'Not now');

    await waitFor(() => expect(screen.queryByLabelText('Note')).not.toBeOnTheScreen());
  });

  it('can be edited', async () => {
    const app = await renderWithLena({ notes: [buildNote()] });

    await pressButton(app.user, NOTE_MENU);
    await pressButton(app.user, 'Edit');
    await replaceText(app.user, 'Note', 'Met at the book fair');
    await pressButton(app.user, 'Save');

    await expectServerRecords(app, 'note', [{ text: 'Met at the book fair' }]);
  });

  it('survives a deletion that is undone', async () => {
    const app = await renderWithLena({ notes: [buildNote({ text: 'Keeps bees' })] });

    await pressButton(app.user, NOTE_MENU);
    await pressButton(app.user, 'Delete');
    await pressButton(app.user, 'Undo');
    await waitForUndoPeriodEnd();

    expect(screen.getByText('Keeps bees')).toBeOnTheScreen();
  });

  it('shows its end only after Show more', async () => {
    const { user } = await renderWithLena({ notes: [buildNote({ text: `${'We talked. '.repeat(60)}The end` })] });
    await screen.findByText(/^We talked.*…$/);

    await pressButton(user, 'Show more');

    expect(screen.getByText(/The end$/)).toBeOnTheScreen();
  });
});

describe('a need', () => {
  it('is added with the chosen kind', async () => {
    const app = await renderWithLena();

    await pressButton(app.user, 'Add a need or offer');
    await app.user.press(await screen.findByText('Offers'));
    await replaceText(app.user, NEED_FIELD, 'bookkeeping');
    await pressButton(app.user, 'Save');

    await expectServerRecords(app, 'need', [{ kind: 'offer', sentence: 'bookkeeping', active: true }]);
  });

  it('is refused when the person already has the sentence', async () => {
    const { user } = await renderWithLena({ needs: [buildNeed({ kind: 'seek' })] });

    await pressButton(user, 'Add a need or offer');
    await replaceText(user, NEED_FIELD, ' Tax  advisor.');
    await pressButton(user, 'Save');

    expect(await screen.findByText(/already saved this sentence/)).toBeOnTheScreen();
  });

  it('gets a new topic when its sentence is edited', async () => {
    const app = await renderWithLena({ needs: [buildNeed()] });

    await pressButton(app.user, NEED_MENU);
    await pressButton(app.user, 'Edit');
    await replaceText(app.user, NEED_FIELD, 'wedding photographer');
    await pressButton(app.user, 'Save');

    await expectServerRecords(app, 'need', [{ topic: deriveTopic('wedding photographer', 'offer') }]);
  });

  it.each([
    [/^Mark as resolved/, true],
    ['Reopen', false],
  ])('changes its state with %s', async (actionName, active) => {
    const app = await renderWithLena({ needs: [buildNeed({ active })] });

    await pressButton(app.user, NEED_MENU);
    await pressButton(app.user, actionName);

    await expectServerRecords(app, 'need', [{ active: !active }]);
  });

  it('is deleted when the Undo period ends', async () => {
    const app = await renderWithLena({ needs: [buildNeed()] });

    await pressButton(app.user, NEED_MENU);
    await pressButton(app.user, 'Delete');
    await screen.findByRole('button', { name: 'Undo' });
    await waitForUndoPeriodEnd();

    await expectServerRecords(app, 'need', []);
  });
});
