import type { Bounds, Coordinates, Point } from './types';

/** Returns null when `paths` has no vertex. */
export function calculateBounds(paths: Coordinates[]): Bounds | null {
  let minX = Infinity;
  let minY = Infinity;
  let maxX = -Infinity;
  let maxY = -Infinity;
  for (const coordinates of paths) {
    for (let index = 0; index < coordinates.length; index += 2) {
      const x = coordinates[index];
      const y = coordinates[index + 1];
      minX = x < minX ? x : minX;
      maxX = x > maxX ? x : maxX;
      minY = y < minY ? y : minY;
      maxY = y > maxY ? y : maxY;
    }
  }
  return minX <= maxX ? { minX, minY, maxX, maxY } : null;
}

/** Returns the bounds that enclose every entry; null when there is none. */
export function mergeBounds(boundsList: Array<Bounds | null>): Bounds | null {
  let minX = Infinity;
  let minY = Infinity;
  let maxX = -Infinity;
  let maxY = -Infinity;
  for (const bounds of boundsList) {
    if (bounds) {
      minX = bounds.minX < minX ? bounds.minX : minX;
      maxX = bounds.maxX > maxX ? bounds.maxX : maxX;
      minY = bounds.minY < minY ? bounds.minY : minY;
      maxY = bounds.maxY > maxY ? bounds.maxY : maxY;
    }
  }
  return minX <= maxX ? { minX, minY, maxX, maxY } : null;
}

export function getBoundsWidth({ minX, maxX }: Bounds): number {
  return maxX - minX;
}

export function getBoundsHeight({ minY, maxY }: Bounds): number {
  return maxY - minY;
}

export function getBoundsCenter({ minX, minY, maxX, maxY }: Bounds): Point {
  return { x: (minX + maxX) / 2, y: (minY + maxY) / 2 };
}

/** Returns the four corners, counter-clockwise when Y points up. */
export function getBoundsRing({ minX, minY, maxX, maxY }: Bounds): Coordinates {
  return [minX, minY, maxX, minY, maxX, maxY, minX, maxY];
}

export function expandBounds(bounds: Bounds, margin: number): Bounds {
  return {
    minX: bounds.minX - margin,
    minY: bounds.minY - margin,
    maxX: bounds.maxX + margin,
    maxY: bounds.maxY + margin,
  };
}

export function containsBounds(outer: Bounds, inner: Bounds): boolean {
  return (
    inner.minX >= outer.minX &&
    inner.maxX <= outer.maxX &&
    inner.minY >= outer.minY &&
    inner.maxY <= outer.maxY
  );
}

export function intersectsBounds(first: Bounds, second: Bounds): boolean {
  return (
    first.minX <= second.maxX &&
    second.minX <= first.maxX &&
    first.minY <= second.maxY &&
    second.minY <= first.maxY
  );
}

/** Returns null when the two do not touch. */
export function calculateOverlap(first: Bounds, second: Bounds): Bounds | null {
  return intersectsBounds(first, second)
    ? {
        minX: Math.max(first.minX, second.minX),
        minY: Math.max(first.minY, second.minY),
        maxX: Math.min(first.maxX, second.maxX),
        maxY: Math.min(first.maxY, second.maxY),
      }
    : null;
}

export function getLongerSide(bounds: Bounds): number {
  return Math.max(getBoundsWidth(bounds), getBoundsHeight(bounds));
}

/** Returns how many of the bounds of `items` lie over an average point of `extent`; 0 when it is flat. */
export function calculateMeanDepth(
  items: Array<{ bounds: Bounds }>,
  extent: Bounds,
): number {
  const getArea = (bounds: Bounds) =>
    getBoundsWidth(bounds) * getBoundsHeight(bounds);
  const areaSum = items.reduce((sum, { bounds }) => sum + getArea(bounds), 0);
  return areaSum / (getArea(extent) || Infinity);
}

/** Visits each pair of `items` whose bounds are at most `margin` apart, by a sweep along Y. */
export function forEachOverlappingPair<T extends { bounds: Bounds }>(
  items: T[],
  margin: number,
  visitPair: (first: T, second: T) => void,
): void {
  const sorted = [...items].sort((a, b) => a.bounds.minY - b.bounds.minY);
  sorted.forEach((item, index) => {
    const { minX, maxX, maxY } = expandBounds(item.bounds, margin);
    for (let otherIndex = index + 1; otherIndex < sorted.length; otherIndex++) {
      const { bounds } = sorted[otherIndex];
      if (bounds.minY > maxY) {
        break;
      }
      if (bounds.minX <= maxX && bounds.maxX >= minX) {
        visitPair(item, sorted[otherIndex]);
      }
    }
  });
}
