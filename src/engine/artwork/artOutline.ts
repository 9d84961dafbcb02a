import { getArtPathData } from '../../catalog/art';
import {
  calculateBounds,
  getBoundsHeight,
  getBoundsWidth,
} from '../geometry/bounds';
import { CURVE_TOLERANCE_MM } from '../geometry/curves';
import { createScale } from '../geometry/matrix';
import { parsePathData } from '../geometry/parsePathData';
import { flattenPathSegments } from '../geometry/pathData';
import { toRings } from '../geometry/polygon';
import type { Outline } from './outline';

/** Keeps a small piece smooth when the canvas zooms in or a handle enlarges it. */
const MIN_FLATTENED_SIZE_MM = 40;

/** Returns the piece with Y up, smooth enough for a longer side of `sizeMm`. Its scale is arbitrary. */
export function createArtOutline(artId: string, sizeMm: number): Outline {
  const segments = parsePathData(getArtPathData(artId));
  const bounds = calculateBounds(
    toRings(flattenPathSegments(segments, { tolerance: 1 })),
  );
  if (!bounds) {
    return { rings: [] };
  }
  const scale =
    Math.max(sizeMm, MIN_FLATTENED_SIZE_MM) /
    Math.max(getBoundsWidth(bounds), getBoundsHeight(bounds));
  const polylines = flattenPathSegments(segments, {
    matrix: createScale(scale, -scale),
    tolerance: CURVE_TOLERANCE_MM,
  });
  return { rings: toRings(polylines) };
}
