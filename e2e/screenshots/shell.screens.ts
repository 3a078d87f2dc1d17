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

test('first sync', async ({ app, page, translate, saveScreenshot }) => {
  const stalledRoutes = [];
  await app.createAccount('demoCopy');
  await page.route('**/sync/changes', (route) => route.continue({ url: `${route.request().url()}?limit=60` }));
  await page.route('**/sync/changes?after=*', (route) => stalledRoutes.push(route));
  await app.open();

  await expect.poll(() => stalledRoutes.length).toBe(1);
  await saveScreenshot('sync-first');

  await page.route('**/sync/changes?after=*', (route) => route.abort());
  await stalledRoutes[0].abort();
  await expect(page.getByText(translate('sync:failed'))).toBeVisible();
  await saveScreenshot('sync-failed');
});
