import { z } from 'zod';
import {
  DAY_MS,
  entitlementSchema,
  OFFLINE_CACHE_DAY_COUNT,
  type Entitlement,
} from '../../../schemas/entitlement';

/** Network time corrections move the device clock back by less than this. */
const CLOCK_TOLERANCE_MS = 10 * 60 * 1000;

/** The `...ClockMs` fields are readings of the device clock, which the user can set. */
export const entitlementCacheSchema = z.object({
  entitlement: entitlementSchema,
  receivedClockMs: z.number(),
  currentClockMs: z.number(),
  maxClockMs: z.number(),
});
export type EntitlementCache = z.infer<typeof entitlementCacheSchema>;

/** `unverified`: the cache grants Pro but is too old, or its age is unknown. */
export type ProAccess = 'granted' | 'required' | 'unverified';

export function createEntitlementCache(
  entitlement: Entitlement,
  clockMs: number,
): EntitlementCache {
  return {
    entitlement,
    receivedClockMs: clockMs,
    currentClockMs: clockMs,
    maxClockMs: clockMs,
  };
}

/** Uses the highest reading, so that setting the clock back never reduces the age. */
function calculateAgeMs(cache: EntitlementCache): number {
  return cache.maxClockMs - cache.receivedClockMs;
}

/** Counts from the server's time, so a constant offset of the device clock has no effect. */
export function calculateTrialRemainingMs(cache: EntitlementCache): number {
  const { status, trialEndsAt, verifiedAt } = cache.entitlement;
  if (status !== 'trial' || !trialEndsAt) {
    return 0;
  }
  const serverTimeMs = Date.parse(verifiedAt) + calculateAgeMs(cache);
  return Math.max(0, Date.parse(trialEndsAt) - serverTimeMs);
}

export function getProAccess(cache: EntitlementCache | null): ProAccess {
  if (!cache) {
    return 'required';
  }
  if (
    cache.entitlement.status !== 'pro' &&
    calculateTrialRemainingMs(cache) === 0
  ) {
    return 'required';
  }
  const isExpired = calculateAgeMs(cache) >= OFFLINE_CACHE_DAY_COUNT * DAY_MS;
  // The age does not grow while the clock is behind its highest reading.
  const isClockSetBack =
    cache.currentClockMs < cache.maxClockMs - CLOCK_TOLERANCE_MS;
  return isExpired || isClockSetBack ? 'unverified' : 'granted';
}
