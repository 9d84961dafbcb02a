import {
  Passkey,
  type PasskeyCreateRequest,
  type PasskeyError,
  type PasskeyGetRequest,
} from 'react-native-passkey';
import { AppError } from '../errors/AppError';
import type { Passkeys } from '../services/accountServices';

const ERROR_CODES: Partial<Record<string, string>> = {
  NoCredentials: 'passkeyNotFound',
  CredentialAlreadyExists: 'passkeyExists',
};

async function completeCeremony(
  ceremony: Promise<object>,
): Promise<object | null> {
  try {
    // WebAuthn requires both fields, and the library's results can omit them.
    return {
      type: 'public-key',
      clientExtensionResults: {},
      ...(await ceremony),
    };
  } catch (cause) {
    const reason = (cause as PasskeyError).error;
    if (reason === 'UserCancelled') {
      return null;
    }
    throw new AppError(
      ERROR_CODES[reason] ?? 'passkeyFailed',
      { reason },
      { cause },
    );
  }
}

export function createNativePasskeys(): Passkeys {
  return {
    isSupported: () => Passkey.isSupported(),
    createCredential: options =>
      completeCeremony(Passkey.create(options as PasskeyCreateRequest)),
    getCredential: options =>
      completeCeremony(Passkey.get(options as PasskeyGetRequest)),
  };
}
