import { buildContact, buildCreateOperation } from '@/test/builders';

import { expect, test } from '../support/fixtures';

const SENTENCE = 'Met Lena Kraus, tax advisor, looking for new clients in Leipzig. Call her Friday.';
const LONG_NAME = 'Maximiliane Friederike von Hohenzollern-Sigmaringen-Oberhaus';
const LONG_SENTENCE =
  `Met ${LONG_NAME}, head of international partnerships at Northern Lights Renewable Energy Cooperative, ` +
  'looking for a logistics partner who can move turbine blades by rail. Her birthday is 14 March, ' +
  `email max@example.com. ${'We talked about the long winter and the new harbour. '.repeat(34)}`;

function getButton(page, name) {
  return page.getByRole('button', { name, exact: true }).last();
}

async function submitSentence(page, translate, sentence) {
  await page.getByRole('textbox', { name: translate('capture:box.prompt') }).fill(sentence);
  await getButton(page, translate('capture:box.submit')).click();
}

async function waitForFields(page, translate) {
  await expect(getButton(page, translate('common:save'))).toBeVisible();
}

test('first capture', async ({ app, page, translate, saveScreenshot }) => {
  await app.createAccount();
  await app.open();
  await expect(page.getByText(translate('home:empty.title'))).toBeVisible();
  await saveScreenshot('home-empty');

  await submitSentence(page, translate, SENTENCE);
  await waitForFields(page, translate);
  await saveScreenshot('confirm-new');

  await getButton(page, translate('capture:task.showOptions')).click();
  await getButton(page, translate('capture:moreDetails')).scrollIntoViewIfNeeded();
  await saveScreenshot('confirm-task');

  await getButton(page, translate('capture:moreDetails')).click();
  await saveScreenshot('confirm-more-details');
  await getButton(page, translate('capture:field.phone')).click();
  await page.getByRole('textbox', { name: translate('capture:field.phone') }).fill('+49 341 555 0142');

  await getButton(page, translate('common:close')).click();
  await saveScreenshot('confirm-unsaved');
  await getButton(page, translate('common:unsavedChanges.keepEditing')).click();
  await expect(page.getByText(translate('common:unsavedChanges.title'))).toBeHidden();

  await getButton(page, translate('common:save')).click();
  await expect(getButton(page, translate('capture:viewContact'))).toBeVisible();
  await saveScreenshot('home-saved');

  await submitSentence(page, translate, LONG_SENTENCE);
  await page.getByRole('textbox', { name: translate('capture:field.name'), exact: true }).fill(LONG_NAME);
  await saveScreenshot('confirm-long');
  await getButton(page, translate('common:save')).click();
  await expect(page.getByText(translate('capture:title'))).toBeHidden();
  await saveScreenshot('home-long');
});

test('name matching', async ({ app, page, translate, saveScreenshot }) => {
  await app.seedRecords(
    buildCreateOperation('contact', buildContact({ name: 'Lena Kraus', role: 'Accountant', homeCity: 'Dresden' })),
    buildCreateOperation('contact', buildContact({ name: 'Lena Vogel', role: 'CTO', company: 'Veldwerk' })),
  );
  await app.open();
  await expect(page.getByText(translate('home:noNotes.title'))).toBeVisible();
  await saveScreenshot('home-no-notes');

  await submitSentence(page, translate, 'Met Lena, tax advisor, she lives in Leipzig now');
  await waitForFields(page, translate);
  await saveScreenshot('confirm-ambiguous');

  await page.getByRole('radio', { name: 'Lena Kraus' }).click();
  await saveScreenshot('confirm-changed-facts');
});

test('extraction states', async ({ app, page, translate, saveScreenshot }) => {
  await app.createAccount();
  await app.open();
  const pendingRoute = new Promise((resolve) => void page.route('**/ai/**', resolve));

  await submitSentence(page, translate, SENTENCE);
  await expect(page.getByText(translate('capture:extracting'))).toBeVisible();
  await saveScreenshot('confirm-loading');

  await (await pendingRoute).fulfill({ status: 503, headers: { 'Access-Control-Allow-Origin': '*' } });
  await expect(page.getByText(translate('capture:textKept'))).toBeVisible();
  await saveScreenshot('confirm-failed');

  await getButton(page, translate('capture:fillInManually')).click();
  await getButton(page, translate('common:save')).click();
  await expect(page.getByText(translate('capture:blocked.name'))).toBeVisible();
  await saveScreenshot('confirm-missing-name');
});

test('full account, drafts and dictation', async ({ app, page, translate, saveScreenshot }) => {
  await app.createAccount('demoCopy');
  await app.open();
  await expect(page.getByText(translate('home:recentNotes'))).toBeVisible();
  await saveScreenshot('home');

  await app.changeFakeSettings({ isOnline: false, dictationFailure: 'permissionDenied' });
  await submitSentence(page, translate, 'Ben Sato, Kumo Labs, hiring two backend engineers in Osaka');
  await getButton(page, translate('dictation:start')).click();
  await expect(page.getByText(translate('dictation:problem.permissionDenied'))).toBeVisible();
  await saveScreenshot('home-microphone-denied');

  await getButton(page, translate('capture:drafts.actions')).click();
  await saveScreenshot('home-draft-menu');
  await getButton(page, translate('capture:drafts.edit')).click();
  await expect(getButton(page, translate('common:save'))).toBeVisible();
  await saveScreenshot('home-draft-edit');
  await getButton(page, translate('common:cancel')).click();

  await app.changeFakeSettings({ dictationFailure: null });
  await getButton(page, translate('dictation:start')).click();
  await expect(page.getByText('Atlas Freight, she')).toBeVisible();
  await saveScreenshot('home-offline-dictation');
});

test('returned draft', async ({ app, page, translate, saveScreenshot }) => {
  const contact = buildContact();
  await app.seedRecords(buildCreateOperation('contact', contact));
  await app.open();
  await submitSentence(page, translate, SENTENCE);
  await waitForFields(page, translate);

  await app.seedRecords({ action: 'delete', type: 'contact', id: contact.id });
  await getButton(page, translate('common:save')).click();

  await expect(page.getByText(translate('capture:drafts.returned'))).toBeVisible();
  await saveScreenshot('home-returned-draft');
});
