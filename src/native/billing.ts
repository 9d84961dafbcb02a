import { Platform } from 'react-native';
import { PRO_PRODUCT_ID, TRIAL_PRODUCT_ID } from '../../schemas/api/purchases';
import { AppError } from '../errors/AppError';
import type {
  Billing,
  PurchaseOutcome,
  StoreReceipt,
} from '../services/accountServices';
import { getNativeErrorCode } from './nativeError';
import NativeBilling from './specs/NativeBilling';

function createReceipt(token: string): StoreReceipt {
  return { store: Platform.OS === 'ios' ? 'apple' : 'google', token };
}

function throwBillingError(cause: unknown): never {
  const nativeCode = getNativeErrorCode(cause) ?? 'unknown';
  const isUnavailable =
    nativeCode === 'storeUnavailable' || nativeCode === 'productNotFound';
  throw new AppError(
    isUnavailable ? 'storeUnavailable' : 'purchaseFailed',
    { nativeCode },
    { cause },
  );
}

async function purchaseProduct(
  productId: string,
  userId: string,
): Promise<PurchaseOutcome> {
  const { status, token } = await NativeBilling.purchaseProduct(
    productId,
    userId,
  ).catch(throwBillingError);
  if (status === 'pending' || status === 'cancelled') {
    return { status };
  }
  if ((status === 'purchased' || status === 'alreadyOwned') && token) {
    return { status, receipt: createReceipt(token) };
  }
  throw new AppError('purchaseFailed', { status });
}

export function createNativeBilling(): Billing {
  return {
    getProPrice: () =>
      NativeBilling.getPrice(PRO_PRODUCT_ID).catch(throwBillingError),
    // Apple requires a free product for the trial; Google Play has no trial for a one-time product.
    startTrial: async userId =>
      Platform.OS === 'ios' ? purchaseProduct(TRIAL_PRODUCT_ID, userId) : null,
    buyPro: userId => purchaseProduct(PRO_PRODUCT_ID, userId),
    restorePurchases: async () =>
      (await NativeBilling.restorePurchases().catch(throwBillingError)).map(
        createReceipt,
      ),
    listUnfinishedPurchases: async () =>
      (
        await NativeBilling.listUnfinishedPurchases().catch(throwBillingError)
      ).map(createReceipt),
    finishPurchase: ({ token }) =>
      NativeBilling.finishPurchase(token).catch(throwBillingError),
  };
}
