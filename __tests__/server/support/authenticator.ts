import {
  createHash,
  generateKeyPairSync,
  randomBytes,
  sign,
} from 'node:crypto';
import { isoCBOR } from '@simplewebauthn/server/helpers';

const FLAGS = { userPresent: 0x01, userVerified: 0x04, hasCredential: 0x40 };

function calculateSha256(data) {
  return createHash('sha256').update(data).digest();
}

/** One software passkey, with the interface of the app's `Passkeys` service. */
export function createAuthenticator({
  origin = 'http://localhost:8090',
  isUserVerified = true,
} = {}) {
  const { publicKey, privateKey } = generateKeyPairSync('ec', {
    namedCurve: 'P-256',
  });
  const credentialId = randomBytes(16);
  const id = credentialId.toString('base64url');
  const flags = FLAGS.userPresent | (isUserVerified ? FLAGS.userVerified : 0);

  const createClientData = (type, { challenge }) =>
    Buffer.from(JSON.stringify({ type, challenge, origin }));
  const createAuthenticatorData = (rpId, extraFlags = 0) =>
    Buffer.concat([
      calculateSha256(rpId),
      Buffer.from([flags | extraFlags]),
      Buffer.alloc(4),
    ]);

  return {
    isSupported: () => true,
    async createCredential(options) {
      const { x, y } = publicKey.export({ format: 'jwk' });
      // COSE labels: key type EC2, algorithm ES256, curve P-256, x, y.
      const coseKey = new Map([
        [1, 2],
        [3, -7],
        [-1, 1],
        [-2, new Uint8Array(Buffer.from(x, 'base64url'))],
        [-3, new Uint8Array(Buffer.from(y, 'base64url'))],
      ]);
      const authData = Buffer.concat([
        createAuthenticatorData(options.rp.id, FLAGS.hasCredential),
        Buffer.alloc(16),
        Buffer.from([0, credentialId.length]),
        credentialId,
        isoCBOR.encode(coseKey),
      ]);
      const attestation = new Map([
        ['fmt', 'none'],
        ['attStmt', new Map()],
        ['authData', new Uint8Array(authData)],
      ]);
      return {
        id,
        rawId: id,
        response: {
          clientDataJSON: createClientData('webauthn.create', options).toString(
            'base64url',
          ),
          attestationObject: Buffer.from(isoCBOR.encode(attestation)).toString(
            'base64url',
          ),
        },
      };
    },
    async getCredential(options) {
      const clientData = createClientData('webauthn.get', options);
      const authenticatorData = createAuthenticatorData(options.rpId);
      const signedData = Buffer.concat([
        authenticatorData,
        calculateSha256(clientData),
      ]);
      return {
        id,
        rawId: id,
        response: {
          clientDataJSON: clientData.toString('base64url'),
          authenticatorData: authenticatorData.toString('base64url'),
          signature: sign('sha256', signedData, privateKey).toString(
            'base64url',
          ),
        },
      };
    },
  };
}
