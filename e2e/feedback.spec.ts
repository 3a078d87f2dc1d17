import { expect, test } from './support/fixtures';

const ORIGINAL = 'the bell is confusing';

test('improved and edited feedback reaches the server with its sources', async ({ app, page }) => {
  await app.createAccount();
  await app.open();
  await page.getByRole('link', { name: /Tell us/ }).click();
  await page.getByRole('textbox', { name: 'Your feedback' }).fill(ORIGINAL);

  await page.getByRole('button', { name: 'Improve' }).click();
  const suggestion = page.getByRole('textbox', { name: 'Suggested' });
  const aiDraft = await suggestion.inputValue();
  await expect(page.getByRole('radio', { name: /Your words/ })).toContainText(ORIGINAL);
  await suggestion.fill(`${aiDraft} Thanks!`);
  await page.getByRole('button', { name: 'Send feedback' }).click();

  await expect(page.getByText('Your feedback has reached us.')).toBeVisible();
  expect((await app.fetchRecords()).feedback).toMatchObject([
    { original: ORIGINAL, aiDraft, sent: `${aiDraft} Thanks!` },
  ]);
});

test('a double tap on Send shows the confirmation', async ({ app, page }) => {
  await app.createAccount();
  await app.open('/feedback');
  await page.getByRole('textbox', { name: 'Your feedback' }).fill(ORIGINAL);

  await page.getByRole('button', { name: 'Send feedback' }).dblclick();

  await expect(page.getByText('Your feedback has reached us.')).toBeVisible();
});
