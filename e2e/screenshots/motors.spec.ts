import type { MotorFixture } from '../../dev/control/fixtureSchema';
import { expect, test } from '../support/fixtures';

const COOLING = { location: 'Riverside', plant: 'Plant A', process: 'Cooling water' };
const PACKAGING = { location: 'Riverside', plant: 'Plant A', process: 'Packaging' };
const CRUSHING = { location: 'Hillside quarry', plant: 'Crushing' };

const MOTORS: MotorFixture[] = [
  { ...COOLING, name: 'Cooling pump 1', batteryPct: 91 },
  { ...COOLING, name: 'Cooling pump 2', state: 'fault', batteryPct: 78 },
  { ...COOLING, name: 'Tower fan 1', state: 'warning', batteryPct: 64 },
  { ...COOLING, name: 'Make-up pump', state: 'quick_learning' },
  { ...PACKAGING, name: 'Conveyor drive 4', state: 'repair', batteryPct: 52 },
  { ...PACKAGING, name: 'Vacuum blower', state: 'low_battery' },
  { ...PACKAGING, name: 'Palletiser hoist', state: 'silent' },
  { ...CRUSHING, name: 'Jaw crusher', state: 'mode_change' },
  { ...CRUSHING, name: 'Screen deck drive', state: 'stopped' },
  { ...CRUSHING, name: 'Secondary dust extraction fan, north gallery, standby unit 2' },
  { name: 'Spare pump', state: 'no_sensor' },
  { name: 'Workshop compressor', state: 'not_mounted' },
];
const MOTOR_LIST_URL = '**/api/motors';

test('motors: list', async ({ app, page, captureScreen }) => {
  await app.openSignedIn({ motors: MOTORS });
  await expect(app.getRow('Cooling pump 2')).toBeVisible();
  await captureScreen('motors-list');

  await app.getRow('Palletiser hoist').evaluate((row) => row.scrollIntoView());
  await captureScreen('motors-list-middle');

  await page.getByTestId('motor-list').evaluate((list) => list.scrollBy(0, list.scrollHeight));
  await app.getRow('Spare pump').scrollIntoViewIfNeeded();
  await captureScreen('motors-list-end');
});

test('motors: collapsed and filtered', async ({ app, page, t, captureScreen }) => {
  await app.openSignedIn({ motors: MOTORS });
  await app.getButton(t('motors:collapseAll')).click();
  await captureScreen('motors-collapsed');

  await page.getByTestId('condition-filter-warning').click();
  await expect(app.getRow('Tower fan 1')).toBeVisible();
  await captureScreen('motors-filtered');

  await app.getField(t('motors:search')).fill('pump');
  await expect(app.getText(t('motors:noResults.title'))).toBeVisible();
  await captureScreen('motors-no-results');
});

test('motors: 2,000 motors', async ({ app, captureScreen }) => {
  await app.openSignedIn({ motors: MOTORS, bulkMotorCount: 2000 });
  await expect(app.getRow('Cooling pump 2')).toBeVisible();
  await captureScreen('motors-plant-scale');
});

test('motors: empty and add', async ({ app, t, captureScreen }) => {
  await app.openSignedIn();
  await expect(app.getText(t('motors:empty.title'))).toBeVisible();
  await captureScreen('motors-empty');

  await app.getButton(t('motors:add.label')).click();
  await expect(app.getRow(t('motors:add.motor'))).toBeVisible();
  await captureScreen('motors-add');
});

test('motors: offline with a pending change', async ({ app, page, t, captureScreen }) => {
  await app.openSignedIn({ motors: MOTORS });
  await app.getRow('Tower fan 1').click();
  await expect(page.getByTestId('vibration-gauge')).toBeVisible();
  await app.setOnline(false);
  await app.getButton(t('motorDetail:repair.enter')).click();
  await app.getButton(t('motorDetail:repair.enterConfirm')).click();
  await expect(page.getByTestId('repair-banner')).toBeInViewport({ ratio: 1 });
  await captureScreen('motor-detail-offline-pending');

  await app.getButton(t('common:actions.back')).click();
  await expect(app.getRow(t('common:pending'))).toBeVisible();
  await captureScreen('motors-offline-pending');
});

test('motors: loading', async ({ app, page, captureScreen }) => {
  await page.route(MOTOR_LIST_URL, () => undefined);
  await app.openSignedIn();
  await expect(page.getByRole('progressbar').first()).toBeVisible();
  await captureScreen('motors-loading');
});

test('motors: error', async ({ app, page, t, captureScreen }) => {
  await page.route(MOTOR_LIST_URL, (route) => route.abort());
  await app.openSignedIn();
  await expect(app.getText(t('motors:loadFailed'))).toBeVisible();
  await captureScreen('motors-error');
});
