import type { Bounds, Coordinates, Matrix, Point, Polyline } from './types';

export const IDENTITY_MATRIX: Matrix = [1, 0, 0, 1, 0, 0];

export function toRadians(degrees: number): number {
  return (degrees * Math.PI) / 180;
}

/** Returns the product of `matrices` in SVG's order: the last one applies to a point first. */
export function multiplyMatrices(...matrices: Matrix[]): Matrix {
  return matrices.reduce((left, right) => [
    left[0] * right[0] + left[2] * right[1],
    left[1] * right[0] + left[3] * right[1],
    left[0] * right[2] + left[2] * right[3],
    left[1] * right[2] + left[3] * right[3],
    left[0] * right[4] + left[2] * right[5] + left[4],
    left[1] * right[4] + left[3] * right[5] + left[5],
  ]);
}

export function createTranslation(x: number, y: number): Matrix {
  return [1, 0, 0, 1, x, y];
}

export function createScale(scaleX: number, scaleY = scaleX): Matrix {
  return [scaleX, 0, 0, scaleY, 0, 0];
}

/** Counter-clockwise when Y points up. */
export function createRotation(degrees: number): Matrix {
  const cosine = Math.cos(toRadians(degrees));
  const sine = Math.sin(toRadians(degrees));
  return [cosine, sine, -sine, cosine, 0, 0];
}

/** Maps `source` onto the box from the origin to `width`, `height`. An axis without extent is centred. */
export function createBoxMatrix(
  source: Bounds,
  width: number,
  height: number,
): Matrix {
  const scaleX = width / (source.maxX - source.minX || Infinity);
  const scaleY = height / (source.maxY - source.minY || Infinity);
  return multiplyMatrices(
    createTranslation(width / 2, height / 2),
    createScale(scaleX, scaleY),
    createTranslation(
      -(source.minX + source.maxX) / 2,
      -(source.minY + source.maxY) / 2,
    ),
  );
}

export function calculateDeterminant([a, b, c, d]: Matrix): number {
  return a * d - b * c;
}

/** Returns the geometric mean of the two scale factors. */
export function calculateMeanScale(matrix: Matrix): number {
  return Math.sqrt(Math.abs(calculateDeterminant(matrix)));
}

/** Returns the length of the longer transformed unit axis. */
export function calculateMaxScale([a, b, c, d]: Matrix): number {
  return Math.max(Math.hypot(a, b), Math.hypot(c, d));
}

/** True when `matrix` maps a circle to a circle, but for rounding error. */
export function isSimilarity([a, b, c, d]: Matrix): boolean {
  const maxError = 1e-12 * (a * a + b * b);
  return (
    Math.abs(a * a + b * b - c * c - d * d) <= maxError &&
    Math.abs(a * c + b * d) <= maxError
  );
}

/** The determinant of `matrix` must not be 0. */
export function invertMatrix(matrix: Matrix): Matrix {
  const [a, b, c, d, e, f] = matrix;
  const determinant = calculateDeterminant(matrix);
  return [
    d / determinant,
    -b / determinant,
    -c / determinant,
    a / determinant,
    (c * f - d * e) / determinant,
    (b * e - a * f) / determinant,
  ];
}

export function transformPoint({ x, y }: Point, matrix: Matrix): Point {
  const [a, b, c, d, e, f] = matrix;
  return { x: a * x + c * y + e, y: b * x + d * y + f };
}

export function transformCoordinates(
  coordinates: Coordinates,
  matrix: Matrix,
): Coordinates {
  const [a, b, c, d, e, f] = matrix;
  const transformed = coordinates.slice();
  for (let index = 0; index < coordinates.length; index += 2) {
    const x = coordinates[index];
    const y = coordinates[index + 1];
    transformed[index] = a * x + c * y + e;
    transformed[index + 1] = b * x + d * y + f;
  }
  return transformed;
}

export function transformRings(
  rings: Coordinates[],
  matrix: Matrix,
): Coordinates[] {
  return rings.map(ring => transformCoordinates(ring, matrix));
}

export function transformPolylines(
  polylines: Polyline[],
  matrix: Matrix,
): Polyline[] {
  return polylines.map(({ coordinates, isClosed }) => ({
    coordinates: transformCoordinates(coordinates, matrix),
    isClosed,
  }));
}
