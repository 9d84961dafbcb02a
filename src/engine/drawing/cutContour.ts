import { listInkPaths } from '../artwork/layers';
import type { ArtworkLayer } from '../artwork/types';
import { calculateBounds, getLongerSide } from '../geometry/bounds';
import {
  offsetRings,
  simplifyCoordinates,
  unionRings,
} from '../geometry/clipper';
import { calculateConvexHull } from '../geometry/convexHull';
import {
  calculateSignedArea,
  countVertices,
  toClosedPolylines,
} from '../geometry/polygon';
import { createRoundStyle, strokePolylines } from '../geometry/stroke';
import type { Coordinates, Polyline } from '../geometry/types';
import { createTimeSlicer, type TaskOptions, type TimeSlicer } from '../task';
import { selectOuterPaths } from './outerPaths';

type Rings = Coordinates[];

/** Invisible on a cut edge, and it removes most of the vertices that make an offset slow. */
const SIMPLIFY_TOLERANCE_MM = 0.02;
/** Gives an open path an area to offset. */
const LINE_WIDTH_MM = 0.02;
const FIRST_STEP_MM = 0.5;
const STEP_GROWTH = 3;
const MAX_BATCH_VERTEX_COUNT = 1000;
/** A narrower notch would only char, so the contour passes over it. */
const MIN_BRIDGE_RADIUS_MM = 2;
/** The radius that bridges separate parts doubles at each attempt. */
const BRIDGE_ATTEMPT_COUNT = 3;
/** A bridge narrower than twice this fraction of the offset would break. */
const MIN_BRIDGE_RATIO = 0.75;

function simplifyRings(rings: Rings): Rings {
  return rings.map(ring => simplifyCoordinates(ring, SIMPLIFY_TOLERANCE_MM));
}

/** An island inside a removed hole stays as a ring, until the next union absorbs it. */
function removeHoles(rings: Rings): Rings {
  return rings.filter(ring => calculateSignedArea(ring) > 0);
}

function listPolylines(layer: ArtworkLayer): Polyline[] {
  return layer.kind === 'line'
    ? layer.polylines
    : toClosedPolylines(listInkPaths([layer]));
}

function fillPolyline({ coordinates, isClosed }: Polyline): Rings {
  const [path] = simplifyRings([coordinates]);
  const area = isClosed ? unionRings([path]) : [];
  return area.length > 0 || path.length === 0
    ? removeHoles(area)
    : strokePolylines(
        [{ coordinates: path, isClosed }],
        createRoundStyle(LINE_WIDTH_MM),
      );
}

/** Returns the outer rings of `rings` grown by `distanceMm`. Halving keeps each Clipper call short. */
async function growRings(
  rings: Rings,
  distanceMm: number,
  slicer: TimeSlicer,
): Promise<Rings> {
  if (slicer.isDue()) {
    await slicer.yieldToUi();
  }
  if (rings.length <= 1 || countVertices(rings) <= MAX_BATCH_VERTEX_COUNT) {
    return simplifyRings(
      removeHoles(offsetRings(unionRings(rings), distanceMm)),
    );
  }
  const middle = Math.floor(rings.length / 2);
  const firstHalf = await growRings(rings.slice(0, middle), distanceMm, slicer);
  const secondHalf = await growRings(rings.slice(middle), distanceMm, slicer);
  return removeHoles(unionRings([...firstHalf, ...secondHalf]));
}

/** One wide offset of fine detail makes a quadratic number of crossings; small steps merge it first. */
async function growInSteps(
  rings: Rings,
  distanceMm: number,
  slicer: TimeSlicer,
): Promise<Rings> {
  let grown = rings;
  for (let reachedMm = 0; reachedMm < distanceMm; ) {
    const nextMm = Math.min(
      distanceMm,
      STEP_GROWTH * reachedMm || FIRST_STEP_MM,
    );
    grown = await growRings(grown, nextMm - reachedMm, slicer);
    reachedMm = nextMm;
  }
  return grown;
}

/**
 * Returns one ring that clears the ink of `layers` by `offsetMm`; none when there is no ink.
 * Separate parts are bridged, since a ring round each would cut the piece apart.
 */
export async function createCutContour(
  layers: ArtworkLayer[],
  offsetMm: number,
  options?: TaskOptions,
): Promise<Rings> {
  const slicer = createTimeSlicer(options);
  const bridgeRadiusMm = Math.max(offsetMm, MIN_BRIDGE_RADIUS_MM);
  const polylines = await selectOuterPaths(
    layers.flatMap(listPolylines),
    offsetMm + bridgeRadiusMm,
    slicer,
  );
  const inkRings: Rings = [];
  for (const polyline of polylines) {
    const bounds = calculateBounds([polyline.coordinates]);
    // The contour cannot enter the concavities of a detail this small.
    const isDetail =
      bounds && getLongerSide(bounds) <= offsetMm + bridgeRadiusMm;
    const hull = isDetail && {
      coordinates: calculateConvexHull([polyline.coordinates]),
      isClosed: true,
    };
    inkRings.push(...fillPolyline(hull || polyline));
    if (slicer.isDue()) {
      await slicer.yieldToUi();
    }
  }
  if (inkRings.length === 0) {
    return [];
  }

  // Neighbours then share a batch, and merge early.
  inkRings.sort((first, second) => first[0] - second[0]);
  const grown = await growInSteps(inkRings, offsetMm, slicer);
  let dilated = grown;
  let radiusMm = 0;
  for (let attempt = 0; attempt < BRIDGE_ATTEMPT_COUNT; attempt++) {
    const stepMm = radiusMm || bridgeRadiusMm;
    dilated = await growRings(dilated, stepMm, slicer);
    radiusMm += stepMm;
    const closed = simplifyRings(offsetRings(unionRings(dilated), -radiusMm));
    await slicer.yieldToUi();
    if (
      closed.length === 1 &&
      offsetRings(closed, -MIN_BRIDGE_RATIO * offsetMm).length <= 1
    ) {
      return closed;
    }
  }
  return [calculateConvexHull(grown)];
}
