import { expect, test } from './support/fixtures';

const LARGE_ADDRESS_BOOK_SIZE = 2500;

function clickButton(page, name) {
  return page.getByRole('button', { name, exact: true }).last().click();
}

test('acceptance 6: of 10 people, exactly the 2 checked ones are imported', async ({ app, page }) => {
  await app.createAccount();
  await app.open('/');
  await clickButton(page, 'Import');
  await expect(page.getByRole('checkbox', { checked: false })).toHaveCount(10);

  await page.getByRole('checkbox', { name: /Ben Sato/ }).click();
  await page.getByRole('checkbox', { name: /Dev Fernandes/ }).click();
  await clickButton(page, 'Import 2 people');

  await expect(page).toHaveURL('/contacts');
  await expect(page.getByPlaceholder('Search 2 people')).toBeVisible();
  await expect
    .poll(async () => (await app.fetchRecords()).contact.map(({ name }) => name).sort())
    .toEqual(['Ben Sato', 'Dev Fernandes']);
});

test('a double tap on Import does not stop the import', async ({ app, page }) => {
  await app.createAccount();
  await app.open('/import');
  await clickButton(page, 'Tick all');

  await page.getByRole('button', { name: 'Import 10 people' }).dblclick();

  await expect(page.getByText('10 people added')).toBeVisible();
});

test('acceptance 7: a denied permission shows the explanation and a Settings button', async ({ app, page }) => {
  await app.createAccount();
  await app.open('/import', { addressBookAccess: 'denied' });

  await expect(page.getByText('Allow access to contacts in Settings.')).toBeVisible();
  await clickButton(page, 'Open Settings');

  expect((await app.readFakeLog()).settingsOpenCount).toBe(1);
});

test('a large import waits offline, and finishes by itself after reconnecting', async ({ app, page }) => {
  await app.createAccount();
  await app.open('/import', { addressBookSize: LARGE_ADDRESS_BOOK_SIZE });
  await clickButton(page, 'Tick all');
  await app.changeFakeSettings({ isOnline: false });

  await clickButton(page, 'Import 2,500 people');
  await expect(page.getByText(/^[1-9][\d,]+ of 2,500 saved. The rest/)).toBeVisible();
  await app.changeFakeSettings({ isOnline: true });

  await expect(page.getByPlaceholder('Search 2,500 people')).toBeVisible({ timeout: 60_000 });
});
