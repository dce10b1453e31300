import type { Sensor } from '../stores/api/generatedApi';
import { MS_PER_MINUTE } from './time';

/**
 * Whether the sensor still follows a longer interval than the server now wants. That lasts from
 * the end of a repair until the sensor's next report.
 */
export function isIntervalChangePending(
  sensor: Pick<Sensor, 'lastReportAt' | 'nextReportAt' | 'sampleIntervalMin'>,
): boolean {
  if (sensor.lastReportAt === null || sensor.nextReportAt === null) {
    return false;
  }
  const currentIntervalMs = Date.parse(sensor.nextReportAt) - Date.parse(sensor.lastReportAt);
  return currentIntervalMs > sensor.sampleIntervalMin * MS_PER_MINUTE;
}
