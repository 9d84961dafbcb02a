import { z } from 'zod';
import { createRangeSchema, idSchema } from './common';
import { laserModelSchema, laserPowerSchema } from './laserProfile';

export const OPERATIONS = ['engrave', 'score', 'cut'] as const;
export const operationSchema = z.enum(OPERATIONS);
export type Operation = z.infer<typeof operationSchema>;

export const POWER_RANGE_PCT = { min: 1, max: 100, isInteger: true };
export const SPEED_RANGE_MMMIN = { min: 100, max: 6000, isInteger: true };
export const PASSES_RANGE = { min: 1, max: 10, isInteger: true };
export const LINE_INTERVAL_RANGE_MM = { min: 0.05, max: 0.5 };
export const THICKNESS_RANGE_MM = { min: 0.1, max: 20 };
export const MAX_NAME_LENGTH = 60;

export const nameSchema = z.string().trim().min(1).max(MAX_NAME_LENGTH);
const powerSchema = createRangeSchema(POWER_RANGE_PCT);
const speedSchema = createRangeSchema(SPEED_RANGE_MMMIN);
const passesSchema = createRangeSchema(PASSES_RANGE);

export const operationSettingsSchema = z.object({
  power_pct: powerSchema,
  speed_mmmin: speedSchema,
  passes: passesSchema,
});
export type OperationSettings = z.infer<typeof operationSettingsSchema>;

export const BASE_MATERIAL_IDS = [
  'wood',
  'plywood',
  'hardwood',
  'bamboo',
  'mdf',
  'cork',
  'slate',
  'leather',
  'leatherette',
  'leatherette-light',
  'card',
  'acrylic',
  'metal',
  'denim',
] as const;
export const baseMaterialIdSchema = z.enum(BASE_MATERIAL_IDS);
export type BaseMaterialId = z.infer<typeof baseMaterialIdSchema>;

export const materialPresetSchema = z.object({
  id: idSchema,
  name: nameSchema,
  /** Selects the look and the hazard. A built-in preset's `id` equals it. */
  baseMaterialId: baseMaterialIdSchema,
  /** True when the mark is lighter than the surface. */
  dark: z.boolean(),
  laserModel: laserModelSchema,
  laserPower_w: laserPowerSchema,
  engravePower_pct: powerSchema,
  speed_mmmin: speedSchema,
  passes: passesSchema,
  lineInterval_mm: createRangeSchema(LINE_INTERVAL_RANGE_MM),
  scorePower_pct: powerSchema,
  scoreSpeed_mmmin: speedSchema,
  scorePasses: passesSchema,
  /** 0 when the material cannot be cut. */
  cutPower_pct: createRangeSchema({ ...POWER_RANGE_PCT, min: 0 }),
  cutSpeed_mmmin: speedSchema,
  cutPasses: passesSchema,
  cutThickness_mm: createRangeSchema(THICKNESS_RANGE_MM).optional(),
  builtIn: z.boolean(),
});
export type MaterialPreset = z.infer<typeof materialPresetSchema>;
