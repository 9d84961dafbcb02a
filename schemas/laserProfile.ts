import { z } from 'zod';
import { createRangeSchema, idSchema, timestampSchema } from './common';

export const LASER_MODELS = [
  'T1_3W',
  'T1_7W',
  'T1_12W',
  'A4_400',
  'K4_400',
  'GENERIC',
] as const;
export const laserModelSchema = z.enum(LASER_MODELS);
export type LaserModel = z.infer<typeof laserModelSchema>;

export const LASER_POWERS_W = [3, 7, 12] as const;
export const laserPowerSchema = z.literal(LASER_POWERS_W);
export type LaserPower = z.infer<typeof laserPowerSchema>;

export const BED_CORNERS = [
  'frontLeft',
  'frontRight',
  'rearLeft',
  'rearRight',
] as const;

export const BED_SIZE_RANGE_MM = { min: 50, max: 1000 };
export const MAX_S_RANGE = { min: 1, max: 100000, isInteger: true };
export const PORT_RANGE = { min: 1, max: 65535, isInteger: true };
export const SCAN_OFFSET_RANGE_MM = { min: -2, max: 2 };

const PRIVATE_IPV4_PATTERN =
  /^(10|127|192\.168|169\.254|172\.(1[6-9]|2\d|3[01]))\./;
const LOCAL_NAME_PATTERN = /^[a-z][a-z0-9-]*(\.(local|lan|home\.arpa))?$/i;

/** The laser is reached without encryption, so its address must be on the local network. */
export const laserHostSchema = z.union([
  z.ipv4().regex(PRIVATE_IPV4_PATTERN),
  z.string().regex(LOCAL_NAME_PATTERN),
]);

/** The Wi-Fi password is not a field: it lives in the keychain, under the profile's `id`. */
export const laserProfileSchema = z.object({
  id: idSchema,
  model: laserModelSchema,
  power_w: laserPowerSchema,
  bedW_mm: createRangeSchema(BED_SIZE_RANGE_MM),
  bedH_mm: createRangeSchema(BED_SIZE_RANGE_MM),
  maxS: createRangeSchema(MAX_S_RANGE),
  ssid: z.string().max(32),
  host: laserHostSchema,
  /** HTTP port. */
  port: createRangeSchema(PORT_RANGE),
  tcpPort: createRangeSchema(PORT_RANGE),
  homingCorner: z.enum(BED_CORNERS),
  /** True when a positive X move takes the head to the left. */
  isXReversed: z.boolean(),
  /** True when a positive Y move takes the head to the front. */
  isYReversed: z.boolean(),
  scanOffset_mm: createRangeSchema(SCAN_OFFSET_RANGE_MM),
  isOneWayScan: z.boolean(),
  /** Result of the guided test, for firmware whose laser mode cannot be read. */
  isLaserModeTested: z.boolean(),
  lastConnectedAt: timestampSchema.optional(),
});
export type LaserProfile = z.infer<typeof laserProfileSchema>;
