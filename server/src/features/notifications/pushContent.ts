import { formatMinutes, formatVibration } from '../../localization/formatting.js';
import { getTranslator, type Recipient } from '../../localization/translator.js';
import type { AlertRaised, MonitoringEvent } from '../monitoring/monitoringState.js';
import type { NotificationToggles, PushMessage } from './notificationSchemas.js';

export type NotifiedEvent = Exclude<
  MonitoringEvent,
  { type: 'modeChangeOpened' | 'modeChangeClosed' }
>;

type PushContent = Pick<PushMessage, 'kind' | 'title' | 'body'>;

const TOGGLE_BY_STAGE = {
  quick: 'quickLearning',
  predictive: 'predictiveLearning',
  full: 'fullyPredictive',
} as const;

export function getEventToggle(event: NotifiedEvent): keyof NotificationToggles {
  if (event.type === 'stageStarted') {
    return TOGGLE_BY_STAGE[event.stage];
  }
  return event.type === 'alertRaised' ? 'alerts' : 'repairRelearn';
}

function describeAlert(alert: AlertRaised, recipient: Recipient) {
  const kind = alert.severity;
  switch (alert.metric) {
    case 'vibRmsMmS': {
      const value = formatVibration(alert.value, recipient);
      const threshold = formatVibration(alert.threshold, recipient);
      return { kind, key: kind, values: { value, threshold } };
    }
    case 'sensorOffline':
      return { kind, key: alert.metric, values: { value: formatMinutes(alert.value, recipient) } };
    case 'batteryPct':
      return { kind, key: alert.metric, values: { value: String(alert.value) } };
  }
}

function describeEvent(event: NotifiedEvent, recipient: Recipient) {
  switch (event.type) {
    case 'alertRaised':
      return describeAlert(event, recipient);
    case 'stageStarted':
      return { kind: 'learning', key: event.stage, values: {} } as const;
    case 'relearningStarted':
      return { kind: 'relearning', key: event.type, values: {} } as const;
    case 'repairStarted':
    case 'repairEnded':
      return { kind: 'repair', key: event.type, values: {} } as const;
  }
}

export function createPushContent(
  event: NotifiedEvent,
  motorName: string,
  recipient: Recipient,
): PushContent {
  const t = getTranslator(recipient.language);
  const { kind, key, values } = describeEvent(event, recipient);
  return {
    kind,
    title: t(`push.${key}.title`, { motorName }),
    body: t(`push.${key}.body`, { replace: values }),
  };
}
