import { createApp } from './http/app.js';
import { listen } from './http/listen.js';
import { startWorker } from './jobs/worker.js';
import type { Services } from './services.js';

interface RunningServer {
  port: number;
  /** Finishes the requests and jobs in progress. It does not end the pool. */
  stop: () => Promise<void>;
}

export async function startServer(services: Services): Promise<RunningServer> {
  const { host, port } = services.config;
  const httpServer = await listen(createApp(services), host, port);
  const worker = startWorker(services);
  return {
    port: httpServer.port,
    async stop() {
      // Closing the push listener answers the open long polls.
      await Promise.all([httpServer.close(), services.pushListener.close(), worker.stop()]);
    },
  };
}
