import { formatDateTime, formatMinutes, formatVibration } from '../localization/formatting.js';
import { getTranslator, type Recipient } from '../localization/translator.js';
import type { Alert } from '../features/alerts/alertSchemas.js';
import type { MailContent } from './mailLayout.js';

export function createUnacknowledgedFaultMail(
  recipient: Recipient,
  alert: Pick<Alert, 'motorName' | 'value' | 'threshold' | 'createdAt'>,
  delayMin: number,
): MailContent {
  const t = getTranslator(recipient.language);
  const { motorName } = alert;
  return {
    language: recipient.language,
    subject: t('mail.fault.subject', { motorName }),
    faultLabel: t('mail.fault.label'),
    heading: t('mail.fault.heading', { motorName }),
    introduction: t('mail.fault.introduction', { delay: formatMinutes(delayMin, recipient) }),
    facts: [
      { label: t('mail.fault.vibration'), value: formatVibration(alert.value, recipient) },
      { label: t('mail.fault.threshold'), value: formatVibration(alert.threshold, recipient) },
      { label: t('mail.fault.measuredAt'), value: formatDateTime(alert.createdAt, recipient) },
    ],
    paragraphs: [t('mail.fault.nextStep')],
    footer: t('mail.fault.footer'),
  };
}
