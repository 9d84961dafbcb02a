import type { Design, FitTarget } from '../../../schemas/design';
import { AppError } from '../../errors/AppError';
import { listInkPaths } from '../artwork/layers';
import type { Artwork } from '../artwork/types';
import {
  getBoundsCenter,
  getBoundsHeight,
  getBoundsWidth,
} from '../geometry/bounds';
import { calculateEnclosingCircle } from '../geometry/enclosingCircle';
import type { Point } from '../geometry/types';
import { getBoxCenter } from './baseObject';
import { scaleObjects, translateObjects } from './transformObjects';

export interface Fit {
  scale: number;
  /** The point of the unscaled artwork that moves to the item's centre. */
  inkCenter: Point;
}

/**
 * A circle fits the smallest circle round the ink: fitting the ink's bounds would push the corners
 * of a square design off the item. Returns null when the ink has no extent.
 */
function calculateFit(
  { layers, bounds }: Artwork,
  { shape, w_mm, h_mm, margin_mm }: FitTarget,
): Fit | null {
  const widthMm = w_mm - 2 * margin_mm;
  const heightMm = h_mm - 2 * margin_mm;
  if (widthMm <= 0 || heightMm <= 0) {
    throw new AppError('marginTooLarge', { marginMm: margin_mm });
  }
  if (!bounds || getBoundsWidth(bounds) + getBoundsHeight(bounds) === 0) {
    return null;
  }
  const circle =
    shape === 'circle' && calculateEnclosingCircle(listInkPaths(layers));
  return circle
    ? { scale: widthMm / (2 * circle.radius), inkCenter: circle.center }
    : {
        scale: Math.min(
          widthMm / getBoundsWidth(bounds),
          heightMm / getBoundsHeight(bounds),
        ),
        inkCenter: getBoundsCenter(bounds),
      };
}

/** Scales the design to fill `target` and centres it there. `artwork` is the design's own. */
export function fitDesign(
  design: Design,
  target: FitTarget,
  artwork: Artwork,
): Design {
  const fit = calculateFit(artwork, target);
  if (!fit) {
    return { ...design, fitTarget: target };
  }
  const { scale, inkCenter } = fit;
  const itemCenter = getBoxCenter(target);
  const objects = translateObjects(
    scaleObjects(design.objects, scale, inkCenter),
    { x: itemCenter.x - inkCenter.x, y: itemCenter.y - inkCenter.y },
  );
  return { ...design, objects, fitTarget: target };
}
