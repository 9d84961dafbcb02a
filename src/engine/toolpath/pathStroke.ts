import { calculateBounds } from '../geometry/bounds';
import type { Coordinates } from '../geometry/types';
import type { Machine } from './jobTypes';
import {
  getBedSizeUm,
  toMicrometers,
  type BurnSettings,
  type PathStroke,
} from './strokes';

/** Keeps each chunk short, and the checkpoints of a long outline close together. */
const MAX_MOVES_PER_STROKE = 32;

/** Returns strokes that follow `coordinates`, in mm, at the given power and feed. */
export function createPathStrokes(
  coordinates: Coordinates,
  { power, feedMmPerMin }: BurnSettings,
  machine: Machine,
): PathStroke[] {
  const { widthUm, heightUm } = getBedSizeUm(machine);
  const strokes: PathStroke[] = [];
  const stride = 2 * MAX_MOVES_PER_STROKE;
  for (let start = 0; start + 2 < coordinates.length; start += stride) {
    const points = coordinates.slice(start, start + stride + 2);
    strokes.push({
      kind: 'path',
      feedMmPerMin,
      power,
      pointsUm: points.map((valueMm, index) =>
        Math.min(
          Math.max(0, toMicrometers(valueMm)),
          index % 2 === 0 ? widthUm : heightUm,
        ),
      ),
      markedBounds: power > 0 ? calculateBounds([points]) : null,
    });
  }
  return strokes;
}
