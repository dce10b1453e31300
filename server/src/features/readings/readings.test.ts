import { expect, it } from 'vitest';
import {
  createLearningMotor,
  createPredictiveMotor,
} from '../../../test/support/monitoredMotor.js';
import {
  FAULT,
  getTimeAtHour,
  NORMAL,
  repeatValue,
  STOPPED,
  WARNING,
} from '../../../test/support/monitoringBuilders.js';
import { useTestServer } from '../../../test/support/testServer.js';

const server = await useTestServer();
const NO_LIMITS = { baselineMmS: null, warningMmS: null, faultMmS: null };

it('lists the readings of the range, oldest first', async () => {
  const motor = await createLearningMotor(server);
  await motor.sendHourlyReadings(repeatValue(3, NORMAL));
  server.clock.advance({ hours: 23 });

  const readings = await motor.listReadings(1);

  expect(readings.map(({ takenAt }) => new Date(takenAt))).toEqual([
    getTimeAtHour(2),
    getTimeAtHour(3),
  ]);
});

it('gives no limits before a model exists', async () => {
  const motor = await createLearningMotor(server);
  await motor.sendHourlyReadings([NORMAL]);

  expect(await motor.listReadings()).toMatchObject([{ running: true, ...NO_LIMITS }]);
});

it('gives each reading the limits of its own operating mode', async () => {
  const motor = await createLearningMotor(server);
  await motor.sendHourlyReadings(
    repeatValue(120, [NORMAL, { rpm: 740, vibRmsMmS: 1 }, STOPPED]).flat(),
  );

  expect((await motor.listReadings()).slice(-3)).toMatchObject([
    { running: true, baselineMmS: 2, warningMmS: 3, faultMmS: 5 },
    { running: true, baselineMmS: 1, warningMmS: 1.5, faultMmS: 2.5 },
    { running: false, ...NO_LIMITS },
  ]);
});

it.each(['0', '367', '1.5', 'week'])('refuses days=%s', async (days) => {
  const motor = await createLearningMotor(server);

  expect((await motor.member.api.get(`/motors/${motor.id}/readings?days=${days}`)).status).toBe(
    400,
  );
});

it('puts only the alerts of the range on the timeline', async () => {
  const motor = await createPredictiveMotor(server);
  await motor.sendHourlyReadings([...repeatValue(30, WARNING), FAULT]);

  const { body } = await motor.member.api.get(`/motors/${motor.id}/timeline?days=1`);

  expect(body).toMatchObject({ alerts: [{ severity: 'fault' }] });
});

it('puts a repair that began before the range on the timeline', async () => {
  const motor = await createLearningMotor(server);
  await motor.setRepairMode(true);
  server.clock.advance({ hours: 72 });
  await motor.setRepairMode(false);

  const { body } = await motor.member.api.get(`/motors/${motor.id}/timeline?days=1`);

  expect(body).toMatchObject({
    from: getTimeAtHour(48).toISOString(),
    repairPeriods: [
      { startedAt: getTimeAtHour(0).toISOString(), endedAt: getTimeAtHour(72).toISOString() },
    ],
  });
});
