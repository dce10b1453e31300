import { buildMotor, buildNode } from '../../test/builders/motors';
import { buildHierarchyTreeRows } from './hierarchyTree';

const riverside = buildNode('location', 'Riverside');
const line2 = buildNode('plant', 'Line 2', riverside.id);
const line10 = buildNode('plant', 'Line 10', riverside.id);
const cooling = buildNode('process', 'Cooling water', line2.id);
const annex = buildNode('plant', 'Annex');
const nodes = [annex, cooling, line10, line2, riverside];

describe('buildHierarchyTreeRows', () => {
  it('lists each node before its children, and a plant with no location last', () => {
    const rows = buildHierarchyTreeRows(nodes, []);

    expect(rows.map(({ node, depth, isLast }) => [node.name, depth, isLast])).toEqual([
      ['Riverside', 0, false],
      ['Line 2', 1, false],
      ['Cooling water', 2, false],
      ['Line 10', 1, true],
      ['Annex', 0, true],
    ]);
  });

  it('counts a motor at each of its levels', () => {
    const motor = buildMotor({ locationId: riverside.id, plantId: line2.id });

    const rows = buildHierarchyTreeRows(nodes, [motor]);

    expect(rows.map(({ motorCount }) => motorCount)).toEqual([1, 1, 0, 0, 0]);
  });

  it('counts the descendants of each node', () => {
    const rows = buildHierarchyTreeRows(nodes, []);

    expect(rows.map(({ descendantCount }) => descendantCount)).toEqual([3, 1, 0, 0, 0]);
  });
});
