'worklet';

import type { Bounds, Point } from '../geometry/types';

/** Maps bed millimetres (Y up) to canvas points (Y down). */
export interface Viewport {
  /** Points per millimetre. */
  scale: number;
  /** Canvas position of the bed's origin. */
  originX: number;
  originY: number;
}

export interface Size {
  width: number;
  height: number;
}

/** The visible part of the bed, rounded outwards to whole ruler steps. */
export interface Grid extends Bounds {
  stepMm: number;
}

const MAX_SCALE = 80;
/** The bed's longer side never shrinks below this, and this much of the bed stays in view. */
const MIN_BED_SIZE_PT = 60;
const MIN_RULER_STEP_PT = 44;
const RULER_STEPS_MM = [1, 2, 5, 10, 20, 50, 100, 200, 500, 1000];

export function clamp(value: number, min: number, max: number): number {
  return Math.min(max, Math.max(min, value));
}

export function toCanvasPoint({ x, y }: Point, viewport: Viewport): Point {
  return {
    x: viewport.originX + x * viewport.scale,
    y: viewport.originY - y * viewport.scale,
  };
}

export function toBedPoint({ x, y }: Point, viewport: Viewport): Point {
  return {
    x: (x - viewport.originX) / viewport.scale,
    y: (viewport.originY - y) / viewport.scale,
  };
}

/** Centres `bounds` in the canvas, with at least `topPaddingPt` above and `paddingPt` on the other sides. */
export function fitViewport(
  { minX, minY, maxX, maxY }: Bounds,
  canvas: Size,
  paddingPt: number,
  topPaddingPt = paddingPt,
): Viewport {
  const scale = Math.min(
    Math.max(1, canvas.width - 2 * paddingPt) / (maxX - minX),
    Math.max(1, canvas.height - topPaddingPt - paddingPt) / (maxY - minY),
  );
  return {
    scale,
    originX: (canvas.width - (minX + maxX) * scale) / 2,
    originY:
      (canvas.height + topPaddingPt - paddingPt + (minY + maxY) * scale) / 2,
  };
}

/** Moves the view by `offset` points, keeping a part of the bed visible. */
export function panViewport(
  { scale, originX, originY }: Viewport,
  offset: Point,
  bed: Size,
  canvas: Size,
): Viewport {
  return {
    scale,
    originX: clamp(
      originX + offset.x,
      MIN_BED_SIZE_PT - bed.width * scale,
      canvas.width - MIN_BED_SIZE_PT,
    ),
    originY: clamp(
      originY + offset.y,
      MIN_BED_SIZE_PT,
      canvas.height - MIN_BED_SIZE_PT + bed.height * scale,
    ),
  };
}

/** Zooms by `factor`; the bed point under `focalPoint` stays there. */
export function zoomViewport(
  viewport: Viewport,
  factor: number,
  focalPoint: Point,
  bed: Size,
): Viewport {
  const minScale = MIN_BED_SIZE_PT / Math.max(bed.width, bed.height);
  const scale = clamp(viewport.scale * factor, minScale, MAX_SCALE);
  const bedPoint = toBedPoint(focalPoint, viewport);
  return {
    scale,
    originX: focalPoint.x - bedPoint.x * scale,
    originY: focalPoint.y + bedPoint.y * scale,
  };
}

export function calculateGrid(viewport: Viewport, canvas: Size): Grid {
  const stepMm =
    RULER_STEPS_MM.find(step => step * viewport.scale >= MIN_RULER_STEP_PT) ??
    MIN_RULER_STEP_PT / viewport.scale;
  const topLeft = toBedPoint({ x: 0, y: 0 }, viewport);
  const bottomRight = toBedPoint(
    { x: canvas.width, y: canvas.height },
    viewport,
  );
  return {
    stepMm,
    minX: Math.floor(topLeft.x / stepMm) * stepMm,
    maxX: Math.ceil(bottomRight.x / stepMm) * stepMm,
    minY: Math.floor(bottomRight.y / stepMm) * stepMm,
    maxY: Math.ceil(topLeft.y / stepMm) * stepMm,
  };
}

/** Returns `min`, `min + step`, and so on up to `max`. */
export function listSteps(min: number, max: number, step: number): number[] {
  const values = [];
  for (let index = 0; min + index * step <= max + step / 1000; index++) {
    values.push(min + index * step);
  }
  return values;
}
