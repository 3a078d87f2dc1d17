import { AxiosError } from 'axios';
import { act, fireEvent, screen } from 'expo-router/testing-library';

import { Refusal } from '@/dev/inMemoryServer/httpAdapter';
import { saveDraft, saveUnsentText } from '@/lib/store/drafts';
import { openStore } from '@/lib/store/openStore';

import {
  advanceTime,
  EXTRACT_ROUTE,
  EXTRACTION,
  findField,
  querySheet,
  renderCaptureApp,
  SENTENCE,
} from './captureApp';

const OFFLINE = { fakeSettings: { isOnline: false } };
const STORED_DRAFT = {
  id: '6f1c1d0e-7c0b-4a52-9d55-0d5f1f3f9a01',
  text: SENTENCE,
  capturedAt: '2027-01-04T22:30:00.000Z',
  timeZone: 'Pacific/Auckland',
  origin: 'capture',
  contactId: null,
};

/** Starts the app with drafts from an earlier run. */
function renderWithDrafts(drafts, options = {}) {
  async function prepare(adapters) {
    const store = await openStore(adapters);
    for (const draft of drafts) await store.dispatch(saveDraft(draft));
  }
  return renderCaptureApp({ prepare, ...options });
}

function failExtraction(app, error) {
  app.server.overrides.set(EXTRACT_ROUTE, () => {
    throw error;
  });
}

describe('text that was not sent', () => {
  async function readUnsentText({ adapters }) {
    await advanceTime();
    return (await openStore(adapters)).getState().outbox.unsentText;
  }

  it('is stored after a pause in typing', async () => {
    const app = await renderCaptureApp();

    await app.enterText('Who did you meet?', 'Met Ida');

    expect(await readUnsentText(app)).toBe('Met Ida');
  });

  it('is in the box after a restart', async () => {
    await renderCaptureApp({
      prepare: async (adapters) => (await openStore(adapters)).dispatch(saveUnsentText('Met Ida')),
    });

    expect(await findField('Who did you meet?')).toHaveDisplayValue('Met Ida');
  });

  it('is no longer stored once it is sent', async () => {
    const app = await renderCaptureApp(OFFLINE);
    await app.enterText('Who did you meet?', 'Met Ida');
    await advanceTime();

    await app.pressButton('Send');

    expect(await readUnsentText(app)).toBe('');
  });
});

it('leads to Settings when the account requires an own key', async () => {
  const app = await renderCaptureApp();
  failExtraction(app, new Refusal(403, 'own_key_required'));
  await app.submitSentence();

  await app.closeSheet('Open Settings');

  expect(screen).toHavePathname('/settings');
});

describe('submitting', () => {
  it('keeps the text in the box and sends nothing when the draft cannot be stored', async () => {
    const app = await renderCaptureApp({ fakeSettings: { isStorageWriteFailing: true } });

    await app.submitSentence();
    await advanceTime();

    expect(await findField('Who did you meet?')).toHaveDisplayValue(SENTENCE);
    expect(app.listExtractionRequests()).toEqual([]);
  });

  it('refuses a text above the limit', async () => {
    const app = await renderCaptureApp();

    await app.enterText('Who did you meet?', 'x'.repeat(10_001));

    expect(screen.getByText('Use at most 10,000 characters.')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Send' })).toBeDisabled();
  });

  it('extracts again on retry after a timeout', async () => {
    const app = await renderCaptureApp();
    failExtraction(app, new AxiosError('timeout', AxiosError.ECONNABORTED));
    await app.submitSentence();
    await screen.findByText('That took too long');
    app.server.overrides.set(EXTRACT_ROUTE, () => ({ route: 'primary', output: EXTRACTION }));

    await app.pressButton('Try again');

    expect(await findField('Name')).toHaveDisplayValue('Lena Kraus');
  });

  it('keeps the draft after a failure', async () => {
    const app = await renderCaptureApp();
    failExtraction(app, new Refusal(503, 'unavailable'));
    await app.submitSentence();

    await app.closeSheet('Later');

    expect(screen.getByText(SENTENCE)).toBeOnTheScreen();
  });

  it('reports a failure of the own provider without asking the server', async () => {
    const app = await renderCaptureApp({ prepare: ({ secureStorage }) => secureStorage.setSecret('aiSettings', '{') });

    await app.submitSentence();

    expect(await screen.findByText('Your AI provider did not respond')).toBeOnTheScreen();
    expect(app.listExtractionRequests()).toEqual([]);
  });

  it('ignores an extraction that arrives after Enter manually', async () => {
    const app = await renderCaptureApp();
    let sendResponse;
    app.server.overrides.set(EXTRACT_ROUTE, () => new Promise((resolve) => (sendResponse = resolve)));
    await app.submitSentence();
    await app.pressButton('Enter manually');
    await app.enterText('Name', 'Ida Brandt');

    await act(async () => sendResponse({ route: 'primary', output: EXTRACTION }));

    expect(await findField('Name')).toHaveDisplayValue('Ida Brandt');
  });
});

describe('automatic opening', () => {
  it('opens an offline capture on reconnect', async () => {
    const app = await renderCaptureApp(OFFLINE);
    await app.submitSentence();
    await advanceTime();
    expect(querySheet()).toBeNull();

    await app.setIsOnline(true);

    expect(await findField('Name')).toHaveDisplayValue('Lena Kraus');
  });

  it('extracts with the time and zone of the capture', async () => {
    const app = await renderWithDrafts([STORED_DRAFT]);

    await findField('Name');

    const { capturedAt, timeZone } = STORED_DRAFT;
    expect(app.listExtractionRequests()).toMatchObject([{ body: { capturedAt, timeZone } }]);
  });

  it('opens the oldest draft first and the next after a decision', async () => {
    const app = await renderWithDrafts([STORED_DRAFT, { ...STORED_DRAFT, id: 'second', text: 'Met Ben' }]);

    await app.pressButton('Discard');
    await advanceTime();

    expect(app.listExtractionRequests().map(({ body }) => body.text)).toEqual([SENTENCE, 'Met Ben']);
  });

  it('does not open the next draft after a sheet was swiped away', async () => {
    const app = await renderWithDrafts([STORED_DRAFT, { ...STORED_DRAFT, id: 'second', text: 'Met Ben' }]);
    await findField('Name');

    await app.closeSheet('Close');

    expect(querySheet()).toBeNull();
  });

  it('does not reopen a swiped sheet on reconnect', async () => {
    const app = await renderWithDrafts([STORED_DRAFT]);
    await findField('Name');
    await app.closeSheet('Close');

    await app.setIsOnline(false);
    await app.setIsOnline(true);
    await advanceTime();

    expect(querySheet()).toBeNull();
  });

  it.each([
    ['types', async () => fireEvent(await findField('Who did you meet?'), 'focus')],
    ['has unsent text', (app) => app.enterText('Who did you meet?', 'Met')],
    ['dictates', (app) => app.pressButton('Dictate')],
    ['has another sheet open', (app) => app.pressButton('Draft actions')],
    ['is on another tab', async (app) => app.user.press(await screen.findByText('Contacts'))],
  ])('waits while the user %s', async (_activity, startActivity) => {
    const app = await renderWithDrafts([STORED_DRAFT], { fakeSettings: { isOnline: false, dictationScript: [] } });
    await startActivity(app);

    await app.setIsOnline(true);
    await advanceTime();

    expect(app.listExtractionRequests()).toEqual([]);
  });

  it('explains a returned draft instead of opening it', async () => {
    await renderWithDrafts([{ ...STORED_DRAFT, origin: 'rejectedChange' }]);

    await screen.findByText(/This couldn’t be saved/);
    await advanceTime();

    expect(querySheet()).toBeNull();
  });
});

describe('while offline', () => {
  it('stops dictating when a draft opens above the stop button', async () => {
    const app = await renderWithDrafts([STORED_DRAFT], OFFLINE);
    await app.pressButton('Dictate');

    await app.pressButton(/Met Lena Kraus/);
    await app.closeSheet('Close');

    expect(screen.getByRole('button', { name: 'Dictate' })).toBeOnTheScreen();
  });

  it('saves a draft that is filled in manually', async () => {
    const app = await renderWithDrafts([STORED_DRAFT], OFFLINE);

    await app.pressButton(/Met Lena Kraus/);
    await app.enterText('Name', 'Lena Kraus');
    await app.closeSheet('Save');

    expect(screen.getByText('Offline. 1 change will sync later.')).toBeOnTheScreen();
    expect(screen.getByText('Lena Kraus')).toBeOnTheScreen();
  });

  it('edits a draft', async () => {
    const app = await renderWithDrafts([STORED_DRAFT], OFFLINE);

    await app.pressButton('Draft actions');
    await app.pressButton('Edit the sentence');
    await app.enterText('Your sentence', 'Met Ben Sato');
    await app.pressButton('Save');
    await advanceTime();

    expect(screen.getByRole('button', { name: /Met Ben Sato/ })).toBeOnTheScreen();
  });

  it('deletes a draft', async () => {
    const app = await renderWithDrafts([STORED_DRAFT], OFFLINE);

    await app.pressButton('Draft actions');
    await app.pressButton('Delete');
    await advanceTime();

    expect(screen.queryByText(SENTENCE)).toBeNull();
  });
});
