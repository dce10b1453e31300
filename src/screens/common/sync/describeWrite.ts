import type { TFunction } from 'i18next';
import type { QueuedWrite } from '../../../stores/writeQueue/write';

function getChangeName(t: TFunction<'sync'>, write: QueuedWrite): string {
  switch (write.operation) {
    case 'setRepairMode':
      return t(write.args.repairModeUpdate.enabled ? 'change.enterRepair' : 'change.exitRepair');
    case 'createHierarchyNode':
    case 'renameHierarchyNode':
    case 'deleteHierarchyNode':
      return t(`change.${write.operation}.${write.args.kind}`);
    default:
      return t(`change.${write.operation}`);
  }
}

/** Returns the change and its record in the user's words, such as "Edit motor · Tower fan 1". */
export function describeWrite(t: TFunction<'sync'>, write: QueuedWrite): string {
  const changeName = getChangeName(t, write);
  return write.subject ? `${changeName} · ${write.subject}` : changeName;
}
