import { once } from 'node:events';
import { createServer, request as sendRequest, type IncomingMessage } from 'node:http';
import type { AddressInfo } from 'node:net';
import { buffer } from 'node:stream/consumers';

export type Fault =
  | 'drop_request'
  | 'lose_response'
  | 'expire_token'
  | { status: number; body?: object | string }
  /** Forwards the request, and holds its response until `hold` resolves. */
  | { hold: () => Promise<void> };

export interface ProxiedRequest {
  /** Such as `PATCH /me`. */
  route: string;
  idempotencyKey: string | undefined;
  /** The server's status, once the request has been forwarded and answered. */
  serverStatus?: number;
}

const openProxies = new Set<() => void>();

afterEach(() => {
  openProxies.forEach((closeProxy) => closeProxy());
  openProxies.clear();
});

async function forwardRequest(apiUrl: string, request: IncomingMessage, fault?: Fault) {
  const headers = { ...request.headers };
  if (fault === 'expire_token') headers.authorization = 'Bearer expired';
  const upstreamRequest = sendRequest(apiUrl + request.url, { method: request.method, headers });
  upstreamRequest.end(await buffer(request));
  const [response] = await once(upstreamRequest, 'response');
  return { status: response.statusCode, headers: response.headers, body: await buffer(response) };
}

/** Starts a loopback proxy to the real server, which injects the faults that a test chooses. */
export async function startFaultProxy(apiUrl: string) {
  const requests: ProxiedRequest[] = [];
  let chooseFault: (request: ProxiedRequest) => Fault | undefined = () => undefined;

  const server = createServer(async (request, response) => {
    const proxied: ProxiedRequest = {
      route: `${request.method} ${request.url}`,
      idempotencyKey: request.headers['idempotency-key']?.toString(),
    };
    requests.push(proxied);
    const fault = chooseFault(proxied);

    if (fault === 'drop_request') return response.destroy();
    if (typeof fault === 'object' && 'status' in fault) {
      const body = typeof fault.body === 'string' ? fault.body : JSON.stringify(fault.body);
      return response.writeHead(fault.status).end(body);
    }
    const upstream = await forwardRequest(apiUrl, request, fault).catch(() => null);
    proxied.serverStatus = upstream?.status;
    if (upstream === null || fault === 'lose_response') return response.destroy();
    if (typeof fault === 'object') await fault.hold();
    return response.writeHead(upstream.status, upstream.headers).end(upstream.body);
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  openProxies.add(() => server.close().closeAllConnections());

  return {
    url: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
    requests,
    getRequests: (route: string) => requests.filter((request) => request.route === route),
    setFaultChooser(chooser: typeof chooseFault) {
      chooseFault = chooser;
    },
    /** Holds the next response for `route`. Resolves, once held, to the function that releases it. */
    holdNextResponse(route: string) {
      return new Promise<() => void>((resolve) => {
        const faults: Fault[] = [{ hold: () => new Promise<void>((release) => resolve(release)) }];
        chooseFault = (request) => (request.route === route ? faults.shift() : undefined);
      });
    },
    /** Applies `faults`, in order, to the next requests for `route`. Replaces the chooser. */
    injectFaults(faultsByRoute: Record<string, Fault[]>) {
      chooseFault = ({ route }) => faultsByRoute[route]?.shift();
    },
  };
}
