import { describe, expect, it } from 'vitest';
import { createMember, type Member } from '../../../test/support/members.js';
import { holdTableLock } from '../../../test/support/tableLock.js';
import { useTestServer } from '../../../test/support/testServer.js';
import type { Language } from '../../localization/translator.js';
import { createUser, deactivateUser } from '../account/administration.js';
import type { LoginResult } from './authSchemas.js';
import { RATE_LIMITS } from './rateLimits.js';

const server = await useTestServer();
const ATTEMPT_LIMIT = RATE_LIMITS.loginByAccountAndAddress.points;

function logIn(email: string, password: string, clientAddress = '127.0.0.1') {
  const api = server.api.withHeaders({ 'X-Forwarded-For': clientAddress });
  return api.post<LoginResult>('/auth/login', { email, password });
}

async function failLogins(email: string, attemptCount: number) {
  return Promise.all(Array.from({ length: attemptCount }, () => logIn(email, 'wrong password')));
}

describe('POST /auth/login', () => {
  it('returns the user with an access token that works', async () => {
    const member = await createMember(server);

    const { body } = await logIn(member.email, member.password);

    expect(body.user).toMatchObject({ id: member.id, orgId: member.orgId });
    expect((await server.api.withToken(body.accessToken).get('/me')).body).toEqual(body.user);
  });

  it('ignores case and surrounding spaces in the email', async () => {
    const { email, password } = await createMember(server);

    expect((await logIn(` ${email.toUpperCase()} `, password)).status).toBe(200);
  });

  it('accepts another Unicode encoding of the same password', async () => {
    const { orgId } = await createMember(server);
    const email = 'technicien@riverside.example';
    await createUser(server.db, { orgId, email, password: 'équilibrage'.normalize('NFC') });

    expect((await logIn(email, 'équilibrage'.normalize('NFD'))).status).toBe(200);
  });

  it('answers 400 invalid_credentials for a wrong password', async () => {
    const { email } = await createMember(server);

    const response = await logIn(email, 'wrong password');

    expect(response).toMatchObject({ status: 400, body: { code: 'invalid_credentials' } });
  });

  it('gives an unknown email the same answer as a wrong password', async () => {
    const { email } = await createMember(server);
    const { status, text } = await logIn(email, 'wrong password');

    expect(await logIn('unknown@riverside.example', 'password')).toMatchObject({ status, text });
  });

  it('refuses a deactivated user', async () => {
    const { email, password } = await createMember(server);
    await deactivateUser(server.db, email, server.clock.now());

    expect((await logIn(email, password)).body).toMatchObject({ code: 'invalid_credentials' });
  });

  it('refuses a user who is deactivated during the request', async () => {
    const { email, password } = await createMember(server);
    const lock = await holdTableLock(server, 'rate_limits');
    const response = logIn(email, password);
    await lock.waitForBlockedQuery();

    await deactivateUser(server.db, email, server.clock.now());
    await lock.release();

    expect((await response).body).toMatchObject({ code: 'invalid_credentials' });
  });

  it('stores the password as an Argon2id hash', async () => {
    const { id } = await createMember(server);

    const user = await server.db
      .selectFrom('users')
      .selectAll()
      .where('id', '=', id)
      .executeTakeFirst();

    expect(user?.passwordHash).toMatch(/^\$argon2id\$/);
  });
});

describe("the phone's language at sign-in", () => {
  async function logInWithLanguage({ email, password }: Member, language: Language) {
    const { body } = await server.api.post<LoginResult>('/auth/login', {
      email,
      password,
      language,
    });
    return body.user.language;
  }

  it('is saved for a user without a language', async () => {
    expect(await logInWithLanguage(await createMember(server), 'fr')).toBe('fr');
  });

  it("does not replace an earlier phone's language", async () => {
    const member = await createMember(server);
    await logInWithLanguage(member, 'es');

    expect(await logInWithLanguage(member, 'fr')).toBe('es');
  });

  it("does not replace the administrator's choice", async () => {
    const member = await createMember(server, { language: 'en' });

    expect(await logInWithLanguage(member, 'fr')).toBe('en');
  });

  it("does not replace the user's choice", async () => {
    const member = await createMember(server);
    await member.api.patch('/me', { language: 'en' });

    expect(await logInWithLanguage(member, 'fr')).toBe('en');
  });
});

describe('the sign-in rate limit', () => {
  it('refuses even the right password after too many failures', async () => {
    const { email, password } = await createMember(server);
    await failLogins(email, ATTEMPT_LIMIT);

    const response = await logIn(email, password);

    expect(response).toMatchObject({ status: 429, body: { code: 'rate_limited' } });
  });

  it('says when to retry', async () => {
    const { email, password } = await createMember(server);
    await failLogins(email, ATTEMPT_LIMIT);

    const response = await logIn(email, password);

    expect(Number(response.headers['retry-after'])).toBeGreaterThan(0);
  });

  it('checks no more passwords than the limit when attempts are concurrent', async () => {
    const { email } = await createMember(server);

    const responses = await failLogins(email, 2 * ATTEMPT_LIMIT);

    expect(responses.filter(({ status }) => status === 400)).toHaveLength(ATTEMPT_LIMIT);
  });

  it('does not lock out a colleague at the same address', async () => {
    const lockedMember = await createMember(server);
    const colleague = await createMember(server, { orgId: lockedMember.orgId });
    await failLogins(lockedMember.email, ATTEMPT_LIMIT + 1);

    expect((await logIn(colleague.email, colleague.password)).status).toBe(200);
  });

  it('does not lock out the same user at another address', async () => {
    const { email, password } = await createMember(server);
    await failLogins(email, ATTEMPT_LIMIT + 1);

    expect((await logIn(email, password, '127.0.0.2')).status).toBe(200);
  });

  it('does not count successful sign-ins', async () => {
    const { email, password } = await createMember(server);
    await failLogins(email, ATTEMPT_LIMIT - 1);
    await logIn(email, password);

    expect((await logIn(email, password)).status).toBe(200);
  });
});
