import type { Page } from '@playwright/test';
import { MS_PER_HOUR } from '../../src/models/time';
import { buildSensor } from '../../test/builders/sensors';
import type { AppDriver } from '../support/AppDriver';
import { expect, test } from '../support/fixtures';

const SENSOR_COUNT = 5000;
const MAX_MOUNTED_ROW_COUNT = 80;
const SCROLL_COUNT = 8;

function getSerial(index: number): string {
  return `RV-24A-${String(index).padStart(5, '0')}`;
}

/** Answers the list request itself, because commissioning this many sensors takes minutes. */
async function openLargeSensorList(app: AppDriver, page: Page) {
  const json = Array.from({ length: SENSOR_COUNT }, (_, index) =>
    buildSensor({ id: getSerial(index) }),
  );
  await page.route('**/api/sensors', (route) => route.fulfill({ json }));
  await app.openSignedIn();
  await app.openTab('sensors');
  const rows = page.getByTestId('sensor-row');

  async function scrollToLastRow() {
    const lastRowLabel = await rows.last().getAttribute('aria-label');
    await rows.last().evaluate((row) => row.scrollIntoView());
    await expect(rows.last()).not.toHaveAttribute('aria-label', String(lastRowLabel));
  }

  return { rows, scrollToLastRow };
}

test('the list keeps fewer than 80 rows mounted while 5,000 sensors scroll', async ({
  app,
  page,
}) => {
  const { rows, scrollToLastRow } = await openLargeSensorList(app, page);
  const mountedRowCounts: number[] = [];

  for (let scrollIndex = 0; scrollIndex < SCROLL_COUNT; scrollIndex += 1) {
    await scrollToLastRow();
    mountedRowCounts.push(await rows.count());
  }

  expect(Math.max(...mountedRowCounts)).toBeLessThan(MAX_MOUNTED_ROW_COUNT);
});

test('a search in a scrolled list shows its first match', async ({ app, page, t }) => {
  const { scrollToLastRow } = await openLargeSensorList(app, page);
  await scrollToLastRow();

  await app.getField(t('sensors:search')).fill('24a 041');

  await expect(app.getRow(getSerial(4100))).toBeInViewport();
});

test('an old cache does not report a sensor as offline', async ({ app, page, t }) => {
  await page.clock.install();
  await app.openSignedIn({ motors: [{ name: 'Tower fan 1' }] });
  await app.openTab('sensors');
  const row = page.getByTestId('sensor-row');
  await expect(row).toContainText(t('sensors:wifi.online'));
  await app.setOnline(false);

  await page.clock.fastForward(3 * MS_PER_HOUR);

  await expect(row).toContainText(t('sensors:wifi.unknown'));
});
