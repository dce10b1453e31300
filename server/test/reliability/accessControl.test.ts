import { describe, expect, it } from 'vitest';
import openApiDocument from '../../openapi.json' with { type: 'json' };
import { createOpenApiDocument } from '../../src/http/openApi.js';
import { operations } from '../../src/operations.js';
import { useTestServer } from '../support/testServer.js';
import { documentedOperations } from './documentedOperations.js';
import { createPopulatedOrganisation } from './populatedOrganisation.js';
import { getAuthorizedClient, getSampleRequest, sendRequest } from './sampleRequests.js';

const server = await useTestServer();
const own = await createPopulatedOrganisation(server);
const foreign = await createPopulatedOrganisation(server);

const securedOperations = documentedOperations.filter(({ securityScheme }) => securityScheme);
const operationsWithPathId = documentedOperations.filter(({ pathFields }) =>
  pathFields.includes('id'),
);
const bodyIdCases = documentedOperations.flatMap((operation) =>
  operation.bodyIdFields.map((field) => ({ ...operation, field })),
);
const listOperations = securedOperations.filter(
  ({ method, pathFields }) => method === 'get' && pathFields.length === 0,
);

/** Returns a checksum of each table's rows. */
async function getDatabaseChecksums() {
  const { pool } = server.services;
  const tables = await pool.query<{ tablename: string }>(
    "select tablename from pg_tables where schemaname = 'public' order by tablename",
  );
  const queries = tables.rows.map(
    ({ tablename }) =>
      `select '${tablename}' as name, md5(string_agg(t::text, '' order by t::text)) from ${tablename} t`,
  );
  return (await pool.query<object>(`${queries.join(' union all ')} order by name`)).rows;
}

describe('openapi.json', () => {
  it('documents the routes that the server has', () => {
    expect(openApiDocument).toEqual(createOpenApiDocument(operations));
  });

  it('has no public operation apart from sign-in and status', () => {
    const publicOperations = documentedOperations.filter(({ securityScheme }) => !securityScheme);

    expect(publicOperations.map(({ path }) => path).sort()).toEqual([
      '/auth/forgot',
      '/auth/login',
      '/auth/logout',
      '/auth/refresh',
      '/health',
      '/reachability',
    ]);
  });
});

describe.each(documentedOperations)('$operationId', (operation) => {
  it("accepts its sample request for the caller's own records", async () => {
    const organisation = await createPopulatedOrganisation(server);
    const api = getAuthorizedClient(operation, organisation);

    const { status, text } = await sendRequest(
      api,
      operation,
      getSampleRequest(operation, organisation),
    );

    expect(status, text).toBeOneOf([200, 204]);
  });
});

describe.each(securedOperations)('$operationId', (operation) => {
  it('answers 401 without a token', async () => {
    const response = await sendRequest(server.api, operation, getSampleRequest(operation, own));

    expect(response).toMatchObject({ status: 401, body: { code: 'unauthorized' } });
  });

  it('answers 401 to a valid token of another kind', async () => {
    const token =
      operation.securityScheme === 'accessToken' ? own.sensorKey : own.member.accessToken;
    const api = server.api.withToken(token);

    expect((await sendRequest(api, operation, getSampleRequest(operation, own))).status).toBe(401);
  });
});

describe.each(operationsWithPathId)('$operationId', (operation) => {
  it("answers 404 and changes nothing for another organisation's id in the path", async () => {
    const { params } = getSampleRequest(operation, foreign);
    const checksums = await getDatabaseChecksums();

    const response = await sendRequest(own.member.api, operation, {
      ...getSampleRequest(operation, own),
      params,
    });

    expect(response).toMatchObject({ status: 404, body: { code: 'not_found' } });
    expect(await getDatabaseChecksums()).toEqual(checksums);
  });
});

describe.each(bodyIdCases)('$operationId', ({ field, ...operation }) => {
  it(`answers 404 and changes nothing for another organisation's id in ${field}`, async () => {
    const request = getSampleRequest(operation, own);
    const foreignId = getSampleRequest(operation, foreign).body?.[field];
    const checksums = await getDatabaseChecksums();

    const response = await sendRequest(own.member.api, operation, {
      ...request,
      body: { ...request.body, [field]: foreignId },
    });

    expect(response).toMatchObject({ status: 404, body: { code: 'not_found' } });
    expect(await getDatabaseChecksums()).toEqual(checksums);
  });
});

describe.each(listOperations)('$operationId', (operation) => {
  it('returns nothing of another organisation', async () => {
    const foreignIds = [foreign.member.orgId, foreign.member.id, foreign.motorId, foreign.serial];

    const { status, text } = await sendRequest(own.member.api, operation, {});

    expect(status).toBe(200);
    expect(text).not.toMatch(new RegExp(foreignIds.join('|')));
  });
});
