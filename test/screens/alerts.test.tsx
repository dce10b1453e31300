import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import type { MotorFixture, OrganisationFixture } from '../../dev/control/fixtureSchema';
import type { AlertPage } from '../../src/stores/api/generatedApi';
import { control, createPhone, signInOnPhone } from '../support/phone';
import {
  openTab,
  pressButton,
  renderApp,
  renderSignedInApp,
  restartApp,
  waitForStoredText,
} from '../support/renderApp';

const WARNING_MOTOR: MotorFixture = { name: 'Tower fan 1', state: 'warning' };
const WARNING_ROW = /^Tower fan 1, Warning/;
const ALERT_PAGE_SIZE = 30;

async function openAlerts(fixture?: OrganisationFixture) {
  const app = await renderSignedInApp(fixture);
  await openTab('Alerts');
  return app;
}

/** Returns readings that raise `alertCount` faults, with a return to Normal after each. */
function buildFaultCycles(alertCount: number) {
  const startMs = Date.now();
  return Array.from({ length: alertCount }, (_, index) => [10 + index, 2, 2, 2])
    .flat()
    .map((vibRmsMmS, index) => ({ vibRmsMmS, takenAt: new Date(startMs + index).toISOString() }));
}

describe('Alerts', () => {
  it('explains an empty list', async () => {
    await openAlerts();

    expect(await screen.findByText('No alerts')).toBeOnTheScreen();
  });

  it('lists the newest alert first', async () => {
    await openAlerts({ motors: [{ name: 'Cooling pump 2', state: 'fault' }] });

    const [firstRow, secondRow] = await screen.findAllByRole('button', {
      name: /Not acknowledged$/,
    });

    expect(firstRow).toHaveTextContent(/Fault/);
    expect(secondRow).toHaveTextContent(/Warning/);
  });

  it('shows the value against its limit in the user’s units, under its day', async () => {
    await openAlerts({
      user: { units: 'imperial' },
      motors: [{ name: 'Mixer 3', latestReading: { vibRmsMmS: 25.4 } }],
    });

    expect(await screen.findByText(/^Fault · 1\.00 in\/s, limit 0\.2\d\d$/)).toBeOnTheScreen();
    expect(screen.getByRole('heading', { name: /Today|Yesterday/ })).toBeOnTheScreen();
  });

  it('describes a low battery in percent', async () => {
    await openAlerts({ motors: [{ name: 'Vacuum blower', state: 'low_battery' }] });

    expect(await screen.findByText(/^Warning · Battery \d+%, limit 15%$/)).toBeOnTheScreen();
  });

  it('describes a silent sensor by the duration of its silence', async () => {
    await openAlerts({ motors: [{ name: 'Vacuum blower', state: 'silent' }] });

    expect(await screen.findByText(/^Warning · No sensor report for \d+ /)).toBeOnTheScreen();
  });

  it('names the colleague who acknowledged an alert', async () => {
    const { organisation } = await openAlerts({
      motors: [{ ...WARNING_MOTOR, acknowledgedHoursAgo: 0 }],
    });

    expect(
      await screen.findByText(`Acknowledged by ${organisation.technician.email}`),
    ).toBeOnTheScreen();
  });

  it('counts the unacknowledged alerts in the header and on the tab', async () => {
    await openAlerts({ motors: [{ name: 'Cooling pump 2', state: 'fault' }] });

    expect(await screen.findByText('2 not acknowledged')).toBeOnTheScreen();
    expect(screen.getByTestId('tab-Alerts')).toHaveTextContent(/2/);
  });

  it('opens the motor of a tapped alert', async () => {
    await openAlerts({ motors: [WARNING_MOTOR] });

    await pressButton(WARNING_ROW);

    expect(await screen.findByRole('heading', { name: 'Tower fan 1' })).toBeOnTheScreen();
  });

  it('acknowledges a tapped alert on the server', async () => {
    const { organisation } = await openAlerts({ motors: [WARNING_MOTOR] });

    await pressButton(WARNING_ROW);

    await waitFor(async () => {
      const { data: page } = await organisation.api.get<AlertPage>('/alerts');
      expect(page.items).toMatchObject([{ acknowledgedBy: organisation.user.id }]);
    });
  });

  it('shows an acknowledgement made offline as pending', async () => {
    const { phone } = await openAlerts({ motors: [WARNING_MOTOR] });
    await screen.findByText('1 not acknowledged');
    await phone.connectivity.setOnline(false);

    await pressButton(WARNING_ROW);
    await pressButton('Back');

    expect(await screen.findByText('All acknowledged')).toBeOnTheScreen();
    expect(screen.getByRole('img', { name: 'Waiting to sync' })).toBeOnTheScreen();
  });

  it('opens from the cache after a restart without a connection', async () => {
    const { phone } = await openAlerts({ motors: [WARNING_MOTOR] });
    await waitForStoredText(phone, 'unacknowledgedCount');
    await phone.connectivity.setOnline(false);

    restartApp(phone);
    await openTab('Alerts');

    expect(await screen.findByRole('button', { name: WARNING_ROW })).toBeOnTheScreen();
    expect(await screen.findByText(/^Last synced/)).toBeOnTheScreen();
  });

  it('loads the alerts on Retry after a failure with nothing cached', async () => {
    const organisation = await control.createOrganisation({ motors: [WARNING_MOTOR] });
    const phone = createPhone();
    await signInOnPhone(phone, organisation.user);
    await phone.connectivity.setServerReachable(false);
    renderApp(phone);
    await openTab('Alerts');
    await screen.findByText("Couldn't load the alerts");
    const retryButton = screen.getByRole('button', { name: 'Retry' });

    await phone.connectivity.setServerReachable(true);
    fireEvent.press(retryButton);

    expect(await screen.findByRole('button', { name: WARNING_ROW })).toBeOnTheScreen();
  });

  it('loads the last page at the end of the list', async () => {
    const { organisation } = await renderSignedInApp({ motors: [{ name: 'Mixer 3' }] });
    await control.sendReport(organisation.getMotorId('Mixer 3'), {
      readings: buildFaultCycles(ALERT_PAGE_SIZE + 1),
    });
    await openTab('Alerts');
    await screen.findByRole('button', { name: 'Show older alerts' });

    await waitFor(() => {
      fireEvent(screen.getByTestId('alertList'), 'endReached');
      expect(screen.queryByRole('button', { name: 'Show older alerts' })).toBeNull();
    });
  });
});
