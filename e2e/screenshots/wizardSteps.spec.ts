import { FACILITY_NETWORKS } from '../../dev/simulator/facilityNetworks';
import { expect } from '../support/fixtures';
import { test } from '../support/wizardFixtures';

const COOLING_WATER = { location: 'Riverside', plant: 'Plant A', process: 'Cooling water' };
const LONG_NAME = 'Secondary clarifier return activated sludge pump, north bank';

test('scan without a camera', async ({ app, wizard, t, captureScreen }) => {
  await wizard.openScan({}, { permissions: { camera: 'denied' } });
  await wizard.expectHeading(t('wizard:scan.camera.notAsked.title'));
  await captureScreen('wizard-scan-not-asked');

  await app.scriptPhone((phone) => phone.permissions.setPromptAnswer('camera', 'blocked'));
  await app.getButton(t('wizard:scan.camera.allow')).click();
  await wizard.expectHeading(t('wizard:scan.camera.refused.title'));
  await captureScreen('wizard-scan-refused');

  await app.getButton(t('common:actions.close')).click();
  await app.scriptPhone((phone) => {
    phone.permissions.setStatus('camera', 'granted');
    phone.camera.setAvailable(false);
  });
  await app.getButton(t('common:commissionSensor')).first().click();
  await wizard.expectHeading(t('wizard:scan.camera.unavailable.title'));
  await app.getField(t('wizard:scan.serialLabel')).fill('rv#24a');
  await app.getButton(t('common:actions.continue')).click();
  await expect(app.getText(t('wizard:scan.serialErrors.invalidCharacters'))).toBeVisible();
  await captureScreen('wizard-scan-no-camera');
});

test('scan outcomes', async ({ app, wizard, t, captureScreen }) => {
  const fixture = { motors: [{ name: 'Tower fan 1', ...COOLING_WATER }] };
  const otherOrganisation = await app.createOrganisation(fixture);
  const organisation = await wizard.openScan(fixture);
  await captureScreen('wizard-scan');

  await app.getButton(t('wizard:scan.torchOn')).click();
  await app.scanValue('https://manuals.example/pump');
  await expect(app.getText(t('wizard:scan.foreignCode'))).toBeVisible();
  await captureScreen('wizard-scan-foreign-code');

  const serial = otherOrganisation.getSerial('Tower fan 1');
  await app.scanValue(serial);
  await expect(app.getText(t('wizard:scan.ownedElsewhere.title', { serial }))).toBeVisible();
  await captureScreen('wizard-scan-other-organisation');

  await app.setOnline(false);
  await app.scanValue(organisation.getSerial('Tower fan 1'));
  await expect(app.getText(t('wizard:scan.offline.title'))).toBeVisible();
  await captureScreen('wizard-scan-offline');

  await app.setOnline(true);
  await app.getButton(t('common:actions.retry')).click();
  await wizard.expectHeading(t('wizard:scan.commissioned.title'));
  await captureScreen('wizard-scan-commissioned');

  await app.getRow(t('wizard:header.wifiChangeTitle')).click();
  await wizard.expectHeading(t('wizard:wifi.intro.title'));
  await captureScreen('wizard-change-wifi');

  await wizard.sendNetwork(FACILITY_NETWORKS.office);
  await wizard.expectHeading(t('wizard:wifi.connected.title'));
  await captureScreen('wizard-change-wifi-done');
});

test('network choice', async ({ app, page, wizard, t, captureScreen }) => {
  await wizard.openScan({}, { platform: 'android' });
  await wizard.scanNewSensor();
  await captureScreen('wizard-wifi-wake');

  await wizard.joinSensor();
  await wizard.expectHeading(t('wizard:wifi.choose.title'));
  await captureScreen('wizard-wifi-networks');

  await wizard.selectOption(FACILITY_NETWORKS.plant.ssid);
  await app.getField(t('wizard:wifi.form.password')).fill(FACILITY_NETWORKS.plant.password);
  await captureScreen('wizard-wifi-password');

  await wizard.selectOption(FACILITY_NETWORKS.open.ssid);
  await captureScreen('wizard-wifi-open-network');

  await wizard.selectOption(FACILITY_NETWORKS.weak.ssid);
  await captureScreen('wizard-wifi-weak-network');

  await wizard.selectOption(t('wizard:wifi.choose.typeName'));
  await app.getField(t('wizard:wifi.form.password')).fill('short');
  await app.getButton(t('wizard:wifi.connect')).click();
  await page.getByRole('checkbox').scrollIntoViewIfNeeded();
  await captureScreen('wizard-wifi-hidden-network');

  await app.getButton(t('common:actions.close')).click();
  await wizard.expectHeading(t('wizard:wifi.stop.title'));
  await captureScreen('wizard-wifi-stop');
});

test('new motor, mount and done', async ({ app, wizard, t, captureScreen }) => {
  await wizard.openScan();
  await wizard.scanNewSensor();
  await wizard.sendNetwork();
  await wizard.expectHeading(t('wizard:motor.title'));
  await captureScreen('wizard-motor-new');

  await wizard.saveNewMotor('Make-up pump');
  await wizard.expectHeading(t('wizard:mount.title', { motorName: 'Make-up pump' }));
  await captureScreen('wizard-mount');

  await wizard.confirmMount();
  await wizard.expectHeading(t('wizard:done.title', { motorName: 'Make-up pump' }));
  await captureScreen('wizard-done');

  await app.getButton(t('wizard:done.another')).click();
  await wizard.scanNewSensor();
  await captureScreen('wizard-wifi-remembered');
});

test('existing motor', async ({ app, page, wizard, t, captureScreen }) => {
  const organisation = await wizard.openScan({
    motors: [
      { name: 'Tower fan 1', ...COOLING_WATER },
      { name: 'Make-up pump', state: 'no_sensor', ...COOLING_WATER },
      { name: LONG_NAME, state: 'no_sensor' },
    ],
    unpairedSensors: [{ step: 'motor' }],
  });
  await app.scanValue(organisation.unpairedSerials[0]);
  await page.getByTestId('dropDownMessage').click();
  await page.getByRole('tab', { name: t('wizard:motor.existing') }).click();
  await wizard.selectOption('Make-up pump');
  await captureScreen('wizard-motor-existing');

  await wizard.selectOption('Tower fan 1');
  await app.getButton(t('wizard:motor.link')).click();
  await wizard.expectHeading(t('wizard:motor.replace.title', { motorName: 'Tower fan 1' }));
  await captureScreen('wizard-motor-replace');

  await app.getButton(t('common:actions.cancel')).click();
  await page.getByPlaceholder(t('wizard:motor.search')).last().fill('Crusher');
  await wizard.expectHeading(t('wizard:motor.noMatches.title'));
  await captureScreen('wizard-motor-no-matches');

  await app.setOnline(false);
  await page.getByPlaceholder(t('wizard:motor.search')).last().fill('sludge');
  await wizard.selectOption(LONG_NAME);
  await app.getButton(t('wizard:motor.link')).click();
  await wizard.expectHeading(t('wizard:mount.title', { motorName: LONG_NAME }));
  await captureScreen('wizard-mount-offline');

  await wizard.confirmMount();
  await wizard.expectHeading(t('wizard:done.queuedTitle', { motorName: LONG_NAME }));
  await captureScreen('wizard-done-offline');

  await organisation.technicianApi.delete(`/motors/${organisation.getMotorId(LONG_NAME)}`);
  await app.setOnline(true);
  await wizard.expectHeading(t('wizard:unlinked.title'));
  await expect(page.getByTestId('dropDownMessage')).toBeHidden();
  await captureScreen('wizard-unlinked');
});
