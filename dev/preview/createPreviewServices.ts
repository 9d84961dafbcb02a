import type { AppServices } from '../../src/services/AppServices';
import { createFakeBilling } from '../billing.fake';
import { DEV_CONFIG } from '../devConfig';
import { createBrowserFileStore } from '../standIns/browserFileStore';
import { createBrowserImageCodec } from '../standIns/browserImageCodec';
import { createBrowserLaserTransport } from '../standIns/browserLaserTransport';
import { browserPasskeys } from '../standIns/browserPasskeys';
import { createBrowserPickers } from '../standIns/browserPickers';
import { createFakePhone } from '../standIns/fakePhone';
import {
  createKeychain,
  createKeyValueStorage,
} from '../standIns/storageStandIns';
import type { PreviewOptions } from './previewOptions';

export function createPreviewServices(
  options: PreviewOptions = {},
): AppServices {
  const config = { ...DEV_CONFIG, ...options.config };
  const files = createBrowserFileStore();
  const phone = createFakePhone(options.phone);
  const billing = createFakeBilling();
  window.standIns = { phone, billing };
  document.addEventListener('visibilitychange', () =>
    phone.setInForeground(document.visibilityState === 'visible'),
  );
  return {
    config,
    laserTransport: createBrowserLaserTransport(
      files,
      config.defaultLaserEndpoint,
    ),
    wifi: phone.wifi,
    files,
    storage: createKeyValueStorage(localStorage),
    keychain: createKeychain(localStorage),
    pickers: createBrowserPickers(files),
    imageCodec: createBrowserImageCodec(files),
    notifications: phone.notifications,
    billing,
    passkeys: browserPasskeys,
    device: phone.device,
  };
}
