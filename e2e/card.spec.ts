import { readFile } from 'node:fs/promises';

import ICAL from 'ical.js';
import decodeQrCode from 'jsqr';
import { PNG } from 'pngjs';

import { environment } from './support/environment';
import { expect, test } from './support/fixtures';

test.use({ deviceScaleFactor: 2 });

async function scanScreen(page) {
  const { data, width, height } = PNG.sync.read(await page.screenshot());
  return decodeQrCode(new Uint8ClampedArray(data), width, height)?.data;
}

async function openMe(app) {
  await app.createAccount();
  await app.open('/me');
  const [card] = (await app.fetchRecords()).ownCard;
  return { card, link: `${environment.apiUrl}/c/${card.slug}` };
}

function parseVCard(text) {
  return new ICAL.Component(ICAL.parse(text));
}

test('acceptance 10: a visitor gets the vCard and appears as pending', async ({ app, page, browser }) => {
  const { card, link } = await openMe(app);
  await expect.poll(() => scanScreen(page)).toBe(link);

  const visitorPage = await browser.newPage({ locale: 'en-GB' });
  await visitorPage.goto(link);
  await visitorPage.getByLabel('Name').fill('Noor Haddad');
  const download = visitorPage.waitForEvent('download');
  await visitorPage.getByRole('button', { name: 'Send and save contact' }).click();
  const vcard = parseVCard(await readFile(await (await download).path(), 'utf8'));
  await visitorPage.close();

  expect(vcard.getFirstPropertyValue('fn')).toBe(card.name);
  await expect(page.getByRole('button', { name: 'Accept as contact: Noor Haddad' })).toBeVisible();
  expect((await app.fetchRecords()).contact).toEqual([]);
});

test('an accepted visitor becomes a contact, with the offer to add a sentence', async ({ app, page, request }) => {
  const { link } = await openMe(app);
  await request.post(link, { form: { name: 'Noor Haddad', email: 'noor@example.com' }, failOnStatusCode: true });

  await page.getByRole('button', { name: 'Accept as contact: Noor Haddad' }).click();

  await expect(page.getByRole('dialog').getByRole('textbox')).toBeVisible();
  await expect
    .poll(() => app.fetchRecords())
    .toMatchObject({
      contact: [{ name: 'Noor Haddad', emails: ['noor@example.com'], source: 'cardVisitor' }],
      cardSubmission: [{ state: 'accepted' }],
    });
});

test('the offline QR code scans to a vCard with the edited values', async ({ app, page }) => {
  const [company, role] = ['Roth, Weiß; Partner', 'ü'.repeat(60)];
  await openMe(app);
  await page.getByRole('button', { name: 'Edit card' }).click();
  await page.getByLabel('Company').fill(company);
  await page.getByLabel('Role').fill(role);
  await page.getByRole('button', { name: 'Save' }).click();

  await page.getByRole('button', { name: 'Show QR code full screen' }).click();
  await page.getByRole('radio', { name: 'Offline code' }).click();

  await expect.poll(() => scanScreen(page)).toContain('BEGIN:VCARD');
  const vcard = parseVCard(await scanScreen(page));
  expect([vcard.getFirstPropertyValue('org'), vcard.getFirstPropertyValue('title')]).toEqual([company, role]);
});

test('replacing the link disables the old one', async ({ app, page, request }) => {
  const { link } = await openMe(app);
  await page.getByRole('button', { name: 'Edit card' }).click();

  await page.getByRole('button', { name: 'Replace link' }).click();
  await page.getByRole('button', { name: 'Replace my link' }).click();

  await expect(page.getByText('Your new link is ready')).toBeVisible();
  expect((await request.get(link)).status()).toBe(404);
});
