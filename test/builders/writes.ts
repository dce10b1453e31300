import { v4 as createUuid } from 'uuid';
import { submitWrite } from '../../src/stores/writeQueue/submitWrite';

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
