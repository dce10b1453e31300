import type { Sensor } from '../api/generatedApi';
import type { RootState } from '../types';
import { createPendingSelector } from '../writeQueue/selectors';
import { applyWriteToSensors } from './applyWriteToSensors';

export const selectSensors = createPendingSelector(
  (state) => state.sensors.items,
  applyWriteToSensors,
);

export function selectSensor(state: RootState, sensorId: string): Sensor | undefined {
  return selectSensors(state)?.find((sensor) => sensor.id === sensorId);
}
