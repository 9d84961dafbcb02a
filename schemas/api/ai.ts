import { z } from 'zod';
import { idSchema } from '../common';

export const PROMPT_LENGTH_RANGE = { min: 3, max: 300 };
export const MAX_AI_RESULT_COUNT = 4;
export const MAX_AI_REQUESTS_PER_DAY = 30;

export const promptSchema = z
  .string()
  .trim()
  .min(PROMPT_LENGTH_RANGE.min)
  .max(PROMPT_LENGTH_RANGE.max);

export const aiArtRequestSchema = z.discriminatedUnion('kind', [
  z.object({ kind: z.literal('text2art'), prompt: promptSchema }),
  z.object({ kind: z.literal('photo2sketch'), sourceMediaId: idSchema }),
]);
export type AiArtRequest = z.infer<typeof aiArtRequestSchema>;

export const aiArtCreatedResponseSchema = z.object({ id: z.uuid() });

export const aiArtResponseSchema = z.object({
  status: z.enum(['pending', 'done', 'failed']),
  /** PNG files, relative to the API's base URL. They need the owner's Bearer token. */
  resultUrls: z.array(z.string()).max(MAX_AI_RESULT_COUNT),
});
export type AiArtResponse = z.infer<typeof aiArtResponseSchema>;

export const aiAvailabilityResponseSchema = z.object({
  isAvailable: z.boolean(),
});
