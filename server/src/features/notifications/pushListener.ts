import pg from 'pg';
import type { Logger } from 'pino';

/** The payload of a notification is the id of the organisation that has new messages. */
export const PUSH_CHANNEL = 'push_messages';

const CONNECTION_TIMEOUT_MS = 5000;
const RECONNECT_DELAY_MS = 1000;

export interface PushListener {
  /**
   * Resolves to true when the organisation may have new messages, and to false when `signal`
   * aborts or the listener closes.
   */
  waitForMessages(orgId: string, signal: AbortSignal): Promise<boolean>;
  close(): Promise<void>;
}

/** Wakes long polls through one LISTEN connection, which the first poll opens. */
export function createPushListener(databaseUrl: string, logger: Logger): PushListener {
  const polls = new Set<{ orgId: string; finish: (isWoken: boolean) => void }>();
  let client: pg.Client | undefined;
  let reconnectTimer: ReturnType<typeof setTimeout> | undefined;
  let isClosed = false;

  function wakePolls(orgId: string | undefined) {
    [...polls].filter((poll) => poll.orgId === orgId).forEach((poll) => poll.finish(true));
  }

  async function connect() {
    const connection = new pg.Client({
      connectionString: databaseUrl,
      connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
      keepAlive: true,
      application_name: PUSH_CHANNEL,
    });
    client = connection;
    connection.on('notification', ({ payload }) => wakePolls(payload));
    connection.on('error', (error) => logger.warn({ err: error }, 'LISTEN connection lost'));
    connection.once('end', () => {
      if (!isClosed) {
        reconnectTimer = setTimeout(() => void connect(), RECONNECT_DELAY_MS);
      }
    });
    try {
      await connection.connect();
      await connection.query(`listen ${PUSH_CHANNEL}`);
      // PostgreSQL does not replay the notifications that were sent while nobody listened.
      polls.forEach((poll) => poll.finish(true));
    } catch (error) {
      logger.warn({ err: error }, 'LISTEN connection failed');
      await connection.end();
    }
  }

  return {
    async waitForMessages(orgId, signal) {
      if (isClosed || signal.aborted) {
        return false;
      }
      if (!client) {
        void connect();
      }
      return new Promise((resolve) => {
        const handleAbort = () => poll.finish(false);
        const poll = {
          orgId,
          finish(isWoken: boolean) {
            polls.delete(poll);
            signal.removeEventListener('abort', handleAbort);
            resolve(isWoken);
          },
        };
        polls.add(poll);
        signal.addEventListener('abort', handleAbort);
      });
    },
    async close() {
      isClosed = true;
      clearTimeout(reconnectTimer);
      polls.forEach((poll) => poll.finish(false));
      await client?.end();
    },
  };
}
