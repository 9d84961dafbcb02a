'worklet';

import { OBJECT_SIZE_RANGE_MM } from '../../../schemas/designObject';
import type { Bounds, Point } from '../geometry/types';
import {
  calculateBoxBounds,
  calculateFrame,
  followFrame,
  fromBoxOffset,
  normalizeAngle,
  RADIANS_PER_DEGREE,
  toBoxOffset,
  type Box,
} from './box';
import {
  findHandleAt,
  findObjectAt,
  isInsideBox,
  TOUCH_RADIUS_PT,
  type SceneObject,
} from './hitTest';
import {
  createSnapTargets,
  snapAngle,
  snapOffset,
  type Guides,
  type SnapTargets,
} from './snapping';
import { clamp } from './viewport';

export interface Scene {
  /** In paint order. */
  objects: SceneObject[];
  /** The item, its margin and the bed. */
  snapBounds: Bounds[];
}

export interface Selection {
  objects: SceneObject[];
  frame: Box;
  canStretch: boolean;
  isLocked: boolean;
}

/** A drag in progress, as it was when the finger landed. */
export interface Drag {
  /** A point is the direction of a resize handle. */
  handle: 'move' | 'rotate' | Point;
  selection: Selection;
  startPoint: Point;
  snapTargets: SnapTargets;
}

export type BoxesById = Record<string, Box>;

export interface DragResult {
  frame: Box;
  boxesById: BoxesById;
  guides: Guides;
  kind: 'move' | 'resize' | 'rotate';
}

export const MIN_OBJECT_SIZE_MM = 1;
const MAX_OBJECT_SIZE_MM = OBJECT_SIZE_RANGE_MM.max;
const SNAP_THRESHOLD_PT = 6;

export function createSelection(objects: SceneObject[]): Selection | null {
  if (objects.length === 0) {
    return null;
  }
  return {
    objects,
    frame: calculateFrame(objects.map(object => object.box)),
    canStretch: objects.length === 1 && objects[0].canStretch,
    isLocked: objects.some(object => object.isLocked),
  };
}

/** The selection and its handles come first, then any object. Null means that the drag pans the view. */
export function startDrag(
  scene: Scene,
  startPoint: Point,
  scale: number,
): Drag | null {
  let selection = createSelection(
    scene.objects.filter(object => object.isSelected),
  );
  let handle: Drag['handle'] | null = null;
  if (selection && !selection.isLocked) {
    const { frame, canStretch } = selection;
    const isInside = isInsideBox(
      frame,
      startPoint,
      TOUCH_RADIUS_PT / 2 / scale,
    );
    handle =
      findHandleAt(frame, canStretch, startPoint, scale) ??
      (isInside ? 'move' : null);
  }
  if (!handle) {
    const touchedObject = findObjectAt(scene.objects, startPoint, scale);
    selection = createSelection(touchedObject ? [touchedObject] : []);
  }
  if (!selection) {
    return null;
  }
  const draggedIds = new Set(selection.objects.map(object => object.id));
  const otherBounds = scene.objects
    .filter(object => !draggedIds.has(object.id))
    .map(object => calculateBoxBounds([object.box]));
  return {
    handle: handle ?? 'move',
    selection,
    startPoint,
    snapTargets: createSnapTargets([...scene.snapBounds, ...otherBounds]),
  };
}

/** The opposite handle stays where it is. A corner keeps the proportions; an edge changes one axis. */
function resizeFrame(frame: Box, handle: Point, from: Point, to: Point): Box {
  const fromOffset = toBoxOffset(frame, from);
  const toOffset = toBoxOffset(frame, to);
  const growthX = (toOffset.x - fromOffset.x) * handle.x;
  const growthY = (toOffset.y - fromOffset.y) * handle.y;
  let { width, height } = frame;
  if (handle.y === 0) {
    width = clamp(width + growthX, MIN_OBJECT_SIZE_MM, MAX_OBJECT_SIZE_MM);
  } else if (handle.x === 0) {
    height = clamp(height + growthY, MIN_OBJECT_SIZE_MM, MAX_OBJECT_SIZE_MM);
  } else if (width + height > 0) {
    const longerSide = Math.max(width, height);
    const factor = clamp(
      1 + (growthX * width + growthY * height) / (width ** 2 + height ** 2),
      MIN_OBJECT_SIZE_MM / longerSide,
      MAX_OBJECT_SIZE_MM / longerSide,
    );
    width *= factor;
    height *= factor;
  }
  const center = fromBoxOffset(frame, {
    x: ((width - frame.width) * handle.x) / 2,
    y: ((height - frame.height) * handle.y) / 2,
  });
  return { ...frame, centerX: center.x, centerY: center.y, width, height };
}

function rotateFrame(frame: Box, from: Point, to: Point): Box {
  const radians =
    Math.atan2(to.y - frame.centerY, to.x - frame.centerX) -
    Math.atan2(from.y - frame.centerY, from.x - frame.centerX);
  return {
    ...frame,
    rotationDeg: normalizeAngle(
      snapAngle(frame.rotationDeg + radians / RADIANS_PER_DEGREE),
    ),
  };
}

/** Returns the boxes of the dragged objects with the finger at `point`. */
export function updateDrag(
  { handle, selection, startPoint, snapTargets }: Drag,
  point: Point,
  scale: number,
): DragResult {
  let { frame } = selection;
  let guides: Guides = { x: null, y: null };
  if (handle === 'move') {
    const snap = snapOffset(
      calculateBoxBounds([frame]),
      { x: point.x - startPoint.x, y: point.y - startPoint.y },
      snapTargets,
      SNAP_THRESHOLD_PT / scale,
    );
    guides = snap.guides;
    frame = {
      ...frame,
      centerX: frame.centerX + snap.offset.x,
      centerY: frame.centerY + snap.offset.y,
    };
  } else if (handle === 'rotate') {
    frame = rotateFrame(frame, startPoint, point);
  } else {
    frame = resizeFrame(frame, handle, startPoint, point);
  }
  const boxesById: BoxesById = {};
  for (const { id, box } of selection.objects) {
    boxesById[id] = followFrame(box, selection.frame, frame);
  }
  return {
    frame,
    boxesById,
    guides,
    kind: typeof handle === 'string' ? handle : 'resize',
  };
}

/** Returns the scene with the dragged objects at their new boxes, and selected. */
export function applyDragToScene(scene: Scene, boxesById: BoxesById): Scene {
  return {
    ...scene,
    objects: scene.objects.map(object => ({
      ...object,
      box: boxesById[object.id] ?? object.box,
      isSelected: object.id in boxesById,
    })),
  };
}
