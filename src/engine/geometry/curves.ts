import type { Coordinates } from './types';

/** The largest distance between a curve and its chords: about a tenth of the beam's width. */
export const CURVE_TOLERANCE_MM = 0.01;

/** Bounds the vertices that one curve with absurd coordinates can produce. */
const MAX_CHORD_COUNT = 256;

/** Applies Wang's formula; `deviation` is the curve's distance from a single chord, at most. */
function calculateChordCount(deviation: number, tolerance: number): number {
  return Math.min(MAX_CHORD_COUNT, Math.ceil(Math.sqrt(deviation / tolerance)));
}

/** Appends a quadratic Bézier curve that starts at the last vertex of `coordinates`. */
export function appendQuadratic(
  coordinates: Coordinates,
  x1: number,
  y1: number,
  x2: number,
  y2: number,
  tolerance: number,
): void {
  const x0 = coordinates[coordinates.length - 2];
  const y0 = coordinates[coordinates.length - 1];
  const squareX = x0 - 2 * x1 + x2;
  const squareY = y0 - 2 * y1 + y2;
  const chordCount = calculateChordCount(
    Math.hypot(squareX, squareY) / 4,
    tolerance,
  );
  for (let index = 1; index < chordCount; index++) {
    const t = index / chordCount;
    coordinates.push(
      x0 + t * (2 * (x1 - x0) + t * squareX),
      y0 + t * (2 * (y1 - y0) + t * squareY),
    );
  }
  coordinates.push(x2, y2);
}

/** Appends a cubic Bézier curve that starts at the last vertex of `coordinates`. */
export function appendCubic(
  coordinates: Coordinates,
  x1: number,
  y1: number,
  x2: number,
  y2: number,
  x3: number,
  y3: number,
  tolerance: number,
): void {
  const x0 = coordinates[coordinates.length - 2];
  const y0 = coordinates[coordinates.length - 1];
  const startBendX = x0 - 2 * x1 + x2;
  const startBendY = y0 - 2 * y1 + y2;
  const endBendX = x1 - 2 * x2 + x3;
  const endBendY = y1 - 2 * y2 + y3;
  const maxBend = Math.max(
    Math.hypot(startBendX, startBendY),
    Math.hypot(endBendX, endBendY),
  );
  const chordCount = calculateChordCount(0.75 * maxBend, tolerance);
  const cubeX = endBendX - startBendX;
  const cubeY = endBendY - startBendY;
  for (let index = 1; index < chordCount; index++) {
    const t = index / chordCount;
    coordinates.push(
      x0 + t * (3 * (x1 - x0) + t * (3 * startBendX + t * cubeX)),
      y0 + t * (3 * (y1 - y0) + t * (3 * startBendY + t * cubeY)),
    );
  }
  coordinates.push(x3, y3);
}

/** Returns the chords that a quarter of a circle needs to stay within `tolerance`. */
export function calculateQuadrantChordCount(
  radius: number,
  tolerance: number,
): number {
  const deviation = (radius * (Math.PI / 2) ** 2) / 8;
  return Math.max(2, calculateChordCount(deviation, tolerance));
}

/** Returns a counter-clockwise ring with a vertex at each end of both axes. */
export function createEllipseRing(
  centerX: number,
  centerY: number,
  radiusX: number,
  radiusY: number,
  tolerance = CURVE_TOLERANCE_MM,
): Coordinates {
  const vertexCount =
    4 * calculateQuadrantChordCount(Math.max(radiusX, radiusY), tolerance);
  const ring: Coordinates = [];
  for (let index = 0; index < vertexCount; index++) {
    const angle = (2 * Math.PI * index) / vertexCount;
    ring.push(
      centerX + radiusX * Math.cos(angle),
      centerY + radiusY * Math.sin(angle),
    );
  }
  return ring;
}
