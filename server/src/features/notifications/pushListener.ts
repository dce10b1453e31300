import { EventEmitter, once } from 'node:events';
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
  const polls = new EventEmitter().setMaxListeners(0);
  let client: pg.Client | undefined;
  let reconnectTimer: NodeJS.Timeout | undefined;
  let isClosed = false;

  function wakeAllPolls() {
    polls.eventNames().forEach((orgId) => polls.emit(orgId));
  }

  async function connect() {
    const connection = new pg.Client({
      connectionString: databaseUrl,
      connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
      keepAlive: true,
      application_name: PUSH_CHANNEL,
    });
    client = connection;
    connection.on('notification', ({ payload }) => polls.emit(String(payload)));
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
      wakeAllPolls();
    } catch (error) {
      logger.warn({ err: error }, 'LISTEN connection failed');
      await connection.end();
    }
  }

  return {
    async waitForMessages(orgId, signal) {
      if (isClosed) {
        return false;
      }
      if (!client) {
        void connect();
      }
      return once(polls, orgId, { signal }).then(
        () => !isClosed,
        () => false,
      );
    },
    async close() {
      isClosed = true;
      clearTimeout(reconnectTimer);
      wakeAllPolls();
      await client?.end();
    },
  };
}
