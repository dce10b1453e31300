import type { Database } from '../database/database.js';
import { getTranslator, type Language } from '../localization/translator.js';
import { enqueueMail } from './mailQueue.js';

export function enqueuePasswordResetMail(
  db: Database,
  { to, language, resetUrl }: { to: string; language: Language; resetUrl: string },
): Promise<void> {
  const t = getTranslator(language);
  return enqueueMail(db, to, {
    language,
    subject: t('mail.passwordReset.subject'),
    heading: t('mail.passwordReset.heading'),
    introduction: t('mail.passwordReset.introduction'),
    action: { label: t('mail.passwordReset.action'), url: resetUrl },
    paragraphs: [t('mail.passwordReset.validity')],
    footer: t('mail.passwordReset.footer'),
  });
}
