import { z } from 'zod';
import { idSchema, timestampSchema } from './common';
import { designObjectSchema } from './designObject';
import { laserModelSchema, laserPowerSchema } from './laserProfile';
import {
  nameSchema,
  operationSchema,
  operationSettingsSchema,
} from './material';

export const DESIGN_FORMAT_VERSION = 1;
export const MAX_OBJECT_COUNT = 500;
export const MIN_ITEM_SIZE_MM = 5;
export const DEFAULT_MARGIN_MM = 2;

/** The item being burnt. A circle has `w_mm` and `h_mm` equal to its diameter. */
export const fitTargetSchema = z.object({
  shape: z.enum(['rectangle', 'circle']),
  w_mm: z.number().min(MIN_ITEM_SIZE_MM),
  h_mm: z.number().min(MIN_ITEM_SIZE_MM),
  margin_mm: z.number().min(0),
  /** Front-left corner of the item's bounds on the bed. */
  x_mm: z.number(),
  y_mm: z.number(),
});
export type FitTarget = z.infer<typeof fitTargetSchema>;

export const designSchema = z.object({
  formatVersion: z.literal(DESIGN_FORMAT_VERSION),
  id: idSchema,
  name: nameSchema,
  laserModelId: laserModelSchema,
  laserPower_w: laserPowerSchema,
  materialId: idSchema,
  /** The edits made in Preview. They belong to `materialId` on this laser, and go when either changes. */
  settingsOverrides: z.partialRecord(operationSchema, operationSettingsSchema),
  /** In paint order, back to front. */
  objects: z.array(designObjectSchema).max(MAX_OBJECT_COUNT),
  fitTarget: fitTargetSchema.optional(),
  createdAt: timestampSchema,
  updatedAt: timestampSchema,
  /** Relative to the app's data directory; empty until the design is saved. */
  thumbnailUri: z.string().max(200),
});
export type Design = z.infer<typeof designSchema>;
