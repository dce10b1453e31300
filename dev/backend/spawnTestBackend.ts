import { spawn } from 'node:child_process';
import { once } from 'node:events';
import path from 'node:path';
import { createInterface } from 'node:readline';
import type { BackendAddresses } from '../control/controlTypes';

interface TestBackend extends BackendAddresses {
  /** Stops the backend and drops its database. */
  stop(): Promise<void>;
}

/** Starts testBackend.ts in a child process, because test runners cannot load the ESM server. */
export async function spawnTestBackend(): Promise<TestBackend> {
  const entryPath = path.resolve('dev/backend/testBackend.ts');
  const child = spawn(process.execPath, ['--import', 'tsx', entryPath], {
    stdio: ['pipe', 'pipe', 'inherit'],
  });
  const exitEvent = once(child, 'exit');

  for await (const line of createInterface({ input: child.stdout })) {
    const addresses = JSON.parse(line) as BackendAddresses;
    return {
      ...addresses,
      async stop() {
        child.kill('SIGTERM');
        await exitEvent;
      },
    };
  }
  throw new Error('The test backend exited before it printed its addresses');
}
