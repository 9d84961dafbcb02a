import { randomInt } from 'node:crypto';
import { sql } from 'kysely';
import { CODE_LENGTH, CODE_LIFETIME_MINUTES } from '../../../schemas/api/auth';
import type { ServerContext } from '../context';
import { getTimeFromNow } from '../database/database';
import type { CodePurpose } from '../database/tables';
import { ApiError } from '../http/ApiError';
import { calculateHash } from './hashing';
import {
  consumeClientLimit,
  consumeRateLimit,
  resetRateLimit,
  type RateLimit,
} from './rateLimits';

const MAX_ATTEMPT_COUNT = 5;

/** The daily limit caps the guesses at one address, from all clients together, at 100 a day. */
const ADDRESS_LIMITS: RateLimit[] = [
  { name: 'codesPerAddress', maxHitCount: 5, windowMinutes: 15 },
  { name: 'dailyCodesPerAddress', maxHitCount: 20, windowMinutes: 24 * 60 },
];

interface CodeRequest {
  email: string;
  purpose: CodePurpose;
  clientIp: string;
}

/** Replaces the address's previous code. It never reads `users`, so it cannot reveal an account. */
export async function sendEmailCode(
  context: ServerContext,
  { email, purpose, clientIp }: CodeRequest,
): Promise<void> {
  const { config, database, mailer } = context;
  await consumeClientLimit(
    context,
    { name: 'codesPerClient', hitsPerSignIn: 1 },
    clientIp,
  );
  for (const limit of ADDRESS_LIMITS) {
    await consumeRateLimit(context, limit, email);
  }

  const code = String(randomInt(10 ** CODE_LENGTH)).padStart(CODE_LENGTH, '0');
  const values = {
    code_hash: calculateHash(config, email, code),
    attempt_count: 0,
    expires_at: getTimeFromNow({ minutes: CODE_LIFETIME_MINUTES }),
  };
  await database
    .insertInto('email_codes')
    .values({ email_hash: calculateHash(config, email), purpose, ...values })
    .onConflict(conflict =>
      conflict.columns(['email_hash', 'purpose']).doUpdateSet(values),
    )
    .execute();
  await mailer.sendCode(email, code, purpose);
}

/** Resolves at most once for a code; throws `invalidCode` or `codeExpired` otherwise. */
export async function consumeEmailCode(
  context: ServerContext,
  { email, purpose, clientIp, code }: CodeRequest & { code: string },
): Promise<void> {
  const { config, database } = context;
  await consumeClientLimit(
    context,
    { name: 'attemptsPerClient', hitsPerSignIn: MAX_ATTEMPT_COUNT },
    clientIp,
  );

  // One statement counts the attempt and spends a matching code, so parallel requests gain nothing.
  const isMatch = sql<boolean>`code_hash = ${calculateHash(
    config,
    email,
    code,
  )}`;
  const attempt = await database
    .updateTable('email_codes')
    .set({
      attempt_count: sql`case when ${isMatch} then ${MAX_ATTEMPT_COUNT} else attempt_count + 1 end`,
    })
    .where('email_hash', '=', calculateHash(config, email))
    .where('purpose', '=', purpose)
    .where('attempt_count', '<', MAX_ATTEMPT_COUNT)
    .where('expires_at', '>', sql<Date>`now()`)
    .returning(isMatch.as('isMatch'))
    .executeTakeFirst();
  if (!attempt) {
    throw new ApiError('codeExpired', 'No usable code exists for this email');
  }
  if (!attempt.isMatch) {
    throw new ApiError('invalidCode', 'code does not match');
  }

  // The limits protect an address from strangers, and this client has proved that it owns it.
  for (const limit of ADDRESS_LIMITS) {
    await resetRateLimit(context, limit, email);
  }
}
