import type { Bounds, Coordinates } from '../geometry/types';
import type { Machine } from './jobTypes';

/** Toolpaths use whole micrometres, so that relative moves add up without rounding error. */
export const UM_PER_MM = 1000;

/** A move's power is an integer from 0 to `FULL_POWER`, or `RAPID`. */
export const FULL_POWER = 10000;

/** In place of a power: an unpowered move at the machine's top speed. */
export const RAPID = -1;

/** An operation's settings in toolpath units, within the machine's limits. */
export interface BurnSettings {
  power: number;
  feedMmPerMin: number;
  passCount: number;
}

/** Consecutive moves along X. Move `i` has `lengthsUm[i]` and `powers[i]`. */
export interface ScanStroke {
  kind: 'scan';
  feedMmPerMin: number;
  startXUm: number;
  endXUm: number;
  yUm: number;
  lengthsUm: number[];
  powers: number[];
  markedBounds: Bounds;
}

/** Consecutive moves through `pointsUm`, all at one power. */
export interface PathStroke {
  kind: 'path';
  feedMmPerMin: number;
  power: number;
  pointsUm: Coordinates;
  /** Null when `power` is 0. */
  markedBounds: Bounds | null;
}

/** The head reaches the start of each stroke by an unpowered rapid move. */
export type Stroke = ScanStroke | PathStroke;

/**
 * Strokes in bed coordinates, produced on demand. Each chunk takes a bounded time to produce, and
 * may be empty, so that a consumer can yield to the UI between chunks.
 */
export interface Toolpath {
  chunkCount: number;
  readChunks(): Iterable<Stroke[]>;
}

export function toMicrometers(valueMm: number): number {
  return Math.round(valueMm * UM_PER_MM);
}

export function concatToolpaths(toolpaths: Toolpath[]): Toolpath {
  return {
    chunkCount: toolpaths.reduce((sum, { chunkCount }) => sum + chunkCount, 0),
    *readChunks() {
      for (const toolpath of toolpaths) {
        yield* toolpath.readChunks();
      }
    },
  };
}

export function repeatToolpath(toolpath: Toolpath, count: number): Toolpath {
  return concatToolpaths(new Array<Toolpath>(count).fill(toolpath));
}

/** Rounds down, so that a position clamped to this size is inside the bed. */
export function getBedSizeUm({ bedWidthMm, bedHeightMm }: Machine) {
  return {
    widthUm: Math.floor(bedWidthMm * UM_PER_MM),
    heightUm: Math.floor(bedHeightMm * UM_PER_MM),
  };
}
