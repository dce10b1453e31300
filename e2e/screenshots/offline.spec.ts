import { expect, test } from '../support/fixtures';

const MOTOR_NAME = 'Tower fan 1';

test('pending and failed changes', async ({ app, page, t, captureScreen }) => {
  const organisation = await app.openSignedIn({
    motors: [{ name: MOTOR_NAME, location: 'Riverside' }],
  });
  await app.getRow(MOTOR_NAME).click();
  await expect(page.getByText(t('motorDetail:verdict.normal.advice'))).toBeVisible();
  await app.setOnline(false);
  const syncBar = page.getByTestId('sync-bar').last();
  const closeSheetButton = page
    .getByTestId('sheet')
    .getByRole('button', { name: t('common:actions.close') });

  await syncBar.click();
  await expect(app.getText(t('sync:sheet.emptyTitle'))).toBeVisible();
  await captureScreen('sync-sheet-empty');
  await closeSheetButton.click();

  await app.getRow(t('motorDetail:repair.enter')).click();
  await app.getButton(t('motorDetail:repair.enterConfirm')).click();
  await syncBar.click();
  await expect(app.getText(t('sync:sheet.waitingNote'))).toBeVisible();
  await captureScreen('sync-sheet-waiting');
  await closeSheetButton.click();

  await organisation.technicianApi.post(`/sensors/${organisation.getSerial(MOTOR_NAME)}/unlink`);
  await app.setOnline(true);
  await expect(app.getText(t('sync:notSaved.title'))).toBeVisible();
  await captureScreen('sync-refused-message');
  await expect(app.getText(t('sync:notSaved.title'))).toBeHidden();
  await captureScreen('sync-bar-failed');

  await syncBar.click();
  await expect(app.getText(t('sync:sheet.failed'))).toBeVisible();
  await captureScreen('sync-sheet-failed');
});

test('error boundary', async ({ app, t, captureScreen, consoleProblems }) => {
  await app.openSignedIn();
  await expect(app.getButton(t('common:commissionSensor'))).toBeVisible();
  await app.setOnline(false);
  await expect
    .poll(() => app.scriptPhone((phone) => phone.storage.getItem('rotorvia:motors')))
    .toContain('[]');
  await app.scriptPhone((phone) =>
    phone.storage.setItem('rotorvia:motors', '{"items":[null],"_persist":{"version":1}}'),
  );
  await app.restart();
  await expect(app.getText(t('errors:crash.title'))).toBeVisible();
  await captureScreen('app-error');
  // React logs the error that this test provokes.
  consoleProblems.length = 0;
});
