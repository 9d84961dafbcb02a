import { z } from 'zod';
import { idSchema, timestampSchema } from '../common';
import { designSchema } from '../design';

export const MAX_DESIGN_COUNT = 2000;
export const MAX_DESIGN_BYTES = 1024 * 1024;
export const MAX_PAGE_SIZE = 200;

/** Starts at 1 and grows with each accepted write or deletion. 0 means "not on the server yet". */
const revisionSchema = z.int32().min(0);

/** In a PUT, `revision` is the one that the edit started from. */
export const revisedDesignSchema = designSchema.extend({
  revision: revisionSchema.default(0),
});
export type RevisedDesign = z.infer<typeof revisedDesignSchema>;

export const revisionResponseSchema = z.object({ revision: revisionSchema });

export const revisionQuerySchema = z.object({
  revision: z.coerce.number().pipe(revisionSchema).optional(),
});

export const pageQuerySchema = z.object({
  cursor: z
    .string()
    .regex(/^\d{1,15}$/)
    .optional(),
  limit: z.coerce.number().int().min(1).max(MAX_PAGE_SIZE).default(50),
});
export type PageQuery = z.infer<typeof pageQuerySchema>;

const designSummarySchema = z.object({
  id: idSchema,
  revision: revisionSchema,
  isDeleted: z.literal(false),
  name: z.string(),
  updatedAt: timestampSchema,
  /** The revision that the thumbnail shows; null without a thumbnail. */
  thumbnailRevision: revisionSchema.nullable(),
});

const tombstoneSchema = z.object({
  id: idSchema,
  revision: revisionSchema,
  isDeleted: z.literal(true),
});

export const designListResponseSchema = z.object({
  designs: z.array(designSummarySchema),
  nextCursor: z.string().nullable(),
});
export type DesignListResponse = z.infer<typeof designListResponseSchema>;

export const designChangesResponseSchema = z.object({
  changes: z.array(
    z.discriminatedUnion('isDeleted', [designSummarySchema, tombstoneSchema]),
  ),
  /** Store it once `changes` are applied; the next request returns only later changes. */
  cursor: z.string(),
  hasMore: z.boolean(),
});
export type DesignChangesResponse = z.infer<typeof designChangesResponseSchema>;
export type DesignChange = DesignChangesResponse['changes'][number];
