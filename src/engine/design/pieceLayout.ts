import type { FitTarget } from '../../../schemas/design';
import { getItemBounds } from './itemBounds';
import {
  expandBounds,
  getBoundsHeight,
  getBoundsWidth,
  getLongerSide,
  mergeBounds,
} from '../geometry/bounds';
import type { Bounds } from '../geometry/types';

/** The outline of the thing being burnt, in bed millimetres. */
export type ItemShape = Omit<FitTarget, 'margin_mm'>;

const BLANK_INK_BOUNDS = { minX: 0, minY: 0, maxX: 60, maxY: 60 };
const MIN_SHEET_MARGIN_MM = 3;
const SHEET_MARGIN_FRACTION = 0.08;

export interface PieceLayout {
  item: ItemShape;
  /** Encloses the item and any ink that overhangs it. */
  bounds: Bounds;
  /** The longer side of `bounds`. */
  sizeMm: number;
}

function createSheet(inkBounds: Bounds): ItemShape {
  const bounds = expandBounds(
    inkBounds,
    Math.max(
      MIN_SHEET_MARGIN_MM,
      SHEET_MARGIN_FRACTION * getLongerSide(inkBounds),
    ),
  );
  return {
    shape: 'rectangle',
    x_mm: bounds.minX,
    y_mm: bounds.minY,
    w_mm: getBoundsWidth(bounds),
    h_mm: getBoundsHeight(bounds),
  };
}

/** A design without an item is shown on a sheet a little larger than its ink. */
export function layOutPiece(
  fitTarget: FitTarget | undefined,
  inkBounds: Bounds | null,
): PieceLayout {
  const item = fitTarget ?? createSheet(inkBounds ?? BLANK_INK_BOUNDS);
  const itemBounds = getItemBounds(item);
  const bounds = mergeBounds([itemBounds, inkBounds]) ?? itemBounds;
  return { item, bounds, sizeMm: getLongerSide(bounds) };
}
