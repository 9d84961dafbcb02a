import { z } from 'zod';

export const PRO_PRODUCT_ID = 'app.emberfly.pro';
/** A zero-price product of the App Store. Google Play has none. */
export const TRIAL_PRODUCT_ID = 'app.emberfly.trial';

export const receiptSchema = z.object({
  store: z.enum(['apple', 'google']),
  /** Apple's signed transaction, or Google's purchase token. */
  token: z.string().min(1).max(20000),
});
export type Receipt = z.infer<typeof receiptSchema>;
