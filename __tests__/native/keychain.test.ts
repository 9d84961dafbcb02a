import { createNativeKeychain } from '../../src/native/keychain';

const mockEntries = new Map();

jest.mock('react-native-keychain', () => ({
  ...jest.requireActual('react-native-keychain/lib/commonjs/enums'),
  async setGenericPassword(username, password, options) {
    if (!username || !password) {
      throw new Error('E_INVALID_PARAMETERS');
    }
    mockEntries.set(options.service, { username, password, ...options });
    return { service: options.service };
  },
  getGenericPassword: async ({ service }) => mockEntries.get(service) ?? false,
  resetGenericPassword: async ({ service }) => mockEntries.delete(service),
  getAllGenericPasswordServices: async () => [...mockEntries.keys()],
}));

const keychain = createNativeKeychain();

beforeEach(() => mockEntries.clear());

it('returns null for a missing secret', async () => {
  expect(await keychain.getSecret('session')).toBeNull();
});

it('stores an empty secret, which Android would reject', async () => {
  await keychain.setSecret('wifi', '');

  expect(await keychain.getSecret('wifi')).toBe('');
});

it('removes one secret and keeps the other', async () => {
  await keychain.setSecret('session', 'token');
  await keychain.setSecret('wifi', '12345678');

  await keychain.removeSecret('session');

  expect([
    await keychain.getSecret('session'),
    await keychain.getSecret('wifi'),
  ]).toEqual([null, '12345678']);
});

it('removes all secrets', async () => {
  await keychain.setSecret('session', 'token');
  await keychain.setSecret('wifi', '12345678');

  await keychain.removeAllSecrets();

  expect(mockEntries.size).toBe(0);
});

it('keeps secrets on this device and readable without biometrics', async () => {
  await keychain.setSecret('session', 'token');

  expect([...mockEntries.values()]).toMatchObject([
    {
      accessible: 'AccessibleAfterFirstUnlockThisDeviceOnly',
      storage: 'KeystoreAESGCM_NoAuth',
    },
  ]);
});
