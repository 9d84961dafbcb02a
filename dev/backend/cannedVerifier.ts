import type { ReceiptVerifier } from '../../server/src/billing/receipts';
import { ApiError } from '../../server/src/http/ApiError';
import { CANNED_TOKEN_PREFIX } from '../billing.fake';

const TOKEN_PATTERN = new RegExp(
  `^${CANNED_TOKEN_PREFIX}(pro|trial):([\\w-]{1,64})$`,
);

/** Accepts the receipts of the fake billing. The production entry point cannot import it. */
export const verifyCannedReceipt: ReceiptVerifier = async ({
  store,
  token,
}) => {
  const [, product, buyerId] = token.match(TOKEN_PATTERN) ?? [];
  if (product !== 'pro' && product !== 'trial') {
    throw new ApiError('invalidReceipt', 'token is not a canned receipt');
  }
  return {
    store,
    storePurchaseId: token,
    product,
    buyerId,
    isTest: true,
    isRevoked: false,
    statusChangedAt: new Date(),
  };
};
