import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import type { MotorFixture, OrganisationFixture } from '../../dev/control/fixtureSchema';
import {
  getDrawnElements,
  getDrawnLabels,
  layOutChart,
  MOTOR_NAME,
  navigateToCharts,
  openCharts,
  selectOption,
  TONE_CAPTURE,
} from '../support/charts';
import { control } from '../support/phone';
import {
  pressButton,
  renderSignedInApp,
  restartApp,
  waitForStoredText,
} from '../support/renderApp';

async function openTrend(motor: Partial<MotorFixture>, user?: OrganisationFixture['user']) {
  const app = await openCharts(motor, user);
  await layOutChart();
  return app;
}

describe('RMS trend', () => {
  it("reads out the latest value in the user's units", async () => {
    await openTrend({ latestReading: { vibRmsMmS: 25.4 } }, { units: 'imperial' });

    expect(screen.getByTestId('chart-value')).toHaveTextContent('1.00 in/s');
  });

  it('labels the baseline and both limits', async () => {
    await openTrend({ baselineMmS: 2.2 });

    expect(getDrawnLabels('limit-label')).toEqual([
      expect.stringMatching(/^Fault 5\.\d\d$/),
      expect.stringMatching(/^Warning 3\.\d\d$/),
      expect.stringMatching(/^Baseline 2\.\d\d$/),
    ]);
  });

  it('leaves stopped readings out of the lowest value', async () => {
    await openTrend({ baselineMmS: 4.5, stopsAtNight: true });

    expect(screen.getByTestId('chart-statistics')).toHaveTextContent(/^Lowest[34]\.\d\d/);
  });

  it('breaks the line where the sensor was silent', async () => {
    await openTrend({ gap: { startDaysAgo: 3, durationDays: 1 } });

    expect(getDrawnElements('chart-trace')[0].props.d.match(/M/g)).toHaveLength(2);
  });

  it('marks a fault alert', async () => {
    await openTrend({ state: 'fault' });

    expect(getDrawnElements('faultAlert-marker')).toHaveLength(1);
  });

  it('marks a repair', async () => {
    await openTrend({ state: 'repair' });

    expect(getDrawnElements('repair-marker')).toHaveLength(1);
  });

  it('offers each operating mode of a two-speed motor', async () => {
    await openTrend({ state: 'two_speed' });

    expect(screen.getAllByRole('radio', { name: /rpm/ })).toHaveLength(2);
  });

  it("shows a selected mode's own limits", async () => {
    await openTrend({ state: 'two_speed', baselineMmS: 2.2 });

    fireEvent.press(screen.getAllByRole('radio', { name: /rpm/ })[0]);

    expect(getDrawnLabels('limit-label')).toContainEqual(expect.stringMatching(/^Baseline 1\./));
  });

  it('loads the period that the user selects', async () => {
    await openTrend({});

    await selectOption('7 days');
    await layOutChart();

    expect(screen.getByTestId('chart-plot')).toHaveAccessibleName(/^RMS trend with 168 readings/);
  });

  it('lets a screen reader move the cursor', async () => {
    await openTrend({ latestReading: { vibRmsMmS: 25.4 } });

    fireEvent(screen.getByRole('adjustable'), 'accessibilityAction', {
      nativeEvent: { actionName: 'decrement' },
    });

    expect(screen.getByRole('adjustable', { name: 'Selected' })).toHaveAccessibilityValue({
      text: /^2\.\d\d mm\/s/,
    });
  });
});

describe('RMS trend states', () => {
  it('offers a longer period when this one has no readings', async () => {
    await openCharts({ state: 'no_reading' });

    await pressButton('Show 90 days');

    expect(await screen.findByText('No readings in the last 90 days')).toBeOnTheScreen();
  });

  it('explains a single reading', async () => {
    const { organisation } = await renderSignedInApp({
      motors: [{ name: MOTOR_NAME, state: 'no_reading' }],
    });
    await control.sendReport(organisation.getMotorId(MOTOR_NAME));

    await navigateToCharts();

    expect(await screen.findByText(/^Only one reading so far/)).toBeOnTheScreen();
  });

  it('explains why a motor that never ran has no statistics', async () => {
    const { organisation } = await renderSignedInApp({
      motors: [{ name: MOTOR_NAME, state: 'no_reading' }],
    });
    await control.sendReport(organisation.getMotorId(MOTOR_NAME), { readings: [{ rpm: 0 }] });
    await control.sendReport(organisation.getMotorId(MOTOR_NAME), { readings: [{ rpm: 0 }] });

    await navigateToCharts();

    expect(await screen.findByText(/^The motor was stopped at every reading/)).toBeOnTheScreen();
  });

  it('explains why a new motor has no limits', async () => {
    await openCharts({ state: 'finishing_soon_stopped' });

    expect(await screen.findByText(/^The baseline and its limits appear/)).toBeOnTheScreen();
  });

  it('says so when a colleague has deleted the motor', async () => {
    const { organisation, phone } = await openTrend({});
    await phone.connectivity.setOnline(false);
    await organisation.technicianApi.delete(`/motors/${organisation.getMotorId(MOTOR_NAME)}`);

    await phone.connectivity.setOnline(true);

    expect(await screen.findByRole('button', { name: 'Back to Motors' })).toBeOnTheScreen();
  });

  it('offers Retry for a period that is not cached while the server is unreachable', async () => {
    const { phone } = await openTrend({});
    await phone.connectivity.setServerReachable(false);

    await selectOption('90 days');

    expect(await screen.findByText("Couldn't load the chart")).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Retry' })).toBeOnTheScreen();
  });
});

describe('after a cold start with no network', () => {
  async function reopenOffline() {
    const { phone } = await openTrend({
      capture: TONE_CAPTURE,
      latestReading: { vibRmsMmS: 2.47 },
    });
    await waitForStoredText(phone, 'repairPeriods');
    await waitForStoredText(phone, 'fftAmp');
    await waitFor(async () =>
      expect(await phone.storage.getItem('rotorvia:readings')).toContain('/30"'),
    );
    await phone.connectivity.setOnline(false);
    restartApp(phone);
    await navigateToCharts();
  }

  it('shows the cached trend', async () => {
    await reopenOffline();

    expect(await screen.findByTestId('chart-value')).toHaveTextContent('2.47 mm/s');
  });

  it('shows 7 days from the cached 30', async () => {
    await reopenOffline();

    await selectOption('7 days');

    expect(await screen.findByTestId('chart-value')).toHaveTextContent('2.47 mm/s');
  });

  it('does not present the cached 30 days as 90', async () => {
    await reopenOffline();

    await selectOption('90 days');

    expect(await screen.findByText("Couldn't load the chart")).toBeOnTheScreen();
  });

  it('shows the FFT although its tab was never opened', async () => {
    await reopenOffline();

    await selectOption('FFT');

    expect(await screen.findByTestId('chart-value')).toHaveTextContent('0.400 g');
  });
});
