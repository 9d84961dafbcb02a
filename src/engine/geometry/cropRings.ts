import { calculateBounds, getBoundsCenter, intersectsBounds } from './bounds';
import { containsPoint } from './polygon';
import type { Bounds, Coordinates } from './types';

/** A ring is cropped again at each level of tiles, and most levels only need its bounds. */
const boundsByRing = new WeakMap<Coordinates, Bounds | null>();

function getRingBounds(ring: Coordinates): Bounds | null {
  const bounds = boundsByRing.get(ring) ?? calculateBounds([ring]);
  boundsByRing.set(ring, bounds);
  return bounds;
}

/** Keeps the part where `sign · (coordinate − limit)` is not negative, by Sutherland–Hodgman. */
function cropToHalfPlane(
  ring: Coordinates,
  axis: 0 | 1,
  limit: number,
  sign: 1 | -1,
): Coordinates {
  const cropped: Coordinates = [];
  const crossAxis = 1 - axis;
  let previous = ring.length - 2;
  let wasInside = sign * (ring[previous + axis] - limit) >= 0;
  for (let index = 0; index < ring.length; index += 2) {
    const isInside = sign * (ring[index + axis] - limit) >= 0;
    if (isInside !== wasInside) {
      const fraction =
        (limit - ring[previous + axis]) /
        (ring[index + axis] - ring[previous + axis]);
      const crossing =
        ring[previous + crossAxis] +
        fraction * (ring[index + crossAxis] - ring[previous + crossAxis]);
      cropped.push(axis ? crossing : limit, axis ? limit : crossing);
    }
    if (isInside) {
      cropped.push(ring[index], ring[index + 1]);
    }
    previous = index;
    wasInside = isInside;
  }
  return cropped;
}

/**
 * Keeps every winding number inside `window` and clears those outside, far faster than Clipper.
 * `rings` must not be mutated afterwards.
 */
export function cropRings(rings: Coordinates[], window: Bounds): Coordinates[] {
  const croppedRings: Coordinates[] = [];
  for (let ring of rings) {
    const bounds = getRingBounds(ring);
    if (!bounds || !intersectsBounds(bounds, window)) {
      continue;
    }
    if (bounds.minX < window.minX) {
      ring = cropToHalfPlane(ring, 0, window.minX, 1);
    }
    if (bounds.maxX > window.maxX) {
      ring = cropToHalfPlane(ring, 0, window.maxX, -1);
    }
    if (bounds.minY < window.minY) {
      ring = cropToHalfPlane(ring, 1, window.minY, 1);
    }
    if (bounds.maxY > window.maxY) {
      ring = cropToHalfPlane(ring, 1, window.maxY, -1);
    }
    if (ring.length >= 6) {
      croppedRings.push(ring);
    }
  }
  return croppedRings;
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
