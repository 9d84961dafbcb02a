import { render } from '@testing-library/react-native';
import { Dimensions } from 'react-native';
import { App } from '../../../App';
import { toStorageEntries } from '../../../dev/standIns/storageStandIns';
import { createLaserProfile } from '../../../src/catalog/laserModels';
import { createTestServices } from '../../support/createTestServices';

export const PHONE_WINDOW = { width: 390, height: 844 };
export const TABLET_WINDOW = { width: 1180, height: 820 };

let consoleError;
let currentPhone;

// The test renderer has no native tags, which bottom-sheet reports for each of its scroll views.
const logWarning = console.warn;
console.warn = (message, ...details) =>
  /scrollable node handle/.test(message) || logWarning(message, ...details);

beforeEach(() => {
  // The store, the laser and the sheets update between the steps of a test.
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
  consoleError = jest.spyOn(console, 'error');
});

afterEach(() => {
  // Closes the connection to the laser, and with it the polling.
  currentPhone?.setInForeground(false);
  const errors = consoleError.mock.calls;
  consoleError.mockRestore();
  expect(errors).toEqual([]);
});

/** Renders the real app with React Native's components, on Home unless `isFreshInstall`. */
export async function renderApp({
  storedState = {},
  isFreshInstall = false,
  windowSize = PHONE_WINDOW,
} = {}) {
  const context = createTestServices();
  const { services } = context;
  currentPhone = context.phone;
  const metrics = { ...windowSize, scale: 2, fontScale: 1 };
  Dimensions.set({ window: metrics, screen: metrics });
  const profile = createLaserProfile(
    'T1_7W',
    services.config.defaultLaserEndpoint,
  );
  const setUpState = {
    settings: { hasAcceptedSafetyNotice: true },
    laserProfile: { profile },
  };
  for (const { name, value } of toStorageEntries(
    isFreshInstall ? {} : { ...setUpState, ...storedState },
  )) {
    await services.storage.setItem(name, value);
  }
  // A string outside `Text` is harmless in a browser and throws on a phone.
  render(<App services={services} />, {
    unstable_validateStringsRenderedWithinText: true,
  });
  return context;
}
