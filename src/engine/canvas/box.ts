'worklet';

import type { DesignObject } from '../../../schemas/designObject';
import type { Bounds, Matrix, Point } from '../geometry/types';

/** A rotated rectangle in bed millimetres. */
export interface Box {
  centerX: number;
  centerY: number;
  width: number;
  height: number;
  /** Counter-clockwise. */
  rotationDeg: number;
}

export const RADIANS_PER_DEGREE = Math.PI / 180;

/** In the form that `getBoxPoint` takes, counter-clockwise from the front left. */
export const BOX_CORNERS: Point[] = [
  { x: -1, y: -1 },
  { x: 1, y: -1 },
  { x: 1, y: 1 },
  { x: -1, y: 1 },
];

/** Returns the equal angle above -180 and up to 180. */
export function normalizeAngle(degrees: number): number {
  return degrees - 360 * Math.ceil((degrees - 180) / 360);
}

export function getObjectBox(object: DesignObject): Box {
  return {
    centerX: object.x_mm + object.w_mm / 2,
    centerY: object.y_mm + object.h_mm / 2,
    width: object.w_mm,
    height: object.h_mm,
    rotationDeg: object.rotation_deg,
  };
}

/** Converts an offset from the centre, along the box's own axes, to a bed point. */
export function fromBoxOffset(box: Box, { x, y }: Point): Point {
  const cosine = Math.cos(box.rotationDeg * RADIANS_PER_DEGREE);
  const sine = Math.sin(box.rotationDeg * RADIANS_PER_DEGREE);
  return {
    x: box.centerX + x * cosine - y * sine,
    y: box.centerY + x * sine + y * cosine,
  };
}

/** The inverse of `fromBoxOffset`. */
export function toBoxOffset(box: Box, point: Point): Point {
  const cosine = Math.cos(box.rotationDeg * RADIANS_PER_DEGREE);
  const sine = Math.sin(box.rotationDeg * RADIANS_PER_DEGREE);
  const x = point.x - box.centerX;
  const y = point.y - box.centerY;
  return { x: x * cosine + y * sine, y: y * cosine - x * sine };
}

/** Each axis of `direction` runs from -1 at one edge to 1 at the other. */
export function getBoxPoint(box: Box, direction: Point): Point {
  return fromBoxOffset(box, {
    x: (direction.x * box.width) / 2,
    y: (direction.y * box.height) / 2,
  });
}

/** `boxes` must not be empty. */
export function calculateBoxBounds(boxes: Box[]): Bounds {
  const corners = boxes.flatMap(box =>
    BOX_CORNERS.map(corner => getBoxPoint(box, corner)),
  );
  const xs = corners.map(corner => corner.x);
  const ys = corners.map(corner => corner.y);
  return {
    minX: Math.min(...xs),
    minY: Math.min(...ys),
    maxX: Math.max(...xs),
    maxY: Math.max(...ys),
  };
}

/** Returns the box that carries a selection's handles: the one box, or the upright box around several. */
export function calculateFrame(boxes: Box[]): Box {
  if (boxes.length === 1) {
    return boxes[0];
  }
  const { minX, minY, maxX, maxY } = calculateBoxBounds(boxes);
  return {
    centerX: (minX + maxX) / 2,
    centerY: (minY + maxY) / 2,
    width: maxX - minX,
    height: maxY - minY,
    rotationDeg: 0,
  };
}

/**
 * Returns `box` after its frame has changed from `from` to `to`. The two axes may scale differently
 * only when `box` is the frame itself.
 */
export function followFrame(box: Box, from: Box, to: Box): Box {
  const meanScale = (to.width + to.height) / (from.width + from.height) || 1;
  const scaleX = from.width > 0 ? to.width / from.width : meanScale;
  const scaleY = from.height > 0 ? to.height / from.height : meanScale;
  const offset = toBoxOffset(from, { x: box.centerX, y: box.centerY });
  const center = fromBoxOffset(to, {
    x: offset.x * scaleX,
    y: offset.y * scaleY,
  });
  return {
    centerX: center.x,
    centerY: center.y,
    width: box.width * scaleX,
    height: box.height * scaleY,
    rotationDeg: normalizeAngle(
      box.rotationDeg + to.rotationDeg - from.rotationDeg,
    ),
  };
}

/** Maps the unit square around the origin onto `box`. An axis without extent is left unscaled. */
export function createUnitMatrix(box: Box): Matrix {
  const cosine = Math.cos(box.rotationDeg * RADIANS_PER_DEGREE);
  const sine = Math.sin(box.rotationDeg * RADIANS_PER_DEGREE);
  const width = box.width || 1;
  const height = box.height || 1;
  return [
    width * cosine,
    width * sine,
    -height * sine,
    height * cosine,
    box.centerX,
    box.centerY,
  ];
}

/**
 * Sets one side and keeps the X and Y of the unrotated box. The other side follows in proportion
 * unless `canStretch`.
 */
export function resizeBox(
  box: Box,
  side: 'width' | 'height',
  sizeMm: number,
  canStretch: boolean,
): Box {
  const scale = box[side] > 0 ? sizeMm / box[side] : 1;
  const { width, height }: Pick<Box, 'width' | 'height'> = canStretch
    ? { ...box, [side]: sizeMm }
    : { width: box.width * scale, height: box.height * scale };
  return {
    ...box,
    centerX: box.centerX + (width - box.width) / 2,
    centerY: box.centerY + (height - box.height) / 2,
    width,
    height,
  };
}
