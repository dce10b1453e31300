import { useMemo } from 'react';
import { CACHE_POLL_INTERVAL_MS } from '../../config/network';
import type { TrendReading } from '../../models/chart/trend';
import { cropTrendData, type TrendData } from '../../models/chart/trendAnalysis';
import { api } from '../api/api';
import type { MotorTimeline } from '../api/generatedApi';
import { useLiveQueryOptions, useRemoteData, type RemoteData } from '../api/useRemoteData';
import { useAppSelector } from '../hooks';
import type { RootState } from '../types';
import { getTrendEntryId } from './chartsSlices';
import { parseReadings, type CachedCapture } from './serialization';

export const TREND_PERIODS_IN_DAYS = [7, 30, 90];

type SliceName = 'readings' | 'timelines' | 'captures';

function selectJson(state: RootState, sliceName: SliceName, entryId: string): string | undefined {
  return state[sliceName].items?.find((entry) => entry.id === entryId)?.json;
}

/** The shortest period of at least `days` whose readings and timeline are both cached. */
function selectCachedDays(state: RootState, motorId: string, days: number): number | undefined {
  return TREND_PERIODS_IN_DAYS.find((periodDays) => {
    const entryId = getTrendEntryId(motorId, periodDays);
    return (
      periodDays >= days &&
      selectJson(state, 'readings', entryId) !== undefined &&
      selectJson(state, 'timelines', entryId) !== undefined
    );
  });
}

function useCachedData<Data>(
  sliceName: SliceName,
  entryId: string,
  parseJson: (json: string) => Data,
): Data | undefined {
  const json = useAppSelector((state) => selectJson(state, sliceName, entryId));
  return useMemo(() => (json === undefined ? undefined : parseJson(json)), [json, parseJson]);
}

/** Chart data is large and changes hourly, so only a chart that is still empty polls often. */
function useChartQueryOptions(hasContent: boolean) {
  return useLiveQueryOptions(hasContent ? CACHE_POLL_INTERVAL_MS : undefined);
}

export function useReadings(motorId: string, days: number): RemoteData<TrendReading[]> {
  const readings = useCachedData('readings', getTrendEntryId(motorId, days), parseReadings);
  const options = useChartQueryOptions(Boolean(readings?.length));
  const query = api.endpoints.listReadings.useQuery({ id: motorId, days }, options);
  return useRemoteData(readings, query);
}

/** Until `days` is cached itself, a longer cached period supplies it, so it also opens offline. */
function useCachedTrend(motorId: string, days: number): TrendData | undefined {
  const cachedDays = useAppSelector((state) => selectCachedDays(state, motorId, days)) ?? days;
  const entryId = getTrendEntryId(motorId, cachedDays);
  const readings = useCachedData('readings', entryId, parseReadings);
  const timeline = useCachedData<MotorTimeline>('timelines', entryId, JSON.parse);
  return useMemo(() => {
    if (readings === undefined || timeline === undefined) return undefined;
    const trend = { readings, timeline };
    return cachedDays === days ? trend : cropTrendData(trend, days);
  }, [readings, timeline, cachedDays, days]);
}

export function useTrend(motorId: string, days: number): RemoteData<TrendData> {
  const trend = useCachedTrend(motorId, days);
  const args = { id: motorId, days };
  const options = useChartQueryOptions(Boolean(trend?.readings.length));
  const readingsQuery = api.endpoints.listReadings.useQuery(args, options);
  const timelineQuery = api.endpoints.getMotorTimeline.useQuery(args, options);
  return useRemoteData(trend, {
    error: readingsQuery.error ?? timelineQuery.error,
    isUninitialized: readingsQuery.isUninitialized,
    refetch: () => Promise.all([readingsQuery.refetch(), timelineQuery.refetch()]),
  });
}

/** `data` is null when the motor has no capture. */
export function useLatestCapture(motorId: string): RemoteData<CachedCapture | null> {
  const capture = useCachedData<CachedCapture | null>('captures', motorId, JSON.parse);
  const options = useChartQueryOptions(Boolean(capture));
  const query = api.endpoints.getLatestCapture.useQuery({ id: motorId }, options);
  return useRemoteData(capture, query);
}
