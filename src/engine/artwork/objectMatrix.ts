import type { DesignObject } from '../../../schemas/designObject';
import {
  createRotation,
  createScale,
  createTranslation,
  multiplyMatrices,
} from '../geometry/matrix';
import type { Matrix } from '../geometry/types';

export type ObjectBox = Pick<DesignObject, 'x_mm' | 'y_mm' | 'w_mm' | 'h_mm'>;
export type ObjectPlacement = ObjectBox &
  Pick<DesignObject, 'rotation_deg' | 'flipX' | 'flipY'>;

/** Maps the object's own box, from the origin to `w_mm`, `h_mm`, onto the bed. */
export function getObjectMatrix(object: ObjectPlacement): Matrix {
  const { x_mm, y_mm, w_mm, h_mm } = object;
  return multiplyMatrices(
    createTranslation(x_mm + w_mm / 2, y_mm + h_mm / 2),
    createRotation(object.rotation_deg),
    createScale(object.flipX ? -1 : 1, object.flipY ? -1 : 1),
    createTranslation(-w_mm / 2, -h_mm / 2),
  );
}
