'worklet';

import type { Point } from '../geometry/types';
import {
  BOX_CORNERS,
  fromBoxOffset,
  getBoxPoint,
  toBoxOffset,
  type Box,
} from './box';

/** What the gestures need to know of a design object, small enough to copy to the UI thread. */
export interface SceneObject {
  id: string;
  box: Box;
  /** Hit inside the ellipse that fills the box, so that concentric rings can be told apart. */
  isRound: boolean;
  /** Its width and height can change separately. */
  canStretch: boolean;
  isLocked: boolean;
  isSelected: boolean;
}

export const TOUCH_RADIUS_PT = 22;
const OBJECT_SLOP_PT = 10;
const ROTATE_HANDLE_DISTANCE_PT = 28;
/** A shorter edge has no room for a handle between its corners. */
const MIN_STRETCH_EDGE_PT = 56;

/** A worklet can call only worklets, so this cannot be the function of geometry/polygon. */
function calculateDistance(first: Point, second: Point): number {
  return Math.hypot(first.x - second.x, first.y - second.y);
}

export function isInsideBox(box: Box, point: Point, slopMm: number): boolean {
  const { x, y } = toBoxOffset(box, point);
  return (
    Math.abs(x) <= box.width / 2 + slopMm &&
    Math.abs(y) <= box.height / 2 + slopMm
  );
}

function isInsideEllipse(box: Box, point: Point, slopMm: number): boolean {
  const { x, y } = toBoxOffset(box, point);
  return (
    Math.hypot(x / (box.width / 2 + slopMm), y / (box.height / 2 + slopMm)) <= 1
  );
}

/** Returns the smallest unlocked object at `point`, and the front one among equals. `scale` is in points per mm. */
export function findObjectAt(
  objects: SceneObject[],
  point: Point,
  scale: number,
): SceneObject | null {
  const slopMm = OBJECT_SLOP_PT / scale;
  let bestObject = null;
  let bestArea = Infinity;
  for (const object of objects) {
    const { box, isRound, isLocked } = object;
    // Only an object too thin for a finger grows, so that the edge of a larger one behind it stays reachable.
    const isThin =
      Math.min(box.width, box.height) * scale < 2 * TOUCH_RADIUS_PT;
    const isInside = isRound ? isInsideEllipse : isInsideBox;
    const area = box.width * box.height;
    if (!isLocked && area <= bestArea) {
      if (isInside(box, point, isThin ? slopMm : slopMm / 4)) {
        bestObject = object;
        bestArea = area;
      }
    }
  }
  return bestObject;
}

/** Returns the resize handles of `frame`, as directions for `getBoxPoint`. */
export function listResizeHandles(
  frame: Box,
  canStretch: boolean,
  scale: number,
): Point[] {
  const sideHandles = [
    { x: -1, y: 0 },
    { x: 1, y: 0 },
  ];
  const endHandles = [
    { x: 0, y: -1 },
    { x: 0, y: 1 },
  ];
  if (!canStretch) {
    return BOX_CORNERS;
  }
  // A line or a thin bar is held by its two ends.
  if (frame.height * scale < TOUCH_RADIUS_PT && frame.width > frame.height) {
    return sideHandles;
  }
  return [
    ...BOX_CORNERS,
    ...(frame.height * scale >= MIN_STRETCH_EDGE_PT ? sideHandles : []),
    ...(frame.width * scale >= MIN_STRETCH_EDGE_PT ? endHandles : []),
  ];
}

export function getRotateHandlePoint(frame: Box, scale: number): Point {
  return fromBoxOffset(frame, {
    x: 0,
    y: frame.height / 2 + ROTATE_HANDLE_DISTANCE_PT / scale,
  });
}

/** Returns the handle nearest to `point`: a resize direction, or 'rotate'. */
export function findHandleAt(
  frame: Box,
  canStretch: boolean,
  point: Point,
  scale: number,
): Point | 'rotate' | null {
  // Inside a small frame the handles' radius shrinks, so that an area remains for moving it.
  let bestDistance = isInsideBox(frame, point, 0)
    ? Math.min(
        TOUCH_RADIUS_PT / scale,
        Math.hypot(frame.width, frame.height) / 5,
      )
    : TOUCH_RADIUS_PT / scale;
  let bestHandle = null;
  for (const handle of listResizeHandles(frame, canStretch, scale)) {
    const distance = calculateDistance(point, getBoxPoint(frame, handle));
    if (distance < bestDistance) {
      bestDistance = distance;
      bestHandle = handle;
    }
  }
  return calculateDistance(point, getRotateHandlePoint(frame, scale)) <
    bestDistance
    ? 'rotate'
    : bestHandle;
}
