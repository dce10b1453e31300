import { once } from 'node:events';
import { request as createHttpRequest, type IncomingMessage } from 'node:http';
import { beforeEach, describe, expect, it, onTestFinished } from 'vitest';
import { useTestServer } from '../support/testServer.js';
import { documentedOperations, type DocumentedOperation } from './documentedOperations.js';
import {
  createPopulatedOrganisation,
  type PopulatedOrganisation,
} from './populatedOrganisation.js';
import { getAuthorizedClient, getSampleRequest, sendRequest } from './sampleRequests.js';

const server = await useTestServer();
let organisation: PopulatedOrganisation;

// An accepted value can change the records, so no test shares them.
beforeEach(async () => {
  organisation = await createPopulatedOrganisation(server);
});

const INVALID_URL_VALUES = ['not a uuid', 'a%00b', '%E0%A4%A', '1e999', '9'.repeat(400), '-1'];
/** No body field accepts these JSON values. */
const INVALID_JSON_VALUES = [
  '1e999',
  '-1e30',
  '9007199254740993',
  '{"a":1}',
  `"${'x'.repeat(5000)}"`,
];
/** Some body fields accept these JSON values. */
const UNUSUAL_JSON_VALUES = [
  '"a\\u0000b"',
  '"\\ud800"',
  '"unknown"',
  '""',
  'null',
  'true',
  '[[]]',
  '0.5',
  '1e-320',
];

const bodyOperations = documentedOperations.filter(({ bodyFields }) => bodyFields.length > 0);

function listFieldCases(location: 'pathFields' | 'queryFields' | 'bodyFields') {
  return documentedOperations.flatMap((operation) =>
    operation[location].map((field) => ({ ...operation, field })),
  );
}

function sendChangedRequest(
  operation: DocumentedOperation,
  changes: Parameters<typeof sendRequest>[2],
) {
  const request = { ...getSampleRequest(operation, organisation), ...changes };
  return sendRequest(getAuthorizedClient(operation, organisation), operation, request);
}

/** Inserts `json` as text, because JSON.stringify cannot produce a value such as 1e999. */
function sendBodyField(operation: DocumentedOperation, field: string, json: string) {
  const body = { ...getSampleRequest(operation, organisation).body, [field]: '<value>' };
  return sendChangedRequest(operation, { body: JSON.stringify(body).replace('"<value>"', json) });
}

describe.each(listFieldCases('pathFields'))('$operationId', ({ field, ...operation }) => {
  it(`answers 400 for an invalid ${field} in the path`, async () => {
    const { params } = getSampleRequest(operation, organisation);

    for (const value of INVALID_URL_VALUES) {
      const { status } = await sendChangedRequest(operation, {
        params: { ...params, [field]: value },
      });
      expect(status, value).toBe(400);
    }
  });
});

describe.each(listFieldCases('queryFields'))('$operationId', ({ field, ...operation }) => {
  it(`answers 400 for an invalid ${field} in the query`, async () => {
    for (const value of INVALID_URL_VALUES) {
      const { status } = await sendChangedRequest(operation, { query: { [field]: value } });
      expect(status, value).toBe(400);
    }
  });
});

describe.each(listFieldCases('bodyFields'))('$operationId', ({ field, ...operation }) => {
  it(`answers 400 for an invalid ${field}`, async () => {
    for (const json of INVALID_JSON_VALUES) {
      expect((await sendBodyField(operation, field, json)).status, json).toBe(400);
    }
  });

  it(`does not fail on an unusual ${field}`, async () => {
    for (const json of UNUSUAL_JSON_VALUES) {
      expect((await sendBodyField(operation, field, json)).status, json).toBeLessThan(500);
    }
  });
});

describe.each(bodyOperations)('$operationId', (operation) => {
  it('answers malformed_request for malformed JSON', async () => {
    const response = await sendChangedRequest(operation, { body: '{"name": ' });

    expect(response).toMatchObject({ status: 400, body: { code: 'malformed_request' } });
  });

  it('answers 400 for a deeply nested body', async () => {
    const body = '['.repeat(5000) + ']'.repeat(5000);

    expect((await sendChangedRequest(operation, { body })).status).toBe(400);
  });

  it('answers payload_too_large for an oversized body', async () => {
    const response = await sendChangedRequest(operation, { body: { name: 'x'.repeat(2_200_000) } });

    expect(response).toMatchObject({ status: 413, body: { code: 'payload_too_large' } });
  });
});

describe('a request', () => {
  it('is refused from its Content-Length, before its body is sent', async () => {
    const request = createHttpRequest(`${server.url}/auth/login`, {
      method: 'POST',
      headers: { 'Content-Type': 'application/json', 'Content-Length': 1e9 },
    });
    onTestFinished(() => void request.destroy());

    request.flushHeaders();

    const [response] = (await once(request, 'response')) as [IncomingMessage];
    expect(response.statusCode).toBe(413);
  });

  it.each<Record<string, string>>([
    { 'Content-Type': 'text/plain' },
    { 'Content-Type': 'application/json; charset=koi8-r' },
    { 'Content-Encoding': 'gzip' },
  ])('is answered with 400 if its body does not decode as %j', async (headers) => {
    const api = organisation.member.api.withHeaders(headers);

    expect((await api.post('/motors', '{"name": "Fan"}')).status).toBe(400);
  });

  it('gets a JSON error for an unknown route', async () => {
    const response = await server.api.get('/unknown');

    expect(response).toMatchObject({ status: 404, body: { code: 'not_found' } });
  });
});
