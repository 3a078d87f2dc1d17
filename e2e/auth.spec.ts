import { randomUUID } from 'node:crypto';

import { expect, test } from './support/fixtures';

async function requestMail(app, page, email) {
  await page.getByLabel('Email', { exact: true }).fill(email);
  await page.getByRole('button', { name: 'Email me a sign-in link' }).click();
  await expect(page.getByRole('heading', { name: 'Check your email' })).toBeVisible();
  return app.callApi('GET', `/dev/mail?to=${encodeURIComponent(email)}`);
}

test('a new user signs in with the code, sets up a card and reaches Home', async ({ app, page }) => {
  await app.open();
  const { code } = await requestMail(app, page, ` New-${randomUUID()}@Example.com `);

  await page.getByLabel('6-digit code').fill(`${code.slice(0, 3)} ${code.slice(3)}`);
  await page.getByLabel('Name', { exact: true }).fill('Ida Brandt');
  await page.getByLabel('Website').fill('brandt-müller.example');
  await page.getByRole('button', { name: 'Create my card' }).click();

  await expect(page.getByText('Add your first person after your next conversation.')).toBeVisible();
  await page.getByRole('tab', { name: 'Me', exact: true }).click();
  await expect(page.getByText('Ida Brandt')).toBeVisible();
});

test('the link from the mail signs in on a cold start', async ({ app, page }) => {
  await app.open();
  const { linkToken } = await requestMail(app, page, `${randomUUID()}@example.com`);

  await page.goto(`/sign-in-link?token=${linkToken}`);

  await expect(page.getByRole('heading', { name: 'Your card' })).toBeVisible();
});

test('a used link explains itself and leads to a new one', async ({ app, page }) => {
  const email = `${randomUUID()}@example.com`;
  await app.callApi('POST', '/auth/magic', { email, locale: 'en' });
  const { linkToken } = await app.callApi('GET', `/dev/mail?to=${email}`);
  await app.callApi('POST', '/auth/magic/redeem', { linkToken });

  await app.open(`/sign-in-link?token=${linkToken}`);

  await expect(page.getByText('This link no longer works')).toBeVisible();
  await page.getByRole('button', { name: 'Get a new link' }).click();
  await expect(page.getByRole('button', { name: 'Email me a sign-in link' })).toBeVisible();
});

test('a link opened during a session switches the account on request', async ({ app, page }) => {
  const email = `${randomUUID()}@example.com`;
  await app.callApi('POST', '/auth/magic', { email, locale: 'en' });
  const { linkToken } = await app.callApi('GET', `/dev/mail?to=${email}`);
  await app.createAccount();
  await app.open(`/sign-in-link?token=${linkToken}`);

  await page.getByRole('button', { name: 'Switch account' }).click();
  await page.getByRole('button', { name: 'Sign out' }).click();

  await expect(page.getByRole('heading', { name: 'Your card' })).toBeVisible();
  await expect(page.getByLabel('Email', { exact: true })).toHaveValue(email);
});

test('an expired session signs in again from the banner', async ({ app, page }) => {
  await app.createAccount();
  await app.callApi('POST', '/auth/logout');
  await app.open();
  await page.getByRole('button', { name: 'Sign in', exact: true }).click();

  const { code } = await requestMail(app, page, app.session.account.email);
  await page.getByLabel('6-digit code').fill(code);

  await expect(page.getByRole('heading', { name: 'Home' })).toBeVisible();
  await expect(page.getByText('Sign in again to sync')).toBeHidden();
});
