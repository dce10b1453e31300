import { once } from 'node:events';
import { connect, createServer, type AddressInfo, type Socket } from 'node:net';
import { onTestFinished } from 'vitest';

const DEFAULT_POSTGRES_PORT = 5432;

/**
 * Forwards a loopback port to the test database, so that a test can take the database away from one
 * server without stopping PostgreSQL.
 */
export async function startDatabaseProxy(databaseUrl: string) {
  const target = new URL(databaseUrl);
  const sockets = new Set<Socket>();
  const tcpServer = createServer((downstream) => {
    const upstream = connect(Number(target.port) || DEFAULT_POSTGRES_PORT, target.hostname);
    for (const socket of [downstream, upstream]) {
      sockets.add(socket);
      socket.on('error', () => socket.destroy());
      socket.on('close', () => {
        sockets.delete(socket);
        downstream.end();
        upstream.end();
      });
    }
    downstream.pipe(upstream).pipe(downstream);
  });
  await once(tcpServer.listen(0, '127.0.0.1'), 'listening');
  const { port } = tcpServer.address() as AddressInfo;

  /** Resets the open connections and refuses new ones. */
  function disconnect(): void {
    tcpServer.close();
    sockets.forEach((socket) => socket.destroy());
  }
  onTestFinished(disconnect);

  const url = new URL(databaseUrl);
  url.host = `127.0.0.1:${port}`;
  return {
    databaseUrl: url.href,
    disconnect,
    async reconnect(): Promise<void> {
      await once(tcpServer.listen(port, '127.0.0.1'), 'listening');
    },
  };
}
