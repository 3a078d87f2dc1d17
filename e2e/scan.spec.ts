import { AppDriver } from './support/AppDriver';
import { environment } from './support/environment';
import { expect, test } from './support/fixtures';

function clickButton(page, name) {
  return page.getByRole('button', { name, exact: true }).last().click();
}

function locateCardImage(page) {
  return page.getByRole('button', { name: 'Show business card' }).locator('img').last();
}

async function readImageSize(page) {
  await expect.poll(() => locateCardImage(page).evaluate((image) => image.naturalWidth)).toBeGreaterThan(0);
  return locateCardImage(page).evaluate((image) => ({ width: image.naturalWidth, height: image.naturalHeight }));
}

async function dragMouse(page, start, end) {
  await page.mouse.move(start.x, start.y);
  await page.mouse.down();
  await page.mouse.move(end.x, end.y, { steps: 20 });
  await page.mouse.up();
}

test('acceptance 5: a scanned card prefills the fields and stays with the contact', async ({
  app,
  page,
  browser,
  request,
}) => {
  await app.createAccount();
  await app.open('/contacts');
  await clickButton(page, 'Scan card');
  await clickButton(page, 'Take photo');
  await clickButton(page, 'Read card');

  await expect(page.getByLabel('Name', { exact: true })).toHaveValue('Lena Kraus');
  await expect(page.getByLabel('Email', { exact: true })).toHaveValue('lena@kraus.example');
  await expect(page.getByLabel('Phone', { exact: true })).toHaveValue('+49 341 5550142');
  await clickButton(page, 'Save');
  await clickButton(page, 'Not now');
  await expect(page.getByRole('heading', { name: 'Lena Kraus', exact: true })).toBeVisible();
  const imageSize = await readImageSize(page);

  await test.step('Back leads to where the scan started', async () => {
    await clickButton(page, 'Back');
    await expect(page).toHaveURL('/contacts');
  });

  await expect.poll(() => app.fetchRecords()).toMatchObject({ contact: [{ source: 'scan' }] });
  const [{ id, cardImagePath }] = (await app.fetchRecords()).contact;

  await test.step('the image reaches the server', async () => {
    const imageUrl = `${environment.apiUrl}/contacts/${id}/images/${cardImagePath}`;
    const headers = { Authorization: `Bearer ${app.session.token}` };
    await expect.poll(async () => (await request.get(imageUrl, { headers })).status()).toBe(200);
  });

  await test.step('a second phone shows it', async () => {
    const secondPage = await browser.newPage();
    const secondApp = new AppDriver(secondPage, request);
    secondApp.session = app.session;
    await secondApp.open(`/contact/${id}`);
    expect(await readImageSize(secondPage)).toEqual(imageSize);
    await secondPage.close();
  });
});

test('dragging a corner and the body crops the photo', async ({ app, page }) => {
  await app.createAccount();
  await app.open('/scan');
  await clickButton(page, 'Choose from library');
  await clickButton(page, 'Whole photo');
  const photo = await page
    .getByRole('img', { name: /^Your photo/ })
    .locator('img')
    .last()
    .boundingBox();
  const pointAt = (xFraction, yFraction) => ({
    x: photo.x + photo.width * xFraction,
    y: photo.y + photo.height * yFraction,
  });

  await dragMouse(page, pointAt(1, 1), pointAt(0.5, 0.5));
  await dragMouse(page, pointAt(0.25, 0.25), pointAt(1, 1));
  await dragMouse(page, pointAt(0.5, 0.5), pointAt(0, 0.5));
  await clickButton(page, 'Read card');

  const { width, height } = await readImageSize(page);
  expect(width).toBeCloseTo(1200, -2);
  expect(height).toBeCloseTo(800, -2);
});
