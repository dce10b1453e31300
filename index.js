// Hermes has no crypto.getRandomValues, which uuid needs.
import 'react-native-get-random-values';
import { AppRegistry } from 'react-native';
import { name as appName } from './app.json';
import { version as appVersion } from './package.json';
import { App } from './src/App';
import { createNativeServices } from './src/services/native/createNativeServices';

const services = createNativeServices({
  // Validated and inlined at build time by scripts/apiUrlPreset.js.
  apiUrl: process.env.ROTORVIA_API_URL,
  sensorUrl: 'http://192.168.4.1',
  appVersion,
});

function Root() {
  return <App services={services} />;
}

AppRegistry.registerComponent(appName, () => Root);
