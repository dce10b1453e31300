import { buildMotor, buildMotorSensor, buildNode, NOW_MS } from '../../test/builders/motors';
import type { Motor } from '../stores/api/generatedApi';
import { EMPTY_MOTOR_FILTER, type MotorFilter } from './motorFilter';
import { groupMotors, rankGroups } from './motorGroups';
import { buildMotorTree, type LocationBranch } from './motorTree';

const HILLTOP = buildNode('location', 'Hilltop');
const RIVERSIDE = buildNode('location', 'Riverside');
const PLANT_A = buildNode('plant', 'Plant A');
const PLANT_B = buildNode('plant', 'Plant B');

function buildTree(motors: Motor[], filter: Partial<MotorFilter> = {}): LocationBranch[] {
  const groups = groupMotors(motors, [HILLTOP, RIVERSIDE, PLANT_A, PLANT_B]);
  return buildMotorTree(rankGroups(groups, NOW_MS), { ...EMPTY_MOTOR_FILTER, ...filter });
}

function getMotorNames(tree: LocationBranch[]): string[] {
  return tree
    .flatMap((branch) => branch.processBranches)
    .flatMap((branch) => branch.leaves.map(({ motor }) => motor.name));
}

describe('buildMotorTree', () => {
  it('sorts a group by condition, worst first, and then by name', () => {
    const tree = buildTree([
      buildMotor({ name: 'Normal 2' }),
      buildMotor({ name: 'Normal 1' }),
      buildMotor({ name: 'Offline', sensor: buildMotorSensor({ online: false }) }),
      buildMotor({ name: 'Warning', status: 'warning' }),
      buildMotor({ name: 'Fault', status: 'fault' }),
    ]);

    expect(getMotorNames(tree)).toEqual(['Fault', 'Warning', 'Offline', 'Normal 1', 'Normal 2']);
  });

  it('puts the location with the worst condition first', () => {
    const tree = buildTree([
      buildMotor({ locationId: HILLTOP.id, status: 'warning' }),
      buildMotor({ locationId: RIVERSIDE.id, status: 'fault' }),
    ]);

    expect(tree.map((branch) => branch.locationName)).toEqual(['Riverside', 'Hilltop']);
  });

  it('puts the group with the worst condition first within a location', () => {
    const [location] = buildTree([
      buildMotor({ plantId: PLANT_A.id }),
      buildMotor({ plantId: PLANT_B.id, status: 'warning' }),
    ]);

    expect(location?.processBranches.map((branch) => branch.plantName)).toEqual([
      'Plant B',
      'Plant A',
    ]);
  });

  it('summarises a location over all of its groups', () => {
    const [location] = buildTree([
      buildMotor({ plantId: PLANT_A.id, status: 'fault' }),
      buildMotor({ plantId: PLANT_A.id }),
      buildMotor({ plantId: PLANT_B.id, status: 'fault' }),
      buildMotor({ status: 'warning' }),
    ]);

    expect(location?.summary).toEqual({ motorCount: 4, worstCondition: 'fault', worstCount: 2 });
  });

  it('searches names without regard to case and accents', () => {
    const motors = [buildMotor({ name: 'Élévateur 1' }), buildMotor({ name: 'Fan' })];

    expect(getMotorNames(buildTree(motors, { query: ' ELEV' }))).toEqual(['Élévateur 1']);
  });

  it('applies the search and the condition together', () => {
    const motors = [
      buildMotor({ name: 'Pump 1', status: 'fault' }),
      buildMotor({ name: 'Pump 2' }),
      buildMotor({ name: 'Fan', status: 'fault' }),
    ];

    const tree = buildTree(motors, { query: 'pump', condition: 'fault' });

    expect(getMotorNames(tree)).toEqual(['Pump 1']);
  });

  it('omits a location without a matching motor', () => {
    expect(buildTree([buildMotor({ locationId: HILLTOP.id })], { condition: 'fault' })).toEqual([]);
  });
});
