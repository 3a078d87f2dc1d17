import { expect, test } from './support/fixtures';
import { askAssistant, saveSentence } from './support/sentences';

const LENA_NOTE = 'Met Lena Kraus, tax advisor, looking for new clients in Leipzig';

function getResult(page, name) {
  return page.getByRole('link', { name });
}

async function openAssistant(app, page, ...notes) {
  await app.createAccount();
  await app.open();
  for (const note of notes) await saveSentence(page, note);
  await page.getByRole('tab', { name: 'Assistant' }).click();
}

test('acceptance 2: the assistant finds a tax advisor for bookkeeping', async ({ app, page }) => {
  await openAssistant(app, page, LENA_NOTE);

  await askAssistant(page, 'Who can help with bookkeeping?');

  await expect(getResult(page, 'Lena Kraus')).toContainText('“tax advisor”');
  await getResult(page, 'Lena Kraus').click();
  await expect(page).toHaveURL(/\/contact\//);
});

test('a follow-up narrows the previous question to a city', async ({ app, page }) => {
  await openAssistant(app, page, LENA_NOTE, 'Met Sam Adeyemi, tax advisor, lives in Berlin');
  await askAssistant(page, 'Who is a tax advisor?');
  await expect(page.getByText('2 people you know could help.')).toBeVisible();

  await askAssistant(page, 'and in Berlin?');

  await expect(page.getByText(/^One person you know/)).toBeVisible();
  await expect(getResult(page, 'Sam Adeyemi')).toHaveCount(2);
});

test('a note told to the assistant is stored only after Save', async ({ app, page }) => {
  await openAssistant(app, page);
  await askAssistant(page, 'Remember that Ida Brandt lives in Bonn');
  await expect(page.getByRole('textbox', { name: 'Name', exact: true })).toHaveValue('Ida Brandt');
  expect(await app.fetchRecords()).toMatchObject({ contact: [], message: [] });

  await page.getByRole('button', { name: 'Save', exact: true }).click();

  await expect(page.getByText('Saved. I’ll remember that.')).toBeVisible();
  await expect.poll(() => app.fetchRecords()).toMatchObject({ contact: [{ homeCity: 'Bonn' }], message: [{}, {}] });
});

test('an instant answer scrolls into view when the history fills the screen', async ({ app, page }) => {
  await openAssistant(app, page, LENA_NOTE);
  for (const resultCount of [1, 2, 3, 4]) {
    await askAssistant(page, 'Who is a tax advisor?');
    await expect(getResult(page, 'Lena Kraus')).toHaveCount(resultCount);
  }

  await askAssistant(page, 'Do I know a dentist?');

  await expect(page.getByText('Nobody in your contacts matches that.')).toBeInViewport({ ratio: 1 });
});
