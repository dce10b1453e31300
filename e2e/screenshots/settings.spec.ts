import { expect, test } from '../support/fixtures';
import { INTERNAL_ERROR_RESPONSE } from '../support/internalErrorResponse';

test('settings with notifications on', async ({ app, page, t, captureScreen }) => {
  await app.openSignedIn(
    { user: { notificationPrefs: { predictiveLearning: false } } },
    { permissions: { notifications: 'granted' } },
  );
  await app.openTab('settings');
  const repairToggle = page.getByRole('switch', {
    name: t('settings:toggles.repairRelearn.title'),
  });
  await expect(repairToggle).toBeVisible();
  await captureScreen('settings');

  await repairToggle.scrollIntoViewIfNeeded();
  await captureScreen('settings-toggles');

  await app.getText(t('common:appName')).scrollIntoViewIfNeeded();
  await captureScreen('settings-end');
});

test('settings with notifications blocked', async ({ app, t, captureScreen }) => {
  await app.openSignedIn({}, { permissions: { notifications: 'blocked' } });
  await app.openTab('settings');
  await app.getButton(t('notifications:reminder.enable')).scrollIntoViewIfNeeded();
  await captureScreen('settings-reminder');
});

test('settings offline, and signing out with an unsent change', async ({
  app,
  page,
  t,
  captureScreen,
}) => {
  await app.openSignedIn({}, { permissions: { notifications: 'granted' } });
  await app.openTab('settings');
  await expect(page.getByRole('switch').first()).toBeVisible();
  await app.setOnline(false);
  await app.getText(t('settings:units.imperial')).click();
  await expect(app.getText(t('sync:bar.waiting', { count: 1 }))).toBeVisible();
  await captureScreen('settings-offline-pending');

  await app.getButton(t('settings:signOut.action')).click();
  await expect(app.getText(t('settings:signOut.title'))).toBeVisible();
  await captureScreen('settings-sign-out');
});

test('notification toggles failing to load', async ({ app, page, t, captureScreen }) => {
  await page.route('**/me/notification-prefs', (route) => route.fulfill(INTERNAL_ERROR_RESPONSE));
  await app.openSignedIn({}, { permissions: { notifications: 'granted' } });
  await app.openTab('settings');
  await app.getButton(t('common:actions.retry')).scrollIntoViewIfNeeded();
  await captureScreen('settings-error');
});
