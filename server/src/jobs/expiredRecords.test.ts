import { describe, expect, it } from 'vitest';
import { createMember } from '../../test/support/members.js';
import { useTestServer } from '../../test/support/testServer.js';
import { deleteExpiredRecords } from './expiredRecords.js';

const server = await useTestServer();

describe.each([
  { table: 'passwordResetTokens', lifetime: { hours: 1 } },
  { table: 'idempotencyKeys', lifetime: { days: 30 } },
  { table: 'sessions', lifetime: { days: 90 } },
] as const)('deleteExpiredRecords on $table', ({ table, lifetime }) => {
  async function listRowsAfterCleanup(offsetHours: number) {
    const { api, email, id } = await createMember(server);
    await api.post('/auth/forgot', { email });
    await api.withHeaders({ 'Idempotency-Key': 'write-1' }).patch('/me', { units: 'imperial' });
    server.clock.advance(lifetime);
    server.clock.advance({ hours: offsetHours });
    await deleteExpiredRecords(server.db, server.clock.now());
    return server.db.selectFrom(table).select('userId').where('userId', '=', id).execute();
  }

  it('keeps a row before it expires', async () => {
    expect(await listRowsAfterCleanup(-2)).toHaveLength(1);
  });

  it('deletes a row after it expires', async () => {
    expect(await listRowsAfterCleanup(2)).toHaveLength(0);
  });
});
