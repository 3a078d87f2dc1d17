import { expect, test } from '../support/fixtures';

test('unknown route', async ({ app, page, translate, saveScreenshot }) => {
  await app.createAccount();
  await app.open('/unknown');

  await expect(page.getByText(translate('shell:notFound.title'))).toBeVisible();
  await saveScreenshot('not-found');
});

test('unreadable storage', async ({ app, page, translate, saveScreenshot }) => {
  await app.open('/', { isStorageReadFailing: true });

  await expect(page.getByText(translate('shell:storageError.title'))).toBeVisible();
  await saveScreenshot('storage-error');
});
