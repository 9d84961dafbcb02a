import type {
  Billing,
  PurchaseOutcome,
  StoreReceipt,
} from '../src/services/accountServices';

/** Only the dev backend's verifier accepts a token with this prefix. */
export const CANNED_TOKEN_PREFIX = 'canned-receipt:';

/** A purchase belongs to one account, so the token names its product and its buyer. */
export function createCannedReceipt(
  product: 'pro' | 'trial',
  userId: string,
): StoreReceipt {
  return {
    store: 'apple',
    token: `${CANNED_TOKEN_PREFIX}${product}:${userId}`,
  };
}

export interface FakeBilling extends Billing {
  /** Makes the next `buyPro` or `startTrial` end with `status` instead of a purchase. */
  setNextOutcome(status: 'pending' | 'cancelled'): void;
  /** Completes the pending purchases, as a parent's approval or a cash payment does. */
  approvePendingPurchases(): void;
}

/** Behaves as the App Store does for one store account, in memory. */
export function createFakeBilling(): FakeBilling {
  const owned = new Map<string, StoreReceipt>();
  const unfinished = new Map<string, StoreReceipt>();
  const pending: StoreReceipt[] = [];
  let nextStatus: 'pending' | 'cancelled' | null = null;

  function completePurchase(receipt: StoreReceipt) {
    owned.set(receipt.token, receipt);
    unfinished.set(receipt.token, receipt);
  }

  function purchaseProduct(receipt: StoreReceipt): PurchaseOutcome {
    const status = nextStatus;
    nextStatus = null;
    if (status === 'pending') {
      pending.push(receipt);
    }
    if (status) {
      return { status };
    }
    if (owned.has(receipt.token)) {
      return { status: 'alreadyOwned', receipt };
    }
    completePurchase(receipt);
    return { status: 'purchased', receipt };
  }

  return {
    getProPrice: async () => '£14.99',
    startTrial: async userId =>
      purchaseProduct(createCannedReceipt('trial', userId)),
    buyPro: async userId => purchaseProduct(createCannedReceipt('pro', userId)),
    restorePurchases: async () => [...owned.values()],
    listUnfinishedPurchases: async () => [...unfinished.values()],
    finishPurchase: async receipt => {
      unfinished.delete(receipt.token);
    },
    setNextOutcome: status => {
      nextStatus = status;
    },
    approvePendingPurchases: () => pending.splice(0).forEach(completePurchase),
  };
}
