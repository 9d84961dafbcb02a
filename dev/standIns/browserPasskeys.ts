import {
  browserSupportsWebAuthn,
  startAuthentication,
  startRegistration,
  type PublicKeyCredentialCreationOptionsJSON,
  type PublicKeyCredentialRequestOptionsJSON,
} from '@simplewebauthn/browser';
import { AppError } from '../../src/errors/AppError';
import type { Passkeys } from '../../src/services/accountServices';

/** Browsers report a dismissed prompt and a missing credential alike, as `NotAllowedError`. */
function handlePromptError(error: Error): null {
  if (error.name === 'NotAllowedError') {
    return null;
  }
  const code =
    error.name === 'InvalidStateError' ? 'passkeyExists' : 'passkeyFailed';
  throw new AppError(code, {}, { cause: error });
}

export const browserPasskeys: Passkeys = {
  isSupported: browserSupportsWebAuthn,
  createCredential: options =>
    startRegistration({
      optionsJSON: options as PublicKeyCredentialCreationOptionsJSON,
    }).catch(handlePromptError),
  getCredential: options =>
    startAuthentication({
      optionsJSON: options as PublicKeyCredentialRequestOptionsJSON,
    }).catch(handlePromptError),
};
