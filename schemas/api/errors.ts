import { z } from 'zod';

/** Every error code of the API, with its HTTP status. The app opens Sign-in on 401 and the Paywall on 403. */
export const API_ERROR_STATUSES = {
  invalidRequest: 400,
  invalidCode: 400,
  codeExpired: 400,
  invalidPasskey: 400,
  invalidReceipt: 400,
  invalidMedia: 400,
  signInRequired: 401,
  proRequired: 403,
  notFound: 404,
  trialAlreadyUsed: 409,
  purchasePending: 409,
  purchaseRevoked: 409,
  purchaseOfAnotherAccount: 409,
  passkeyQuotaExceeded: 409,
  revisionConflict: 409,
  mediaMissing: 409,
  mediaConflict: 409,
  designQuotaExceeded: 409,
  storageQuotaExceeded: 409,
  payloadTooLarge: 413,
  unsupportedMediaType: 415,
  rateLimited: 429,
  aiQuotaExceeded: 429,
  internalError: 500,
  mailUnavailable: 503,
  storeUnavailable: 503,
  aiUnavailable: 503,
  databaseUnavailable: 503,
} as const;
export type ApiErrorCode = keyof typeof API_ERROR_STATUSES;

/** `code` is any string, so that a released app can read the errors of a newer server. */
export const errorResponseSchema = z.object({
  code: z.string(),
  message: z.string(),
  /** With `rateLimited`. */
  retryAfterSeconds: z.int().optional(),
  /** With `mediaMissing`: the media to upload before the request is repeated. */
  mediaIds: z.array(z.string()).optional(),
});
export type ErrorResponse = z.infer<typeof errorResponseSchema>;
