// First, because other modules use these globals while they are being imported.
import './src/native/polyfills';
import { AppRegistry } from 'react-native';
import { App } from './App';
import { name as appName } from './app.json';
import { readNativeConfig } from './src/native/config';
import { createNativeServices } from './src/native/createNativeServices';

const services = createNativeServices(readNativeConfig());

function Root() {
  return <App services={services} />;
}

AppRegistry.registerComponent(appName, () => Root);
