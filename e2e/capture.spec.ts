import { expect, test } from './support/fixtures';

const SENTENCE = 'Met Lena Kraus, tax advisor, looking for new clients in Leipzig';

function getCaptureBox(page) {
  return page.getByRole('textbox', { name: 'Who did you meet?' });
}

function getField(page, name) {
  return page.getByRole('textbox', { name, exact: true });
}

async function submitSentence(page) {
  await getCaptureBox(page).fill(SENTENCE);
  await page.getByRole('button', { name: 'Send', exact: true }).click();
}

test.beforeEach(({ app }) => app.createAccount());

test('acceptance 1: the Confirm sheet shows the extraction, and Discard saves nothing', async ({ app, page }) => {
  await app.open();

  await submitSentence(page);

  await expect(getField(page, 'Name')).toHaveValue('Lena Kraus');
  await expect(getField(page, 'Offers')).toHaveValue('tax advisor');
  await expect(getField(page, 'Looking for')).toHaveValue('looking for new clients in Leipzig');
  await expect(getField(page, 'Lives in')).toHaveValue('Leipzig');

  await page.getByRole('button', { name: 'Discard' }).click();

  await expect(page.getByText('Draft discarded')).toBeVisible();
  await expect(page.getByText('Add your first person after your next conversation.')).toBeVisible();
  expect((await app.fetchRecords()).contact).toEqual([]);
});

test('Save stores the person, the note and the needs on the server', async ({ app, page }) => {
  await app.open();
  await submitSentence(page);

  await page.getByRole('button', { name: 'Save', exact: true }).click();

  await expect
    .poll(() => app.fetchRecords())
    .toMatchObject({
      contact: [{ name: 'Lena Kraus', homeCity: 'Leipzig', source: 'capture' }],
      note: [{ text: SENTENCE }],
      need: [{ active: true }, { active: true }],
    });
});

test('acceptance 9: dictation runs through a pause and appends to the text', async ({ app, page }) => {
  const dictationScript = [
    { text: 'met Ida', pauseMs: 5000 },
    { text: 'from Bonn', pauseMs: 0 },
  ];
  await app.open('/', { dictationScript });
  await getCaptureBox(page).fill('Hello');

  await page.getByRole('button', { name: 'Dictate' }).click();
  await expect(page.getByText('Hello met Ida from Bonn')).toBeVisible({ timeout: 20_000 });
  await page.getByRole('button', { name: 'Stop dictating' }).click();

  await expect(getCaptureBox(page)).toHaveValue('Hello met Ida from Bonn');
});

test('acceptance 11: an offline capture waits as a draft and opens on reconnect', async ({ app, page }) => {
  await app.open();
  await expect(page.getByText('Add your first person after your next conversation.')).toBeVisible();
  await app.changeFakeSettings({ isOnline: false });

  await submitSentence(page);
  await expect(page.getByRole('heading', { name: 'Waiting for a connection' })).toBeVisible();
  await app.changeFakeSettings({ isOnline: true });

  await expect(getField(page, 'Name')).toHaveValue('Lena Kraus');
});

test('acceptance 11: the draft survives a restart while offline', async ({ app, page }) => {
  await app.open('/', { isOnline: false });
  await submitSentence(page);
  await expect(getCaptureBox(page)).toHaveValue('');

  await page.reload();
  await expect(page.getByRole('button', { name: SENTENCE })).toBeVisible();
  await app.changeFakeSettings({ isOnline: true });

  await expect(getField(page, 'Name')).toHaveValue('Lena Kraus');
});
