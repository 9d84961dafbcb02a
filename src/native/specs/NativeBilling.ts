import { TurboModuleRegistry, type TurboModule } from 'react-native';

export type PurchaseResult = {
  /** `purchased`, `alreadyOwned`, `pending` or `cancelled`. */
  status: string;
  /** Present with the first two. */
  token?: string;
};

/**
 * StoreKit 2 on iOS and Play Billing on Android, for non-consumable products. A token is Apple's
 * signed transaction or Google's purchase token. Rejections have the code `storeUnavailable`,
 * `productNotFound` or `purchaseFailed`.
 */
export interface Spec extends TurboModule {
  getPrice(productId: string): Promise<string>;
  purchaseProduct(productId: string, userId: string): Promise<PurchaseResult>;
  /** Returns the tokens of the owned products. On iOS it first prompts for the store's credentials. */
  restorePurchases(): Promise<Array<string>>;
  listUnfinishedPurchases(): Promise<Array<string>>;
  finishPurchase(token: string): Promise<void>;
}

export default TurboModuleRegistry.getEnforcing<Spec>('EmberflyBilling');
