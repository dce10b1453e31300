import { createTemporaryDatabase } from '../../server/test/support/temporaryDatabase';
import { startBackend } from './startBackend';

const EPHEMERAL_PORTS = { api: 0, control: 0, inbox: 0 };

function waitForStopRequest(): Promise<unknown> {
  return new Promise((resolve) => {
    process.on('SIGTERM', resolve).on('SIGINT', resolve);
    // Standard input ends when the test runner dies without sending a signal.
    process.stdin.on('end', resolve).resume();
  });
}

/** Runs an empty backend on its own database, and prints its addresses as one line of JSON. */
async function runTestBackend(): Promise<void> {
  const stopRequest = waitForStopRequest();
  const database = await createTemporaryDatabase();
  try {
    const backend = await startBackend({ databaseUrl: database.url, ports: EPHEMERAL_PORTS });
    console.log(JSON.stringify(backend.addresses));
    await stopRequest;
    await backend.stop();
  } finally {
    await database.drop();
  }
}

runTestBackend().then(
  () => process.exit(0),
  (error: unknown) => {
    console.error(error);
    process.exit(1);
  },
);
