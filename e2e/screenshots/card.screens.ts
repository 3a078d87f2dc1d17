import { expect, test } from '../support/fixtures';

const LONG_NAME = 'Maximiliane Friederike von Hohenzollern-Sigmaringen-Oberhaus';

test('own card', async ({ app, page, translate, saveScreenshot }) => {
  const getButton = (key) => page.getByRole('button', { name: translate(key) });
  await app.createAccount('demoCopy');
  await app.open('/me');
  await expect(getButton('card:link.share')).toBeVisible();
  await saveScreenshot('card-me');

  await getButton('card:visitors.ignore').first().scrollIntoViewIfNeeded();
  await saveScreenshot('card-visitors');

  await getButton('card:qr.enlarge').click();
  await saveScreenshot('card-qr-link');
  await page.getByRole('radio', { name: translate('card:qr.offline.label') }).click();
  await saveScreenshot('card-qr-offline');
  await getButton('common:close').click();

  await getButton('card:edit').click();
  await saveScreenshot('card-edit');
  await getButton('card:link.replace').click();
  await saveScreenshot('card-replace-link');
});

test('long values and no visitors', async ({ app, page, translate, saveScreenshot }) => {
  const getButton = (key) => page.getByRole('button', { name: translate(key) });
  await app.createAccount();
  const fields = { name: LONG_NAME, role: 'ü'.repeat(300), company: 'Ö'.repeat(300) };
  await app.seedRecords({ action: 'update', type: 'ownCard', id: app.session.account.id, fields });
  await app.open('/me');
  await expect(page.getByText(LONG_NAME)).toBeVisible();
  await saveScreenshot('card-me-long');

  await page.getByText(translate('card:visitors.emptyMessage')).scrollIntoViewIfNeeded();
  await saveScreenshot('card-no-visitors');

  await app.changeFakeSettings({ isOnline: false });
  await getButton('card:qr.enlarge').click();
  await saveScreenshot('card-qr-too-long');
});

test('card not loaded', async ({ app, page, translate, saveScreenshot }) => {
  await app.createAccount();
  await app.open('/me', { isOnline: false });

  await expect(page.getByText(translate('card:missing.title'))).toBeVisible();
  await saveScreenshot('card-missing');
});
