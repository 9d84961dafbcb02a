import type { FitTarget } from '../../../schemas/design';
import type { MaterialPreset } from '../../../schemas/material';
import { getBoxCenter } from '../../engine/design/baseObject';
import { fitDesign } from '../../engine/design/fitDesign';
import { getItemBounds } from '../../engine/design/itemBounds';
import { translateObjects } from '../../engine/design/transformObjects';
import { containsBounds, getBoundsCenter } from '../../engine/geometry/bounds';
import { withMaterial } from '../../engine/material/materialSettings';
import { getArtworkResolver } from '../../services/artworkResolver';
import { selectObjects } from '../slices/editorSlice';
import { selectDesignMaterial } from '../slices/materialsSlice';
import type { AppThunk, RootState } from '../types';
import { updateDraft } from './draftThunks';
import { enqueueEdit } from './editQueue';
import { selectBedBounds, selectItem } from './placement';

export type ItemSize = Omit<FitTarget, 'x_mm' | 'y_mm'>;

/** An item starts at the origin. One that the user has moved stays there while it fits the bed. */
function positionItem(state: RootState, size: ItemSize): FitTarget {
  const { x_mm = 0, y_mm = 0 } = selectItem(state) ?? {};
  const item = { ...size, x_mm, y_mm };
  return containsBounds(selectBedBounds(state), getItemBounds(item))
    ? item
    : { ...size, x_mm: 0, y_mm: 0 };
}

/** Sets the item and centres the artwork on it, scaled to fill it when `shouldScale` is true. */
export function fitDraft(
  size: ItemSize,
  { shouldScale }: { shouldScale: boolean },
): AppThunk<Promise<void>> {
  return enqueueEdit(async (dispatch, getState, services) => {
    const item = positionItem(getState(), size);
    const artwork = await getArtworkResolver(services).resolveDraftArtwork(
      { objects: selectObjects(getState()) },
      { isDarkMaterial: false },
    );
    dispatch(
      updateDraft(draft => {
        if (shouldScale || !artwork.bounds) {
          return fitDesign(draft, item, artwork);
        }
        const from = getBoundsCenter(artwork.bounds);
        const to = getBoxCenter(item);
        const offset = { x: to.x - from.x, y: to.y - from.y };
        return {
          ...draft,
          fitTarget: item,
          objects: translateObjects(draft.objects, offset),
        };
      }),
    );
  });
}

export function removeItem(): AppThunk {
  return updateDraft(draft => ({ ...draft, fitTarget: undefined }));
}

/** Choosing the same material again keeps the settings edited in Preview. */
export function setDraftMaterial(preset: MaterialPreset): AppThunk {
  return (dispatch, getState) =>
    dispatch(
      updateDraft(draft =>
        selectDesignMaterial(getState(), draft)?.id === preset.id
          ? draft
          : withMaterial(draft, preset),
      ),
    );
}
