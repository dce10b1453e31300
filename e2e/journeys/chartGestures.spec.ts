import type { Page } from '@playwright/test';
import { buildWaveform } from '../../test/builders/signals';
import type { ChartDriver } from '../support/ChartDriver';
import { expect, test } from '../support/chartFixtures';

const NYQUIST_HZ = 4096;
const CAPTURE = {
  sampleRateHz: 2 * NYQUIST_HZ,
  rpm: 1500,
  waveform: buildWaveform({
    sampleRateHz: 2 * NYQUIST_HZ,
    tones: [
      { frequencyHz: 1024, amplitudeG: 0.1 },
      { frequencyHz: 2048, amplitudeG: 0.2 },
      { frequencyHz: 3072, amplitudeG: 0.4 },
    ],
  }),
};

/** Spreads two fingers around 37.5% of the width, which is 1,536 Hz. */
async function pinchOpen(charts: ChartDriver) {
  await charts.drag(
    [
      [0.35, 0.5],
      [0.4, 0.5],
    ],
    [
      [0.01, 0.5],
      [0.74, 0.5],
    ],
  );
  await expect.poll(async () => (await charts.getVisibleRange()).span).toBeLessThan(NYQUIST_HZ / 2);
}

async function getPlotTop(page: Page) {
  return (await page.getByTestId('chart-plot').boundingBox())?.y;
}

test.beforeEach(async ({ charts }) => {
  await charts.open({ capture: CAPTURE });
  await charts.openTab('spectrum');
});

test('a two-finger pinch zooms around the fingers', async ({ charts }) => {
  await pinchOpen(charts);

  const { min, span } = await charts.getVisibleRange();
  expect((1536 - min) / span).toBeCloseTo(0.375, 1);
});

test('a drag to the left pans to higher frequencies', async ({ charts }) => {
  await pinchOpen(charts);
  const before = await charts.getVisibleRange();

  await charts.drag([[0.8, 0.5]], [[0.3, 0.5]]);

  await expect
    .poll(async () => ((await charts.getVisibleRange()).min - before.min) / before.span)
    .toBeGreaterThan(0.4);
});

test('a double tap shows the whole axis again', async ({ charts, page }) => {
  await pinchOpen(charts);

  await page.getByTestId('chart-plot').dblclick();

  await expect.poll(() => charts.getVisibleRange()).toEqual({ min: 0, max: 4096, span: 4096 });
});

test('a held finger moves the cursor from peak to peak', async ({ charts, page }) => {
  const touch = await charts.touchDown([0.26, 0.5]);
  await expect(page.getByTestId('chart-detail')).toHaveText('1,024.0 Hz · 41.0× speed');

  await touch.moveTo([0.49, 0.5]);

  await expect(page.getByTestId('chart-detail')).toHaveText('2,048.0 Hz · 81.9× speed');
  await expect(page.getByTestId('chart-value')).toHaveText('0.200 g');
});

test('a tap selects the peak near it', async ({ charts, page }) => {
  const touch = await charts.touchDown([0.24, 0.8]);

  await touch.lift();

  await expect(page.getByTestId('chart-value')).toHaveText('0.100 g');
});

test('a vertical drag on the plot scrolls the screen', async ({ charts, page }) => {
  await charts.waitForPlot();
  const initialTop = Number(await getPlotTop(page));

  await charts.drag([[0.5, 0.9]], [[0.52, 0.1]]);

  await expect.poll(() => getPlotTop(page)).toBeLessThan(initialTop - 100);
  await expect(page.getByTestId('chart-value')).toHaveText('0.400 g');
});

test('the zoom survives a rotation of the phone', async ({ charts, page }) => {
  await pinchOpen(charts);
  const portraitRange = await charts.getVisibleRange();

  await page.setViewportSize({ width: 844, height: 390 });

  await expect(page.getByTestId('chart-detail')).not.toContainText('·');
  expect(await charts.getVisibleRange()).toEqual(portraitRange);
});
