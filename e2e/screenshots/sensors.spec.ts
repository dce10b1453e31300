import type { OrganisationFixture } from '../../dev/control/fixtureSchema';
import { MS_PER_DAY } from '../../src/models/time';
import { expect, test } from '../support/fixtures';

const SENSOR_LIST_URL = '**/api/sensors';
const COOLING = { location: 'Riverside', plant: 'Plant A', process: 'Cooling water' };
const LONG_NAME = 'Secondary clarifier return activated sludge pump, north bank';

const FIXTURE: OrganisationFixture = {
  motors: [
    { name: 'Tower fan 1', ...COOLING },
    { name: 'Vacuum blower', state: 'low_battery', ...COOLING, process: 'Packaging' },
    { name: LONG_NAME, state: 'silent', location: 'Harbour Road', plant: 'Water treatment' },
    { name: 'Make-up pump', state: 'not_mounted', ...COOLING },
    { name: 'Workshop lathe', state: 'quick_learning' },
  ],
  unpairedSensors: [{ step: 'motor' }, { step: 'wifi' }],
};

test('no sensors', async ({ app, t, captureScreen }) => {
  await app.openSignedIn();
  await app.openTab('sensors');
  await expect(app.getText(t('sensors:empty.paired.title'))).toBeVisible();
  await captureScreen('sensors-empty');

  await app.getText(`${t('sensors:tabs.unpaired')} (0)`).click();
  await captureScreen('sensors-unpaired-empty');
});

test('loading and failure', async ({ app, page, t, captureScreen }) => {
  // A request that is never answered keeps the skeleton on screen.
  await page.route(SENSOR_LIST_URL, () => undefined);
  await app.openSignedIn();
  await app.openTab('sensors');
  await captureScreen('sensors-loading');

  await page.route(SENSOR_LIST_URL, (route) => route.abort());
  await app.restart();
  await app.openTab('sensors');
  await expect(app.getText(t('sensors:loadFailed'))).toBeVisible();
  await captureScreen('sensors-error');
});

test('both tabs and a search', async ({ app, t, captureScreen }) => {
  await app.openSignedIn(FIXTURE);
  await app.openTab('sensors');
  await expect(app.getText(t('sensors:nextStep.mount'))).toBeVisible();
  await captureScreen('sensors-paired');

  await app.getText(`${t('sensors:tabs.unpaired')} (2)`).click();
  await captureScreen('sensors-unpaired');

  await app.getField(t('sensors:search')).fill('pump');
  await expect(app.getText(t('sensors:noResults.title'))).toBeVisible();
  await captureScreen('sensors-no-results');
});

test('a sensor and its dialogs', async ({ app, t, captureScreen }) => {
  const organisation = await app.openSignedIn(FIXTURE);
  await app.openTab('sensors');
  await app.getRow(organisation.getSerial('Tower fan 1')).click();
  await expect(app.getText(t('sensors:detail.signal'))).toBeVisible();
  await captureScreen('sensor');

  await app.getButton(t('sensors:remove.action')).click();
  await captureScreen('sensor-remove');
  await app.getButton(t('common:actions.cancel')).click();

  await app.setOnline(false);
  await app.getButton(t('sensors:unpair.action')).click();
  await captureScreen('sensor-unpair');
  await app.getButton(t('sensors:unpair.action')).last().click();
  await app.getText(t('sensors:notices.unfinished.title')).scrollIntoViewIfNeeded();
  await captureScreen('sensor-unpaired-pending');
});

test('sensors that need attention', async ({ app, t, captureScreen }) => {
  const organisation = await app.openSignedIn(FIXTURE);
  await app.openTab('sensors');
  await app.getRow(organisation.getSerial(LONG_NAME)).click();
  await captureScreen('sensor-offline');

  await app.getButton(t('common:actions.back')).click();
  await app.getRow(organisation.getSerial('Vacuum blower')).click();
  await captureScreen('sensor-battery-low');

  await app.getButton(t('common:actions.back')).click();
  await app.getText(`${t('sensors:tabs.unpaired')} (2)`).click();
  await app
    .getButton(t('sensors:openDetails', { serial: organisation.unpairedSerials[1] }))
    .click();
  await captureScreen('sensor-not-set-up');
});

test('a sensor in an old cache', async ({ app, page, t, captureScreen }) => {
  await page.clock.install();
  const organisation = await app.openSignedIn({ motors: [{ name: 'Tower fan 1', ...COOLING }] });
  await app.openTab('sensors');
  await app.getRow(organisation.getSerial('Tower fan 1')).click();
  await app.setOnline(false);
  await page.clock.fastForward(MS_PER_DAY);
  await expect(app.getText(t('sensors:notices.unknown.title'))).toBeVisible();
  await captureScreen('sensor-old-cache');
});

test('a sensor that a colleague removed', async ({ app, t, captureScreen }) => {
  const organisation = await app.openSignedIn({ motors: [{ name: 'Tower fan 1' }] });
  const serial = organisation.getSerial('Tower fan 1');
  await app.openTab('sensors');
  await app.getRow(serial).waitFor();
  await organisation.technicianApi.delete(`/sensors/${serial}`);
  await app.getRow(serial).click();
  await expect(app.getText(t('sensors:removed.title'))).toBeVisible();
  await captureScreen('sensor-removed');
});
