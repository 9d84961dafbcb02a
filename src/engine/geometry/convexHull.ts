import { toCoordinates, toPoints } from './polygon';
import type { Coordinates, Point } from './types';

function isLeftTurn(first: Point, second: Point, third: Point): boolean {
  return (
    (second.x - first.x) * (third.y - first.y) >
    (second.y - first.y) * (third.x - first.x)
  );
}

function buildChain(sortedPoints: Point[]): Point[] {
  const chain: Point[] = [];
  for (const point of sortedPoints) {
    while (
      chain.length >= 2 &&
      !isLeftTurn(chain[chain.length - 2], chain[chain.length - 1], point)
    ) {
      chain.pop();
    }
    chain.push(point);
  }
  return chain.slice(0, -1);
}

/** Returns the counter-clockwise hull of every vertex of `paths`, by Andrew's monotone chain. */
export function calculateConvexHull(paths: Coordinates[]): Coordinates {
  const points = paths
    .flatMap(toPoints)
    .sort((first, second) => first.x - second.x || first.y - second.y);
  if (points.length < 2) {
    return toCoordinates(points);
  }
  const lowerChain = buildChain(points);
  const upperChain = buildChain(points.reverse());
  return toCoordinates([...lowerChain, ...upperChain]);
}
