import { NativeModules, Platform } from 'react-native';
import { createNativePasskeys } from '../../src/native/passkeys';
import { createNativeError } from './support/platform';

// The library's JavaScript runs as it is, over a mock of its native module.
jest.mock('react-native-passkey', () => {
  require('react-native').NativeModules.Passkey = {
    create: jest.fn(),
    get: jest.fn(),
  };
  return jest.requireActual('react-native-passkey');
});

const OPTIONS = { challenge: 'Y2hhbGxlbmdl', rpId: 'api.example.com' };
const passkeys = createNativePasskeys();

beforeAll(() => jest.spyOn(Platform, 'Version', 'get').mockReturnValue('17.0'));

it('adds the fields that WebAuthn requires to a result', async () => {
  NativeModules.Passkey.get.mockResolvedValue('{"id":"a","rawId":"a"}');

  expect(await passkeys.getCredential(OPTIONS)).toEqual({
    id: 'a',
    rawId: 'a',
    type: 'public-key',
    clientExtensionResults: {},
  });
});

it('resolves null when the prompt is cancelled', async () => {
  NativeModules.Passkey.get.mockRejectedValue(
    createNativeError('UserCancelled'),
  );

  expect(await passkeys.getCredential(OPTIONS)).toBeNull();
});

it.each([
  ['NoCredentials', 'passkeyNotFound'],
  ['CredentialAlreadyExists', 'passkeyExists'],
  ['BadConfiguration', 'passkeyFailed'],
])('maps the native code %s to %s', async (nativeCode, code) => {
  NativeModules.Passkey.create.mockRejectedValue(createNativeError(nativeCode));

  await expect(passkeys.createCredential(OPTIONS)).rejects.toMatchObject({
    code,
  });
});
