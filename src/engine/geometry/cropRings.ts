import { calculateBounds, intersectsBounds } from './bounds';
import type { Bounds, Coordinates } from './types';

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

/** Keeps every winding number inside `window` and clears those outside, far faster than Clipper. */
export function cropRings(rings: Coordinates[], window: Bounds): Coordinates[] {
  const croppedRings: Coordinates[] = [];
  for (let ring of rings) {
    const bounds = calculateBounds([ring]);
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
