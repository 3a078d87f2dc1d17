import ICAL from 'ical.js';

import { environment } from './support/environment';
import { expect, test } from './support/fixtures';

test('the language changes at once and lasts through a restart', async ({ app, page }) => {
  await app.createAccount();
  await app.open('/settings');

  await page.getByRole('button', { name: 'Language' }).click();
  await page.getByRole('radio', { name: 'Deutsch' }).click();

  await expect(page.getByRole('heading', { name: 'Einstellungen' })).toBeVisible();
  await expect.poll(() => app.callApi('GET', '/account')).toMatchObject({ locale: 'de' });
  await page.reload();
  await expect(page.getByRole('heading', { name: 'Einstellungen' })).toBeVisible();
});

test('the contacts export holds one vCard per contact', async ({ app, page }) => {
  await app.createAccount('demoCopy');
  await app.open('/settings');

  await page.getByRole('button', { name: 'Export my data' }).click();
  await page.getByRole('button', { name: 'A vCard file' }).click();

  await expect.poll(async () => (await app.readFakeLog()).sharedFiles).toHaveLength(1);
  const [{ base64 }] = (await app.readFakeLog()).sharedFiles;
  const vcards = ICAL.parse(Buffer.from(base64, 'base64').toString());
  expect(vcards).toHaveLength((await app.fetchRecords()).contact.length);
});

test('signing out ends the session and lasts through a restart', async ({ app, page }) => {
  await app.createAccount();
  await app.open('/settings');

  await page.getByRole('button', { name: 'Sign out' }).click();
  await page.getByRole('dialog').getByRole('button', { name: 'Sign out' }).click();

  await expect(page.getByLabel('Email', { exact: true })).toHaveValue('');
  await expect(app.callApi('GET', '/account')).rejects.toThrow('401');
  await page.goto('/');
  await expect(page.getByRole('button', { name: 'Email me a sign-in link' })).toBeVisible();
});

test('deleting the account removes the public page and opens sign-in', async ({ app, page, request }) => {
  await app.createAccount();
  const [{ slug }] = (await app.fetchRecords()).ownCard;
  await app.open('/settings');

  await page.getByRole('button', { name: 'Delete account' }).click();
  await page.getByRole('button', { name: 'Delete everything' }).click();

  await expect(page.getByRole('button', { name: 'Email me a sign-in link' })).toBeVisible();
  expect((await request.get(`${environment.apiUrl}/c/${slug}`)).status()).toBe(404);
});
