import { randomUUID } from 'node:crypto';
import { expect, it } from 'vitest';
import { createMember } from '../../../test/support/members.js';
import { registerPhone } from '../../../test/support/monitoredMotor.js';
import { holdTableLock } from '../../../test/support/tableLock.js';
import { useTestServer } from '../../../test/support/testServer.js';

const PATH = '/me/notification-prefs';

const server = await useTestServer();

it('has all five toggles on for a new user', async () => {
  const { id, api } = await createMember(server);

  expect((await api.get(PATH)).body).toEqual({
    userId: id,
    quickLearning: true,
    predictiveLearning: true,
    fullyPredictive: true,
    alerts: true,
    repairRelearn: true,
    pushToken: null,
  });
});

it('changes only the given fields', async () => {
  const { api } = await createMember(server);
  const { pushToken } = await registerPhone(api);
  await api.patch(PATH, { alerts: false });

  const { body } = await api.patch(PATH, { quickLearning: false });

  expect(body).toMatchObject({
    alerts: false,
    quickLearning: false,
    repairRelearn: true,
    pushToken,
  });
});

it('revokes the push token when it is set to null', async () => {
  const { api } = await createMember(server);
  const phone = await registerPhone(api);

  await api.patch(PATH, { pushToken: null });

  expect((await phone.poll()).status).toBe(401);
});

it('revokes the push token at sign-out', async () => {
  const { api, refreshToken } = await createMember(server);
  const phone = await registerPhone(api);

  await server.api.post('/auth/logout', { refreshToken });

  expect((await phone.poll()).status).toBe(401);
});

it('accepts one push token from concurrent sessions', async () => {
  const members = await Promise.all(Array.from({ length: 4 }, () => createMember(server)));
  const pushToken = randomUUID();

  const responses = await Promise.all(members.map(({ api }) => api.patch(PATH, { pushToken })));

  expect(responses.map(({ status }) => status)).toEqual([200, 200, 200, 200]);
});

it('answers 401 if the session ends while its push token is being saved', async () => {
  const { api, refreshToken } = await createMember(server);
  const lock = await holdTableLock(server, 'notification_prefs');
  const response = api.patch(PATH, { pushToken: randomUUID() });
  await lock.waitForBlockedQuery();

  await server.api.post('/auth/logout', { refreshToken });
  await lock.release();

  expect((await response).status).toBe(401);
});

it('refuses a short push token', async () => {
  const { api } = await createMember(server);

  expect((await api.patch(PATH, { pushToken: 'short' })).status).toBe(400);
});
