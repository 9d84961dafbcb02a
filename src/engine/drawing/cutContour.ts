import { listInkPaths } from '../artwork/layers';
import type { ArtworkLayer } from '../artwork/types';
import {
  offsetRings,
  simplifyCoordinates,
  unionRings,
} from '../geometry/clipper';
import { calculateConvexHull } from '../geometry/convexHull';
import { calculateSignedArea, toClosedPolylines } from '../geometry/polygon';
import { createRoundStyle, strokePolylines } from '../geometry/stroke';
import type { Coordinates, Polyline } from '../geometry/types';
import { createTimeSlicer, type TaskOptions } from '../task';

/** Invisible on a cut edge, and it removes most of the vertices that make an offset slow. */
const SIMPLIFY_TOLERANCE_MM = 0.02;
/** Gives an open path an area to offset. */
const LINE_WIDTH_MM = 0.02;
const MIN_BATCH_COORDINATE_COUNT = 2000;
/** Radii of the closing that bridges separate parts, as multiples of the first one. */
const BRIDGE_RADIUS_FACTORS = [1, 2, 4];
/** A narrower notch would only char, so the contour passes over it. */
const MIN_BRIDGE_RADIUS_MM = 2;

function removeHoles(rings: Coordinates[]): Coordinates[] {
  const outerRings = rings.filter(ring => calculateSignedArea(ring) > 0);
  // The union absorbs the islands that lay inside the holes.
  return unionRings(outerRings);
}

function simplifyRings(rings: Coordinates[]): Coordinates[] {
  return rings.map(ring => simplifyCoordinates(ring, SIMPLIFY_TOLERANCE_MM));
}

function listPolylines(layer: ArtworkLayer): Polyline[] {
  return layer.kind === 'line'
    ? layer.polylines
    : toClosedPolylines(listInkPaths([layer]));
}

function fillPolyline({ coordinates, isClosed }: Polyline): Coordinates[] {
  const path = simplifyCoordinates(coordinates, SIMPLIFY_TOLERANCE_MM);
  const area = isClosed ? unionRings([path]) : [];
  return area.length > 0 || path.length === 0
    ? area
    : strokePolylines(
        [{ coordinates: path, isClosed }],
        createRoundStyle(LINE_WIDTH_MM),
      );
}

/**
 * Returns one ring that clears the ink of `layers` by `offsetMm`; none when there is no ink.
 * Separate parts are bridged, since a ring round each would cut the piece apart.
 */
export async function createCutContour(
  layers: ArtworkLayer[],
  offsetMm: number,
  options?: TaskOptions,
): Promise<Coordinates[]> {
  const slicer = createTimeSlicer(options);
  let silhouette: Coordinates[] = [];
  let batch: Coordinates[] = [];
  let remainingCoordinateCount = MIN_BATCH_COORDINATE_COUNT;
  const mergeBatch = () => {
    silhouette = removeHoles(unionRings([...silhouette, ...batch]));
    batch = [];
    remainingCoordinateCount = silhouette.reduce(
      (sum, ring) => sum + ring.length,
      MIN_BATCH_COORDINATE_COUNT,
    );
  };
  for (const polyline of layers.flatMap(listPolylines)) {
    for (const ring of fillPolyline(polyline)) {
      batch.push(ring);
      remainingCoordinateCount -= ring.length;
    }
    if (remainingCoordinateCount <= 0) {
      mergeBatch();
    }
    if (slicer.isDue()) {
      await slicer.yieldToUi();
    }
  }
  mergeBatch();
  if (silhouette.length === 0) {
    return [];
  }

  const grown = simplifyRings(removeHoles(offsetRings(silhouette, offsetMm)));
  for (const factor of BRIDGE_RADIUS_FACTORS) {
    await slicer.yieldToUi();
    const radiusMm = factor * Math.max(offsetMm, MIN_BRIDGE_RADIUS_MM);
    const dilated = simplifyRings(removeHoles(offsetRings(grown, radiusMm)));
    const closed = offsetRings(dilated, -radiusMm);
    if (closed.length === 1 && hasStrongNecks(closed, offsetMm)) {
      return closed;
    }
  }
  return offsetRings([calculateConvexHull(silhouette)], offsetMm);
}

/** False when the piece is joined only by a bridge that is narrower than the margin itself. */
function hasStrongNecks(contour: Coordinates[], offsetMm: number): boolean {
  return offsetRings(contour, -0.75 * offsetMm).length <= 1;
}
