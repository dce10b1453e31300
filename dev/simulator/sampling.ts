import { MS_PER_HOUR } from '../../src/models/time';
import { getWearFactor, measureMotor, roundTo } from './motorModel';
import type { Capture, Reading } from './protocol';
import type { Attachment } from './sensorState';
import { createCapture } from './waveform';

/** Takes a reading at `timeMs`, and advances the attachment's running-hours counter to it. */
export function takeReading(attachment: Attachment, timeMs: number): Reading {
  const measurement = measureMotor(attachment.profile, timeMs);
  const elapsedMs = Math.max(0, timeMs - attachment.lastReadingAtMs);
  if (measurement.rpm > 0) attachment.runHoursH += elapsedMs / MS_PER_HOUR;
  attachment.lastReadingAtMs += elapsedMs;
  return {
    ...measurement,
    takenAt: new Date(timeMs).toISOString(),
    runHoursH: roundTo(attachment.runHoursH, 1),
  };
}

/** Takes one reading every `intervalMs` after the attachment's last, up to `untilMs` inclusive. */
export function takeReadingsUntil(
  attachment: Attachment,
  untilMs: number,
  intervalMs: number,
): Reading[] {
  const readings: Reading[] = [];
  while (attachment.lastReadingAtMs + intervalMs <= untilMs) {
    readings.push(takeReading(attachment, attachment.lastReadingAtMs + intervalMs));
  }
  return readings;
}

/** Returns the capture of the last running reading. A stopped motor gives none. */
export function takeCapture(attachment: Attachment, readings: Reading[]): Capture | undefined {
  const reading = readings.filter(({ rpm }) => rpm > 0).at(-1);
  if (!reading) return undefined;
  const { profile, recordedCapture } = attachment;
  if (recordedCapture) return { ...recordedCapture, takenAt: reading.takenAt };
  return createCapture(reading, getWearFactor(profile, Date.parse(reading.takenAt)), profile.seed);
}
