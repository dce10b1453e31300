import { v4 as createUuid } from 'uuid';
import { submitWrite } from '../../src/stores/writeQueue/submitWrite';
import type { QueuedWrite, WriteRequest } from '../../src/stores/writeQueue/write';
import { getTimestamp, ORGANISATION_ID } from './motors';

/** A write that was queued at `NOW_MS`. */
export function buildWrite(request: WriteRequest): QueuedWrite {
  const author = {
    id: 'id of engineer',
    email: 'engineer@riverside.example',
    orgId: ORGANISATION_ID,
  };
  return { ...request, id: createUuid(), author, createdAt: getTimestamp(0) };
}

export function submitMotorCreation(name: string, fields = {}) {
  const motorCreate = { id: createUuid(), name, ...fields };
  return submitWrite({ operation: 'createMotor', args: { motorCreate }, subject: name });
}

export function submitMotorUpdate(id: string, motorUpdate: object) {
  return submitWrite({ operation: 'updateMotor', args: { id, motorUpdate } });
}

export function submitPlantCreation(id: string, name: string) {
  return submitWrite({
    operation: 'createHierarchyNode',
    args: { kind: 'plant', hierarchyNodeCreate: { id, name, parentId: null } },
    subject: name,
  });
}
