import type { ShapeObject } from '../../../schemas/designObject';
import type { Outline } from '../artwork/outline';
import { calculateBounds } from '../geometry/bounds';
import { offsetRings } from '../geometry/clipper';
import {
  calculateQuadrantChordCount,
  createEllipseRing,
  CURVE_TOLERANCE_MM,
} from '../geometry/curves';
import { createBoxMatrix, transformCoordinates } from '../geometry/matrix';
import { flattenPathData } from '../geometry/pathData';
import {
  orientRings,
  reverseCoordinates,
  toClosedPolylines,
} from '../geometry/polygon';
import type { Coordinates } from '../geometry/types';

export type ShapePayload = ShapeObject['payload'];

/** 100 units wide, with Y up. */
const HEART_PATH_DATA =
  'M50 0C34 15 0 36 0 62C0 78 12 90 27 90C37 90 45 84 50 75C55 84 63 90 73 90C88 90 100 78 100 62C100 36 66 15 50 0Z';
const STAR_INNER_RADIUS_RATIO = 0.45;
/** The width of a solid ring's band, as a fraction of the shorter side. */
const SOLID_RING_BAND_RATIO = 0.18;
/** Two cuts closer than this char the strip between them. */
const MIN_CUT_BAND_MM = 1;

function createRectangle(
  widthMm: number,
  heightMm: number,
  cornerRadiusMm: number,
): Coordinates {
  const radius = Math.min(cornerRadiusMm, widthMm / 2, heightMm / 2);
  if (radius === 0) {
    return [0, 0, widthMm, 0, widthMm, heightMm, 0, heightMm];
  }
  const chordCount = calculateQuadrantChordCount(radius, CURVE_TOLERANCE_MM);
  const cornerCenters = [
    [widthMm - radius, heightMm - radius],
    [radius, heightMm - radius],
    [radius, radius],
    [widthMm - radius, radius],
  ];
  return cornerCenters.flatMap(([x, y], quadrantIndex) =>
    Array.from({ length: chordCount + 1 }, (_, chordIndex) => {
      const angle = ((quadrantIndex + chordIndex / chordCount) * Math.PI) / 2;
      return [x + radius * Math.cos(angle), y + radius * Math.sin(angle)];
    }).flat(),
  );
}

/** Alternates between `radii`, counter-clockwise from `startAngle`. */
function createRadialRing(
  vertexCount: number,
  radii: number[],
  startAngle: number,
): Coordinates {
  return Array.from({ length: vertexCount }, (_, index) => {
    const angle = startAngle + (2 * Math.PI * index) / vertexCount;
    const radius = radii[index % radii.length];
    return [radius * Math.cos(angle), radius * Math.sin(angle)];
  }).flat();
}

/** Returns a polygon, star or heart in its own proportions, at an arbitrary scale. */
function createNaturalRing(
  { type, pointCount }: ShapePayload,
  sizeMm: number,
): Coordinates {
  switch (type) {
    case 'polygon':
      // Rests on a side.
      return createRadialRing(
        pointCount,
        [1],
        Math.PI / pointCount - Math.PI / 2,
      );
    case 'star':
      return createRadialRing(
        2 * pointCount,
        [1, STAR_INNER_RADIUS_RATIO],
        Math.PI / 2,
      );
    default:
      return flattenPathData(HEART_PATH_DATA, {
        tolerance: (CURVE_TOLERANCE_MM * 100) / sizeMm,
      })[0].coordinates;
  }
}

function createEdge(
  payload: ShapePayload,
  widthMm: number,
  heightMm: number,
): Coordinates {
  switch (payload.type) {
    case 'rectangle':
      return createRectangle(widthMm, heightMm, payload.cornerRadius_mm);
    case 'line':
      return createRectangle(widthMm, heightMm, 0);
    case 'ellipse':
    case 'ring':
      return createEllipseRing(
        widthMm / 2,
        heightMm / 2,
        widthMm / 2,
        heightMm / 2,
      );
    default: {
      const ring = createNaturalRing(payload, Math.max(widthMm, heightMm));
      const bounds = calculateBounds([ring]);
      return bounds
        ? transformCoordinates(ring, createBoxMatrix(bounds, widthMm, heightMm))
        : [];
    }
  }
}

/** Returns the height of an undistorted shape, as a fraction of its width. */
export function calculateShapeHeightRatio(payload: ShapePayload): number {
  const bounds = ['polygon', 'star', 'heart'].includes(payload.type)
    ? calculateBounds([createNaturalRing(payload, 100)])
    : null;
  return bounds ? (bounds.maxY - bounds.minY) / (bounds.maxX - bounds.minX) : 1;
}

/**
 * Returns the shape in its box. When scored or cut, a line follows its centre, a ring both of its
 * edges, and any other shape its outer edge, whatever its border.
 */
export function createShapeOutline(
  payload: ShapePayload,
  widthMm: number,
  heightMm: number,
): Outline {
  const edge = orientRings([createEdge(payload, widthMm, heightMm)]);
  if (payload.type === 'line') {
    const coordinates = [0, heightMm / 2, widthMm, heightMm / 2];
    return { rings: edge, linePaths: [{ coordinates, isClosed: false }] };
  }
  const isRing = payload.type === 'ring';
  const solidBandMm = SOLID_RING_BAND_RATIO * Math.min(widthMm, heightMm);
  const bandMm = payload.border_mm || (isRing ? solidBandMm : 0);
  const holes =
    bandMm > 0
      ? offsetRings(edge, -bandMm, 'miter').map(reverseCoordinates)
      : [];
  const rings = [...edge, ...holes];
  return {
    rings,
    linePaths: toClosedPolylines(
      isRing && bandMm >= MIN_CUT_BAND_MM ? rings : edge,
    ),
  };
}
