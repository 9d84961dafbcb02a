import type { ShapeObject } from '../../../schemas/designObject';
import type { Point } from '../geometry/types';
import {
  calculateShapeHeightRatio,
  type ShapePayload,
} from '../shapes/shapeOutline';
import { createBaseObject, createCenteredBox } from './baseObject';

const DEFAULT_LINE_THICKNESS_MM = 1;
const DEFAULT_RING_BAND_MM = 3;

/** The shape is undistorted, with a longer side of `sizeMm`. A line's thickness is its height. */
export function createShapeObject(
  fields: Pick<ShapePayload, 'type'> & Partial<ShapePayload>,
  center: Point,
  sizeMm: number,
): ShapeObject {
  const payload = {
    border_mm:
      fields.type === 'ring' ? Math.min(DEFAULT_RING_BAND_MM, sizeMm / 10) : 0,
    cornerRadius_mm: 0,
    pointCount: fields.type === 'polygon' ? 6 : 5,
    ...fields,
  };
  const heightRatio = calculateShapeHeightRatio(payload);
  const widthMm = sizeMm / Math.max(1, heightRatio);
  const heightMm =
    payload.type === 'line' ? DEFAULT_LINE_THICKNESS_MM : widthMm * heightRatio;
  return {
    ...createBaseObject(createCenteredBox(center, widthMm, heightMm)),
    kind: 'shape',
    payload,
  };
}
