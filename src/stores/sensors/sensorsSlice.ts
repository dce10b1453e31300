import { isNotFound } from '../../services/http/apiError';
import { api } from '../api/api';
import type { Sensor } from '../api/generatedApi';
import { createListSlice } from '../createListSlice';
import { removeRecord, upsertRecord } from '../records';
import { applyWriteToSensors } from './applyWriteToSensors';

const { listSensors, getSensor, registerSensor } = api.endpoints;

export const sensorsSlice = createListSlice<Sensor>({
  name: 'sensors',
  applyWrite: applyWriteToSensors,
  applyResponse(sensors, action) {
    if (listSensors.matchFulfilled(action)) return action.payload;
    if (sensors === null) return null;
    if (getSensor.matchFulfilled(action) || registerSensor.matchFulfilled(action)) {
      return upsertRecord(sensors, action.payload);
    }
    if (getSensor.matchRejected(action) && isNotFound(action.payload)) {
      return removeRecord(sensors, action.meta.arg.originalArgs.id);
    }
    return sensors;
  },
});
