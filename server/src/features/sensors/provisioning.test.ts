import { beforeEach, describe, expect, it } from 'vitest';
import {
  createConfirmedSensor,
  createMountedMotor,
  generateSerial,
  getMotor,
  getSensor,
  provisionSensor,
  registerSensor,
  sendReadings,
} from '../../../test/support/assets.js';
import { createMember, type Member } from '../../../test/support/members.js';
import { useTestServer } from '../../../test/support/testServer.js';
import { deriveSetupNetwork } from './setupNetwork.js';

const server = await useTestServer();
let member: Member;

beforeEach(async () => {
  member = await createMember(server);
});

async function getReportStatus(sensorKey: string) {
  return (await sendReadings(member, sensorKey, [])).status;
}

describe('POST /sensors', () => {
  it('registers a trimmed, upper-cased serial at the WiFi step', async () => {
    const serial = generateSerial();

    await member.api.post('/sensors', { serial: ` ${serial.toLowerCase()} ` });

    expect((await member.api.get('/sensors')).body).toMatchObject([
      { id: serial, commissionStep: 'wifi', paired: false, online: false, batteryPct: null },
    ]);
  });

  it.each(['RV-12', 'R'.repeat(33), 'RV_123456'])('refuses the serial %s', async (serial) => {
    expect((await member.api.post('/sensors', { serial })).status).toBe(400);
  });

  it('returns a commissioned sensor unchanged', async () => {
    const { serial } = await createMountedMotor(member);
    const sensor = await getSensor(member, serial);

    expect((await member.api.post('/sensors', { serial })).body).toEqual(sensor);
  });

  it("is not blocked by another organisation's provisional registration", async () => {
    const serial = await registerSensor(await createMember(server));

    expect((await member.api.post('/sensors', { serial })).status).toBe(200);
  });

  it("refuses another organisation's confirmed sensor without naming the owner", async () => {
    const owner = await createMember(server);
    const { serial } = await createConfirmedSensor(owner);

    const response = await member.api.post('/sensors', { serial });

    expect(response).toMatchObject({ status: 409, body: { code: 'sensor_owned_elsewhere' } });
    expect(response.text).not.toMatch(new RegExp(`${owner.orgId}|Riverside`));
  });

  it('accepts a serial that its owner has removed', async () => {
    const owner = await createMember(server);
    const { serial } = await createConfirmedSensor(owner);
    await owner.api.delete(`/sensors/${serial}`);

    expect((await member.api.post('/sensors', { serial })).status).toBe(200);
  });
});

describe('POST /sensors/{id}/provision', () => {
  it("returns the credentials of the sensor's setup network", async () => {
    const serial = await registerSensor(member);

    const { body } = await member.api.post(`/sensors/${serial}/provision`);

    expect(body).toMatchObject(
      deriveSetupNetwork(serial, server.services.config.setupNetworkSecret),
    );
  });

  it('stores the key nowhere, even for a request with an idempotency key', async () => {
    const api = member.api.withHeaders({ 'Idempotency-Key': 'provision' });

    const sensorKey = await provisionSensor({ ...member, api }, await registerSensor(member));

    const sensors = await server.db.selectFrom('sensors').selectAll().execute();
    const responses = await server.db.selectFrom('idempotencyKeys').selectAll().execute();
    expect(JSON.stringify([sensors, responses])).not.toContain(sensorKey);
  });

  it('moves the sensor to the Motor step when it reports with the key', async () => {
    const { serial } = await createConfirmedSensor(member);

    expect(await getSensor(member, serial)).toMatchObject({
      commissionStep: 'motor',
      provisioningPending: false,
      online: true,
      wifiSsid: 'Plant-IoT',
      nextReportAt: '2027-01-11T10:00:00.000Z',
    });
  });

  it('stays pending while the sensor reports with its old key', async () => {
    const { serial, sensorKey: oldKey } = await createConfirmedSensor(member);
    await provisionSensor(member, serial);

    expect(await getReportStatus(oldKey)).toBe(200);
    expect((await getSensor(member, serial)).provisioningPending).toBe(true);
  });

  it('revokes the old key when the sensor reports with the new one', async () => {
    const { serial, sensorKey: oldKey } = await createConfirmedSensor(member);

    await sendReadings(member, await provisionSensor(member, serial), []);

    expect(await getReportStatus(oldKey)).toBe(401);
  });

  it('does not restart learning on a change of WiFi', async () => {
    const { motorId, serial } = await createMountedMotor(member);
    const { stageEtaAt } = await getMotor(member, motorId);
    server.clock.advance({ hours: 5 });

    await sendReadings(member, await provisionSensor(member, serial), []);

    expect((await getMotor(member, motorId)).stageEtaAt).toBe(stageEtaAt);
    expect((await getSensor(member, serial)).commissionStep).toBe('done');
  });

  it('is refused once another organisation has confirmed the sensor', async () => {
    const serial = await registerSensor(member);
    const owner = await createMember(server);
    await sendReadings(
      owner,
      await provisionSensor(owner, await registerSensor(owner, serial)),
      [],
    );

    const { body } = await member.api.post(`/sensors/${serial}/provision`);

    expect(body).toMatchObject({ code: 'sensor_owned_elsewhere' });
  });

  it('lets only one of two organisations confirm a sensor', async () => {
    const competitor = await createMember(server);
    const serial = await registerSensor(member, await registerSensor(competitor));
    const keys = [await provisionSensor(member, serial), await provisionSensor(competitor, serial)];

    const statuses = await Promise.all(keys.map(getReportStatus));

    expect(statuses.sort()).toEqual([200, 409]);
  });
});

describe('deriveSetupNetwork', () => {
  it('uses HMAC-SHA256 as in RFC 4231, test case 2', () => {
    const { setupPassword } = deriveSetupNetwork('what do ya want for nothing?', 'Jefe');

    expect(setupPassword).toBe('5bdcc146bf60754e6a042426');
  });

  it('keeps the SSID of the longest serial within 32 bytes', () => {
    const { setupSsid } = deriveSetupNetwork('ABCDEFGHI01234567890123456789012', 'secret');

    expect(setupSsid).toBe('Rotorvia-01234567890123456789012');
  });
});
