import { FACILITY_NETWORKS } from '../../dev/simulator/facilityNetworks';
import type { Motor } from '../../src/stores/api/generatedApi';
import { expect } from '../support/fixtures';
import { test } from '../support/wizardFixtures';

const MAX_TAP_COUNT = 6;

test('a new account commissions a sensor and sees its first reading', async ({ app, wizard }) => {
  const organisation = await wizard.openScan();
  await wizard.scanNewSensor();
  await wizard.sendNetwork();
  await wizard.saveNewMotor('Make-up pump');
  await wizard.confirmMount();
  await app.getButton('View motor').click();

  await expect(app.getText(/^Vibration RMS · /)).toBeVisible();
  const [motor] = (await organisation.api.get<Motor[]>('/motors')).data;
  const expectedValue = motor.latestReading?.vibRmsMmS.toFixed(2);
  await expect(app.getText(new RegExp(`^${expectedValue}\\smm/s$`))).toBeVisible();
});

test('a second sensor takes at most 6 taps and keeps the network and location', async ({
  app,
  control,
  page,
  wizard,
}) => {
  const organisation = await wizard.openScan({
    motors: [{ name: 'Pump 1', state: 'no_sensor', location: 'Riverside', plant: 'Plant A' }],
  });
  await wizard.scanNewSensor();
  await wizard.sendNetwork(FACILITY_NETWORKS.office);
  await page.getByRole('tab', { name: 'Existing motor' }).click();
  await wizard.selectOption('Pump 1');
  await app.getButton('Link motor').click();
  await wizard.confirmMount();
  let tapCount = 0;
  await page.exposeFunction('countTap', () => (tapCount += 1));
  await page.evaluate("document.addEventListener('pointerdown', () => countTap(), true)");

  await app.getButton('Commission another sensor').click();
  const serial = await wizard.scanNewSensor();
  await app.getButton('Connect sensor').click();
  await wizard.saveNewMotor('Pump 2');
  await wizard.confirmMount();
  await wizard.expectHeading('Pump 2 is learning');

  expect(tapCount).toBeGreaterThan(0);
  expect(tapCount).toBeLessThanOrEqual(MAX_TAP_COUNT);
  expect((await control.getSensor(serial)).wifiSsid).toBe(FACILITY_NETWORKS.office.ssid);
  const listMotors = async () => (await organisation.api.get<Motor[]>('/motors')).data;
  const [{ locationId, plantId }] = (await listMotors()).filter(({ name }) => name === 'Pump 1');
  await expect
    .poll(listMotors)
    .toContainEqual(
      expect.objectContaining({ sensorId: serial, learningStage: 'quick', locationId, plantId }),
    );
});

test('a sensor resumes at each step after the app is killed', async ({ app, page, wizard }) => {
  await wizard.openScan();
  const serial = await wizard.scanNewSensor();

  async function killAndResume(tabName: string) {
    await app.restart();
    await app.openTab('sensors');
    await page.getByRole('tab', { name: `${tabName} (1)`, exact: true }).click();
    await app.getText(serial).click();
  }

  await wizard.joinSensor();
  await wizard.expectHeading('Choose the facility WiFi');
  await killAndResume('Unpaired');
  await wizard.expectHeading('Wake the sensor');

  await wizard.sendNetwork();
  await wizard.expectHeading('Which motor is it for?');
  await killAndResume('Unpaired');
  await wizard.expectHeading('Which motor is it for?');

  await wizard.saveNewMotor('Make-up pump');
  await wizard.expectHeading('Attach it to Make-up pump');
  await killAndResume('Paired');
  await wizard.confirmMount();
  await expect(app.getText('Make-up pump is learning')).toBeVisible();
});

test('the facility password is sent to the sensor only', async ({ page, wizard }) => {
  const requestsWithPassword: string[] = [];
  page.on('request', (request) => {
    const content = JSON.stringify([request.url(), request.headers(), request.postData()]);
    if (content.includes(FACILITY_NETWORKS.plant.password)) {
      requestsWithPassword.push(request.url());
    }
  });

  await wizard.openScan();
  await wizard.scanNewSensor();
  await wizard.sendNetwork();
  await wizard.saveNewMotor('Make-up pump');
  await wizard.confirmMount();

  expect(requestsWithPassword).toEqual([expect.stringMatching(/\/sensor\/provision$/)]);
});
