import { act, fireEvent, screen } from '@testing-library/react-native';
import { BackHandler } from 'react-native';
import type { TestOrganisation } from '../../dev/control/controlClient';
import type { SensorFailure } from '../../dev/control/controlTypes';
import type { OrganisationFixture } from '../../dev/control/fixtureSchema';
import type { FakeServices } from '../../dev/fakes/createFakeServices';
import { FACILITY_NETWORKS } from '../../dev/simulator/facilityNetworks';
import type { Sensor } from '../../src/stores/api/generatedApi';
import { control, type PhoneOptions } from './phone';
import { fillField, openTab, pressButton, renderSignedInApp } from './renderApp';

export const PLANT_NETWORK = FACILITY_NETWORKS.plant;

export function findHeading(name: string | RegExp) {
  return screen.findByRole('heading', { name });
}

export async function selectOption(name: string) {
  fireEvent.press(await screen.findByRole('radio', { name: new RegExp(name) }));
}

export function scanCode(phone: FakeServices, qrValue: string) {
  act(() => phone.camera.scanValue(qrValue));
}

export async function fetchSensor({ api }: TestOrganisation, serial: string) {
  return (await api.get<Sensor>(`/sensors/${serial}`)).data;
}

export async function navigateToScanStep() {
  await openTab('Sensors');
  fireEvent.press((await screen.findAllByRole('button', { name: 'Commission a sensor' }))[0]);
  await findHeading('Scan the sensor');
}

/** Opens the wizard. The camera is allowed unless `options` says otherwise. */
export async function openScanStep(fixture?: OrganisationFixture, options: PhoneOptions = {}) {
  const permissions = { camera: 'granted', ...options.permissions } as const;
  const app = await renderSignedInApp(fixture, { ...options, permissions });
  await navigateToScanStep();
  return app;
}

/** Unpacks a simulated sensor and scans it, which opens the WiFi step. Returns its serial. */
export async function scanNewSensor(phone: FakeServices, failure?: SensorFailure) {
  const { serial } = await control.createSensor({ failure });
  scanCode(phone, serial);
  await findHeading('Wake the sensor');
  return serial;
}

export async function openWifiStep(failure?: SensorFailure, options?: PhoneOptions) {
  const app = await openScanStep({}, options);
  return { ...app, serial: await scanNewSensor(app.phone, failure) };
}

/** Scans a sensor that is already on the facility network. */
export async function openMotorStep(fixture?: OrganisationFixture, options?: PhoneOptions) {
  const app = await openScanStep({ ...fixture, unpairedSensors: [{ step: 'motor' }] }, options);
  const [serial] = app.organisation.unpairedSerials;
  scanCode(app.phone, serial);
  await findHeading('Which motor is it for?');
  return { ...app, serial };
}

/** Scans a sensor that is linked to "Make-up pump" and not yet mounted. */
export async function openMountStep(options?: PhoneOptions) {
  const fixture: OrganisationFixture = { motors: [{ name: 'Make-up pump', state: 'not_mounted' }] };
  const app = await openScanStep(fixture, options);
  const serial = app.organisation.getSerial('Make-up pump');
  scanCode(app.phone, serial);
  await findHeading('Attach it to Make-up pump');
  return { ...app, serial };
}

/** Goes from the start of the WiFi step to the countdown. */
export async function sendNetwork({ ssid, password }: { ssid: string; password: string }) {
  await pressButton('Join the sensor');
  await selectOption(ssid);
  await fillField('Password', password);
  await pressButton('Connect sensor');
}

export async function saveNewMotor(name: string) {
  await fillField('Name', name);
  await pressButton('Save motor');
}

/** Once the checklist reaches `label`, moves the phone's clock past any timeout of the WiFi step. */
export async function skipTimeoutAt(label: string) {
  await screen.findByLabelText(`${label}, in progress`);
  const offsetMs = Date.now() - new Date().getTime() + 100_000;
  jest.spyOn(Date, 'now').mockImplementation(() => new Date().getTime() + offsetMs);
}

export function restoreClock() {
  jest.spyOn(Date, 'now').mockRestore();
}

/** Call before rendering. Returns the function that presses Android's back button. */
export function fakeBackButton() {
  const handlers: Parameters<typeof BackHandler.addEventListener>[1][] = [];
  jest.spyOn(BackHandler, 'addEventListener').mockImplementation((_eventName, handler) => {
    handlers.unshift(handler);
    return { remove: () => handlers.splice(handlers.indexOf(handler), 1) };
  });
  const event = { type: 'hardwareBackPress', timeStamp: 0 };
  return () => act(() => void handlers.some((handler) => handler(event)));
}
