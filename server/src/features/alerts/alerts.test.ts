import { describe, expect, it } from 'vitest';
import { getSuccessBody } from '../../../test/support/apiClient.js';
import { createMember, type Member } from '../../../test/support/members.js';
import { createPredictiveMotor } from '../../../test/support/monitoredMotor.js';
import { buildHourlyReadings, FAULT, WARNING } from '../../../test/support/monitoringBuilders.js';
import { useTestServer } from '../../../test/support/testServer.js';
import { deactivateUser } from '../account/administration.js';
import type { Alert, AlertPage } from './alertSchemas.js';
import { escalateUnacknowledgedFaults } from './faultEscalation.js';

const server = await useTestServer();

function getPage({ api }: Member, query = '') {
  return getSuccessBody(api.get<AlertPage>(`/alerts?${query}`));
}

async function createFault(reading = FAULT) {
  const motor = await createPredictiveMotor(server);
  await motor.sendHourlyReadings([reading]);
  const [alert] = await motor.listAlerts();
  const acknowledge = ({ api }: Member) => api.post<Alert>(`/alerts/${alert?.id}/ack`);
  return { motor, member: motor.member, acknowledge };
}

describe('the list', () => {
  it('is newest first', async () => {
    const { motor } = await createFault(WARNING);
    await motor.sendHourlyReadings([FAULT]);

    expect(await motor.listAlerts()).toMatchObject([
      { severity: 'fault', motorName: 'Tower fan 1' },
      { severity: 'warning', motorName: 'Tower fan 1' },
    ]);
  });

  it('pages through alerts that have the same time', async () => {
    const { motor, member } = await createFault(WARNING);
    const readings = buildHourlyReadings(server.clock.now(), [FAULT]);
    server.clock.advance({ hours: 1 });
    await motor.sendReport({ readings, batteryPct: 5 });

    const firstPage = await getPage(member, 'limit=1');
    const secondPage = await getPage(member, `limit=2&cursor=${firstPage.nextCursor}`);

    expect([...firstPage.items, ...secondPage.items]).toEqual(await motor.listAlerts());
    expect(secondPage.nextCursor).toBeNull();
  });

  it('counts the unacknowledged alerts of all pages', async () => {
    const { motor, member, acknowledge } = await createFault(WARNING);
    await motor.sendHourlyReadings([FAULT]);
    await motor.sendReport({ batteryPct: 5 });
    await acknowledge(member);

    expect((await getPage(member, 'limit=1')).unacknowledgedCount).toBe(2);
  });

  it("omits another organisation's alerts", async () => {
    await createFault();

    expect(await getPage(await createMember(server))).toEqual({
      items: [],
      nextCursor: null,
      unacknowledgedCount: 0,
    });
  });

  it.each(['text', '1_2', '1e99_3f2b8c1e-5d4a-4b7e-9c3d-2a1f0e9d8c7b'])(
    'refuses the cursor %s',
    async (cursor) => {
      const { api } = await createMember(server);

      expect((await api.get(`/alerts?cursor=${cursor}`)).status).toBe(400);
    },
  );
});

describe('acknowledgement', () => {
  it('keeps the member who acknowledged first', async () => {
    const { member, acknowledge } = await createFault();
    await acknowledge(member);

    const { body } = await acknowledge(await createMember(server, { orgId: member.orgId }));

    expect(body).toMatchObject({ acknowledgedBy: member.id, acknowledgedByEmail: member.email });
  });

  it("does not clear the motor's status", async () => {
    const { motor, member, acknowledge } = await createFault();

    await acknowledge(member);

    expect((await motor.getDetail()).status).toBe('fault');
  });
});

describe('the e-mail for an unacknowledged Fault', () => {
  async function escalateAfter(minutes: number) {
    server.clock.advance({ minutes });
    await escalateUnacknowledgedFaults(server.db, server.clock.now());
  }

  async function receiveFaultMail({ email }: Member) {
    await server.runJobs();
    return server.smtpSink
      .getMessagesTo(email)
      .filter(({ text }) => text?.includes('Vibration RMS'));
  }

  it.each([
    { severity: 'Fault', reading: FAULT, minutes: 14, expectedCount: 0 },
    { severity: 'Fault', reading: FAULT, minutes: 15, expectedCount: 1 },
    { severity: 'Warning', reading: WARNING, minutes: 15, expectedCount: 0 },
  ])(
    'is sent $expectedCount times $minutes minutes after a $severity',
    async ({ reading, minutes, expectedCount }) => {
      const { member } = await createFault(reading);

      await escalateAfter(minutes);

      expect(await receiveFaultMail(member)).toHaveLength(expectedCount);
    },
  );

  it('is sent once between concurrent and repeated checks', async () => {
    const { member } = await createFault();

    await Promise.all([escalateAfter(15), escalateAfter(1), escalateAfter(1)]);
    await escalateAfter(15);

    expect(await receiveFaultMail(member)).toHaveLength(1);
  });

  it('is not sent after an acknowledgement', async () => {
    const { member, acknowledge } = await createFault();
    await acknowledge(member);

    await escalateAfter(15);

    expect(await receiveFaultMail(member)).toEqual([]);
  });

  it('is not sent to a member whose toggle is off', async () => {
    const { member } = await createFault();
    await member.api.patch('/me/notification-prefs', { alerts: false });

    await escalateAfter(15);

    expect(await receiveFaultMail(member)).toEqual([]);
  });

  it('is not sent to a deactivated member', async () => {
    const { member } = await createFault();
    await deactivateUser(server.db, member.email, server.clock.now());

    await escalateAfter(15);

    expect(await receiveFaultMail(member)).toEqual([]);
  });

  it("uses each member's language and units", async () => {
    const { member } = await createFault();
    const colleague = await createMember(server, {
      orgId: member.orgId,
      language: 'fr',
      units: 'imperial',
    });

    await escalateAfter(15);

    const [mail] = await receiveFaultMail(colleague);
    expect(mail?.subject).toBe('Défaut non acquitté\u00a0: Tower fan 1');
    expect(mail?.text).toContain('0,236\u00a0in/s');
  });
});
