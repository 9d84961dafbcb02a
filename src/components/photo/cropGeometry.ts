import { clamp } from '../../engine/canvas/viewport';
import type { Crop } from '../../engine/image/toneImage';
import type { PixelSize } from '../../engine/image/types';

/** A crop rectangle in points on the displayed photo. */
export type CropBox = Omit<Crop, 'shape'>;

/** A corner, as -1 or 1 on each axis; 0 on both is the whole box. */
interface CropHandle {
  x: number;
  y: number;
}

const MIN_SIDE = 48;
const HANDLE_REACH = 32;

export function scaleBox(
  box: CropBox,
  scaleX: number,
  scaleY: number,
): CropBox {
  'worklet';
  return {
    left: box.left * scaleX,
    top: box.top * scaleY,
    width: box.width * scaleX,
    height: box.height * scaleY,
  };
}

/** Returns the corner that a touch at `x`, `y` grabs, or the whole box. */
export function findHandle(box: CropBox, x: number, y: number): CropHandle {
  'worklet';
  const offsetX = x - box.left - box.width / 2;
  const offsetY = y - box.top - box.height / 2;
  const distance = Math.hypot(
    Math.abs(offsetX) - box.width / 2,
    Math.abs(offsetY) - box.height / 2,
  );
  return distance <= HANDLE_REACH
    ? { x: offsetX < 0 ? -1 : 1, y: offsetY < 0 ? -1 : 1 }
    : { x: 0, y: 0 };
}

export function moveBox(
  box: CropBox,
  deltaX: number,
  deltaY: number,
  photo: PixelSize,
): CropBox {
  'worklet';
  return {
    ...box,
    left: clamp(box.left + deltaX, 0, photo.width - box.width),
    top: clamp(box.top + deltaY, 0, photo.height - box.height),
  };
}

/** Drags a corner while the opposite one stays. */
export function resizeBox(
  box: CropBox,
  handle: CropHandle,
  deltaX: number,
  deltaY: number,
  photo: PixelSize,
  isSquare: boolean,
): CropBox {
  'worklet';
  const right = box.left + box.width;
  const bottom = box.top + box.height;
  const maxWidth = handle.x < 0 ? right : photo.width - box.left;
  const maxHeight = handle.y < 0 ? bottom : photo.height - box.top;
  const draggedWidth = box.width + handle.x * deltaX;
  const draggedHeight = box.height + handle.y * deltaY;
  const side = clamp(
    (draggedWidth + draggedHeight) / 2,
    MIN_SIDE,
    Math.min(maxWidth, maxHeight),
  );
  const width = isSquare ? side : clamp(draggedWidth, MIN_SIDE, maxWidth);
  const height = isSquare ? side : clamp(draggedHeight, MIN_SIDE, maxHeight);
  return {
    left: handle.x < 0 ? right - width : box.left,
    top: handle.y < 0 ? bottom - height : box.top,
    width,
    height,
  };
}

/** Scales `box` about its centre, in proportion, and keeps it on the photo. */
export function zoomBox(
  box: CropBox,
  factor: number,
  photo: PixelSize,
): CropBox {
  'worklet';
  const scale = clamp(
    factor,
    MIN_SIDE / Math.min(box.width, box.height),
    Math.min(photo.width / box.width, photo.height / box.height),
  );
  const width = box.width * scale;
  const height = box.height * scale;
  return moveBox(
    { ...box, width, height },
    (box.width - width) / 2,
    (box.height - height) / 2,
    photo,
  );
}

/** Converts to fractions, which rounding must not take outside 0 to 1. */
export function convertToFractions(box: CropBox, photo: PixelSize): CropBox {
  const { left, top, width, height } = scaleBox(
    box,
    1 / photo.width,
    1 / photo.height,
  );
  return {
    left: clamp(left, 0, 1),
    top: clamp(top, 0, 1),
    width: clamp(width, 0, 1),
    height: clamp(height, 0, 1),
  };
}
