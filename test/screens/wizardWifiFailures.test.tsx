import { screen, waitFor } from '@testing-library/react-native';
import { startFaultProxy, type Fault } from '../support/faultProxy';
import { control, createPhone, signInOnPhone } from '../support/phone';
import { fillField, pressButton, renderApp } from '../support/renderApp';
import {
  fetchSensor,
  findHeading,
  openScanStep,
  navigateToScanStep,
  openWifiStep,
  PLANT_NETWORK,
  restoreClock,
  scanNewSensor,
  sendNetwork,
  skipTimeoutAt,
} from '../support/wizard';

const MOTOR_STEP_TITLE = 'Which motor is it for?';
const TIMEOUT_TITLE = 'Sensor not found on facility network; check SSID/password';
const WAITING_LABEL = 'Waiting for the sensor to report';

afterEach(restoreClock);

describe('a failure to join', () => {
  it.each([
    ['location_services_off', 'Location is turned off'],
    ['wifi_off', 'WiFi is turned off'],
    ['refused', 'Joining was cancelled'],
    ['failed', "Your phone couldn't join the sensor"],
  ] as const)('explains the result %s', async (joinResult, expectedTitle) => {
    const { phone } = await openWifiStep();
    phone.wifi.setJoinResult(joinResult);

    await pressButton('Join the sensor');

    expect(await findHeading(expectedTitle)).toBeOnTheScreen();
  });

  it.each([
    ['denied', 'Location access is needed'],
    ['blocked', 'Location access is off'],
  ] as const)('explains a location prompt that ends as %s', async (status, expectedTitle) => {
    const { phone } = await openWifiStep(undefined, { platform: 'android' });
    phone.permissions.setPromptAnswer('location', status);

    await pressButton('Join the sensor');

    expect(await findHeading(expectedTitle)).toBeOnTheScreen();
  });

  it('opens the location settings when location services are off', async () => {
    const { phone } = await openWifiStep();
    phone.wifi.setJoinResult('location_services_off');
    await pressButton('Join the sensor');

    await pressButton('Open Settings');

    expect(phone.permissions.getOpenedSettingsPages()).toEqual(['location']);
  });

  it('continues with Retry once location is allowed in Settings', async () => {
    const { phone } = await openWifiStep(undefined, {
      platform: 'android',
      permissions: { location: 'blocked' },
    });
    await pressButton('Join the sensor');
    await pressButton('Open Settings');

    phone.permissions.setStatus('location', 'granted');
    await pressButton('Retry');

    expect(await findHeading('Choose the facility WiFi')).toBeOnTheScreen();
  });

  it('continues with Retry once a sleeping sensor is awake', async () => {
    const { serial } = await openWifiStep('asleep');
    await pressButton('Join the sensor');
    await findHeading('The sensor seems to be asleep');

    await control.setSensorFailure(serial, null);
    await pressButton('Retry');

    expect(await findHeading('Choose the facility WiFi')).toBeOnTheScreen();
  });

  it('leads from a mistyped serial back to Scan', async () => {
    await openScanStep();
    await fillField('Serial number', 'RV-MISTYPED');
    await pressButton('Continue');
    await pressButton('Join the sensor');
    await screen.findByText(/Check that its label reads\sRV-MISTYPED/);

    await pressButton('Scan another sensor');

    expect(await findHeading('Scan the sensor')).toBeOnTheScreen();
  });

  it('names the scanned sensor when another one answers', async () => {
    const { serial } = await openWifiStep('wrong_sensor');

    await pressButton('Join the sensor');

    expect(await screen.findByText(new RegExp(`Scanned: ${serial}`))).toBeOnTheScreen();
  });

  it.each([
    ['ios', 'Local network access may be off'],
    ['android', "The sensor isn't answering"],
  ] as const)('explains a silent sensor on %s', async (platform, expectedTitle) => {
    await openWifiStep('not_answering', { platform });

    await pressButton('Join the sensor');
    await skipTimeoutAt("Checking that it's the right sensor");

    expect(await findHeading(expectedTitle)).toBeOnTheScreen();
  });

  it('says that the phone has no internet', async () => {
    const { phone } = await openWifiStep();
    await phone.connectivity.setOnline(false);

    await pressButton('Join the sensor');

    expect(await findHeading('Your phone has no internet')).toBeOnTheScreen();
  });

  it('says that a colleague removed the sensor', async () => {
    const { organisation, serial } = await openWifiStep('slow');
    await sendNetwork(PLANT_NETWORK);

    await organisation.technicianApi.delete(`/sensors/${serial}`);

    await waitFor(() => expect(screen.getByText('This sensor was removed')).toBeOnTheScreen());
  });
});

describe('an error response', () => {
  /** The first `POST …/provision` to `address` gets `fault`. */
  async function openWifiStepWithFault(address: 'apiUrl' | 'sensorUrl', fault: Fault) {
    const { user } = await control.createOrganisation({});
    const phone = createPhone({ permissions: { camera: 'granted' } });
    const proxy = await startFaultProxy(phone[address]);
    const faults = [fault];
    proxy.setFaultChooser(({ route }) =>
      route.endsWith('/provision') ? faults.shift() : undefined,
    );
    await signInOnPhone(phone, user);
    renderApp({ ...phone, [address]: proxy.url });
    await navigateToScanStep();
    await scanNewSensor(phone);
  }

  it('from the server is explained, and resolved by Retry', async () => {
    await openWifiStepWithFault('apiUrl', { status: 500, body: { code: 'internal_error' } });
    await pressButton('Join the sensor');
    await findHeading('The server had a problem');

    await pressButton('Retry');

    expect(await findHeading('Choose the facility WiFi')).toBeOnTheScreen();
  });

  it('from the sensor is explained, and resolved by Retry', async () => {
    await openWifiStepWithFault('sensorUrl', { status: 400 });
    await sendNetwork(PLANT_NETWORK);
    await findHeading("The sensor didn't accept the details");

    await pressButton('Retry');

    expect(await findHeading(MOTOR_STEP_TITLE)).toBeOnTheScreen();
  });
});

describe('the timeout', () => {
  it.each([
    ['wrong_password', 'Plant-IoT refused the password'],
    ['network_not_found', "It can't find Plant-IoT"],
    ['no_ip_address', 'Plant-IoT gave it no IP address'],
    ['server_unreachable', 'Plant-IoT blocks the Rotorvia server'],
    ['slow', 'The sensor gave no reason'],
  ] as const)('adds the cause for the sensor failure %s', async (failure, expectedCause) => {
    await openWifiStep(failure);

    await sendNetwork(PLANT_NETWORK);
    await skipTimeoutAt(WAITING_LABEL);

    expect(await findHeading(TIMEOUT_TITLE)).toBeOnTheScreen();
    expect(await screen.findByText(expectedCause)).toBeOnTheScreen();
  });

  it('is resolved by correcting the password in place', async () => {
    await openWifiStep();
    await sendNetwork({ ...PLANT_NETWORK, password: 'wrong-password' });
    await skipTimeoutAt(WAITING_LABEL);
    await screen.findByText('Plant-IoT refused the password');

    await fillField('Password for Plant-IoT', PLANT_NETWORK.password);
    await pressButton('Retry');

    expect(await findHeading(MOTOR_STEP_TITLE)).toBeOnTheScreen();
  });

  it('is resolved by Retry once the network gives the sensor an address', async () => {
    const { serial } = await openWifiStep('no_ip_address');
    await sendNetwork(PLANT_NETWORK);
    await skipTimeoutAt(WAITING_LABEL);
    await screen.findByText('Plant-IoT gave it no IP address');

    await control.setSensorFailure(serial, null);
    await pressButton('Retry');

    expect(await findHeading(MOTOR_STEP_TITLE)).toBeOnTheScreen();
  });

  it('is resolved by Retry without a join when the sensor was only slow', async () => {
    const { organisation, phone, serial } = await openWifiStep('slow');
    await sendNetwork(PLANT_NETWORK);
    await skipTimeoutAt(WAITING_LABEL);
    await screen.findByText('The sensor gave no reason');
    await control.setSensorFailure(serial, null);
    await waitFor(async () => expect((await fetchSensor(organisation, serial)).online).toBe(true));
    phone.wifi.setJoinResult('refused');

    await pressButton('Retry');

    expect(await findHeading(MOTOR_STEP_TITLE)).toBeOnTheScreen();
  });
});

describe('losing the internet during the countdown', () => {
  async function loseInternet() {
    const app = await openWifiStep('slow');
    await sendNetwork(PLANT_NETWORK);
    await screen.findByText('Phone is back online');
    await app.phone.connectivity.setOnline(false);
    await skipTimeoutAt('Getting the phone back online');
    return app;
  }

  it('waits for internet instead of timing out', async () => {
    await loseInternet();

    expect(await screen.findByText('Waiting for internet')).toBeOnTheScreen();
  });

  it('succeeds once the phone is back online', async () => {
    const { phone, serial } = await loseInternet();
    await screen.findByText('Waiting for internet');

    await control.setSensorFailure(serial, null);
    await phone.connectivity.setOnline(true);

    expect(await findHeading(MOTOR_STEP_TITLE)).toBeOnTheScreen();
  });
});
