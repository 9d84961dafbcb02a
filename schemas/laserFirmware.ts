import { z } from 'zod';

export const FIRMWARE_FAMILY_IDS = [
  'mks',
  'grblEsp32',
  'fluidNc3',
  'fluidNc4',
  'grblHal',
  'unknown',
] as const;
export type FirmwareFamilyId = (typeof FIRMWARE_FAMILY_IDS)[number];

const axisValuesSchema = z.object({
  x: z.number().positive(),
  y: z.number().positive(),
});

/**
 * What the laser reported about itself; null where it reported nothing. It is stored because it
 * cannot be read during a job, and because estimates are made offline.
 */
export const laserFirmwareSchema = z.object({
  familyId: z.enum(FIRMWARE_FAMILY_IDS),
  version: z.string(),
  laserMode: z.enum(['on', 'off', 'unknown']),
  /** The S value of full power. */
  maxS: z.number().positive().nullable(),
  maxFeedMmPerMin: axisValuesSchema.nullable(),
  accelerationMmPerS2: axisValuesSchema.nullable(),
  travelMm: axisValuesSchema.nullable(),
  plannerBlockCount: z.int().positive(),
  reportsInches: z.boolean(),
  canHome: z.boolean(),
  /** `$23`: bit 0 is X and bit 1 is Y; a set bit homes towards the axis's negative end. */
  homingDirectionMask: z.int().nullable(),
  homingPullOffMm: z.number().min(0),
});
export type LaserFirmware = z.infer<typeof laserFirmwareSchema>;
