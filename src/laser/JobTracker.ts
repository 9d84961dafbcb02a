import type { JobRecord } from '../../schemas/burnJob';
import type { Failure } from '../errors/AppError';
import { LOCKED_FAILURE } from './firmwareCodes';
import { findTimelineSpan, isTooEarlyToEnd } from './jobTimeline';
import {
  getWorkPosition,
  hasJob,
  isHeld,
  isLocked,
  isSamePosition,
  ZERO_POINT,
  type LaserStatus,
} from './laserStatus';
import { REPLY_TIMEOUT_MS } from './timeouts';

/** Two Idle reports count only this far apart, since the state is briefly Idle between some moves. */
const MIN_IDLE_DURATION_MS = 250;

/** After a gap the estimate alone says how far the job got, so it is trusted only within this factor. */
const GAP_ESTIMATE_FACTOR = 2;

const STOPPED_EARLY: Failure = { code: 'jobStoppedEarly', details: {} };

export function completeJob<Job extends JobRecord>(job: Job): Job {
  return {
    ...job,
    state: 'done',
    progress_pct: 100,
    timelineSeconds: job.timeline?.estimatedSeconds ?? 0,
    remainingSeconds: 0,
  };
}

/**
 * The burn state machine, from the run command to the ending. It sends nothing. A card fault, a
 * reset and a power cut all end in Idle too, so `done` needs evidence.
 */
export class JobTracker {
  /** True from a gap until a report shows that the job is still running. */
  hasGap = false;
  private hasStarted = false;
  private firstIdleAtMs: number | null = null;
  private feedFactor = 1;

  constructor(public record: JobRecord) {}

  markGap(): void {
    this.hasGap = true;
    this.firstIdleAtMs = null;
  }

  /** Evidence of the start for a job that ends before any report shows it. */
  markStarted(): void {
    this.hasStarted = true;
  }

  endJob(
    state: 'stopped' | 'error' | 'unconfirmed',
    failure: Failure | null = null,
  ): void {
    this.record = { ...this.record, state, failure };
  }

  handleStatus(status: LaserStatus, nowMs: number): void {
    // An override that changed since the last report may have applied for the whole interval.
    const feedFactor = Math.max(this.feedFactor, status.feedFactor);
    this.feedFactor = status.feedFactor;
    const isStillPaused = this.record.state === 'paused' && isHeld(status);
    const seconds = isStillPaused
      ? 0
      : Math.max(0, nowMs - this.record.measuredAtMs) / 1000;
    const plannedSeconds = seconds * feedFactor;

    if (this.isOwnJob(status, plannedSeconds)) {
      this.hasGap = false;
      this.hasStarted = true;
      this.firstIdleAtMs = null;
      this.advance(status, seconds, plannedSeconds, nowMs);
      const state = isHeld(status) ? 'paused' : 'running';
      this.record = { ...this.record, state };
    } else if (this.hasGap) {
      this.endUnseen(status, plannedSeconds);
    } else if (isLocked(status)) {
      this.endJob('error', LOCKED_FAILURE);
    } else if (status.state !== 'Idle' || hasJob(status)) {
      this.endJob('unconfirmed');
    } else if (!this.hasStarted) {
      if (seconds * 1000 > REPLY_TIMEOUT_MS) {
        this.endJob('error', { code: 'jobNotStarted', details: {} });
      }
    } else if (this.firstIdleAtMs === null) {
      this.firstIdleAtMs = nowMs;
      this.advance(status, seconds, plannedSeconds, nowMs);
    } else if (Math.abs(nowMs - this.firstIdleAtMs) >= MIN_IDLE_DURATION_MS) {
      this.endSeen(status);
    }
  }

  private isOwnJob(status: LaserStatus, plannedSeconds: number): boolean {
    if (!hasJob(status) || isLocked(status)) {
      return false;
    }
    const { fileName, timeline, timelineSeconds } = this.record;
    if (status.sdJob?.fileName) {
      return status.sdJob.fileName.toUpperCase() === fileName;
    }
    // The last moves run without a name. After a gap they are this job's only if it can still be running.
    return (
      !this.hasGap ||
      (timeline !== null &&
        timelineSeconds + plannedSeconds <=
          timeline.estimatedSeconds * GAP_ESTIMATE_FACTOR)
    );
  }

  /** Moves along the timeline by the clock, within what the bytes read allow, and never backwards. */
  private advance(
    { sdJob, feedFactor }: LaserStatus,
    seconds: number,
    plannedSeconds: number,
    nowMs: number,
  ): void {
    const { timeline, gcodeBytes } = this.record;
    let { timelineSeconds, remainingSeconds } = this.record;
    let percent = sdJob?.percent ?? 0;
    if (timeline) {
      const { estimatedSeconds } = timeline;
      const { minSeconds, maxSeconds } = sdJob
        ? findTimelineSpan(timeline, gcodeBytes, sdJob.percent)
        : { minSeconds: 0, maxSeconds: estimatedSeconds };
      timelineSeconds = Math.max(
        timelineSeconds,
        minSeconds,
        Math.min(timelineSeconds + plannedSeconds, maxSeconds),
      );
      remainingSeconds =
        Math.max(0, estimatedSeconds - timelineSeconds) / feedFactor;
      percent = (100 * timelineSeconds) / estimatedSeconds || 0;
    }
    this.record = {
      ...this.record,
      progress_pct: Math.min(99, Math.max(this.record.progress_pct, percent)),
      timelineSeconds,
      remainingSeconds,
      elapsedSeconds: this.record.elapsedSeconds + seconds,
      measuredAtMs: nowMs,
    };
  }

  /** Every job ends at X0 Y0. */
  private isAtEndPoint(status: LaserStatus): boolean {
    const position = getWorkPosition(status, this.record.workOffset);
    return isSamePosition(position, ZERO_POINT);
  }

  private endSeen(status: LaserStatus): void {
    const { timeline, gcodeBytes, timelineSeconds } = this.record;
    const isTooEarly =
      timeline && isTooEarlyToEnd(timeline, gcodeBytes, timelineSeconds);
    if (isTooEarly || !this.isAtEndPoint(status)) {
      this.endJob('error', STOPPED_EARLY);
    } else {
      this.record = completeJob(this.record);
    }
  }

  /** The job ended during a gap: it can be shown to have failed, but never to have succeeded. */
  private endUnseen(status: LaserStatus, plannedSeconds: number): void {
    const { timeline, gcodeBytes, timelineSeconds, workOffset } = this.record;
    const latestSeconds =
      timelineSeconds + plannedSeconds * GAP_ESTIMATE_FACTOR;
    const isTooEarly =
      timeline && isTooEarlyToEnd(timeline, gcodeBytes, latestSeconds);
    // A restart zeroes the machine position, and may have followed a good ending.
    const { machinePosition } = status;
    const isStranded =
      status.state === 'Idle' &&
      !hasJob(status) &&
      machinePosition !== null &&
      !isSamePosition(machinePosition, ZERO_POINT) &&
      !isSamePosition(machinePosition, workOffset);
    if (isTooEarly || isStranded) {
      this.endJob('error', STOPPED_EARLY);
    } else {
      this.endJob('unconfirmed');
    }
  }
}
