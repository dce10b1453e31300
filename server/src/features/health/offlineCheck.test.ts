import { expect, it } from 'vitest';
import { createPredictiveMotor } from '../../../test/support/monitoredMotor.js';
import { useTestServer } from '../../../test/support/testServer.js';
import { raiseOfflineAlerts } from './offlineCheck.js';

const server = await useTestServer();

function runCheckAfter(minutes: number) {
  server.clock.advance({ minutes });
  return raiseOfflineAlerts(server.db, server.clock.now());
}

it('raises a warning with the minutes of silence', async () => {
  const motor = await createPredictiveMotor(server);

  await runCheckAfter(126);

  expect(await motor.listAlerts()).toMatchObject([
    { severity: 'warning', metric: 'sensorOffline', value: 126, threshold: 125 },
  ]);
});

it("does not change the motor's status", async () => {
  const motor = await createPredictiveMotor(server);

  await runCheckAfter(126);

  expect(await motor.getDetail()).toMatchObject({ status: 'normal', sensor: { online: false } });
});

it('raises one alert between concurrent checks', async () => {
  const motor = await createPredictiveMotor(server);

  await Promise.all([runCheckAfter(126), runCheckAfter(1), runCheckAfter(1)]);

  expect(await motor.listAlerts()).toHaveLength(1);
});

it('raises another alert when the sensor reports and goes silent again', async () => {
  const motor = await createPredictiveMotor(server);
  await runCheckAfter(126);
  await motor.sendReport();

  await runCheckAfter(126);

  expect(await motor.listAlerts()).toHaveLength(2);
});

it('raises no alert while a sensor still follows the repair interval', async () => {
  const motor = await createPredictiveMotor(server);
  await motor.setRepairMode(true);
  await motor.sendReport();
  await motor.setRepairMode(false);

  await runCheckAfter(1440);

  expect(await motor.listAlerts()).toEqual([]);
});
