import { addMinutes } from 'date-fns';
import { describe, expect, it } from 'vitest';
import { createLinkedMotor, getSensor } from '../../../test/support/assets.js';
import { START_TIME } from '../../../test/support/fakeClock.js';
import { createMember } from '../../../test/support/members.js';
import {
  createLearningMotor,
  createPredictiveMotor,
} from '../../../test/support/monitoredMotor.js';
import {
  buildHourlyReadings,
  buildReading,
  FAULT,
  NORMAL,
  repeatValue,
  STOPPED,
  WARNING,
} from '../../../test/support/monitoringBuilders.js';
import { useTestServer } from '../../../test/support/testServer.js';

const server = await useTestServer();

function buildCapture(waveform: number[]) {
  return { takenAt: START_TIME, sampleRateHz: 12_000, rpm: 1480, waveform };
}

describe('a report', () => {
  it('is answered with the counts, the interval and the server time', async () => {
    const motor = await createLearningMotor(server);

    const { body } = await motor.sendReport({ readings: [buildReading()] });

    expect(body).toEqual({
      acceptedCount: 1,
      rejectedCount: 0,
      sampleIntervalMin: 60,
      serverTime: START_TIME.toISOString(),
    });
  });

  it("updates the sensor's state", async () => {
    const motor = await createLearningMotor(server);
    const sensorState = { wifiSsid: 'Workshop', rssiDbm: -71, batteryPct: 42 };
    server.clock.advance({ days: 1 });

    await motor.sendReport(sensorState);

    expect(await getSensor(motor.member, motor.serial)).toMatchObject({
      ...sensorState,
      online: true,
    });
  });

  it('with an unknown key is refused', async () => {
    expect((await server.api.withToken('unknown-key').post('/sensor-reports', {})).status).toBe(
      401,
    );
  });

  it('with a low battery raises one warning', async () => {
    const motor = await createPredictiveMotor(server);

    await motor.sendReport({ batteryPct: 14 });
    await motor.sendReport({ batteryPct: 13 });

    expect(await motor.listAlerts()).toMatchObject([
      { severity: 'warning', metric: 'batteryPct', value: 14, threshold: 15 },
    ]);
  });

  it.each([
    {
      name: '1,000 readings',
      fields: { readings: repeatValue(1000, buildReading()) },
      expectedStatus: 200,
    },
    {
      name: '1,001 readings',
      fields: { readings: repeatValue(1001, buildReading()) },
      expectedStatus: 400,
    },
    {
      name: '63 samples',
      fields: { capture: buildCapture(repeatValue(63, 0)) },
      expectedStatus: 400,
    },
    {
      name: '65,536 samples',
      fields: { capture: buildCapture(repeatValue(65_536, Math.PI)) },
      expectedStatus: 200,
    },
    {
      name: '65,537 samples',
      fields: { capture: buildCapture(repeatValue(65_537, 0)) },
      expectedStatus: 400,
    },
    {
      name: 'more than 2 MB',
      fields: { padding: 'x'.repeat(2 * 1024 * 1024) },
      expectedStatus: 413,
    },
  ])('of $name is answered with $expectedStatus', async ({ fields, expectedStatus }) => {
    const motor = await createLearningMotor(server);

    expect((await motor.sendReport(fields)).status).toBe(expectedStatus);
  });
});

describe('a reading', () => {
  it.each([
    {
      name: 'from before the mount',
      reading: buildReading({ takenAt: addMinutes(START_TIME, -1) }),
    },
    {
      name: 'more than 5 minutes ahead',
      reading: buildReading({ takenAt: addMinutes(START_TIME, 6) }),
    },
    { name: 'with negative vibration', reading: buildReading({ vibRmsMmS: -1 }) },
    { name: 'with a huge speed', reading: buildReading({ rpm: 1e300 }) },
    {
      name: 'with an invalid date',
      reading: { ...buildReading(), takenAt: '2027-02-30T09:00:00Z' },
    },
    { name: 'with a missing field', reading: { takenAt: START_TIME } },
    { name: 'that is not an object', reading: 'reading' },
  ])('$name is rejected alone', async ({ reading }) => {
    const motor = await createLearningMotor(server);
    const validReading = buildReading({ takenAt: addMinutes(START_TIME, 5) });

    const { body } = await motor.sendReport({ readings: [reading, validReading] });

    expect(body).toMatchObject({ acceptedCount: 1, rejectedCount: 1 });
    expect(await motor.listReadings()).toMatchObject([
      { takenAt: validReading.takenAt.toISOString() },
    ]);
  });

  it('is rejected while the sensor is not mounted', async () => {
    const { sensorKey } = await createLinkedMotor(await createMember(server));
    const report = {
      wifiSsid: 'Plant-IoT',
      rssiDbm: -58,
      batteryPct: 97,
      readings: [buildReading()],
    };

    const { body } = await server.api.withToken(sensorKey).post('/sensor-reports', report);

    expect(body).toMatchObject({ acceptedCount: 0, rejectedCount: 1 });
  });

  it('that is repeated with other values changes nothing', async () => {
    const motor = await createPredictiveMotor(server);

    await motor.sendReport({ readings: [buildReading({ ...FAULT, takenAt: server.clock.now() })] });

    expect(await motor.getDetail()).toMatchObject({ status: 'normal', latestReading: NORMAL });
  });

  it('that is repeated within one report is stored and evaluated once', async () => {
    const motor = await createPredictiveMotor(server);
    const takenAt = addMinutes(server.clock.now(), 1);

    await motor.sendReport({
      readings: [buildReading({ ...WARNING, takenAt }), buildReading({ ...FAULT, takenAt })],
    });

    expect(await motor.getDetail()).toMatchObject({ status: 'warning', latestReading: WARNING });
  });

  it('that is late is stored for the chart only', async () => {
    const motor = await createPredictiveMotor(server);
    const takenAt = addMinutes(server.clock.now(), -30);

    await motor.sendReport({ readings: [buildReading({ ...FAULT, takenAt })] });

    expect((await motor.listReadings()).at(-2)).toMatchObject(FAULT);
    expect(await motor.getDetail()).toMatchObject({ status: 'normal', recentAlerts: [] });
  });
});

describe('evaluation', () => {
  it('follows takenAt, and so finds a fault inside an unordered backlog', async () => {
    const motor = await createPredictiveMotor(server);
    const readings = buildHourlyReadings(server.clock.now(), [FAULT, NORMAL, NORMAL, NORMAL]);
    server.clock.advance({ hours: 4 });

    await motor.sendReport({ readings: readings.toReversed() });

    expect(await motor.getDetail()).toMatchObject({
      status: 'normal',
      recentAlerts: [{ severity: 'fault', createdAt: readings[0]?.takenAt.toISOString() }],
    });
  });

  it('raises one alert for concurrent copies of a report', async () => {
    const motor = await createPredictiveMotor(server);
    const readings = [buildReading({ ...FAULT, takenAt: addMinutes(server.clock.now(), 1) })];

    const responses = await Promise.all(repeatValue(8, { readings }).map(motor.sendReport));

    expect(responses.map((response) => response.status)).toEqual(repeatValue(8, 200));
    expect(await motor.listAlerts()).toHaveLength(1);
  });

  it('keeps late readings out of the baseline', async () => {
    const motor = await createLearningMotor(server);
    await motor.sendHourlyReadings(repeatValue(359, NORMAL));
    await motor.sendReport({
      readings: buildHourlyReadings(addMinutes(START_TIME, 1), repeatValue(10, { rpm: 980 })),
    });

    await motor.sendHourlyReadings([NORMAL]);

    expect((await motor.getDetail()).modes).toEqual([{ rpm: 1480, loadPct: 80, baselineMmS: 2 }]);
  });

  it("keeps the limits of the latest running reading in a stopped motor's detail", async () => {
    const motor = await createPredictiveMotor(server);

    await motor.sendHourlyReadings([STOPPED]);

    expect(await motor.getDetail()).toMatchObject({
      baselineMmS: 2,
      thresholds: { warningMmS: 3, faultMmS: 5 },
    });
  });

  it('explains an overdue stage in the detail', async () => {
    const motor = await createLearningMotor(server);

    await motor.sendHourlyReadings(repeatValue(25, STOPPED));

    expect((await motor.getDetail()).learningWaitReason).toBe('motor_stopped');
  });
});
