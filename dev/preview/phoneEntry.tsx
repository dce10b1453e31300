import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import { AppRegistry } from 'react-native';
import { name as appName } from '../../app.json';
import { App } from '../../src/App';
import { createFakeServices } from '../fakes/createFakeServices';
import { NotificationBanner } from './NotificationBanner';
import { readControlUrl } from './previewOptions';

// The OS remembers permissions across app restarts, so the preview does across reloads.
const permissionsKey = `permissions:${window.phoneOptions?.phoneId ?? 'default'}`;
const storedPermissions = localStorage.getItem(permissionsKey);

const services = createFakeServices({
  controlUrl: readControlUrl(),
  languageTags: navigator.languages,
  storage: createAsyncStorage('storage'),
  secretStorage: createAsyncStorage('keychain'),
  ...window.phoneOptions,
  ...(storedPermissions && { permissions: JSON.parse(storedPermissions) }),
});
window.fakeServices = services;
window.addEventListener('pagehide', () =>
  localStorage.setItem(permissionsKey, JSON.stringify(services.permissions.getStatuses())),
);
window.addEventListener('online', () => services.connectivity.emitChange(true));
window.addEventListener('offline', () => services.connectivity.emitChange(false));

function Phone() {
  return (
    <>
      <App services={services} />
      <NotificationBanner notifications={services.notifications} />
    </>
  );
}

AppRegistry.registerComponent(appName, () => Phone);
AppRegistry.runApplication(appName, { rootTag: document.getElementById('root') });
