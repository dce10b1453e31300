import { screen, waitFor } from '@testing-library/react-native';
import motorDetailText from '../../src/localization/en/motorDetail.json';
import { submitMotorUpdate } from '../builders/writes';
import { startFaultProxy } from '../support/faultProxy';
import { control, createPhone, openStore, signInOnPhone } from '../support/phone';
import {
  openTab,
  pressButton,
  pressText,
  renderApp,
  renderSignedInApp,
  restartApp,
  waitForStoredText,
} from '../support/renderApp';

const FAN_FIXTURE = {
  motors: [{ name: 'Tower fan 1', state: 'warning' as const, latestReading: { tempC: 61.4 } }],
};

async function restartOffline() {
  const { organisation, phone } = await renderSignedInApp(FAN_FIXTURE);
  await waitForStoredText(phone, 'latestReading');
  await waitForStoredText(phone, 'commissionStep');
  await waitForStoredText(phone, 'unacknowledgedCount');
  await phone.connectivity.setServerReachable(false);
  restartApp(phone);
  await screen.findByText(/^Last synced/);
  return { organisation, phone };
}

/** Opens the app offline, with a rename of the motor in its queue. */
async function renderWithQueuedRename() {
  const organisation = await control.createOrganisation(FAN_FIXTURE);
  const motorId = organisation.getMotorId('Tower fan 1');
  const phone = createPhone();
  await signInOnPhone(phone, organisation.user);
  const { store } = await openStore(phone);
  await store.dispatch(submitMotorUpdate(motorId, { name: 'Tower fan 9' }));
  await phone.connectivity.setOnline(false);
  renderApp(phone);
  return { organisation, phone, motorId };
}

describe('after a cold start with the server unreachable', () => {
  it('shows what the list knows of a motor that was never opened', async () => {
    await restartOffline();

    await pressText('Tower fan 1');

    expect(await screen.findByText(/61\.4/)).toBeVisible();
  });

  it('shows Sensors although it was never opened', async () => {
    const { organisation } = await restartOffline();

    await openTab('Sensors');

    expect(await screen.findByText(organisation.getSerial('Tower fan 1'))).toBeVisible();
  });

  it('shows Alerts although it was never opened', async () => {
    await restartOffline();

    await openTab('Alerts');

    expect(await screen.findByText(/limit/)).toBeVisible();
  });

  it('adds the date to a last sync that was not today', async () => {
    const { user } = await control.createOrganisation();
    const phone = createPhone();
    await signInOnPhone(phone, user);
    const lastSyncedAtMs = new Date(2025, 2, 14, 9, 30).getTime();
    await phone.storage.setItem('rotorvia:connectivity', JSON.stringify({ lastSyncedAtMs }));
    await phone.connectivity.setServerReachable(false);

    renderApp(phone);

    expect(await screen.findByText('Last synced 14 Mar, 09:30')).toBeVisible();
  });

  it('hides the bar when the server returns, with no event from the OS', async () => {
    const { phone } = await restartOffline();

    await phone.connectivity.setServerReachable(true);

    await waitFor(() => expect(screen.queryByText(/^Last synced/)).not.toBeOnTheScreen());
  });
});

describe('sync bar', () => {
  it('lists a waiting change in its sheet', async () => {
    await renderWithQueuedRename();

    await pressText('1 change waiting');

    expect(await screen.findByText('Edit motor')).toBeVisible();
  });

  it('says why a change was refused', async () => {
    const { organisation, phone, motorId } = await renderWithQueuedRename();
    await organisation.technicianApi.delete(`/motors/${motorId}`);
    await phone.connectivity.setOnline(true);

    await pressText('1 change not saved');

    expect(await screen.findByText(/^It no longer exists/)).toBeVisible();
  });

  it('drops a refused change once it is dismissed', async () => {
    const { organisation, phone, motorId } = await renderWithQueuedRename();
    await organisation.technicianApi.delete(`/motors/${motorId}`);
    await phone.connectivity.setOnline(true);
    await pressText('1 change not saved');

    await pressButton('Dismiss');

    await waitFor(() => expect(screen.queryByText('1 change not saved')).not.toBeOnTheScreen());
  });
});

describe('with the motor list failing and nothing cached', () => {
  it('shows the error on the motor that a notification opens', async () => {
    const organisation = await control.createOrganisation(FAN_FIXTURE);
    const proxy = await startFaultProxy(organisation.apiUrl);
    const phone = { ...createPhone(), apiUrl: proxy.url };
    const fault = { status: 500, body: { code: 'internal_error' } };
    proxy.setFaultChooser(({ route }) => (route === 'GET /motors' ? fault : undefined));
    await signInOnPhone(phone, organisation.user);
    const motorId = organisation.getMotorId('Tower fan 1');
    phone.notifications.pressMessage({ id: 'message', motorId, alertId: null });

    renderApp(phone);

    expect(await screen.findByText(motorDetailText.loadFailed)).toBeVisible();
  });
});

describe('error boundary', () => {
  it('recovers from a cache that a screen cannot render', async () => {
    const organisation = await control.createOrganisation(FAN_FIXTURE);
    const phone = createPhone();
    await signInOnPhone(phone, organisation.user);
    await phone.storage.setItem('rotorvia:motors', '{"items":[null],"_persist":{"version":1}}');
    jest.mocked(console.error).mockImplementation(() => undefined);
    renderApp(phone);

    await pressButton('Reload data from the server');

    expect(await screen.findByText('Tower fan 1')).toBeVisible();
  });
});
