import { buildNode } from '../../../test/builders/motors';
import { buildWrite } from '../../../test/builders/writes';
import { applyWriteToNodes } from './hierarchySlice';

const LOCATION = buildNode('location', 'Riverside');
const PLANT = buildNode('plant', 'Utilities', LOCATION.id);
const PROCESS = buildNode('process', 'Cooling', PLANT.id);

describe('applyWriteToNodes', () => {
  const creation = buildWrite({
    operation: 'createHierarchyNode',
    args: {
      kind: 'plant',
      hierarchyNodeCreate: { id: PLANT.id, name: PLANT.name, parentId: LOCATION.id },
    },
  });

  it('adds a new node', () => {
    expect(applyWriteToNodes([LOCATION], creation)).toEqual([LOCATION, PLANT]);
  });

  it('does not add a node that the list already has', () => {
    expect(applyWriteToNodes([PLANT], creation)).toEqual([PLANT]);
  });

  it('renames a node', () => {
    const write = buildWrite({
      operation: 'renameHierarchyNode',
      args: { kind: 'plant', id: PLANT.id, hierarchyNodeRename: { name: 'Packaging' } },
    });

    expect(applyWriteToNodes([PLANT], write)).toEqual([{ ...PLANT, name: 'Packaging' }]);
  });

  it('removes a deleted node with its descendants', () => {
    const otherLocation = buildNode('location', 'Northfield');
    const write = buildWrite({
      operation: 'deleteHierarchyNode',
      args: { kind: 'location', id: LOCATION.id },
    });

    expect(applyWriteToNodes([LOCATION, PLANT, PROCESS, otherLocation], write)).toEqual([
      otherLocation,
    ]);
  });
});
