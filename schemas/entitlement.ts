import { z } from 'zod';
import { timestampSchema } from './common';

export const DAY_MS = 24 * 60 * 60 * 1000;
export const TRIAL_DAY_COUNT = 7;
export const OFFLINE_CACHE_DAY_COUNT = 30;

/** An ended trial has status `none` and keeps its timestamps, which show that it was used. */
export const entitlementSchema = z.object({
  userId: z.uuid(),
  status: z.enum(['none', 'trial', 'pro']),
  trialStartedAt: timestampSchema.nullable(),
  trialEndsAt: timestampSchema.nullable(),
  purchaseId: z.string().nullable(),
  /** The server's time of this reply. */
  verifiedAt: timestampSchema,
});
export type Entitlement = z.infer<typeof entitlementSchema>;
