import { randomBytes } from 'node:crypto';
import type { FastifyRequest } from 'fastify';
import { sql } from 'kysely';
import type { SessionResponse } from '../../../schemas/api/auth';
import type { Entitlement } from '../../../schemas/entitlement';
import { selectEntitlementRows, toEntitlement } from '../billing/entitlements';
import type { ServerContext } from '../context';
import { getTimeFromNow } from '../database/database';
import { ApiError } from '../http/ApiError';
import { calculateHash } from './hashing';

/** A session expires after this many days without use. */
const SESSION_DAY_COUNT = 90;

export interface Session {
  tokenHash: Buffer;
  userId: string;
  email: string;
  entitlement: Entitlement;
}

declare module 'fastify' {
  interface FastifyRequest {
    /** Set on the routes that have a guard of `createGuards`. */
    session: Session;
  }
}

export async function createSession(
  { config, database }: ServerContext,
  userId: string,
): Promise<SessionResponse> {
  const token = randomBytes(32).toString('base64url');
  await database
    .insertInto('sessions')
    .values({
      token_hash: calculateHash(config, token),
      user_id: userId,
      expires_at: getTimeFromNow({ days: SESSION_DAY_COUNT }),
    })
    .execute();
  const row = await selectEntitlementRows(database)
    .where('users.id', '=', userId)
    .executeTakeFirstOrThrow();
  return { token, email: row.email, entitlement: toEntitlement(row) };
}

/** Reads the session and its entitlement in one query, or throws `signInRequired`. */
export async function authenticateRequest(
  { config, database }: ServerContext,
  request: FastifyRequest,
): Promise<Session> {
  const token = request.headers.authorization?.match(/^Bearer (\S+)$/i)?.[1];
  if (!token) {
    throw new ApiError('signInRequired', 'Authorization has no Bearer token');
  }
  const tokenHash = calculateHash(config, token);
  const renewalThreshold = getTimeFromNow({ days: SESSION_DAY_COUNT - 1 });
  const row = await selectEntitlementRows(database)
    .innerJoin('sessions', 'sessions.user_id', 'users.id')
    .select(
      sql<boolean>`sessions.expires_at < ${renewalThreshold}`.as(
        'isRenewalDue',
      ),
    )
    .where('sessions.token_hash', '=', tokenHash)
    .where('sessions.expires_at', '>', sql<Date>`now()`)
    .executeTakeFirst();
  if (!row) {
    throw new ApiError('signInRequired', 'The token is unknown or expired');
  }
  // At most one write a day, so that reads stay reads.
  if (row.isRenewalDue) {
    await database
      .updateTable('sessions')
      .set({ expires_at: getTimeFromNow({ days: SESSION_DAY_COUNT }) })
      .where('token_hash', '=', tokenHash)
      .execute();
  }
  return {
    tokenHash,
    userId: row.userId,
    email: row.email,
    entitlement: toEntitlement(row),
  };
}

/** Route options. They run on `onRequest`, so a refused request's body is never read. */
export function createGuards(context: ServerContext) {
  async function requireSession(request: FastifyRequest) {
    request.session = await authenticateRequest(context, request);
  }
  async function requirePro(request: FastifyRequest) {
    await requireSession(request);
    if (request.session.entitlement.status === 'none') {
      throw new ApiError('proRequired', 'Entitlement has status=none');
    }
  }
  return {
    signedInOnly: { onRequest: requireSession },
    proOnly: { onRequest: requirePro },
  };
}
