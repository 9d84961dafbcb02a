import { Linking, PermissionsAndroid, Platform } from 'react-native';
import WifiManager from 'react-native-wifi-reborn';
import type { JoinOutcome, WifiService } from '../services/deviceServices';
import { getNativeErrorCode } from './nativeError';
import NativeDevice from './specs/NativeDevice';
import { createWifiBinding } from './wifiBinding';

/** Android only. It includes the time that the user spends in the system's dialog. */
const JOIN_TIMEOUT_SECONDS = 45;
const MAX_SSID_BYTE_COUNT = 32;
/** Empty for an open network, a WPA passphrase, or a raw key. */
const PASSWORD_PATTERN = /^([ -~]{8,63}|[\da-f]{64})?$/i;

const OUTCOME_BY_ERROR_CODE: Partial<Record<string, JoinOutcome>> = {
  locationPermissionMissing: 'permissionDenied',
  locationServicesOff: 'locationServicesOff',
  userDenied: 'cancelled',
  // Only reading the SSID back has failed: the network is usually up, and the laser's reply decides.
  android10ImmediatelyDroppedConnection: 'joined',
};

/** Android's network builder throws on other values, in a callback where that ends the process. */
function areCredentialsValid(ssid: string, password: string): boolean {
  const ssidByteCount = new TextEncoder().encode(ssid).length;
  return (
    ssidByteCount > 0 &&
    ssidByteCount <= MAX_SSID_BYTE_COUNT &&
    PASSWORD_PATTERN.test(password)
  );
}

async function connectToNetwork(
  ssid: string,
  password: string,
): Promise<JoinOutcome> {
  if (!areCredentialsValid(ssid, password)) {
    return 'failed';
  }
  try {
    await WifiManager.connectToProtectedWifiSSID({
      ssid,
      password: password || null,
      isWEP: false,
      isHidden: false,
      timeout: JOIN_TIMEOUT_SECONDS,
    });
    return 'joined';
  } catch (error) {
    return OUTCOME_BY_ERROR_CODE[getNativeErrorCode(error) ?? ''] ?? 'failed';
  }
}

/** The library needs the precise location, which Android 12 grants only together with the approximate one. */
async function requestLocationPermission(): Promise<boolean> {
  const { ACCESS_FINE_LOCATION, ACCESS_COARSE_LOCATION } =
    PermissionsAndroid.PERMISSIONS;
  const results = await PermissionsAndroid.requestMultiple([
    ACCESS_FINE_LOCATION,
    ACCESS_COARSE_LOCATION,
  ]);
  return results[ACCESS_FINE_LOCATION] === PermissionsAndroid.RESULTS.GRANTED;
}

const isLocalNetworkDenied: WifiService['isLocalNetworkDenied'] = ({ host }) =>
  NativeDevice.isLocalNetworkDenied(host);

function createAndroidWifi(): WifiService {
  const binding = createWifiBinding();
  return {
    async joinNetwork(ssid, password) {
      if (!(await requestLocationPermission())) {
        return 'permissionDenied';
      }
      await NativeDevice.requestLocalNetworkPermission();
      const outcome = await connectToNetwork(ssid, password);
      // A failed join can leave the process bound to the previous network.
      await (outcome === 'joined' ? binding.bind() : binding.unbind());
      return outcome;
    },
    bindToWifi: binding.bind,
    unbindFromWifi: binding.unbind,
    async leaveNetwork(ssid) {
      await binding.unbind();
      // Both fail for a network that was joined in Settings, which the app cannot leave.
      await WifiManager.disconnect().catch(() => {});
      // Clears the network that the library has cached, to which a later bind would go.
      await WifiManager.isRemoveWifiNetwork(ssid).catch(() => {});
    },
    isLocalNetworkDenied,
    openWifiSettings: () =>
      Linking.sendIntent('android.settings.WIFI_SETTINGS'),
  };
}

function createIosWifi(): WifiService {
  return {
    joinNetwork: connectToNetwork,
    // iOS routes by destination, so it has nothing to bind.
    bindToWifi: async () => {},
    unbindFromWifi: async () => {},
    leaveNetwork: ssid => WifiManager.disconnectFromSSID(ssid),
    isLocalNetworkDenied,
    // The app's own page is the only one with a public URL.
    openWifiSettings: () => Linking.openSettings(),
  };
}

export function createNativeWifi(): WifiService {
  return Platform.OS === 'android' ? createAndroidWifi() : createIosWifi();
}
