import type { FitTarget } from '../../../schemas/design';
import type { DesignObject } from '../../../schemas/designObject';
import { getObjectMatrix } from '../../engine/artwork/objectMatrix';
import { clampOffsetToBed } from '../../engine/design/bedPlacement';
import {
  scaleObjects,
  translateObjects,
} from '../../engine/design/transformObjects';
import {
  calculateBounds,
  getBoundsCenter,
  getBoundsHeight,
  getBoundsRing,
  getBoundsWidth,
  getLongerSide,
} from '../../engine/geometry/bounds';
import { transformCoordinates } from '../../engine/geometry/matrix';
import type { Bounds } from '../../engine/geometry/types';
import type { SvgImport } from '../../services/svgImport';

/** Where imported objects may go. */
export interface ImportSpace {
  bed: Bounds;
  /** The part of the bed that new objects are centred on. */
  area: Bounds;
  item?: FitTarget;
}

/** A pixel size below this is an icon's, which nobody means to burn at. */
const MIN_PLAUSIBLE_SIDE_MM = 25;
const OFFERED_SIDE_MM = 60;

export function calculateImportBounds(objects: DesignObject[]): Bounds {
  const corners = objects.map(object =>
    transformCoordinates(
      getBoundsRing({ minX: 0, minY: 0, maxX: object.w_mm, maxY: object.h_mm }),
      getObjectMatrix(object),
    ),
  );
  return calculateBounds(corners) ?? { minX: 0, minY: 0, maxX: 0, maxY: 0 };
}

/** Returns the largest scale at which `bounds` fit inside `container`. */
export function calculateFittingScale(
  bounds: Bounds,
  container: Bounds,
): number {
  return Math.min(
    getBoundsWidth(container) / getBoundsWidth(bounds),
    getBoundsHeight(container) / getBoundsHeight(bounds),
  );
}

/** Keeps a physical size that fits the bed. Any other file is offered at a size that fits the area. */
export function proposeImportScale(
  { objects, hasPhysicalSize }: SvgImport,
  { bed, area, item }: ImportSpace,
): number {
  const bounds = calculateImportBounds(objects);
  // Rounding in the unit conversion must not shrink a file that is exactly as large as the bed.
  const bedScale = calculateFittingScale(bounds, bed);
  if (hasPhysicalSize && bedScale > 1 - 1e-4) {
    return Math.min(1, bedScale);
  }
  const areaScale =
    item?.shape === 'circle'
      ? getBoundsWidth(area) /
        Math.hypot(getBoundsWidth(bounds), getBoundsHeight(bounds))
      : calculateFittingScale(bounds, area);
  const sideMm = getLongerSide(bounds);
  const isIconSized = sideMm < MIN_PLAUSIBLE_SIDE_MM;
  return Math.min(areaScale, isIconSized ? OFFERED_SIDE_MM / sideMm : 1);
}

/** Scales `objects` and centres them on the area, as nearly as the bed's edges allow. */
export function placeImportedObjects(
  objects: DesignObject[],
  scale: number,
  { bed, area }: ImportSpace,
): DesignObject[] {
  const scaled = scaleObjects(objects, scale, { x: 0, y: 0 });
  const bounds = calculateImportBounds(scaled);
  const from = getBoundsCenter(bounds);
  const to = getBoundsCenter(area);
  const offset = clampOffsetToBed(
    { x: to.x - from.x, y: to.y - from.y },
    bounds,
    {
      bedWidthMm: bed.maxX,
      bedHeightMm: bed.maxY,
    },
  );
  return translateObjects(scaled, offset);
}
