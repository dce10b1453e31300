import type { Limits } from '../../../models/chart/trend';
import type { AlertKind } from '../../../models/chart/trendEvents';
import type { ColorName } from '../../../theme/colors';

/** From the top of the plot down. */
export const LIMIT_NAMES = ['fault', 'warning', 'baseline'] as const;

export const LIMIT_COLORS: Record<keyof Limits, ColorName> = {
  fault: 'fault',
  warning: 'warning',
  baseline: 'textSecondary',
};

export const BAND_OPACITY = 0.8;

export const LIMIT_DASHES = [4, 4];

/** Paths that start at the marker's centre. Each kind has its own shape as well as its colour. */
export const ALERT_MARKERS: Record<AlertKind, { shape: string; color: ColorName }> = {
  sensorAlert: { shape: 'm-4 -4h8v8h-8z', color: 'inputBorder' },
  warningAlert: { shape: 'm0 -5.5l6 10.5h-12z', color: 'warningFill' },
  faultAlert: { shape: 'm-2.3 -5.5h4.6l3.2 3.2v4.6l-3.2 3.2h-4.6l-3.2 -3.2v-4.6z', color: 'fault' },
};

/** In drawing order, so that a fault is never hidden behind another marker. */
export const ALERT_KINDS = ['sensorAlert', 'warningAlert', 'faultAlert'] as const;

export const REPAIR_OPACITY = 0.22;
