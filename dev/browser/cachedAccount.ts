import { DAY_MS, TRIAL_DAY_COUNT } from '../../schemas/entitlement';
import { createEntitlementCache } from '../../src/store/account/entitlementCache';

const CACHED_USER = {
  id: '5b1f0c1e-7a53-4c0a-9d4e-2f6a8b3c9d10',
  email: 'cached@emberfly.test',
};

/** The `storedState` of a user whose entitlement was cached `ageDays` ago. It needs no backend. */
export function createCachedAccountState(
  status: 'trial' | 'pro' = 'pro',
  ageDays = 0,
) {
  const verifiedMs = Date.now() - ageDays * DAY_MS;
  const verifiedAt = new Date(verifiedMs).toISOString();
  const trialEndsAt = new Date(verifiedMs + TRIAL_DAY_COUNT * DAY_MS);
  const entitlement = {
    userId: CACHED_USER.id,
    status,
    trialStartedAt: verifiedAt,
    trialEndsAt: trialEndsAt.toISOString(),
    purchaseId: status === 'pro' ? 'cached-purchase' : null,
    verifiedAt,
  };
  return {
    account: {
      user: CACHED_USER,
      isSessionExpired: false,
      cache: createEntitlementCache(entitlement, verifiedMs),
    },
  };
}
