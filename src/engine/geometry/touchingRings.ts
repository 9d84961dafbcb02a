import { calculateBounds, forEachOverlappingPair } from './bounds';
import { reverseCoordinates } from './polygon';
import type { Bounds, Coordinates } from './types';

/** Edges nearer than this count as touching. It exceeds the gaps that Clipper's rounding leaves. */
export const TOUCH_DISTANCE = 0.001;

/** A monotone run of a ring's edges, which cannot touch itself: Y increases or, where it is level, X does. */
interface Chain {
  ringIndex: number;
  vertices: Coordinates;
  bounds: Bounds;
  /** Number the ring's turning points; the two chains that meet at one share its number. */
  bottomIndex: number;
  topIndex: number;
}

function findLowestVertex(ring: Coordinates): number {
  let lowest = 0;
  for (let index = 2; index < ring.length; index += 2) {
    const rise =
      ring[index + 1] - ring[lowest + 1] || ring[index] - ring[lowest];
    lowest = rise < 0 ? index : lowest;
  }
  return lowest;
}

/** Splits `ring` where Y turns, without repeated vertices. Runs rise and fall in turn. */
function splitAtTurns(ring: Coordinates): Coordinates[] {
  const start = findLowestVertex(ring);
  let previousX = ring[start];
  let previousY = ring[start + 1];
  let run = [previousX, previousY];
  let direction = 1;
  const runs = [run];
  for (let offset = 2; offset <= ring.length; offset += 2) {
    const index = (start + offset) % ring.length;
    const x = ring[index];
    const y = ring[index + 1];
    const deltaX = x - previousX;
    const deltaY = y - previousY;
    if (deltaX * deltaX + deltaY * deltaY < TOUCH_DISTANCE * TOUCH_DISTANCE) {
      continue;
    }
    if (direction * (deltaY || deltaX) < 0) {
      direction = -direction;
      run = [previousX, previousY];
      runs.push(run);
    }
    run.push(x, y);
    previousX = x;
    previousY = y;
  }
  return runs;
}

function createChains(runs: Coordinates[], ringIndex: number): Chain[] {
  return runs.map((run, index) => {
    const isRising = index % 2 === 0;
    const nextIndex = (index + 1) % runs.length;
    return {
      ringIndex,
      vertices: isRising ? run : reverseCoordinates(run),
      bounds: calculateBounds([run]) as Bounds,
      bottomIndex: isRising ? index : nextIndex,
      topIndex: isRising ? nextIndex : index,
    };
  });
}

/** True when the edge at `other[otherIndex]` lies clear of the line through the edge at `path[index]`. */
function isClearOfLine(
  path: Coordinates,
  index: number,
  other: Coordinates,
  otherIndex: number,
): boolean {
  const x = path[index];
  const y = path[index + 1];
  const deltaX = path[index + 2] - x;
  const deltaY = path[index + 3] - y;
  const margin = TOUCH_DISTANCE * ((deltaX < 0 ? -deltaX : deltaX) + deltaY);
  const startSide =
    deltaX * (other[otherIndex + 1] - y) - deltaY * (other[otherIndex] - x);
  const endSide =
    deltaX * (other[otherIndex + 3] - y) - deltaY * (other[otherIndex + 2] - x);
  return startSide > 0
    ? startSide > margin && endSide > margin
    : startSide < -margin && endSide < -margin;
}

/** Walks up both chains together, and tests each pair of edges that share a height. */
function areChainsTouching(first: Chain, second: Chain): boolean {
  const path = first.vertices;
  const other = second.vertices;
  const lastIndex = path.length - 4;
  const otherLastIndex = other.length - 4;
  const isSameRing = first.ringIndex === second.ringIndex;
  const sharesBottom = isSameRing && first.bottomIndex === second.bottomIndex;
  const sharesTop = isSameRing && first.topIndex === second.topIndex;
  let otherStart = 0;
  for (let index = 0; index <= lastIndex; index += 2) {
    const minY = path[index + 1] - TOUCH_DISTANCE;
    while (other[otherStart + 3] < minY) {
      otherStart += 2;
      if (otherStart > otherLastIndex) {
        return false;
      }
    }
    const maxY = path[index + 3] + TOUCH_DISTANCE;
    const startX = path[index];
    const endX = path[index + 2];
    const minX = (startX < endX ? startX : endX) - TOUCH_DISTANCE;
    const maxX = (startX < endX ? endX : startX) + TOUCH_DISTANCE;
    for (
      let otherIndex = otherStart;
      otherIndex <= otherLastIndex && other[otherIndex + 1] <= maxY;
      otherIndex += 2
    ) {
      const otherX = other[otherIndex];
      const isBeside =
        otherX < minX
          ? other[otherIndex + 2] < minX
          : otherX > maxX && other[otherIndex + 2] > maxX;
      if (isBeside) {
        continue;
      }
      const isAdjacent =
        (sharesBottom && index === 0 && otherIndex === 0) ||
        (sharesTop && index === lastIndex && otherIndex === otherLastIndex);
      if (
        !isAdjacent &&
        !isClearOfLine(path, index, other, otherIndex) &&
        !isClearOfLine(other, otherIndex, path, index)
      ) {
        return true;
      }
    }
  }
  return false;
}

/**
 * Returns, for each ring, whether it may cross or touch itself or another ring. False is certain;
 * a near miss or a degenerate ring counts as true.
 */
export function findTouchingRings(rings: Coordinates[]): boolean[] {
  const runsByRing = rings.map(splitAtTurns);
  const isTouching = runsByRing.map(runs => runs.length % 2 === 1);
  const chains = runsByRing.flatMap(createChains);
  forEachOverlappingPair(chains, TOUCH_DISTANCE, (first, second) => {
    const isKnown = isTouching[first.ringIndex] && isTouching[second.ringIndex];
    if (!isKnown && areChainsTouching(first, second)) {
      isTouching[first.ringIndex] = true;
      isTouching[second.ringIndex] = true;
    }
  });
  return isTouching;
}
