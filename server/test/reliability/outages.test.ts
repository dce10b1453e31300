import { describe, expect, it, onTestFinished } from 'vitest';
import { createMotor } from '../support/assets.js';
import { startDatabaseProxy } from '../support/databaseProxy.js';
import { createMember } from '../support/members.js';
import { spawnServerProcess } from '../support/serverProcess.js';
import { holdTableLock } from '../support/tableLock.js';
import { useTestServer } from '../support/testServer.js';

const server = await useTestServer();

async function startProcessBehindProxy() {
  const proxy = await startDatabaseProxy(server.environment.DATABASE_URL);
  const { api } = await spawnServerProcess({
    ...server.environment,
    DATABASE_URL: proxy.databaseUrl,
  });
  return { proxy, member: await createMember({ db: server.db, api }) };
}

describe('during a database outage, the server', () => {
  it('answers 503, never 401', async () => {
    const { proxy, member } = await startProcessBehindProxy();
    const { api, email, password, refreshToken } = member;

    proxy.disconnect();

    const unavailable = { status: 503, body: { code: 'service_unavailable' } };
    expect(await api.get('/health')).toMatchObject(unavailable);
    expect(await api.get('/motors')).toMatchObject(unavailable);
    expect(await api.post('/auth/refresh', { refreshToken })).toMatchObject(unavailable);
    expect(await api.post('/auth/login', { email, password })).toMatchObject(unavailable);
  });

  it('stays reachable', async () => {
    const { proxy, member } = await startProcessBehindProxy();

    proxy.disconnect();

    expect((await member.api.send('head', '/reachability')).status).toBe(204);
  });

  it('rolls back an interrupted write, so that its retry applies once', async () => {
    const { proxy, member } = await startProcessBehindProxy();
    const api = member.api.withHeaders({ 'Idempotency-Key': 'write-1' });
    const lock = await holdTableLock(server, 'motors');
    const interruptedWrite = api.post('/motors', { name: 'Tower fan 1' });
    await lock.waitForBlockedQuery();

    proxy.disconnect();
    expect((await interruptedWrite).status).toBe(503);
    await lock.release();
    await proxy.reconnect();

    await createMotor({ ...member, api });
    expect((await member.api.get('/motors')).body).toHaveLength(1);
  });
});

describe('after a database restart, the server', () => {
  it('serves requests and runs jobs again', async () => {
    const { proxy, member } = await startProcessBehindProxy();
    const { api, email } = member;
    // As in a restart, PostgreSQL ends each connection with an error, then refuses new ones.
    await server.services.pool.query(
      `select pg_terminate_backend(pid) from pg_stat_activity
       where datname = current_database() and pid <> pg_backend_pid()`,
    );
    proxy.disconnect();
    await expect.poll(async () => (await api.get('/health')).status).toBe(503);

    await proxy.reconnect();

    expect((await api.post('/auth/forgot', { email })).status).toBe(204);
    await expect.poll(() => server.smtpSink.getMessagesTo(email)).toHaveLength(1);
  });
});

describe('after an SMTP outage, the server', () => {
  it('delivers the mail that it accepted meanwhile', async () => {
    const { api } = await spawnServerProcess(server.environment);
    const { email } = await createMember(server);
    server.smtpSink.setAvailable(false);
    onTestFinished(() => server.smtpSink.setAvailable(true));
    expect((await api.post('/auth/forgot', { email })).status).toBe(204);
    await expect.poll(countFailedJobs).toBe(1);

    server.smtpSink.setAvailable(true);

    await expect.poll(() => server.smtpSink.getMessagesTo(email)).toHaveLength(1);
  });
});

async function countFailedJobs() {
  const { rowCount } = await server.services.pool.query(
    "select from graphile_worker.jobs where task_identifier = 'sendMail' and last_error is not null",
  );
  return rowCount;
}
