import type { FitTarget } from '../../../schemas/design';
import type { Bounds } from '../geometry/types';

export function getItemBounds({
  x_mm,
  y_mm,
  w_mm,
  h_mm,
}: Pick<FitTarget, 'x_mm' | 'y_mm' | 'w_mm' | 'h_mm'>): Bounds {
  return { minX: x_mm, minY: y_mm, maxX: x_mm + w_mm, maxY: y_mm + h_mm };
}
