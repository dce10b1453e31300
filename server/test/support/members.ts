import { randomUUID } from 'node:crypto';
import type { UserUpdate } from '../../src/features/account/accountSchemas.js';
import { createOrganisation, createUser } from '../../src/features/account/administration.js';
import type { LoginResult } from '../../src/features/auth/authSchemas.js';
import { getSuccessBody } from './apiClient.js';
import type { TestServer } from './testServer.js';

const PASSWORD = 'correct horse battery';

export type Member = Awaited<ReturnType<typeof createMember>>;

/** Creates a signed-in user, in a new organisation unless `orgId` is given. */
export async function createMember(
  server: Pick<TestServer, 'db' | 'api'>,
  options: UserUpdate & { orgId?: string } = {},
) {
  const orgId = options.orgId ?? (await createOrganisation(server.db, 'Riverside Works'));
  const credentials = { email: `engineer-${randomUUID()}@riverside.example`, password: PASSWORD };
  const id = await createUser(server.db, { ...options, ...credentials, orgId });
  const { accessToken, refreshToken } = await getSuccessBody(
    server.api.post<LoginResult>('/auth/login', credentials),
  );
  const api = server.api.withToken(accessToken);
  return { id, orgId, ...credentials, accessToken, refreshToken, api };
}
