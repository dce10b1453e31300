import { randomUUID } from 'node:crypto';
import { waitFor } from '@testing-library/react-native';
import { createHttpClient } from '../../dev/control/controlClient';
import type { SensorFailure } from '../../dev/control/controlTypes';
import { FACILITY_NETWORKS } from '../../dev/simulator/facilityNetworks';
import type { Sensor, SensorProvisioning } from '../../src/stores/api/generatedApi';
import { control } from '../support/phone';

const { plant, hidden, open } = FACILITY_NETWORKS;

/** Registers a new sensor, and returns the calls that a phone makes to commission it. */
async function prepareSensor(failure?: SensorFailure) {
  const { api, apiUrl } = await control.createOrganisation();
  const { serial } = await control.createSensor({ failure });
  await api.post('/sensors', { serial });
  const { data } = await api.post<SensorProvisioning>(`/sensors/${serial}/provision`);
  const phoneId = randomUUID();
  const sensorHttp = createHttpClient(control.getSensorUrl(phoneId));
  const readSensor = async () => (await api.get<Sensor>(`/sensors/${serial}`)).data;

  return {
    serial,
    phoneId,
    joinNetwork: (password = data.setupPassword) =>
      control.joinSetupNetwork(phoneId, { ssid: data.setupSsid, password }),
    readPath: async (path: string): Promise<unknown> => (await sensorHttp.get(path)).data,
    sendCredentials: ({ ssid, password }: { ssid: string; password: string }) =>
      sensorHttp.post('/provision', {
        ssid,
        password,
        serverUrl: apiUrl,
        sensorKey: data.sensorKey,
      }),
    readSensor,
  };
}

describe('the setup network', () => {
  it('gives the serial to a phone that has joined', async () => {
    const sensor = await prepareSensor();
    await sensor.joinNetwork();

    const status = await sensor.readPath('/status');

    expect(status).toEqual({ serial: sensor.serial, batteryPct: 100, lastError: null });
  });

  it('does not answer a phone that has not joined', async () => {
    const sensor = await prepareSensor();

    await expect(sensor.readPath('/status')).rejects.toMatchObject({ code: 'ERR_NETWORK' });
  });

  it('refuses a wrong passphrase', async () => {
    const sensor = await prepareSensor();

    expect(await sensor.joinNetwork('not-the-passphrase')).toBe('failed');
  });

  it('is absent while the sensor is asleep', async () => {
    const sensor = await prepareSensor('asleep');

    expect(await sensor.joinNetwork()).toBe('not_found');
  });

  it('drops every request while the sensor is not answering', async () => {
    const sensor = await prepareSensor('not_answering');
    await sensor.joinNetwork();

    await expect(sensor.readPath('/status')).rejects.toMatchObject({ code: 'ERR_NETWORK' });
  });

  it('gives another serial when the wrong sensor answers', async () => {
    const sensor = await prepareSensor('wrong_sensor');
    await sensor.joinNetwork();

    expect(await sensor.readPath('/status')).toMatchObject({ serial: 'RV-23C-00088' });
  });

  it('cuts a joined phone off from the server', async () => {
    const sensor = await prepareSensor();
    await sensor.joinNetwork();

    const request = createHttpClient(control.getApiUrl(sensor.phoneId)).get('/health');

    await expect(request).rejects.toMatchObject({ code: 'ERR_NETWORK' });
  });

  it('does not list a hidden network', async () => {
    const sensor = await prepareSensor();
    await sensor.joinNetwork();

    const networks = await sensor.readPath('/networks');

    expect(networks).toContainEqual({ ssid: plant.ssid, rssiDbm: plant.rssiDbm, secured: true });
    expect(networks).not.toContainEqual(expect.objectContaining({ ssid: hidden.ssid }));
  });
});

describe('provisioning', () => {
  it.each([plant, hidden, open])('makes the sensor report through $ssid', async (network) => {
    const sensor = await prepareSensor();
    await sensor.joinNetwork();

    await sensor.sendCredentials(network);

    await waitFor(async () =>
      expect(await sensor.readSensor()).toMatchObject({ online: true, wifiSsid: network.ssid }),
    );
  });

  it('connects although the access point drops before it answers', async () => {
    const sensor = await prepareSensor('drops_before_answer');
    await sensor.joinNetwork();

    await expect(sensor.sendCredentials(plant)).rejects.toMatchObject({ code: 'ERR_NETWORK' });

    await waitFor(async () => expect((await sensor.readSensor()).online).toBe(true));
  });

  it.each([
    { lastError: 'wrong_password', network: { ...plant, password: 'mistyped-password' } },
    { lastError: 'network_not_found', network: { ...plant, ssid: 'Plant-5GHz' } },
    { lastError: 'no_ip_address', network: plant, failure: 'no_ip_address' as const },
    { lastError: 'server_unreachable', network: plant, failure: 'server_unreachable' as const },
  ])('reopens the setup network with $lastError', async ({ lastError, network, failure }) => {
    const sensor = await prepareSensor(failure);
    await sensor.joinNetwork();
    await sensor.sendCredentials(network);

    await sensor.joinNetwork();

    expect(await sensor.readPath('/status')).toMatchObject({ lastError });
  });
});
