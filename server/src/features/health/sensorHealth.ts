import { addMinutes, differenceInMinutes } from 'date-fns';
import type { AlertRaised, MonitoringState, Transition } from '../monitoring/monitoringState.js';

const NORMAL_SAMPLE_INTERVAL_MIN = 60;
const REPAIR_SAMPLE_INTERVAL_MIN = 1440;
const OFFLINE_INTERVAL_COUNT = 2;
const OFFLINE_GRACE_MIN = 5;
const LOW_BATTERY_PCT = 15;
/** A battery level varies with temperature, so the alert is re-armed only well above its limit. */
const BATTERY_RECOVERED_PCT = 20;

interface ReportHistory {
  lastReportAt: Date | null;
  /** The interval that the sensor was given in the answer to its last report. */
  reportedIntervalMin: number;
}

export function getSampleIntervalMin(repairStartedAt: Date | null): number {
  return repairStartedAt ? REPAIR_SAMPLE_INTERVAL_MIN : NORMAL_SAMPLE_INTERVAL_MIN;
}

function getOfflineThresholdMin(intervalMin: number): number {
  return OFFLINE_INTERVAL_COUNT * intervalMin + OFFLINE_GRACE_MIN;
}

/** No sensor is offline after a shorter silence than this. */
export const MIN_OFFLINE_THRESHOLD_MIN = getOfflineThresholdMin(NORMAL_SAMPLE_INTERVAL_MIN);

/** Returns the last instant at which the sensor is online if it sends no further report. */
export function getOnlineUntil({ lastReportAt, reportedIntervalMin }: ReportHistory): Date | null {
  return lastReportAt && addMinutes(lastReportAt, getOfflineThresholdMin(reportedIntervalMin));
}

export function isSensorOnline(sensor: ReportHistory, now: Date): boolean {
  const onlineUntil = getOnlineUntil(sensor);
  return onlineUntil !== null && now <= onlineUntil;
}

export function isBatteryLow(batteryPct: number | null): boolean {
  return batteryPct !== null && batteryPct < LOW_BATTERY_PCT;
}

function canRaiseSensorAlert(state: MonitoringState): boolean {
  return state.learningStage === 'full' && state.repairStartedAt === null;
}

function createSensorAlert(alert: Omit<AlertRaised, 'type' | 'severity'>): AlertRaised {
  return { type: 'alertRaised', severity: 'warning', ...alert };
}

export function assessSilence(
  state: MonitoringState,
  sensor: ReportHistory,
  now: Date,
): Transition {
  const isAlertDue =
    canRaiseSensorAlert(state) && !state.offlineAlerted && !isSensorOnline(sensor, now);
  if (!isAlertDue || !sensor.lastReportAt) {
    return { state, events: [] };
  }
  const alert = createSensorAlert({
    metric: 'sensorOffline',
    value: differenceInMinutes(now, sensor.lastReportAt, { roundingMethod: 'ceil' }),
    threshold: getOfflineThresholdMin(sensor.reportedIntervalMin),
    occurredAt: now,
  });
  return { state: { ...state, offlineAlerted: true }, events: [alert] };
}

/** Evaluates the sensor's own condition when it reports, which also ends an offline period. */
export function assessReportingSensor(
  previousState: MonitoringState,
  batteryPct: number,
  now: Date,
): Transition {
  const state = {
    ...previousState,
    offlineAlerted: false,
    lowBatteryAlerted: previousState.lowBatteryAlerted && batteryPct < BATTERY_RECOVERED_PCT,
  };
  if (!canRaiseSensorAlert(state) || state.lowBatteryAlerted || !isBatteryLow(batteryPct)) {
    return { state, events: [] };
  }
  const alert = createSensorAlert({
    metric: 'batteryPct',
    value: batteryPct,
    threshold: LOW_BATTERY_PCT,
    occurredAt: now,
  });
  return { state: { ...state, lowBatteryAlerted: true }, events: [alert] };
}
