import { expect, test } from '../support/fixtures';

test('settings', async ({ app, page, translate, saveScreenshot }) => {
  async function capturePrompt(rowKey, name) {
    await page.getByRole('button', { name: translate(rowKey) }).click();
    await saveScreenshot(name);
    await page.keyboard.press('Escape');
    await expect(page.getByRole('dialog')).toBeHidden();
  }

  await app.createAccount();
  await app.open('/settings', { notificationPermission: 'granted' });
  await expect(page.getByText(translate('settings:appSection'), { exact: true })).toBeVisible();
  await saveScreenshot('settings');

  await capturePrompt('settings:language.title', 'settings-language');
  await page.getByText(/^Wellmet \d/).scrollIntoViewIfNeeded();
  await saveScreenshot('settings-account');
  await capturePrompt('settings:export.title', 'settings-export');
  await capturePrompt('auth:signOut.action', 'settings-sign-out');
  await capturePrompt('settings:deletion.action', 'settings-delete');
});

test('denied and offline', async ({ app, page, translate, saveScreenshot }) => {
  await app.createAccount();
  await app.open('/settings', { notificationPermission: 'denied', dictationAvailability: 'unsupported' });
  await page.getByText(translate('settings:reminders.denied')).scrollIntoViewIfNeeded();
  await saveScreenshot('settings-denied');

  await app.changeFakeSettings({
    isOnline: false,
    notificationPermission: 'undetermined',
    dictationAvailability: 'languageNotInstalled',
  });
  await page.reload();
  await page.getByText(translate('settings:reminders.undetermined')).scrollIntoViewIfNeeded();
  await saveScreenshot('settings-offline');
});
