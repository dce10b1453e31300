import type { Alert, MotorTimeline } from '../../stores/api/generatedApi';
import type { NumericRange } from './series';
import type { TrendReading } from './trend';

/** Offline and battery alerts get their own kind, so they are not read as vibration warnings. */
export type AlertKind = 'faultAlert' | 'warningAlert' | 'sensorAlert';

export interface TrendEvents {
  period: NumericRange;
  alerts: { kind: AlertKind; timeMs: number }[];
  repairs: NumericRange[];
}

function getAlertKind({ metric, severity }: Alert): AlertKind {
  return metric === 'vibRmsMmS' ? `${severity}Alert` : 'sensorAlert';
}

/** The period grows to include `readings`, which may be fetched at a slightly different time. */
export function buildTrendEvents(timeline: MotorTimeline, readings: TrendReading[]): TrendEvents {
  const period = {
    min: Math.min(Date.parse(timeline.from), readings[0]?.takenAtMs ?? Infinity),
    max: Math.max(Date.parse(timeline.to), readings[readings.length - 1]?.takenAtMs ?? -Infinity),
  };
  return {
    period,
    alerts: timeline.alerts.map((alert) => ({
      kind: getAlertKind(alert),
      timeMs: Date.parse(alert.createdAt),
    })),
    repairs: timeline.repairPeriods.map(({ startedAt, endedAt }) => ({
      min: Date.parse(startedAt),
      max: endedAt === null ? period.max : Date.parse(endedAt),
    })),
  };
}
