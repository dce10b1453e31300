import { once } from 'node:events';
import { createServer, type RequestListener } from 'node:http';
import type { AddressInfo } from 'node:net';

/** Longer than the usual 60 s of a proxy, so that the proxy never reuses a closing connection. */
const KEEP_ALIVE_TIMEOUT_MS = 65_000;
const IDLE_CONNECTION_CHECK_INTERVAL_MS = 50;

interface HttpServer {
  port: number;
  /** Refuses new connections, and resolves when the requests in progress have been answered. */
  close: () => Promise<void>;
}

export async function listen(
  app: RequestListener,
  host: string,
  port: number,
): Promise<HttpServer> {
  const server = createServer({ keepAliveTimeout: KEEP_ALIVE_TIMEOUT_MS }, app);
  await once(server.listen(port, host), 'listening');
  return {
    port: (server.address() as AddressInfo).port,
    async close() {
      // close() alone waits for a connection that becomes idle later to reach its timeout.
      const timer = setInterval(
        () => server.closeIdleConnections(),
        IDLE_CONNECTION_CHECK_INTERVAL_MS,
      );
      await once(server.close(), 'close');
      clearInterval(timer);
    },
  };
}
