import { describe, expect, it } from 'vitest';
import { getSuccessBody } from '../../../test/support/apiClient.js';
import { createMember } from '../../../test/support/members.js';
import {
  createLearningMotor,
  createPredictiveMotor,
  registerPhone,
} from '../../../test/support/monitoredMotor.js';
import { FAULT, WARNING } from '../../../test/support/monitoringBuilders.js';
import { useTestServer } from '../../../test/support/testServer.js';
import type { LoginResult } from '../auth/authSchemas.js';
import { startLearning } from '../learning/learningLifecycle.js';
import { deleteExpiredPushMessages } from './pushQueue.js';

const server = await useTestServer();

const MESSAGES = [
  { toggle: 'quickLearning', kind: 'learning', title: 'Quick Learning started: Tower fan 1' },
  {
    toggle: 'predictiveLearning',
    kind: 'learning',
    title: 'Predictive Learning started: Tower fan 1',
  },
  { toggle: 'fullyPredictive', kind: 'learning', title: 'Fully Predictive: Tower fan 1' },
  { toggle: 'alerts', kind: 'warning', title: 'Warning: Tower fan 1' },
  { toggle: 'alerts', kind: 'fault', title: 'Fault: Tower fan 1' },
  { toggle: 'alerts', kind: 'warning', title: 'Low sensor battery: Tower fan 1' },
  { toggle: 'repairRelearn', kind: 'repair', title: 'Repair mode started: Tower fan 1' },
  { toggle: 'repairRelearn', kind: 'repair', title: 'Repair mode ended: Tower fan 1' },
  { toggle: 'repairRelearn', kind: 'relearning', title: 'Relearning started: Tower fan 1' },
];

/** Causes each of MESSAGES, and returns those that a member with `toggles` receives. */
async function receiveLifecycleMessages(toggles: object) {
  const member = await createMember(server);
  await member.api.patch('/me/notification-prefs', toggles);
  const phone = await registerPhone(member.api);
  const motor = await createPredictiveMotor(server, { member });
  await motor.sendHourlyReadings([WARNING, FAULT]);
  await motor.sendReport({ batteryPct: 10 });
  await motor.setRepairMode(true);
  await motor.setRepairMode(false);
  await motor.startRelearning();
  return phone.receiveMessages();
}

async function createPhoneWithMessage() {
  const member = await createMember(server);
  const phone = await registerPhone(member.api);
  await createLearningMotor(server, { member });
  const messages = await phone.receiveMessages();
  return { member, phone, messages, acknowledgedIds: messages.map(({ id }) => id) };
}

describe('recipients', () => {
  it('get a message for each change, in order', async () => {
    expect(await receiveLifecycleMessages({})).toMatchObject(
      MESSAGES.map(({ kind, title }) => ({ kind, title })),
    );
  });

  it.each([...new Set(MESSAGES.map(({ toggle }) => toggle))])(
    'miss only the messages of %s when it is off',
    async (toggle) => {
      const expectedMessages = MESSAGES.filter((message) => message.toggle !== toggle);

      expect(await receiveLifecycleMessages({ [toggle]: false })).toMatchObject(
        expectedMessages.map(({ title }) => ({ title })),
      );
    },
  );

  it('get an alert in their own language and units', async () => {
    const motor = await createPredictiveMotor(server, { name: 'Bomba <A> & B' });
    const colleague = await createMember(server, {
      orgId: motor.member.orgId,
      language: 'es',
      units: 'imperial',
    });
    const phone = await registerPhone(colleague.api);

    await motor.sendHourlyReadings([{ vibRmsMmS: 25.4 }]);

    expect(await phone.receiveMessages()).toMatchObject([
      {
        motorId: motor.id,
        alertId: (await motor.listAlerts())[0]?.id,
        title: 'Fallo: Bomba <A> & B',
        body: 'La vibración es de 1,00\u00a0in/s y supera el límite de fallo de 0,197\u00a0in/s. Inspeccione el motor ahora.',
      },
    ]);
  });

  it('get a copy on each signed-in phone', async () => {
    const member = await createMember(server);
    const { email, password } = member;
    const login = await getSuccessBody(
      server.api.post<LoginResult>('/auth/login', { email, password }),
    );
    const firstPhone = await registerPhone(member.api);
    const secondPhone = await registerPhone(server.api.withToken(login.accessToken));

    await createLearningMotor(server, { member });

    expect(await firstPhone.receiveMessages()).toHaveLength(1);
    expect(await secondPhone.receiveMessages()).toHaveLength(1);
  });

  it('get nothing from another organisation', async () => {
    const phone = await registerPhone((await createMember(server)).api);

    await createLearningMotor(server);

    expect(await phone.receiveMessages()).toEqual([]);
  });

  it('get nothing from a change that is rolled back', async () => {
    const motor = await createLearningMotor(server);
    const phone = await registerPhone(motor.member.api);
    const transaction = await server.db.startTransaction().execute();

    await startLearning(transaction, motor.id, server.clock.now());
    await transaction.rollback().execute();

    expect(await phone.receiveMessages()).toEqual([]);
  });
});

describe('a message', () => {
  it('is returned again until it is acknowledged', async () => {
    const { phone, messages } = await createPhoneWithMessage();

    expect(await phone.receiveMessages()).toEqual(messages);
  });

  it('is deleted by its acknowledgement', async () => {
    const { phone, acknowledgedIds } = await createPhoneWithMessage();

    expect(await phone.receiveMessages({ acknowledgedIds })).toEqual([]);
  });

  it('cannot be acknowledged by another phone', async () => {
    const { phone, acknowledgedIds } = await createPhoneWithMessage();
    const otherPhone = await registerPhone((await createMember(server)).api);

    await otherPhone.poll({ acknowledgedIds });

    expect(await phone.receiveMessages()).toHaveLength(1);
  });

  it("does not reach the phone's next user", async () => {
    const { phone } = await createPhoneWithMessage();

    await registerPhone((await createMember(server)).api, phone.pushToken);

    expect(await phone.receiveMessages()).toEqual([]);
  });

  it.each([
    { days: 6, expectedCount: 1 },
    { days: 8, expectedCount: 0 },
  ])('exists $expectedCount times after $days days', async ({ days, expectedCount }) => {
    const { phone } = await createPhoneWithMessage();
    server.clock.advance({ days });

    await deleteExpiredPushMessages(server.db, server.clock.now());

    expect(await phone.receiveMessages()).toHaveLength(expectedCount);
  });
});
