import { createSelector } from '@reduxjs/toolkit';
import type { Motor, MotorDetail } from '../api/generatedApi';
import type { RootState } from '../types';
import { createPendingSelector } from '../writeQueue/selectors';
import { applyWriteToMotors } from './applyWriteToMotors';
import { applyWriteToDetails } from './motorDetailsSlice';

export const selectMotors = createPendingSelector(
  (state) => state.motors.items,
  applyWriteToMotors,
);

const selectMotorDetails = createPendingSelector(
  (state) => state.motorDetails.items,
  applyWriteToDetails,
);

const selectMotorId = (_state: RootState, motorId: string) => motorId;

export const selectMotor = createSelector(
  [selectMotors, selectMotorId],
  (motors, motorId): Motor | undefined => motors?.find((motor) => motor.id === motorId),
);

const selectCachedDetail = createSelector([selectMotorDetails, selectMotorId], (details, motorId) =>
  details?.find((detail) => detail.id === motorId),
);

/** The cached detail under the list's fields, which are at least as new and hold pending writes. */
export const selectMotorDetail = createSelector(
  [selectMotor, selectCachedDetail],
  (motor, detail): MotorDetail | undefined => {
    // The model in a cached detail is void once the motor has another sensor or mount.
    if (!motor || !detail || motor.sensor?.mountedAt !== detail.sensor?.mountedAt) return undefined;
    const openModeChangeEvent = motor.hasOpenModeChange ? detail.openModeChangeEvent : null;
    // The limits are those of the mode of the detail's reading, and a newer one may be in another.
    const hasStaleLimits =
      detail.modes.length > 1 && motor.latestReading?.takenAt !== detail.latestReading?.takenAt;
    const limits = hasStaleLimits ? { baselineMmS: null, thresholds: null } : {};
    return { ...detail, ...motor, ...limits, openModeChangeEvent };
  },
);
