import { screen, waitFor } from '@testing-library/react-native';
import type { MotorFixture, OrganisationFixture } from '../../dev/control/fixtureSchema';
import { control, createPhone, signInOnPhone } from '../support/phone';
import {
  fillField,
  openTab,
  pressButton,
  pressDialogButton,
  pressText,
  renderApp,
  renderSignedInApp,
} from '../support/renderApp';
import { fetchSensor, findHeading } from '../support/wizard';

const FAN: MotorFixture = {
  name: 'Tower fan 1',
  state: 'quick_learning',
  location: 'Riverside',
  plant: 'Plant A',
  process: 'Cooling water',
  batteryPct: 64,
};

async function openSensors(fixture?: OrganisationFixture) {
  const app = await renderSignedInApp(fixture);
  await openTab('Sensors');
  return app;
}

async function openSensorOf(motor: MotorFixture) {
  const app = await openSensors({ motors: [motor] });
  const serial = app.organisation.getSerial(motor.name);
  await pressText(serial);
  await screen.findByText('WiFi signal');
  return { ...app, serial };
}

describe('Sensors', () => {
  it('offers commissioning when there are none', async () => {
    await openSensors();

    expect(await findHeading('No paired sensors')).toBeOnTheScreen();
  });

  it('counts the sensors of each tab', async () => {
    await openSensors({ motors: [FAN], unpairedSensors: [{ step: 'wifi' }, { step: 'motor' }] });

    expect(await screen.findByRole('tab', { name: 'Paired (1)' })).toBeOnTheScreen();
    expect(screen.getByRole('tab', { name: 'Unpaired (2)' })).toBeOnTheScreen();
  });

  it('shows the serial, motor, WiFi state, battery and path in a row', async () => {
    const { organisation } = await openSensors({ motors: [FAN] });

    const row = await screen.findByTestId('sensor-row');

    const serial = organisation.getSerial(FAN.name);
    expect(row).toHaveTextContent(
      new RegExp(`${serial}.*Tower fan 1.*Online.*64%.*Riverside › Plant A › Cooling water`, 's'),
    );
  });

  it('finds a sensor by the name of its motor', async () => {
    await openSensors({ motors: [FAN, { ...FAN, name: 'Mixer 3' }] });
    await screen.findByRole('tab', { name: 'Paired (2)' });

    await fillField('Search by serial or motor', 'mixer');

    await screen.findByRole('tab', { name: 'Paired (1)' });
    expect(screen.getByTestId('sensor-row')).toHaveTextContent(/Mixer 3/);
  });

  it('resumes a paired sensor that is not mounted at the Mount step', async () => {
    await openSensors({ motors: [{ ...FAN, state: 'not_mounted' }] });

    await pressText('Next: attach it');

    expect(await findHeading('Attach it to Tower fan 1')).toBeOnTheScreen();
  });

  it('resumes a sensor that has no WiFi at the WiFi step', async () => {
    await openSensors({ unpairedSensors: [{ step: 'wifi' }] });

    await pressText('Unpaired (1)');
    await pressText('Next: connect to WiFi');

    expect(await findHeading('Wake the sensor')).toBeOnTheScreen();
  });

  it('loads on Retry after the server was unreachable', async () => {
    const { user } = await control.createOrganisation({ motors: [FAN] });
    const phone = createPhone();
    await signInOnPhone(phone, user);
    await phone.connectivity.setServerReachable(false);
    renderApp(phone);
    await openTab('Sensors');
    await screen.findByRole('button', { name: 'Retry' });
    await phone.connectivity.setServerReachable(true);

    await pressButton('Retry');

    expect(await screen.findByTestId('sensor-row')).toBeOnTheScreen();
  });
});

describe("a sensor's page", () => {
  it('shows the daily interval during a repair', async () => {
    await openSensorOf({ ...FAN, state: 'repair' });

    expect(screen.getByText('24 h')).toBeOnTheScreen();
  });

  it('says what to check when the sensor has stopped reporting', async () => {
    await openSensorOf({ ...FAN, state: 'silent' });

    expect(screen.getByText('The sensor has stopped reporting')).toBeOnTheScreen();
  });

  it('opens the WiFi step from Change WiFi', async () => {
    await openSensorOf(FAN);

    await pressButton('Change WiFi');

    expect(await findHeading('Wake the sensor')).toBeOnTheScreen();
  });

  it('returns an unpaired sensor to the Motor step', async () => {
    const { organisation, serial } = await openSensorOf(FAN);

    await pressButton('Unpair');
    await pressDialogButton('Unpair');

    await waitFor(async () =>
      expect(await fetchSensor(organisation, serial)).toMatchObject({
        paired: false,
        commissionStep: 'motor',
      }),
    );
  });

  it('removes the sensor and returns to the list', async () => {
    const { organisation } = await openSensorOf(FAN);

    await pressButton('Remove sensor');
    await pressDialogButton('Remove');

    expect(await findHeading('No paired sensors')).toBeOnTheScreen();
    await waitFor(async () => expect((await organisation.api.get('/sensors')).data).toEqual([]));
  });
});
