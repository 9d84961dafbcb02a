import type { JobRecord } from '../../schemas/burnJob';
import type { Failure } from '../errors/AppError';
import { FIRMWARE_FAMILIES, type FirmwareFamily } from './families';
import { describeFirmwareCode, LOCKED_FAILURE } from './firmwareCodes';
import { advanceProgress, isTooEarlyToEnd } from './jobTimeline';
import {
  getWorkPosition,
  hasJob,
  isHeld,
  isLocked,
  isSamePosition,
  ZERO_POINT,
  type LaserStatus,
} from './laserStatus';
import type { LaserLine } from './lineParser';
import { REPLY_TIMEOUT_MS } from './timeouts';

/** Two Idle reports count only this far apart, since the state is briefly Idle between some moves. */
const MIN_IDLE_DURATION_MS = 250;

/** After a gap the estimate alone says how far the job got, so it is trusted only within this factor. */
const GAP_ESTIMATE_FACTOR = 2;

/** Printed by MKS and grblHAL when a file ends. */
const END_OF_FILE_PATTERN = /SD Print Finish|Pgm End/;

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
  /** True once the reports show a good ending, until `confirmEnding` is called. */
  isAwaitingModalState = false;
  private hasStarted = false;
  private firstIdleAtMs: number | null = null;
  private feedFactor = 1;

  constructor(public record: JobRecord) {}

  markGap(): void {
    this.hasGap = true;
    this.isAwaitingModalState = false;
    this.firstIdleAtMs = null;
  }

  endJob(
    state: 'stopped' | 'error' | 'unconfirmed',
    failure: Failure | null = null,
  ): void {
    this.record = { ...this.record, state, failure };
  }

  handleLine(line: LaserLine, family: FirmwareFamily): void {
    switch (line.kind) {
      // These two are the evidence of a start for a job that ends before any report shows it.
      case 'ok':
        // An unknown firmware might acknowledge a run command that it does not implement.
        this.hasStarted ||= family !== FIRMWARE_FAMILIES.unknown;
        break;
      case 'text':
        this.hasStarted ||= END_OF_FILE_PATTERN.test(line.text);
        break;
      case 'banner':
        this.endJob('error', { code: 'laserRestarted', details: {} });
        break;
      case 'alarm':
        this.endJob(
          'error',
          describeFirmwareCode('alarm', line.number, family),
        );
        break;
      case 'error':
      case 'fileError':
        // The one command sent while the job is tracked is `$G`, which a firmware may refuse.
        if (!this.isAwaitingModalState) {
          this.endJob(
            'error',
            describeFirmwareCode('error', line.number, family),
          );
        }
        break;
    }
  }

  /**
   * `modalLines` is the reply to `$G`. A file that ends with `M5` and leaves the beam enabled was cut
   * short, even with the head at X0 Y0 and the clock nearly run out, as between two passes of a cut.
   */
  confirmEnding(modalLines: string[]): void {
    if (modalLines.some(line => /^\[GC:.*\bM[34]\b/.test(line))) {
      this.endJob('error', STOPPED_EARLY);
    } else {
      this.record = completeJob(this.record);
    }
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
    const interval = { seconds, plannedSeconds, endMs: nowMs };

    if (this.isOwnJob(status, plannedSeconds)) {
      this.hasGap = false;
      this.hasStarted = true;
      this.firstIdleAtMs = null;
      this.record = {
        ...advanceProgress(this.record, status, interval),
        state: isHeld(status) ? 'paused' : 'running',
      };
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
      this.record = advanceProgress(this.record, status, interval);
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
      this.isAwaitingModalState = true;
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
