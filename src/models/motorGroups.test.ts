import { buildMotor, buildNode } from '../../test/builders/motors';
import { groupMotors, type LocationGroup } from './motorGroups';

const RIVERSIDE = buildNode('location', 'Riverside');
const HILLTOP = buildNode('location', 'Hilltop');
const PLANT_A = buildNode('plant', 'Plant A', RIVERSIDE.id);
const COOLING = buildNode('process', 'Cooling water', PLANT_A.id);
const NODES = [RIVERSIDE, HILLTOP, PLANT_A, COOLING];

function getMotorNames(groups: LocationGroup[]): string[] {
  return groups
    .flatMap((group) => group.processGroups)
    .flatMap((group) => group.motors.map(({ motor }) => motor.name));
}

describe('groupMotors', () => {
  it('groups a motor under its location, plant and process', () => {
    const motor = buildMotor({
      locationId: RIVERSIDE.id,
      plantId: PLANT_A.id,
      processId: COOLING.id,
    });

    expect(groupMotors([motor], NODES)).toMatchObject([
      {
        locationName: 'Riverside',
        processGroups: [
          { plantName: 'Plant A', processName: 'Cooling water', motors: [{ motor }] },
        ],
      },
    ]);
  });

  it('sorts locations by name, with the unassigned one last', () => {
    const motors = [null, RIVERSIDE.id, HILLTOP.id].map((locationId) => buildMotor({ locationId }));

    const names = groupMotors(motors, NODES).map((group) => group.locationName);

    expect(names).toEqual(['Hilltop', 'Riverside', null]);
  });

  it('treats a node that is not in the list as unassigned', () => {
    const motors = [buildMotor({ locationId: 'unknown id' }), buildMotor({ name: 'Fan' })];

    expect(groupMotors(motors, NODES).map((group) => group.locationName)).toEqual([null]);
  });

  it('sorts numbers in names by value', () => {
    const motors = ['Pump 10', 'Pump 2'].map((name) => buildMotor({ name }));

    expect(getMotorNames(groupMotors(motors, NODES))).toEqual(['Pump 2', 'Pump 10']);
  });

  it('sorts names without regard to case and accents', () => {
    const motors = ['Fan', 'Élévateur', 'blower'].map((name) => buildMotor({ name }));

    expect(getMotorNames(groupMotors(motors, NODES))).toEqual(['blower', 'Élévateur', 'Fan']);
  });

  it('orders motors of the same name independently of the input order', () => {
    const first = buildMotor({ id: 'a' });
    const second = buildMotor({ id: 'b' });

    expect(groupMotors([second, first], NODES)).toEqual(groupMotors([first, second], NODES));
  });
});
