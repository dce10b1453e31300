import { expect, it } from 'vitest';
import { createMember } from '../../../test/support/members.js';
import { registerPhone } from '../../../test/support/monitoredMotor.js';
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

it('refuses a short push token', async () => {
  const { api } = await createMember(server);

  expect((await api.patch(PATH, { pushToken: 'short' })).status).toBe(400);
});
