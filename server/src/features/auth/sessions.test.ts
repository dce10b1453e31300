import { describe, expect, it } from 'vitest';
import { getSuccessBody } from '../../../test/support/apiClient.js';
import { createMember } from '../../../test/support/members.js';
import { useTestServer } from '../../../test/support/testServer.js';
import { deactivateUser } from '../account/administration.js';
import type { TokenPair } from './authSchemas.js';
import { REFRESH_GRACE_PERIOD_SECONDS, REFRESH_TOKEN_TTL_DAYS } from './sessions.js';

const ACCESS_TOKEN_TTL_SECONDS = 900;
const server = await useTestServer({ ACCESS_TOKEN_TTL_SECONDS: String(ACCESS_TOKEN_TTL_SECONDS) });

function refresh({ refreshToken }: TokenPair) {
  return server.api.post<TokenPair>('/auth/refresh', { refreshToken });
}

function rotateTokens(tokens: TokenPair) {
  return getSuccessBody(refresh(tokens));
}

async function getAccessStatus({ accessToken }: TokenPair) {
  return (await server.api.withToken(accessToken).get('/me')).status;
}

function logInAgain({ email, password }: { email: string; password: string }) {
  return getSuccessBody(server.api.post<TokenPair>('/auth/login', { email, password }));
}

describe('an access token', () => {
  it('expires after its lifetime', async () => {
    const member = await createMember(server);

    server.clock.advance({ seconds: ACCESS_TOKEN_TTL_SECONDS });

    expect(await getAccessStatus(member)).toBe(401);
  });

  it('stops working when its user is deactivated', async () => {
    const member = await createMember(server);

    await deactivateUser(server.db, member.email, server.clock.now());

    expect(await getAccessStatus(member)).toBe(401);
  });

  it('is refused when its signature does not match', async () => {
    const [member, otherMember] = [await createMember(server), await createMember(server)];
    const [header, payload] = member.accessToken.split('.');
    const signature = otherMember.accessToken.split('.')[2];

    const status = await getAccessStatus({
      ...member,
      accessToken: `${header}.${payload}.${signature}`,
    });

    expect(status).toBe(401);
  });
});

describe('POST /auth/refresh', () => {
  it('replaces an expired access token and rotates the refresh token', async () => {
    const member = await createMember(server);
    server.clock.advance({ hours: 1 });

    const tokens = await rotateTokens(member);

    expect(await getAccessStatus(tokens)).toBe(200);
    expect(tokens.refreshToken).not.toBe(member.refreshToken);
  });

  it('accepts a token again hours after its response was lost', async () => {
    const member = await createMember(server);
    await rotateTokens(member);
    server.clock.advance({ hours: 8 });

    expect((await refresh(member)).status).toBe(200);
  });

  it.each([0, 1])('keeps result %i of two concurrent refreshes usable', async (index) => {
    const member = await createMember(server);
    const results = await Promise.all([rotateTokens(member), rotateTokens(member)]);
    server.clock.advance({ hours: 1 });

    const { status } = await server.api.post('/auth/refresh', results[index]);

    expect(status).toBe(200);
  });

  it('accepts a superseded token during the grace period', async () => {
    const member = await createMember(server);
    await rotateTokens(await rotateTokens(member));
    server.clock.advance({ seconds: REFRESH_GRACE_PERIOD_SECONDS });

    expect((await refresh(member)).status).toBe(200);
  });

  it('revokes the whole family when a token is reused after the grace period', async () => {
    const member = await createMember(server);
    const latestTokens = await rotateTokens(await rotateTokens(member));
    server.clock.advance({ seconds: REFRESH_GRACE_PERIOD_SECONDS + 1 });

    expect((await refresh(member)).status).toBe(401);
    expect((await refresh(latestTokens)).status).toBe(401);
    expect(await getAccessStatus(latestTokens)).toBe(401);
  });

  it('revokes the family when two clients continue from the same token', async () => {
    const member = await createMember(server);
    const [firstTokens, secondTokens] = [await rotateTokens(member), await rotateTokens(member)];
    const latestTokens = await rotateTokens(firstTokens);
    server.clock.advance({ minutes: 5 });

    await refresh(secondTokens);

    expect(await getAccessStatus(latestTokens)).toBe(401);
  });

  it('refuses a token that was unused for its whole lifetime', async () => {
    const member = await createMember(server);
    server.clock.advance({ days: REFRESH_TOKEN_TTL_DAYS + 1 });

    expect((await refresh(member)).status).toBe(401);
  });

  it('refuses the token of a deactivated user', async () => {
    const member = await createMember(server);
    await deactivateUser(server.db, member.email, server.clock.now());

    expect((await refresh(member)).status).toBe(401);
  });
});

describe('POST /auth/logout', () => {
  it('revokes both tokens', async () => {
    const member = await createMember(server);

    await server.api.post('/auth/logout', { refreshToken: member.refreshToken });

    expect(await getAccessStatus(member)).toBe(401);
    expect((await refresh(member)).status).toBe(401);
  });

  it("keeps the user's other phone signed in", async () => {
    const member = await createMember(server);
    const otherPhoneTokens = await logInAgain(member);

    await server.api.post('/auth/logout', { refreshToken: member.refreshToken });

    expect(await getAccessStatus(otherPhoneTokens)).toBe(200);
  });

  it('answers 204 for an unknown token', async () => {
    expect((await server.api.post('/auth/logout', { refreshToken: 'unknown' })).status).toBe(204);
  });
});
