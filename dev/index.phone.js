// First, because other modules use these globals while they are being imported.
import '../src/native/polyfills';
import { AppRegistry } from 'react-native';
import { App } from '../App';
import { name as appName } from '../app.json';
import { createNativeServices } from '../src/native/createNativeServices';
import { createFakeBilling } from './billing.fake';
import { DEV_CONFIG } from './devConfig';

const services = {
  ...createNativeServices(DEV_CONFIG),
  billing: createFakeBilling(),
};

function Root() {
  return <App services={services} />;
}

AppRegistry.registerComponent(appName, () => Root);
