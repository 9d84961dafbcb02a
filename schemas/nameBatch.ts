import { z } from 'zod';
import { idSchema } from './common';
import { designSchema } from './design';
import { nameSchema } from './material';

export const MAX_BATCH_SIZE = 200;

const batchEntrySchema = z.object({
  id: idSchema,
  name: nameSchema,
  status: z.enum(['pending', 'done', 'skipped']),
});
export type BatchEntry = z.infer<typeof batchEntrySchema>;

export const nameBatchSchema = z.object({
  /** A copy of the design, so that the batch outlives the draft. */
  template: designSchema,
  /** The text object that each name replaces. */
  objectId: idSchema,
  entries: z.array(batchEntrySchema).min(1).max(MAX_BATCH_SIZE),
});
export type NameBatch = z.infer<typeof nameBatchSchema>;
