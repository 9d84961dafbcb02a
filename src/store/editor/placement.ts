import { createSelector } from '@reduxjs/toolkit';
import type { FitTarget } from '../../../schemas/design';
import type { DesignObject } from '../../../schemas/designObject';
import { BED_SIZE_RANGE_MM } from '../../../schemas/laserProfile';
import { getBoxCenter } from '../../engine/design/baseObject';
import { getItemBounds } from '../../engine/design/itemBounds';
import {
  scaleObjects,
  translateObjects,
} from '../../engine/design/transformObjects';
import {
  expandBounds,
  getBoundsCenter,
  getBoundsHeight,
  getBoundsWidth,
} from '../../engine/geometry/bounds';
import type { Bounds } from '../../engine/geometry/types';
import { selectDraft } from '../slices/editorSlice';
import { selectLaserProfile } from '../slices/laserProfileSlice';
import type { AppThunk, RootState } from '../types';
import { addObjects } from './draftThunks';

/** Without an item, new objects keep this share of the bed, and no more than a hand-sized area. */
const BED_AREA_RATIO = 0.9;
const MAX_BED_AREA_MM = 180;

export function selectItem(state: RootState): FitTarget | undefined {
  return selectDraft(state)?.fitTarget;
}

export const selectBedBounds = createSelector(
  [
    (state: RootState) => selectLaserProfile(state)?.bedW_mm,
    (state: RootState) => selectLaserProfile(state)?.bedH_mm,
  ],
  (
    widthMm = BED_SIZE_RANGE_MM.min,
    heightMm = BED_SIZE_RANGE_MM.min,
  ): Bounds => ({
    minX: 0,
    minY: 0,
    maxX: widthMm,
    maxY: heightMm,
  }),
);

/** Where new objects land: the item inside its margin, or the middle of the bed. */
export const selectPlacementArea = createSelector(
  [selectItem, selectBedBounds],
  (item, bed): Bounds => {
    if (item) {
      return expandBounds(getItemBounds(item), -item.margin_mm);
    }
    const { x, y } = getBoundsCenter(bed);
    const halfWidth = Math.min(x * BED_AREA_RATIO, MAX_BED_AREA_MM / 2);
    const halfHeight = Math.min(y * BED_AREA_RATIO, MAX_BED_AREA_MM / 2);
    return {
      minX: x - halfWidth,
      minY: y - halfHeight,
      maxX: x + halfWidth,
      maxY: y + halfHeight,
    };
  },
);

/** Returns the factor that makes `object` as large as `area` allows; below 1 when it is too large. */
export function calculateScaleToArea(
  object: DesignObject,
  area: Bounds,
): number {
  return Math.min(
    getBoundsWidth(area) / object.w_mm,
    getBoundsHeight(area) / object.h_mm,
  );
}

export function shrinkToArea<Kind extends DesignObject>(
  object: Kind,
  area: Bounds,
): Kind {
  const scale = calculateScaleToArea(object, area);
  return scale < 1
    ? scaleObjects([object], scale, getBoxCenter(object))[0]
    : object;
}

/** Shrinks `object` to the placement area if it is larger, centres it there, adds and selects it. */
export function insertObject(object: DesignObject): AppThunk {
  return (dispatch, getState) => {
    const area = selectPlacementArea(getState());
    const from = getBoxCenter(object);
    const to = getBoundsCenter(area);
    dispatch(
      addObjects(
        translateObjects([shrinkToArea(object, area)], {
          x: to.x - from.x,
          y: to.y - from.y,
        }),
      ),
    );
  };
}
