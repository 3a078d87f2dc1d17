import { buildPair } from '@/features/intros/__tests__/pairs';

import { expect, test } from '../support/fixtures';

const LONG_NAME = 'Maximiliane-Friederike von Hohenzollern-Sigmaringen zu Weiden';

test('suggestions and the composer', async ({ app, page, translate, saveScreenshot }) => {
  const getButton = (key) => page.getByRole('button', { name: translate(key), exact: true });
  await app.createAccount('demoCopy');
  await app.open('/', { shareResult: 'unknown' });

  await getButton('intros:introduce').first().scrollIntoViewIfNeeded();
  await saveScreenshot('intros-home');

  await getButton('intros:introduce').first().click();
  await saveScreenshot('intros-composer');

  await page.getByRole('radio').last().click();
  await getButton('common:copy').click();
  await saveScreenshot('intros-composer-ask-first');

  await page.getByRole('radio').first().click();
  await getButton('intros:composer.share').click();
  await expect(page.getByText(translate('intros:sentQuestion.title'))).toBeVisible();
  await saveScreenshot('intros-sent-question');
});

test('all suggestions', async ({ app, page, translate, saveScreenshot }) => {
  const getButton = (key) => page.getByRole('button', { name: translate(key), exact: true }).first();
  const longPair = buildPair({ seeker: { name: LONG_NAME }, suggestion: { score: 1 } });
  const sentence = longPair.seek.sentence + ', ideally someone who has worked on travel products'.repeat(40);
  await app.seedRecords(...longPair.operations, ...buildPair().operations, {
    action: 'update',
    type: 'need',
    id: longPair.seek.id,
    fields: { sentence },
  });
  await app.open('/intros');

  await getButton('intros:introduce').click();
  await saveScreenshot('intros-composer-long');

  await getButton('common:close').click();
  await page
    .getByRole('button', { name: translate('intros:later'), exact: true })
    .last()
    .click();
  await saveScreenshot('intros-all');

  await getButton('common:back').click();
  await saveScreenshot('intros-home-postponed');

  await page.getByRole('button', { name: translate('intros:showAll') }).click();
  await getButton('intros:dismiss').click();
  await saveScreenshot('intros-dismissed');
  await getButton('intros:dismiss').click();
  await expect(page.getByText(translate('intros:empty.title'))).toBeVisible();
  await saveScreenshot('intros-empty');
});
