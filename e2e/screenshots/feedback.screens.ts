import { expect, test } from '../support/fixtures';

const ORIGINAL = 'the bell thing is confusing i snoozed and then where did it go';

function getButton(page, name) {
  return page.getByRole('button', { name, exact: true });
}

test.beforeEach(({ app }) => app.createAccount());

test('improving and sending', async ({ app, page, translate, saveScreenshot }) => {
  await app.open();
  const invitation = page.getByRole('link', { name: translate('feedback:invitation') });
  await invitation.scrollIntoViewIfNeeded();
  await saveScreenshot('feedback-invitation');

  await invitation.click();
  await saveScreenshot('feedback-empty');

  const pendingRoute = new Promise((resolve) => void page.route('**/ai/draft-feedback', resolve));
  await page.getByRole('textbox', { name: translate('feedback:label') }).fill(ORIGINAL);
  await getButton(page, translate('feedback:improve')).click();
  await saveScreenshot('feedback-improving');

  await (await pendingRoute).continue();
  await expect(page.getByText(translate('feedback:choice.title'))).toBeVisible();
  await saveScreenshot('feedback-choice');

  await page.getByRole('radio', { name: translate('feedback:choice.original') }).click();
  await page.getByRole('textbox', { name: translate('feedback:choice.original') }).fill(`${ORIGINAL}. `.repeat(32));
  await saveScreenshot('feedback-choice-long');

  await getButton(page, translate('feedback:send')).click();
  await expect(page.getByText(translate('feedback:thanks.sent'))).toBeVisible();
  await saveScreenshot('feedback-thanks');
});

test('offline', async ({ app, page, translate, saveScreenshot }) => {
  await app.open('/feedback');
  await page.getByRole('textbox', { name: translate('feedback:label') }).fill(ORIGINAL);
  await app.changeFakeSettings({ isOnline: false });

  await getButton(page, translate('feedback:improve')).click();
  await expect(page.getByText(translate('common:aiError.offline'))).toBeVisible();
  await saveScreenshot('feedback-improve-failed');

  await getButton(page, translate('feedback:send')).click();
  await expect(page.getByText(translate('feedback:thanks.offline'))).toBeVisible();
  await saveScreenshot('feedback-queued');
});
