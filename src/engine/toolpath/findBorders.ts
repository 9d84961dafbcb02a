import {
  calculateBounds,
  containsBounds,
  expandBounds,
} from '../geometry/bounds';
import { CURVE_TOLERANCE_MM } from '../geometry/curves';
import {
  calculateDistance,
  calculateLength,
  calculateSignedArea,
  toPoints,
} from '../geometry/polygon';
import type { Bounds, Coordinates, Point } from '../geometry/types';
import { forEachSliced, type TimeSlicer } from '../task';

/** Together these exclude the bowls of letters, which are short, thick or of varying width. */
const MIN_LENGTH_MM = 60;
const MIN_LENGTH_TO_THICKNESS = 30;
const THICKNESS_TOLERANCE_MM = 3 * CURVE_TOLERANCE_MM;

/** Vertices closer than this are merged: their edge's direction is mostly rounding error. */
const MIN_EDGE_MM = 0.25;

/** A turn of more than 20° is a corner at any feed. */
const MIN_SMOOTH_TURN_COSINE = Math.cos(Math.PI / 9);

/** Keeps the work on one ring within a time slice. A bed-sized circle has about 300 vertices. */
const MAX_VERTEX_COUNT = 3000;

/** The band of constant thickness between an outer ring and its hole. */
export interface Border {
  rings: Coordinates[];
  thicknessMm: number;
  /** The outer ring, counter-clockwise. */
  vertices: Point[];
  /** Each vertex's displacement for an inset of 1 mm. */
  insets: Point[];
  /** Of the sharpest turn, and of the shortest edge, of any loop in the band. */
  minTurnCosine: number;
  minEdgeLengthMm: number;
}

interface SmoothRing
  extends Pick<Border, 'vertices' | 'insets' | 'minTurnCosine'> {
  ring: Coordinates;
  bounds: Bounds;
  area: number;
  lengthMm: number;
}

function mapEdges<T>(
  vertices: Point[],
  mapEdge: (from: Point, to: Point, index: number) => T,
): T[] {
  return vertices.map((vertex, index) =>
    mapEdge(vertex, vertices[(index + 1) % vertices.length], index),
  );
}

function listDirections(vertices: Point[]): Point[] {
  return mapEdges(vertices, (from, to) => {
    const length = calculateDistance(from, to);
    return { x: (to.x - from.x) / length, y: (to.y - from.y) / length };
  });
}

function mergeCloseVertices(points: Point[]): Point[] {
  const vertices = [points[0]];
  for (const point of points) {
    if (
      calculateDistance(vertices[vertices.length - 1], point) >= MIN_EDGE_MM &&
      calculateDistance(points[0], point) >= MIN_EDGE_MM
    ) {
      vertices.push(point);
    }
  }
  return vertices;
}

function toSmoothRing(ring: Coordinates): SmoothRing | null {
  const bounds = calculateBounds([ring]);
  if (!bounds || ring.length > 2 * MAX_VERTEX_COUNT) {
    return null;
  }
  const lengthMm = calculateLength({ coordinates: ring, isClosed: true });
  if (lengthMm < MIN_LENGTH_MM) {
    return null;
  }
  const area = calculateSignedArea(ring);
  const points = toPoints(ring);
  const vertices = mergeCloseVertices(area > 0 ? points : points.reverse());
  const directions = listDirections(vertices);
  let minTurnCosine = 1;
  const insets = directions.map((after, index) => {
    const before = directions[(index || directions.length) - 1];
    const cosine = before.x * after.x + before.y * after.y;
    minTurnCosine = Math.min(minTurnCosine, cosine);
    return {
      x: -(before.y + after.y) / (1 + cosine),
      y: (before.x + after.x) / (1 + cosine),
    };
  });
  return minTurnCosine >= MIN_SMOOTH_TURN_COSINE
    ? { ring, bounds, area, lengthMm, vertices, insets, minTurnCosine }
    : null;
}

/** Returns the loop that runs `insetMm` inside the outer ring. */
export function insetLoop(
  { vertices, insets }: Pick<Border, 'vertices' | 'insets'>,
  insetMm: number,
): Coordinates {
  return vertices.flatMap(({ x, y }, index) => [
    x + insets[index].x * insetMm,
    y + insets[index].y * insetMm,
  ]);
}

function measureEdgeDistance(point: Point, from: Point, to: Point): number {
  const dx = to.x - from.x;
  const dy = to.y - from.y;
  const projection =
    ((point.x - from.x) * dx + (point.y - from.y) * dy) / (dx * dx + dy * dy);
  const fraction = Math.min(1, Math.max(0, projection));
  return calculateDistance(point, {
    x: from.x + dx * fraction,
    y: from.y + dy * fraction,
  });
}

/** True when all `points`, in order, lie on `path`. Walks both once, since they run the same way. */
function followsPath(points: Point[], path: Point[]): boolean {
  let edgeIndex = 0;
  return points.every(point => {
    for (; edgeIndex <= 2 * path.length; edgeIndex++) {
      const from = path[edgeIndex % path.length];
      const to = path[(edgeIndex + 1) % path.length];
      if (measureEdgeDistance(point, from, to) <= THICKNESS_TOLERANCE_MM) {
        return true;
      }
    }
    return false;
  });
}

function toBorder(outer: SmoothRing, hole: SmoothRing): Border | null {
  const thicknessMm =
    (2 * Math.abs(outer.area + hole.area)) / (outer.lengthMm + hole.lengthMm);
  const tolerance = 2 * THICKNESS_TOLERANCE_MM;
  const isCandidate =
    outer.area * hole.area < 0 &&
    hole.lengthMm >= MIN_LENGTH_TO_THICKNESS * thicknessMm &&
    containsBounds(outer.bounds, hole.bounds) &&
    containsBounds(
      expandBounds(hole.bounds, thicknessMm + tolerance),
      outer.bounds,
    );
  if (!isCandidate) {
    return null;
  }
  const innermost = toPoints(insetLoop(outer, thicknessMm));
  if (
    !followsPath(innermost, hole.vertices) ||
    !followsPath(hole.vertices, innermost)
  ) {
    return null;
  }
  // Measured along the outer edge, so that an edge which the inset reverses is negative.
  const directions = listDirections(outer.vertices);
  const edgeLengths = [outer.vertices, innermost].flatMap(vertices =>
    mapEdges(
      vertices,
      (from, to, index) =>
        (to.x - from.x) * directions[index].x +
        (to.y - from.y) * directions[index].y,
    ),
  );
  return {
    rings: [outer.ring, hole.ring],
    thicknessMm,
    vertices: outer.vertices,
    insets: outer.insets,
    minTurnCosine: outer.minTurnCosine,
    minEdgeLengthMm: Math.min(...edgeLengths),
  };
}

/** Finds the pairs of rings that bound a long, smooth band of constant, small thickness. */
export async function findBorders(
  rings: Coordinates[],
  slicer: TimeSlicer,
): Promise<Border[]> {
  const smoothRings: SmoothRing[] = [];
  await forEachSliced(rings, slicer, ring => {
    const smoothRing = toSmoothRing(ring);
    if (smoothRing) {
      smoothRings.push(smoothRing);
    }
  });
  // Outermost first, so that concentric borders pair up as ink and gap alternate.
  smoothRings.sort((a, b) => Math.abs(b.area) - Math.abs(a.area));

  const borders: Border[] = [];
  const holes = new Set<SmoothRing>();
  await forEachSliced(smoothRings.entries(), slicer, ([index, outer]) => {
    for (const hole of holes.has(outer) ? [] : smoothRings.slice(index + 1)) {
      const border = toBorder(outer, hole);
      if (border) {
        borders.push(border);
        holes.add(hole);
        break;
      }
    }
  });
  return borders;
}
