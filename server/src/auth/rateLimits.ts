import ipaddr from 'ipaddr.js';
import { sql } from 'kysely';
import type { ServerContext } from '../context';
import { getTimeFromNow } from '../database/database';
import { ApiError } from '../http/ApiError';
import { calculateHash } from './hashing';

export interface RateLimit {
  name: string;
  maxHitCount: number;
  windowMinutes: number;
}

/** Counts a hit of `subject` in a fixed window, and throws `rateLimited` past the limit. */
export async function consumeRateLimit(
  { config, database }: ServerContext,
  { name, maxHitCount, windowMinutes }: RateLimit,
  subject: string,
): Promise<void> {
  const isOpen = sql`rate_limits.expires_at > now()`;
  const { hit_count, retryAfterSeconds } = await database
    .insertInto('rate_limits')
    .values({
      key_hash: calculateHash(config, name, subject),
      hit_count: 1,
      expires_at: getTimeFromNow({ minutes: windowMinutes }),
    })
    .onConflict(conflict =>
      conflict.column('key_hash').doUpdateSet({
        hit_count: sql`case when ${isOpen} then rate_limits.hit_count + 1 else 1 end`,
        expires_at: sql`case when ${isOpen} then rate_limits.expires_at else excluded.expires_at end`,
      }),
    )
    .returning([
      'hit_count',
      sql<number>`ceil(extract(epoch from expires_at - now()))::int`.as(
        'retryAfterSeconds',
      ),
    ])
    .executeTakeFirstOrThrow();
  if (hit_count > maxHitCount) {
    throw new ApiError('rateLimited', `limit=${name} max=${maxHitCount}`, {
      retryAfterSeconds,
    });
  }
}

export async function resetRateLimit(
  { config, database }: ServerContext,
  { name }: RateLimit,
  subject: string,
): Promise<void> {
  await database
    .deleteFrom('rate_limits')
    .where('key_hash', '=', calculateHash(config, name, subject))
    .execute();
}

/** An IPv6 subscriber controls a whole /64 network, so that network counts as one client. */
function getClientKey(clientIp: string): string {
  return ipaddr.isValid(clientIp)
    ? ipaddr.process(clientIp).toByteArray().slice(0, 8).join('.')
    : clientIp;
}

/** `hitsPerSignIn` is how many such requests one sign-in can need. */
export function consumeClientLimit(
  context: ServerContext,
  { name, hitsPerSignIn }: { name: string; hitsPerSignIn: number },
  clientIp: string,
): Promise<void> {
  const maxHitCount = context.config.maxSignInsPerClientPerHour * hitsPerSignIn;
  return consumeRateLimit(
    context,
    { name, maxHitCount, windowMinutes: 60 },
    getClientKey(clientIp),
  );
}
