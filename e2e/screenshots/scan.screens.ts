import { expect, test } from '../support/fixtures';

function clickButton(page, name) {
  return page.getByRole('button', { name, exact: true }).last().click();
}

test('scan', async ({ app, page, translate, saveScreenshot }) => {
  await app.createAccount();
  await app.open('/scan', { cameraPermission: 'denied', recognitionResult: 'empty' });
  await expect(page.getByText(translate('scan:source.heading'))).toBeVisible();
  await saveScreenshot('scan-source');

  await clickButton(page, translate('scan:source.camera'));
  await saveScreenshot('scan-denied');

  await app.changeFakeSettings({ cameraPermission: 'granted' });
  await clickButton(page, translate('scan:source.camera'));
  await saveScreenshot('scan-crop');

  await clickButton(page, translate('scan:crop.read'));
  await saveScreenshot('scan-no-text');

  await app.changeFakeSettings({ recognitionResult: 'failure' });
  await clickButton(page, translate('scan:crop.rotate'));
  await clickButton(page, translate('scan:crop.read'));
  await saveScreenshot('scan-rotated-failed');

  await app.changeFakeSettings({ recognitionResult: 'card' });
  await clickButton(page, translate('scan:crop.retake.camera'));
  await clickButton(page, translate('scan:crop.read'));
  await expect(page.getByText(translate('scan:form.title'))).toBeVisible();
  await saveScreenshot('scan-form');

  await clickButton(page, 'Steuerberatung');
  await saveScreenshot('scan-form-line-menu');
});
