import { buildNode } from '../../test/builders/motors';
import type { HierarchyNode } from '../stores/api/generatedApi';
import {
  searchNodes,
  selectNode,
  type HierarchySelection,
  type SelectedNode,
} from './hierarchySelection';

const riverside = buildNode('location', 'Riverside');
const hillside = buildNode('location', 'Hillside');
const plantA = buildNode('plant', 'Plant A', riverside.id);
const mill = buildNode('plant', 'Mill', hillside.id);
const cooling = buildNode('process', 'Cooling water', plantA.id);
const grinding = buildNode('process', 'Grinding', mill.id);
const nodes = [riverside, hillside, plantA, mill, cooling, grinding];

const EMPTY: HierarchySelection = { location: null, plant: null, process: null };
const COMPLETE: HierarchySelection = { location: riverside, plant: plantA, process: cooling };

function buildNewPlant(name: string): SelectedNode {
  return { id: 'new id', kind: 'plant', name, parentId: null, isNew: true };
}

function copyNode(node: HierarchyNode, overrides: Partial<HierarchyNode>): HierarchyNode {
  return { ...node, id: `copy of ${node.id}`, ...overrides };
}

describe('selectNode', () => {
  it('fills in the plant and the location of a process', () => {
    expect(selectNode(EMPTY, 'process', cooling, nodes)).toEqual(COMPLETE);
  });

  it('clears the plant and the process when the location changes', () => {
    expect(selectNode(COMPLETE, 'location', hillside, nodes)).toEqual({
      ...EMPTY,
      location: hillside,
    });
  });

  it('keeps the location when the plant is cleared', () => {
    expect(selectNode(COMPLETE, 'plant', null, nodes)).toEqual({ ...EMPTY, location: riverside });
  });

  it('keeps the levels below a node that is selected again', () => {
    expect(selectNode(COMPLETE, 'location', riverside, nodes)).toEqual(COMPLETE);
  });

  it('moves a new plant under the location that is chosen after it', () => {
    const selection = { ...EMPTY, plant: buildNewPlant('Plant B') };

    const { plant } = selectNode(selection, 'location', riverside, nodes);

    expect(plant).toMatchObject({ name: 'Plant B', parentId: riverside.id, isNew: true });
  });

  it('replaces a new plant with the one of that name in the location chosen after it', () => {
    const selection = { ...EMPTY, plant: buildNewPlant('plant a') };

    expect(selectNode(selection, 'location', riverside, nodes).plant).toBe(plantA);
  });
});

describe('searchNodes', () => {
  it('lists every plant by name when no location is chosen', () => {
    expect(searchNodes(EMPTY, 'plant', '', nodes).options).toEqual([mill, plantA]);
  });

  it('lists only the plants of the chosen location', () => {
    expect(searchNodes(COMPLETE, 'plant', '', nodes).options).toEqual([plantA]);
  });

  it('lists only the processes of the chosen location when no plant is chosen', () => {
    const selection = { ...EMPTY, location: hillside };

    expect(searchNodes(selection, 'process', '', nodes).options).toEqual([grinding]);
  });

  it('matches a name exactly whatever its case and white space', () => {
    expect(searchNodes(EMPTY, 'plant', ' plant  a', nodes).exactMatches).toEqual([plantA]);
  });

  it('allows the name of a plant in another location', () => {
    const selection = { ...EMPTY, location: hillside };

    expect(searchNodes(selection, 'plant', 'Plant A', nodes).exactMatches).toEqual([]);
  });

  it('offers the process elsewhere that the server would return for the name', () => {
    const selection = { ...EMPTY, location: riverside };

    expect(searchNodes(selection, 'process', 'grinding', nodes).exactMatches).toEqual([grinding]);
  });

  it('lists equal names under different parents separately', () => {
    const allNodes = [...nodes, copyNode(plantA, { parentId: hillside.id })];

    expect(searchNodes(EMPTY, 'plant', 'Plant A', allNodes).exactMatches).toHaveLength(2);
  });

  it('lists equal names under one parent once', () => {
    const allNodes = [...nodes, copyNode(plantA, { name: 'PLANT A' })];

    expect(searchNodes(COMPLETE, 'plant', '', allNodes).options).toEqual([plantA]);
  });
});
