import { isNotFound } from '../../services/http/apiError';
import { api } from '../api/api';
import type { Sensor } from '../api/generatedApi';
import { useLiveQueryOptions, useRemoteData, type RemoteData } from '../api/useRemoteData';
import { useAppSelector } from '../hooks';
import { selectSensor, selectSensors } from './selectors';

export function useSensors(): RemoteData<Sensor[]> {
  const query = api.endpoints.listSensors.useQuery(undefined, useLiveQueryOptions());
  return useRemoteData(useAppSelector(selectSensors), query);
}

export function useSensor(sensorId: string): RemoteData<Sensor> & { isDeleted: boolean } {
  const sensor = useAppSelector((state) => selectSensor(state, sensorId));
  const query = api.endpoints.getSensor.useQuery({ id: sensorId }, useLiveQueryOptions());
  const isDeleted = sensor === undefined && isNotFound(query.error);
  return { ...useRemoteData(sensor, query), isDeleted };
}
