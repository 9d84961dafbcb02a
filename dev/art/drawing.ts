/** A small vocabulary for drawing one-colour art in a 256-unit square, with Y down. */
import { EndType, inflatePaths, JoinType } from 'clipper2-ts';
import { subtractRings, unionRings } from '../../src/engine/geometry/clipper';
import { createEllipseRing } from '../../src/engine/geometry/curves';
import {
  createRotation,
  createScale,
  createTranslation,
  multiplyMatrices,
  transformRings,
} from '../../src/engine/geometry/matrix';
import { flattenPathData } from '../../src/engine/geometry/pathData';
import {
  toCoordinates,
  toPoints,
  toRings,
} from '../../src/engine/geometry/polygon';
import type { Coordinates } from '../../src/engine/geometry/types';

export type Area = Coordinates[];

export const CENTER = 128;
const TOLERANCE = 0.03;
const CLIPPER_SCALE = 1000;

export function mergeAreas(...areas: Area[]): Area {
  return unionRings(areas.flat());
}

export function fillPath(pathData: string): Area {
  return unionRings(
    toRings(flattenPathData(pathData, { tolerance: TOLERANCE })),
  );
}

export function strokePath(pathData: string, width: number): Area {
  const polylines = flattenPathData(pathData, { tolerance: TOLERANCE / 2 });
  const outlines = polylines.flatMap(({ coordinates, isClosed }) =>
    inflatePaths(
      [toPoints(coordinates.map(value => Math.round(value * CLIPPER_SCALE)))],
      (width / 2) * CLIPPER_SCALE,
      JoinType.Round,
      isClosed ? EndType.Joined : EndType.Round,
      2,
      TOLERANCE * CLIPPER_SCALE,
    ),
  );
  return unionRings(
    transformRings(outlines.map(toCoordinates), createScale(1 / CLIPPER_SCALE)),
  );
}

export function fillEllipse(
  x: number,
  y: number,
  radiusX: number,
  radiusY = radiusX,
): Area {
  return [createEllipseRing(x, y, radiusX, radiusY, TOLERANCE)];
}

/** Returns a ring about the centre of the square. */
export function strokeCircle(radius: number, width: number): Area {
  return subtractRings(
    fillEllipse(CENTER, CENTER, radius + width / 2),
    fillEllipse(CENTER, CENTER, radius - width / 2),
  );
}

/** Scales and rotates `area` about (0, 0), then moves that point to (x, y). */
export function placeArea(
  area: Area,
  x: number,
  y: number,
  degrees = 0,
  scale = 1,
): Area {
  return transformRings(
    area,
    multiplyMatrices(
      createTranslation(x, y),
      createRotation(degrees),
      createScale(scale),
    ),
  );
}

/** Rotates `area` clockwise about the centre of the square. */
export function rotateArea(area: Area, degrees: number): Area {
  return placeArea(placeArea(area, -CENTER, -CENTER), CENTER, CENTER, degrees);
}

export function repeatAround(area: Area, count: number): Area {
  return mergeAreas(
    ...Array.from({ length: count }, (_, index) =>
      rotateArea(area, (360 * index) / count),
    ),
  );
}

/** Adds the mirror image of `area` about the vertical line at `axisX`. */
export function addMirrorImage(area: Area, axisX = CENTER): Area {
  return mergeAreas(
    area,
    unionRings(transformRings(area, [-1, 0, 0, 1, 2 * axisX, 0])),
  );
}

/** About 20 units wide, centred on (0, 0). */
export const HEART = fillPath(
  'M0 9C-14 0-11-9-5-9c3 0 4.4 2 5 4 .6-2 2-4 5-4 6 0 9 9-5 18z',
);
