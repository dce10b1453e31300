import { act, screen, waitFor } from '@testing-library/react-native';
import type { MotorFixture } from '../../dev/control/fixtureSchema';
import { getMotorRowLabels, getMotorRowNames } from '../support/motors';
import { control } from '../support/phone';
import { fillField, pressButton, renderSignedInApp } from '../support/renderApp';

const COOLING = { location: 'Riverside', plant: 'Plant A', process: 'Cooling water' };
const PACKAGING = { location: 'Riverside', plant: 'Plant A', process: 'Packaging' };
const MOTORS: MotorFixture[] = [
  { ...COOLING, name: 'Cooling pump 1' },
  { ...COOLING, name: 'Tower fan 1', state: 'warning' },
  { ...PACKAGING, name: 'Élévateur 2', state: 'fault' },
];
const SEARCH_LABEL = 'Search by name';

async function renderMotors(motors: MotorFixture[], bulkMotorCount = 0) {
  const app = await renderSignedInApp({ motors, bulkMotorCount });
  await screen.findAllByTestId('motor-row');
  return app;
}

describe('rows', () => {
  it('lists the group with the worst status first, and the worst motor first in it', async () => {
    await renderMotors(MOTORS);

    expect(getMotorRowNames()).toEqual(['Élévateur 2', 'Tower fan 1', 'Cooling pump 1']);
  });

  it.each([
    ['normal', /^Pump, Normal, \d\.\d\d\smm\/s · \d+\smin ago, Battery \d+%$/],
    ['stopped', /^Pump, Normal, Stopped · /],
    ['silent', /^Pump, No recent data, Last report .+ ago/],
    ['mode_change', /, Operating mode changed, /],
    ['low_battery', /, Battery low, \d+%$/],
    ['repair', /^Pump, Repair, In repair for /],
    ['quick_learning', /^Pump, Learning, Quick Learning · \d+\sh left/],
    ['relearning', /^Pump, Learning, Relearning · \d+\sdays/],
    ['finishing_soon', /^Pump, Learning, Quick Learning · finishing soon/],
    ['not_mounted', /^Pump, Not mounted, Attach the sensor/],
    ['no_sensor', /^Pump, No sensor, Not monitored$/],
  ] as const)('describes a motor in the state %s', async (state, expectedLabel) => {
    await renderMotors([{ name: 'Pump', state }]);

    expect(getMotorRowLabels()).toEqual([expect.stringMatching(expectedLabel)]);
  });

  it('mounts fewer than 80 rows for 5,000 motors', async () => {
    await renderMotors([], 5000);

    expect(screen.getByRole('button', { name: 'No sensor: 5,000 motors' })).toBeOnTheScreen();
    expect(getMotorRowLabels().length).toBeLessThan(80);
  });

  it('shows a new status after pull to refresh', async () => {
    const { organisation } = await renderMotors([{ name: 'Pump' }]);
    await control.runMotorAction(organisation.getMotorId('Pump'), 'degrade');

    act(() => screen.getByTestId('motor-list').props.refreshControl.props.onRefresh());

    expect(await screen.findByRole('button', { name: /^Pump, Warning/ })).toBeOnTheScreen();
  });
});

describe('counts and search', () => {
  it('counts a motor with a dead sensor apart from the normal ones', async () => {
    await renderMotors([{ name: 'Pump', state: 'silent' }]);

    expect(screen.getByRole('button', { name: 'No recent data: 1 motor' })).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Normal: 0 motors' })).toBeOnTheScreen();
  });

  it('filters by the count that is pressed', async () => {
    await renderMotors(MOTORS);

    await pressButton('Warning: 1 motor');

    await waitFor(() => expect(getMotorRowNames()).toEqual(['Tower fan 1']));
  });

  it('clears the filter when its count is pressed again', async () => {
    await renderMotors(MOTORS);
    await pressButton('Warning: 1 motor');

    await pressButton('Warning: 1 motor');

    await waitFor(() => expect(getMotorRowNames()).toHaveLength(MOTORS.length));
  });

  it('searches by name without regard to case and accents', async () => {
    await renderMotors(MOTORS);

    await fillField(SEARCH_LABEL, 'ELEV');

    await waitFor(() => expect(getMotorRowNames()).toEqual(['Élévateur 2']));
  });

  it('clears the search and the filter from the no-results state', async () => {
    await renderMotors(MOTORS);
    await pressButton('Fault: 1 motor');
    await fillField(SEARCH_LABEL, 'pump');

    await pressButton('Clear filters');

    await waitFor(() => expect(getMotorRowNames()).toHaveLength(MOTORS.length));
  });
});

describe('groups', () => {
  it('hides the motors of a collapsed group', async () => {
    await renderMotors(MOTORS);

    await pressButton(/^Plant A › Cooling water/);

    expect(getMotorRowNames()).toEqual(['Élévateur 2']);
  });

  it('shows the worst status on a collapsed location', async () => {
    await renderMotors(MOTORS);

    await pressButton(/^Riverside/);

    expect(screen.getByText('1 Fault')).toBeOnTheScreen();
  });

  it('finds a motor inside a collapsed group', async () => {
    await renderMotors(MOTORS);
    await pressButton('Collapse all groups');

    await fillField(SEARCH_LABEL, 'tower');

    await waitFor(() => expect(getMotorRowNames()).toEqual(['Tower fan 1']));
  });
});
