import { z } from 'zod';
import { idSchema, timestampSchema } from './common';
import { designSchema } from './design';

/** `ready` lasts from the verified upload until the laser is seen to run the file. */
export const JOB_STATES = [
  'building',
  'uploading',
  'ready',
  'running',
  'paused',
  'done',
  'stopped',
  'error',
  'unconfirmed',
] as const;
export type JobState = (typeof JOB_STATES)[number];

/** True while nothing has been told to fire, so that Stop only cancels the transfer. */
export function isJobPreparing(state: JobState): boolean {
  return state === 'building' || state === 'uploading';
}

/** True while the laser may be executing the file. */
export function isJobOnLaser(state: JobState): boolean {
  return state === 'ready' || state === 'running' || state === 'paused';
}

export function isJobActive(state: JobState): boolean {
  return isJobPreparing(state) || isJobOnLaser(state);
}

export const cardFileNameSchema = z.string().regex(/^[A-Z0-9]{1,8}\.NC$/);

const failureSchema = z.object({
  code: z.string(),
  details: z.record(z.string(), z.union([z.string(), z.number()])),
});

const boundsSchema = z.object({
  minX: z.number(),
  minY: z.number(),
  maxX: z.number(),
  maxY: z.number(),
});

const jobTimelineSchema = z.object({
  estimatedSeconds: z.number().min(0),
  checkpoints: z.array(
    z.object({
      byteOffset: z.number(),
      elapsedSeconds: z.number(),
      markedBounds: boundsSchema.nullable(),
    }),
  ),
});
export type JobTimeline = z.infer<typeof jobTimelineSchema>;

/** The part of a job that the laser layer maintains. It is enough to find the job after a restart. */
export const jobRecordSchema = z.object({
  fileName: cardFileNameSchema,
  gcodeBytes: z.int().min(0),
  state: z.enum(JOB_STATES),
  /** Progress of the burn; it reaches 100 only with `done`. */
  progress_pct: z.number().min(0).max(100),
  startedAt: timestampSchema.optional(),
  failure: failureSchema.nullable(),
  /** Null until the file is built, and for a file that the app did not plan. */
  timeline: jobTimelineSchema.nullable(),
  /** The head's position on `timeline`: checkpoints up to here are burnt. */
  timelineSeconds: z.number().min(0),
  /** Burning time, without pauses. */
  elapsedSeconds: z.number().min(0),
  remainingSeconds: z.number().min(0).nullable(),
  /** When the three durations were last brought up to date. */
  measuredAtMs: z.number(),
  /** Machine coordinates of X0 Y0 when the job started. */
  workOffset: z.object({ x: z.number(), y: z.number() }).nullable(),
});
export type JobRecord = z.infer<typeof jobRecordSchema>;

/** What is burnt. The design is a snapshot, so later edits do not change the monitor or "Burn again". */
export const burnSubjectSchema = z.object({
  design: designSchema,
  /** Names the feature that made the design, which decides what follows the burn. */
  source: z.enum(['draft', 'grid', 'testCard', 'batch']),
  /** Opaque to the laser code; a batch stores which name this is. */
  sourceKey: z.string().optional(),
  /** Repeats only the cuts, for a piece that did not come free. */
  isCutsOnly: z.boolean().optional(),
});
export type BurnSubject = z.infer<typeof burnSubjectSchema>;

export const burnJobSchema = jobRecordSchema.extend({
  id: idSchema,
  designId: idSchema,
  /** `failure` in the user's words. */
  errorMessage: z.string().optional(),
  subject: burnSubjectSchema,
});
export type BurnJob = z.infer<typeof burnJobSchema>;
