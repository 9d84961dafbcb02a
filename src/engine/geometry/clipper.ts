import {
  Clipper64,
  ClipType,
  EndType,
  FillRule,
  inflatePaths,
  JoinType,
  ramerDouglasPeucker,
  simplifyPaths,
  type Path64,
  type Paths64,
} from 'clipper2-ts';
import { CURVE_TOLERANCE_MM } from './curves';
import {
  calculateDistance,
  calculateLength,
  calculateSignedArea,
} from './polygon';
import type { Coordinates, Polyline } from './types';

/*
 * Every function takes rings under the non-zero rule, unless it has a `fillRule`. Resulting rings
 * do not overlap: outer ones have a positive area, and holes a negative one.
 */

/** Clipper computes in integers. At this scale, products of bed coordinates stay exact in a double. */
const UNITS_PER_MM = 10000;

export type FillRuleName = 'nonzero' | 'evenodd';
export type LineJoin = 'miter' | 'round' | 'bevel';

const JOIN_TYPES = {
  miter: JoinType.Miter,
  round: JoinType.Round,
  bevel: JoinType.Bevel,
};
const OFFSET_MITER_LIMIT = 10;

/** Returns the nearest coordinate that Clipper leaves unchanged. */
export function roundCoordinate(coordinate: number): number {
  return Math.round(coordinate * UNITS_PER_MM) / UNITS_PER_MM;
}

function toClipperPath(coordinates: Coordinates): Path64 {
  const path: Path64 = [];
  for (let index = 0; index < coordinates.length; index += 2) {
    path.push({
      x: Math.round(coordinates[index] * UNITS_PER_MM),
      y: Math.round(coordinates[index + 1] * UNITS_PER_MM),
    });
  }
  return path;
}

function fromClipperPath(path: Path64): Coordinates {
  const coordinates: Coordinates = [];
  for (const { x, y } of path) {
    coordinates.push(x / UNITS_PER_MM, y / UNITS_PER_MM);
  }
  return coordinates;
}

function combineRings(
  clipType: ClipType,
  subjectRings: Coordinates[],
  clipRings: Coordinates[],
  fillRule = FillRule.NonZero,
): Coordinates[] {
  const clipper = new Clipper64();
  clipper.preserveCollinear = false;
  clipper.addSubject(subjectRings.map(toClipperPath));
  clipper.addClip(clipRings.map(toClipperPath));
  const solution: Paths64 = [];
  clipper.execute(clipType, fillRule, solution);
  return solution.map(fromClipperPath);
}

/** Welds `rings` into the outline of the area that they fill. */
export function unionRings(
  rings: Coordinates[],
  fillRule: FillRuleName = 'nonzero',
): Coordinates[] {
  return combineRings(
    ClipType.Union,
    rings,
    [],
    fillRule === 'evenodd' ? FillRule.EvenOdd : FillRule.NonZero,
  );
}

export function subtractRings(
  subjectRings: Coordinates[],
  clipRings: Coordinates[],
): Coordinates[] {
  return combineRings(ClipType.Difference, subjectRings, clipRings);
}

export function intersectRings(
  subjectRings: Coordinates[],
  clipRings: Coordinates[],
): Coordinates[] {
  return combineRings(ClipType.Intersection, subjectRings, clipRings);
}

/** Grows the area by `distanceMm`, or shrinks it when negative. `rings` must not overlap. */
export function offsetRings(
  rings: Coordinates[],
  distanceMm: number,
  lineJoin: LineJoin = 'round',
): Coordinates[] {
  return inflatePaths(
    rings.map(toClipperPath),
    distanceMm * UNITS_PER_MM,
    JOIN_TYPES[lineJoin],
    EndType.Polygon,
    OFFSET_MITER_LIMIT,
    CURVE_TOLERANCE_MM * UNITS_PER_MM,
  ).map(fromClipperPath);
}

/** `simplifyPaths` keeps a spike that stands square on its base, unless the base is one point. */
function mergeNearVertices(path: Path64, distance: number): Path64 {
  const merged: Path64 = [];
  for (const vertex of path) {
    const near = merged
      .slice(-2)
      .find(previous => calculateDistance(previous, vertex) <= distance);
    merged.push(near ?? vertex);
  }
  return merged;
}

/** Half the height for a thin triangle, and NaN for a single point. */
function calculateMeanWidth(ring: Coordinates): number {
  const perimeter = calculateLength({ coordinates: ring, isClosed: true });
  return (2 * Math.abs(calculateSignedArea(ring))) / perimeter;
}

/**
 * Removes the spikes that are no wider than `widthMm`, and the rings whose mean width is at most twice
 * that. `simplifyPaths` alone keeps any triangle.
 */
export function removeSpikes(
  rings: Coordinates[],
  widthMm: number,
): Coordinates[] {
  const width = widthMm * UNITS_PER_MM;
  const paths = rings.map(ring =>
    mergeNearVertices(toClipperPath(ring), width),
  );
  return simplifyPaths(paths, width)
    .map(fromClipperPath)
    .filter(ring => calculateMeanWidth(ring) > 2 * widthMm);
}

/** Returns the parts of `polylines` that lie on the given side of `clipRings`. */
export function clipPolylines(
  polylines: Polyline[],
  clipRings: Coordinates[],
  keptSide: 'inside' | 'outside',
): Polyline[] {
  const clipper = new Clipper64();
  clipper.addOpenSubject(
    polylines.map(({ coordinates, isClosed }) =>
      toClipperPath(
        isClosed
          ? [...coordinates, coordinates[0], coordinates[1]]
          : coordinates,
      ),
    ),
  );
  clipper.addClip(clipRings.map(toClipperPath));
  const openSolution: Paths64 = [];
  clipper.execute(
    keptSide === 'inside' ? ClipType.Intersection : ClipType.Difference,
    FillRule.NonZero,
    [],
    openSolution,
  );
  return openSolution.map(path => {
    const last = path[path.length - 1];
    const isClosed =
      path.length > 3 && path[0].x === last.x && path[0].y === last.y;
    return {
      coordinates: fromClipperPath(isClosed ? path.slice(0, -1) : path),
      isClosed,
    };
  });
}

/** Removes the vertices that lie within `toleranceMm` of the remaining path. */
export function simplifyCoordinates(
  coordinates: Coordinates,
  toleranceMm: number,
): Coordinates {
  return fromClipperPath(
    ramerDouglasPeucker(toClipperPath(coordinates), toleranceMm * UNITS_PER_MM),
  );
}
