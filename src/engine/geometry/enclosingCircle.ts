import { calculateDistance, toPoints } from './polygon';
import type { Coordinates, Point } from './types';

export interface Circle {
  center: Point;
  radius: number;
}

const RADIUS_TOLERANCE = 1e-7;

function isOutside(point: Point, { center, radius }: Circle): boolean {
  return calculateDistance(point, center) > radius + RADIUS_TOLERANCE;
}

function createDiameterCircle(first: Point, second: Point): Circle {
  return {
    center: { x: (first.x + second.x) / 2, y: (first.y + second.y) / 2 },
    radius: calculateDistance(first, second) / 2,
  };
}

function createCircumcircle(
  origin: Point,
  first: Point,
  second: Point,
): Circle {
  const firstX = first.x - origin.x;
  const firstY = first.y - origin.y;
  const secondX = second.x - origin.x;
  const secondY = second.y - origin.y;
  const firstSquare = firstX ** 2 + firstY ** 2;
  const secondSquare = secondX ** 2 + secondY ** 2;
  const divisor = 2 * (firstX * secondY - firstY * secondX);
  const x = (secondY * firstSquare - firstY * secondSquare) / divisor;
  const y = (firstX * secondSquare - secondX * firstSquare) / divisor;
  return {
    center: { x: origin.x + x, y: origin.y + y },
    radius: Math.hypot(x, y),
  };
}

/** Points in contour order make the algorithm cubic; the golden-ratio sequence scatters them. */
function scatterPoints(points: Point[]): Point[] {
  return points
    .map((point, index) => ({ point, rank: (index * 0.6180339887) % 1 }))
    .sort((first, second) => first.rank - second.rank)
    .map(({ point }) => point);
}

/** Returns the smallest circle that holds every vertex, by Welzl's algorithm; null for no vertex. */
export function calculateEnclosingCircle(paths: Coordinates[]): Circle | null {
  const points = scatterPoints(paths.flatMap(toPoints));
  if (points.length === 0) {
    return null;
  }
  let circle: Circle = { center: points[0], radius: 0 };
  for (let first = 1; first < points.length; first++) {
    if (!isOutside(points[first], circle)) {
      continue;
    }
    circle = { center: points[first], radius: 0 };
    for (let second = 0; second < first; second++) {
      if (!isOutside(points[second], circle)) {
        continue;
      }
      circle = createDiameterCircle(points[first], points[second]);
      for (let third = 0; third < second; third++) {
        if (isOutside(points[third], circle)) {
          circle = createCircumcircle(
            points[first],
            points[second],
            points[third],
          );
        }
      }
    }
  }
  return circle;
}
