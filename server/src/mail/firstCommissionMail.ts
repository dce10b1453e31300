import { addMilliseconds } from 'date-fns';
import type { Database } from '../database/database.js';
import { formatDate } from '../localization/formatting.js';
import { getTranslator, type Recipient } from '../localization/translator.js';
import { STAGE_REQUIREMENTS } from '../features/learning/learningRules.js';
import type { MailContent } from './mailLayout.js';
import { enqueueMail } from './mailQueue.js';

function createFirstCommissionMail(
  recipient: Recipient,
  { motorName, mountedAt }: { motorName: string; mountedAt: Date },
): MailContent {
  const t = getTranslator(recipient.language);
  const predictiveAt = addMilliseconds(mountedAt, STAGE_REQUIREMENTS.quick.durationMs);
  const fullAt = addMilliseconds(predictiveAt, STAGE_REQUIREMENTS.predictive.durationMs);
  const stages = [
    { stage: 'quick', startsAt: mountedAt },
    { stage: 'predictive', startsAt: predictiveAt },
    { stage: 'full', startsAt: fullAt },
  ] as const;
  return {
    language: recipient.language,
    subject: t('mail.firstCommission.subject', { motorName }),
    heading: t('mail.firstCommission.heading'),
    introduction: t('mail.firstCommission.introduction', { motorName }),
    steps: stages.map(({ stage, startsAt }) => ({
      title: t(`mail.firstCommission.${stage}.title`),
      timing: t(`mail.firstCommission.${stage}.timing`, { date: formatDate(startsAt, recipient) }),
      description: t(`mail.firstCommission.${stage}.description`),
    })),
    paragraphs: [t('mail.firstCommission.advice'), t('mail.firstCommission.notifications')],
    footer: t('mail.firstCommission.footer'),
  };
}

/** Does nothing after the user's first mount. Call it after `startLearning`, in its transaction. */
export async function enqueueFirstCommissionMail(
  db: Database,
  { userId, motorId }: { userId: string; motorId: string },
): Promise<void> {
  // Of two concurrent mounts, the second waits for this row and then no longer matches it.
  const user = await db
    .updateTable('users')
    .set({ firstCommissionEmailSent: true })
    .where('id', '=', userId)
    .where('firstCommissionEmailSent', '=', false)
    .returning(['email', 'language', 'units'])
    .executeTakeFirst();
  if (!user) {
    return;
  }
  const mount = await db
    .selectFrom('motors')
    .select(['name as motorName', 'stageStartedAt as mountedAt'])
    .where('id', '=', motorId)
    .where('stageStartedAt', 'is not', null)
    .$narrowType<{ mountedAt: Date }>()
    .executeTakeFirstOrThrow();
  await enqueueMail(db, user.email, createFirstCommissionMail(user, mount));
}
