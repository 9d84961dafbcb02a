import type { Point } from '../engine/geometry/types';
import type { Failure } from '../errors/AppError';

export type ConnectionState =
  | 'disconnected'
  | 'connecting'
  | 'connected'
  | 'reconnecting';

/** What the app is making the laser do. Only one runs at a time. */
export type LaserActivity =
  | 'checking'
  | 'homing'
  | 'jogging'
  | 'framing'
  | 'testing'
  | 'sending'
  | 'stopping';

/** Motion that this app did not start. A streamed job has no name and no progress. */
export interface ForeignJob {
  fileName: string | null;
  progress_pct: number | null;
  isPaused: boolean;
}

export interface LaserState {
  connection: ConnectionState;
  /** Why the last attempt failed or the link was lost; null once connected. */
  connectionFailure: Failure | null;
  activity: LaserActivity | null;
  /** Set while the controller is locked. */
  alarm: Failure | null;
  hasOrigin: boolean;
  /** In bed millimetres; null without an origin. */
  headPosition: Point | null;
  foreignJob: ForeignJob | null;
}

export const INITIAL_LASER_STATE: LaserState = {
  connection: 'disconnected',
  connectionFailure: null,
  activity: null,
  alarm: null,
  hasOrigin: false,
  headPosition: null,
  foreignJob: null,
};

export interface UploadProgress {
  sentByteCount: number;
  totalByteCount: number;
  /** Null until the rate is known. */
  remainingSeconds: number | null;
}
