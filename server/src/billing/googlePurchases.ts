import { createHash } from 'node:crypto';
import { z } from 'zod';
import { PRO_PRODUCT_ID } from '../../../schemas/api/purchases';
import { ApiError } from '../http/ApiError';
import { assertResponseOk, type GooglePlayClient } from './googlePlayClient';
import type { PurchaseStatus, VerifiedPurchase } from './receipts';

/** The values of the REST API, which differ from those of the Android library. */
const PURCHASE_STATES = { purchased: 0, cancelled: 1, pending: 2 };
const TEST_PURCHASE_TYPE = 0;
const UNKNOWN_TOKEN_STATUSES = [400, 404, 410];

/** The token becomes a path segment, so it may hold no separator and be no dot segment. */
const TOKEN_PATTERN = /^[\w-][\w.-]{0,1999}$/;

const purchaseSchema = z.object({
  purchaseState: z.number(),
  acknowledgementState: z.number(),
  purchaseTimeMillis: z.coerce.number(),
  purchaseType: z.number().optional(),
  productId: z.string().default(PRO_PRODUCT_ID),
  obfuscatedExternalAccountId: z.string().toLowerCase().optional(),
});

const voidedPageSchema = z.object({
  voidedPurchases: z
    .array(
      z.object({
        purchaseToken: z.string(),
        voidedTimeMillis: z.coerce.number(),
      }),
    )
    .default([]),
  tokenPagination: z
    .object({ nextPageToken: z.string().optional() })
    .optional(),
});

/** The token is a credential for the purchase, so only its digest is stored. */
function toStorePurchaseId(token: string): string {
  return createHash('sha256').update(token).digest('hex');
}

export async function verifyGooglePurchase(
  client: GooglePlayClient,
  token: string,
): Promise<VerifiedPurchase> {
  if (!TOKEN_PATTERN.test(token)) {
    throw new ApiError('invalidReceipt', 'token is not a purchase token');
  }
  const path = `products/${PRO_PRODUCT_ID}/tokens/${token}`;
  const response = await client.sendRequest('GET', path);
  if (UNKNOWN_TOKEN_STATUSES.includes(response.status)) {
    throw new ApiError('invalidReceipt', 'Google Play does not know token');
  }
  assertResponseOk(response, 'getPurchase');

  const purchase = purchaseSchema.parse(await response.json());
  if (purchase.productId !== PRO_PRODUCT_ID) {
    throw new ApiError('invalidReceipt', `productId=${purchase.productId}`);
  }
  if (purchase.purchaseState === PURCHASE_STATES.pending) {
    throw new ApiError('purchasePending', 'The payment is not complete');
  }
  const isRevoked = purchase.purchaseState !== PURCHASE_STATES.purchased;
  return {
    store: 'google',
    storePurchaseId: toStorePurchaseId(token),
    product: 'pro',
    buyerId: purchase.obfuscatedExternalAccountId ?? null,
    isTest: purchase.purchaseType === TEST_PURCHASE_TYPE,
    isRevoked,
    statusChangedAt: isRevoked
      ? new Date()
      : new Date(purchase.purchaseTimeMillis),
    // Google refunds a purchase that is not acknowledged within 3 days.
    async acknowledge() {
      if (purchase.acknowledgementState === 0) {
        const result = await client.sendRequest('POST', `${path}:acknowledge`);
        assertResponseOk(result, 'acknowledgePurchase');
      }
    },
  };
}

/** Yields the purchases that were refunded, charged back or cancelled in the last 30 days. */
export async function* listVoidedPurchases(
  client: GooglePlayClient,
): AsyncGenerator<PurchaseStatus> {
  let pageToken: string | undefined;
  do {
    const query = new URLSearchParams(pageToken ? { token: pageToken } : {});
    const response = await client.sendRequest(
      'GET',
      `voidedpurchases?${query}`,
    );
    assertResponseOk(response, 'listVoidedPurchases');
    const page = voidedPageSchema.parse(await response.json());
    for (const { purchaseToken, voidedTimeMillis } of page.voidedPurchases) {
      yield {
        store: 'google',
        storePurchaseId: toStorePurchaseId(purchaseToken),
        isRevoked: true,
        statusChangedAt: new Date(voidedTimeMillis),
      };
    }
    pageToken = page.tokenPagination?.nextPageToken;
  } while (pageToken);
}
