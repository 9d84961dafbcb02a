import { appendCubic, appendQuadratic, CURVE_TOLERANCE_MM } from './curves';
import { IDENTITY_MATRIX } from './matrix';
import { parsePathData, type PathSegments } from './parsePathData';
import type { Coordinates, Matrix, Polyline } from './types';

export interface FlattenOptions {
  matrix?: Matrix;
  /** Measured after `matrix` is applied. */
  tolerance?: number;
}

/** A gap below this fraction of the tolerance is rounding error, so the subpath is closed. */
const CLOSING_GAP_RATIO = 0.1;

function createPolyline(
  coordinates: Coordinates,
  hasCloseCommand: boolean,
  tolerance: number,
): Polyline {
  const lastIndex = coordinates.length - 2;
  const gap = Math.hypot(
    coordinates[lastIndex] - coordinates[0],
    coordinates[lastIndex + 1] - coordinates[1],
  );
  const endsAtStart = lastIndex >= 6 && gap <= tolerance * CLOSING_GAP_RATIO;
  if (endsAtStart) {
    coordinates.length = lastIndex;
  }
  return { coordinates, isClosed: hasCloseCommand || endsAtStart };
}

export function flattenPathSegments(
  segments: PathSegments,
  {
    matrix = IDENTITY_MATRIX,
    tolerance = CURVE_TOLERANCE_MM,
  }: FlattenOptions = {},
): Polyline[] {
  const [a, b, c, d, e, f] = matrix;
  const polylines: Polyline[] = [];
  let coordinates: Coordinates = [];
  let startX = 0;
  let startY = 0;
  let x = 0;
  let y = 0;
  for (const segment of segments) {
    switch (segment[0]) {
      case 'C':
        x = segment[5];
        y = segment[6];
        appendCubic(
          coordinates,
          a * segment[1] + c * segment[2] + e,
          b * segment[1] + d * segment[2] + f,
          a * segment[3] + c * segment[4] + e,
          b * segment[3] + d * segment[4] + f,
          a * x + c * y + e,
          b * x + d * y + f,
          tolerance,
        );
        break;
      case 'Q':
        x = segment[3];
        y = segment[4];
        appendQuadratic(
          coordinates,
          a * segment[1] + c * segment[2] + e,
          b * segment[1] + d * segment[2] + f,
          a * x + c * y + e,
          b * x + d * y + f,
          tolerance,
        );
        break;
      case 'L':
        x = segment[1];
        y = segment[2];
        coordinates.push(a * x + c * y + e, b * x + d * y + f);
        break;
      case 'H':
        x = segment[1];
        coordinates.push(a * x + c * y + e, b * x + d * y + f);
        break;
      case 'V':
        y = segment[1];
        coordinates.push(a * x + c * y + e, b * x + d * y + f);
        break;
      default: {
        const isMove = segment[0] === 'M';
        if (coordinates.length > 2 || !isMove) {
          polylines.push(createPolyline(coordinates, !isMove, tolerance));
        }
        if (isMove) {
          startX = segment[1];
          startY = segment[2];
        }
        x = startX;
        y = startY;
        coordinates = [a * x + c * y + e, b * x + d * y + f];
      }
    }
  }
  if (coordinates.length > 2) {
    polylines.push(createPolyline(coordinates, false, tolerance));
  }
  return polylines;
}

export function flattenPathData(
  pathData: string,
  options?: FlattenOptions,
): Polyline[] {
  return flattenPathSegments(parsePathData(pathData), options);
}

function formatSubpath(coordinates: Coordinates, isClosed: boolean): string {
  const numbers = coordinates.map(value => Math.round(value * 1000) / 1000);
  return `M${numbers.join(' ')}${isClosed ? 'Z' : ''}`;
}

/** Returns SVG path data, to three decimals, for rings or polylines. */
export function toPathData(paths: Array<Coordinates | Polyline>): string {
  return paths
    .map(path =>
      Array.isArray(path)
        ? formatSubpath(path, true)
        : formatSubpath(path.coordinates, path.isClosed),
    )
    .join('');
}
