import { isNotFound } from '../../services/http/apiError';
import { api } from '../api/api';
import type { Motor, MotorDetail } from '../api/generatedApi';
import { createListSlice } from '../createListSlice';
import { removeRecord, upsertRecord } from '../records';
import { applyWriteToMotors } from './applyWriteToMotors';

const { listMotors, getMotor } = api.endpoints;

function toListMotor(detail: MotorDetail): Motor {
  const {
    baselineMmS,
    thresholds,
    modes,
    openModeChangeEvent,
    learningWaitReason,
    recentAlerts,
    ...motor
  } = detail;
  return motor;
}

export const motorsSlice = createListSlice<Motor>({
  name: 'motors',
  applyWrite: applyWriteToMotors,
  applyResponse(motors, action) {
    if (listMotors.matchFulfilled(action)) return action.payload;
    if (motors === null) return null;
    if (getMotor.matchFulfilled(action)) return upsertRecord(motors, toListMotor(action.payload));
    if (getMotor.matchRejected(action) && isNotFound(action.payload)) {
      return removeRecord(motors, action.meta.arg.originalArgs.id);
    }
    return motors;
  },
});
