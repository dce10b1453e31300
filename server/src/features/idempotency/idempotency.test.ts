import { beforeEach, describe, expect, it } from 'vitest';
import type { ApiClient } from '../../../test/support/apiClient.js';
import { createMotor, getMotor } from '../../../test/support/assets.js';
import { createMember, type Member } from '../../../test/support/members.js';
import { useTestServer } from '../../../test/support/testServer.js';
import { IDEMPOTENCY_KEY_TTL_DAYS } from './idempotency.js';

const server = await useTestServer();
const KEY_HEADER = { 'Idempotency-Key': 'write-1' };
const NEW_MOTOR = { name: 'Tower fan 1' };
let member: Member;
let keyedApi: ApiClient;

beforeEach(async () => {
  member = await createMember(server);
  keyedApi = member.api.withHeaders(KEY_HEADER);
});

async function listMotors() {
  return (await member.api.get('/motors')).body;
}

describe('Idempotency-Key', () => {
  it('replays the first response', async () => {
    const { text } = await keyedApi.post('/motors', NEW_MOTOR);

    expect(await keyedApi.post('/motors', NEW_MOTOR)).toMatchObject({ status: 200, text });
  });

  it('applies concurrent duplicates once', async () => {
    const responses = await Promise.all(
      Array.from({ length: 10 }, () => keyedApi.post('/motors', NEW_MOTOR)),
    );

    expect(await listMotors()).toHaveLength(1);
    expect(new Set(responses.map(({ text }) => text)).size).toBe(1);
  });

  it("does not overwrite a colleague's later edit on a retry", async () => {
    const { id } = await createMotor(member);
    await keyedApi.patch(`/motors/${id}`, { voltage: 400 });
    await member.api.patch(`/motors/${id}`, { voltage: 690 });

    await keyedApi.patch(`/motors/${id}`, { voltage: 400 });

    expect((await getMotor(member, id)).voltage).toBe(690);
  });

  it('replays a deletion as 204', async () => {
    const { id } = await createMotor(member);
    await keyedApi.delete(`/motors/${id}`);

    expect((await keyedApi.delete(`/motors/${id}`)).status).toBe(204);
  });

  it('refuses the key for a different request', async () => {
    await keyedApi.post('/motors', NEW_MOTOR);

    const response = await keyedApi.post('/motors', { name: 'Tower fan 2' });

    expect(response).toMatchObject({ status: 409, body: { code: 'idempotency_conflict' } });
  });

  it('rolls the key back with a failed write', async () => {
    const id = crypto.randomUUID();
    await keyedApi.patch(`/motors/${id}`, { voltage: 400 });
    await createMotor(member, { id });

    await keyedApi.patch(`/motors/${id}`, { voltage: 400 });

    expect((await getMotor(member, id)).voltage).toBe(400);
  });

  it("never replays another user's response", async () => {
    const outsider = await createMember(server);
    await keyedApi.post('/motors', NEW_MOTOR);

    const { body } = await outsider.api.withHeaders(KEY_HEADER).post('/motors', NEW_MOTOR);

    expect(body).toMatchObject({ orgId: outsider.orgId });
  });

  it('treats an expired key as new', async () => {
    await keyedApi.post('/motors', NEW_MOTOR);
    server.clock.advance({ days: IDEMPOTENCY_KEY_TTL_DAYS + 1 });

    await keyedApi.post('/motors', NEW_MOTOR);

    expect(await listMotors()).toHaveLength(2);
  });

  it('refuses an oversized key', async () => {
    const api = member.api.withHeaders({ 'Idempotency-Key': 'x'.repeat(201) });

    expect((await api.post('/motors', NEW_MOTOR)).status).toBe(400);
  });
});
