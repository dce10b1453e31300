import { buildMotor, buildNode, NOW_MS } from '../../test/builders/motors';
import { EMPTY_MOTOR_FILTER } from './motorFilter';
import { groupMotors, rankGroups } from './motorGroups';
import { buildMotorTree } from './motorTree';
import { flattenMotorTree, getOverviewKeys, type MotorTreeRow } from './motorTreeRows';

const RIVERSIDE = buildNode('location', 'Riverside');
const PLANT_A = buildNode('plant', 'Plant A', RIVERSIDE.id);

const MOTORS = [
  buildMotor({ name: 'Pump 1', locationId: RIVERSIDE.id, plantId: PLANT_A.id }),
  buildMotor({ name: 'Pump 2', locationId: RIVERSIDE.id, plantId: PLANT_A.id }),
  buildMotor({ name: 'Unassigned fan' }),
];
const GROUPS = rankGroups(groupMotors(MOTORS, [RIVERSIDE, PLANT_A]), NOW_MS);
const TREE = buildMotorTree(GROUPS, EMPTY_MOTOR_FILTER);

function getRowTypes(rows: MotorTreeRow[]): string {
  return rows.map((row) => row.type).join(' ');
}

describe('flattenMotorTree', () => {
  it('lists headers before their motors, and none for a lone unassigned group', () => {
    const rows = flattenMotorTree(TREE, new Set());

    expect(getRowTypes(rows)).toBe('location process motor motor location motor');
  });

  it('marks the rows at the edges of each card', () => {
    const rows = flattenMotorTree(TREE, new Set()).filter((row) => row.type === 'motor');

    expect(rows).toMatchObject([
      { isFirst: false, isLast: false },
      { isFirst: false, isLast: true },
      { isFirst: true, isLast: true },
    ]);
  });

  it('omits everything under a collapsed location', () => {
    const rows = flattenMotorTree(TREE, new Set([RIVERSIDE.id]));

    expect(getRowTypes(rows)).toBe('location location motor');
  });

  it('lists only headers for the overview keys', () => {
    const rows = flattenMotorTree(TREE, getOverviewKeys(TREE));

    expect(getRowTypes(rows)).toBe('location process location');
  });
});
