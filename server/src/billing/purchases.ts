import { sql } from 'kysely';
import type { Database } from '../database/database';
import { ApiError } from '../http/ApiError';
import { startTrial } from './entitlements';
import type { PurchaseStatus, VerifiedPurchase } from './receipts';

/**
 * Keeps the store's latest event. Events arrive in any order, and a receipt that was signed before
 * its refund still verifies, so an earlier event never replaces a later one.
 */
export async function recordPurchaseStatus(
  database: Database,
  { store, storePurchaseId, isRevoked, statusChangedAt }: PurchaseStatus,
): Promise<void> {
  const status = { is_revoked: isRevoked, status_changed_at: statusChangedAt };
  await database
    .insertInto('purchases')
    .values({ store, store_purchase_id: storePurchaseId, ...status })
    .onConflict(conflict =>
      conflict
        .columns(['store', 'store_purchase_id'])
        .doUpdateSet(status)
        .where('purchases.status_changed_at', '<', statusChangedAt),
    )
    .execute();
}

async function hasUser(database: Database, id: string): Promise<boolean> {
  // The id comes from the store, and need not be a UUID.
  const user = await database
    .selectFrom('users')
    .select('id')
    .where(sql`id::text`, '=', id)
    .executeTakeFirst();
  return user !== undefined;
}

/** Gives an ownerless purchase to `userId`, unless the account that bought it still exists. */
async function claimPurchase(
  database: Database,
  userId: string,
  { store, storePurchaseId, buyerId, isTest }: VerifiedPurchase,
): Promise<void> {
  const isReserved =
    buyerId !== null &&
    buyerId !== userId &&
    (await hasUser(database, buyerId));
  const purchase = isReserved
    ? undefined
    : await database
        .updateTable('purchases')
        .set({ user_id: userId, is_test: isTest })
        .where('store', '=', store)
        .where('store_purchase_id', '=', storePurchaseId)
        .where(({ eb }) => eb('user_id', 'is', null).or('user_id', '=', userId))
        .returning('is_revoked')
        .executeTakeFirst();
  if (!purchase) {
    throw new ApiError('purchaseOfAnotherAccount', `store=${store}`);
  }
  if (purchase.is_revoked) {
    throw new ApiError('purchaseRevoked', `store=${store}`);
  }
}

/** Idempotent, because the app sends a receipt until it has seen a reply. */
export async function applyPurchase(
  database: Database,
  userId: string,
  purchase: VerifiedPurchase,
): Promise<void> {
  if (purchase.product === 'trial') {
    // Restore also sends the trial of another account, which must not start this account's.
    if (purchase.buyerId === userId) {
      await startTrial(database, userId);
    }
    return;
  }
  await recordPurchaseStatus(database, purchase);
  await claimPurchase(database, userId, purchase);
  await purchase.acknowledge?.();
}
