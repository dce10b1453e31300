import { once } from 'node:events';
import { createServer, type Server } from 'node:http';
import type { AddressInfo } from 'node:net';

export const LOOPBACK_HOST = '127.0.0.1';

/** Longer than any client keeps an idle connection, so that none reuses a closing one. */
const KEEP_ALIVE_TIMEOUT_MS = 10 * 60 * 1000;

interface LoopbackServer {
  server: Server;
  url: string;
  close(): Promise<void>;
}

export function getLoopbackUrl(port: number): string {
  return `http://${LOOPBACK_HOST}:${port}`;
}

/** Opens an HTTP server with no request handler yet. Port 0 takes an ephemeral port. */
export async function listenOnLoopback(port: number): Promise<LoopbackServer> {
  const server = createServer({ keepAliveTimeout: KEEP_ALIVE_TIMEOUT_MS });
  await once(server.listen(port, LOOPBACK_HOST), 'listening');
  return {
    server,
    url: getLoopbackUrl((server.address() as AddressInfo).port),
    async close() {
      const closeEvent = once(server.close(), 'close');
      server.closeAllConnections();
      await closeEvent;
    },
  };
}
