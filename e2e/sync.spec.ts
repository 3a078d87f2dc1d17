import { expect, test } from './support/fixtures';

test('a server that does not answer times out, and the app syncs once it answers again', async ({ app, page }) => {
  await app.createAccount('demoCopy');
  await page.route('**/sync/changes*', () => {});
  await app.open();
  await expect(page.getByText('Can’t sync right now.')).toBeVisible({ timeout: 60_000 });

  await page.unrouteAll();

  await expect(page.getByText('Worth introducing')).toBeVisible({ timeout: 60_000 });
});
