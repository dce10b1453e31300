import { sortLinkCandidates } from './linkCandidates';

describe('sortLinkCandidates', () => {
  it('lists motors without a sensor first', () => {
    const linkedMotor = { name: 'Agitator', sensorId: 'RV-24A-00417' };
    const unlinkedMotor = { name: 'Pump', sensorId: null };

    expect(sortLinkCandidates([linkedMotor, unlinkedMotor], 'en')).toEqual([
      unlinkedMotor,
      linkedMotor,
    ]);
  });

  it('compares numbers in names by value', () => {
    const motors = ['Pump 10', 'Pump 2'].map((name) => ({ name, sensorId: null }));

    expect(sortLinkCandidates(motors, 'en').map(({ name }) => name)).toEqual(['Pump 2', 'Pump 10']);
  });
});
