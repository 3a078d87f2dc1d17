import { buildContact, buildCreateOperation, buildTask } from '@/test/builders';

import { expect, test } from './support/fixtures';

const DAY_MS = 24 * 60 * 60 * 1000;

async function seedTask(app, fields) {
  const contact = buildContact();
  const task = buildTask({ contactId: contact.id, ...fields });
  await app.seedRecords(buildCreateOperation('contact', contact), buildCreateOperation('task', task));
}

function getButton(page, name) {
  return page.getByRole('button', { name, exact: true });
}

test('acceptance 8: the bell counts a task due today until it is done', async ({ app, page }) => {
  await app.seedRecords(buildCreateOperation('contact', buildContact()));
  await app.open();
  await page.getByRole('tab', { name: 'Contacts' }).click();
  await page.getByRole('button', { name: /Lena Kraus/ }).click();

  await getButton(page, 'Add task').click();
  await page.getByRole('textbox', { name: 'What to do' }).fill('Send the offer');
  await page.getByRole('radio', { name: 'Today' }).click();
  await getButton(page, 'Save').click();
  await getButton(page, 'Back').click();
  await page.getByRole('tab', { name: 'Home' }).click();

  await expect(getButton(page, 'Tasks, 1 due')).toHaveText('1');

  await getButton(page, 'Tasks, 1 due').click();
  await page.getByRole('checkbox', { name: 'Done: Send the offer' }).click();
  await getButton(page, 'Back').click();

  await expect(getButton(page, 'Tasks, 0 due')).toHaveText('');
  await expect.poll(async () => (await app.fetchRecords()).task).toMatchObject([{ state: 'done' }]);
});

test('a tapped reminder opens its task', async ({ app, page }) => {
  await seedTask(app, { title: 'Send the offer', dueAt: new Date(Date.now() + DAY_MS).toISOString() });
  await app.open();
  await expect(getButton(page, 'Tasks, 0 due')).toBeVisible();
  await expect.poll(async () => (await app.readFakeLog()).scheduledReminders).toHaveLength(1);

  await page.evaluate(() => {
    const { controls } = globalThis.wellmetPreview;
    controls.emitReminderTap(controls.log.scheduledReminders[0].target);
  });

  await expect(page.getByRole('textbox', { name: 'What to do' })).toHaveValue('Send the offer');
});

test.describe('in Auckland', () => {
  test.use({ timezoneId: 'Pacific/Auckland' });

  test('a task due on 24 June is under Today at 2027-06-23T20:00Z', async ({ app, page }) => {
    await seedTask(app, { dueAt: '2027-06-24T05:00:00.000Z' });
    await page.clock.setSystemTime('2027-06-23T20:00Z');
    await app.open();

    await getButton(page, 'Tasks, 1 due').click();

    await expect(page.getByRole('heading', { name: 'Today' })).toBeVisible();
  });
});
