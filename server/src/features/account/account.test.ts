import { describe, expect, it } from 'vitest';
import { createMember } from '../../../test/support/members.js';
import { useTestServer } from '../../../test/support/testServer.js';

const WEB_APP_URL = 'http://127.0.0.1/web';
const server = await useTestServer({ WEB_APP_URL });

describe('GET /me', () => {
  it('returns the profile of a new user, and nothing else', async () => {
    const { api, id, orgId, email } = await createMember(server);

    expect((await api.get('/me')).body).toEqual({
      id,
      orgId,
      email,
      organisationName: 'Riverside Works',
      units: 'metric',
      language: 'en',
      firstCommissionEmailSent: false,
      webAppUrl: WEB_APP_URL,
    });
  });
});

describe('PATCH /me', () => {
  it('changes only the given setting', async () => {
    const { api } = await createMember(server, { language: 'es' });

    await api.patch('/me', { units: 'imperial' });

    expect((await api.get('/me')).body).toMatchObject({ units: 'imperial', language: 'es' });
  });

  it('ignores fields that a user cannot change', async () => {
    const [member, outsider] = [await createMember(server), await createMember(server)];

    const { body } = await member.api.patch('/me', { orgId: outsider.orgId });

    expect(body).toMatchObject({ orgId: member.orgId });
  });
});
