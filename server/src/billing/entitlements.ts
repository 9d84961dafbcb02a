import { sql, type InferResult } from 'kysely';
import {
  DAY_MS,
  TRIAL_DAY_COUNT,
  type Entitlement,
} from '../../../schemas/entitlement';
import type { Database } from '../database/database';

export function selectEntitlementRows(database: Database) {
  return database
    .selectFrom('users')
    .leftJoin('trials', 'trials.email_hash', 'users.email_hash')
    .select(builder => [
      'users.id as userId',
      'users.email',
      'trials.started_at as trialStartedAt',
      builder
        .selectFrom('purchases')
        .select('purchases.id')
        .whereRef('purchases.user_id', '=', 'users.id')
        .where('purchases.is_revoked', '=', false)
        .orderBy('purchases.status_changed_at')
        .limit(1)
        .as('purchaseId'),
      sql<Date>`now()`.as('verifiedAt'),
    ]);
}

type EntitlementRow = InferResult<
  ReturnType<typeof selectEntitlementRows>
>[number];

export function toEntitlement(row: EntitlementRow): Entitlement {
  const { userId, trialStartedAt, purchaseId, verifiedAt } = row;
  const trialEndsAt =
    trialStartedAt &&
    new Date(trialStartedAt.getTime() + TRIAL_DAY_COUNT * DAY_MS);
  const trialStatus =
    trialEndsAt && trialEndsAt > verifiedAt ? 'trial' : 'none';
  return {
    userId,
    status: purchaseId ? 'pro' : trialStatus,
    trialStartedAt: trialStartedAt?.toISOString() ?? null,
    trialEndsAt: trialEndsAt?.toISOString() ?? null,
    purchaseId,
    verifiedAt: verifiedAt.toISOString(),
  };
}

export async function readEntitlement(
  database: Database,
  userId: string,
): Promise<Entitlement> {
  return toEntitlement(
    await selectEntitlementRows(database)
      .where('users.id', '=', userId)
      .executeTakeFirstOrThrow(),
  );
}

/** Returns false when this address has had its trial, under this account or a deleted one. */
export async function startTrial(
  database: Database,
  userId: string,
): Promise<boolean> {
  const trial = await database
    .insertInto('trials')
    .columns(['email_hash'])
    .expression(
      database
        .selectFrom('users')
        .select('email_hash')
        .where('id', '=', userId),
    )
    .onConflict(conflict => conflict.doNothing())
    .returning('started_at')
    .executeTakeFirst();
  return trial !== undefined;
}
