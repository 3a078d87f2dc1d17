import { randomUUID } from 'node:crypto';

import { environment } from '../support/environment';
import { expect, test } from '../support/fixtures';

const CORS_HEADERS = { 'Access-Control-Allow-Origin': '*' };

function answerRoute(page, path, response, options?) {
  return page.route(
    environment.apiUrl + path,
    (route) => route.fulfill({ headers: CORS_HEADERS, ...response }),
    options,
  );
}

test('sign-in and card setup', async ({ app, page, translate, saveScreenshot }) => {
  const email = `mara.${randomUUID().slice(0, 4)}@example.com`;
  const emailInput = page.getByLabel(translate('auth:signIn.email'), { exact: true });
  const sendButton = page.getByRole('button', { name: translate('auth:signIn.sendLink') });
  const codeInput = page.getByLabel(translate('auth:checkMail.code'));
  const createButton = page.getByRole('button', { name: translate('card:setup.submit') });
  const features = { publicUrl: environment.apiUrl, appleClientId: 'app.wellmet.signin', hasWalletPass: true };
  await answerRoute(page, '/features', { json: features });
  await app.open();
  await expect(page.getByText(translate('auth:signIn.apple'))).toBeVisible();
  await saveScreenshot('auth-sign-in');

  await emailInput.fill('mara@example');
  await sendButton.click();
  await saveScreenshot('auth-sign-in-invalid');

  await emailInput.fill(email);
  await app.changeFakeSettings({ isOnline: false });
  await sendButton.click();
  await saveScreenshot('auth-sign-in-offline');

  await app.changeFakeSettings({ isOnline: true });
  await answerRoute(page, '/auth/magic', { status: 429 }, { times: 1 });
  await sendButton.click();
  await expect(page.getByText(translate('auth:signIn.rateLimited'))).toBeVisible();
  await saveScreenshot('auth-sign-in-rate-limited');

  await sendButton.click();
  await codeInput.fill('482');
  await saveScreenshot('auth-code');

  const { code } = await app.callApi('GET', `/dev/mail?to=${email}`);
  await codeInput.fill(code === '000000' ? '111111' : '000000');
  await expect(page.getByText(translate('auth:checkMail.invalidCode'))).toBeVisible();
  await saveScreenshot('auth-code-wrong');

  await codeInput.fill(code);
  await expect(createButton).toBeVisible();
  await saveScreenshot('auth-card-setup');

  await page.getByLabel(translate('card:form.field.name'), { exact: true }).fill('Mara Lindqvist');
  await page.getByLabel(translate('card:form.field.role')).fill('Founder');
  await app.changeFakeSettings({ isOnline: false });
  await createButton.click();
  await saveScreenshot('auth-card-setup-offline');
});

test('sign-in link', async ({ app, page, translate, saveScreenshot }) => {
  await app.open('/sign-in-link?token=expired', { isOnline: false });
  await expect(page.getByText(translate('auth:link.failedTitle'))).toBeVisible();
  await saveScreenshot('auth-link-offline');

  await app.changeFakeSettings({ isOnline: true });
  await page.getByRole('button', { name: translate('common:retry') }).click();
  await expect(page.getByText(translate('auth:link.expiredTitle'))).toBeVisible();
  await saveScreenshot('auth-link-expired');
});

test('expired session', async ({ app, page, translate, saveScreenshot }) => {
  await app.createAccount();
  await app.callApi('POST', '/auth/logout');
  await app.open();

  await page.getByRole('button', { name: translate('sync:signIn'), exact: true }).click();
  await saveScreenshot('auth-sign-in-expired');
});
