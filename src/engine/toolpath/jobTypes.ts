import type { OperationSettings } from '../../../schemas/material';
import type { Failure } from '../../errors/AppError';
import type { Artwork } from '../artwork/types';
import type { Bounds } from '../geometry/types';

export interface Machine {
  bedWidthMm: number;
  bedHeightMm: number;
  /** The S value of full power. */
  maxS: number;
  maxFeedMmPerMin: { x: number; y: number };
  accelerationMmPerS2: { x: number; y: number };
  plannerBlockCount: number;
  /** A reversed axis has its G-code coordinates negated; X0 Y0 stays the front-left corner. */
  isXReversed: boolean;
  isYReversed: boolean;
  scanOffsetMm: number;
  isOneWayScan: boolean;
}

export interface JobSettings {
  engrave: OperationSettings;
  score: OperationSettings;
  /** Null on a material that cannot be cut: cuts are then scored. */
  cut: OperationSettings | null;
  /** For fills and dots. Shading uses 0.8 of it. */
  lineIntervalMm: number;
}

export interface JobRequest {
  artwork: Artwork;
  settings: JobSettings;
  machine: Machine;
}

/** A point of the job's timeline. */
export interface JobCheckpoint {
  /** The bytes that the controller has read, look-ahead included, when the head gets here. */
  byteOffset: number;
  elapsedSeconds: number;
  /** Bounds of what was marked since the previous checkpoint. */
  markedBounds: Bounds | null;
}

export interface JobEstimate {
  estimatedSeconds: number;
  /** Bounds of the ink, without overscan. */
  bounds: Bounds;
  /** Described by the same table as errors. */
  warnings: Failure[];
}

export interface JobSummary extends JobEstimate {
  byteCount: number;
  /** A few hundred at most, evenly spaced in time. The last one is the end of the job. */
  checkpoints: JobCheckpoint[];
}
