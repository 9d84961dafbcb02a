import type { JobRecord, JobTimeline } from '../../schemas/burnJob';
import type { LaserStatus } from './laserStatus';

/** Covers the rounding of the reported percentage. */
const BYTE_TOLERANCE_FRACTION = 0.001;

/** The controller stops reading at the closing `M5` until the motion ends, a few lines short of the end. */
const BYTE_TOLERANCE_COUNT = 64;

/** How much of the whole estimate may be left at the end. It is twice the estimate's own error. */
const ESTIMATE_TOLERANCE_FRACTION = 0.1;

/** Added for the moves after the last byte is read, which only the clock can follow. */
const TAIL_TOLERANCE_FRACTION = 0.15;

/**
 * Returns the span of the timeline in which the controller has read `percent` of the file. It is
 * narrow for a long job, and the whole timeline for one that fits in the planner.
 */
function findTimelineSpan(
  { checkpoints, estimatedSeconds }: JobTimeline,
  byteCount: number,
  percent: number,
): { minSeconds: number; maxSeconds: number } {
  const readByteCount = (byteCount * percent) / 100;
  const tolerance = byteCount * BYTE_TOLERANCE_FRACTION + BYTE_TOLERANCE_COUNT;
  let minSeconds = 0;
  for (const { byteOffset, elapsedSeconds } of checkpoints) {
    if (byteOffset > readByteCount + tolerance) {
      return { minSeconds, maxSeconds: elapsedSeconds };
    }
    if (byteOffset < readByteCount - tolerance) {
      minSeconds = elapsedSeconds;
    }
  }
  return { minSeconds, maxSeconds: estimatedSeconds };
}

/** True when a job that is at `timelineSeconds` cannot have finished. */
export function isTooEarlyToEnd(
  timeline: JobTimeline,
  byteCount: number,
  timelineSeconds: number,
): boolean {
  const { estimatedSeconds } = timeline;
  const tailSeconds =
    estimatedSeconds - findTimelineSpan(timeline, byteCount, 100).minSeconds;
  return (
    estimatedSeconds - timelineSeconds >
    estimatedSeconds * ESTIMATE_TOLERANCE_FRACTION +
      tailSeconds * TAIL_TOLERANCE_FRACTION
  );
}

/** The time between two status reports, without pauses. */
interface ReportInterval {
  seconds: number;
  /** How much of the timeline it covers at the feed override. */
  plannedSeconds: number;
  endMs: number;
}

/** Moves along the timeline by the clock, within what the bytes read allow, and never backwards. */
export function advanceProgress(
  record: JobRecord,
  { sdJob, feedFactor }: LaserStatus,
  interval: ReportInterval,
): JobRecord {
  const { timeline, gcodeBytes } = record;
  let { timelineSeconds, remainingSeconds } = record;
  let percent = sdJob?.percent ?? 0;
  if (timeline) {
    const { estimatedSeconds } = timeline;
    const { minSeconds, maxSeconds } = sdJob
      ? findTimelineSpan(timeline, gcodeBytes, sdJob.percent)
      : { minSeconds: 0, maxSeconds: estimatedSeconds };
    timelineSeconds = Math.max(
      timelineSeconds,
      minSeconds,
      Math.min(timelineSeconds + interval.plannedSeconds, maxSeconds),
    );
    remainingSeconds =
      Math.max(0, estimatedSeconds - timelineSeconds) / feedFactor;
    percent = (100 * timelineSeconds) / estimatedSeconds || 0;
  }
  return {
    ...record,
    progress_pct: Math.min(99, Math.max(record.progress_pct, percent)),
    timelineSeconds,
    remainingSeconds,
    elapsedSeconds: record.elapsedSeconds + interval.seconds,
    measuredAtMs: interval.endMs,
  };
}
