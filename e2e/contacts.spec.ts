import { buildContact, buildCreateOperation } from '@/test/builders';

import { expect, test } from './support/fixtures';

test('a person is created, described, found, edited and deleted', async ({ app, page }) => {
  const clickButton = (name) => page.getByRole('button', { name, exact: true }).last().click();
  await app.createAccount();
  await app.open('/contacts');

  await test.step('create', async () => {
    await clickButton('Add a person');
    await clickButton(/^Manual/);
    await page.getByLabel('Name', { exact: true }).fill('Ida Brandt');
    await page.getByLabel('Phone', { exact: true }).fill('+49 30 5550123');
    await clickButton('Save');
    await expect(page.getByRole('heading', { name: 'Ida Brandt' })).toBeVisible();
  });

  await test.step('add a note, whose need is picked up', async () => {
    await clickButton('Add note');
    await page.getByLabel('Note', { exact: true }).fill('She keeps bees and is looking for a photographer');
    await clickButton('Save');
    await expect(page.getByRole('button', { name: 'Discard', exact: true })).toBeVisible();
    await expect(page.getByRole('textbox', { name: /Looking for/ })).toBeVisible();
    await clickButton('Save');
    await expect(page.getByRole('button', { name: /^Actions for “.*photographer”/ })).toBeVisible();
  });

  await test.step('add an offer', async () => {
    await clickButton('Add a need or offer');
    await page.getByRole('dialog').getByText('Offers', { exact: true }).click();
    await page.getByLabel('In your own words').fill('patent attorney');
    await clickButton('Save');
    await expect(page.getByRole('dialog')).toBeHidden();
  });

  await test.step('edit', async () => {
    await clickButton('More actions');
    await clickButton('Edit contact');
    await page.getByLabel('Lives in').fill('Bonn');
    await clickButton('Save');
    await expect
      .poll(() => app.fetchRecords())
      .toMatchObject({
        contact: [{ name: 'Ida Brandt', phones: ['+49 30 5550123'], homeCity: 'Bonn' }],
        note: [{ text: 'She keeps bees and is looking for a photographer' }],
        need: expect.arrayContaining([expect.objectContaining({ kind: 'offer', sentence: 'patent attorney' })]),
      });
  });

  await test.step('search after a reload', async () => {
    await page.goto('/contacts');
    await page.getByRole('searchbox').fill('bees');
    await clickButton(/Ida Brandt.*keeps bees/);
    await expect(page.getByText('Bonn', { exact: true })).toBeVisible();
  });

  await test.step('delete', async () => {
    await clickButton('More actions');
    await clickButton('Delete contact');
    await clickButton('Delete');
    await expect(page.getByText('No contacts yet')).toBeVisible();
    await expect.poll(() => app.fetchRecords()).toMatchObject({ contact: [], note: [], need: [] });
  });
});

test.describe('a long list', () => {
  async function scrubToLetter(page, letter) {
    const index = page.getByLabel('Jump to a letter');
    await index.hover({ position: { x: 14, y: 4 } });
    await page.mouse.down();
    const { x, y, height } = await index.getByText(letter).boundingBox();
    await page.mouse.move(x, y + height / 2, { steps: 5 });
    await page.mouse.up();
  }

  test.beforeEach(async ({ app }) => {
    for (const letter of 'ABCDEFGHIJKLMNOPQRSTUVWXYZ') {
      const contacts = Array.from({ length: 70 }, (_, index) => buildContact({ name: `${letter}ina ${index + 10}` }));
      await app.seedRecords(...contacts.map((contact) => buildCreateOperation('contact', contact)));
    }
    await app.open('/contacts');
  });

  test('scrolls to the letter under the finger', async ({ page }) => {
    await expect(page.getByPlaceholder('Search 1,820 people')).toBeVisible();

    await scrubToLetter(page, 'T');

    await expect(page.getByText('Tina 10')).toBeInViewport();
  });

  test('keeps its position while a person is open', async ({ page }) => {
    await expect(page.getByPlaceholder('Search 1,820 people')).toBeVisible();
    await scrubToLetter(page, 'T');

    await page.getByText('Tina 10').click();
    await page.getByRole('button', { name: 'Back' }).click();

    await expect(page.getByText('Tina 11')).toBeInViewport();
  });
});

test.describe('in Los Angeles', () => {
  test.use({ timezoneId: 'America/Los_Angeles' });

  test('a birthday keeps its day', async ({ app, page }) => {
    const contact = buildContact({ birthday: { month: 5, day: 14, year: 1985 } });
    await app.seedRecords(buildCreateOperation('contact', contact));

    await app.open(`/contact/${contact.id}`);

    await expect(page.getByText(/^14 May 1985 · \d+ years old$/)).toBeVisible();
  });
});
