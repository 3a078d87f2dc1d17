import { buildContact, buildCreateOperation, buildTask } from '@/test/builders';

import { expect, test } from '../support/fixtures';

const LONG_NAME = 'Maximiliane Alexandra von Hohenzollern-Sigmaringen-Lindqvist';

function getButton(page, name) {
  return page.getByRole('button', { name, exact: true });
}

/** Uses touch events, because a browser ends a mouse drag with a click on the row. */
async function swipeLeft(page, row) {
  const { x, y, width } = await row.boundingBox();
  const session = await page.context().newCDPSession(page);
  for (let offset = 10; offset <= 170; offset += 20) {
    const touchPoints = [{ x: x + width - offset, y: y + 10 }];
    await session.send('Input.dispatchTouchEvent', { type: offset === 10 ? 'touchStart' : 'touchMove', touchPoints });
  }
  await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
}

test('the list and its actions', async ({ app, page, translate, saveScreenshot }) => {
  await app.createAccount('demoCopy');
  await app.open('/tasks');
  await expect(page.getByRole('heading', { name: translate('tasks:section.overdue') })).toBeVisible();
  await saveScreenshot('tasks-list');

  await getButton(page, translate('tasks:action.menu', { title: 'Send the pitch deck' })).click();
  await saveScreenshot('tasks-menu');
  await getButton(page, translate('tasks:action.snoozeUntilTomorrow')).click();
  await expect(getButton(page, translate('common:undo'))).toBeVisible();
  await saveScreenshot('tasks-snoozed');

  await swipeLeft(page, page.getByRole('button', { name: /^Follow up on the quote/ }));
  await saveScreenshot('tasks-swipe');
  await expect(getButton(page, translate('common:save'))).toBeHidden();
});

test('adding a task', async ({ app, page, translate, saveScreenshot }) => {
  await app.seedRecords(buildCreateOperation('contact', buildContact({ role: 'Tax advisor', homeCity: 'Leipzig' })));
  await app.open('/tasks');
  await expect(page.getByText(translate('tasks:empty.title'))).toBeVisible();
  await saveScreenshot('tasks-empty');

  await getButton(page, translate('tasks:empty.action')).click();
  await saveScreenshot('tasks-person-picker');
  await page.getByRole('button', { name: /Lena Kraus/ }).click();
  await expect(page.getByText(translate('tasks:form.newTitle'), { exact: true }).last()).toBeVisible();
  await page.getByRole('radio', { name: translate('tasks:kind.call') }).click();
  await saveScreenshot('tasks-new');

  await page.getByRole('radio', { name: translate('tasks:kind.other') }).click();
  await getButton(page, translate('common:save')).click();
  await saveScreenshot('tasks-new-error');
});

test('no contacts', async ({ app, page, translate, saveScreenshot }) => {
  await app.createAccount();
  await app.open('/tasks');

  await expect(page.getByText(translate('tasks:noContacts.title'))).toBeVisible();
  await saveScreenshot('tasks-no-contacts');
});

test('long content', async ({ app, page, translate, saveScreenshot }) => {
  const contact = buildContact({ name: LONG_NAME });
  const tasks = [
    {
      kind: 'send',
      title: 'Send the revised venue list with prices and capacities. '.repeat(5).trim(),
      dueAt: '2026-11-03T08:00:00.000Z',
    },
    { kind: 'other', title: 'Book a table' },
    { kind: 'call', title: 'Call about the workshop', state: 'done' },
  ].map((fields) => buildTask({ contactId: contact.id, ...fields }));
  await app.seedRecords(
    buildCreateOperation('contact', contact),
    ...tasks.map((task) => buildCreateOperation('task', task)),
  );
  await app.open('/tasks');
  await expect(page.getByText('Book a table')).toBeVisible();
  await saveScreenshot('tasks-long');

  await page.getByRole('button', { name: /^Send the revised/ }).click();
  await expect(getButton(page, translate('tasks:action.complete'))).toBeVisible();
  await saveScreenshot('tasks-edit');

  await page.getByRole('link', { name: LONG_NAME }).click();
  await page.getByText('Call about the workshop').scrollIntoViewIfNeeded();
  await saveScreenshot('tasks-on-contact');
});
