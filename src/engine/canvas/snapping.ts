'worklet';

import type { Bounds, Point } from '../geometry/types';

/** Bed positions that a moved selection snaps to. Centres snap to centres, and edges to edges. */
export interface SnapTargets {
  centerXs: number[];
  centerYs: number[];
  edgeXs: number[];
  edgeYs: number[];
}

/** The bed X of the vertical guide and the bed Y of the horizontal one. */
export interface Guides {
  x: number | null;
  y: number | null;
}

interface AxisSnap {
  correction: number;
  guide: number | null;
}

const ANGLE_STEP_DEG = 45;
const ANGLE_THRESHOLD_DEG = 4;

export function createSnapTargets(boundsList: Bounds[]): SnapTargets {
  return {
    centerXs: boundsList.map(({ minX, maxX }) => (minX + maxX) / 2),
    centerYs: boundsList.map(({ minY, maxY }) => (minY + maxY) / 2),
    edgeXs: boundsList.flatMap(({ minX, maxX }) => [minX, maxX]),
    edgeYs: boundsList.flatMap(({ minY, maxY }) => [minY, maxY]),
  };
}

function findNearestSnap(
  values: number[],
  targets: number[],
  thresholdMm: number,
): AxisSnap {
  let snap: AxisSnap = { correction: 0, guide: null };
  let bestDistance = thresholdMm;
  for (const value of values) {
    for (const target of targets) {
      if (Math.abs(target - value) < bestDistance) {
        bestDistance = Math.abs(target - value);
        snap = { correction: target - value, guide: target };
      }
    }
  }
  return snap;
}

/** A centre takes precedence over a nearer edge, because centring is what a design needs most. */
function snapAxis(
  min: number,
  max: number,
  centers: number[],
  edges: number[],
  thresholdMm: number,
): AxisSnap {
  const centerSnap = findNearestSnap([(min + max) / 2], centers, thresholdMm);
  return centerSnap.guide === null
    ? findNearestSnap([min, max], edges, thresholdMm)
    : centerSnap;
}

/** Corrects the `offset` by which `bounds` moves, so that it meets a target within `thresholdMm`. */
export function snapOffset(
  bounds: Bounds,
  offset: Point,
  targets: SnapTargets,
  thresholdMm: number,
): { offset: Point; guides: Guides } {
  const snapX = snapAxis(
    bounds.minX + offset.x,
    bounds.maxX + offset.x,
    targets.centerXs,
    targets.edgeXs,
    thresholdMm,
  );
  const snapY = snapAxis(
    bounds.minY + offset.y,
    bounds.maxY + offset.y,
    targets.centerYs,
    targets.edgeYs,
    thresholdMm,
  );
  return {
    offset: { x: offset.x + snapX.correction, y: offset.y + snapY.correction },
    guides: { x: snapX.guide, y: snapY.guide },
  };
}

/** Returns a multiple of 45 degrees when one is near, and otherwise a whole degree. */
export function snapAngle(degrees: number): number {
  const nearestStep = Math.round(degrees / ANGLE_STEP_DEG) * ANGLE_STEP_DEG;
  return Math.abs(degrees - nearestStep) <= ANGLE_THRESHOLD_DEG
    ? nearestStep
    : Math.round(degrees);
}
