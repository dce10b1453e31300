import { addMinutes } from 'date-fns';
import { expect, it } from 'vitest';
import { createPredictiveMotor, type TestMotor } from '../../../test/support/monitoredMotor.js';
import { buildReading, FAULT, NORMAL } from '../../../test/support/monitoringBuilders.js';
import { useTestServer } from '../../../test/support/testServer.js';
import { hashSecret } from '../../secrets.js';
import { ingestReport } from './ingestReport.js';
import { findReportingSensor } from './reportQueries.js';

const server = await useTestServer();

/** Authenticates now. The returned function ingests one normal reading, taken 5 minutes ahead. */
async function beginReport({ sensorKey }: TestMotor) {
  const sensor = await findReportingSensor(server.services, hashSecret(sensorKey));
  if (!sensor) {
    throw new Error('Expected sensorKey to be valid');
  }
  return () => {
    const now = server.clock.now();
    const readings = [buildReading({ ...NORMAL, takenAt: addMinutes(now, 5) })];
    const report = { wifiSsid: 'Plant-IoT', rssiDbm: -58, batteryPct: 97, readings };
    return ingestReport(server.services, { sensor, report, now });
  };
}

it('keeps a fault that another report found in the meantime', async () => {
  const motor = await createPredictiveMotor(server);
  const finishReport = await beginReport(motor);
  await motor.sendHourlyReadings([FAULT]);

  await finishReport();

  expect(await motor.getDetail()).toMatchObject({ status: 'fault', latestReading: NORMAL });
});

it('follows a repair that began in the meantime', async () => {
  const motor = await createPredictiveMotor(server);
  const finishReport = await beginReport(motor);
  await motor.setRepairMode(true);

  const result = await finishReport();

  expect(result.sampleIntervalMin).toBe(1440);
  expect((await motor.getDetail()).status).toBe('repair');
});

it('rejects the readings of a sensor that was unlinked in the meantime', async () => {
  const motor = await createPredictiveMotor(server);
  const finishReport = await beginReport(motor);
  await motor.member.api.post(`/sensors/${motor.serial}/unlink`);

  expect(await finishReport()).toMatchObject({ acceptedCount: 0, rejectedCount: 1 });
});

it('refuses a sensor that was removed in the meantime', async () => {
  const motor = await createPredictiveMotor(server);
  const finishReport = await beginReport(motor);
  await motor.member.api.delete(`/sensors/${motor.serial}`);

  await expect(finishReport()).rejects.toMatchObject({ code: 'unauthorized' });
});
