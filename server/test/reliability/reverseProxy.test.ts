import { request as createHttpRequest } from 'node:http';
import { afterAll, describe, expect, it } from 'vitest';
import { listen } from '../../src/http/listen.js';
import { createApiClient } from '../support/apiClient.js';
import { createMember } from '../support/members.js';
import { useTestServer } from '../support/testServer.js';

const PATH_PREFIX = '/rotorvia';
const CLIENT_ADDRESS = '127.0.0.77';

// Removes the path prefix and appends the client's address, as nginx does.
const proxy = await listen(
  (request, response) => {
    const forwardedFor = [request.headers['x-forwarded-for'] ?? [], CLIENT_ADDRESS].flat();
    const url = server.url + request.url?.slice(PATH_PREFIX.length);
    const headers = { ...request.headers, 'x-forwarded-for': forwardedFor.join(', ') };
    const upstreamRequest = createHttpRequest(
      url,
      { method: request.method, headers },
      (upstream) => upstream.pipe(response.writeHead(upstream.statusCode ?? 502, upstream.headers)),
    );
    request.pipe(upstreamRequest);
  },
  '127.0.0.1',
  0,
);
afterAll(proxy.close);

const publicUrl = `http://127.0.0.1:${proxy.port}${PATH_PREFIX}`;
const server = await useTestServer({ PUBLIC_URL: publicUrl, TRUST_PROXY: '1' });
const api = createApiClient(publicUrl);

async function receiveResetLink(headers: Record<string, string> = {}) {
  const { email } = await createMember({ db: server.db, api });
  await api.withHeaders(headers).post('/auth/forgot', { email });
  await server.runJobs();
  return /http:\S+/.exec(server.smtpSink.getMessagesTo(email)[0]?.text ?? '')?.[0] ?? '';
}

describe('behind a reverse proxy, the server', () => {
  it("uses the address that the proxy saw, not the client's own claim", async () => {
    await api.withHeaders({ 'X-Forwarded-For': '127.0.0.99' }).get('/health');

    await expect.poll(() => server.logLines.at(-1)).toContain(`"ip":"${CLIENT_ADDRESS}"`);
  });

  it('builds links from PUBLIC_URL, not from request headers', async () => {
    const link = await receiveResetLink({ 'X-Forwarded-Host': 'localhost:1' });

    expect(link).toContain(`${publicUrl}/auth/reset?`);
  });

  it("keeps the reset form under the proxy's path prefix", async () => {
    const link = await receiveResetLink();

    const html = await (await fetch(link)).text();

    const formAction = /action="([^"]+)"/.exec(html)?.[1] ?? '/';
    expect(new URL(formAction, link).pathname).toBe(`${PATH_PREFIX}/auth/reset`);
  });

  it('forbids caching of an API response', async () => {
    const member = await createMember({ db: server.db, api });

    expect((await member.api.get('/motors')).headers['cache-control']).toBe('no-store');
  });
});
