import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { setTimeout as delay } from 'node:timers/promises';
import getPort from 'get-port';
import { createHttpClient } from '../control/controlClient';
import type { MailMessage } from '../control/controlTypes';
import { getLoopbackUrl, LOOPBACK_HOST } from './loopback';

const READINESS_POLL_INTERVAL_MS = 100;

interface MailDevMessage {
  to: { address: string }[];
  subject: string;
  text?: string;
  html?: string;
}

export interface MailInbox {
  url: string;
  smtpUrl: string;
  listMail(recipient: string): Promise<MailMessage[]>;
  stop(): Promise<void>;
}

/** Runs MailDev as a child process: as a library it ends its host process on SIGINT. */
export async function startMailInbox(webPort: number): Promise<MailInbox> {
  const inboxPort = webPort || (await getPort({ host: LOOPBACK_HOST }));
  const smtpPort = await getPort({ host: LOOPBACK_HOST });
  const mailDirectory = await mkdtemp(path.join(tmpdir(), 'rotorvia-mail-'));
  const mailDev = spawn(
    process.execPath,
    [
      require.resolve('maildev/bin/maildev'),
      '--silent',
      `--ip=${LOOPBACK_HOST}`,
      `--smtp=${smtpPort}`,
      `--web=${inboxPort}`,
      `--mail-directory=${mailDirectory}`,
    ],
    { stdio: ['ignore', 'ignore', 'inherit'] },
  );
  const exitEvent = once(mailDev, 'exit');
  process.once('exit', () => mailDev.kill());

  const url = getLoopbackUrl(inboxPort);
  const http = createHttpClient(url);
  while (!(await http.get('/healthz').catch(() => undefined))) {
    if (mailDev.exitCode !== null) throw new Error(`MailDev exited with code ${mailDev.exitCode}`);
    await delay(READINESS_POLL_INTERVAL_MS);
  }

  return {
    url,
    smtpUrl: `smtp://${LOOPBACK_HOST}:${smtpPort}`,
    async listMail(recipient) {
      const { data } = await http.get<MailDevMessage[]>('/email');
      return data
        .filter(({ to }) => to.some(({ address }) => address === recipient))
        .map(({ subject, text = '', html = '' }) => ({ to: recipient, subject, text, html }));
    },
    async stop() {
      mailDev.kill();
      await exitEvent;
      await rm(mailDirectory, { recursive: true, force: true });
    },
  };
}
