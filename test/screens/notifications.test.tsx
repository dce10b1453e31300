import { act, screen, waitFor } from '@testing-library/react-native';
import type { OrganisationFixture } from '../../dev/control/fixtureSchema';
import { createFakeBackgroundFetch } from '../../dev/fakes/fakeBackgroundFetch';
import { SCREEN_POLL_INTERVAL_MS } from '../../src/config/network';
import type { AlertPage } from '../../src/stores/api/generatedApi';
import { fakeAppState, renderSubscribedApp, waitForNotification } from '../support/notifications';
import { control, createPhone, signInOnPhone } from '../support/phone';
import {
  openTab,
  pressButton,
  pressText,
  readStorage,
  renderApp,
  waitForStoredText,
} from '../support/renderApp';

const MOTOR_NAME = 'Tower fan 1';

async function renderAppWithMotor(user?: OrganisationFixture['user']) {
  const app = await renderSubscribedApp({ user, motors: [{ name: MOTOR_NAME }] });
  const raiseWarning = () =>
    control.runMotorAction(app.organisation.getMotorId(MOTOR_NAME), 'degrade');
  return { ...app, raiseWarning };
}

describe('push delivery', () => {
  it('displays a warning in the user’s language and units', async () => {
    const { phone, raiseWarning } = await renderAppWithMotor({ language: 'es', units: 'imperial' });

    await raiseWarning();

    expect(await waitForNotification(phone, 'warning')).toMatchObject({
      title: `Aviso: ${MOTOR_NAME}`,
      body: expect.stringContaining('in/s'),
    });
  });

  it('refreshes the open screen when a message arrives', async () => {
    const { organisation, phone } = await renderAppWithMotor({
      notificationPrefs: { alerts: false },
    });
    await openTab('Alerts');
    await screen.findByText('No alerts');
    const motorId = organisation.getMotorId(MOTOR_NAME);
    await control.runMotorAction(motorId, 'degrade');

    await phone.pushGateway.emitMessage({
      id: 'scripted',
      kind: 'warning',
      motorId,
      alertId: null,
      title: 'Warning',
      body: '',
      createdAt: new Date().toISOString(),
    });

    // The timeout is shorter than the polling interval, which would refresh the screen too.
    expect(
      await screen.findByText('1 not acknowledged', {}, { timeout: SCREEN_POLL_INTERVAL_MS / 2 }),
    ).toBeOnTheScreen();
  });

  it('delivers a message that was missed offline after reconnecting', async () => {
    const { phone, raiseWarning } = await renderAppWithMotor();
    await phone.connectivity.setOnline(false);
    await screen.findByText(/^Last synced|^Offline/);
    await raiseWarning();

    await phone.connectivity.setOnline(true);

    expect(await waitForNotification(phone, 'warning')).toMatchObject({
      title: `Warning: ${MOTOR_NAME}`,
    });
  });

  it('collects a message once by background fetch', async () => {
    const setAppState = fakeAppState();
    const { phone, raiseWarning } = await renderAppWithMotor();
    const displaySpy = jest.spyOn(phone.notifications, 'displayMessage');
    setAppState('background');
    await raiseWarning();
    expect(displaySpy).not.toHaveBeenCalled();

    await phone.backgroundFetch.runTask();
    await phone.backgroundFetch.runTask();

    expect(displaySpy.mock.calls).toEqual([[expect.objectContaining({ kind: 'warning' })]]);
  });

  it('collects a message by background fetch before the storage has been read', async () => {
    const { phone, raiseWarning } = await renderAppWithMotor();
    screen.unmount();
    await raiseWarning();
    const backgroundFetch = createFakeBackgroundFetch();
    jest.spyOn(phone.storage, 'getItem').mockReturnValue(new Promise(() => undefined));
    renderApp({ ...phone, backgroundFetch });

    await backgroundFetch.runTask();

    expect(phone.notifications.getDisplayedMessages()).toMatchObject([{ kind: 'warning' }]);
  });

  it('retries the registration after the keychain was locked', async () => {
    const organisation = await control.createOrganisation();
    const phone = createPhone();
    jest.spyOn(phone.pushGateway, 'register').mockResolvedValueOnce(null);
    const subscribeSpy = jest.spyOn(phone.pushGateway, 'onMessage');
    await signInOnPhone(phone, organisation.user);

    renderApp(phone);

    await waitFor(() => expect(subscribeSpy).toHaveBeenCalledTimes(1));
  });

  it('keeps the push token out of the phone’s unencrypted storage', async () => {
    const { phone } = await renderAppWithMotor();
    await openTab('Settings');
    await pressText('Warnings/Faults');
    await waitForStoredText(phone, 'repairRelearn');

    expect(await readStorage(phone)).not.toContain(await phone.pushGateway.register());
  });

  it('renames the channels after a change of language', async () => {
    const { phone } = await renderAppWithMotor();
    await openTab('Settings');

    await pressText('Français');

    await waitFor(() => expect(phone.notifications.getChannelNames()?.fault).toBe('Défauts'));
  });

  it('clears the displayed notifications on sign-out', async () => {
    const { phone, raiseWarning } = await renderAppWithMotor();
    await raiseWarning();
    await waitForNotification(phone, 'warning');
    await openTab('Settings');

    await pressButton('Sign out');

    await waitFor(() => expect(phone.notifications.getDisplayedMessages()).toEqual([]));
  });
});

describe('a tap on a notification', () => {
  it('opens the motor and acknowledges the alert', async () => {
    const { phone, raiseWarning } = await renderAppWithMotor();
    await raiseWarning();
    const message = await waitForNotification(phone, 'warning');

    act(() => phone.notifications.pressMessage(message));

    expect(await screen.findByRole('heading', { name: MOTOR_NAME })).toBeOnTheScreen();
    expect(await screen.findByText('Acknowledged by you')).toBeOnTheScreen();
  });

  it('does the same from a cold start', async () => {
    const { organisation, phone, raiseWarning } = await renderAppWithMotor();
    await raiseWarning();
    const message = await waitForNotification(phone, 'warning');
    screen.unmount();

    phone.notifications.pressMessage(message);
    renderApp(phone);

    expect(await screen.findByRole('heading', { name: MOTOR_NAME })).toBeOnTheScreen();
    await waitFor(async () => {
      const { data: page } = await organisation.api.get<AlertPage>('/alerts');
      expect(page.items).toMatchObject([
        { id: message.alertId, acknowledgedBy: organisation.user.id },
      ]);
    });
  });

  it('closes a dialog that was opened for another motor', async () => {
    const { organisation, phone } = await renderSubscribedApp({
      motors: [{ name: MOTOR_NAME }, { name: 'Pump' }],
    });
    await pressText(MOTOR_NAME);
    await pressButton('Enter repair mode');
    await screen.findByTestId('dialog');
    const motorId = organisation.getMotorId('Pump');

    act(() => phone.notifications.pressMessage({ id: 'message', motorId, alertId: null }));

    expect(await screen.findByRole('heading', { name: 'Pump' })).toBeOnTheScreen();
    expect(screen.queryByTestId('dialog')).not.toBeOnTheScreen();
  });

  it('opens the motor of a message that has no alert', async () => {
    const { organisation, phone } = await renderAppWithMotor();
    await organisation.technicianApi.post(`/motors/${organisation.getMotorId(MOTOR_NAME)}/repair`, {
      enabled: true,
    });
    const message = await waitForNotification(phone, 'repair');

    act(() => phone.notifications.pressMessage(message));

    expect(await screen.findByRole('heading', { name: MOTOR_NAME })).toBeOnTheScreen();
  });
});
