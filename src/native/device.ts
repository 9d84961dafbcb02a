import { AppState, Linking } from 'react-native';
import DeviceInfo from 'react-native-device-info';
import type { DeviceService } from '../services/deviceServices';
import NativeDevice from './specs/NativeDevice';

/** A phone sold with 2 GB reports about 1.8 GB, and passes. */
const MIN_MEMORY_BYTE_COUNT = 1.5 * 1024 ** 3;

export function createNativeDevice(): DeviceService {
  return {
    appVersion: DeviceInfo.getVersion(),
    modelName: DeviceInfo.getModel(),
    isLowMemoryDevice: async () =>
      DeviceInfo.isLowRamDevice() ||
      (await DeviceInfo.getTotalMemory()) < MIN_MEMORY_BYTE_COUNT,
    openAppSettings: () => Linking.openSettings(),

    subscribeToForeground(listener) {
      // iOS is `inactive` under a system prompt or Control Centre, where the laser must stay connected.
      let wasInForeground = AppState.currentState !== 'background';
      const subscription = AppState.addEventListener('change', state => {
        const isInForeground = state !== 'background';
        if (isInForeground !== wasInForeground) {
          wasInForeground = isInForeground;
          listener(isInForeground);
        }
      });
      return () => subscription.remove();
    },

    setKeepAwake: isEnabled => NativeDevice.setKeepAwake(isEnabled),
  };
}
