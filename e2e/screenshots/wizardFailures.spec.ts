import { FACILITY_NETWORKS } from '../../dev/simulator/facilityNetworks';
import type { WifiJoinResult } from '../../src/services/interfaces/wifi';
import { expect } from '../support/fixtures';
import { test } from '../support/wizardFixtures';

const { ssid } = FACILITY_NETWORKS.plant;
const PAST_CONTACT_TIMEOUT_SECONDS = 30;
const PAST_REPORT_TIMEOUT_SECONDS = 100;

const JOIN_FAILURES = [
  ['location_permission_missing', 'location_permission_denied'],
  ['location_services_off', 'location_services_off'],
  ['wifi_off', 'wifi_off'],
  ['refused', 'join_refused'],
  ['not_found', 'sensor_asleep'],
  ['failed', 'join_failed'],
] as const;

const TIMEOUT_CAUSES = [
  ['wrong_password', 'wrong_password'],
  ['network_not_found', 'network_not_found'],
  ['no_ip_address', 'no_ip_address'],
  ['server_unreachable', 'server_unreachable'],
  ['slow', 'unknown'],
] as const;

function getScreenName(failureKind: string): string {
  return `wizard-failure-${failureKind.replaceAll('_', '-')}`;
}

test('failures of the phone', async ({ app, wizard, t, captureScreen }) => {
  async function captureFailure(kind: string) {
    await wizard.expectHeading(t(`wizard:wifi.failures.${kind}.title`));
    await captureScreen(getScreenName(kind));
  }
  const retry = () => app.getButton(t('common:actions.retry')).click();

  await wizard.openScan({}, { platform: 'android', permissions: { location: 'blocked' } });
  await wizard.scanNewSensor();
  await wizard.joinSensor();
  await captureFailure('location_permission_blocked');

  await app.scriptPhone((phone) => phone.permissions.setStatus('location', 'granted'));
  await app.setOnline(false);
  await retry();
  await captureFailure('no_internet');

  await app.setOnline(true);
  for (const [joinResult, kind] of JOIN_FAILURES) {
    await app.scriptPhone(
      (phone, result: Exclude<WifiJoinResult, 'joined'>) => phone.wifi.setJoinResult(result),
      joinResult,
    );
    await retry();
    await captureFailure(kind);
  }

  await app.getButton(t('wizard:wifi.manual.start')).click();
  await wizard.expectHeading(t('wizard:wifi.manual.title'));
  await captureScreen('wizard-wifi-manual-join');

  await app.getButton(t('wizard:wifi.manual.confirm')).click();
  await wizard.skipSecondsAt(t('wizard:wifi.joining.contacting'), PAST_CONTACT_TIMEOUT_SECONDS);
  await captureFailure('manual_join_unanswered');
});

for (const [platform, kind] of [
  ['ios', 'local_network_blocked'],
  ['android', 'sensor_not_answering'],
] as const) {
  test(`no answer on ${platform}`, async ({ wizard, t, captureScreen }) => {
    await wizard.openScan({}, { platform });
    await wizard.scanNewSensor('not_answering');
    await wizard.joinSensor();
    await wizard.expectActiveItem(t('wizard:wifi.joining.contacting'));
    await captureScreen('wizard-wifi-joining');

    await wizard.skipSecondsAt(t('wizard:wifi.joining.contacting'), PAST_CONTACT_TIMEOUT_SECONDS);
    await wizard.expectHeading(t(`wizard:wifi.failures.${kind}.title`));
    await captureScreen(getScreenName(kind));
  });
}

test('wrong sensor', async ({ wizard, t, captureScreen }) => {
  await wizard.openScan();
  await wizard.scanNewSensor('wrong_sensor');
  await wizard.joinSensor();
  await wizard.expectHeading(t('wizard:wifi.failures.wrong_sensor.title'));
  await captureScreen(getScreenName('wrong_sensor'));
});

test('removed sensor', async ({ wizard, t, captureScreen }) => {
  const organisation = await wizard.openScan();
  const serial = await wizard.scanNewSensor('slow');
  await wizard.sendNetwork();
  await organisation.technicianApi.delete(`/sensors/${serial}`);
  await wizard.expectHeading(t('wizard:resume.missingTitle'));
  await captureScreen(getScreenName('sensor_removed'));
});

test('countdown', async ({ app, wizard, t, captureScreen }) => {
  await wizard.openScan();
  await wizard.scanNewSensor('slow');
  await wizard.sendNetwork();
  await wizard.skipSecondsAt(t('wizard:wifi.connecting.waiting'), 20);
  await expect(app.getText(/^6\d$/)).toBeVisible();
  await captureScreen('wizard-wifi-countdown');

  await app.setOnline(false);
  await wizard.skipSecondsAt(t('wizard:wifi.connecting.reconnecting'), 20);
  await expect(app.getText(t('wizard:wifi.connecting.internetLate.title'))).toBeVisible();
  await captureScreen('wizard-wifi-waiting-for-internet');
});

for (const [failure, cause] of TIMEOUT_CAUSES) {
  test(`timeout with ${cause}`, async ({ app, wizard, t, captureScreen }) => {
    await wizard.openScan();
    await wizard.scanNewSensor(failure);
    await wizard.sendNetwork();
    await wizard.skipSecondsAt(t('wizard:wifi.connecting.waiting'), PAST_REPORT_TIMEOUT_SECONDS);
    await expect(
      app.getText(t(`wizard:wifi.timeout.causes.${cause}.title`, { ssid })),
    ).toBeVisible();
    await captureScreen(getScreenName(`timeout_${cause}`));
  });
}

test('error responses', async ({ app, page, wizard, t, captureScreen }) => {
  const retry = () => app.getButton(t('common:actions.retry')).click();
  await wizard.openScan();
  await wizard.scanNewSensor();

  const serverError = { status: 500, json: { code: 'internal_error', message: '' } };
  await page.route('**/sensors/*/provision', (route) => route.fulfill(serverError), { times: 1 });
  await wizard.joinSensor();
  await wizard.expectHeading(t('wizard:wifi.failures.server_error.title'));
  await captureScreen(getScreenName('server_error'));

  await page.route('**/sensor/networks', (route) => route.fulfill({ json: [] }), { times: 1 });
  await retry();
  await expect(app.getText(t('wizard:wifi.choose.noNetworks'))).toBeVisible();
  await captureScreen('wizard-wifi-no-networks');

  await page.route('**/sensor/provision', (route) => route.fulfill({ status: 400 }));
  await app.getButton(t('wizard:wifi.choose.searchAgain')).click();
  await wizard.selectOption(FACILITY_NETWORKS.open.ssid);
  await app.getButton(t('wizard:wifi.connect')).click();
  await wizard.expectHeading(t('wizard:wifi.failures.credentials_rejected.title'));
  await captureScreen(getScreenName('credentials_rejected'));
});

test('remembered network out of range', async ({ app, page, wizard, t, captureScreen }) => {
  const otherNetworks = [1, 2, 3, 4, 5, 6].map((hallNumber) => ({
    ssid: `Hall-${hallNumber}`,
    rssiDbm: -45 - 7 * hallNumber,
    secured: true,
  }));
  await page.route('**/sensor/networks', (route) => route.fulfill({ json: otherNetworks }));
  await wizard.openScan();
  await app.scriptPhone(
    (phone, secret: string) => phone.keychain.setSecret('facilityNetwork', secret),
    JSON.stringify(FACILITY_NETWORKS.plant),
  );
  await wizard.scanNewSensor();
  await app.getButton(t('wizard:wifi.connect')).click();
  await expect(app.getText(t('wizard:wifi.choose.outOfRange', { ssid }))).toBeVisible();
  await captureScreen('wizard-wifi-out-of-range');
});

test('timeout while the sensor is asked why', async ({ app, page, wizard, t, captureScreen }) => {
  await wizard.openScan();
  await wizard.scanNewSensor('wrong_password');
  await wizard.sendNetwork();
  await wizard.expectActiveItem(t('wizard:wifi.connecting.waiting'));
  await page.route('**/sensor/status', (route) => route.abort());
  await wizard.skipSecondsAt(t('wizard:wifi.connecting.waiting'), PAST_REPORT_TIMEOUT_SECONDS);
  await expect(app.getText(t('wizard:wifi.timeout.causes.checking.title'))).toBeVisible();
  await captureScreen(getScreenName('timeout_checking'));
});
