import { buildContact, buildCreateOperation, buildNote } from '@/test/builders';

import { expect, test } from '../support/fixtures';

const LONG_NAME = 'Maximiliane-Friederike von Hohenzollern-Sigmaringen zu Weiden';
const FILLER = 'We talked about the conference and her plans for next year. '.repeat(17);
const INTERPRET_URL = '**/ai/interpret-message';

async function sendMessage(page, translate, text) {
  await page.getByRole('textbox', { name: translate('assistant:composer.label') }).fill(text);
  await page.getByRole('button', { name: translate('assistant:composer.send'), exact: true }).click();
}

function buildSailor(name, text) {
  const contact = buildContact({ name, homeCity: 'Kiel' });
  const note = buildNote({ contactId: contact.id, text });
  return [buildCreateOperation('contact', contact), buildCreateOperation('note', note)];
}

test('history', async ({ app, page, translate, saveScreenshot }) => {
  await app.createAccount('demoCopy');
  await app.open('/assistant');

  await expect(page.getByText(translate('assistant:summary.none'))).toBeVisible();
  await saveScreenshot('assistant-history');

  await sendMessage(page, translate, translate('assistant:example.seek'));
  await expect(page.getByRole('link', { name: 'Jonas Weber' })).toBeVisible();
  await saveScreenshot('assistant-seek');

  await sendMessage(page, translate, 'Remember that Ida Brandt lives in Bonn');
  await page.getByRole('button', { name: translate('common:save'), exact: true }).click();
  await expect(page.getByText(translate('assistant:saved'))).toBeVisible();
  await saveScreenshot('assistant-saved');

  await page.getByRole('button', { name: translate('common:moreActions') }).click();
  await page.getByRole('button', { name: translate('assistant:clear.action') }).click();
  await expect(page.getByText(translate('assistant:clear.title'))).toBeVisible();
  await saveScreenshot('assistant-clear');
});

test('states', async ({ app, page, translate, saveScreenshot }) => {
  await app.seedRecords(
    ...buildSailor(LONG_NAME, `${FILLER}She keeps a sailboat on the Baltic. ${FILLER}`),
    ...['Ida Brandt', 'Otto Lund', 'Maja Berg', 'Zoe Holm'].flatMap((name) => buildSailor(name, 'Owns a sailboat')),
  );
  await app.open('/assistant');
  await expect(page.getByText(translate('assistant:empty.title'))).toBeVisible();
  await saveScreenshot('assistant-empty');

  await app.changeFakeSettings({ isOnline: false });
  await saveScreenshot('assistant-offline');
  await app.changeFakeSettings({ isOnline: true });

  const heldRoute = new Promise((resolve) => page.route(INTERPRET_URL, resolve, { times: 1 }));
  await sendMessage(page, translate, 'Who has a sailboat?');
  await saveScreenshot('assistant-progress');

  await (await heldRoute).abort('timedout');
  await expect(page.getByRole('alert')).toBeVisible();
  await saveScreenshot('assistant-error');

  await page.getByRole('button', { name: translate('common:retry') }).click();
  await expect(page.getByRole('button', { name: translate('assistant:showMore', { count: 2 }) })).toBeVisible();
  await saveScreenshot('assistant-many');

  await sendMessage(page, translate, 'Who keeps a boat on the Baltic?');
  await expect(page.getByRole('link', { name: LONG_NAME }).last()).toBeVisible();
  await saveScreenshot('assistant-long');
});
