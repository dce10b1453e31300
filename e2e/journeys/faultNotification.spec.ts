import type { AlertPage } from '../../src/stores/api/generatedApi';
import { expect, test } from '../support/fixtures';

const MOTOR_NAME = 'Cooling pump 2';

test('a simulated fault goes from the report to the notification, the tap and the acknowledgement', async ({
  app,
  page,
  control,
}) => {
  const subscription = page.waitForRequest('**/push-messages/receive', { timeout: 0 });
  const organisation = await app.openSignedIn(
    { motors: [{ name: MOTOR_NAME, state: 'warning', acknowledgedHoursAgo: 0 }] },
    { permissions: { notifications: 'granted' } },
  );
  await subscription;

  await control.runMotorAction(organisation.getMotorId(MOTOR_NAME), 'degrade');
  await page
    .getByTestId('os-notification')
    .filter({ hasText: `Fault: ${MOTOR_NAME}` })
    .click();

  await expect(page.getByRole('heading', { name: MOTOR_NAME })).toBeVisible();
  await expect(app.getText('Fault').first()).toBeVisible();
  await app.getButton('Back').click();
  await app.openTab('alerts');
  await expect(app.getRow(`${MOTOR_NAME}, Fault`)).toContainText('Acknowledged by you');
  await expect
    .poll(async () => (await organisation.api.get<AlertPage>('/alerts')).data.items[0])
    .toMatchObject({ severity: 'fault', acknowledgedBy: organisation.user.id });
});
