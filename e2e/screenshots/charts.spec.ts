import { buildWaveform } from '../../test/builders/signals';
import { expect, test } from '../support/chartFixtures';

const LONGEST_NAME = 'Secondary dust extraction fan, north gallery, standby unit 2';
const CHART_DATA_URL = /\/(readings|timeline|captures)\b/;

test('charts: RMS trend', async ({ charts, captureScreen }) => {
  await charts.open({
    state: 'warning',
    historyDays: 40,
    gap: { startDaysAgo: 18, durationDays: 1 },
  });
  await charts.waitForPlot();
  await captureScreen('charts-trend');
});

test('charts: 90 days with a repair, in imperial units', async ({ charts, t, captureScreen }) => {
  const pastRepair = { startDaysAgo: 45, durationDays: 4 };
  await charts.open(
    { name: LONGEST_NAME, state: 'fault', historyDays: 90, pastRepair },
    { units: 'imperial' },
  );
  await charts.selectOption(t('charts:trend.days', { count: 90 }));
  await charts.waitForPlot();
  await captureScreen('charts-trend-repair');
});

test('charts: a motor that stops at night', async ({ charts, t, captureScreen }) => {
  await charts.open({ stopsAtNight: true });
  await charts.selectOption(t('charts:trend.days', { count: 7 }));
  await charts.waitForPlot();
  await captureScreen('charts-trend-stopped');
});

test('charts: operating modes', async ({ charts, page, t, captureScreen }) => {
  await charts.open({ state: 'two_speed', historyDays: 40 });
  await charts.waitForPlot();
  await captureScreen('charts-trend-modes');

  await charts.selectOption(t('charts:trend.days', { count: 7 }));
  await charts.waitForPlot();
  await captureScreen('charts-trend-modes-week');

  await page.getByRole('radio').nth(1).click();
  await captureScreen('charts-trend-one-mode');
});

test('charts: no readings, then one', async ({ charts, app, control, t, captureScreen }) => {
  const organisation = await charts.open({ name: 'Make-up pump', state: 'no_reading' });
  await expect(app.getText(t('charts:trend.empty.title', { days: 30 }))).toBeVisible();
  await captureScreen('charts-trend-empty');

  await charts.openTab('waveform');
  await expect(app.getText(t('charts:capture.empty.title'))).toBeVisible();
  await captureScreen('charts-no-captures');

  await control.sendReport(organisation.getMotorId('Make-up pump'));
  await charts.openTab('trend');
  await charts.waitForPlot();
  await captureScreen('charts-trend-one-reading');
});

test('charts: time waveform', async ({ charts, app, t, captureScreen }) => {
  await charts.open({ state: 'fault' });
  await charts.openTab('waveform');
  await charts.waitForPlot();
  await captureScreen('charts-waveform');

  await app.getButton(t('charts:controls.zoomIn')).click({ clickCount: 4 });
  await captureScreen('charts-waveform-samples');

  await app.getButton(t('charts:controls.reset')).click();
  await captureScreen('charts-waveform-whole');
});

test('charts: FFT', async ({ charts, page, t, captureScreen }) => {
  await charts.open({ state: 'fault' });
  await charts.openTab('spectrum');
  await charts.waitForPlot();
  await captureScreen('charts-fft');

  await charts.selectOption(t('charts:spectrum.decibel'));
  await captureScreen('charts-fft-decibels');

  await charts.selectOption(t('charts:spectrum.linear'));
  await charts.selectOption(t('charts:spectrum.velocity'));
  await page.getByTestId('overall-velocity').scrollIntoViewIfNeeded();
  await captureScreen('charts-fft-lists');

  await page.getByTestId('harmonics').getByRole('button').first().click();
  await captureScreen('charts-fft-harmonics');
});

test('charts: flat signal', async ({ charts, captureScreen }) => {
  const waveform = buildWaveform({ offsetG: 1, sampleCount: 4096 });
  await charts.open({ capture: { sampleRateHz: 12_800, rpm: 0, waveform } });
  await charts.openTab('waveform');
  await charts.waitForPlot();
  await captureScreen('charts-waveform-flat');

  await charts.openTab('spectrum');
  await captureScreen('charts-fft-flat');
});

test('charts: landscape', async ({ charts, page, captureScreen }) => {
  await charts.open({ state: 'fault', historyDays: 40 });
  const { width, height } = await page.evaluate(() => ({ width: innerWidth, height: innerHeight }));
  await page.setViewportSize({ width: height, height: width });
  for (const tabName of ['trend', 'waveform', 'spectrum'] as const) {
    await charts.openTab(tabName);
    await charts.waitForPlot();
    await captureScreen(`charts-landscape-${tabName}`);
  }
});

test('charts: deleted by a colleague', async ({ charts, app, t, captureScreen }) => {
  const organisation = await charts.open({ name: 'Make-up pump' });
  await charts.waitForPlot();
  await app.setOnline(false);
  await organisation.technicianApi.delete(`/motors/${organisation.getMotorId('Make-up pump')}`);
  await app.setOnline(true);
  await expect(app.getButton(t('motorDetail:deleted.action'))).toBeVisible();
  await captureScreen('charts-motor-deleted');
});

test('charts: loading', async ({ charts, page, captureScreen }) => {
  await page.route(CHART_DATA_URL, () => undefined);
  await charts.open();
  await captureScreen('charts-loading');
});

test('charts: offline', async ({ charts, app, t, captureScreen }) => {
  await charts.open({ state: 'warning', historyDays: 40 });
  await charts.waitForPlot();
  await app.setOnline(false);
  await charts.selectOption(t('charts:trend.days', { count: 90 }));
  await expect(app.getText(t('charts:loadFailed'))).toBeVisible();
  await captureScreen('charts-error');

  await charts.selectOption(t('charts:trend.days', { count: 30 }));
  await charts.waitForPlot();
  await captureScreen('charts-offline');
});
