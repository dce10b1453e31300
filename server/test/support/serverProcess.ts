import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createInterface } from 'node:readline';
import { onTestFailed, onTestFinished } from 'vitest';
import { createApiClient } from './apiClient.js';

/** Runs the production entry point, on the system clock, until the current test ends. */
export async function spawnServerProcess(environment: Record<string, string>) {
  const child = spawn(process.execPath, ['--import', 'tsx', 'src/commands/serve.ts'], {
    env: environment,
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  const exited = once(child, 'exit');

  /** Resolves to the exit code, which is null if `signal` ended the process. */
  async function sendSignal(signal: NodeJS.Signals): Promise<number | null> {
    child.kill(signal);
    await exited;
    return child.exitCode;
  }
  onTestFinished(async () => void (await sendSignal('SIGKILL')));

  const logLines: string[] = [];
  onTestFailed(() => console.error(logLines.join('\n')));

  const port = await new Promise<number>((resolve, reject) => {
    createInterface(child.stdout).on('line', (line) => {
      logLines.push(line);
      const entry = JSON.parse(line) as { msg: string; port: number };
      if (entry.msg === 'Server listening') {
        resolve(entry.port);
      }
    });
    child.once('exit', (code) => reject(new Error(`The server exited with code ${code}`)));
  });
  return { api: createApiClient(`http://127.0.0.1:${port}`), sendSignal };
}
