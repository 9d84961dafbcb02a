import { containsBounds, forEachOverlappingPair } from './bounds';
import {
  calculateSignedArea,
  calculateWindingNumber,
  reverseCoordinates,
} from './polygon';
import { getRingBounds } from './ringBounds';
import { findTouchingRings } from './touchingRings';
import type { Bounds, Coordinates } from './types';

export interface Operands {
  subject: Coordinates[];
  clip: Coordinates[];
}

/** The winding number of each operand at one point. */
export type Windings = Record<keyof Operands, number>;

export interface NestedRings {
  /** Outer rings have a positive area and holes a negative one, as in Clipper's results. */
  resolved: Coordinates[];
  /** The rings that touch, and those that enclose them. */
  remaining: Operands;
}

interface Entry {
  ring: Coordinates;
  operand: keyof Operands;
  bounds: Bounds;
  isTouching: boolean;
  enclosesTouching: boolean;
  /** Just outside the ring; meaningful only when it is not touching. */
  windings: Windings;
}

function recordEnclosure(outer: Entry, inner: Entry): void {
  if (
    (outer.isTouching && inner.isTouching) ||
    !containsBounds(outer.bounds, inner.bounds)
  ) {
    return;
  }
  const vertex = { x: inner.ring[0], y: inner.ring[1] };
  const windingNumber = calculateWindingNumber(outer.ring, vertex);
  inner.windings[outer.operand] += windingNumber;
  outer.enclosesTouching ||= inner.isTouching && windingNumber !== 0;
}

/**
 * Takes out of a polygon operation the rings that need no clipping: one that touches nothing is
 * kept whole, reversed or dropped. The operation's result is `resolved` together with its result
 * for `remaining`. `isFilled` defines the operation.
 */
export function resolveNestedRings(
  { subject, clip }: Operands,
  isFilled: (windings: Windings) => boolean,
): NestedRings {
  const rings = [...subject, ...clip];
  const entries = findTouchingRings(rings).map(
    (isTouching, index): Entry => ({
      ring: rings[index],
      operand: index < subject.length ? 'subject' : 'clip',
      bounds: getRingBounds(rings[index]) as Bounds,
      isTouching,
      enclosesTouching: false,
      windings: { subject: 0, clip: 0 },
    }),
  );
  forEachOverlappingPair(entries, 0, (first, second) => {
    recordEnclosure(first, second);
    recordEnclosure(second, first);
  });

  const resolved: Coordinates[] = [];
  const remaining: Operands = { subject: [], clip: [] };
  for (const entry of entries) {
    const { ring, operand, windings } = entry;
    if (entry.isTouching || entry.enclosesTouching) {
      remaining[operand].push(ring);
      continue;
    }
    const direction = Math.sign(calculateSignedArea(ring));
    const isOutsideFilled = isFilled(windings);
    windings[operand] += direction;
    if (isFilled(windings) !== isOutsideFilled) {
      const isReversed = direction > 0 === isOutsideFilled;
      resolved.push(isReversed ? reverseCoordinates(ring) : ring);
    }
  }
  return { resolved, remaining };
}
