import { beforeEach, describe, expect, it } from 'vitest';
import {
  createConfirmedSensor,
  createLinkedMotor,
  createMotor,
  createMountedMotor,
  getMotor,
  getSensor,
  registerSensor,
  sendReadings,
} from '../../../test/support/assets.js';
import { createMember, type Member } from '../../../test/support/members.js';
import { useTestServer } from '../../../test/support/testServer.js';
import type { Sensor } from './sensorSchemas.js';

const server = await useTestServer();
let member: Member;

const UNPAIRED_SENSOR = { paired: false, motorId: null, mountedAt: null, commissionStep: 'motor' };

beforeEach(async () => {
  member = await createMember(server);
});

function linkSensor(serial: string, motorId: string, replace?: boolean) {
  return member.api.post(`/sensors/${serial}/link`, { motorId, replace });
}

async function linkSensorsConcurrently(sensorCount: number, replace: boolean) {
  const { id: motorId } = await createMotor(member);
  const serials = await Promise.all(
    Array.from({ length: sensorCount }, () => registerSensor(member)),
  );
  const responses = await Promise.all(
    serials.map((serial) => linkSensor(serial, motorId, replace)),
  );
  const sensors = (await member.api.get<Sensor[]>('/sensors')).body;
  return {
    statuses: responses.map(({ status }) => status).sort(),
    pairedCount: sensors.filter(({ paired }) => paired).length,
  };
}

describe('POST /sensors/{id}/link', () => {
  it('pairs the sensor at the Mount step, without starting learning', async () => {
    const { motorId, serial } = await createLinkedMotor(member);

    expect(await getSensor(member, serial)).toMatchObject({
      paired: true,
      commissionStep: 'mount',
    });
    expect(await getMotor(member, motorId)).toMatchObject({
      sensorId: serial,
      learningStage: 'none',
    });
  });

  it('changes nothing when the link exists', async () => {
    const { motorId, serial } = await createMountedMotor(member);
    const motor = await getMotor(member, motorId);

    expect((await linkSensor(serial, motorId, true)).status).toBe(200);
    expect(await getMotor(member, motorId)).toEqual(motor);
  });

  it('refuses a linked motor without replace', async () => {
    const { motorId } = await createLinkedMotor(member);

    const response = await linkSensor(await registerSensor(member), motorId);

    expect(response).toMatchObject({ status: 409, body: { code: 'motor_already_linked' } });
  });

  it('returns a replaced sensor to Unpaired with the normal interval', async () => {
    const { motorId, serial } = await createMountedMotor(member);
    await member.api.post(`/motors/${motorId}/repair`, { enabled: true });

    await linkSensor(await registerSensor(member), motorId, true);

    expect(await getSensor(member, serial)).toMatchObject({
      ...UNPAIRED_SENSOR,
      sampleIntervalMin: 60,
    });
  });

  it('ends repair and learning on replacement, and keeps the history', async () => {
    const { motorId, sensorKey } = await createMountedMotor(member);
    await sendReadings(member, sensorKey, [{ takenAt: server.clock.now(), vibRmsMmS: 2.5 }]);
    await member.api.post(`/motors/${motorId}/repair`, { enabled: true });

    await linkSensor(await registerSensor(member), motorId, true);

    expect(await getMotor(member, motorId)).toMatchObject({
      learningStage: 'none',
      repairStartedAt: null,
      latestReading: { vibRmsMmS: 2.5 },
    });
  });

  it('takes a sensor off its previous motor, and asks for a new mount', async () => {
    const { motorId: previousMotorId, serial } = await createMountedMotor(member);

    const { body } = await linkSensor(serial, (await createMotor(member)).id);

    expect(body).toMatchObject({ commissionStep: 'mount', mountedAt: null });
    expect(await getMotor(member, previousMotorId)).toMatchObject({
      sensorId: null,
      learningStage: 'none',
    });
  });

  it('accepts one of several concurrent links', async () => {
    expect(await linkSensorsConcurrently(5, false)).toEqual({
      statuses: [200, 409, 409, 409, 409],
      pairedCount: 1,
    });
  });

  it('leaves one sensor on the motor after concurrent replacements', async () => {
    expect(await linkSensorsConcurrently(5, true)).toEqual({
      statuses: [200, 200, 200, 200, 200],
      pairedCount: 1,
    });
  });

  it('swaps two sensors while both report', async () => {
    const [first, second] = [await createMountedMotor(member), await createMountedMotor(member)];
    const readings = [{ takenAt: server.clock.now() }];

    const responses = await Promise.all([
      sendReadings(member, first.sensorKey, readings),
      linkSensor(first.serial, second.motorId, true),
      linkSensor(second.serial, first.motorId, true),
      sendReadings(member, second.sensorKey, readings),
    ]);

    expect(responses.map(({ status }) => status)).toEqual([200, 200, 200, 200]);
    expect((await getMotor(member, first.motorId)).sensorId).toBe(second.serial);
  });
});

describe('POST /sensors/{id}/mount', () => {
  it('starts Quick Learning with 24 hours left', async () => {
    const { motorId } = await createMountedMotor(member);

    expect(await getMotor(member, motorId)).toMatchObject({
      status: 'learning',
      learningStage: 'quick',
      stageEtaAt: '2027-01-12T09:00:00.000Z',
    });
  });

  it('changes nothing when it is repeated', async () => {
    const { motorId, serial } = await createMountedMotor(member);
    const motor = await getMotor(member, motorId);
    server.clock.advance({ hours: 1 });

    expect((await member.api.post(`/sensors/${serial}/mount`)).status).toBe(200);
    expect(await getMotor(member, motorId)).toEqual(motor);
  });

  it('refuses an unpaired sensor', async () => {
    const { serial } = await createConfirmedSensor(member);

    const response = await member.api.post(`/sensors/${serial}/mount`);

    expect(response).toMatchObject({ status: 409, body: { code: 'sensor_not_linked' } });
  });
});

describe('POST /sensors/{id}/unlink', () => {
  it("unpairs the sensor and ends its motor's learning", async () => {
    const { motorId, serial } = await createMountedMotor(member);

    const { body } = await member.api.post(`/sensors/${serial}/unlink`);

    expect(body).toMatchObject(UNPAIRED_SENSOR);
    expect((await getMotor(member, motorId)).learningStage).toBe('none');
  });
});

describe('DELETE /sensors/{id}', () => {
  it('leaves the motor without a sensor', async () => {
    const { motorId, serial } = await createMountedMotor(member);

    await member.api.delete(`/sensors/${serial}`);

    expect(await getMotor(member, motorId)).toMatchObject({
      sensorId: null,
      learningStage: 'none',
    });
  });

  it("revokes the sensor's key", async () => {
    const { serial, sensorKey } = await createConfirmedSensor(member);

    await member.api.delete(`/sensors/${serial}`);

    expect((await sendReadings(member, sensorKey, [])).status).toBe(401);
  });
});
