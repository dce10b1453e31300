import { skipToken } from '@reduxjs/toolkit/query';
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
  const hasList = useAppSelector((state) => selectSensors(state) !== undefined);
  const options = useLiveQueryOptions();
  const query = api.endpoints.getSensor.useQuery({ id: sensorId }, options);
  // The sensor is read from the list, so until that is cached, its request gives the error to show.
  const listQuery = api.endpoints.listSensors.useQuery(hasList ? skipToken : undefined, options);
  const isDeleted = sensor === undefined && isNotFound(query.error);
  return { ...useRemoteData(sensor, hasList ? query : listQuery), isDeleted };
}
