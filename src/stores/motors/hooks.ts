import { skipToken } from '@reduxjs/toolkit/query';
import { FAST_POLL_INTERVAL_MS } from '../../config/network';
import { isNotFound } from '../../services/http/apiError';
import { api } from '../api/api';
import type { Motor, MotorDetail } from '../api/generatedApi';
import { useLiveQueryOptions, useRemoteData, type RemoteData } from '../api/useRemoteData';
import { useAppSelector } from '../hooks';
import { selectMotor, selectMotorDetail, selectMotors } from './selectors';

export function useMotors(): RemoteData<Motor[]> {
  const query = api.endpoints.listMotors.useQuery(undefined, useLiveQueryOptions());
  return useRemoteData(useAppSelector(selectMotors), query);
}

interface RemoteMotor extends RemoteData<Motor> {
  /** Undefined until the motor has been opened online. */
  detail: MotorDetail | undefined;
  isDeleted: boolean;
}

function isAwaitingFirstReading(motor: Motor | undefined): boolean {
  return motor?.learningStage === 'quick' && motor.latestReading === null;
}

export function useMotor(motorId: string): RemoteMotor {
  const motor = useAppSelector((state) => selectMotor(state, motorId));
  const detail = useAppSelector((state) => selectMotorDetail(state, motorId));
  const hasList = useAppSelector((state) => selectMotors(state) !== undefined);
  const options = useLiveQueryOptions(
    isAwaitingFirstReading(motor) ? FAST_POLL_INTERVAL_MS : undefined,
  );
  const query = api.endpoints.getMotor.useQuery({ id: motorId }, options);
  // The motor is read from the list, so until that is cached, its request gives the error to show.
  const listQuery = api.endpoints.listMotors.useQuery(hasList ? skipToken : undefined, options);
  const isDeleted = motor === undefined && isNotFound(query.error);
  return { ...useRemoteData(motor, hasList ? query : listQuery), detail, isDeleted };
}
