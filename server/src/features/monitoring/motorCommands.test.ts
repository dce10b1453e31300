import { describe, expect, it } from 'vitest';
import { createLinkedMotor, getSensor } from '../../../test/support/assets.js';
import { createMember } from '../../../test/support/members.js';
import {
  createLearningMotor,
  createPredictiveMotor,
} from '../../../test/support/monitoredMotor.js';
import {
  buildHourlyReadings,
  FAULT,
  NORMAL,
  repeatValue,
  UNKNOWN_MODE,
  WARNING,
} from '../../../test/support/monitoringBuilders.js';
import { useTestServer } from '../../../test/support/testServer.js';

const server = await useTestServer();

async function createMotorWithModeChange() {
  const motor = await createPredictiveMotor(server);
  await motor.sendHourlyReadings(repeatValue(3, UNKNOWN_MODE));
  const event = (await motor.getDetail()).openModeChangeEvent;
  const ignoreEvent = () => motor.member.api.post(`/events/${event?.id}/ignore`);
  return { motor, event, ignoreEvent };
}

describe('repair', () => {
  it('sets the status and remembers the previous one', async () => {
    const motor = await createPredictiveMotor(server);
    await motor.sendHourlyReadings([WARNING]);

    const { body } = await motor.setRepairMode(true);

    expect(body).toMatchObject({ status: 'repair', statusAfterRepair: 'warning' });
  });

  it('gives the sensor an interval of 1440 minutes', async () => {
    const motor = await createLearningMotor(server);

    await motor.setRepairMode(true);

    expect((await getSensor(motor.member, motor.serial)).sampleIntervalMin).toBe(1440);
    expect((await motor.sendReport()).body.sampleIntervalMin).toBe(1440);
  });

  it('gives the sensor an interval of 60 minutes after the exit', async () => {
    const motor = await createLearningMotor(server);
    await motor.setRepairMode(true);

    await motor.setRepairMode(false);

    expect((await motor.sendReport()).body.sampleIntervalMin).toBe(60);
  });

  it('changes nothing when the request is repeated', async () => {
    const motor = await createLearningMotor(server);
    const { body } = await motor.setRepairMode(true);
    server.clock.advance({ minutes: 1 });

    expect((await motor.setRepairMode(true)).body).toEqual(body);
  });

  it('is refused for a motor without a mounted sensor', async () => {
    const member = await createMember(server);
    const { motorId } = await createLinkedMotor(member);

    const response = await member.api.post(`/motors/${motorId}/repair`, { enabled: true });

    expect(response).toMatchObject({ status: 409, body: { code: 'sensor_not_mounted' } });
  });

  it('opens one period for concurrent requests', async () => {
    const motor = await createLearningMotor(server);

    await Promise.all(repeatValue(4, true).map(motor.setRepairMode));

    const { body } = await motor.member.api.get(`/motors/${motor.id}/timeline`);
    expect(body).toMatchObject({ repairPeriods: [{ endedAt: null }] });
  });

  it('excludes the readings of the repair from a backlog that arrives after the exit', async () => {
    const motor = await createPredictiveMotor(server);
    const readings = buildHourlyReadings(server.clock.now(), [FAULT, FAULT, WARNING]);
    await motor.setRepairMode(true);
    server.clock.advance({ hours: 3 });
    await motor.setRepairMode(false);

    await motor.sendReport({ readings });

    expect(await motor.listAlerts()).toMatchObject([{ severity: 'warning' }]);
  });
});

describe('relearning', () => {
  it('is refused before Fully Predictive', async () => {
    const motor = await createLearningMotor(server);

    expect(await motor.startRelearning()).toMatchObject({
      status: 409,
      body: { code: 'not_fully_predictive' },
    });
  });

  it('is refused during repair', async () => {
    const motor = await createPredictiveMotor(server);
    await motor.setRepairMode(true);

    expect(await motor.startRelearning()).toMatchObject({
      status: 409,
      body: { code: 'motor_in_repair' },
    });
  });

  it('resolves the open event as relearn, which a later Ignore does not change', async () => {
    const { motor, ignoreEvent } = await createMotorWithModeChange();

    await motor.startRelearning();

    expect((await ignoreEvent()).body).toMatchObject({ state: 'relearn' });
  });

  it('adds a mode from the samples of earlier reports', async () => {
    const motor = await createPredictiveMotor(server);
    await motor.startRelearning();
    await motor.sendHourlyReadings(repeatValue(335, { ...UNKNOWN_MODE, vibRmsMmS: 1.2 }));

    await motor.sendHourlyReadings([NORMAL]);

    expect(await motor.getDetail()).toMatchObject({
      status: 'normal',
      relearning: false,
      modes: [
        { rpm: 1480, baselineMmS: 2 },
        { rpm: 980, baselineMmS: 1.2 },
      ],
    });
  });
});

describe('a mode-change event', () => {
  it('says what changed', async () => {
    const { event } = await createMotorWithModeChange();

    expect(event).toMatchObject({
      state: 'open',
      rpm: 980,
      loadPct: 80,
      nearestModeRpm: 1480,
      nearestModeLoadPct: 80,
    });
  });

  it('is closed by Ignore', async () => {
    const { motor, ignoreEvent } = await createMotorWithModeChange();

    const { body } = await ignoreEvent();

    expect(body).toMatchObject({ state: 'ignored' });
    expect(await motor.getDetail()).toMatchObject({
      hasOpenModeChange: false,
      openModeChangeEvent: null,
    });
  });

  it('stays open when an earlier event is ignored again', async () => {
    const { motor, ignoreEvent } = await createMotorWithModeChange();
    await ignoreEvent();
    await motor.sendHourlyReadings([NORMAL, ...repeatValue(3, UNKNOWN_MODE)]);

    await ignoreEvent();

    expect((await motor.getDetail()).hasOpenModeChange).toBe(true);
  });

  it('is closed when the sensor is unlinked', async () => {
    const { motor } = await createMotorWithModeChange();

    await motor.member.api.post(`/sensors/${motor.serial}/unlink`);

    expect(await motor.getDetail()).toMatchObject({
      learningStage: 'none',
      openModeChangeEvent: null,
    });
  });
});
