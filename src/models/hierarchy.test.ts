import { buildNode } from '../../test/builders/motors';
import {
  findExistingNode,
  getAncestorPath,
  getHierarchyPath,
  getNameKey,
  indexHierarchyNodes,
} from './hierarchy';

const riverside = buildNode('location', 'Riverside');
const plantA = buildNode('plant', 'Plant A', riverside.id);
const cooling = buildNode('process', 'Cooling water', plantA.id);
const nodes = [riverside, plantA, cooling];

describe('getHierarchyPath', () => {
  it('leaves out a missing level', () => {
    const ids = { locationId: riverside.id, plantId: null, processId: cooling.id };

    expect(getHierarchyPath(ids, indexHierarchyNodes(nodes))).toBe('Riverside › Cooling water');
  });
});

describe('getAncestorPath', () => {
  it('names the location and the plant of a process', () => {
    expect(getAncestorPath(cooling, indexHierarchyNodes(nodes))).toBe('Riverside › Plant A');
  });
});

describe('getNameKey', () => {
  it('ignores case, white space and Unicode composition', () => {
    expect(getNameKey(' E\u0301TAGE  1')).toBe(getNameKey('étage 1'));
  });

  it('keeps accents', () => {
    expect(getNameKey('étage')).not.toBe(getNameKey('etage'));
  });
});

describe('findExistingNode', () => {
  it('finds a unique name when no parent is given', () => {
    expect(findExistingNode(nodes, { kind: 'plant', parentId: null, name: 'plant a' })).toBe(
      plantA,
    );
  });

  it('does not find a name under another parent', () => {
    const identity = { kind: 'plant', parentId: 'id of Hillside', name: 'Plant A' } as const;

    expect(findExistingNode(nodes, identity)).toBeUndefined();
  });
});
