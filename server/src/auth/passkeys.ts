import {
  generateAuthenticationOptions,
  generateRegistrationOptions,
  verifyAuthenticationResponse,
  verifyRegistrationResponse,
} from '@simplewebauthn/server';
import { sql } from 'kysely';
import type {
  PasskeyPurpose,
  PasskeyVerifyRequest,
} from '../../../schemas/api/auth';
import type { ServerConfig } from '../config';
import type { ServerContext } from '../context';
import { getTimeFromNow, type Database } from '../database/database';
import { ApiError } from '../http/ApiError';
import type { Session } from './sessions';

const CHALLENGE_LIFETIME_MINUTES = 5;
const MAX_PASSKEY_COUNT = 20;

type VerifyRequest<Purpose> = Extract<
  PasskeyVerifyRequest,
  { purpose: Purpose }
>;

function getRelyingPartyId(config: ServerConfig): string {
  return new URL(config.publicOrigin).hostname;
}

/** iOS signs the relying party's origin; Android signs the hash of the app's certificate. */
function getExpectedSource(config: ServerConfig) {
  const androidOrigins = (config.google?.certificateFingerprints ?? []).map(
    fingerprint => {
      const bytes = Buffer.from(fingerprint.replaceAll(':', ''), 'hex');
      return `android:apk-key-hash:${bytes.toString('base64url')}`;
    },
  );
  return {
    expectedOrigin: [config.publicOrigin, ...androidOrigins],
    expectedRPID: getRelyingPartyId(config),
  };
}

async function storeChallenge<Options extends { challenge: string }>(
  database: Database,
  purpose: PasskeyPurpose,
  userId: string | null,
  options: Options,
) {
  const { id } = await database
    .insertInto('passkey_challenges')
    .values({
      purpose,
      user_id: userId,
      challenge: options.challenge,
      expires_at: getTimeFromNow({ minutes: CHALLENGE_LIFETIME_MINUTES }),
    })
    .returning('id')
    .executeTakeFirstOrThrow();
  return { challengeId: id, options };
}

async function consumeChallenge(
  database: Database,
  { challengeId, purpose }: PasskeyVerifyRequest,
  userId: string | null,
): Promise<string> {
  const row = await database
    .deleteFrom('passkey_challenges')
    .where('id', '=', challengeId)
    .where('purpose', '=', purpose)
    .where('user_id', 'is not distinct from', userId)
    .where('expires_at', '>', sql<Date>`now()`)
    .returning('challenge')
    .executeTakeFirst();
  if (!row) {
    throw new ApiError('invalidPasskey', 'challengeId is unknown or expired');
  }
  return row.challenge;
}

function rejectCredential(cause?: unknown): never {
  throw new ApiError('invalidPasskey', 'credential is not valid', { cause });
}

export function listPasskeyIds(database: Database, userId: string) {
  return database
    .selectFrom('passkeys')
    .select('id')
    .where('user_id', '=', userId)
    .execute();
}

export async function createRegistrationOptions(
  { config, database }: ServerContext,
  { userId, email }: Session,
) {
  const passkeyIds = await listPasskeyIds(database, userId);
  if (passkeyIds.length >= MAX_PASSKEY_COUNT) {
    throw new ApiError('passkeyQuotaExceeded', `max=${MAX_PASSKEY_COUNT}`);
  }
  const options = await generateRegistrationOptions({
    rpName: 'Emberfly',
    rpID: getRelyingPartyId(config),
    userID: new TextEncoder().encode(userId),
    userName: email,
    userDisplayName: email,
    excludeCredentials: passkeyIds,
    authenticatorSelection: {
      residentKey: 'required',
      userVerification: 'required',
    },
  });
  return storeChallenge(database, 'register', userId, options);
}

export async function registerPasskey(
  { config, database }: ServerContext,
  { userId }: Session,
  request: VerifyRequest<'register'>,
): Promise<void> {
  const { registrationInfo } = await verifyRegistrationResponse({
    response: { ...request.credential, clientExtensionResults: {} },
    expectedChallenge: await consumeChallenge(database, request, userId),
    ...getExpectedSource(config),
  }).catch(rejectCredential);
  const { id, publicKey, counter } =
    registrationInfo?.credential ?? rejectCredential();
  // `request.credential.id` has a length limit; the id inside the attestation has none.
  if (id !== request.credential.id) {
    rejectCredential();
  }
  const { numInsertedOrUpdatedRows } = await database
    .insertInto('passkeys')
    .values({
      id,
      user_id: userId,
      public_key: Buffer.from(publicKey),
      counter: String(counter),
    })
    .onConflict(conflict => conflict.doNothing())
    .executeTakeFirstOrThrow();
  if (!numInsertedOrUpdatedRows) {
    throw new ApiError('invalidPasskey', 'credential is already registered');
  }
}

/** Names no credential, so the reply is the same whether or not an account exists. */
export async function createSignInOptions({ config, database }: ServerContext) {
  const options = await generateAuthenticationOptions({
    rpID: getRelyingPartyId(config),
    userVerification: 'required',
  });
  return storeChallenge(database, 'signIn', null, options);
}

/** Returns the id of the passkey's owner. */
export async function verifyPasskeySignIn(
  { config, database }: ServerContext,
  request: VerifyRequest<'signIn'>,
): Promise<string> {
  const expectedChallenge = await consumeChallenge(database, request, null);
  const passkey =
    (await database
      .selectFrom('passkeys')
      .selectAll()
      .where('id', '=', request.credential.id)
      .executeTakeFirst()) ?? rejectCredential();
  const { verified, authenticationInfo } = await verifyAuthenticationResponse({
    response: { ...request.credential, clientExtensionResults: {} },
    expectedChallenge,
    ...getExpectedSource(config),
    credential: {
      id: passkey.id,
      publicKey: new Uint8Array(passkey.public_key),
      counter: Number(passkey.counter),
    },
  }).catch(rejectCredential);
  if (!verified) {
    rejectCredential();
  }
  await database
    .updateTable('passkeys')
    .set({ counter: String(authenticationInfo.newCounter) })
    .where('id', '=', passkey.id)
    .execute();
  return passkey.user_id;
}
