import type { Alert } from '../api/generatedApi';
import { updateRecords } from '../records';
import type { QueuedWrite } from '../writeQueue/write';

/** Predicts the effect of `write`. An earlier acknowledgement is kept. */
export function applyWriteToAlerts(alerts: Alert[], write: QueuedWrite): Alert[] {
  switch (write.operation) {
    case 'acknowledgeAlert':
      return updateRecords(
        alerts,
        (alert) => alert.id === write.args.id && alert.acknowledgedBy === null,
        (alert) => ({
          ...alert,
          acknowledgedBy: write.author.id,
          acknowledgedByEmail: write.author.email,
          acknowledgedAt: write.createdAt,
        }),
      );
    case 'updateMotor':
      return updateRecords(
        alerts,
        (alert) => alert.motorId === write.args.id,
        (alert) => ({ ...alert, motorName: write.args.motorUpdate.name ?? alert.motorName }),
      );
    case 'deleteMotor':
      return alerts.filter((alert) => alert.motorId !== write.args.id);
    default:
      return alerts;
  }
}
