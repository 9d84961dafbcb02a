import { containsBounds, getBoundsCenter, intersectsBounds } from './bounds';
import { cropToHalfPlane, type HalfPlane } from './halfPlane';
import { containsPoint } from './polygon';
import { getRingBounds } from './ringBounds';
import type { Bounds, Coordinates } from './types';

function listHalfPlanes({ minX, minY, maxX, maxY }: Bounds): HalfPlane[] {
  return [
    { axis: 0, limit: minX, sign: 1 },
    { axis: 0, limit: maxX, sign: -1 },
    { axis: 1, limit: minY, sign: 1 },
    { axis: 1, limit: maxY, sign: -1 },
  ];
}

/**
 * Keeps every winding number inside `window` and clears those outside, far faster than Clipper.
 * `rings` must not be mutated afterwards.
 */
export function cropRings(rings: Coordinates[], window: Bounds): Coordinates[] {
  const insideRings: Coordinates[] = [];
  const crossingRings: Coordinates[] = [];
  for (const ring of rings) {
    const bounds = ring.length >= 6 && getRingBounds(ring);
    if (bounds && intersectsBounds(bounds, window)) {
      (containsBounds(window, bounds) ? insideRings : crossingRings).push(ring);
    }
  }
  return crossingRings.length > 0
    ? insideRings.concat(
        listHalfPlanes(window).reduce(cropToHalfPlane, crossingRings),
      )
    : insideRings;
}

function runsAlongSides(ring: Coordinates, window: Bounds): boolean {
  return ring.every((x, index) => {
    const y = ring[index + 1];
    const next = (index + 2) % ring.length;
    return (
      index % 2 === 1 ||
      (x === ring[next] && (x === window.minX || x === window.maxX)) ||
      (y === ring[next + 1] && (y === window.minY || y === window.maxY))
    );
  });
}

/** True when `rings` fill `window` and none of their edges enters it. */
export function coversBounds(rings: Coordinates[], window: Bounds): boolean {
  const croppedRings = cropRings(rings, window);
  return (
    croppedRings.every(ring => runsAlongSides(ring, window)) &&
    containsPoint(croppedRings, getBoundsCenter(window))
  );
}
