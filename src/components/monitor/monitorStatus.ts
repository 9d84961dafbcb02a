import { isJobOnLaser, type JobState } from '../../../schemas/burnJob';
import {
  selectBuildFraction,
  selectBurnJob,
  selectIsBurnActive,
  selectUploadProgress,
} from '../../store/slices/burnSlice';
import { selectLaser } from '../../store/slices/laserSlice';
import type { RootState } from '../../store/types';
import type { Tone } from '../ui';

export type MonitorStatus = JobState | 'reconnecting' | 'linkLost';

export const STATUS_TONES: Record<MonitorStatus, Tone> = {
  building: 'darkProgress',
  uploading: 'darkProgress',
  ready: 'darkProgress',
  running: 'darkProgress',
  paused: 'darkReminder',
  reconnecting: 'darkReminder',
  linkLost: 'darkDanger',
  done: 'darkSuccess',
  stopped: 'darkReminder',
  error: 'darkDanger',
  unconfirmed: 'darkReminder',
};

export function isUnreachable(
  status: MonitorStatus,
): status is 'reconnecting' | 'linkLost' {
  return status === 'reconnecting' || status === 'linkLost';
}

/** A job that the app did not start takes the place of the last result, but never of an active job. */
export function selectShownForeignJob(state: RootState) {
  return selectIsBurnActive(state) ? null : selectLaser(state).foreignJob;
}

export function selectHasRunningJob(state: RootState): boolean {
  return selectIsBurnActive(state) || selectLaser(state).foreignJob !== null;
}

/** Null when there is no job to show. */
export function selectMonitorStatus(state: RootState): MonitorStatus | null {
  const foreignJob = selectShownForeignJob(state);
  const foreignState = foreignJob?.isPaused ? 'paused' : 'running';
  const jobState = foreignJob ? foreignState : selectBurnJob(state)?.state;
  if (!jobState) {
    return null;
  }
  const { connection, connectionFailure, isJoining } = selectLaser(state);
  if (!isJobOnLaser(jobState) || connection === 'connected') {
    return jobState;
  }
  // Every return from the background reconnects, which is no fault until an attempt fails.
  const isFirstAttempt =
    connection !== 'disconnected' && !connectionFailure && !isJoining;
  return isFirstAttempt ? 'reconnecting' : 'linkLost';
}

/** The progress of the current phase, from 0 to 1. */
export function selectMonitorFraction(state: RootState): number {
  const foreignJob = selectShownForeignJob(state);
  if (foreignJob) {
    return (foreignJob.progress_pct ?? 0) / 100;
  }
  const job = selectBurnJob(state);
  const upload = selectUploadProgress(state);
  switch (job?.state) {
    case 'building':
      return selectBuildFraction(state);
    case 'uploading':
      return upload ? upload.sentByteCount / upload.totalByteCount : 0;
    case 'ready':
    case 'unconfirmed':
      return 1;
    default:
      return (job?.progress_pct ?? 0) / 100;
  }
}
