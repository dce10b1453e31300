import { api } from '../api/api';
import { createChartCacheSlice } from './chartCache';
import { NO_CAPTURE_JSON, serializeCapture, serializeReadings } from './serialization';

const TREND_CACHE_LIMITS = { maxEntryCount: 60, maxTotalLength: 750_000 };
/** A capture of 16,384 samples takes about 240,000 characters. */
const CAPTURE_CACHE_LIMITS = { maxEntryCount: 8, maxTotalLength: 2_000_000 };

const { getLatestCapture, getMotorTimeline, listReadings } = api.endpoints;

export function getTrendEntryId(motorId: string, days: number | undefined): string {
  return `${motorId}/${days}`;
}

export const readingsSlice = createChartCacheSlice({
  name: 'readings',
  ...TREND_CACHE_LIMITS,
  createEntry(action) {
    if (!listReadings.matchFulfilled(action)) return undefined;
    const { id: motorId, days } = action.meta.arg.originalArgs;
    return { id: getTrendEntryId(motorId, days), motorId, json: serializeReadings(action.payload) };
  },
});

/** Apart from the readings, because a timeline's period changes with every response. */
export const timelinesSlice = createChartCacheSlice({
  name: 'timelines',
  ...TREND_CACHE_LIMITS,
  createEntry(action) {
    if (!getMotorTimeline.matchFulfilled(action)) return undefined;
    const { id: motorId, days } = action.meta.arg.originalArgs;
    return { id: getTrendEntryId(motorId, days), motorId, json: JSON.stringify(action.payload) };
  },
});

export const capturesSlice = createChartCacheSlice({
  name: 'captures',
  ...CAPTURE_CACHE_LIMITS,
  createEntry(action) {
    if (getLatestCapture.matchFulfilled(action)) {
      const { motorId } = action.payload;
      return { id: motorId, motorId, json: serializeCapture(action.payload) };
    }
    if (
      getLatestCapture.matchRejected(action) &&
      action.payload?.kind === 'http' &&
      action.payload.code === 'no_capture'
    ) {
      const motorId = action.meta.arg.originalArgs.id;
      return { id: motorId, motorId, json: NO_CAPTURE_JSON };
    }
    return undefined;
  },
});
