import { expect, test } from '../support/fixtures';
import { startLoopbackProvider, VALID_SETTINGS } from '../support/loopbackProvider';

let provider;

test.beforeEach(async () => {
  provider = await startLoopbackProvider();
});

test.afterEach(() => provider.stop());

test('own key', async ({ app, page, translate, saveScreenshot }) => {
  const pressButton = (key) => page.getByRole('button', { name: translate(key), exact: true }).click();
  const getField = (name) => page.getByLabel(translate(`ownKey:field.${name}`), { exact: true });
  await app.createAccount();
  await app.open('/settings');
  const ownKeySwitch = page.getByRole('switch', { name: translate('ownKey:switch') });
  await expect(ownKeySwitch).toBeEnabled();
  await saveScreenshot('own-key-off');

  await ownKeySwitch.click();
  await expect(getField('baseUrl')).toBeVisible();
  await saveScreenshot('own-key-missing');

  await getField('baseUrl').fill('http://ai.example.org');
  await pressButton('common:save');
  await saveScreenshot('own-key-invalid');

  await getField('baseUrl').fill(provider.baseUrl);
  await getField('model').fill(VALID_SETTINGS.model);
  await getField('key').fill('invalid-key');
  await pressButton('ownKey:test');
  await expect(page.getByText(translate('ownKey:testResult.wrongKey'))).toBeVisible();
  await saveScreenshot('own-key-wrong-key');

  await getField('key').fill(VALID_SETTINGS.key);
  await pressButton('common:save');
  await pressButton('ownKey:test');
  await expect(page.getByText(translate('ownKey:testResult.ok'))).toBeVisible();
  await saveScreenshot('own-key-saved');

  await ownKeySwitch.click();
  await saveScreenshot('own-key-remove');
});

test('second phone', async ({ app, page, translate, saveScreenshot }) => {
  await app.createAccount();
  await app.callApi('PATCH', '/account', { requiresOwnKey: true });
  await app.open('/assistant');

  await page.getByRole('button', { name: translate('assistant:example.offer') }).click();

  await expect(page.getByText(translate('common:aiError.ownKeyRequired'))).toBeVisible();
  await saveScreenshot('own-key-required');
});
