import { api } from '../api/api';
import type { MotorDetail } from '../api/generatedApi';
import { applyWriteToAlerts } from '../alerts/applyWriteToAlerts';
import { createListSlice } from '../createListSlice';
import { removeRecord, updateRecords } from '../records';
import type { QueuedWrite } from '../writeQueue/write';

const MAX_CACHED_DETAIL_COUNT = 200;

export function applyWriteToDetails(details: MotorDetail[], write: QueuedWrite): MotorDetail[] {
  if (write.operation === 'deleteMotor') return removeRecord(details, write.args.id);
  if (write.operation !== 'acknowledgeAlert') return details;
  return updateRecords(
    details,
    (detail) => detail.recentAlerts.some((alert) => alert.id === write.args.id),
    (detail) => ({ ...detail, recentAlerts: applyWriteToAlerts(detail.recentAlerts, write) }),
  );
}

/** The details of the most recently opened motors, newest first. */
export const motorDetailsSlice = createListSlice<MotorDetail>({
  name: 'motorDetails',
  applyWrite: applyWriteToDetails,
  applyResponse(details, action) {
    if (!api.endpoints.getMotor.matchFulfilled(action)) return details;
    const otherDetails = removeRecord(details ?? [], action.payload.id);
    return [action.payload, ...otherDetails].slice(0, MAX_CACHED_DETAIL_COUNT);
  },
});
