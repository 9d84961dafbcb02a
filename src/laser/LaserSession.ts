import {
  isJobOnLaser,
  jobRecordSchema,
  type JobRecord,
} from '../../schemas/burnJob';
import type { LaserFirmware } from '../../schemas/laserFirmware';
import type { LaserProfile } from '../../schemas/laserProfile';
import { AppError, type Failure } from '../errors/AppError';
import { Activities } from './Activities';
import { Connection, type LaserNetwork } from './Connection';
import { FIRMWARE_FAMILIES, type FirmwareFamily } from './families';
import { describeFirmwareCode, LOCKED_FAILURE } from './firmwareCodes';
import { JobTracker } from './JobTracker';
import { INITIAL_LASER_STATE, type LaserState } from './laserState';
import { hasJob, isHeld, isLocked, type LaserStatus } from './laserStatus';
import type { LaserLine } from './lineParser';
import { mirrorReversedAxes, Origin } from './Origin';
import { runStopSequence } from './stopSequence';
import type { LaserTransport } from './transport';

export interface SessionOptions {
  transport: LaserTransport;
  getProfile(): LaserProfile;
  getFirmware(): LaserFirmware | null;
  setFirmware(firmware: LaserFirmware): void;
  network: LaserNetwork;
  /** Receives only the fields whose values changed. */
  onStateChange(changes: Partial<LaserState>): void;
  onJobChange(record: JobRecord): void;
}

/** What the app knows about one laser, across connections. The procedures in this directory act on it. */
export class LaserSession {
  state = INITIAL_LASER_STATE;
  readonly origin = new Origin();
  readonly activities = new Activities(activity =>
    this.updateState({ activity }),
  );
  readonly connection: Connection;
  /** Set from the run command until the job ends. */
  tracker: JobTracker | null = null;

  constructor(readonly options: SessionOptions) {
    this.connection = new Connection({
      transport: options.transport,
      getFirmware: options.getFirmware,
      getEndpoint: options.getProfile,
      network: options.network,
      isJobOnLaser: () => this.hasJobOnLaser,
      onStatus: status => this.handleStatus(status),
      onLine: line => this.handleLine(line),
      onGap: () => this.handleGap(),
      onStateChange: changes => this.updateState(changes),
    });
  }

  get family(): FirmwareFamily {
    return FIRMWARE_FAMILIES[this.options.getFirmware()?.familyId ?? 'unknown'];
  }

  get hasJobOnLaser(): boolean {
    return this.tracker !== null || this.state.foreignJob !== null;
  }

  updateState(changes: Partial<LaserState>): void {
    const entries = Object.entries(changes).filter(
      ([key, value]) =>
        JSON.stringify(value) !==
        JSON.stringify(this.state[key as keyof LaserState]),
    );
    if (entries.length > 0) {
      const differences = Object.fromEntries(entries);
      this.state = { ...this.state, ...differences };
      this.options.onStateChange(differences);
    }
  }

  clearOrigin(): void {
    this.origin.setOffset(null);
    this.updateState({ hasOrigin: false, headPosition: null });
  }

  /** Follows a job that was started before the app was killed. Parsing drops the store's own fields. */
  restoreJob(record: JobRecord): void {
    this.tracker = new JobTracker(jobRecordSchema.parse(record));
    this.tracker.markGap();
  }

  /** Ends the record of the tracked job. It sends nothing. */
  markJobStopped(): void {
    this.tracker?.endJob('stopped');
    this.publishJob();
    this.updateState({ foreignJob: null });
  }

  setInForeground(isInForeground: boolean): void {
    if (isInForeground) {
      this.connection.enterForeground();
      return;
    }
    // Nobody is watching, so nothing that is under way may go on to start a burn.
    this.activities.abortCurrent(new AppError('appLeftForeground'));
    this.connection.enterBackground({
      keepsSocket:
        this.activities.isStopping ||
        (this.hasJobOnLaser && this.family.stopsJobOnDisconnect),
    });
  }

  /** Stops all motion and turns the beam off. Repeated calls share one sequence. */
  stopMotion(): Promise<void> {
    const { link } = this.connection;
    if (!link) {
      return Promise.reject(new AppError('laserLinkLost'));
    }
    return this.activities.runStop(() => {
      this.clearOrigin();
      return runStopSequence(link, () => this.markJobStopped()).catch(error => {
        // The tracker heard nothing while the sequence ran.
        this.tracker?.markGap();
        throw error;
      });
    });
  }

  private publishJob(): void {
    if (!this.tracker) {
      return;
    }
    const { record } = this.tracker;
    if (!isJobOnLaser(record.state)) {
      this.tracker = null;
    }
    if (record.state === 'error') {
      this.clearOrigin();
    }
    this.options.onJobChange(record);
  }

  /**
   * Some firmware skips a bad line and burns on, and all leave the beam enabled after one. The
   * failure is already shown; if this stop fails too, the reports show the motion as a foreign job.
   */
  private stopAfterFault(): void {
    this.stopMotion().catch(() => {});
  }

  private handleGap(): void {
    this.tracker?.markGap();
    this.origin.markGap();
    this.updateState({ hasOrigin: false, headPosition: null });
  }

  private trackJob(tracker: JobTracker, status: LaserStatus): void {
    const hadGap = tracker.hasGap;
    tracker.handleStatus(status, Date.now());
    const { state, workOffset } = tracker.record;
    if (hadGap && !tracker.hasGap) {
      // The job is still running, so the laser has not restarted.
      this.origin.setOffset(workOffset);
    }
    this.publishJob();
    // After a gap the laser may be doing something for someone else.
    if (state === 'error' && !hadGap) {
      this.stopAfterFault();
    } else if (tracker.isAwaitingModalState) {
      this.confirmEnding(tracker);
    }
  }

  /** Without a reply the link closes, and the tracker then sees an ending after a gap. */
  private async confirmEnding(tracker: JobTracker): Promise<void> {
    const lines = await this.connection.link?.sendQuery('$G').catch(() => null);
    if (lines && this.tracker === tracker && tracker.isAwaitingModalState) {
      tracker.confirmEnding(lines);
      this.publishJob();
      if (tracker.record.state === 'error') {
        this.stopAfterFault();
      }
    }
  }

  private handleStatus(status: LaserStatus): void {
    if (
      this.tracker &&
      !this.tracker.isAwaitingModalState &&
      !this.activities.isStopping
    ) {
      this.trackJob(this.tracker, status);
    }
    const isForeign =
      !this.tracker &&
      !this.activities.isStopping &&
      (this.activities.isMoving ? status.sdJob !== null : hasJob(status));
    // A hold without a file, as from an open lid between two burns, has moved nothing.
    const isOnlyHeld = isHeld(status) && !status.sdJob;
    if ((isForeign && !isOnlyHeld) || isLocked(status)) {
      this.origin.setOffset(null);
    }
    this.origin.handleStatus(status);
    if (this.origin.isUnverified) {
      // The work offset is in only one report of 10 to 30.
      this.connection.link?.requestStatus();
    }
    const position = this.origin.getWorkPosition(status);
    this.updateState({
      alarm: isLocked(status) ? this.getAlarm(status) : null,
      hasOrigin: this.origin.workOffset !== null,
      headPosition:
        position && mirrorReversedAxes(position, this.options.getProfile()),
      foreignJob: isForeign
        ? {
            fileName: status.sdJob?.fileName ?? null,
            progress_pct: status.sdJob?.percent ?? null,
            isPaused: isHeld(status),
          }
        : null,
    });
  }

  private getAlarm({ subState }: LaserStatus): Failure {
    return subState
      ? describeFirmwareCode('alarm', subState, this.family)
      : this.state.alarm ?? LOCKED_FAILURE;
  }

  private handleLine(line: LaserLine): void {
    if (line.kind === 'banner' || line.kind === 'alarm') {
      this.clearOrigin();
    }
    if (line.kind === 'alarm') {
      const alarm = describeFirmwareCode('alarm', line.number, this.family);
      this.updateState({ alarm });
      if (this.activities.isMoving) {
        this.activities.abortCurrent(new AppError(alarm.code, alarm.details));
        this.stopAfterFault();
      }
    }
    const { tracker } = this;
    if (tracker && !this.activities.isStopping) {
      tracker.handleLine(line, this.family);
      if (tracker.record.state === 'error') {
        this.publishJob();
        // A banner means that the laser has just been reset.
        if (line.kind !== 'banner') {
          this.stopAfterFault();
        }
      }
    }
  }
}
