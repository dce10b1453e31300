import { randomUUID } from 'node:crypto';
import { beforeEach, describe, expect, it } from 'vitest';
import {
  createHierarchy,
  createMotor,
  createMountedMotor,
  getMotor,
  getSensor,
  sendReadings,
} from '../../../test/support/assets.js';
import { createMember, type Member } from '../../../test/support/members.js';
import { useTestServer } from '../../../test/support/testServer.js';
import type { Motor } from './motorSchemas.js';

const server = await useTestServer();
let member: Member;

beforeEach(async () => {
  member = await createMember(server);
});

async function listMotors() {
  return (await member.api.get<Motor[]>('/motors')).body;
}

/** Returns a client that revalidates the current list, as a phone's HTTP stack does. */
async function createConditionalClient() {
  const { etag = '' } = (await member.api.get('/motors')).headers;
  return member.api.withHeaders({ 'If-None-Match': etag, 'Cache-Control': 'no-cache' });
}

describe('POST /motors', () => {
  it('creates a motor from a trimmed name alone', async () => {
    expect(await createMotor(member, { name: ' Tower fan 1 ' })).toMatchObject({
      name: 'Tower fan 1',
      locationId: null,
      learningStage: 'none',
      sensorId: null,
      sensor: null,
      latestReading: null,
    });
  });

  it('stores the nameplate', async () => {
    const nameplate = { ratedPowerKw: 7.5, ratedRpm: 1480, voltage: 400, bearingModel: '6309' };

    const { id } = await createMotor(member, { ...nameplate, bearingMaker: 'SKF' });

    expect(await getMotor(member, id)).toMatchObject({ ...nameplate, bearingMaker: 'SKF' });
  });

  it.each([
    ['name', undefined],
    ['name', '   '],
    ['name', 'x'.repeat(61)],
    ['ratedPowerKw', 0.09],
    ['ratedPowerKw', 5001],
    ['ratedRpm', 99],
    ['ratedRpm', 10_001],
    ['ratedRpm', 1480.5],
    ['voltage', 0],
    ['bearingMaker', 'Unlisted'],
  ])('names the field when %s is %j', async (field, value) => {
    const response = await member.api.post('/motors', { name: 'Tower fan 1', [field]: value });

    expect(response).toMatchObject({
      status: 400,
      body: { code: 'validation_failed', details: [{ field }] },
    });
  });

  it("creates one motor when the client's id is repeated", async () => {
    const id = randomUUID();

    await Promise.all([createMotor(member, { id }), createMotor(member, { id })]);

    expect(await listMotors()).toMatchObject([{ id }]);
  });

  it('fills in the parents of a process', async () => {
    const path = await createHierarchy(member);

    expect(await createMotor(member, { processId: path.processId })).toMatchObject(path);
  });

  it('refuses a process of another location', async () => {
    const { processId } = await createHierarchy(member, 'Riverside');
    const { locationId } = await createHierarchy(member, 'Harbour');

    const { body } = await member.api.post('/motors', { name: 'Fan', locationId, processId });

    expect(body).toMatchObject({ code: 'parent_mismatch' });
  });
});

describe('PATCH /motors/{id}', () => {
  it('keeps both of two concurrent edits to different fields', async () => {
    const { id } = await createMotor(member);

    await Promise.all([
      member.api.patch(`/motors/${id}`, { voltage: 690 }),
      member.api.patch(`/motors/${id}`, { ratedRpm: 2950 }),
    ]);

    expect(await getMotor(member, id)).toMatchObject({ voltage: 690, ratedRpm: 2950 });
  });

  it('changes nothing for an empty body', async () => {
    const motor = await createMotor(member, { voltage: 400, ...(await createHierarchy(member)) });

    expect((await member.api.patch(`/motors/${motor.id}`, {})).body).toEqual(motor);
  });

  it('clears a field that is null', async () => {
    const { id } = await createMotor(member, { voltage: 400 });

    await member.api.patch(`/motors/${id}`, { voltage: null });

    expect((await getMotor(member, id)).voltage).toBeNull();
  });

  it('moves a motor to another location', async () => {
    const { id } = await createMotor(member, await createHierarchy(member, 'Riverside'));
    const harbourPath = await createHierarchy(member, 'Harbour');

    await member.api.patch(`/motors/${id}`, harbourPath);

    expect(await getMotor(member, id)).toMatchObject(harbourPath);
  });

  it('ignores fields that only the server sets', async () => {
    const { id } = await createMotor(member);

    await member.api.patch(`/motors/${id}`, { status: 'normal', learningStage: 'full' });

    expect(await getMotor(member, id)).toMatchObject({ status: 'learning', learningStage: 'none' });
  });
});

describe('DELETE /motors/{id}', () => {
  it('deletes the motor with its readings', async () => {
    const { motorId, sensorKey } = await createMountedMotor(member);
    await sendReadings(member, sensorKey, [{ takenAt: server.clock.now() }]);

    await member.api.delete(`/motors/${motorId}`);

    const readings = server.db.selectFrom('readings').selectAll().where('motorId', '=', motorId);
    expect(await listMotors()).toEqual([]);
    expect(await readings.execute()).toEqual([]);
  });

  it('returns the sensor of a motor in repair to the Motor step and the normal interval', async () => {
    const { motorId, serial } = await createMountedMotor(member);
    await member.api.post(`/motors/${motorId}/repair`, { enabled: true });

    await member.api.delete(`/motors/${motorId}`);

    expect(await getSensor(member, serial)).toMatchObject({
      paired: false,
      commissionStep: 'motor',
      mountedAt: null,
      sampleIntervalMin: 60,
    });
  });
});

describe('GET /motors', () => {
  it('includes the latest reading and the sensor', async () => {
    const { serial, sensorKey } = await createMountedMotor(member);
    const earlierTime = server.clock.now();
    server.clock.advance({ hours: 1 });
    await sendReadings(member, sensorKey, [
      { takenAt: server.clock.now(), vibRmsMmS: 3.1 },
      { takenAt: earlierTime, vibRmsMmS: 2.2 },
    ]);

    expect(await listMotors()).toMatchObject([
      {
        sensorId: serial,
        sensor: { batteryPct: 97, batteryLow: false, online: true },
        latestReading: { vibRmsMmS: 3.1, running: true },
      },
    ]);
  });

  it('answers 304 while nothing has changed', async () => {
    await createMountedMotor(member);
    const api = await createConditionalClient();
    server.clock.advance({ minutes: 10 });

    expect(await api.get('/motors')).toMatchObject({ status: 304, text: '' });
  });

  it('answers 200 after an edit', async () => {
    const { id } = await createMotor(member);
    const api = await createConditionalClient();

    await member.api.patch(`/motors/${id}`, { voltage: 400 });

    expect((await api.get('/motors')).status).toBe(200);
  });

  it('answers 200 when a sensor goes offline without any write', async () => {
    await createMountedMotor(member);
    const api = await createConditionalClient();

    server.clock.advance({ hours: 3 });

    expect((await api.get('/motors')).body).toMatchObject([{ sensor: { online: false } }]);
  });

  it('is compressed', async () => {
    await Promise.all(Array.from({ length: 3 }, () => createMotor(member)));

    expect((await member.api.get('/motors')).headers['content-encoding']).toBe('gzip');
  });
});
