import type { MotorCondition } from '../models/motorCondition';
import type { Tone } from '../theme/colors';
import type { IconName } from './Icon';

/** Each condition has its own icon, so that colour is never the only signal. */
export const CONDITION_APPEARANCE: Record<MotorCondition, { icon: IconName; tone: Tone }> = {
  fault: { icon: 'alert-octagon', tone: 'fault' },
  warning: { icon: 'alert', tone: 'warning' },
  normal: { icon: 'check-circle', tone: 'normal' },
  learning: { icon: 'progress-clock', tone: 'learning' },
  repair: { icon: 'wrench', tone: 'repair' },
  noRecentData: { icon: 'access-point-off', tone: 'neutral' },
  notMounted: { icon: 'tray-arrow-down', tone: 'neutral' },
  noSensor: { icon: 'link-variant-off', tone: 'neutral' },
};
