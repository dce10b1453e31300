import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { expect } from '@playwright/test';
import axios from 'axios';

const HOST = '127.0.0.1';
const CONFIG_PATH = 'dev/preview/metro.config.js';
const BUNDLE_PATH = '/dev/preview/phoneEntry.bundle?platform=web&dev=true';
const START_TIMEOUT_MS = 60_000;

export interface Preview {
  url: string;
  stop(): Promise<void>;
}

/** Starts Metro on a free port, and resolves once it accepts requests. */
export async function startPreview(): Promise<Preview> {
  const { default: getPort } = await import('get-port');
  const port = String(await getPort({ host: HOST }));
  const url = `http://${HOST}:${port}`;
  const metro = spawn(
    'node_modules/.bin/metro',
    ['serve', '--config', CONFIG_PATH, '--host', HOST, '--port', port],
    { stdio: ['ignore', 'ignore', 'inherit'] },
  );
  const exitEvent = once(metro, 'exit');
  process.once('exit', () => metro.kill());

  await expect(() => fetch(url)).toPass({ timeout: START_TIMEOUT_MS });
  return {
    url,
    async stop() {
      metro.kill();
      await exitEvent;
    },
  };
}

/** Builds the bundle before the first test, so that a cold build counts against no timeout. */
export async function buildBundle(previewUrl: string): Promise<void> {
  const response = await axios.get<string>(previewUrl + BUNDLE_PATH, {
    proxy: false,
    responseType: 'text',
    validateStatus: null,
  });
  if (response.status !== 200) {
    throw new Error(`Metro answered ${response.status} for the bundle: ${response.data}`);
  }
}
