import { secondsToMilliseconds } from 'date-fns';
import { defineBearerAuthentication, defineOperation } from '../../http/operation.js';
import { defineUserOperation } from '../../http/userOperation.js';
import type { Services } from '../../services.js';
import { getNotificationPrefs, updateNotificationPrefs } from './notificationPrefs.js';
import {
  notificationPrefsSchema,
  notificationPrefsUpdateSchema,
  type PushMessage,
  pushMessageBatchSchema,
  pushReceiveRequestSchema,
} from './notificationSchemas.js';
import { deletePushMessages, findPushSubscription, listPushMessages } from './pushQueue.js';

/** Holds no database connection while it waits. */
async function pollPushMessages(
  { db, pushListener }: Services,
  { orgId, sessionId }: { orgId: string; sessionId: string },
  signal: AbortSignal,
): Promise<PushMessage[]> {
  for (;;) {
    // Listening starts before the query, so that a message committed in between is not missed.
    const wakeUp = pushListener.waitForMessages(orgId, signal);
    const messages = await listPushMessages(db, sessionId);
    if (messages.length > 0 || !(await wakeUp)) {
      return messages;
    }
  }
}

export const notificationOperations = [
  defineUserOperation({
    operationId: 'getNotificationPrefs',
    method: 'get',
    path: '/me/notification-prefs',
    summary: "Get the user's notification toggles and this session's push token",
    response: notificationPrefsSchema,
    handle: ({ db, user }) => getNotificationPrefs(db, user),
  }),
  defineUserOperation({
    operationId: 'updateNotificationPrefs',
    method: 'patch',
    path: '/me/notification-prefs',
    summary: "Change notification toggles or this session's push token",
    body: notificationPrefsUpdateSchema,
    response: notificationPrefsSchema,
    async handle({ db, user, body }) {
      await updateNotificationPrefs(db, user, body);
      return getNotificationPrefs(db, user);
    },
  }),
  defineOperation({
    operationId: 'receivePushMessages',
    method: 'post',
    path: '/push-messages/receive',
    summary: 'Delete the acknowledged messages, then wait for others (long poll)',
    authentication: defineBearerAuthentication('pushToken', (token, { db }) =>
      findPushSubscription(db, token),
    ),
    body: pushReceiveRequestSchema,
    response: pushMessageBatchSchema,
    async handle({ principal: subscription, body, request, services }) {
      const poll = new AbortController();
      const timer = setTimeout(() => poll.abort(), secondsToMilliseconds(body.waitSeconds));
      request.res?.once('close', () => poll.abort());
      try {
        await deletePushMessages(services.db, subscription.sessionId, body.acknowledgedIds);
        return { messages: await pollPushMessages(services, subscription, poll.signal) };
      } finally {
        clearTimeout(timer);
      }
    },
  }),
];
