import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { FACILITY_NETWORKS } from '../../dev/simulator/facilityNetworks';
import { control } from '../support/phone';
import {
  fillField,
  openTab,
  pressButton,
  pressDialogButton,
  readStorage,
  restartApp,
} from '../support/renderApp';
import {
  fakeBackButton,
  fetchSensor,
  findHeading,
  openScanStep,
  openWifiStep,
  PLANT_NETWORK,
  restoreClock,
  scanCode,
  selectOption,
  sendNetwork,
  skipTimeoutAt,
} from '../support/wizard';

const MOTOR_STEP_TITLE = 'Which motor is it for?';

async function openNetworkList() {
  const app = await openWifiStep();
  await pressButton('Join the sensor');
  await findHeading('Choose the facility WiFi');
  return app;
}

afterEach(restoreClock);

describe('before joining', () => {
  it.each([
    ['android', 'To use your location'],
    ['ios', 'To find local devices'],
  ] as const)('explains the prompts of %s', async (platform, expectedPrompt) => {
    const { phone } = await openWifiStep(undefined, { platform });

    expect(screen.getByText(expectedPrompt)).toBeOnTheScreen();
    expect(phone.permissions.getShownPrompts()).toEqual([]);
  });
});

describe('choosing a network', () => {
  it('lists what the sensor receives, with its strength', async () => {
    await openNetworkList();

    expect(screen.getByLabelText('Plant-IoT, secured, signal: Strong')).toBeOnTheScreen();
    expect(screen.getByLabelText('Warehouse-North, secured, signal: Weak')).toBeOnTheScreen();
  });

  it('refuses a password of 7 characters', async () => {
    await openWifiStep();

    await sendNetwork({ ...PLANT_NETWORK, password: 'turbine' });

    expect(await screen.findByText('A WiFi password has 8 to 63 characters')).toBeOnTheScreen();
  });

  it('clears the password when another network is selected', async () => {
    await openNetworkList();
    await selectOption(PLANT_NETWORK.ssid);
    await fillField('Password', PLANT_NETWORK.password);

    await selectOption(FACILITY_NETWORKS.office.ssid);

    expect(screen.getByLabelText('Password')).toHaveDisplayValue('');
  });

  it('connects to an open network without a password', async () => {
    await openNetworkList();

    await selectOption(FACILITY_NETWORKS.open.ssid);
    await pressButton('Connect sensor');

    expect(await screen.findByText('Sensor online on Riverside-Guest')).toBeOnTheScreen();
  });

  it('connects to a hidden network by its typed name', async () => {
    await openNetworkList();

    await selectOption('Type a network name');
    await fillField('Network name (SSID)', FACILITY_NETWORKS.hidden.ssid);
    await fillField('Password', FACILITY_NETWORKS.hidden.password);
    await pressButton('Connect sensor');

    expect(await screen.findByText('Sensor online on OT-Secure')).toBeOnTheScreen();
  });

  it('succeeds when the access point drops before it answers', async () => {
    await openWifiStep('drops_before_answer');

    await sendNetwork(PLANT_NETWORK);

    expect(await findHeading(MOTOR_STEP_TITLE)).toBeOnTheScreen();
  });
});

describe('the facility password', () => {
  it('is remembered in the keychain and absent from storage', async () => {
    const { phone } = await openWifiStep();

    await sendNetwork(PLANT_NETWORK);
    await findHeading(MOTOR_STEP_TITLE);

    expect(await phone.keychain.getSecret('facilityNetwork')).toContain(PLANT_NETWORK.password);
    expect(await readStorage(phone)).not.toContain(PLANT_NETWORK.password);
  });

  it('is not remembered when the box is unchecked', async () => {
    const { phone } = await openNetworkList();
    await selectOption(PLANT_NETWORK.ssid);
    await fillField('Password', PLANT_NETWORK.password);

    fireEvent.press(screen.getByRole('checkbox'));
    await pressButton('Connect sensor');
    await findHeading(MOTOR_STEP_TITLE);

    expect(await phone.keychain.getSecret('facilityNetwork')).toBeNull();
  });

  it('is not remembered when it is wrong', async () => {
    const { phone } = await openWifiStep();

    await sendNetwork({ ...PLANT_NETWORK, password: 'wrong-password' });
    await skipTimeoutAt('Waiting for the sensor to report');
    await screen.findByText('Plant-IoT refused the password');

    expect(await phone.keychain.getSecret('facilityNetwork')).toBeNull();
  });
});

describe('the phone leaves the setup network', () => {
  it('on Android back, which returns to the start of the step', async () => {
    const pressBack = fakeBackButton();
    const { phone } = await openNetworkList();

    pressBack();

    expect(await findHeading('Wake the sensor')).toBeOnTheScreen();
    await waitFor(() => expect(phone.wifi.getJoinedSsid()).toBeNull());
  });

  it('on Close, after a prompt', async () => {
    const { phone } = await openNetworkList();

    await pressButton('Close');
    await pressDialogButton('Stop');

    expect(await screen.findByText('Progress saved')).toBeOnTheScreen();
    await waitFor(() => expect(phone.wifi.getJoinedSsid()).toBeNull());
  });

  it('when the app restarts', async () => {
    const { phone } = await openNetworkList();
    // A killed app runs no cleanup.
    jest.spyOn(phone.wifi, 'leaveNetwork').mockReturnValueOnce(new Promise(() => undefined));

    restartApp(phone);
    await openTab('Sensors');

    await waitFor(() => expect(phone.wifi.getJoinedSsid()).toBeNull());
  });
});

describe('Change WiFi', () => {
  async function openWifiChange() {
    const app = await openScanStep({ motors: [{ name: 'Tower fan 1' }] });
    const serial = app.organisation.getSerial('Tower fan 1');
    scanCode(app.phone, serial);
    await pressButton(/Change WiFi/);
    return { ...app, serial };
  }

  it('moves the sensor to the new network without a new mount', async () => {
    const { organisation, serial } = await openWifiChange();
    const { mountedAt } = await fetchSensor(organisation, serial);

    await sendNetwork(FACILITY_NETWORKS.office);
    await findHeading('Sensor connected');

    expect(await fetchSensor(organisation, serial)).toMatchObject({
      wifiSsid: FACILITY_NETWORKS.office.ssid,
      mountedAt,
    });
  });

  it('does not pass a wrong password although the sensor was online', async () => {
    await openWifiChange();

    await sendNetwork({ ...FACILITY_NETWORKS.office, password: 'wrong-password' });
    await skipTimeoutAt('Waiting for the sensor to report');

    expect(await screen.findByText('Riverside-Office refused the password')).toBeOnTheScreen();
  });
});

describe('joining in Settings', () => {
  async function openManualJoin() {
    const app = await openWifiStep();
    app.phone.wifi.setJoinResult('failed');
    await pressButton('Join the sensor');
    await pressButton('Join in Settings instead');
    await findHeading('Join in Settings');
    const { setupSsid, setupPassword } = await control.getSensor(app.serial);
    return { ...app, setupNetwork: { ssid: setupSsid, password: setupPassword } };
  }

  it('shows the setup SSID and passphrase', async () => {
    const { setupNetwork } = await openManualJoin();

    expect(screen.getByText(setupNetwork.ssid)).toBeOnTheScreen();
    expect(screen.getByText(setupNetwork.password)).toBeOnTheScreen();
  });

  it('shows the passphrase again on Retry when the phone had not joined', async () => {
    const { setupNetwork } = await openManualJoin();
    await pressButton("I've joined it");
    await skipTimeoutAt("Checking that it's the right sensor");
    await findHeading("The app can't reach the sensor");

    await pressButton('Retry');

    expect(await screen.findByText(setupNetwork.password)).toBeOnTheScreen();
  });

  it('completes the step', async () => {
    const { phone, setupNetwork } = await openManualJoin();

    await phone.wifi.joinManually(setupNetwork);
    await pressButton("I've joined it");
    await selectOption(FACILITY_NETWORKS.open.ssid);
    await pressButton('Connect sensor');

    expect(await findHeading(MOTOR_STEP_TITLE)).toBeOnTheScreen();
  });
});

describe('when the sensor connects behind the stop prompt', () => {
  async function connectBehindPrompt() {
    const { phone, serial } = await openWifiStep('slow');
    await sendNetwork(PLANT_NETWORK);
    await screen.findByText('Phone is back online');
    await pressButton('Close');
    await control.setSensorFailure(serial, null);
    await waitFor(async () =>
      expect(await phone.keychain.getSecret('facilityNetwork')).not.toBeNull(),
    );
  }

  it('Stop still closes the wizard', async () => {
    await connectBehindPrompt();

    await pressDialogButton('Stop');

    expect(await screen.findByText('Progress saved')).toBeOnTheScreen();
  });

  it('"Keep going" opens the Motor step', async () => {
    await connectBehindPrompt();

    await pressDialogButton('Keep going');

    expect(await findHeading(MOTOR_STEP_TITLE)).toBeOnTheScreen();
  });
});
