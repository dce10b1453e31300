import { describe, expect, it, onTestFinished } from 'vitest';
import { createConfirmedSensor } from '../../test/support/assets.js';
import { createMember } from '../../test/support/members.js';
import { useTestServer } from '../../test/support/testServer.js';

const server = await useTestServer();

function listLogEntries(): unknown[] {
  return server.logLines.map((line): unknown => JSON.parse(line));
}

async function readLog(): Promise<string> {
  await server.api.get('/end-of-log');
  await expect.poll(() => server.logLines.at(-1)).toContain('/end-of-log');
  return server.logLines.join('');
}

async function refuseNewMotors() {
  const { pool } = server.services;
  await pool.query('alter table motors add constraint refuse_all check (false)');
  onTestFinished(
    async () => void (await pool.query('alter table motors drop constraint refuse_all')),
  );
}

describe('the request log', () => {
  it('has one JSON entry with the path and status of a request', async () => {
    await server.api.get('/health');

    await expect
      .poll(listLogEntries)
      .toMatchObject([{ req: { method: 'GET', path: '/health' }, res: { statusCode: 200 } }]);
  });

  it('holds no password, token or key', async () => {
    const member = await createMember(server);
    const { sensorKey } = await createConfirmedSensor(member);
    await server.api.post('/auth/refresh', { refreshToken: member.refreshToken });
    await server.api.post('/auth/login', `{"password": "${member.password}"`);
    await server.api.get('/auth/reset?token=reset-token');

    const secrets = [
      member.password,
      member.accessToken,
      member.refreshToken,
      sensorKey,
      'reset-token',
    ];
    expect(await readLog()).not.toMatch(new RegExp(secrets.join('|')));
  });

  it('holds the cause of an internal error, which the client does not see', async () => {
    const { api } = await createMember(server);
    await refuseNewMotors();

    const response = await api.post('/motors', { name: 'Tower fan 1' });

    expect(response).toMatchObject({ status: 500, body: { code: 'internal_error' } });
    expect(response.text).not.toContain('refuse_all');
    expect(await readLog()).toContain('refuse_all');
  });

  it('omits the row values of a database error', async () => {
    const { api } = await createMember(server);
    await refuseNewMotors();

    await api.post('/motors', { name: 'Confidential pump' });

    expect(await readLog()).not.toContain('Confidential pump');
  });
});
