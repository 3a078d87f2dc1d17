import { expect, test } from './support/fixtures';
import { saveSentence } from './support/sentences';

const SEEKER_NOTE = 'Met Jonas Weber, needs a designer for his new app';
const OFFERER_NOTE = 'Met Priya Nair, offers product design for startups';

function getButton(page, name) {
  return page.getByRole('button', { name, exact: true });
}

async function fetchStates(app) {
  return (await app.fetchRecords()).introSuggestion.map(({ state }) => state);
}

async function shareDraft(app, page, shareResult) {
  await app.changeFakeSettings({ shareResult });
  await getButton(page, 'Introduce').click();
  await getButton(page, 'Share…').click();
}

/** Closes the composer, and saves a note whose arrival proves that every earlier change has synced. */
async function expectOpenSuggestion(app, page) {
  await getButton(page, 'Close').click();
  await saveSentence(page, 'Met Ida Brandt at the fair');
  await expect.poll(async () => (await app.fetchRecords()).note).toHaveLength(3);
  await expect(getButton(page, 'Introduce')).toBeVisible();
  expect(await fetchStates(app)).toEqual(['new']);
}

test.beforeEach(async ({ app, page }) => {
  await app.createAccount();
  await app.open();
  await saveSentence(page, SEEKER_NOTE);
  await saveSentence(page, OFFERER_NOTE);
});

test('acceptance 3: a matching pair is suggested, and never again after Dismiss', async ({ app, page }) => {
  await expect(getButton(page, 'Introduce')).toHaveCount(1);
  await expect(page.getByText('“needs a designer for his new app”')).toBeVisible();
  await expect(page.getByText('“offers product design for startups”')).toBeVisible();

  await getButton(page, 'Dismiss').click();
  await saveSentence(page, OFFERER_NOTE);
  await saveSentence(page, 'Met Priya Nair, offers app design');

  await expect.poll(async () => (await app.fetchRecords()).need).toHaveLength(3);
  await expect.poll(() => fetchStates(app)).toEqual(['dismissed']);
  await expect(getButton(page, 'Introduce')).toBeHidden();
});

test('acceptance 4: cancelling the share sheet leaves the suggestion new', async ({ app, page }) => {
  await shareDraft(app, page, 'cancelled');

  expect((await app.readFakeLog()).sharedTexts).toEqual([expect.stringContaining('Hi Jonas, hi Priya,')]);
  await expectOpenSuggestion(app, page);
});

test('acceptance 4: on Android, "Not yet" leaves the suggestion new', async ({ app, page }) => {
  await shareDraft(app, page, 'unknown');

  await getButton(page, 'Not yet').click();

  await expect(page.getByText('Did you send it?')).toBeHidden();
  await expectOpenSuggestion(app, page);
});

test('a completed share marks the pair as introduced', async ({ app, page }) => {
  await shareDraft(app, page, 'shared');

  await expect.poll(() => fetchStates(app)).toEqual(['introduced']);
  await expect(page.getByText('Worth introducing')).toBeHidden();
});
