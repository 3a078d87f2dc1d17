import { buildContact, buildCreateOperation } from '@/test/builders';

import { expect, test } from '../support/fixtures';

function clickButton(page, name) {
  return page.getByRole('button', { name, exact: true }).last().click();
}

test('list', async ({ app, page, translate, saveScreenshot }) => {
  await app.seedRecords(buildCreateOperation('contact', buildContact({ name: 'Amélie Brun' })));
  await app.open('/import');
  await page.getByRole('checkbox', { name: /Ben Sato/ }).click();
  await page.getByRole('checkbox', { name: /Dev Fernandes/ }).click();
  await saveScreenshot('import-list');

  await page.getByRole('searchbox').fill('Quentin');
  await saveScreenshot('import-no-results');

  await clickButton(page, translate('import:submit', { count: 2 }));
  await saveScreenshot('import-result');
});

test('access', async ({ app, page, translate, saveScreenshot }) => {
  async function reopenWith(fakeSettings) {
    await app.changeFakeSettings(fakeSettings);
    await clickButton(page, translate('common:back'));
    await clickButton(page, translate('home:empty.import'));
  }

  await app.createAccount();
  await app.open('/import', { addressBookAccess: 'denied' });
  await expect(page.getByText(translate('import:denied.title'))).toBeVisible();
  await saveScreenshot('import-denied');

  await reopenWith({ addressBookAccess: 'limited' });
  await saveScreenshot('import-limited');

  await reopenWith({ addressBookAccess: 'granted', addressBookSize: 0 });
  await saveScreenshot('import-empty');
});

test('large import', async ({ app, page, translate, saveScreenshot }) => {
  await app.createAccount();
  await app.open('/import', { addressBookSize: 10_000 });
  await clickButton(page, translate('import:selectAll'));
  await clickButton(page, translate('import:submit', { count: 10_000 }));
  await page.waitForRequest((request) => request.method() === 'POST');
  await saveScreenshot('import-progress');

  await app.changeFakeSettings({ isOnline: false });
  await expect(page.getByText(translate('import:progress.waitingTitle'))).toBeVisible();
  await saveScreenshot('import-offline');
});
