import { act, screen, within } from '@testing-library/react-native';
import { findStatusChip, MOTOR_NAME, renderMotorDetail } from '../support/motors';
import { pressButton, pressText, renderSignedInApp } from '../support/renderApp';

describe('condition', () => {
  it('shows the hierarchy path in the header', async () => {
    await renderMotorDetail({ location: 'Riverside', plant: 'Plant A', process: 'Cooling water' });

    expect(screen.getByText('Riverside › Plant A › Cooling water')).toBeOnTheScreen();
  });

  it.each([
    ['normal', /^\d\.\d× its usual level\. No inspection needed\.$/],
    ['warning', /^1\.\d× its usual level\. Plan an inspection\.$/],
    ['fault', /^\d\.\d× its usual level\. Inspect it as soon as you can\.$/],
    ['stopped', /^Not assessed\. Checks resume when the motor runs\.$/],
    ['silent', /^Condition unknown\./],
    ['repair', /^Not assessed\. Readings during a repair/],
    ['no_reading', /^No reading yet$/],
    ['not_mounted', /^The sensor isn't attached yet$/],
    ['no_sensor', /^No sensor on this motor$/],
  ] as const)('explains the state %s', async (state, expectedText) => {
    await renderMotorDetail({ state });

    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  });

  it('speaks the baseline and the thresholds of the gauge', async () => {
    await renderMotorDetail({ state: 'warning' });

    expect(await screen.findByTestId('vibration-gauge')).toHaveAccessibleName(
      /Baseline 2\.\d\d\smm\/s, Warning above 3\.\d\d\smm\/s, Fault above 5\.\d\d\smm\/s/,
    );
  });

  it('converts the parameters to the units of the user', async () => {
    await renderMotorDetail({ latestReading: { tempC: 50 } }, { units: 'imperial' });

    expect(screen.getByTestId('parameter-temperature')).toHaveTextContent(/122\.0\s°F/);
  });

  it('replaces Normal with "No recent data" for a dead sensor', async () => {
    await renderMotorDetail({ state: 'silent' });

    expect(await findStatusChip('No recent data')).toBeOnTheScreen();
  });

  it('lists the recent alerts', async () => {
    await renderMotorDetail({ state: 'fault' });

    expect(within(await screen.findByTestId('recent-alerts')).getByText('Fault')).toBeOnTheScreen();
  });

  it('points to the web app for raw and parameter graphs', async () => {
    await renderMotorDetail();

    expect(screen.getByText('Raw and parameter graphs are in the web app')).toBeOnTheScreen();
  });
});

describe('learning', () => {
  it('shows the stage and the time left', async () => {
    await renderMotorDetail({ state: 'predictive_learning' });

    expect(screen.getByTestId('learning-card')).toHaveTextContent(/Stage 2 of 3.*\d+\sdays.* left/);
  });

  it.each([
    ['finishing_soon_stopped', /^Waiting for the motor to run/],
    ['finishing_soon_silent', /^Waiting for the sensor to report/],
  ] as const)('says what the stage waits for in the state %s', async (state, expectedText) => {
    await renderMotorDetail({ state });

    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  });

  it('explains the stages in the About learning sheet', async () => {
    await renderMotorDetail({ state: 'quick_learning' });

    await pressButton('About learning');

    expect(await screen.findByTestId('sheet')).toHaveTextContent(/Alerts start around \d+ \w+/);
  });

  it('shows no countdown without a mounted sensor', async () => {
    await renderMotorDetail({ state: 'not_mounted' });

    expect(screen.queryByTestId('learning-card')).toBeNull();
  });
});

describe('navigation', () => {
  it('returns to Motors with one Back after a visit to the sensor and its motor', async () => {
    const { organisation } = await renderMotorDetail();
    await pressText(organisation.getSerial(MOTOR_NAME));
    await screen.findByText('WiFi signal');
    await pressButton(new RegExp(MOTOR_NAME));

    await pressButton('Back');

    expect(await screen.findByTestId('motor-row')).toBeOnTheScreen();
  });
});

describe('changes outside the screen', () => {
  it('says that a colleague has deleted the motor', async () => {
    const { organisation } = await renderSignedInApp({ motors: [{ name: MOTOR_NAME }] });
    await screen.findByText(MOTOR_NAME);
    await organisation.technicianApi.delete(`/motors/${organisation.getMotorId(MOTOR_NAME)}`);

    await pressText(MOTOR_NAME);

    expect(await screen.findByText('This motor was deleted')).toBeOnTheScreen();
  });

  it('closes an open dialog when a notification opens another motor', async () => {
    const { organisation, phone } = await renderSignedInApp({
      motors: [{ name: MOTOR_NAME }, { name: 'Mixer 3' }],
    });
    await pressText(MOTOR_NAME);
    await pressButton('Enter repair mode');
    await screen.findByTestId('dialog');
    const motorId = organisation.getMotorId('Mixer 3');

    act(() => phone.notifications.pressMessage({ id: 'scripted', motorId, alertId: null }));

    await screen.findByRole('heading', { name: 'Mixer 3' });
    expect(screen.queryByTestId('dialog')).not.toBeOnTheScreen();
  });

  it('shows what the list knows of a motor that is first opened offline', async () => {
    const { phone } = await renderSignedInApp({ motors: [{ name: MOTOR_NAME, state: 'warning' }] });
    await screen.findByText(MOTOR_NAME);
    await act(() => phone.connectivity.setOnline(false));

    await pressText(MOTOR_NAME);

    expect(await screen.findByText('Above its warning limit.')).toBeOnTheScreen();
  });
});
