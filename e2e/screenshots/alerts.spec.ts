import type { OrganisationFixture } from '../../dev/control/fixtureSchema';
import { INTERNAL_ERROR_RESPONSE } from '../support/internalErrorResponse';
import { expect, test } from '../support/fixtures';

const ALERT_LIST_URL = /\/alerts(\?|$)/;

const FIXTURE: OrganisationFixture = {
  motors: [
    { name: 'Cooling pump 2', state: 'fault', baselineMmS: 2.5, acknowledgedHoursAgo: 20 },
    { name: 'Tower fan 1', state: 'warning' },
    { name: 'Vacuum blower', state: 'low_battery' },
    { name: 'Secondary crusher discharge conveyor, north gallery, drive 2', state: 'silent' },
  ],
};

test('alerts, online and offline', async ({ app, page, t, captureScreen }) => {
  await app.openSignedIn(FIXTURE);
  await app.openTab('alerts');
  await expect(app.getRow('Tower fan 1')).toBeVisible();
  await captureScreen('alerts');

  await app.setOnline(false);
  await app.getRow('Tower fan 1').click();
  await app.getButton(t('common:actions.back')).click();
  await expect(page.getByRole('img', { name: t('common:pending') })).toBeVisible();
  await captureScreen('alerts-offline-pending');
});

test('no alerts', async ({ app, t, captureScreen }) => {
  await app.openSignedIn();
  await app.openTab('alerts');
  await expect(app.getText(t('alerts:empty.title'))).toBeVisible();
  await captureScreen('alerts-empty');
});

test('alerts loading', async ({ app, page, t, captureScreen }) => {
  // A handler that does not answer leaves the request pending.
  await page.route(ALERT_LIST_URL, () => undefined);
  await app.openSignedIn();
  await app.openTab('alerts');
  await expect(page.getByRole('progressbar', { name: t('common:loading') })).toBeVisible();
  await captureScreen('alerts-loading');
});

test('alerts failing to load', async ({ app, page, t, captureScreen }) => {
  await page.route(ALERT_LIST_URL, (route) => route.fulfill(INTERNAL_ERROR_RESPONSE));
  await app.openSignedIn();
  await app.openTab('alerts');
  await expect(app.getText(t('alerts:loadFailed'))).toBeVisible();
  await captureScreen('alerts-error');
});
