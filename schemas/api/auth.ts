import { z } from 'zod';
import { entitlementSchema } from '../entitlement';

export const CODE_LENGTH = 6;
export const CODE_LIFETIME_MINUTES = 10;

export const emailSchema = z
  .string()
  .trim()
  .toLowerCase()
  .max(254)
  .pipe(z.email({ pattern: z.regexes.html5Email }).regex(/@.+\../));

export const emailStartRequestSchema = z.object({ email: emailSchema });

export const emailVerifyRequestSchema = z.object({
  email: emailSchema,
  code: z.string().trim().length(CODE_LENGTH).regex(/^\d+$/),
});

export const sessionResponseSchema = z.object({
  token: z.string(),
  email: z.string(),
  entitlement: entitlementSchema,
});
export type SessionResponse = z.infer<typeof sessionResponseSchema>;

export const accountResponseSchema = z.object({
  email: z.string(),
  passkeyCount: z.int(),
});
export type AccountResponse = z.infer<typeof accountResponseSchema>;

/** `register` needs a session; `signIn` creates one. */
const passkeyPurposeSchema = z.enum(['register', 'signIn']);
export type PasskeyPurpose = z.infer<typeof passkeyPurposeSchema>;

export const passkeyOptionsRequestSchema = z.object({
  purpose: passkeyPurposeSchema.default('signIn'),
});

export const passkeyOptionsResponseSchema = z.object({
  challengeId: z.uuid(),
  /** WebAuthn's creation or request options, in their JSON form. */
  options: z.looseObject({ challenge: z.string() }),
});

const base64UrlSchema = z.string().regex(/^[\w-]+={0,2}$/);

const credentialSchema = z.object({
  id: base64UrlSchema.max(1400),
  rawId: base64UrlSchema,
  // react-native-passkey can omit `type`, which has only this value.
  type: z.literal('public-key').default('public-key'),
});

export const passkeyVerifyRequestSchema = z.discriminatedUnion('purpose', [
  z.object({
    purpose: z.literal('register'),
    challengeId: z.uuid(),
    credential: credentialSchema.extend({
      response: z.object({
        clientDataJSON: base64UrlSchema,
        attestationObject: base64UrlSchema,
      }),
    }),
  }),
  z.object({
    purpose: z.literal('signIn'),
    challengeId: z.uuid(),
    credential: credentialSchema.extend({
      response: z.object({
        clientDataJSON: base64UrlSchema,
        authenticatorData: base64UrlSchema,
        signature: base64UrlSchema,
      }),
    }),
  }),
]);
export type PasskeyVerifyRequest = z.infer<typeof passkeyVerifyRequestSchema>;
