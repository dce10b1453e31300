import type { AxiosInstance } from 'axios';
import { atServerTime } from '../backend/simulatedClock';
import type { ParsedMotorFixture } from '../control/fixtureSchema';
import type { Reading } from '../simulator/protocol';
import { takeCapture, takeReading, takeReadingsUntil } from '../simulator/sampling';
import type { SensorDevice } from '../simulator/SensorDevice';
import type { HistoryEvent, HistoryPlan } from './historyPlan';

async function applyEvent(api: AxiosInstance, device: SensorDevice, event: HistoryEvent) {
  const attachment = device.getAttachment();
  const motorPath = `/motors/${attachment.motorId}`;
  if (event.kind === 'gap') {
    // The motor runs on, but these readings are never sent.
    takeReadingsUntil(attachment, event.endMs, device.intervalMs);
  } else if (event.kind === 'relearn') {
    await api.post(`${motorPath}/relearn`, undefined, atServerTime(event.atMs));
  } else {
    await api.post(`${motorPath}/repair`, { enabled: event.enabled }, atServerTime(event.atMs));
    // The answer carries the new sample interval.
    await device.sendReport([]);
  }
}

function selectCapture(device: SensorDevice, fixture: ParsedMotorFixture, readings: Reading[]) {
  if (fixture.capture === null) return undefined;
  const attachment = { ...device.getAttachment(), recordedCapture: fixture.capture ?? null };
  return takeCapture(attachment, readings);
}

/**
 * Mounts a linked sensor in the past and sends its history to the real server. The readings arrive
 * now, as a backlog, so that the server's offline check never sees a half-sent history as silence.
 */
export async function replayHistory(
  api: AxiosInstance,
  device: SensorDevice,
  motorId: string,
  fixture: ParsedMotorFixture,
  plan: HistoryPlan,
): Promise<void> {
  const { state } = device;
  const { profile, mountedAtMs, lastReadingAtMs, runHoursH } = plan;
  await api.post(`/sensors/${state.serial}/mount`, undefined, atServerTime(mountedAtMs));
  const attachment = {
    motorId,
    profile,
    lastReadingAtMs: mountedAtMs,
    runHoursH,
    recordedCapture: null,
  };
  state.attachment = attachment;

  for (const event of plan.events) {
    await device.sendBacklog(takeReadingsUntil(attachment, event.atMs, device.intervalMs));
    await applyEvent(api, device, event);
  }
  if (lastReadingAtMs === null) return;

  const backlog = takeReadingsUntil(attachment, lastReadingAtMs - 1, device.intervalMs);
  await device.sendBacklog(backlog);

  const lastReading = { ...takeReading(attachment, lastReadingAtMs), ...fixture.latestReading };
  const capture = selectCapture(device, fixture, [...backlog, lastReading]);
  state.batteryPct = plan.batteryPct;
  state.isSilent = plan.isSilent;
  await device.sendReport([lastReading], capture, lastReadingAtMs);
}
