import type { MotorFixture, MotorState } from '../../dev/control/fixtureSchema';
import { MS_PER_DAY } from '../../src/models/time';
import type { AppDriver } from '../support/AppDriver';
import { expect, test } from '../support/fixtures';

const MOTOR = {
  name: 'Tower fan 1',
  location: 'Riverside',
  plant: 'Plant A',
  process: 'Cooling water',
  ratedPowerKw: 55,
  ratedRpm: 1480,
  voltage: 400,
  bearingMaker: 'SKF',
  bearingModel: '6314-C3',
};
const LONGEST_NAME = 'Secondary dust extraction fan, north gallery, standby unit 2';
const ANY_MOTOR_URL = /\/api\/motors/;
const MOTOR_DETAIL_URL = '**/api/motors/*';

const STATES: MotorState[] = [
  'normal',
  'warning',
  'fault',
  'stopped',
  'silent',
  'mode_change',
  'repair',
  'no_reading',
  'quick_learning',
  'predictive_learning',
  'relearning',
  'finishing_soon_stopped',
  'not_mounted',
  'no_sensor',
];

async function openMotor(app: AppDriver, overrides: Partial<MotorFixture>) {
  const motor = { ...MOTOR, ...overrides };
  const organisation = await app.openSignedIn({ motors: [motor] });
  await app.getRow(motor.name).click();
  return organisation;
}

for (const state of STATES) {
  test(`motor detail: ${state}`, async ({ app, page, captureScreen }) => {
    const detailResponse = page.waitForResponse(MOTOR_DETAIL_URL);
    await openMotor(app, { state });
    await detailResponse;
    await captureScreen(`motor-detail-${state.replaceAll('_', '-')}`);
  });
}

test('motor detail: lower sections', async ({ app, page, t, captureScreen }) => {
  await openMotor(app, { state: 'fault' });
  await expect(page.getByTestId('recent-alerts')).toBeAttached();
  await page.getByTestId('learning-card').evaluate((card) => card.scrollIntoView());
  await captureScreen('motor-detail-actions');

  await app.getRow(t('motorDetail:nameplate.title')).click();
  await app.getRow(t('motorDetail:modes.title')).click();
  await captureScreen('motor-detail-panels');

  await app.getText(t('motorDetail:webApp.note')).scrollIntoViewIfNeeded();
  await captureScreen('motor-detail-end');
});

test('motor detail: longest name in imperial units', async ({ app, page, captureScreen }) => {
  const motor = { ...MOTOR, name: LONGEST_NAME, state: 'warning' } as const;
  await app.openSignedIn({ user: { units: 'imperial' }, motors: [motor] });
  await app.getRow(LONGEST_NAME).click();
  await expect(page.getByTestId('vibration-gauge')).toBeVisible();
  await captureScreen('motor-detail-longest-name');
});

test('motor detail: about learning', async ({ app, t, captureScreen }) => {
  await openMotor(app, { state: 'quick_learning' });
  await app.getButton(t('motorDetail:learning.about')).click();
  await captureScreen('motor-detail-about-learning');
});

test('motor detail: dialogs', async ({ app, t, captureScreen }) => {
  await openMotor(app, { state: 'warning' });
  await app.getButton(t('motorDetail:relearn.start')).click();
  await captureScreen('motor-detail-relearn-dialog');

  await app.getButton(t('common:actions.cancel')).click();
  await app.getButton(t('motorDetail:repair.enter')).click();
  await captureScreen('motor-detail-enter-repair-dialog');
});

test('motor detail: end of a repair', async ({ app, t, captureScreen }) => {
  await openMotor(app, { state: 'repair' });
  await app.getButton(t('motorDetail:repair.exit')).click();
  await captureScreen('motor-detail-exit-repair-dialog');

  await app.getButton(t('motorDetail:repair.exitConfirm')).click();
  await expect(app.getText(t('motorDetail:repair.resumeTitle'))).toBeVisible();
  await captureScreen('motor-detail-after-repair');
});

test('motor detail: loading', async ({ app, page, captureScreen }) => {
  await page.route(MOTOR_DETAIL_URL, () => undefined);
  await openMotor(app, { state: 'warning' });
  await captureScreen('motor-detail-loading');
});

/** Opens the motor from its alert, which works while the list of motors is not cached. */
async function openMotorFromAlert(app: AppDriver) {
  await app.openSignedIn({ motors: [{ ...MOTOR, state: 'warning' }] });
  await app.openTab('alerts');
  await app.getRow(MOTOR.name).click();
}

test('motor detail: skeleton', async ({ app, page, t, captureScreen }) => {
  await page.route(ANY_MOTOR_URL, () => undefined);
  await openMotorFromAlert(app);
  await expect(app.getText(t('motorDetail:title'))).toBeVisible();
  await captureScreen('motor-detail-skeleton');
});

test('motor detail: error', async ({ app, page, t, captureScreen }) => {
  await page.route(ANY_MOTOR_URL, (route) => route.abort());
  await openMotorFromAlert(app);
  await expect(app.getText(t('motorDetail:loadFailed'))).toBeVisible();
  await captureScreen('motor-detail-error');
});

test('motor detail: old cache', async ({ app, page, captureScreen }) => {
  await page.clock.install();
  await openMotor(app, { state: 'normal' });
  await expect(page.getByTestId('vibration-gauge')).toBeVisible();
  await app.setOnline(false);
  await page.clock.fastForward(MS_PER_DAY);
  await expect(page.getByTestId('overdue-sensor-banner')).toBeVisible();
  await captureScreen('motor-detail-old-cache');
});

test('motor detail: deleted by a colleague', async ({ app, t, captureScreen }) => {
  const organisation = await app.openSignedIn({ motors: [MOTOR] });
  await expect(app.getRow(MOTOR.name)).toBeVisible();
  await organisation.technicianApi.delete(`/motors/${organisation.getMotorId(MOTOR.name)}`);
  await app.getRow(MOTOR.name).click();
  await expect(app.getText(t('motorDetail:deleted.title'))).toBeVisible();
  await captureScreen('motor-detail-deleted');
});
