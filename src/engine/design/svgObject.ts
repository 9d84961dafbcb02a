import type { ImageObject, SvgObject } from '../../../schemas/designObject';
import { getObjectMatrix } from '../artwork/objectMatrix';
import {
  getBoundsCenter,
  getBoundsHeight,
  getBoundsWidth,
} from '../geometry/bounds';
import {
  calculateDeterminant,
  createScale,
  multiplyMatrices,
  transformPoint,
} from '../geometry/matrix';
import { completeOperations } from '../svg/composeLayers';
import type { ComposedSvg, SvgLoader } from '../svg/svgLoader';
import type { OperationsByColor, SvgBitmap } from '../svg/types';
import { createViewBoxMatrix } from '../svg/viewport';
import { createBaseObject, createCenteredBox } from './baseObject';

/** Returns the drawing's vectors at the file's own size; null when it has none. */
export function createSvgObject(
  { drawing, bounds }: ComposedSvg,
  sourceUri: string,
): SvgObject | null {
  if (!bounds) {
    return null;
  }
  const { mmPerUnit } = drawing;
  const box = createCenteredBox(
    transformPoint(getBoundsCenter(bounds), createScale(mmPerUnit)),
    getBoundsWidth(bounds) * mmPerUnit,
    getBoundsHeight(bounds) * mmPerUnit,
  );
  return {
    ...createBaseObject(box),
    kind: 'svg',
    payload: { sourceUri, operationsByColor: completeOperations(drawing, {}) },
  };
}

/** Changes operations and measures the box again. What still burns keeps its size and position. */
export async function updateSvgOperations(
  loadSvg: SvgLoader,
  object: SvgObject,
  changes: OperationsByColor,
): Promise<SvgObject> {
  const payload = {
    ...object.payload,
    operationsByColor: { ...object.payload.operationsByColor, ...changes },
  };
  const { bounds: previous } = await loadSvg(object.payload);
  const { bounds } = await loadSvg(payload);
  if (!previous || !bounds) {
    return { ...object, payload };
  }
  // A straight line has no extent, and so no scale, on one axis.
  const ownScaleX = object.w_mm / (getBoundsWidth(previous) || Infinity);
  const ownScaleY = object.h_mm / (getBoundsHeight(previous) || Infinity);
  const scaleX = ownScaleX || ownScaleY;
  const scaleY = ownScaleY || ownScaleX;
  const previousCenter = getBoundsCenter(previous);
  const center = getBoundsCenter(bounds);
  const bedCenter = transformPoint(
    {
      x: object.w_mm / 2 + (center.x - previousCenter.x) * scaleX,
      y: object.h_mm / 2 + (center.y - previousCenter.y) * scaleY,
    },
    getObjectMatrix(object),
  );
  const box = createCenteredBox(
    bedCenter,
    getBoundsWidth(bounds) * scaleX,
    getBoundsHeight(bounds) * scaleY,
  );
  return { ...object, ...box, payload };
}

/** Puts `object`, an image of `pixelSize`, where the file draws `bitmap`. A skew is not kept. */
export function placeSvgBitmap(
  object: ImageObject,
  pixelSize: { width: number; height: number },
  bitmap: SvgBitmap,
  mmPerUnit: number,
): ImageObject {
  const aspectRatio = pixelSize.width / pixelSize.height;
  const viewportWidth =
    bitmap.width ?? (bitmap.height ?? pixelSize.height) * aspectRatio;
  const viewportHeight = bitmap.height ?? viewportWidth / aspectRatio;
  const [scaleX, , , scaleY, imageX, imageY] = createViewBoxMatrix(
    { x: 0, y: 0, ...pixelSize },
    { width: viewportWidth, height: viewportHeight },
    bitmap.preserveAspectRatio,
  );
  const imageWidth = pixelSize.width * scaleX;
  const imageHeight = pixelSize.height * scaleY;
  const left = Math.max(0, imageX);
  const top = Math.max(0, imageY);
  const width = Math.min(imageWidth, viewportWidth);
  const height = Math.min(imageHeight, viewportHeight);

  const matrix = multiplyMatrices(createScale(mmPerUnit), bitmap.matrix);
  const [a, b, c, d] = matrix;
  return {
    ...object,
    ...createCenteredBox(
      transformPoint({ x: left + width / 2, y: top + height / 2 }, matrix),
      width * Math.hypot(a, b),
      height * Math.hypot(c, d),
    ),
    rotation_deg: (Math.atan2(b, a) * 180) / Math.PI,
    // The drawing's Y points up and the image's down, so an unmirrored image has a negative determinant.
    flipY: calculateDeterminant(matrix) > 0,
    payload: {
      ...object.payload,
      crop: {
        shape: 'rectangle',
        left: (left - imageX) / imageWidth,
        top: (top - imageY) / imageHeight,
        width: width / imageWidth,
        height: height / imageHeight,
      },
    },
  };
}
