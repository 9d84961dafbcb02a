import type { AppleConfig, GoogleConfig } from '../config';
import type { Database } from '../database/database';
import { verifyAppleNotification } from './appleTransactions';
import { createGooglePlayClient } from './googlePlayClient';
import { listVoidedPurchases } from './googlePurchases';
import { recordPurchaseStatus } from './purchases';

export async function applyAppleNotification(
  database: Database,
  config: AppleConfig,
  signedPayload: string,
): Promise<void> {
  const status = await verifyAppleNotification(config, signedPayload);
  if (status) {
    await recordPurchaseStatus(database, status);
  }
}

export async function revokeVoidedPurchases(
  database: Database,
  config: GoogleConfig,
): Promise<void> {
  const client = createGooglePlayClient(config);
  for await (const status of listVoidedPurchases(client)) {
    await recordPurchaseStatus(database, status);
  }
}
