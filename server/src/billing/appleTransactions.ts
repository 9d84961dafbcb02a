import { z } from 'zod';
import {
  PRO_PRODUCT_ID,
  TRIAL_PRODUCT_ID,
} from '../../../schemas/api/purchases';
import { APPLICATION_ID, type AppleConfig } from '../config';
import { verifyAppleSignature } from './appleSignature';
import type { PurchaseStatus, VerifiedPurchase } from './receipts';

const transactionSchema = z.object({
  bundleId: z.literal(APPLICATION_ID),
  productId: z.enum([PRO_PRODUCT_ID, TRIAL_PRODUCT_ID]),
  type: z.literal('Non-Consumable'),
  environment: z.enum(['Production', 'Sandbox']),
  originalTransactionId: z.string(),
  appAccountToken: z.string().toLowerCase().optional(),
  purchaseDate: z.number(),
  revocationDate: z.number().optional(),
});

const notificationSchema = z.object({
  notificationType: z.string(),
  signedDate: z.number(),
  data: z.object({ signedTransactionInfo: z.string().optional() }).optional(),
});

const IS_REVOKED_BY_NOTIFICATION_TYPE = new Map([
  ['REFUND', true],
  ['REVOKE', true],
  ['REFUND_REVERSED', false],
]);

export async function verifyAppleTransaction(
  { rootCertificate }: AppleConfig,
  jws: string,
): Promise<VerifiedPurchase> {
  const transaction = await verifyAppleSignature(
    jws,
    rootCertificate,
    transactionSchema,
  );
  const { environment, purchaseDate, revocationDate } = transaction;
  return {
    store: 'apple',
    // Each environment numbers its own transactions.
    storePurchaseId: `${environment}:${transaction.originalTransactionId}`,
    product: transaction.productId === PRO_PRODUCT_ID ? 'pro' : 'trial',
    buyerId: transaction.appAccountToken ?? null,
    isTest: environment === 'Sandbox',
    isRevoked: revocationDate !== undefined,
    statusChangedAt: new Date(revocationDate ?? purchaseDate),
  };
}

/** Reads an App Store Server Notification V2. Returns null for a type that changes no purchase. */
export async function verifyAppleNotification(
  config: AppleConfig,
  signedPayload: string,
): Promise<PurchaseStatus | null> {
  const { notificationType, signedDate, data } = await verifyAppleSignature(
    signedPayload,
    config.rootCertificate,
    notificationSchema,
  );
  const isRevoked = IS_REVOKED_BY_NOTIFICATION_TYPE.get(notificationType);
  if (isRevoked === undefined || !data?.signedTransactionInfo) {
    return null;
  }
  const { store, storePurchaseId } = await verifyAppleTransaction(
    config,
    data.signedTransactionInfo,
  );
  return {
    store,
    storePurchaseId,
    isRevoked,
    statusChangedAt: new Date(signedDate),
  };
}
