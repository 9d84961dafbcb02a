import type { ServerConfig } from '../config';
import { ApiError } from '../http/ApiError';
import { verifyAppleTransaction } from './appleTransactions';
import { createGooglePlayClient } from './googlePlayClient';
import { verifyGooglePurchase } from './googlePurchases';
import type { ReceiptVerifier } from './receipts';

export function createStoreVerifier({
  apple,
  google,
}: Pick<ServerConfig, 'apple' | 'google'>): ReceiptVerifier {
  const playClient = google && createGooglePlayClient(google);
  return async ({ store, token }) => {
    if (store === 'apple' && apple) {
      return verifyAppleTransaction(apple, token);
    }
    if (store === 'google' && playClient) {
      return verifyGooglePurchase(playClient, token);
    }
    throw new ApiError('storeUnavailable', `store=${store} is not configured`);
  };
}
