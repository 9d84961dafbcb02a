import type { Receipt } from '../../../schemas/api/purchases';

/** The latest event of a purchase that the store has vouched for: its sale, or its refund. */
export interface PurchaseStatus {
  store: Receipt['store'];
  storePurchaseId: string;
  isRevoked: boolean;
  statusChangedAt: Date;
}

export interface VerifiedPurchase extends PurchaseStatus {
  product: 'pro' | 'trial';
  /** The account that the app named at purchase. A promotional code has none. */
  buyerId: string | null;
  /** App Review and licence testers buy without paying, against the production backend. */
  isTest: boolean;
  /** Tells the store that the purchase is recorded, where the store needs that. */
  acknowledge?(): Promise<void>;
}

/** Rejects with `invalidReceipt`, `purchasePending` or `storeUnavailable`. */
export type ReceiptVerifier = (receipt: Receipt) => Promise<VerifiedPurchase>;
