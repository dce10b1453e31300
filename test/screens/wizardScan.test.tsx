import { screen, waitFor } from '@testing-library/react-native';
import { fakeAppState } from '../support/notifications';
import { control } from '../support/phone';
import { fillField, pressButton } from '../support/renderApp';
import { findHeading, openScanStep, scanCode, scanNewSensor } from '../support/wizard';

const ONE_MOTOR = { motors: [{ name: 'Tower fan 1' }] };
const FOREIGN_CODE = 'https://manuals.example/pump';

describe('the camera', () => {
  it('shows no system prompt until the user asks for the camera', async () => {
    const { phone } = await openScanStep({}, { permissions: { camera: 'denied' } });

    await findHeading('Scan with the camera');

    expect(phone.permissions.getShownPrompts()).toEqual([]);
  });

  it('starts once it is allowed', async () => {
    await openScanStep({}, { permissions: { camera: 'denied' } });

    await pressButton('Allow camera');

    expect(await screen.findByLabelText(/Point it at the QR code/)).toBeOnTheScreen();
  });

  it('offers Settings after a refusal', async () => {
    const { phone } = await openScanStep({}, { permissions: { camera: 'denied' } });
    phone.permissions.setPromptAnswer('camera', 'denied');

    await pressButton('Allow camera');
    await pressButton('Open Settings');

    expect(phone.permissions.getOpenedSettingsPages()).toEqual(['app']);
  });

  it('starts when the user returns from Settings with the permission', async () => {
    const setAppState = fakeAppState();
    const { phone } = await openScanStep({}, { permissions: { camera: 'blocked' } });
    await findHeading('Camera access is off');

    setAppState('background');
    phone.permissions.setStatus('camera', 'granted');
    setAppState('active');

    expect(await screen.findByLabelText(/Point it at the QR code/)).toBeOnTheScreen();
  });

  it('says so when it cannot start', async () => {
    const { phone } = await openScanStep({}, { permissions: { camera: 'denied' } });
    phone.camera.setAvailable(false);

    await pressButton('Allow camera');

    expect(await findHeading('No camera available')).toBeOnTheScreen();
  });

  it('turns the torch on', async () => {
    const { phone } = await openScanStep();

    await pressButton('Turn the torch on');

    expect(phone.camera.isTorchOn()).toBe(true);
  });
});

describe('a scan', () => {
  it('gives one haptic for the repeated frames of a code', async () => {
    const { phone } = await openScanStep();
    await screen.findByLabelText(/Point it at the QR code/);

    await scanNewSensor(phone);

    expect(phone.haptics.getPlayedFeedback()).toEqual(['success']);
  });

  it('explains a foreign code', async () => {
    const { phone } = await openScanStep();

    scanCode(phone, FOREIGN_CODE);

    expect(await screen.findByText(/isn't a Rotorvia code/)).toBeOnTheScreen();
  });

  it('continues after a foreign code', async () => {
    const { phone } = await openScanStep();
    scanCode(phone, FOREIGN_CODE);

    const serial = await scanNewSensor(phone);

    expect(screen.getByText(serial)).toBeOnTheScreen();
  });

  it('names the motor of a commissioned sensor', async () => {
    const { organisation, phone } = await openScanStep(ONE_MOTOR);

    scanCode(phone, organisation.getSerial('Tower fan 1'));

    await findHeading('Already commissioned');
    expect(screen.getByRole('button', { name: /Tower fan 1/ })).toBeOnTheScreen();
  });

  it("refuses another organisation's sensor", async () => {
    const otherOrganisation = await control.createOrganisation(ONE_MOTOR);
    const { phone } = await openScanStep();

    scanCode(phone, otherOrganisation.getSerial('Tower fan 1'));

    expect(await screen.findByText(/belongs to another organisation/)).toBeOnTheScreen();
  });

  it('keeps the serial for Retry when the phone has no internet', async () => {
    const { phone } = await openScanStep();
    await phone.connectivity.setOnline(false);
    scanCode(phone, (await control.createSensor()).serial);
    await screen.findByText('Your phone has no internet');

    await phone.connectivity.setOnline(true);
    await pressButton('Retry');

    expect(await findHeading('Wake the sensor')).toBeOnTheScreen();
  });
});

describe('a typed serial', () => {
  it('is trimmed and upper-cased', async () => {
    const { organisation } = await openScanStep();
    const { serial } = await control.createSensor();

    await fillField('Serial number', ` ${serial.toLowerCase()} `);
    await pressButton('Continue');

    await waitFor(async () =>
      expect((await organisation.api.get('/sensors')).data).toMatchObject([{ id: serial }]),
    );
  });

  it('is refused with the cause when it is too short', async () => {
    await openScanStep();

    await fillField('Serial number', 'RV-1');
    await pressButton('Continue');

    expect(await screen.findByText('A serial number has 6 to 32 characters')).toBeOnTheScreen();
  });
});
