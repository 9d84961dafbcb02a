import { calculateBounds, mergeBounds } from './bounds';
import type { Bounds, Coordinates } from './types';

/** A ring is cropped again at each level of tiles, and most levels only need its bounds. */
const boundsByRing = new WeakMap<Coordinates, Bounds | null>();

/** The result is cached, so `ring` must not be mutated afterwards. */
export function getRingBounds(ring: Coordinates): Bounds | null {
  let bounds = boundsByRing.get(ring);
  if (bounds === undefined) {
    bounds = calculateBounds([ring]);
    boundsByRing.set(ring, bounds);
  }
  return bounds;
}

export function mergeRingBounds(rings: Coordinates[]): Bounds | null {
  return mergeBounds(rings.map(getRingBounds));
}
