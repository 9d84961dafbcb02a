import { createFakeBilling } from '../../dev/billing.fake';
import { DEV_CONFIG, UNREACHABLE_API_URL } from '../../dev/devConfig';
import { createMemoryLaserTransport } from '../../dev/simulator/memoryTransport';
import { VirtualLaser } from '../../dev/simulator/VirtualLaser';
import { createFakePhone } from '../../dev/standIns/fakePhone';
import { createNodeFileStore } from '../../dev/standIns/nodeFileStore';
import { createNodeImageCodec } from '../../dev/standIns/nodeImageCodec';
import {
  createKeychain,
  createKeyValueStorage,
  createMemoryStorage,
} from '../../dev/standIns/storageStandIns';

/** Returns in-memory services, and the fake `phone` and `laser` behind them. No socket is opened. */
export function createTestServices(overrides = {}, laserOptions = {}) {
  const files = createNodeFileStore();
  const phone = createFakePhone();
  const laser = new VirtualLaser(laserOptions);
  const services = {
    config: { ...DEV_CONFIG, apiBaseUrl: UNREACHABLE_API_URL },
    laserTransport: createMemoryLaserTransport(laser, path =>
      files.readBytes(path),
    ),
    wifi: phone.wifi,
    files,
    storage: createKeyValueStorage(createMemoryStorage()),
    keychain: createKeychain(createMemoryStorage()),
    pickers: {
      pickDocument: jest.fn(),
      pickGalleryPhoto: jest.fn(),
      takePhoto: jest.fn(),
    },
    imageCodec: createNodeImageCodec(files),
    notifications: phone.notifications,
    billing: createFakeBilling(),
    passkeys: {
      isSupported: () => true,
      createCredential: jest.fn(),
      getCredential: jest.fn(),
    },
    device: phone.device,
    ...overrides,
  };
  return { services, phone, laser };
}
