import type { DataTag } from '../api/baseApi';
import type * as Api from '../api/generatedApi';

/** The arguments of every operation that goes through the queue. */
export interface WriteArgs {
  createMotor: Api.CreateMotorApiArg & { motorCreate: { id: string } };
  updateMotor: Api.UpdateMotorApiArg;
  deleteMotor: Api.DeleteMotorApiArg;
  setRepairMode: Api.SetRepairModeApiArg;
  startRelearning: Api.StartRelearningApiArg;
  /** `motorId` is not sent. It locates the event's motor in the cache. */
  ignoreModeChange: Api.IgnoreModeChangeApiArg & { motorId: string };
  createHierarchyNode: Api.CreateHierarchyNodeApiArg & { hierarchyNodeCreate: { id: string } };
  renameHierarchyNode: Api.RenameHierarchyNodeApiArg;
  deleteHierarchyNode: Api.DeleteHierarchyNodeApiArg;
  linkSensor: Api.LinkSensorApiArg;
  unlinkSensor: Api.UnlinkSensorApiArg;
  mountSensor: Api.MountSensorApiArg;
  removeSensor: Api.RemoveSensorApiArg;
  acknowledgeAlert: Api.AcknowledgeAlertApiArg;
  updateCurrentUser: Api.UpdateCurrentUserApiArg;
  updateNotificationPrefs: Api.UpdateNotificationPrefsApiArg;
}

export type WriteOperation = keyof WriteArgs;

export type WriteRequest<Operation extends WriteOperation = WriteOperation> = {
  [Name in Operation]: {
    operation: Name;
    args: WriteArgs[Name];
    /** The name of the changed record, for the list of pending and failed changes. */
    subject?: string;
  };
}[Operation];

export type QueuedWrite<Operation extends WriteOperation = WriteOperation> =
  WriteRequest<Operation> & {
    /** Also the request's Idempotency-Key. */
    id: string;
    author: Pick<Api.User, 'id' | 'email' | 'orgId'>;
    createdAt: string;
  };

/** Returns the ids of the records on which `write` shows as pending. */
export function getWriteRecordIds(write: QueuedWrite): string[] {
  switch (write.operation) {
    case 'createMotor':
      return [write.args.motorCreate.id];
    case 'createHierarchyNode':
      return [write.args.hierarchyNodeCreate.id];
    case 'ignoreModeChange':
      return [write.args.motorId];
    case 'linkSensor':
      return [write.args.id, write.args.sensorLink.motorId];
    case 'updateCurrentUser':
    case 'updateNotificationPrefs':
      return [write.author.id];
    default:
      return [write.args.id];
  }
}

/** Returns the tag of the queries to refetch after `write`. The full lists are costly to fetch. */
export function getAffectedTag(write: QueuedWrite): DataTag {
  switch (write.operation) {
    case 'updateCurrentUser':
    case 'updateNotificationPrefs':
      return 'Account';
    case 'acknowledgeAlert':
      return 'Alerts';
    default:
      return 'ServerData';
  }
}

/** Replaces client-made ids in the arguments of `write` with the ids that the server chose. */
export function replaceIds<Write extends WriteRequest>(
  write: Write,
  replacedIds: Record<string, string>,
): Write {
  const replacements = new Map(Object.entries(replacedIds));
  const args = JSON.parse(JSON.stringify(write.args), (_key, value) =>
    typeof value === 'string' ? (replacements.get(value) ?? value) : value,
  );
  return { ...write, args };
}
