import type { AppServices } from '../services/AppServices';
import type { AppConfig } from '../services/deviceServices';
import { createNativeBilling } from './billing';
import { createNativeDevice } from './device';
import { createNativeFileStore } from './files';
import { createNativeImageCodec } from './imageCodec';
import { createNativeKeychain } from './keychain';
import { createNativeLaserTransport } from './laserTransport';
import { createNativeNotifications } from './notifications';
import { createNativePasskeys } from './passkeys';
import { createNativePickers } from './pickers';
import { createNativeStorage } from './storage';
import { createNativeWifi } from './wifi';

export function createNativeServices(config: AppConfig): AppServices {
  const storage = createNativeStorage();
  return {
    config,
    laserTransport: createNativeLaserTransport(),
    wifi: createNativeWifi(),
    files: createNativeFileStore(),
    storage,
    keychain: createNativeKeychain(),
    pickers: createNativePickers(),
    imageCodec: createNativeImageCodec(),
    notifications: createNativeNotifications(storage),
    billing: createNativeBilling(),
    passkeys: createNativePasskeys(),
    device: createNativeDevice(),
  };
}
