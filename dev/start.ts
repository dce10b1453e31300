import { readFile } from 'node:fs/promises';
import path from 'node:path';
import { InvalidArgumentError, program } from 'commander';
import concurrently from 'concurrently';
import waitOn from 'wait-on';
import { getLoopbackUrl, LOOPBACK_HOST } from './backend/loopback';
import {
  assertPortIsFree,
  assertServerPackagesInstalled,
  ensureDatabaseExists,
  SetupError,
} from './backend/preflight';
import type { BackendAddresses } from './control/controlTypes';
import { TEST_LOGINS, TEST_PASSWORD } from './seed/testLogins';
import { recordedCaptureSchema, type RecordedCapture } from './simulator/protocol';

const DEFAULT_DATABASE_URL = 'postgres://postgres@127.0.0.1:5432/rotorvia_dev';

interface StartOptions {
  capture?: string;
  portOffset: number;
  backendOnly?: boolean;
}

function parsePortOffset(value: string): number {
  if (!/^\d{1,4}$/.test(value)) throw new InvalidArgumentError('Expected 0 to 9999.');
  return Number(value);
}

async function loadCapture(filePath: string): Promise<RecordedCapture> {
  try {
    // npm runs scripts in the package's root, and keeps the caller's directory in INIT_CWD.
    const json = await readFile(path.resolve(process.env.INIT_CWD ?? '', filePath), 'utf8');
    return recordedCaptureSchema.parse(JSON.parse(json));
  } catch {
    throw new SetupError(`${filePath} must be a JSON file with sampleRateHz, rpm and waveform.`);
  }
}

function startBundlers(ports: { metro: number; preview: number }) {
  const previewConfig = 'dev/preview/metro.config.js';
  const { commands, result } = concurrently(
    [
      {
        name: 'preview',
        command: `metro serve --config ${previewConfig} --host ${LOOPBACK_HOST} --port ${ports.preview}`,
      },
      {
        name: 'phone',
        command: `react-native start --no-interactive --host ${LOOPBACK_HOST} --port ${ports.metro}`,
      },
    ],
    { prefixColors: ['cyan', 'magenta'] },
  );
  // concurrently has printed each exit code, and stopping the bundlers also rejects.
  const completion = result.catch(() => undefined);
  return async function stopBundlers() {
    for (const command of commands) command.kill();
    await completion;
  };
}

function waitForBundlers(ports: number[]): Promise<void> {
  return waitOn({ resources: ports.map((port) => `tcp:${LOOPBACK_HOST}:${port}`) });
}

function printSummary(addresses: BackendAddresses, bundlerUrls: Record<string, string>): void {
  const urls = { ...bundlerUrls, Server: addresses.apiUrl, 'Mail inbox': addresses.inboxUrl };
  const formatRow = (label: string, value: string) => `  ${label.padEnd(12)}${value}`;
  const lines = [
    'Rotorvia is running. Ctrl-C stops everything.\n',
    ...Object.entries(urls).map(([label, url]) => formatRow(label, url)),
    `\nTest logins, with the password ${TEST_PASSWORD}\n`,
    ...Object.values(TEST_LOGINS).map(({ description, email }) => formatRow(description, email)),
  ];
  console.log(`\n${lines.join('\n')}\n`);
}

async function runDevelopment({ capture, portOffset, backendOnly }: StartOptions): Promise<void> {
  const ports = { api: 4000 + portOffset, control: 4100 + portOffset, inbox: 4200 + portOffset };
  const bundlerPorts = { metro: 8081 + portOffset, preview: 8090 + portOffset };
  const databaseUrl = process.env.DATABASE_URL || DEFAULT_DATABASE_URL;

  assertServerPackagesInstalled();
  const recordedCapture = capture === undefined ? undefined : await loadCapture(capture);
  for (const [purpose, port] of Object.entries({ ...ports, ...(!backendOnly && bundlerPorts) })) {
    await assertPortIsFree(port, purpose);
  }
  await ensureDatabaseExists(databaseUrl);

  // Imported only now, because it needs the server's packages.
  const { startBackend } = await import('./backend/startBackend');
  const backend = await startBackend({ databaseUrl, ports, recordedCapture, shouldSeed: true });
  const stopRequest = new Promise((resolve) =>
    process.on('SIGINT', resolve).on('SIGTERM', resolve),
  );
  const stopBundlers = backendOnly ? undefined : startBundlers(bundlerPorts);

  const previewQuery = portOffset === 0 ? '' : `/?controlUrl=${backend.addresses.controlUrl}`;
  const bundlerUrls = {
    Preview: getLoopbackUrl(bundlerPorts.preview) + previewQuery,
    Metro: getLoopbackUrl(bundlerPorts.metro),
  };
  // Printed last, so that the bundlers' banners do not scroll it away.
  if (!backendOnly) await Promise.race([waitForBundlers(Object.values(bundlerPorts)), stopRequest]);
  printSummary(backend.addresses, backendOnly ? {} : bundlerUrls);

  await stopRequest;
  await Promise.all([stopBundlers?.(), backend.stop()]);
  // waitOn cannot be cancelled, and would keep polling after an early Ctrl-C.
  process.exit();
}

program
  .name('npm run dev --')
  .option('--capture <file>', 'replay this capture from every sensor that is mounted in this run')
  .option('--port-offset <number>', 'add this number to every port', parsePortOffset, 0)
  .option('--backend-only', 'start neither Metro nor the preview')
  .parse();

runDevelopment(program.opts<StartOptions>()).catch((error: unknown) => {
  console.error(error instanceof SetupError ? error.message : error);
  process.exit(1);
});
