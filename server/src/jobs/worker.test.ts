import { describe, expect, it, onTestFinished } from 'vitest';
import { startDatabaseProxy } from '../../test/support/databaseProxy.js';
import { createMember } from '../../test/support/members.js';
import { useTestServer } from '../../test/support/testServer.js';
import { createPool } from '../database/database.js';
import { startWorker } from './worker.js';

const server = await useTestServer();

describe('startWorker', () => {
  it('starts a new runner after a database error has ended one', async () => {
    const { email } = await createMember(server);
    await server.api.post('/auth/forgot', { email });
    const proxy = await startDatabaseProxy(server.environment.DATABASE_URL);
    proxy.disconnect();
    const pool = createPool(proxy.databaseUrl, 3, server.services.logger);
    const worker = startWorker({ ...server.services, pool });
    onTestFinished(() => worker.stop().then(() => pool.end()));
    await expect.poll(() => server.logLines.join('')).toContain('Job runner failed');

    await proxy.reconnect();

    await expect.poll(() => server.smtpSink.getMessagesTo(email)).toHaveLength(1);
  });
});
