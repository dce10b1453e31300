import type { NotificationPrefs } from '../stores/api/generatedApi';

/** In display order. */
export const NOTIFICATION_TOGGLES = [
  'quickLearning',
  'predictiveLearning',
  'fullyPredictive',
  'alerts',
  'repairRelearn',
] as const;

export type NotificationToggle = (typeof NOTIFICATION_TOGGLES)[number];

type NotificationToggles = Pick<NotificationPrefs, NotificationToggle>;

export const ALL_TOGGLES_ON: NotificationToggles = {
  quickLearning: true,
  predictiveLearning: true,
  fullyPredictive: true,
  alerts: true,
  repairRelearn: true,
};

export function areAllTogglesOff(toggles: NotificationToggles): boolean {
  return NOTIFICATION_TOGGLES.every((toggle) => !toggles[toggle]);
}
