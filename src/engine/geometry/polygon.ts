import type { Coordinates, Point, Polyline } from './types';

/** Positive for a counter-clockwise ring when Y points up. */
export function calculateSignedArea(ring: Coordinates): number {
  let doubleArea = 0;
  let previous = ring.length - 2;
  for (let index = 0; index < ring.length; index += 2) {
    doubleArea +=
      ring[previous] * ring[index + 1] - ring[index] * ring[previous + 1];
    previous = index;
  }
  return doubleArea / 2;
}

export function calculateDistance(first: Point, second: Point): number {
  return Math.hypot(first.x - second.x, first.y - second.y);
}

export function calculateLength({ coordinates, isClosed }: Polyline): number {
  let length = 0;
  let previous = isClosed ? coordinates.length - 2 : 0;
  for (let index = 0; index < coordinates.length; index += 2) {
    length += Math.hypot(
      coordinates[index] - coordinates[previous],
      coordinates[index + 1] - coordinates[previous + 1],
    );
    previous = index;
  }
  return length;
}

export function calculateWindingNumber(
  ring: Coordinates,
  { x, y }: Point,
): number {
  let windingNumber = 0;
  let previous = ring.length - 2;
  for (let index = 0; index < ring.length; index += 2) {
    const startY = ring[previous + 1];
    const endY = ring[index + 1];
    if (startY <= y !== endY <= y) {
      const fraction = (y - startY) / (endY - startY);
      if (ring[previous] + fraction * (ring[index] - ring[previous]) > x) {
        windingNumber += endY > startY ? 1 : -1;
      }
    }
    previous = index;
  }
  return windingNumber;
}

/** Applies the non-zero rule. */
export function containsPoint(rings: Coordinates[], point: Point): boolean {
  return (
    rings.reduce(
      (sum, ring) => sum + calculateWindingNumber(ring, point),
      0,
    ) !== 0
  );
}

export function reverseCoordinates(coordinates: Coordinates): Coordinates {
  const reversed: Coordinates = [];
  for (let index = coordinates.length - 2; index >= 0; index -= 2) {
    reversed.push(coordinates[index], coordinates[index + 1]);
  }
  return reversed;
}

export function toPoints(coordinates: Coordinates): Point[] {
  const points: Point[] = [];
  for (let index = 0; index < coordinates.length; index += 2) {
    points.push({ x: coordinates[index], y: coordinates[index + 1] });
  }
  return points;
}

export function toCoordinates(points: Point[]): Coordinates {
  return points.flatMap(({ x, y }) => [x, y]);
}

export function toClosedPolylines(rings: Coordinates[]): Polyline[] {
  return rings.map(coordinates => ({ coordinates, isClosed: true }));
}

function isCollinear(coordinates: Coordinates): boolean {
  const [originX, originY] = coordinates;
  let directionX = 0;
  let directionY = 0;
  for (let index = 2; index < coordinates.length; index += 2) {
    const deltaX = coordinates[index] - originX;
    const deltaY = coordinates[index + 1] - originY;
    if (Math.abs(directionX * deltaY - directionY * deltaX) > 1e-10) {
      return false;
    }
    // The farthest vertex so far sets the direction: a first edge may be only rounding error.
    if (Math.hypot(deltaX, deltaY) > Math.hypot(directionX, directionY)) {
      directionX = deltaX;
      directionY = deltaY;
    }
  }
  return true;
}

export function countVertices(paths: Coordinates[]): number {
  return paths.reduce((sum, coordinates) => sum + coordinates.length / 2, 0);
}

export function listCoordinates(polylines: Polyline[]): Coordinates[] {
  return polylines.map(polyline => polyline.coordinates);
}

/** Closes each polyline, as a fill does, and drops those that enclose no area. */
export function toRings(polylines: Polyline[]): Coordinates[] {
  return listCoordinates(polylines).filter(ring => !isCollinear(ring));
}

/** Reverses all of `rings` when their total area is negative, so that overlapping shapes add up. */
export function orientRings(rings: Coordinates[]): Coordinates[] {
  const area = rings.reduce((sum, ring) => sum + calculateSignedArea(ring), 0);
  return area < 0 ? rings.map(reverseCoordinates) : rings;
}
