import { PermissionsAndroid } from 'react-native';
import WifiManager from 'react-native-wifi-reborn';
import { createNativeWifi } from '../../src/native/wifi';
import { createNativeError, setPlatform } from './support/platform';

jest.mock('react-native-wifi-reborn', () => ({
  __esModule: true,
  default: {},
}));
jest.mock('../../src/native/specs/NativeDevice', () => ({
  __esModule: true,
  default: { requestLocalNetworkPermission: async () => {} },
}));

/** The state of the library's Android module and of the process. */
let phone;

function grantLocation(fineResult) {
  jest.spyOn(PermissionsAndroid, 'requestMultiple').mockResolvedValue({
    'android.permission.ACCESS_FINE_LOCATION': fineResult,
    'android.permission.ACCESS_COARSE_LOCATION': 'granted',
  });
}

function failNextJoin(code) {
  WifiManager.connectToProtectedWifiSSID.mockRejectedValueOnce(
    createNativeError(code),
  );
}

function createWifi(os) {
  setPlatform(os);
  return createNativeWifi();
}

beforeEach(() => {
  jest.useFakeTimers();
  phone = {
    network: null,
    cachedNetwork: null,
    boundNetwork: null,
    pendingBinds: [],
  };
  grantLocation('granted');
  Object.assign(WifiManager, {
    connectToProtectedWifiSSID: jest.fn(async ({ ssid }) => {
      Object.assign(phone, {
        network: ssid,
        cachedNetwork: ssid,
        boundNetwork: ssid,
      });
    }),
    async forceWifiUsageWithOptions(useWifi) {
      if (useWifi && !phone.cachedNetwork && !phone.network) {
        await new Promise(resolve => phone.pendingBinds.push(resolve));
      }
      phone.boundNetwork = useWifi
        ? phone.cachedNetwork ?? phone.network
        : null;
    },
    disconnect: async () =>
      Object.assign(phone, { network: null, boundNetwork: null }),
    isRemoveWifiNetwork: async () =>
      Object.assign(phone, { cachedNetwork: null }),
    disconnectFromSSID: async () => Object.assign(phone, { network: null }),
  });
});

afterEach(() => jest.useRealTimers());

it.each([
  ['android', 'locationServicesOff', 'locationServicesOff'],
  ['android', 'locationPermissionMissing', 'permissionDenied'],
  ['android', 'didNotFindNetwork', 'failed'],
  ['android', 'android10ImmediatelyDroppedConnection', 'joined'],
  ['ios', 'userDenied', 'cancelled'],
  ['ios', 'unableToConnect', 'failed'],
])('maps the %s error %s to %s', async (os, code, expectedOutcome) => {
  phone.network = 'Laser';
  failNextJoin(code);

  expect(await createWifi(os).joinNetwork('Laser', '12345678')).toBe(
    expectedOutcome,
  );
});

it('joins an open network with a null password', async () => {
  await createWifi('ios').joinNetwork('Laser', '');

  expect(
    WifiManager.connectToProtectedWifiSSID.mock.lastCall[0].password,
  ).toBeNull();
});

it.each([
  ['Laser', 'pässwörter'],
  ['Laser', 'short'],
  ['', '12345678'],
  ['é'.repeat(17), '12345678'],
])(
  'keeps ssid=%j password=%j away from the native module',
  async (ssid, password) => {
    expect(await createWifi('android').joinNetwork(ssid, password)).toBe(
      'failed',
    );
    expect(WifiManager.connectToProtectedWifiSSID).not.toHaveBeenCalled();
  },
);

it('fails the join when the native module is missing', async () => {
  delete WifiManager.connectToProtectedWifiSSID;

  expect(await createWifi('ios').joinNetwork('Laser', '12345678')).toBe(
    'failed',
  );
});

it('treats an approximate location as a denied permission', async () => {
  grantLocation('denied');

  expect(await createWifi('android').joinNetwork('Laser', '12345678')).toBe(
    'permissionDenied',
  );
});

it('unbinds the previous network after a failed join', async () => {
  const wifi = createWifi('android');
  await wifi.joinNetwork('Laser', '12345678');
  failNextJoin('didNotFindNetwork');

  await wifi.joinNetwork('Other', '12345678');

  expect(phone.boundNetwork).toBeNull();
});

it('binds to a network joined in Settings after leaving an earlier one', async () => {
  const wifi = createWifi('android');
  await wifi.joinNetwork('Laser', '12345678');
  await wifi.leaveNetwork('Laser');
  phone.network = 'Other';

  await wifi.bindToWifi();

  expect(phone.boundNetwork).toBe('Other');
});

it('unbinds even when the network cannot be left', async () => {
  const wifi = createWifi('android');
  await wifi.joinNetwork('Laser', '12345678');
  WifiManager.disconnect = () =>
    Promise.reject(createNativeError('timeoutOccurred'));

  await wifi.leaveNetwork('Laser');

  expect(phone.boundNetwork).toBeNull();
});

it('times out each bind, with one native request, while there is no Wi-Fi', async () => {
  const wifi = createWifi('android');
  const binding = Promise.all([wifi.bindToWifi(), wifi.bindToWifi()]);

  await jest.advanceTimersByTimeAsync(1000);
  await binding;

  expect(phone.pendingBinds).toHaveLength(1);
});

it('undoes a bind that completes after the unbind', async () => {
  const wifi = createWifi('android');
  wifi.bindToWifi();
  await wifi.unbindFromWifi();

  phone.network = 'Home';
  phone.pendingBinds[0]();
  await jest.runAllTimersAsync();

  expect(phone.boundNetwork).toBeNull();
});

it('leaves the network by its SSID on iOS', async () => {
  phone.network = 'Laser';

  await createWifi('ios').leaveNetwork('Laser');

  expect(phone.network).toBeNull();
});
