import { nanoid } from '@reduxjs/toolkit';
import type { FitTarget } from '../../../schemas/design';
import {
  createImageObject,
  fillItem,
  type StoredImage,
} from '../../engine/image/imageObject';
import { storeImageBytes } from '../../services/imageImport';
import { addObjects } from '../editor/draftThunks';
import { insertObject, selectItem } from '../editor/placement';
import { selectObjects } from '../slices/editorSlice';
import type { AppThunk } from '../types';

/** About a coaster, and half an hour of burning. A smaller item or bed reduces it. */
export const DEFAULT_LONG_SIDE_MM = 80;

interface AddImageOptions {
  /** Crops an opaque image to cover the item when the design is empty, as suits a photo. */
  shouldFillItem?: boolean;
}

function chooseWidthMm({ width, height }: StoredImage, item?: FitTarget) {
  const defaultScale = DEFAULT_LONG_SIDE_MM / Math.max(width, height);
  // On a round item the corners are what must fit, which `insertObject` does not consider.
  const maxScale =
    item?.shape === 'circle'
      ? (item.w_mm - 2 * item.margin_mm) / Math.hypot(width, height)
      : Infinity;
  return width * Math.min(defaultScale, maxScale);
}

/** Adds `image` to the draft, and selects it. */
export function addImage(
  image: StoredImage,
  { shouldFillItem }: AddImageOptions = {},
): AppThunk {
  return (dispatch, getState) => {
    const item = selectItem(getState());
    const object = createImageObject(
      nanoid(),
      image,
      chooseWidthMm(image, item),
    );
    const emptyItem = selectObjects(getState()).length === 0 && item;
    dispatch(
      shouldFillItem && emptyItem && !image.hasTransparency
        ? addObjects([fillItem(object, image, emptyItem)])
        : insertObject(object),
    );
  };
}

export function importImageBytes(bytes: Uint8Array): AppThunk<Promise<void>> {
  return async (dispatch, _getState, services) =>
    dispatch(addImage(await storeImageBytes(services, bytes)));
}
