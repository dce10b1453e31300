import { createTransport } from 'nodemailer';
import { z } from 'zod';
import type { Config } from '../config.js';

/** Nodemailer's defaults would hold a worker for minutes while the SMTP server is unresponsive. */
const SMTP_TIMEOUT_MS = 20_000;

export const mailMessageSchema = z.object({
  to: z.string(),
  subject: z.string(),
  text: z.string(),
  html: z.string(),
});

export type MailMessage = z.infer<typeof mailMessageSchema>;

export interface Mailer {
  sendMail(message: MailMessage): Promise<void>;
}

export function createSmtpMailer({
  smtpUrl,
  mailFrom,
}: Pick<Config, 'smtpUrl' | 'mailFrom'>): Mailer {
  const transport = createTransport(
    {
      url: smtpUrl,
      connectionTimeout: SMTP_TIMEOUT_MS,
      greetingTimeout: SMTP_TIMEOUT_MS,
      socketTimeout: SMTP_TIMEOUT_MS,
    },
    { from: mailFrom, headers: { 'Auto-Submitted': 'auto-generated' } },
  );
  return {
    async sendMail(message) {
      await transport.sendMail(message);
    },
  };
}
