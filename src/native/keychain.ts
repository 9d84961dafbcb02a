import {
  ACCESSIBLE,
  getAllGenericPasswordServices,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
  STORAGE_TYPE,
} from 'react-native-keychain';
import type { Keychain } from '../services/storageServices';

/** The library holds one entry per service. */
const SERVICE_PREFIX = 'app.emberfly.';
/** Precedes each stored secret, because Android rejects an empty one. */
const FORMAT_PREFIX = 'v1:';

export function createNativeKeychain(): Keychain {
  return {
    async getSecret(key) {
      const entry = await getGenericPassword({ service: SERVICE_PREFIX + key });
      return entry ? entry.password.slice(FORMAT_PREFIX.length) : null;
    },
    async setSecret(key, secret) {
      const result = await setGenericPassword(key, FORMAT_PREFIX + secret, {
        service: SERVICE_PREFIX + key,
        accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
        // The other storage types prompt for biometrics.
        storage: STORAGE_TYPE.AES_GCM_NO_AUTH,
      });
      if (!result) {
        throw new Error(`The keychain did not store key=${key}`);
      }
    },
    async removeSecret(key) {
      await resetGenericPassword({ service: SERVICE_PREFIX + key });
    },
    async removeAllSecrets() {
      for (const service of await getAllGenericPasswordServices()) {
        await resetGenericPassword({ service });
      }
    },
  };
}
