export interface StoreReceipt {
  store: 'apple' | 'google';
  /** Apple's signed transaction, or Google's purchase token. */
  token: string;
}

export type PurchaseOutcome =
  | { status: 'purchased' | 'alreadyOwned'; receipt: StoreReceipt }
  | { status: 'pending' | 'cancelled' };

/** `userId` is a UUID, which the store records with the purchase. */
export interface Billing {
  /** Returns the store's localised price of Pro. */
  getProPrice(): Promise<string>;
  /** Resolves null on Android, where the backend alone grants the trial. */
  startTrial(userId: string): Promise<PurchaseOutcome | null>;
  buyPro(userId: string): Promise<PurchaseOutcome>;
  /** Can prompt for the store's credentials. */
  restorePurchases(): Promise<StoreReceipt[]>;
  /** Returns the purchases that the backend may not have recorded yet. Never prompts. */
  listUnfinishedPurchases(): Promise<StoreReceipt[]>;
  /** Call once the backend has recorded `receipt`. */
  finishPurchase(receipt: StoreReceipt): Promise<void>;
}

/**
 * Options and results are WebAuthn's JSON forms. A cancelled prompt resolves null; other failures
 * reject with the `passkeyNotFound`, `passkeyExists` or `passkeyFailed` error.
 */
export interface Passkeys {
  isSupported(): boolean;
  createCredential(options: object): Promise<object | null>;
  getCredential(options: object): Promise<object | null>;
}
