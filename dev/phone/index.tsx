import 'react-native-get-random-values';
import { AppRegistry, Platform } from 'react-native';
import { v4 as createUuid } from 'uuid';
import { name as appName } from '../../app.json';
import { version as appVersion } from '../../package.json';
import { App } from '../../src/App';
import type { AppServices } from '../../src/services/interfaces/appServices';
import { createNativeServices } from '../../src/services/native/createNativeServices';
import { createControlClient } from '../control/controlClient';
import { createFakeWifi } from '../fakes/fakeWifi';

/** The iOS Simulator shares the computer's loopback. Android reaches it through `adb reverse`. */
const CONTROL_URL = 'http://localhost:4100';

const control = createControlClient(CONTROL_URL);
const phoneId = createUuid();

const nativeServices = createNativeServices({
  apiUrl: control.getApiUrl(phoneId),
  sensorUrl: control.getSensorUrl(phoneId),
  appVersion,
});

/** Only WiFi is fake: the phone stays on its network and joins a simulated sensor's instead. */
const services: AppServices = {
  ...nativeServices,
  wifi: createFakeWifi({
    control,
    phoneId,
    platform: Platform.OS === 'android' ? 'android' : 'ios',
    permissions: nativeServices.permissions,
  }),
};

function Root() {
  return <App services={services} />;
}

AppRegistry.registerComponent(appName, () => Root);
