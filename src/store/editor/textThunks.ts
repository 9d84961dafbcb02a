import {
  createTextObject,
  updateTextObject,
} from '../../engine/design/textObject';
import {
  getBoundsCenter,
  getBoundsHeight,
  getBoundsWidth,
} from '../../engine/geometry/bounds';
import type { TextPayload } from '../../engine/text/layOutText';
import { getArtworkResolver } from '../../services/artworkResolver';
import { selectObjectById } from '../slices/editorSlice';
import type { AppThunk } from '../types';
import { addObjects, updateObject, type EditOptions } from './draftThunks';
import { enqueueEdit } from './editQueue';
import {
  calculateScaleToArea,
  selectPlacementArea,
  shrinkToArea,
} from './placement';

const TEXT_SIZE_PER_AREA_WIDTH = 0.24;
const TEXT_SIZE_PER_AREA_HEIGHT = 0.5;
/** A fitted text equals its area only up to rounding. */
const FITTED_SCALE = 0.999;

/** Adding a text and typing into it are one undo step. */
export function getTypingMergeKey(objectId: string): string {
  return `typing:${objectId}`;
}

/** Adds a blank text, sized for the placement area, and selects it. */
export function addText(): AppThunk<Promise<void>> {
  return enqueueEdit(async (dispatch, getState, services) => {
    const area = selectPlacementArea(getState());
    const sizeMm = Math.min(
      TEXT_SIZE_PER_AREA_WIDTH * getBoundsWidth(area),
      TEXT_SIZE_PER_AREA_HEIGHT * getBoundsHeight(area),
    );
    const object = await createTextObject(
      getArtworkResolver(services),
      { size_mm: Math.ceil(sizeMm) },
      getBoundsCenter(area),
    );
    dispatch(addObjects([object], { mergeKey: getTypingMergeKey(object.id) }));
  });
}

/** A text that fitted the placement area shrinks when a new string or font makes it outgrow it. */
export function editText(
  objectId: string,
  changes: Partial<TextPayload>,
  options?: EditOptions,
): AppThunk<Promise<void>> {
  return enqueueEdit(async (dispatch, getState, services) => {
    const resolver = getArtworkResolver(services);
    if (changes.fontId) {
      // Loaded before the object is read, so that a move made during the wait is kept.
      await resolver.loadFont(changes.fontId);
    }
    const object = selectObjectById(getState(), objectId);
    if (object?.kind !== 'text') {
      return;
    }
    const isUnchanged = Object.entries(changes).every(
      ([key, value]) => object.payload[key as keyof TextPayload] === value,
    );
    if (isUnchanged) {
      return;
    }
    const area = selectPlacementArea(getState());
    const shouldStayInArea =
      ('text' in changes || 'fontId' in changes || 'multiline' in changes) &&
      calculateScaleToArea(object, area) >= FITTED_SCALE;
    const edited = await updateTextObject(resolver, object, changes);
    dispatch(
      updateObject(
        shouldStayInArea ? shrinkToArea(edited, area) : edited,
        options,
      ),
    );
  });
}
