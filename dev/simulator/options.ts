import { z } from 'zod';

export const FAMILY_IDS = [
  'mks',
  'grblEsp32',
  'fluidNc3',
  'fluidNc4',
  'grblHal',
  'unknown',
] as const;
export type FamilyId = (typeof FAMILY_IDS)[number];

export const pointSchema = z.object({ x: z.number(), y: z.number() });
export type Point = z.infer<typeof pointSchema>;

export const laserOptionsSchema = z.strictObject({
  family: z.enum(FAMILY_IDS),
  /** Simulated seconds of motion per second of `Date.now`. Zero freezes the motion. */
  timeScale: z.number().min(0),
  /** The physical travel, which `$130` and `$131` report. */
  bedWidthMm: z.number().positive(),
  bedHeightMm: z.number().positive(),
  maxFeedMmPerMin: z.number().positive(),
  accelerationMmPerS2: z.number().positive(),
  /** Null takes the family's depth. */
  plannerBlockCount: z.number().int().min(2).nullable(),
  /** `$30`. */
  maxS: z.number().positive(),
  /** `$Laser/FullPower`, which overrides `$30` on MKS and Grbl_ESP32. Null: no such setting. */
  fullPowerS: z.number().positive().nullable(),
  /** `$32`. */
  isLaserModeOn: z.boolean(),
  /** Null takes the family's: read-only on FluidNC, writable elsewhere. */
  laserModeAccess: z.enum(['writable', 'readOnly', 'unreadable']).nullable(),
  /** Null disables homing. A right or rear corner gives negative machine coordinates. */
  homingCorner: z
    .enum(['frontLeft', 'frontRight', 'rearLeft', 'rearRight'])
    .nullable(),
  isLockedAtPowerOn: z.boolean(),
  /** A reversed axis moves the head left, or to the front, for a positive command. */
  isXReversed: z.boolean(),
  isYReversed: z.boolean(),
  /** Physical position at construction, in mm from the front-left corner. */
  initialHeadPosition: pointSchema,
  /** The stored G54 offset. */
  workOffset: pointSchema,
  /** `$10` bit 0: MPos rather than WPos. */
  isMachinePositionReported: z.boolean(),
  /** `$13`. */
  isReportedInInches: z.boolean(),
  hasCard: z.boolean(),
  cardCapacityBytes: z.number().int().min(0),
  /** Null does not throttle. Not affected by `timeScale`. */
  uploadBytesPerSecond: z.number().positive().nullable(),
  /** Minimum duration of `Hold:1`. Not affected by `timeScale`. */
  holdDelayMs: z.number().min(0),
  /** Latency of TCP output. The lines produced within it arrive joined. */
  replyDelayMs: z.number().min(0),
  /** Splits TCP output into packets of this size. Null does not split. */
  packetByteCount: z.number().int().positive().nullable(),
  /** Adds unknown and empty status fields, and unsolicited messages. */
  hasUnknownOutput: z.boolean(),
});
export type LaserOptions = z.infer<typeof laserOptionsSchema>;

export const DEFAULT_OPTIONS: LaserOptions = {
  family: 'mks',
  timeScale: 1,
  bedWidthMm: 100,
  bedHeightMm: 100,
  maxFeedMmPerMin: 6000,
  accelerationMmPerS2: 500,
  plannerBlockCount: null,
  maxS: 1000,
  fullPowerS: null,
  isLaserModeOn: true,
  laserModeAccess: null,
  homingCorner: null,
  isLockedAtPowerOn: false,
  isXReversed: false,
  isYReversed: false,
  initialHeadPosition: { x: 0, y: 0 },
  workOffset: { x: 0, y: 0 },
  isMachinePositionReported: true,
  isReportedInInches: false,
  hasCard: true,
  cardCapacityBytes: 2 ** 32,
  uploadBytesPerSecond: null,
  holdDelayMs: 0,
  replyDelayMs: 0,
  packetByteCount: null,
  hasUnknownOutput: false,
};

export const uploadFaultSchema = z.enum([
  /** HTTP 200 with this status; nothing is stored. */
  'Upload failed',
  /** HTTP 500. */
  'serverError',
  /** HTTP 200 with the captive portal's page; nothing is stored. */
  'htmlPage',
  /** A success status without the file. */
  'discard',
  /** A success status with half of the file. */
  'truncate',
  /** The last three happen halfway through the body. */
  'disconnect',
  'stall',
  'powerOff',
]);
export type UploadFault = z.infer<typeof uploadFaultSchema>;

export const jobFaultSchema = z.enum([
  /** A line is corrupt, with the family's reaction. */
  'badLine',
  /** Reading fails, and the firmware takes that for the end of the file. */
  'cardError',
  /** `ALARM:1`. */
  'alarm',
  'powerCycle',
]);
export type JobFault = z.infer<typeof jobFaultSchema>;
