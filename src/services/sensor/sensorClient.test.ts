import { once } from 'node:events';
import { createServer, type RequestListener, type Server } from 'node:http';
import type { AddressInfo } from 'node:net';
import { createSensorClient } from './sensorClient';

const STATUS = { serial: 'RV-24A-00417', batteryPct: 97, lastError: 'wrong_password' };
const REQUEST = { ssid: 'Plant', password: 'pump-room', serverUrl: '', sensorKey: 'key' };
const { signal } = new AbortController();

let server: Server;

async function startSensor(listener: RequestListener) {
  server = createServer(listener).listen(0, '127.0.0.1');
  await once(server, 'listening');
  return createSensorClient(`http://127.0.0.1:${(server.address() as AddressInfo).port}`);
}

function respondWith(body: unknown, statusCode = 200): RequestListener {
  return (_request, response) => response.writeHead(statusCode).end(JSON.stringify(body));
}

const dropConnection: RequestListener = (request) => request.socket.destroy();

afterEach(() => {
  server.closeAllConnections();
  server.close();
});

describe('getStatus', () => {
  it('returns a valid status', async () => {
    const client = await startSensor(respondWith(STATUS));

    expect(await client.getStatus(signal)).toEqual(STATUS);
  });

  it('treats an unknown lastError as none', async () => {
    const client = await startSensor(respondWith({ ...STATUS, lastError: 'captive_portal' }));

    expect(await client.getStatus(signal)).toMatchObject({ lastError: null });
  });

  it('returns null when another kind of device answers', async () => {
    const client = await startSensor(respondWith('<html>Router login</html>'));

    expect(await client.getStatus(signal)).toBeNull();
  });

  it('returns null when the connection drops', async () => {
    const client = await startSensor(dropConnection);

    expect(await client.getStatus(signal)).toBeNull();
  });
});

describe('getNetworks', () => {
  it('returns the networks with their SSIDs untouched', async () => {
    const networks = [{ ssid: ' Plant ', rssiDbm: -50, secured: true }];
    const client = await startSensor(respondWith(networks));

    expect(await client.getNetworks(signal)).toEqual(networks);
  });

  it('returns null for a malformed entry', async () => {
    const client = await startSensor(respondWith([{ ssid: 'Plant', rssiDbm: 'strong' }]));

    expect(await client.getNetworks(signal)).toBeNull();
  });
});

describe('sendProvisioning', () => {
  it.each([
    ['accepted', respondWith({}, 202)],
    ['rejected', respondWith({}, 400)],
    ['unanswered', dropConnection],
  ])('resolves to %s', async (expectedResult, listener) => {
    const client = await startSensor(listener);

    expect(await client.sendProvisioning(REQUEST)).toBe(expectedResult);
  });

  it('sends a single request when the connection drops', async () => {
    const listener = jest.fn(dropConnection);
    const client = await startSensor(listener);

    await client.sendProvisioning(REQUEST);

    expect(listener).toHaveBeenCalledTimes(1);
  });
});
