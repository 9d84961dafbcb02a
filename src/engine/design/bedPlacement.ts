import type { Bounds, Point } from '../geometry/types';
import type { Machine } from '../toolpath/jobTypes';

type BedSize = Pick<Machine, 'bedWidthMm' | 'bedHeightMm'>;

/** Returns the offsets that keep `bounds` on the bed. An oversized axis stays at the origin. */
export function calculateOffsetLimits(bounds: Bounds, bed: BedSize): Bounds {
  return {
    minX: -bounds.minX,
    minY: -bounds.minY,
    maxX: Math.max(-bounds.minX, bed.bedWidthMm - bounds.maxX),
    maxY: Math.max(-bounds.minY, bed.bedHeightMm - bounds.maxY),
  };
}

/** Returns the offset nearest to `offset` that keeps `bounds` on the bed. */
export function clampOffsetToBed(
  offset: Point,
  bounds: Bounds,
  bed: BedSize,
): Point {
  const { minX, minY, maxX, maxY } = calculateOffsetLimits(bounds, bed);
  return {
    x: Math.min(maxX, Math.max(minX, offset.x)),
    y: Math.min(maxY, Math.max(minY, offset.y)),
  };
}

export function translateBounds(bounds: Bounds, offset: Point): Bounds {
  return {
    minX: bounds.minX + offset.x,
    minY: bounds.minY + offset.y,
    maxX: bounds.maxX + offset.x,
    maxY: bounds.maxY + offset.y,
  };
}
