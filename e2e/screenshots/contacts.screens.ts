import { randomUUID } from 'node:crypto';

import { buildContact, buildCreateOperation, buildNeed, buildNote } from '@/test/builders';

import { expect, test } from '../support/fixtures';

const LONG_NAME = 'Maximiliane Alexandra von Hohenberg-Schwarzenfels zu Oberegg';
const LONG_NOTE = 'We talked about her move from Vienna, the new workshop and the apprentices. '.repeat(27).trim();

function clickButton(page, name) {
  return page.getByRole('button', { name }).last().click();
}

async function scrollToEnd(page) {
  await page.mouse.move(160, 400);
  await page.mouse.wheel(0, 5000);
}

test('list and search', async ({ app, page, translate, saveScreenshot }) => {
  await app.createAccount('demoCopy');
  await app.open('/contacts');
  await expect(page.getByText('Amélie Brun')).toBeVisible();
  await saveScreenshot('contacts-list');

  await page.getByLabel(translate('contacts:index')).hover();
  await page.mouse.down();
  await saveScreenshot('contacts-list-scrubbing');
  await page.mouse.up();

  await page.getByRole('searchbox').fill('design');
  await saveScreenshot('contacts-search');

  await app.changeFakeSettings({ isOnline: false });
  await page.getByRole('searchbox').fill('Quentin Zobel');
  await saveScreenshot('contacts-search-no-results-offline');

  await clickButton(page, translate('contacts:add.title'));
  await saveScreenshot('contacts-add-menu');
});

test('detail', async ({ app, page, translate, saveScreenshot }) => {
  await app.createAccount('demoCopy');
  const { id } = (await app.fetchRecords()).contact.find(({ name }) => name === 'Lena Kraus');
  await app.open(`/contact/${id}`);
  await expect(page.getByLabel(translate('contacts:cardImage.open'))).toBeAttached();
  await saveScreenshot('contact-detail');
  await scrollToEnd(page);
  await saveScreenshot('contact-detail-end');

  await clickButton(page, translate('contacts:cardImage.open'));
  await saveScreenshot('contact-card-image');
  await clickButton(page, translate('common:close'));
  await expect(page.getByRole('button', { name: translate('contacts:cardImage.remove') })).toBeHidden();

  await clickButton(page, translate('contacts:need.add'));
  await saveScreenshot('contact-need-sheet');
  await clickButton(page, translate('common:cancel'));
  await expect(page.getByRole('dialog')).toBeHidden();

  await page
    .getByRole('button', { name: translate('common:moreActions'), exact: true })
    .first()
    .click();
  await clickButton(page, translate('contacts:detail.delete'));
  await expect(page.getByText(translate('contacts:detail.deleteMessage'))).toBeVisible();
  await saveScreenshot('contact-delete');
});

test('long content and an unavailable card image', async ({ app, page, translate, saveScreenshot }) => {
  const contact = buildContact({
    name: LONG_NAME,
    role: 'Master cabinetmaker and managing partner',
    company: 'Hohenberg Möbelwerkstätten GmbH & Co. KG',
    phones: ['+43 1 5550123', '+43 660 5550987'],
    emails: ['maximiliane.hohenberg-schwarzenfels@moebelwerkstaetten.example'],
    birthday: { month: 9, day: 28, year: 1979 },
    cardImagePath: `${randomUUID()}.jpg`,
  });
  await app.seedRecords(
    buildCreateOperation('contact', contact),
    buildCreateOperation('note', buildNote({ contactId: contact.id, text: LONG_NOTE })),
    buildCreateOperation('need', buildNeed({ contactId: contact.id, kind: 'seek', sentence: 'a van', active: false })),
  );
  await app.open(`/contact/${contact.id}`);
  await expect(page.getByText(translate('contacts:cardImage.failed'))).toBeAttached();
  await saveScreenshot('contact-long');
  await scrollToEnd(page);
  await saveScreenshot('contact-long-image-failed');
  await app.changeFakeSettings({ isOnline: false });
  await saveScreenshot('contact-long-image-offline');

  await page
    .getByRole('button', { name: translate('common:moreActions'), exact: true })
    .first()
    .click();
  await clickButton(page, translate('contacts:detail.edit'));
  await expect(page.getByText(translate('contacts:form.editTitle'))).toBeVisible();
  await saveScreenshot('contact-edit');
});

test('first contact', async ({ app, page, translate, saveScreenshot }) => {
  await app.createAccount();
  await app.open('/contacts');
  await expect(page.getByText(translate('contacts:empty.title'))).toBeVisible();
  await saveScreenshot('contacts-empty');

  await clickButton(page, translate('contacts:add.title'));
  await clickButton(page, translate('contacts:add.manualHint'));
  await page.getByLabel(translate('contacts:field.emails'), { exact: true }).fill('ida@brandt');
  await clickButton(page, translate('common:save'));
  await saveScreenshot('contact-new-errors');
});

test('invitation, duplicate and deleted person', async ({ app, page, translate, saveScreenshot }) => {
  const contact = buildContact({ name: 'Ida Brandt', role: 'Patent attorney' });
  await app.seedRecords(buildCreateOperation('contact', contact));
  await app.open(`/contact/${contact.id}?addNote=1`);
  await expect(page.getByText(translate('contacts:note.notNow'))).toBeVisible();
  await saveScreenshot('contact-note-invitation');
  await clickButton(page, translate('contacts:note.notNow'));
  await saveScreenshot('contact-detail-empty');

  await page.goto('/contact/new?query=ida brandt');
  await clickButton(page, translate('common:save'));
  await saveScreenshot('contact-duplicate');

  await page.goto(`/contact/${randomUUID()}`);
  await expect(page.getByText(translate('contacts:missing.title'))).toBeVisible();
  await saveScreenshot('contact-deleted');
});
