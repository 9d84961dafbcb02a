import type { LaserTransport } from '../laser/transport';
import type { Billing, Passkeys } from './accountServices';
import type {
  AppConfig,
  DeviceService,
  Notifications,
  WifiService,
} from './deviceServices';
import type { ImageCodec, Pickers } from './mediaServices';
import type { FileStore, Keychain, KeyValueStorage } from './storageServices';

/** Everything that the app needs from the platform. Each entry point builds one. */
export interface AppServices {
  config: AppConfig;
  laserTransport: LaserTransport;
  wifi: WifiService;
  files: FileStore;
  storage: KeyValueStorage;
  keychain: Keychain;
  pickers: Pickers;
  imageCodec: ImageCodec;
  notifications: Notifications;
  billing: Billing;
  passkeys: Passkeys;
  device: DeviceService;
}
