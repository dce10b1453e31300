import { useMemo } from 'react';
import { CACHE_POLL_INTERVAL_MS } from '../../config/network';
import type { TrendReading } from '../../models/chart/trend';
import { api } from '../api/api';
import type { MotorTimeline } from '../api/generatedApi';
import { useLiveQueryOptions, useRemoteData, type RemoteData } from '../api/useRemoteData';
import { useAppSelector } from '../hooks';
import { getTrendEntryId } from './chartsSlices';
import { parseReadings, type CachedCapture } from './serialization';

function useCachedData<Data>(
  sliceName: 'readings' | 'timelines' | 'captures',
  entryId: string,
  parseJson: (json: string) => Data,
): Data | undefined {
  const json = useAppSelector(
    (state) => state[sliceName].items?.find((entry) => entry.id === entryId)?.json,
  );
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

export function useTimeline(motorId: string, days: number): RemoteData<MotorTimeline> {
  const entryId = getTrendEntryId(motorId, days);
  const timeline = useCachedData<MotorTimeline>('timelines', entryId, JSON.parse);
  const options = useChartQueryOptions(timeline !== undefined);
  const query = api.endpoints.getMotorTimeline.useQuery({ id: motorId, days }, options);
  return useRemoteData(timeline, query);
}

/** `data` is null when the motor has no capture. */
export function useLatestCapture(motorId: string): RemoteData<CachedCapture | null> {
  const capture = useCachedData<CachedCapture | null>('captures', motorId, JSON.parse);
  const options = useChartQueryOptions(Boolean(capture));
  const query = api.endpoints.getLatestCapture.useQuery({ id: motorId }, options);
  return useRemoteData(capture, query);
}
