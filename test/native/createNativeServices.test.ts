import notifee from '@notifee/react-native';
import { screen, waitFor } from '@testing-library/react-native';
import BackgroundFetch from 'react-native-background-fetch';
import BootSplash from 'react-native-bootsplash';
import { trigger } from 'react-native-haptic-feedback';
import type { BaseOptions } from 'react-native-keychain';
import { v4 as createUuid } from 'uuid';
import { createNativeServices } from '../../src/services/native/createNativeServices';
import { control, signInOnPhone } from '../support/phone';
import { renderApp } from '../support/renderApp';

jest.mock('@notifee/react-native', () => require('@notifee/react-native/jest-mock'));
jest.mock('@react-native-async-storage/async-storage', () => ({
  createAsyncStorage: require('../../dev/fakes/memoryStorage').createMemoryStorage,
}));
jest.mock('@react-native-community/netinfo', () =>
  require('@react-native-community/netinfo/jest/netinfo-mock.js'),
);
jest.mock('react-native-background-fetch', () => ({
  configure: jest.fn(),
  finish: jest.fn(),
  registerHeadlessTask: jest.fn(),
}));
jest.mock('react-native-bootsplash', () => ({ hide: jest.fn() }));
jest.mock('react-native-haptic-feedback', () => ({ trigger: jest.fn() }));
jest.mock('react-native-keychain', () => {
  const passwords = new Map<string | undefined, string>();
  return {
    ACCESSIBLE: {},
    STORAGE_TYPE: {},
    getGenericPassword: async ({ service }: BaseOptions) =>
      passwords.has(service) && { password: passwords.get(service) },
    setGenericPassword: async (_username: string, password: string, { service }: BaseOptions) =>
      passwords.set(service, password),
    resetGenericPassword: async ({ service }: BaseOptions) => passwords.delete(service),
  };
});
jest.mock('react-native-localize', () => ({
  getLocales: () => [{ languageTag: 'fr-CA' }, { languageTag: 'en-CA' }],
}));
jest.mock('react-native-permissions', () => require('react-native-permissions/mock'));
jest.mock('react-native-vision-camera', () => ({}));

function createServices() {
  const phoneId = createUuid();
  return createNativeServices({
    apiUrl: control.getApiUrl(phoneId),
    sensorUrl: control.getSensorUrl(phoneId),
    appVersion: '1.0.0',
  });
}

async function runHeadlessTask() {
  const [task] = jest.mocked(BackgroundFetch.registerHeadlessTask).mock.lastCall ?? [];
  await task?.({ taskId: 'fetch', timeout: false });
}

afterEach(() => jest.clearAllMocks());

it("returns the phone's languages in order of preference", () => {
  expect(createServices().getLanguageTags()).toEqual(['fr-CA', 'en-CA']);
});

it.each([
  ['success', 'notificationSuccess'],
  ['error', 'notificationError'],
  ['selection', 'selection'],
] as const)('plays %s feedback as %s', (feedback, expectedType) => {
  createServices().haptics.playFeedback(feedback);

  expect(trigger).toHaveBeenCalledWith(expectedType);
});

it("hides the splash screen and shows a signed-in user's motors", async () => {
  const { user } = await control.createOrganisation({ motors: [{ name: 'Fan', state: 'fault' }] });
  const services = createServices();
  await signInOnPhone(services, user);

  renderApp(services);

  expect(await screen.findByText('Fan')).toBeOnTheScreen();
  expect(BootSplash.hide).toHaveBeenCalled();
});

it("displays the server's message from the headless task, without rendering the app", async () => {
  const { api, getMotorId } = await control.createOrganisation({
    motors: [{ name: 'Fan', state: 'normal' }],
  });
  const pushToken = await createServices().pushGateway.register();
  await api.patch('/me/notification-prefs', { pushToken });

  await control.runMotorAction(getMotorId('Fan'), 'degrade');

  await waitFor(async () => {
    await runHeadlessTask();
    expect(notifee.displayNotification).toHaveBeenCalledWith(
      expect.objectContaining({ data: expect.objectContaining({ motorId: getMotorId('Fan') }) }),
    );
  });
});
