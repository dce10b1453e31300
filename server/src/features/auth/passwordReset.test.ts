import supertest from 'supertest';
import { describe, expect, it } from 'vitest';
import { createMember, type Member } from '../../../test/support/members.js';
import { useTestServer } from '../../../test/support/testServer.js';
import { deactivateUser } from '../account/administration.js';
import { RATE_LIMITS } from './rateLimits.js';

const server = await useTestServer();
const NEW_PASSWORD = 'a different passphrase';

function requestReset(email: string) {
  return server.api.post('/auth/forgot', { email });
}

async function receiveResetLink({ email }: Member): Promise<URL> {
  await requestReset(email);
  await server.runJobs();
  const text = server.smtpSink.getMessagesTo(email).at(-1)?.text ?? '';
  return new URL(/http:\S+/.exec(text)?.[0] ?? '');
}

function openPage(link: URL) {
  return server.api.get(link.pathname + link.search);
}

function submitForm(link: URL, password = NEW_PASSWORD, confirmation = password) {
  const fields = { token: link.searchParams.get('token'), password, confirmation };
  return supertest(server.url).post(link.pathname).type('form').send(fields);
}

async function getLoginStatus({ email }: Member, password: string) {
  return (await server.api.post('/auth/login', { email, password })).status;
}

describe('POST /auth/forgot', () => {
  it('gives a known and an unknown address the same answer', async () => {
    const { email } = await createMember(server);

    expect(await requestReset(email)).toMatchObject({ status: 204, text: '' });
    expect(await requestReset('unknown@riverside.example')).toMatchObject({
      status: 204,
      text: '',
    });
  });

  it('sends nothing to a deactivated user', async () => {
    const { email } = await createMember(server);
    await deactivateUser(server.db, email, server.clock.now());

    await requestReset(email);
    await server.runJobs();

    expect(server.smtpSink.getMessagesTo(email)).toEqual([]);
  });
});

describe('the password reset page', () => {
  it("opens in the user's language and names the account", async () => {
    const member = await createMember(server, { language: 'fr' });

    const { text } = await openPage(await receiveResetLink(member));

    expect(text).toContain('Choisissez un nouveau mot de passe');
    expect(text).toContain(member.email);
  });

  it('replaces the password', async () => {
    const member = await createMember(server);

    const { text } = await submitForm(await receiveResetLink(member));

    expect(text).toContain('Password changed');
    expect(await getLoginStatus(member, NEW_PASSWORD)).toBe(200);
    expect(await getLoginStatus(member, member.password)).toBe(400);
  });

  it('lets a user sign in who had reached the limit of failed sign-ins', async () => {
    const member = await createMember(server);
    const { points } = RATE_LIMITS.loginByAccountAndAddress;
    await Promise.all(Array.from({ length: points }, () => getLoginStatus(member, 'forgotten')));

    await submitForm(await receiveResetLink(member));

    expect(await getLoginStatus(member, NEW_PASSWORD)).toBe(200);
  });

  it('signs the user out everywhere', async () => {
    const member = await createMember(server);

    await submitForm(await receiveResetLink(member));

    const { refreshToken } = member;
    expect((await member.api.get('/me')).status).toBe(401);
    expect((await server.api.post('/auth/refresh', { refreshToken })).status).toBe(401);
  });

  it('keeps a link valid after a mail scanner has opened it', async () => {
    const link = await receiveResetLink(await createMember(server));
    await openPage(link);

    expect((await submitForm(link)).status).toBe(200);
  });

  it('accepts a link once, even from concurrent submissions', async () => {
    const link = await receiveResetLink(await createMember(server));

    const responses = await Promise.all([submitForm(link), submitForm(link)]);

    expect(responses.map(({ status }) => status).sort()).toEqual([200, 410]);
  });

  it('invalidates earlier links when the password changes', async () => {
    const member = await createMember(server);
    const earlierLink = await receiveResetLink(member);

    await submitForm(await receiveResetLink(member));

    expect((await openPage(earlierLink)).status).toBe(410);
  });

  it('refuses a link after one hour', async () => {
    const link = await receiveResetLink(await createMember(server));
    server.clock.advance({ hours: 1 });

    const { status, text } = await submitForm(link);

    expect(status).toBe(410);
    expect(text).toContain('This link no longer works');
  });

  it('marks a short password', async () => {
    const link = await receiveResetLink(await createMember(server));

    const { text } = await submitForm(link, 'short');

    expect(text).toMatch(/id="password"[^>]*aria-invalid/);
  });

  it('keeps the link valid after a refused password', async () => {
    const link = await receiveResetLink(await createMember(server));

    await submitForm(link, 'short');

    expect((await openPage(link)).status).toBe(200);
  });

  it('explains that the two passwords differ', async () => {
    const link = await receiveResetLink(await createMember(server));

    const { text } = await submitForm(link, NEW_PASSWORD, 'another passphrase');

    expect(text).toContain('The passwords were different');
  });

  it.each(['', '?token=a&token=b', '?token=%00&language=xx'])(
    'shows the expired page for the query "%s"',
    async (query) => {
      expect((await server.api.get(`/auth/reset${query}`)).status).toBe(410);
    },
  );

  it('answers an oversized form with a page', async () => {
    const link = await receiveResetLink(await createMember(server));

    const response = await submitForm(link, 'x'.repeat(100_000));

    expect(response).toMatchObject({ status: 413, type: 'text/html' });
  });

  it('serves its font', async () => {
    const { headers } = await server.api.get('/auth/fonts/600.woff2');

    expect(headers['content-type']).toBe('font/woff2');
  });
});
