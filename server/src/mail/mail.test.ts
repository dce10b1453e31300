import { describe, expect, it, onTestFinished } from 'vitest';
import { createLinkedMotor, createMountedMotor } from '../../test/support/assets.js';
import { createMember, type Member } from '../../test/support/members.js';
import { useTestServer } from '../../test/support/testServer.js';
import { enqueuePasswordResetMail } from './passwordResetMail.js';

const server = await useTestServer();

async function receiveMail({ email }: Pick<Member, 'email'>) {
  await server.runJobs();
  return server.smtpSink.getMessagesTo(email);
}

describe('the first-commission e-mail', () => {
  it.each([
    { language: 'en', subject: 'Learning has started for Tower fan 1', date: '26 January' },
    { language: 'es', subject: 'Ha comenzado el aprendizaje de Tower fan 1', date: '26 de enero' },
    { language: 'fr', subject: 'L’apprentissage a commencé pour Tower fan 1', date: '26 janvier' },
  ] as const)(
    'gives the completion date in $language, as text and HTML',
    async ({ language, subject, date }) => {
      const member = await createMember(server, { language });

      await createMountedMotor(member);

      const [mail] = await receiveMail(member);
      expect(mail?.subject).toBe(subject);
      expect(mail?.text).toContain(date);
      expect(mail?.html).toContain(date);
    },
  );

  it('is sent once for concurrent mounts', async () => {
    const member = await createMember(server);
    const motors = [await createLinkedMotor(member), await createLinkedMotor(member)];

    await Promise.all(motors.map(({ serial }) => member.api.post(`/sensors/${serial}/mount`)));

    expect(await receiveMail(member)).toHaveLength(1);
  });

  it('is retried until the SMTP server is back', async () => {
    const member = await createMember(server);
    server.smtpSink.setAvailable(false);
    onTestFinished(() => server.smtpSink.setAvailable(true));
    await createMountedMotor(member);
    const mailDuringOutage = await receiveMail(member);

    server.smtpSink.setAvailable(true);

    expect(mailDuringOutage).toEqual([]);
    expect(await receiveMail(member)).toHaveLength(1);
  });

  it("escapes the motor's name in the HTML", async () => {
    const member = await createMember(server);

    await createMountedMotor(member, { name: '<b>Fan</b> & pump' });

    const [mail] = await receiveMail(member);
    expect(mail?.html).toContain('&lt;b&gt;Fan&lt;/b&gt; &amp; pump');
    expect(mail?.html).not.toContain('<b>');
  });

  it.each(['<b>Fan</b> & pump', '{{date}} $t(mail.linkHint) $&'])(
    'keeps the name %s literal in the text',
    async (name) => {
      const member = await createMember(server);

      await createMountedMotor(member, { name });

      expect((await receiveMail(member))[0]?.text).toContain(`The sensor on ${name} is mounted.`);
    },
  );
});

it('puts the reset link, unchanged, in the text of the password-reset e-mail', async () => {
  const email = 'technician@riverside.example';
  const resetUrl = 'http://127.0.0.1/auth/reset?language=en&token=abc';

  await enqueuePasswordResetMail(server.db, { to: email, language: 'en', resetUrl });

  expect((await receiveMail({ email }))[0]?.text).toContain(`\n${resetUrl}\n`);
});
