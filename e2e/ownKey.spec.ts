import { expect, test } from './support/fixtures';
import { startLoopbackProvider, VALID_SETTINGS } from './support/loopbackProvider';
import { askAssistant } from './support/sentences';

const QUESTION = 'Who keeps bees?';

let provider;
let serverAiRequests;

async function fillSettings(page, overrides) {
  const { baseUrl, model, key } = { baseUrl: provider.baseUrl, ...VALID_SETTINGS, ...overrides };
  await page.getByLabel('Base URL').fill(baseUrl);
  await page.getByLabel('Model').fill(model);
  await page.getByLabel('Key', { exact: true }).fill(key);
}

async function saveSettings(page, overrides = {}) {
  await fillSettings(page, overrides);
  await page.getByRole('button', { name: 'Save' }).click();
  await expect(page.getByText('Saved and in use on this phone')).toBeVisible();
}

async function leaveSettingsAndAsk(page) {
  await page.getByRole('button', { name: 'Back', exact: true }).click();
  await page.getByRole('tab', { name: 'Assistant' }).click();
  await askAssistant(page, QUESTION);
}

test.beforeEach(async ({ app, page }) => {
  provider = await startLoopbackProvider();
  serverAiRequests = [];
  page.on('request', (request) => {
    if (new URL(request.url()).pathname.startsWith('/ai/')) serverAiRequests.push(request.url());
  });
  await app.createAccount();
  await app.open('/settings');
  await page.getByRole('switch', { name: 'Use my own AI key' }).click();
  await expect(page.getByLabel('Base URL')).toBeVisible();
});

test.afterEach(() => provider.stop());

test('acceptance 12: an invalid own key shows the provider error and reaches no other provider', async ({ page }) => {
  await saveSettings(page, { key: 'invalid-key' });

  await leaveSettingsAndAsk(page);

  await expect(page.getByText('Your AI provider did not respond')).toBeVisible();
  expect(JSON.stringify(provider.requestBodies)).toContain(QUESTION);
  expect(serverAiRequests).toEqual([]);
});

test('a valid own key answers without an AI request to the server', async ({ page }) => {
  await saveSettings(page);

  await leaveSettingsAndAsk(page);

  await expect(page.getByText('Nobody in your contacts matches that.')).toBeVisible();
  expect(serverAiRequests).toEqual([]);
});

test('without a saved key, the assistant leads to Settings and sends nothing', async ({ page }) => {
  await leaveSettingsAndAsk(page);

  await page.getByRole('button', { name: 'Open Settings' }).click();

  await expect(page.getByText('AI is paused until you save a key on this phone.')).toBeVisible();
  expect(serverAiRequests).toEqual([]);
});

test('Test tells a wrong key from a wrong model and a wrong address', async ({ page }) => {
  const cases = [
    [{ key: 'invalid-key' }, 'Your provider didn’t accept this key.'],
    [{ model: 'other-model' }, 'Your provider doesn’t offer this model.'],
    [{ baseUrl: `${provider.baseUrl}/other` }, 'No AI provider answers at this address.'],
    [{}, 'Your provider answered'],
  ];

  for (const [overrides, expectedMessage] of cases) {
    await fillSettings(page, overrides);
    await page.getByRole('button', { name: 'Test' }).click();
    await expect(page.getByText(expectedMessage)).toBeVisible();
  }
});
